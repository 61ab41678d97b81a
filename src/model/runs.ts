import { z } from 'zod';
import { count, id, instant } from './values';

export const algorithmSchema = z.enum(['ucf', 'content', 'mf']);
export type Algorithm = z.infer<typeof algorithmSchema>;

export const runSchema = z.object({
  id,
  algorithm: algorithmSchema,
  candidates: z.enum(['safeBets', 'longShots']),
  computedAt: instant,
  /** A digest of what it was computed from, to tell when it is out of date. */
  inputs: z.string(),
  /** The people whose ratings it was built on. */
  peerIds: z.array(id),
  items: z.array(
    z.object({
      movieId: id,
      /** Null where the algorithm could not score it. */
      score: z.number().nullable(),
      reason: z.string(),
      /** How many peers have rated it. */
      raters: count,
    }),
  ),
});
export type RecommendationRun = z.infer<typeof runSchema>;
