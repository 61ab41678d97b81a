import type { Movie } from '../../model/movie';
import type { Moment } from '../../lib/dates';

/** One record of any format, still as the file spells it. */
export interface RawRow {
  title: string;
  originalTitle?: string;
  /** The title may end in the year too, or instead. */
  year: string;
  imdbId: string;
  /** The source's own name for the movie, which tells namesakes apart. */
  uri?: string;
  type: string;
  genres?: string;
  director?: string;
  rating: string;
  ratedOn: string;
  addedOn: string;
  /** What the row says of the movie, besides any rating. */
  list: 'watchlist' | 'seen' | null;
  /** Why the row cannot be used. */
  flaw?: string;
}

export interface RawRows {
  source: string;
  /** Undefined if the ratings themselves must tell. */
  scale?: number;
  rows: RawRow[];
}

/** One record, understood. */
export interface FileRow extends Pick<RawRow, 'list' | 'flaw'> {
  /** The same for every row about this movie, in this file or a later one. */
  key: string;
  /** What the file knows of it, under its IMDb id or else a derived one. */
  movie: Movie;
  /** Some of the title's characters were lost when the file was saved. */
  garbled: boolean;
  stars: number | null;
  ratedAt: Moment | null;
  addedAt: Moment | null;
  /** Why the owner must look at the row, whichever movie it is. */
  caution?: string;
  note?: string;
}

export interface ImportFile {
  /** "Letterboxd", "IMDb", "MovieLens", "Trakt" or "Spreadsheet". */
  source: string;
  /** What its ratings were read as out of. Null if it has none. */
  scale: number | null;
  rows: FileRow[];
}

/** Whether a site gave the row a link, and so holds it apart from its namesakes. */
export const hasOwnLink = ({ key, movie }: FileRow) => key !== movie.id;
