/** Whatever comes from a file may later go to a peer, who checks these limits. */
import { cleanText } from '../../../lib/text';
import { isMovieYear, MOVIE_LIMITS } from '../../../movies/movie';

export const sendableText = (text: string, limit = MOVIE_LIMITS.titleChars) =>
  text && cleanText(text.trim().slice(0, limit));

export const sendableGenres = (genres: string[]) =>
  genres
    .map(genre => sendableText(genre, MOVIE_LIMITS.genreChars))
    .filter(Boolean)
    .slice(0, MOVIE_LIMITS.genres);

export const sendableYear = (year: number) => (isMovieYear(year) ? year : null);
