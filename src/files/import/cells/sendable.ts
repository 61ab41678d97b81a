/** Whatever comes from a file may later go to a peer, who checks these limits. */
import { cleanText } from '../../../lib/text';
import { isMovieYear, MOVIE_LIMITS } from '../../../movies/movie';

/** Most titles need no cleaning, which is slow on Hermes. */
const NEEDS_CLEANING = /[^ -~]| {2}/;

export function sendableText(text: string, limit = MOVIE_LIMITS.titleChars) {
  const short = text && text.trim().slice(0, limit).trim();
  return short && NEEDS_CLEANING.test(short) ? cleanText(short) : short;
}

export const sendableGenres = (genres: string[]) =>
  genres
    .map(genre => sendableText(genre, MOVIE_LIMITS.genreChars))
    .filter(Boolean)
    .slice(0, MOVIE_LIMITS.genres);

export const sendableYear = (year: number) => (isMovieYear(year) ? year : null);
