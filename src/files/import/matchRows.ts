import type { OwnData } from '../../model/data';
import type { Movie } from '../../model/movie';
import type { Rows } from '../../lib/rows';
import { eachInSteps, type Task } from '../../lib/task';
import { createMatcher } from '../../movies/matcher/matcher';
import { isImdbId } from '../../movies/movieId';
import { createResolver } from '../../movies/resolver';
import { hasOwnLink, type FileRow } from './fileRow';
import { certain, doubtful, sentences, type Match } from './match';
import { matchByTitle } from './matchTitle';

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

/** A site that lists Whiplash 2014 as well means another movie by Whiplash 2013. */
function* withoutRuledOutGuesses(matches: Match[]): Task<Match[]> {
  const taken = new Set<string>();
  yield* eachInSteps(
    matches,
    ({ row, movie, options }) =>
      !row.flaw && options.length === 0 && taken.add(movie.id),
  );
  const isRuledOut = ({ row, options }: Match) =>
    options.length > 1 &&
    hasOwnLink(row) &&
    row.movie.year !== null &&
    !row.caution &&
    !row.garbled &&
    options.every(option => option === row.movie || taken.has(option.id));
  return matches.map(match =>
    isRuledOut(match) ? certain(match.row, match.row.movie) : match,
  );
}

export function* matchRows(
  rows: FileRow[],
  data: OwnData,
  catalogue: Rows<Movie>,
): Task<Match[]> {
  const { movies, movieAliases } = data;
  const index = createResolver(catalogue, { movies, movieAliases });
  const twins = yield* contested(
    rows,
    row => row.movie.id,
    row => row,
  );
  const matcher = createMatcher(catalogue, data);

  function* matchMovie(row: FileRow): Task<Match> {
    const { movie } = row;
    const hasId = isImdbId(movie.id);
    const known = hasId && index.find(movie.id);
    if (known) {
      return certain(row, known);
    }
    if (movie.title === '') {
      return certain({ ...row, flaw: 'It has no title.' }, movie);
    }
    if (row.garbled) {
      const doubt =
        'Some characters of the title could not be read. Saving the file as UTF-8 mends that.';
      return doubtful(
        row,
        doubt,
        hasId ? [] : (yield* matcher.match(movie)).movies,
      );
    }
    return hasId
      ? certain(row, movie)
      : matchByTitle(row, yield* matcher.match(movie), twins.has(movie.id));
  }

  function* matchRow(row: FileRow): Task<Match> {
    const answer = data.importMatches.get(row.key);
    const settled = row.flaw ? row.movie : answer && index.find(answer.movieId);
    if (settled) {
      return certain(row, settled);
    }
    const match = yield* matchMovie(row);
    return row.caution && !match.row.flaw
      ? doubtful(
          row,
          sentences(row.caution, match.doubt),
          match.options,
          match.movie,
        )
      : match;
  }

  const guesses: Match[] = [];
  for (const row of rows) {
    yield guesses.push(yield* matchRow(row)) / rows.length;
  }
  const matches = yield* withoutRuledOutGuesses(guesses);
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
