import { memoizeWeakTask } from '../lib/memoize';
import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Movie } from '../model/movie';
import { titleKey } from './movieId';

export const titlesOf = (movie: Movie) =>
  [movie.title].concat(movie.originalTitle ?? [], movie.otherTitles ?? []);

function* groupInSteps<Key>(movies: Movie[], keysOf: (movie: Movie) => Key[]) {
  const groups = new Map<Key, Movie[]>();
  yield* eachInSteps(movies, movie =>
    keysOf(movie).forEach(key => {
      const group = groups.get(key);
      if (!group) {
        groups.set(key, [movie]);
      } else if (group[group.length - 1] !== movie) {
        group.push(movie);
      }
    }),
  );
  return groups;
}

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
