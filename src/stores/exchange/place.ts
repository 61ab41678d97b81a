import { placeLabel } from '../../map/places/placeLabel';
import type { Core } from '../core';

export type Locate = ReturnType<typeof createLocate>;

/** One fix for each occasion: a session, or a whole club night. Null where none may be taken. */
export function createLocate(
  { ports, data }: Core,
  isPermitted: () => boolean,
) {
  let last: { occasion: string; place: ReturnType<typeof find> } | undefined;

  async function find() {
    const spot = await ports.locator.locate();
    return (
      spot && {
        lat: spot.lat,
        lon: spot.lon,
        placeLabel: await placeLabel(spot).catch(() => null),
      }
    );
  }

  return (occasion: string) => {
    if (!isPermitted() || !data.get().profile.captureLocation) {
      return null;
    }
    if (last?.occasion !== occasion) {
      last = { occasion, place: find() };
    }
    return last.place;
  };
}
