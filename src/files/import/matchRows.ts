import { groupBy, uniq } from 'es-toolkit/array';
import { compareMoments } from '../../lib/dates';
import { listOf, type Rows } from '../../lib/rows';
import { groupInSteps, mapInSteps, type Task } from '../../lib/task';
import type { OwnData } from '../../model/data';
import type { Movie } from '../../model/movie';
import { titleAndYear } from '../../movies/movie';
import { hasOwnLink, type FileRow } from './fileRow';
import { certain, doubtful, type Guess, type Match } from './match';
import { sentences } from '../../lib/text';
import { createGuesser } from './matchTitle';

/** Of two rows, the one whose rating counts. A rewatch replaces an earlier rating. */
export const laterRated = (first: FileRow, second: FileRow) =>
  second.stars !== null &&
  (first.stars === null ||
    compareMoments(second.ratedAt ?? 0, first.ratedAt ?? 0) >= 0)
    ? second
    : first;

function matchOf(rows: FileRow[], guess: Guess): Match {
  const caution = rows.find(row => row.caution)?.caution;
  const { movie, options, doubt, note } =
    caution && !rows[0]!.garbled
      ? doubtful(sentences(caution, guess.doubt), guess.options, guess.movie)
      : guess;
  return { rows, row: rows.reduce(laterRated), movie, options, doubt, note };
}

/** "Dune, 5.5" and "Dune, 9" may be two movies, so each is asked about. */
function askedApart(rows: FileRow[], guess: Guess): FileRow[][] {
  const verdictOf = ({ stars, ratedAt, list }: FileRow) =>
    `${stars ?? list} ${ratedAt}`;
  const mayBeSeveral =
    rows.length > 1 &&
    guess.doubt &&
    guess.options.length > 2 &&
    !hasOwnLink(rows[0]!) &&
    uniq(rows.map(verdictOf)).length > 1;
  const keyed = (row: FileRow) => ({
    ...row,
    key: `${row.key} ${verdictOf(row)}`,
  });
  return mayBeSeveral
    ? Object.values(groupBy(rows.map(keyed), verdictOf))
    : [rows];
}

/** Weighs each guess against what the rest of the file says. */
function* crossChecked(matches: Match[]): Task<Match[]> {
  const claims = yield* groupInSteps(matches, ({ movie }) => [movie.id]);
  const isTaken = ({ id }: Movie) =>
    claims.get(id)?.some(({ options }) => options.length === 0);

  return yield* mapInSteps(matches, match => {
    const { row, rows, movie, options, note } = match;
    // A site that lists Whiplash 2014 as well means another movie by Whiplash 2013.
    const isRuledOut =
      options.length > 1 &&
      hasOwnLink(row) &&
      row.movie.year !== null &&
      options.includes(row.movie) &&
      options.every(option => option === row.movie || isTaken(option));
    if (isRuledOut) {
      return matchOf(rows, certain(row.movie));
    }
    return note && claims.get(movie.id)!.length > 1
      ? matchOf(
          rows,
          doubtful(
            `It may be ${titleAndYear(movie)}, which the file also lists.`,
            [movie],
            row.movie,
          ),
        )
      : match;
  });
}

/** One match for each movie that the rows are about. */
export function* matchRows(
  rows: FileRow[],
  data: OwnData,
  catalogue: Rows<Movie>,
): Task<Match[]> {
  const guessMovie = createGuesser(catalogue, data);
  const groups = listOf(yield* groupInSteps(rows, ({ key }) => [key]));
  const matches: Match[] = [];
  for (const group of groups) {
    const guess = yield* guessMovie(group.reduce(laterRated));
    askedApart(group, guess).forEach(some =>
      matches.push(matchOf(some, guess)),
    );
    yield Math.min(1, matches.length / groups.length);
  }
  return yield* crossChecked(matches);
}
