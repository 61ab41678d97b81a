import { clamp } from 'es-toolkit/math';
import type { Algorithm } from '../model/runs';
import { content } from './predictors/content';
import { factorization } from './predictors/factorization';
import { labelRegression } from './predictors/labelRegression';
import type { Predictor } from './predictors/predictor';
import { userBased } from './predictors/userBased';
import type { Reason } from './reasons/reason';

/** All that sets one algorithm apart. Nothing else asks which one it is. */
export interface Descriptor {
  name: string;
  subtitle: string;
  summary: string;
  predictor: Predictor;
  unit: 'stars' | 'match';
  needsPeer: boolean;
  /** Its list keeps itself up to date, with no tap on Compute. */
  automatic?: boolean;
  /**
   * What a unit of its lift is worth beside the ranker, in choosing Safe bets.
   * Without one it has no Safe bets or Long shots, and follows the ranker.
   */
  liftWeight?: number;
  /** A cosine over genres alone is always high, so it prefers movies with credits. */
  needsCredits?: boolean;
  /** The reasons that follow from its formula, which are given first. */
  reasons: readonly Reason['kind'][];
  /** What fills the list when it can score too few movies. */
  fallback?: 'likedByPeers' | 'forYou';
}

export const CANDIDATE_NAMES = {
  safeBets: 'Safe bets',
  longShots: 'Long shots',
};

export const ALGORITHMS: Record<Algorithm, Descriptor> = {
  forYou: {
    name: 'For you',
    subtitle: 'Your taste and your people',
    summary:
      'Learns what your movies are like, and adds the word of people you met: the more like you, the more they count.',
    predictor: labelRegression,
    unit: 'stars',
    needsPeer: false,
    automatic: true,
    reasons: [],
  },
  ucf: {
    name: 'User-based CF',
    subtitle: 'People who rate like you',
    summary:
      'Finds the people who rate most like you, and predicts your stars from theirs.',
    predictor: userBased,
    unit: 'stars',
    needsPeer: true,
    liftWeight: 2.6,
    reasons: ['peers'],
    fallback: 'likedByPeers',
  },
  content: {
    name: 'Content',
    subtitle: 'Genres, directors, actors',
    summary:
      'Matches genres, directors and actors to the movies you rated above your average.',
    predictor: content,
    unit: 'match',
    needsPeer: false,
    liftWeight: 4.5,
    needsCredits: true,
    reasons: ['director', 'actor', 'similar'],
    fallback: 'forYou',
  },
  mf: {
    name: 'Matrix factorization',
    subtitle: 'Patterns in all ratings',
    summary:
      'Learns patterns of taste from every rating on your phone, and predicts your stars from them.',
    predictor: factorization,
    unit: 'stars',
    needsPeer: true,
    liftWeight: 2,
    reasons: ['peers'],
  },
};

/** Lists are ordered by the scores themselves, not by what is shown. */
export const shownStars = (score: number) => clamp(score, 0.5, 5);

/** A cosine runs from −1 to 1, so 50% is neither for nor against. */
export const matchPercent = (cosine: number) => Math.round(50 * (1 + cosine));
