/** The owner's answers about a file's movies, given now or in an earlier import. */
import { isEqual } from 'es-toolkit/predicate';
import type { Rows } from '../../lib/rows';
import type { ImportMatch } from '../../model/library';
import type { Movie } from '../../model/movie';
import { titleAndYear } from '../../movies/movie';
import { ownResolver } from '../../movies/resolver';
import type { Match } from './match';
import type { Prepared } from './prepare';

export interface Choice {
  /** Null leaves it out. */
  movie?: Movie | null;
  /** Whose stars stand, where dates cannot tell. */
  stars?: 'mine' | 'file';
}

export interface Settled {
  match: Match;
  choice: Choice;
  /** The choice as it is to be stored, unless it is stored already. */
  answer?: ImportMatch;
  remark?: string;
}

const answerOf = (choice: Choice, { row, movie }: Match): ImportMatch => ({
  row: row.key,
  movieId: movie.id,
  ...(choice.movie === null && { leftOut: true }),
  ...(choice.stars === 'mine' && row.stars && { declinedStars: row.stars }),
});

export function settler({ base, catalogue }: Prepared, choices: Rows<Choice>) {
  const { movies, importMatches } = base;
  const known = ownResolver(catalogue, base);

  return (guess: Match): Settled => {
    const { row, rows, options } = guess;
    const [stored, given] = [importMatches.get(row.key), choices.get(row.key)];
    if (!stored && !given) {
      return { match: guess, choice: {} };
    }
    const earlier =
      stored && (stored.leftOut ? null : known.find(stored.movieId));
    const choice: Choice = {
      movie: earlier,
      stars: stored?.declinedStars === row.stars ? 'mine' : undefined,
      ...given,
    };
    const match = choice.movie
      ? { row, rows, options, movie: choice.movie }
      : guess;
    const answer = answerOf(choice, match);
    const isReplaced =
      earlier && earlier.id !== choice.movie?.id && movies.has(earlier.id);
    return {
      match,
      choice,
      answer: given && !isEqual(answer, stored) ? answer : undefined,
      remark: isReplaced
        ? `${titleAndYear(earlier)}, your earlier answer, keeps what was imported then.`
        : undefined,
    };
  };
}
