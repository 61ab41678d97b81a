import type { Mood } from '../model/labels';
import type { Movie } from '../model/movie';

/** The least and the most minutes. */
const LENGTHS = {
  under90: [1, 89],
  under120: [1, 119],
  over120: [120, Infinity],
} as const;

export interface MovieFilter {
  genre?: string;
  mood?: Mood;
  length?: keyof typeof LENGTHS;
  /** An ISO 639-1 code, or `NOT_ENGLISH`. */
  language?: string;
  /** Its first year. */
  decade?: string;
}

export const NO_FILTER: MovieFilter = {};
export const NOT_ENGLISH = 'notEnglish';

export const isFiltering = (filter: MovieFilter) =>
  Object.values(filter).some(Boolean);

/** A movie fails a test of anything that is not known about it. */
export function matchesFilter(
  { genre, mood, length, language, decade }: MovieFilter,
  movie: Movie,
): boolean {
  return (
    (!decade || isWithin(movie.year, +decade, +decade + 9)) &&
    (!length ||
      isWithin(movie.runtime, LENGTHS[length][0], LENGTHS[length][1])) &&
    (!language || isIn(language, movie.language)) &&
    (!genre || movie.genres.includes(genre)) &&
    (!mood || !!movie.tags?.includes(mood))
  );
}

const isWithin = (value: number | null = null, least: number, most: number) =>
  value !== null && value >= least && value <= most;

const isIn = (wanted: string, spoken: string | null) =>
  wanted === NOT_ENGLISH ? !!spoken && spoken !== 'en' : spoken === wanted;
