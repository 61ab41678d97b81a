import type { Data } from '../../model/data';
import { collections } from '../../storage/collections';

export const EXPORT_FORMAT = 'foyer-export';
export const BACKUP_FORMAT = 'foyer-backup';
export const FORMAT_VERSION = 2;

export const MAX_BACKUP_CHARS = 200_000_000;
/** A character takes at most three bytes, so whatever is written can be read. */
export const MAX_BACKUP_BYTES = 3 * MAX_BACKUP_CHARS;
/** Foyer writes more than eight characters for each value. */
export const MAX_BACKUP_VALUES = MAX_BACKUP_CHARS / 8;

/** Named one by one, so that no collection can reach a file by default. */
export const LISTS = [
  'ratings',
  'watchlist',
  'hidden',
  'diary',
  'movies',
  'movieAliases',
  'importMatches',
  'unanswered',
  'peers',
  'sessions',
  'clubs',
  'runs',
  'peerMovies',
  'peerMovieAliases',
  'peerRatings',
] as const;
export type ListName = (typeof LISTS)[number];

/** What a file holds of a phone. Only an encrypted one has the identity. */
export interface Snapshot extends Pick<Data, 'profile' | ListName> {
  exportedAt: number;
  identity?: Data['identity'];
}

/** The fields that are milliseconds on the phone and ISO 8601 in a file. */
export const timeFields = (name: 'profile' | ListName) =>
  collections[name].fields.filter(field => /(At|Seen)$/.test(field));
