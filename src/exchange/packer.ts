import { runInSlices } from '../lib/task';
import type { Clock } from '../ports/device';
import { pack, type Library, type Parcel, type Sender } from './outgoing';

/**
 * Returns how to get the library as a parcel. A call made early saves time
 * later, yet no call resolves with anything but what is shared at that moment.
 */
export function createPacker(
  library: () => Library,
  sender: Sender,
  clock: Clock,
) {
  let packing: { of: Library; parcel: Promise<Parcel> } | undefined;
  const isCurrent = ({ ratings, movies }: Library) =>
    ratings === library().ratings && movies === library().movies;

  return async function currentParcel(): Promise<Parcel> {
    if (!packing || !isCurrent(packing.of)) {
      const of = library();
      packing = { of, parcel: runInSlices(pack(of, sender, clock.now())) };
    }
    const { of, parcel } = packing;
    await parcel;
    return isCurrent(of) ? parcel : currentParcel();
  };
}
