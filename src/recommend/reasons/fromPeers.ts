import { nameOf } from '../../people/alias';
import { LOVED_STARS, PASS_STARS } from '../../model/values';
import { peerOpinions } from '../../people/peerOpinions';
import { ratingsOf } from '../../people/ratingsOf';
import { ratesAlike, tasteMatch } from '../../people/tasteMatch';
import type { Sources } from '../inputs';
import type { Reason } from './reason';

/** What the people met gave a movie, or only those of them in `among`. */
export function reasonFromPeers(
  sources: Sources,
  movieId: string,
  among?: readonly string[],
): (Reason & { kind: 'peers' }) | null {
  const opinions = peerOpinions(sources, movieId)
    .filter(({ peer }) => !among || among.includes(peer.peerId))
    .map(({ peer, stars }) => ({
      peerId: peer.peerId,
      alias: nameOf(peer),
      stars,
    }));
  const fans = opinions.filter(({ stars }) => stars >= LOVED_STARS);
  const named = (fans.length > 0 ? fans : opinions).slice(0, 2);
  const critics = opinions
    .slice(named.length)
    .filter(({ stars }) => stars < PASS_STARS);
  // Praise would mislead if a third of those who felt strongly disagree.
  const isDivisive = fans.length > 0 && 2 * critics.length >= fans.length;
  return named.length === 0
    ? null
    : {
        kind: 'peers',
        named,
        moreFans: fans.slice(named.length).length,
        alike: named.every(({ peerId }) =>
          ratesAlike(tasteMatch(sources.ratings, ratingsOf(sources, peerId))),
        ),
        critic: isDivisive ? critics.pop() : undefined,
      };
}
