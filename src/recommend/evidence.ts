/**
 * How strongly the collected ratings suggest that the owner would watch a movie
 * and like it, on a log scale. All three algorithms shortlist by it.
 *
 *   evidence = ln(blend + w·renown) + 0.2·ln(renown) + v·habit
 *
 * w and v shrink as ratings and peers add up, and the blend takes over.
 */
import { meanBy } from 'es-toolkit/math';
import type { Task } from '../lib/task';
import { bestColumns, mapColumns, type ByColumn } from './columns';
import type { Corpus } from './corpus';
import { viewingHabits } from './habits';
import { ridgeBlend } from './ridge';
import { LIST_LENGTH } from './shortlist';

/** What each step of popularity is worth, in peers' stars. */
const POPULARITY_STARS = [0, 0.3, 0.5, 1.2, 2.5, 4, 7, 11, 15, 20];
const RENOWN_WEIGHT = 0.2;
/** Keeps the logarithms finite. */
const LEAST = 0.001;

/** The weights, for n own ratings and p peers. */
const balance = (n: number, p: number) => ({
  ridgePenalty: (72_000 * p ** 0.2) / n,
  renownShare: 84 / (n ** 0.75 * p),
  habitWeight: p ** -0.15,
});

/** The stars that peers gave a movie in all, and some more for its popularity. */
export const renownIn =
  ({ table, movies }: Corpus): ByColumn =>
  column =>
    (table.starTotals[column] ?? 0) +
    POPULARITY_STARS[Math.floor(movies[column]!.popularity ?? 0)]!;

export function* weighEvidence(
  corpus: Corpus,
  isOpen: (column: number) => boolean,
): Task<Float64Array> {
  const { owner, peers } = corpus.table;
  const { ridgePenalty, renownShare, habitWeight } = balance(
    owner.stars.length,
    Math.max(1, peers.length),
  );

  /** The mean over the best candidates, which puts measures on one scale. */
  function* unitOf(values: Float64Array): Task<number> {
    const best = yield* bestColumns(corpus, LIST_LENGTH, column =>
      isOpen(column) && values[column]! > 0 ? values[column]! : NaN,
    );
    return meanBy(best, ({ value }) => value) || 1;
  }

  const blend = yield* ridgeBlend(corpus, ridgePenalty);
  const renown = yield* mapColumns(corpus, renownIn(corpus));
  const habit = yield* viewingHabits(corpus, renown);
  const blendUnit = yield* unitOf(blend);
  const renownUnit = yield* unitOf(renown);

  return yield* mapColumns(corpus, column => {
    const known = renown[column]! / renownUnit;
    const likely = blend[column]! / blendUnit + renownShare * known;
    return (
      Math.log(Math.max(LEAST, likely)) +
      RENOWN_WEIGHT * Math.log(LEAST + known) +
      habitWeight * habit(column)
    );
  });
}
