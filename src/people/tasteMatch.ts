import { pearson } from '../lib/pearson';
import { memoizeWeak } from '../lib/memoize';
import type { Rows } from '../lib/rows';

export type StarsByMovie = Rows<{ stars: number }>;

/** One movie that both people rated. */
export interface Pair {
  movieId: string;
  mine: number;
  theirs: number;
}

export type TasteMatch = { inCommon: number } & (
  | { kind: 'scored'; percent: number }
  | { kind: 'tooFew' }
  /** One of the two gave every movie in common the same stars. */
  | { kind: 'flat' }
);

export const FEWEST_IN_COMMON = 5;
const SHRINKAGE = 3;

function eachInCommon(
  mine: StarsByMovie,
  theirs: StarsByMovie,
  visit: (myStars: number, theirStars: number, movieId: string) => void,
) {
  theirs.forEach((rating, movieId) => {
    const own = mine.get(movieId);
    if (own) {
      visit(own.stars, rating.stars, movieId);
    }
  });
}

export function pairUp(own: StarsByMovie, other: StarsByMovie): Pair[] {
  const pairs: Pair[] = [];
  eachInCommon(own, other, (mine, theirs, movieId) =>
    pairs.push({ movieId, mine, theirs }),
  );
  return pairs;
}

/**
 *     match = 50% + 50% · r · n / (n + 3)
 *
 * r is Pearson's correlation over the n movies that both rated, so a harsh and
 * a generous rater can match. The last factor pulls a score that rests on few
 * movies towards 50%, which means "unrelated".
 */
function score(mine: StarsByMovie, theirs: StarsByMovie): TasteMatch {
  const xs = new Float32Array(theirs.size);
  const ys = new Float32Array(theirs.size);
  let inCommon = 0;
  eachInCommon(mine, theirs, (x, y) => {
    xs[inCommon] = x;
    ys[inCommon++] = y;
  });
  if (inCommon < FEWEST_IN_COMMON) {
    return { kind: 'tooFew', inCommon };
  }
  const r = pearson(xs.subarray(0, inCommon), ys.subarray(0, inCommon));
  if (Number.isNaN(r)) {
    return { kind: 'flat', inCommon };
  }
  const percent = Math.round(50 + (50 * r * inCommon) / (inCommon + SHRINKAGE));
  return { kind: 'scored', inCommon, percent };
}

const matches = memoizeWeak((mine: StarsByMovie) =>
  memoizeWeak((theirs: StarsByMovie) => score(mine, theirs)),
);

export const tasteMatch = (mine: StarsByMovie, theirs: StarsByMovie) =>
  matches(mine)(theirs);

const MOSTLY_AGREE = 70;

export const ratesAlike = (match: TasteMatch) =>
  match.kind === 'scored' && match.percent >= MOSTLY_AGREE;

const VERDICTS = [
  [85, 'Kindred spirits'],
  [MOSTLY_AGREE, 'You mostly agree'],
  [58, 'Some common ground'],
  [42, 'Hit and miss'],
  [0, 'Opposite tastes'],
] as const;

export function verdictOn(match: TasteMatch): string {
  switch (match.kind) {
    case 'scored':
      return VERDICTS.find(([least]) => match.percent >= least)![1];
    case 'tooFew':
      return 'Too little in common';
    case 'flat':
      return 'Too early to tell';
  }
}
