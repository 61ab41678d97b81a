import { z } from 'zod';
import type { Row } from '../../src/movies/catalogue/row';
import { isBundledPoster } from '../../src/components/poster/bundledPath';
import { AUDIENCES, MOODS, POPULARITIES, THEMES } from '../../src/model/labels';
import type { Movie } from '../../src/model/movie';
import { GENRES, MOVIE_LIMITS } from '../../src/movies/movie';
import { deriveId, isImdbId } from '../../src/movies/movieId';

const { titleChars, firstYear, lastYear } = MOVIE_LIMITS;

const text = (limit: number) =>
  z.string().max(limit, `is longer than ${limit} characters`);
const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
};
const someOf = (words: readonly string[], most: number) =>
  z
    .array(z.enum(words, `may name only ${words.join(', ')}`))
    .max(most, `may name at most ${most}`);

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
    otherTitles: z.array(text(titleChars)).optional(),
    countries: z
      .array(
        z
          .string()
          .regex(/^[A-Z]{2}$/, 'must be two-letter codes, such as FR|IT'),
      )
      .optional(),
    runtime: wholeNumber(1, 2000).optional(),
    genres: someOf(GENRES, MOVIE_LIMITS.genres),
    director: text(300),
    actors: z.array(text(100)),
    plot: text(1000),
    acclaim: wholeNumber(1, 9).optional(),
    popularity: z.literal(
      POPULARITIES,
      `must be one of ${POPULARITIES.join(', ')}`,
    ),
    axes: z
      .string()
      .regex(/^[1-9]{8}$/, 'must be eight digits from 1 to 9')
      .optional(),
    audiences: someOf(AUDIENCES, 3).optional(),
    tags: someOf([...MOODS, ...THEMES], 5).optional(),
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

const joined = (list: readonly string[] = []) => list.join('|');

export function rowOf(film: Movie): Row {
  const row: Row = [
    film.id,
    film.title,
    film.year!,
    film.originalTitle ?? '',
    joined(film.otherTitles),
    film.language ?? '',
    joined(film.countries),
    film.runtime ?? 0,
    joined(film.genres),
    film.director,
    joined(film.actors),
    film.plot,
    film.acclaim ?? 0,
    film.popularity ?? 0,
    film.axes ?? '',
    joined(film.audiences),
    joined(film.tags),
  ];
  if (film.posterUrl) {
    row.push(film.posterUrl);
  }
  return row;
}
