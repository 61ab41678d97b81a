import { type Task, mapInSteps } from '../../lib/task';
import { WATCHLIST_NOTES, type RawFile, type RawRow } from './fileRow';
import { checkRowCount } from './limits';

type Fields = Partial<Record<string, unknown>>;

/** An episode's record holds its show too, so the narrower comes first. */
const TYPES = ['movie', 'episode', 'season', 'show'];

const TIMES = ['rated_at', 'listed_at', 'watched_at', 'last_watched_at'];

const fieldsOf = (value: unknown): Fields =>
  (typeof value === 'object' && value) || {};

const textOf = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number'
    ? String(value).trim()
    : '';

const typeOf = (record: unknown) => TYPES.find(type => fieldsOf(record)[type]);

function readRecord(value: unknown): RawRow {
  const record = fieldsOf(value);
  const subject = fieldsOf(record.movie ?? record.show);
  const type = typeOf(record);
  const watched = record.last_watched_at ?? record.watched_at;
  return {
    title: [subject.title, fieldsOf(record.episode).title]
      .map(textOf)
      .filter(Boolean)
      .join(': '),
    year: textOf(subject.year),
    imdbId: textOf(fieldsOf(subject.ids).imdb),
    type: type ?? '',
    rating: textOf(record.rating),
    ratedOn: textOf(record.rated_at),
    addedOn: textOf(record.listed_at),
    watchedOn: textOf(watched),
    list:
      'listed_at' in record
        ? 'watchlist'
        : watched !== undefined
          ? 'seen'
          : null,
    flaw: type ? undefined : 'It is not about a movie.',
  };
}

/** Simkl's records have the same shape, and a status. */
export const isFromTrakt = (json: unknown): json is unknown[] =>
  Array.isArray(json) &&
  (json.length === 0 ||
    json.some(record => {
      const fields = fieldsOf(record);
      return (
        typeOf(record) &&
        !('status' in fields) &&
        (TIMES.some(time => time in fields) || fieldsOf(fields.movie).ids)
      );
    }));

/** Trakt's ratings, watchlist, watched list or history. */
export function* readTrakt(records: unknown[]): Task<RawFile> {
  checkRowCount(records.length);
  return {
    source: 'Trakt',
    scale: 10,
    rows: yield* mapInSteps(records, readRecord),
    settings: [],
    leftBehind: records.some(record => fieldsOf(record).notes)
      ? [WATCHLIST_NOTES]
      : [],
  };
}
