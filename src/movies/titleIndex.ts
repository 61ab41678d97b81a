import { memoizeWeakTask } from '../lib/memoize';
import { listOf, type Rows } from '../lib/rows';
import { groupInSteps, type Task } from '../lib/task';
import type { Movie } from '../model/movie';
import { titleKey } from './movieId';

export const titlesOf = (movie: Movie) =>
  [movie.title].concat(movie.originalTitle ?? [], movie.otherTitles ?? []);

const byYear = memoizeWeakTask((movies: Rows<Movie>) =>
  groupInSteps(listOf(movies), ({ year }) => [year]),
);

// Folding is the slow part, so a year's titles wait until it is asked for.
const byTitle = memoizeWeakTask((ofYear: Movie[]) =>
  groupInSteps(ofYear, movie => titlesOf(movie).map(titleKey)),
);

/** The movies of that year that have that title, however it is spelt. */
export function* namesakes(
  movies: Rows<Movie>,
  title: string,
  year: number | null,
): Task<Movie[]> {
  const ofYear = (yield* byYear(movies)).get(year);
  return (ofYear && (yield* byTitle(ofYear)).get(titleKey(title))) ?? [];
}
