import { memoizeWeak, memoizeWeakTask } from '../../lib/memoize';
import type { Task } from '../../lib/task';
import type { ByItem } from '../features/passes';
import type { Rater } from '../features/raters';
import type { Trainset } from '../features/trainset';

/** The one shape of every algorithm: what would this person think? */
export type Predictor = (trainset: Trainset, person: Rater) => Task<Prediction>;

export interface Prediction {
  /** The algorithm's own score. NaN where it cannot give one. */
  score: ByItem;
  /** How far that is above (or below) what is usual. NaN likewise. */
  lift: ByItem;
  /** The only peers whose ratings it used, if it chose among them. */
  neighbourIds?: readonly string[];
}

const memoized = memoizeWeak((predictor: Predictor) =>
  memoizeWeakTask((person: Rater, trainset: Trainset) =>
    predictor(trainset, person),
  ),
);

/** No predictor draws on chance, so each is fitted once for the same ratings. */
export const fit = (
  predictor: Predictor,
  trainset: Trainset,
  person = trainset.owner,
) => memoized(predictor)(person, trainset);
