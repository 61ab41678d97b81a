import type { OwnData } from '../model/data';
import { newIdentity, peerIdOf } from './identity';

/** A new owner's data, built around whatever was `saved` of a damaged store. */
export function newOwner(now: number, saved?: Partial<OwnData>): OwnData {
  const identity = saved?.identity ?? newIdentity();
  // Settings that were lost may have been the discreet ones.
  const isFresh = !saved;
  return {
    ratings: new Map(),
    watchlist: new Map(),
    hidden: new Map(),
    movies: new Map(),
    importMatches: new Map(),
    log: new Map(),
    ...saved,
    identity,
    profile: {
      alias: '',
      defaultShare: isFresh,
      captureLocation: isFresh,
      // The one algorithm that works before anyone has been met.
      algorithm: 'content',
      diagnosticsOptIn: false,
      mapStyle: isFresh ? 'street' : 'offline',
      createdAt: now,
      lastUpdatedAt: 0,
      ...saved?.profile,
      peerId: peerIdOf(identity),
    },
  };
}
