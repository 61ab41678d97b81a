/** The rules for a movie that the owner adds or corrects. */
import { z } from 'zod';
import type { Movie } from '../model/movie';
import { hashOf } from '../lib/random';
import { cleanText, fold } from '../lib/text';
import { MOVIE_LIMITS } from './movie';
import { deriveId, idApartFromNamesakes } from './movieId';

const { titleChars, firstYear, genres } = MOVIE_LIMITS;
const DIRECTOR_CHARS = 200;
/** A film can be announced, and so put on a watchlist, this long before it is out. */
const YEARS_AHEAD = 5;

const lastYearAt = (now: number) => new Date(now).getFullYear() + YEARS_AHEAD;
const isYearAt = (now: number, year: number) =>
  year >= firstYear && year <= lastYearAt(now);

const line = (limit: number) =>
  z
    .string()
    .overwrite(cleanText)
    .max(limit, `Use ${limit} characters or fewer.`);

export const draftSchemaAt = (now: number) =>
  z.object({
    title: line(titleChars).min(1, 'Enter the title.'),
    year: z
      .string()
      .trim()
      .regex(/^\d{4}$/, 'Enter a year of four digits.')
      .transform(Number)
      .refine(
        year => isYearAt(now, year),
        `Enter a year from ${firstYear} to ${lastYearAt(now)}.`,
      ),
    director: line(DIRECTOR_CHARS),
    genres: z
      .array(z.string())
      .max(genres, `Choose ${genres} genres or fewer.`),
  });

/** The form, as typed. */
export type MovieDraft = z.input<ReturnType<typeof draftSchemaAt>>;
export type DraftFacts = z.output<ReturnType<typeof draftSchemaAt>>;

export const draftOfMovie = (movie: Partial<Movie>): MovieDraft => ({
  title: movie.title ?? '',
  year: String(movie.year ?? ''),
  director: movie.director ?? '',
  genres: movie.genres ?? [],
});

/** Moves the year of "Heat 1995" or "Heat (1995)" to its field, unless that holds another. */
export function withYearOutOfTitle(draft: MovieDraft, now: number): MovieDraft {
  const [, title, year] =
    /^(.*[^\s,(–-])[\s,(–-]+(\d{4})\)?$/.exec(draft.title.trim()) ?? [];
  return title &&
    year &&
    isYearAt(now, Number(year)) &&
    ['', year].includes(draft.year.trim())
    ? { ...draft, title, year }
    : draft;
}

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
