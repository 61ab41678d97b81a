import { countBy } from 'es-toolkit/array';
import { seenMovies } from '../library/diary';
import type { Data } from '../model/data';
import { LOVED_STARS, STAR_STEPS } from '../model/values';
import { pairUp, type Pair, type StarsByMovie } from './tasteMatch';

/** A movie that a peer rated, with the owner's stars if there are any. */
export type Opinions = Omit<Pair, 'mine'> & { mine?: number };

/** How many movies got one combination of stars. */
export interface Tally {
  mine: number;
  theirs: number;
  movies: number;
}

const DISAGREEMENT_STARS = 1.5;

const gap = ({ mine, theirs }: Pair) => Math.abs(mine - theirs);

/** What two people have to talk about. Among equals, better-known movies come first. */
export function compareTastes(
  { ratings, hidden, diary }: Pick<Data, 'ratings' | 'hidden' | 'diary'>,
  theirs: StarsByMovie,
  popularityOf: (movieId: string) => number,
) {
  const ranked = <Row extends Opinions>(
    rows: Row[],
    measure: (row: Row) => number,
  ) =>
    rows
      .map(row => ({
        row,
        measure: measure(row),
        popularity: popularityOf(row.movieId),
      }))
      .sort(
        (a, b) =>
          b.measure - a.measure ||
          b.popularity - a.popularity ||
          (a.row.movieId < b.row.movieId ? -1 : 1),
      )
      .map(({ row }) => row);

  const pairs = pairUp(ratings, theirs);
  const known = [ratings, hidden, seenMovies(diary)];
  const unseen: Opinions[] = [];
  theirs.forEach(({ stars }, movieId) => {
    if (stars >= LOVED_STARS && !known.some(list => list.has(movieId))) {
      unseen.push({ movieId, theirs: stars });
    }
  });

  return {
    tallies: tally(pairs),
    favourites: ranked(
      pairs.filter(pair => Math.min(pair.mine, pair.theirs) >= LOVED_STARS),
      pair => pair.mine + pair.theirs,
    ),
    disagreements: ranked(
      pairs.filter(pair => gap(pair) >= DISAGREEMENT_STARS),
      gap,
    ),
    unseen: ranked(unseen, row => row.theirs),
  };
}

function tally(pairs: readonly Pair[]): Tally[] {
  const counts = countBy(pairs, ({ mine, theirs }) => `${mine} ${theirs}`);
  return STAR_STEPS.flatMap(mine =>
    STAR_STEPS.map(theirs => ({
      mine,
      theirs,
      movies: counts[`${mine} ${theirs}`] ?? 0,
    })),
  ).filter(({ movies }) => movies > 0);
}
