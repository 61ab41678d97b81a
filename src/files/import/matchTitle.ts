/** Matches a row that has no IMDb id. */
import { uniqBy } from 'es-toolkit/array';
import type { Movie } from '../../model/movie';
import { hashOf } from '../../lib/random';
import type { Task } from '../../lib/task';
import { fold } from '../../lib/text';
import { idApartFromNamesakes } from '../../movies/movieId';
import type { MovieResolver } from '../../movies/resolver';
import { hasOwnLink, type FileRow } from './fileRow';
import type { LooseTitles } from './looseTitles';
import { certain, doubtful, likely, type Match } from './match';
import { quoted } from '../fileError';
import { articleFirst, type Rewordings } from './rewordings';

const NO_YEAR = 'The file gives no year.';

interface Lookups {
  index: MovieResolver;
  named(title: string, year: number | null): Task<Movie[]>;
  loose: LooseTitles;
  rewordingsOf(title: string, year: number): Rewordings;
}

/** The row's own movie, under an id that is never joined to a namesake's. */
const apart = ({ movie, key }: FileRow): Movie => ({
  ...movie,
  id: idApartFromNamesakes(movie.id, hashOf(key).toString(36)),
});

function namesOf({ title, originalTitle }: Movie) {
  const inOrder = articleFirst(title);
  return [title].concat(originalTitle ?? [], inOrder === title ? [] : inOrder);
}

/** Those by the row's director, where it names one. A surname is enough. */
const byItsDirector = ({ movie }: FileRow, namesakes: Movie[]) =>
  namesakes.filter(({ director }) =>
    fold(director).includes(fold(movie.director)),
  );

function matchWithoutYear(row: FileRow, loose: LooseTitles): Match {
  const namesakes = loose.titled(articleFirst(row.movie.title));
  const fitting =
    namesakes.length > 1 ? byItsDirector(row, namesakes) : namesakes;
  // A site that gives a link but no year means a movie that is not out yet.
  return fitting.length === 1 && !hasOwnLink(row)
    ? {
        ...likely(row, fitting[0]!, NO_YEAR),
        options: namesakes.concat(row.movie),
      }
    : doubtful(row, NO_YEAR, namesakes);
}

function matchReworded(row: FileRow, { probable, possible }: Rewordings) {
  if (probable.length === 1) {
    return likely(
      row,
      probable[0]!,
      `The file says ${quoted(row.movie.title)}.`,
    );
  }
  const candidates = probable.concat(possible);
  return candidates.length > 0
    ? doubtful(row, 'A movie of that year has a similar title.', candidates)
    : certain(row, row.movie);
}

export function* matchByTitle(
  row: FileRow,
  lookups: Lookups,
  hasTwin: boolean,
): Task<Match> {
  const { index, loose, rewordingsOf } = lookups;
  const { title, year } = row.movie;
  function* named(inYear: number | null) {
    const found: Movie[] = [];
    for (const name of namesOf(row.movie)) {
      found.push(...(yield* lookups.named(name, inYear)));
    }
    return uniqBy(found, ({ id }) => id);
  }

  const exact = yield* named(year);
  if (hasTwin || exact.length > 1) {
    return doubtful(
      row,
      'More than one movie has this title and year.',
      exact,
      apart(row),
    );
  }
  if (year === null) {
    return matchWithoutYear(row, loose);
  }
  // The owner may have said which movie this name means.
  const known = exact[0] ?? index.find(row.movie.id);
  if (known) {
    return certain(row, known);
  }
  // Sites disagree about years: one counts the festival, another the release.
  const near = (yield* named(year - 1)).concat(yield* named(year + 1));
  if (near.length > 1) {
    return doubtful(
      row,
      `More than one movie of this title is a year from ${year}.`,
      near,
    );
  }
  return near[0]
    ? likely(row, near[0], `The file says ${year}.`)
    : matchReworded(row, rewordingsOf(title, year));
}
