import type { Data } from '../model/data';
import { listOf } from '../lib/rows';
import { ratingsOf } from './ratingsOf';
import { tasteMatch, type TasteMatch } from './tasteMatch';

export type PeopleOrder = 'match' | 'lastSeen';

/** People with no score come after even the worst match. */
const rank = (match: TasteMatch) =>
  match.kind === 'scored' ? match.percent : -1;

export const everyoneMet = (
  data: Pick<Data, 'peers' | 'peerRatings' | 'ratings'>,
  order: PeopleOrder,
) =>
  listOf(data.peers)
    .map(peer => {
      const theirs = ratingsOf(data, peer.peerId);
      return {
        peer,
        ratings: theirs.size,
        match: tasteMatch(data.ratings, theirs),
      };
    })
    .sort(
      (a, b) =>
        (order === 'match' && rank(b.match) - rank(a.match)) ||
        b.peer.lastSeen - a.peer.lastSeen,
    );
