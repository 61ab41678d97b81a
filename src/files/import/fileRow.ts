import type { UnansweredRow } from '../../model/imports';
import type { Setting } from './question';

/** One record of any format, still as the file spells it. */
export interface RawRow extends Pick<FileRow, 'list' | 'flaw'> {
  title: string;
  originalTitle?: string;
  /** The title may end in the year too, or instead. */
  year: string;
  imdbId: string;
  /** In Foyer's own CSV, the id of a movie that has none on IMDb. */
  foyerId?: string;
  /** The source's own name for the movie, which tells namesakes apart. */
  link?: string;
  type: string;
  genres?: string;
  director?: string;
  rating: string;
  ratedOn: string;
  addedOn: string;
  watchedOn: string;
  note?: string;
  rewatch?: boolean;
}

/** One record, understood. */
export interface FileRow extends Omit<UnansweredRow, 'id'> {
  /** Why it cannot be used. */
  flaw?: string;
  /** Some of the title's characters cannot be read. */
  garbled?: boolean;
  /** Foyer wrote the movie's id, so nothing about it is in doubt. */
  hasFoyerId?: boolean;
  /** The stars on a diary's entry, where another part of the file has the rating. */
  starsThen?: number | null;
}

export interface ImportFile<Row = FileRow> {
  /** A service's name, or "Spreadsheet". */
  source: string;
  rows: Row[];
  settings: Setting[];
  /** What it holds that Foyer has no place for, such as "2 lists". */
  leftBehind: string[];
}

export interface RawFile extends ImportFile<RawRow> {
  /** Undefined if the ratings themselves must tell. */
  scale?: number;
}

/** Whether a site gave the row a link, and so holds it apart from its namesakes. */
export const hasOwnLink = ({ key }: Pick<FileRow, 'key'>) => key.includes('/');

export const WATCHLIST_NOTES = 'Notes on movies that you have yet to watch';
