/** Which movie each row of a file is about. */
import { uniqBy } from 'es-toolkit/array';
import type { Data } from '../lib/data';
import type { Movie } from '../lib/model';
import { hashOf } from '../lib/random';
import { eachInSteps, type Task } from '../lib/task';
import { idApartFromNamesakes, isImdbId, titleKey } from '../movies/movieId';
import type { MovieIndex } from '../movies/movieIndex';
import type { FileRow } from './fileRow';
import { mapInSteps } from './progress';
import { indexLooseTitles, type LooseTitles } from './looseTitles';

export interface Match {
  row: FileRow;
  /** While there is a doubt, this is what "keep as written" would import. */
  movie: Movie;
  /** What the owner can pick from. Empty if the match is certain. */
  options: Movie[];
  /** Why nothing is imported until the owner picks. */
  doubt?: string;
  /** How a match that is not exact was made. */
  note?: string;
}

const certain = (row: FileRow, movie: Movie): Match => ({
  row,
  movie,
  options: [],
});

const likely = (row: FileRow, movie: Movie, note: string): Match => ({
  row,
  movie,
  options: [movie, row.movie],
  note,
});

const doubtful = (
  row: FileRow,
  doubt: string,
  candidates: Movie[],
  movie = row.movie,
): Match => ({
  row,
  movie,
  options: uniqBy(candidates.concat(movie), ({ id }) => id),
  doubt,
});

/** The row's own movie, under an id that is never joined to a namesake's. */
const apart = ({ movie, key }: FileRow): Movie => ({
  ...movie,
  id: idApartFromNamesakes(movie.id, hashOf(key).toString(36)),
});

/** The title, the original title, and "The Matrix" for "Matrix, The". */
function namesOf({ title, originalTitle }: Movie) {
  const inverted = title.includes(', ') && /^(.+), (the|an?)$/i.exec(title);
  return [title].concat(
    originalTitle ?? [],
    inverted ? `${inverted[2]} ${inverted[1]}` : [],
  );
}

function matchByTitle(
  row: FileRow,
  index: MovieIndex,
  loose: LooseTitles,
  hasTwin: boolean,
): Match {
  const { title, year } = row.movie;
  const names = namesOf(row.movie).map(titleKey);
  const named = (inYear: number | null) =>
    names.length === 1
      ? index.named(names[0]!, inYear)
      : uniqBy(
          names.flatMap(name => index.named(name, inYear)),
          ({ id }) => id,
        );

  const exact = named(year);
  if (hasTwin || exact.length > 1) {
    return doubtful(
      row,
      'More than one movie has this title and year.',
      exact,
      apart(row),
    );
  }
  if (year === null) {
    const namesakes = loose.titled(title);
    // A site that gives a link but no year means a movie that is not out yet.
    return namesakes.length === 1 && row.key === row.movie.id
      ? likely(row, namesakes[0]!, 'The file gives no year.')
      : doubtful(row, 'The file gives no year.', namesakes);
  }
  // The id outlives a title that the owner has corrected.
  const known = exact[0] ?? index.get(row.movie.id);
  if (known) {
    return certain(row, known);
  }
  // Sites disagree about years: one counts the festival, another the release.
  const near = named(year - 1).concat(named(year + 1));
  if (near.length > 1) {
    return doubtful(
      row,
      `More than one movie of this title is a year from ${year}.`,
      near,
    );
  }
  return near[0]
    ? likely(row, near[0], `The file says ${year}.`)
    : certain(row, row.movie);
}

/** Tells which ids are claimed by rows that the file itself holds apart. */
function* contested<Item>(
  items: readonly Item[],
  idOf: (item: Item) => string,
  rowOf: (item: Item) => FileRow,
): Task<Set<string>> {
  const claims = new Map<string, string>();
  const ids = new Set<string>();
  yield* eachInSteps(items, item => {
    const { key, flaw } = rowOf(item);
    const id = idOf(item);
    if (!flaw) {
      if ((claims.get(id) ?? key) !== key) {
        ids.add(id);
      }
      claims.set(id, key);
    }
  });
  return ids;
}

export function* matchRows(
  rows: FileRow[],
  index: MovieIndex,
  earlierAnswers: Data['importMatches'],
): Task<Match[]> {
  const twins = yield* contested(
    rows,
    row => row.movie.id,
    row => row,
  );
  const needsLoose = rows.some(
    ({ movie, garbled }) =>
      (movie.year === null || garbled) && !isImdbId(movie.id),
  );
  const loose = yield* indexLooseTitles(needsLoose ? index.all() : []);

  function matchMovie(row: FileRow): Match {
    const { movie } = row;
    const hasId = isImdbId(movie.id);
    const known = hasId && index.get(movie.id);
    if (known) {
      return certain(row, known);
    }
    if (movie.title === '') {
      return certain({ ...row, flaw: 'It has no title.' }, movie);
    }
    if (row.garbled) {
      const doubt =
        'Some characters of the title could not be read. Saving the file as UTF-8 mends that.';
      return doubtful(row, doubt, hasId ? [] : loose.resembling(movie));
    }
    return hasId
      ? certain(row, movie)
      : matchByTitle(row, index, loose, twins.has(movie.id));
  }

  function matchRow(row: FileRow): Match {
    const answer = earlierAnswers.get(row.key);
    const settled = row.flaw ? row.movie : answer && index.get(answer.movieId);
    if (settled) {
      return certain(row, settled);
    }
    const match = matchMovie(row);
    return row.caution && !match.row.flaw
      ? doubtful(
          row,
          sentences(row.caution, match.doubt),
          match.options,
          match.movie,
        )
      : match;
  }

  // Few rows a step, since the first of each year has that year's titles folded.
  const matches = yield* mapInSteps(rows, matchRow, 5);
  const shared = yield* contested(
    matches,
    ({ movie }) => movie.id,
    ({ row }) => row,
  );
  return matches.map(match =>
    match.note && shared.has(match.movie.id)
      ? doubtful(
          match.row,
          `${match.note} Another row may be the same movie.`,
          [match.movie],
        )
      : match,
  );
}

export const sentences = (...some: (string | undefined)[]) =>
  some.filter(Boolean).join(' ');
