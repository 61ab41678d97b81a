/** Passes over every movie, each in steps that can be paused. */
import type { Task } from '../lib/task';
import type { Corpus } from './corpus';
import type { Rater } from './ratingTable';

export type ByColumn = (column: number) => number;

const STRIDE = 500;

export function* eachColumn(
  { movies }: Corpus,
  visit: (column: number) => void,
): Task<void> {
  for (let from = 0; from < movies.length; from += STRIDE) {
    visitRange(from, Math.min(from + STRIDE, movies.length), visit);
    yield;
  }
}

// Hermes runs a loop faster outside a generator.
function visitRange(from: number, to: number, visit: (column: number) => void) {
  for (let column = from; column < to; column++) {
    visit(column);
  }
}

export function* mapColumns(
  corpus: Corpus,
  valueOf: ByColumn,
): Task<Float64Array> {
  const values = new Float64Array(corpus.movies.length);
  yield* eachColumn(corpus, column => (values[column] = valueOf(column)));
  return values;
}

/** Someone's stars for every movie, with 0 where they gave none. */
export function starsByColumn({ movies }: Corpus, { columns, stars }: Rater) {
  const all = new Float64Array(movies.length);
  columns.forEach((column, at) => (all[column] = stars[at]!));
  return all;
}

interface Ranked {
  column: number;
  value: number;
}

/**
 * The `count` movies of highest value, best first, leaving out NaN. A tie goes
 * to the better known movie, and then by id.
 */
export function* bestColumns(
  corpus: Corpus,
  count: number,
  valueOf: ByColumn,
): Task<Ranked[]> {
  const { movies, raters } = corpus;
  const beats = (a: Ranked, b: Ranked) =>
    (a.value - b.value ||
      raters(a.column) - raters(b.column) ||
      (movies[a.column]!.popularity ?? 0) -
        (movies[b.column]!.popularity ?? 0) ||
      Number(movies[a.column]!.id < movies[b.column]!.id)) > 0;

  const best: Ranked[] = [];
  let floor = -Infinity;
  yield* eachColumn(corpus, column => {
    const value = valueOf(column);
    if (value >= floor) {
      const entry = { column, value };
      let place = best.length;
      for (; place > 0 && beats(entry, best[place - 1]!); place--) {
        best[place] = best[place - 1]!;
      }
      best[place] = entry;
      if (best.length > count) {
        floor = best.pop()!.value;
      }
    }
  });
  return best;
}
