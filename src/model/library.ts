import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { count, day, id, instant, moment, starsSchema } from './values';

export const myRatingSchema = z.object({
  movieId: id,
  stars: starsSchema,
  /** Rises with anything that a peer must learn: stars, sharing or the movie's facts. */
  revision: count,
  /** When the owner gave these stars. Null for an undated row of a file. */
  ratedAt: moment.nullable(),
  /** Moves when the stars or the movie's id do, and only forward, so peers can tell which are newer. */
  updatedAt: instant,
  shared: z.boolean(),
  /** The ids under which peers may hold it, apart from a present IMDb id. */
  sharedAs: z.array(id).optional(),
  /** The first `updatedAt` of these stars, where a join, undo or restore has moved it since. */
  givenAt: instant.optional(),
  /** It is private only because an import is, and the owner has not chosen yet. */
  privateByDefault: z.boolean().optional(),
});
export type MyRating = z.infer<typeof myRatingSchema>;

/** By `updatedAt`, and within one import by the file's dates. */
export const oldestFirst = <
  Rating extends Pick<MyRating, 'updatedAt' | 'ratedAt'>,
>(
  ratings: Rating[],
) =>
  ratings
    .map((rating, at) => ({
      rating,
      at,
      given: new Date(rating.ratedAt ?? 0).getTime(),
    }))
    .sort(
      (a, b) =>
        a.rating.updatedAt - b.rating.updatedAt ||
        a.given - b.given ||
        a.at - b.at,
    )
    .map(({ rating }) => rating);

/** What outlives a rating, so that a private one never comes back shared. */
export const tombstoneSchema = myRatingSchema
  .pick({
    movieId: true,
    shared: true,
    sharedAs: true,
  })
  .extend({
    /** Its movie's derived id, since the movie may come back under another id. */
    name: id.optional(),
  });
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const watchlistItemSchema = z.object({ movieId: id, addedAt: moment });
export type WatchlistItem = z.infer<typeof watchlistItemSchema>;

/** A movie that the owner does not want recommended. */
export const hiddenMovieSchema = z.object({ movieId: id, hiddenAt: instant });
export type HiddenMovie = z.infer<typeof hiddenMovieSchema>;

/** As much as one stored page is sure to hold. */
export const MAX_NOTE_CHARS = 100_000;

/** An entry of the diary. */
export const viewingSchema = z.object({
  id,
  movieId: id,
  /** Null where the movie is only marked as seen. */
  watchedOn: day.nullable(),
  note: z.string(),
  rewatch: z.boolean(),
});
export type Viewing = z.infer<typeof viewingSchema>;

export const seenMark = (movieId: string): Viewing => ({
  id: uuid(),
  movieId,
  watchedOn: null,
  note: '',
  rewatch: false,
});

/** The owner's answer to "which movie is this row?", kept for the next import. */
export const importMatchSchema = z.object({
  row: id,
  movieId: id,
  leftOut: z.boolean().optional(),
  /** The file's stars, where the owner chose to keep their own. */
  declinedStars: starsSchema.optional(),
});
export type ImportMatch = z.infer<typeof importMatchSchema>;
