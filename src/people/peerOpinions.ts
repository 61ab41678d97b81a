import type { Data } from '../model/data';
import type { Peer } from '../model/people';

/** Who has rated a movie, fondest first. */
export function peerOpinions(
  { peers, peerRatings }: Pick<Data, 'peers' | 'peerRatings'>,
  movieId: string,
) {
  const opinions: { peer: Peer; stars: number }[] = [];
  peerRatings.forEach((theirs, peerId) => {
    const stars = theirs.get(movieId)?.stars;
    const peer = stars && peers.get(peerId);
    if (peer) {
      opinions.push({ peer, stars });
    }
  });
  return opinions.sort(
    (a, b) =>
      b.stars - a.stars ||
      b.peer.lastSeen - a.peer.lastSeen ||
      (a.peer.alias < b.peer.alias ? -1 : 1),
  );
}
