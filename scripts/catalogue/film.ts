import { z } from 'zod';
import type { Row } from '../../src/movies/catalogue/row';
import { isBundledPoster } from '../../src/components/poster/bundledPath';
import type { Movie } from '../../src/model/schemas';
import { GENRES, MOVIE_LIMITS } from '../../src/movies/movie';
import { deriveId, isImdbId } from '../../src/movies/movieId';

const { titleChars, firstYear, lastYear } = MOVIE_LIMITS;

const text = (limit: number) =>
  z.string().max(limit, `is longer than ${limit} characters`);
const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
};

/** What every film of the catalogue keeps to. A message follows the field's name. */
export const filmSchema = z
  .object({
    id: z.string(),
    title: text(titleChars).min(1, 'is missing'),
    originalTitle: text(titleChars).nullable(),
    language: z
      .string()
      .regex(/^[a-z]{2}$/, 'must be a two-letter code, such as en')
      .nullable(),
    year: wholeNumber(firstYear, lastYear),
    genres: z
      .array(z.enum(GENRES, `may name only ${GENRES.join(', ')}`))
      .max(MOVIE_LIMITS.genres, `may name at most ${MOVIE_LIMITS.genres}`),
    director: text(300),
    actors: z.array(text(100)),
    plot: text(1000),
    fame: wholeNumber(1, 4),
    posterUrl: z
      .string()
      .refine(
        isBundledPoster,
        'must be a bundled file, such as posters/alien.jpg',
      )
      .nullable(),
  })
  .refine(
    ({ id, title, year }) => isImdbId(id) || id === deriveId(title, year),
    {
      path: ['id'],
      when: () => true,
      error: 'must be an IMDb id, such as tt0133093, or be left to derive',
    },
  );

export function rowOf(film: Movie): Row {
  const line: Row = [
    film.id,
    film.title,
    film.originalTitle ?? '',
    film.language ?? '',
    film.year!,
    film.genres.join('|'),
    film.director,
    film.actors.join('|'),
    film.plot,
    film.fame,
  ];
  if (film.posterUrl) {
    line.push(film.posterUrl);
  }
  return line;
}
