import { maxBy } from 'es-toolkit/array';
import type { Task } from '../../lib/task';
import { LOVED_STARS } from '../../model/values';
import { topItems } from '../features/passes';
import { starsOf, type Rater } from '../features/raters';
import type { Trainset } from '../features/trainset';
import { describedAs, kindsOf, likenTo } from './likeness';
import type { Reason } from './reason';

const FAVOURITES = 200;
const COMPARED = 16;

/** Likens a movie to one of those that most of the group loved. */
export function* groupExplainer(
  trainset: Trainset,
  members: readonly Rater[],
): Task<(item: number, nameOf: (peerId: string) => string) => Reason> {
  const { movies } = trainset;
  const fanCounts = new Int32Array(movies.length);
  for (const { items, stars } of members) {
    items.forEach(
      (item, at) => stars[at]! >= LOVED_STARS && fanCounts[item]!++,
    );
    yield;
  }
  const loved = yield* topItems(
    trainset,
    FAVOURITES,
    item => fanCounts[item] || NaN,
  );
  const favourites = loved.map(({ item }) => ({
    item,
    movie: movies[item]!,
    kinds: kindsOf(movies[item]!),
  }));

  return (item, nameOf) => {
    const kinds = kindsOf(movies[item]!);
    const related = favourites
      .filter(favourite => kinds.some(kind => favourite.kinds.includes(kind)))
      .slice(0, COMPARED);
    const reason = maxBy(
      likenTo(trainset, item, related).filter(one => one.kind === 'similar'),
      ({ favourite }) => fanCounts[favourite.item]!,
    );
    if (!reason) {
      return describedAs(movies[item]!);
    }
    const fans = members
      .filter(member => starsOf(member, reason.favourite.item)! >= LOVED_STARS)
      .map(({ peerId }) => (peerId ? nameOf(peerId) : 'you'));
    return { ...reason, fans };
  };
}
