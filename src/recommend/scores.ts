/** Scores as they are shown. Lists are ordered by the unrounded ones. */
import { clamp } from 'es-toolkit/math';

export const shownStars = (score: number) => clamp(score, 0.5, 5);

/** A cosine runs from −1 to 1, so 50% is neither for nor against. */
export const matchPercent = (cosine: number) => Math.round(50 * (1 + cosine));
