import type { Movie } from '../model/schemas';

export const GENRES = [
  'Action',
  'Adventure',
  'Animation',
  'Biography',
  'Comedy',
  'Crime',
  'Documentary',
  'Drama',
  'Family',
  'Fantasy',
  'Film-Noir',
  'History',
  'Horror',
  'Music',
  'Musical',
  'Mystery',
  'Romance',
  'Sci-Fi',
  'Sport',
  'Thriller',
  'War',
  'Western',
] as const;

/** Forms, files and peers all keep to these, so any movie can be sent. */
export const MOVIE_LIMITS = {
  idChars: 120,
  titleChars: 300,
  genres: 12,
  genreChars: 40,
  firstYear: 1870,
  lastYear: 2200,
};

export const isMovieYear = (year: number) =>
  Number.isInteger(year) &&
  year >= MOVIE_LIMITS.firstYear &&
  year <= MOVIE_LIMITS.lastYear;

export type MovieName = Pick<Movie, 'id' | 'title' | 'year'>;

/** A movie of which only some facts are known. */
export const partialMovie = (facts: MovieName & Partial<Movie>): Movie => ({
  id: facts.id,
  title: facts.title,
  year: facts.year,
  genres: facts.genres ?? [],
  director: facts.director ?? '',
  actors: facts.actors ?? [],
  plot: facts.plot ?? '',
  originalTitle: facts.originalTitle ?? null,
  language: facts.language ?? null,
  posterUrl: facts.posterUrl ?? null,
  fetchedAt: facts.fetchedAt ?? null,
});

/** Keeps a rating in view when a damaged store has lost its movie's facts. */
export const lostMovie = (id: string) =>
  partialMovie({ id, title: id, year: null });
