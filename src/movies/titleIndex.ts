import { memoizeWeakTask } from '../lib/memoize';
import { listOf, type Rows } from '../lib/rows';
import { groupInSteps, type Task } from '../lib/task';
import type { Movie } from '../model/movie';
import { titleKey } from './movieId';

type Titled = Partial<Movie> & Pick<Movie, 'title'>;

export function titlesOf({ title, originalTitle, otherTitles }: Titled) {
  const titles = originalTitle ? [title, originalTitle] : [title];
  return otherTitles?.length ? titles.concat(otherTitles) : titles;
}

export const byYear = memoizeWeakTask((movies: Rows<Movie>) =>
  groupInSteps(listOf(movies), ({ year }) => [year]),
);

const NOT_LATIN = /[\u0370-\u1dff\u3040-\ud7ff]/;

/**
 * Makes one thing for titles in Latin letters and one for the rest, and picks
 * between them by a title. Other scripts are slow to fold and seldom asked for.
 */
export function perScript<Made>(make: (titles: typeof titlesOf) => Made) {
  const [latin, other] = [false, true].map(isOther =>
    make(movie =>
      titlesOf(movie).filter(title => NOT_LATIN.test(title) === isOther),
    ),
  );
  return (title: string) => (NOT_LATIN.test(title) ? other! : latin!);
}

// Folding is the slow part, so a year's titles wait until it is asked for.
const byTitle = perScript(titles =>
  memoizeWeakTask((ofYear: Movie[]) =>
    groupInSteps(ofYear, movie => titles(movie).map(titleKey)),
  ),
);

/** The movies of that year that have that title, however it is spelt. */
export function* namesakes(
  movies: Rows<Movie>,
  title: string,
  year: number | null,
): Task<Movie[]> {
  const ofYear = (yield* byYear(movies)).get(year);
  return (ofYear && (yield* byTitle(title)(ofYear)).get(titleKey(title))) ?? [];
}
