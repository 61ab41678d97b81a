import { uniq } from 'es-toolkit/array';
import { memoizeWeakTask } from '../../lib/memoize';
import { eachInSteps } from '../../lib/task';
import { directorsOf } from '../../movies/credits';
import { likedFrom } from '../features/raters';
import type { Trainset } from '../features/trainset';
import { kindsOf, likenTo } from './likeness';
import type { RatedMovie, Reason } from './reason';

type Link = 'series' | 'director' | 'actor' | 'kind';

/** Of the favourites of each kind, only the best are compared. */
const COMPARED = 12;

/** Gives a function that lists a movie's links to those that the owner liked. */
export const reasonsFromFavourites = memoizeWeakTask(function* (
  trainset: Trainset,
) {
  const { owner, movies, catalogue } = trainset;
  const namesOf: Record<Link, (item: number) => readonly string[]> = {
    series: item => [movies[catalogue.firstParts[item] ?? item]!.id],
    director: item => directorsOf(movies[item]!),
    actor: item => movies[item]!.actors,
    kind: item => kindsOf(movies[item]!),
  };

  const index = new Map<string, RatedMovie[]>();
  const least = likedFrom(owner);
  for (let stars = 5; stars >= least; stars -= 0.5) {
    const items = owner.items.filter((_, at) => owner.stars[at] === stars);
    yield* eachInSteps(Array.from(items), item => {
      const favourite = { item, movie: movies[item]!, stars };
      (Object.keys(namesOf) as Link[]).forEach(link =>
        namesOf[link](item).forEach(name => {
          const known = index.get(link + name) ?? [];
          if (known.length < COMPARED) {
            index.set(link + name, known.concat(favourite));
          }
        }),
      );
    });
  }

  return (item: number): Reason[] => {
    const reasons: Reason[] = [];
    (['series', 'director', 'actor'] as const).forEach(kind =>
      namesOf[kind](item).forEach(name => {
        const favourite = index.get(kind + name)?.[0];
        if (favourite) {
          reasons.push({ kind, name, favourite });
        }
      }),
    );
    const related = namesOf
      .kind(item)
      .flatMap(name => index.get(`kind${name}`) ?? []);
    return reasons.concat(likenTo(trainset, item, uniq(related)));
  };
});
