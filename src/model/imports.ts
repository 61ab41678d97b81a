import { z } from 'zod';
import { movieSchema } from './movie';
import { day, id, moment, starsSchema } from './values';

/** A file's record that waits for the owner to say which movie it is, or whose stars stand. */
export const unansweredRowSchema = z.object({
  id,
  /** The same for every record about this movie, in this file or a later one. */
  key: id,
  /** What the file knows of it, under its IMDb id or else a derived one. */
  movie: movieSchema,
  stars: starsSchema.nullable(),
  ratedAt: moment.nullable(),
  /** What it says of the movie, besides any rating. */
  list: z.enum(['watchlist', 'seen']).nullable(),
  addedAt: moment.nullable(),
  watchedOn: day.nullable(),
  note: z.string(),
  rewatch: z.boolean(),
  /** The file holds another movie of this title and year. */
  hasNamesake: z.boolean().optional(),
  /** Why the owner must look at it, whichever movie it is. */
  caution: z.string().optional(),
  /** What reading it changed, such as the rounding of its stars. */
  remark: z.string().optional(),
});
export type UnansweredRow = z.infer<typeof unansweredRowSchema>;
