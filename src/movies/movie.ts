import type { Movie, SavedMovie } from '../model/movie';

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

export const titleAndYear = ({ title, year }: MovieName) =>
  year ? `${title} (${year})` : title;

/** A movie as it is saved, from whichever of its facts are known. */
export const partialMovie = (
  facts: MovieName & Partial<Movie>,
): SavedMovie => ({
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

/** `movie`, with whatever facts only `other` has. */
export const withFactsOf = (other: Movie, movie: Movie): SavedMovie => ({
  ...partialMovie(movie),
  genres: movie.genres.length > 0 ? movie.genres : other.genres,
  director: movie.director || other.director,
  actors: movie.actors.length > 0 ? movie.actors : other.actors,
  plot: movie.plot || other.plot,
});

type SentFacts = Pick<Movie, 'title' | 'year' | 'genres'>;

export const hasSameSentFacts = (a: SentFacts, b: SentFacts) =>
  a.title === b.title &&
  a.year === b.year &&
  a.genres.join() === b.genres.join();

export const hasSameFacts = (a: Movie, b: Movie) =>
  hasSameSentFacts(a, b) &&
  a.director === b.director &&
  a.actors.join() === b.actors.join() &&
  a.plot === b.plot &&
  a.originalTitle === b.originalTitle &&
  a.language === b.language &&
  a.posterUrl === b.posterUrl &&
  (a.fetchedAt === null) === (b.fetchedAt === null);
