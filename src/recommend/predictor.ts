import type { Task } from '../lib/task';
import type { Corpus } from './corpus';
import type { Rater } from './ratingTable';

/** The one shape of the three algorithms: what would this person think? */
export type Predictor = (corpus: Corpus, person: Rater) => Task<Prediction>;

export interface Prediction {
  /** The algorithm's own score for a movie. NaN where it cannot give one. */
  score(column: number): number;
  /** How far above (or below) the person's usual it puts a movie. NaN likewise. */
  lift(column: number): number;
  /** What moved that score, said to the person. Null if nothing spoke for it. */
  because(column: number): string | null;
}
