import { type Task, mapInSteps } from '../../lib/task';
import type { RawRow, RawRows } from './fileRow';
import { checkRowCount } from './limits';
import { FileError } from '../fileError';

type Fields = Partial<Record<string, unknown>>;

/** An episode's record holds its show too, so the narrower comes first. */
const TYPES = ['movie', 'episode', 'season', 'show'];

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
  const watched = record.watched_at ?? record.last_watched_at;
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
    list: 'listed_at' in record ? 'watchlist' : watched ? 'seen' : null,
    flaw: type ? undefined : 'It is not about a movie.',
  };
}

/** Trakt's ratings, watchlist, watched list or history. */
export function* readTrakt(json: unknown): Task<RawRows> {
  if (!Array.isArray(json) || (json.length > 0 && !json.some(typeOf))) {
    throw new FileError(
      'This JSON file is neither a Trakt export nor one of Foyer’s own. Try a CSV with Title, Year and Rating columns.',
    );
  }
  checkRowCount(json.length);
  return {
    source: 'Trakt',
    scale: 10,
    rows: yield* mapInSteps(json, readRecord),
  };
}
