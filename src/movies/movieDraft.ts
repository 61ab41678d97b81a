/** The rules for a movie that the owner adds or corrects. */
import { z } from 'zod';
import type { Movie } from '../model/movie';
import { hashOf } from '../lib/random';
import { cleanText, fold } from '../lib/text';
import { isMovieYear, MOVIE_LIMITS } from './movie';
import { deriveId, idApartFromNamesakes } from './movieId';

const { titleChars, firstYear, lastYear, genres } = MOVIE_LIMITS;
const DIRECTOR_CHARS = 200;

const line = (limit: number) =>
  z
    .string()
    .overwrite(cleanText)
    .max(limit, `Use ${limit} characters or fewer.`);

export const draftSchema = z.object({
  title: line(titleChars).min(1, 'Enter the title.'),
  year: z
    .string()
    .trim()
    .regex(/^\d{4}$/, 'Enter a year of four digits.')
    .transform(Number)
    .refine(isMovieYear, `Enter a year from ${firstYear} to ${lastYear}.`),
  director: line(DIRECTOR_CHARS),
  genres: z.array(z.string()).max(genres, `Choose ${genres} genres or fewer.`),
});

/** The form, as typed. */
export type MovieDraft = z.input<typeof draftSchema>;
export type DraftFacts = z.output<typeof draftSchema>;

export const draftOf = (movie: Partial<Movie>): MovieDraft => ({
  title: movie.title ?? '',
  year: String(movie.year ?? ''),
  director: movie.director ?? '',
  genres: movie.genres ?? [],
});

/** The derived id, so that phones agree. It is marked where a namesake would take it. */
export function idForNewMovie(
  { title, year, director }: DraftFacts,
  others: Movie[],
) {
  const derived = deriveId(title, year);
  const marked = (salt: string) =>
    idApartFromNamesakes(derived, hashOf(salt).toString(36));
  const taken = others.map(movie => movie.id);
  let id = others.length > 0 ? marked(fold(director)) : derived;
  while (taken.includes(id)) {
    id = marked(id);
  }
  return id;
}
