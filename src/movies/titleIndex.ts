import { chunk } from 'es-toolkit/array';
import { memoizeWeakTask } from '../lib/memoize';
import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, groupInSteps, type Task } from '../lib/task';
import type { Movie } from '../model/movie';
import { titleKey, titleKeys } from './movieId';
import { createMultimap } from './multimap';

type Titled = Partial<Movie> & Pick<Movie, 'title'>;

export function titlesOf({ title, originalTitle, otherTitles }: Titled) {
  const titles = originalTitle ? [title, originalTitle] : [title];
  return otherTitles?.length ? titles.concat(otherTitles) : titles;
}

export const byYear = memoizeWeakTask((movies: Rows<Movie>) =>
  groupInSteps(listOf(movies), ({ year }) => [year]),
);

export type TitleTest = (title: string) => boolean;

const NOT_LATIN = /[\u0370-\u1dff\u3040-\ud7ff]/;

/**
 * Makes one index for titles in Latin letters and one for the rest, and picks
 * between them by a title. Other scripts are slow to fold and seldom asked for.
 */
export function perScript<Index>(make: (isInScript: TitleTest) => Index) {
  const latin = make(title => !NOT_LATIN.test(title));
  const other = make(title => NOT_LATIN.test(title));
  return (title: string) => (NOT_LATIN.test(title) ? other : latin);
}

/** One of a movie's titles. */
export interface Name {
  movie: Movie;
  title: string;
}

export function* namesOf(movies: Movie[], isInScript: TitleTest): Task<Name[]> {
  const names: Name[] = [];
  yield* eachInSteps(movies, movie =>
    titlesOf(movie).forEach(
      title => isInScript(title) && names.push({ movie, title }),
    ),
  );
  return names;
}

const NAMES_A_STEP = 400;

/** Lists each name's movie under the key of that name. */
export function* indexNames(
  names: Name[],
  keysOf: (titles: string[]) => string[],
) {
  const index = createMultimap<Movie>();
  yield* eachInSteps(
    chunk(names, NAMES_A_STEP),
    some =>
      keysOf(some.map(({ title }) => title)).forEach((key, at) =>
        index.add(key, some[at]!.movie),
      ),
    1,
  );
  return index;
}

// Folding is the slow part, so a year's titles wait until it is asked for.
const byTitle = perScript(isInScript =>
  memoizeWeakTask(function* (ofYear: Movie[]) {
    return yield* indexNames(yield* namesOf(ofYear, isInScript), titleKeys);
  }),
);

/** The movies of that year that have that title, however it is spelt. */
export function* namesakes(
  movies: Rows<Movie>,
  title: string,
  year: number | null,
): Task<Movie[]> {
  const ofYear = (yield* byYear(movies)).get(year);
  return ofYear ? (yield* byTitle(title)(ofYear)).get(titleKey(title)) : [];
}
