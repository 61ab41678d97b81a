import type { Data } from '../model/data';
import { listOf } from '../lib/rows';
import { mapInSteps, type Task } from '../lib/task';
import type { Peer } from '../model/people';
import { ratingsOf } from './ratingsOf';
import { tasteMatch, type TasteMatch } from './tasteMatch';

export type PeopleOrder = 'match' | 'lastSeen';

export interface PersonMet {
  peer: Peer;
  ratings: number;
  match: TasteMatch;
}

/** People with no score come after even the worst match. */
const rank = (match: TasteMatch) =>
  match.kind === 'scored' ? match.percent : -1;

export function* everyoneMet(
  data: Pick<Data, 'peers' | 'peerRatings' | 'ratings'>,
  order: PeopleOrder,
): Task<PersonMet[]> {
  const people = yield* mapInSteps(
    listOf(data.peers),
    peer => {
      const theirs = ratingsOf(data, peer.peerId);
      return {
        peer,
        ratings: theirs.size,
        match: tasteMatch(data.ratings, theirs),
      };
    },
    1,
  );
  return people.sort(
    (a, b) =>
      (order === 'match' && rank(b.match) - rank(a.match)) ||
      b.peer.lastSeen - a.peer.lastSeen,
  );
}
