/**
 * Which movies go with the owner's? The owner's library o is rebuilt as a blend
 * a of the peers' libraries X (stars, or 0), by ridge regression:
 *
 *   (XXᵀ + λI)a = Xo
 *
 * and the blend Xᵀa is read off for the other movies. This is EASE, solved
 * over people rather than items: conjugate gradients need a few passes over the
 * ratings, and form no matrix.
 */
import { sumBy } from 'es-toolkit/math';
import { eachInSteps, type Task } from '../../lib/task';
import { addRatings, starsDot, type Rater } from '../features/raters';
import type { Trainset } from '../features/trainset';

const MAX_PASSES = 8;
/** Close enough for a ranking, as a share of the first error. */
const TOLERANCE = 1e-4;
const PEERS_PER_STEP = 8;

export function* ease(
  { owner, peers, movies }: Trainset,
  penalty: number,
): Task<Float64Array> {
  const width = movies.length;
  const diagonal: number[] = [];
  yield* eachInSteps(
    peers,
    ({ stars }) =>
      diagonal.push(stars.reduce((sum, x) => sum + x * x, penalty)),
    PEERS_PER_STEP,
  );

  let weights = peers.map(() => 0);
  let direction = weights;
  let residual = yield* overlaps(peers, yield* blend([owner], [1], width));
  let firstError: number | undefined;
  let lastError = Infinity;
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const scaled = residual.map((value, at) => value / diagonal[at]!);
    const error = dot(residual, scaled);
    firstError ??= error;
    if (error <= TOLERANCE * firstError) {
      break;
    }
    direction = plus(scaled, error / lastError, direction);
    const mixed = yield* blend(peers, direction, width);
    const image = plus(yield* overlaps(peers, mixed), penalty, direction);
    const step = error / dot(direction, image);
    weights = plus(weights, step, direction);
    residual = plus(residual, -step, image);
    lastError = error;
  }
  return yield* blend(peers, weights, width);
}

const dot = (a: number[], b: number[]) => sumBy(a, (x, at) => x * b[at]!);

const plus = (a: number[], times: number, b: number[]) =>
  a.map((x, at) => x + times * b[at]!);

/** Xᵀa */
function* blend(raters: readonly Rater[], weights: number[], width: number) {
  const sums = new Float64Array(width);
  yield* eachInSteps(
    raters,
    (rater, at) => addRatings(sums, rater, weights[at]!),
    PEERS_PER_STEP,
  );
  return sums;
}

/** Xy */
function* overlaps(raters: readonly Rater[], values: Float64Array) {
  const sums: number[] = [];
  yield* eachInSteps(
    raters,
    rater => sums.push(starsDot(rater, values)),
    PEERS_PER_STEP,
  );
  return sums;
}
