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

export function pairUp(mine: StarsByMovie, theirs: StarsByMovie): Pair[] {
  const pairs: Pair[] = [];
  const [fewer, more] =
    mine.size < theirs.size ? [mine, theirs] : [theirs, mine];
  fewer.forEach((_, movieId) => {
    if (more.has(movieId)) {
      pairs.push({
        movieId,
        mine: mine.get(movieId)!.stars,
        theirs: theirs.get(movieId)!.stars,
      });
    }
  });
  return pairs;
}

/**
 *     match = 50% + 50% · r · n / (n + 3)
 *
 * r is Pearson's correlation over the n movies that both rated, so a harsh and
 * a generous rater can match. The last factor pulls a score that rests on few
 * movies towards 50%, which means "unrelated".
 */
function score(pairs: Pair[]): TasteMatch {
  const inCommon = pairs.length;
  if (inCommon < FEWEST_IN_COMMON) {
    return { kind: 'tooFew', inCommon };
  }
  const r = pearson(
    pairs.map(pair => pair.mine),
    pairs.map(pair => pair.theirs),
  );
  if (Number.isNaN(r)) {
    return { kind: 'flat', inCommon };
  }
  const percent = Math.round(50 + (50 * r * inCommon) / (inCommon + SHRINKAGE));
  return { kind: 'scored', inCommon, percent };
}

const matches = memoizeWeak((mine: StarsByMovie) =>
  memoizeWeak((theirs: StarsByMovie) => score(pairUp(mine, theirs))),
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
