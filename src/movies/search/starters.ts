import { sortBy } from 'es-toolkit/array';
import type { Movie } from '../../model/movie';
import { seededRandom } from '../../lib/random';
import { rowsWhere, listOf, type Rows } from '../../lib/rows';

const HOW_MANY = 60;
/** Enough to choose from that neighbours can differ. */
const POOL = 3 * HOW_MANY;

const decadeOf = (movie: Movie) => Math.floor((movie.year ?? 0) / 10);

const alike = (a: Movie, b: Movie) =>
  a.genres[0] === b.genres[0] || decadeOf(a) === decadeOf(b);

/** Well-known movies to rate, each unlike the three before it in genre and decade. */
export function pickStarters(
  catalogue: Rows<Movie>,
  wanted: (movie: Movie) => boolean,
  seed: string,
): Movie[] {
  const random = seededRandom(seed);
  const pool: Movie[] = [];
  for (let level = 9; level > 2 && pool.length < POOL; level--) {
    const tier = listOf(
      rowsWhere(catalogue, movie => movie.popularity === level),
    );
    const drawn = tier.map(movie => ({ movie, lot: random() }));
    sortBy(drawn, ['lot']).forEach(
      ({ movie }) => pool.length < POOL && wanted(movie) && pool.push(movie),
    );
  }

  const picked: Movie[] = [];
  while (picked.length < HOW_MANY && pool.length > 0) {
    const recent = picked.slice(-3);
    const next = pool.findIndex(
      movie => !recent.some(other => alike(movie, other)),
    );
    picked.push(...pool.splice(Math.max(next, 0), 1));
  }
  return picked;
}
