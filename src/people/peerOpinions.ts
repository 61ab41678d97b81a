import type { Data } from '../model/data';
import { listOf } from '../lib/rows';

/** Who has rated a movie, fondest first. */
export const peerOpinions = (
  { peers, peerRatings }: Pick<Data, 'peers' | 'peerRatings'>,
  movieId: string,
) =>
  listOf(peers)
    .flatMap(peer => {
      const rating = peerRatings.get(peer.peerId)?.get(movieId);
      return rating ? [{ peer, stars: rating.stars }] : [];
    })
    .sort((a, b) => b.stars - a.stars || b.peer.lastSeen - a.peer.lastSeen);
