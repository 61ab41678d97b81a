import { v4 as uuid } from 'uuid';
import { listOf } from '../lib/rows';
import { emptyLibrary, type OwnData } from '../model/data';
import { newIdentity, peerIdOf } from './identity';

/** A new owner's data, built around whatever was `saved` of a damaged store. */
export function newOwner(now: number, saved?: Partial<OwnData>): OwnData {
  // Damage makes no new key: that is for the owner to choose.
  const identity = saved
    ? (saved.identity ?? { peerId: saved.profile?.peerId ?? uuid() })
    : newIdentity();
  // Settings that were lost may have been the discreet ones.
  const isFresh = !saved;
  const highest = (field: 'updatedAt' | 'revision') =>
    listOf(saved?.ratings ?? emptyLibrary.ratings).reduce(
      (most, rating) => Math.max(most, rating[field]),
      0,
    );
  return {
    ...emptyLibrary,
    ...saved,
    identity,
    profile: {
      alias: '',
      defaultShare: isFresh,
      captureLocation: isFresh,
      algorithm: 'forYou',
      diagnosticsOptIn: false,
      mapStyle: null,
      createdAt: now,
      lastUpdatedAt: highest('updatedAt'),
      lastRevision: highest('revision'),
      epoch: uuid(),
      ...saved?.profile,
      peerId: peerIdOf(identity),
    },
  };
}
