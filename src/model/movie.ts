import { z } from 'zod';
import type { Labels } from './labels';
import { id, instant } from './values';

export const movieSchema = z.object({
  id,
  title: z.string().min(1),
  /** Null only where a file names a movie and gives no year. */
  year: z.number().nullable(),
  genres: z.array(z.string()),
  /** Co-directors are joined by a comma and a space. Empty if unknown. */
  director: z.string(),
  actors: z.array(z.string()),
  plot: z.string(),
  originalTitle: z.string().nullable(),
  language: z.string().nullable(),
  posterUrl: z.string().nullable(),
  /** When the movie source supplied it. Null for a peer's, a file's or the owner's own. */
  fetchedAt: instant.nullable(),
});
export type SavedMovie = z.infer<typeof movieSchema>;

/** Only the catalogue knows more than is saved. */
export interface Movie extends SavedMovie, Partial<Labels> {
  /** In minutes. */
  runtime?: number;
  countries?: readonly string[];
  otherTitles?: readonly string[];
}

/** `id` is another id of the movie kept under `movieId`, which is never an alias itself. */
export const movieAliasSchema = z.object({ id, movieId: id });
export type MovieAlias = z.infer<typeof movieAliasSchema>;
