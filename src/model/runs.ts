import { z } from 'zod';
import { count, id, instant } from './values';

export const algorithmSchema = z.enum(['forYou', 'ucf', 'content', 'mf']);
export type Algorithm = z.infer<typeof algorithmSchema>;

const suggestionSchema = z.object({
  movieId: id,
  /** Null where the algorithm could not score it. */
  score: z.number().nullable(),
  reason: z.string(),
  /** How many peers have rated it. */
  raters: count,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const runSchema = z.object({
  id,
  algorithm: algorithmSchema,
  candidates: z.enum(['safeBets', 'longShots']),
  computedAt: instant,
  /** A digest of what it was computed from, to tell when it is out of date. */
  inputs: z.string(),
  /** The movie source was unreachable, so it chose among saved movies only. */
  offline: z.boolean().optional(),
  /** The people whose ratings it was built on. */
  peerIds: z.array(id),
  items: z.array(suggestionSchema),
  /** For you's "Loved by people you met". */
  lovedIds: z.array(id).optional(),
});
export type RecommendationRun = z.infer<typeof runSchema>;
