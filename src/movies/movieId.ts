import { memoize } from 'es-toolkit/function';
import { hashOf } from '../lib/random';
import { fold } from '../lib/text';
import type { MovieName } from './movie';

export const isImdbId = (id: string) => /^tt\d{7,}$/.test(id);

/** A title as it is compared. One of symbols alone, such as "$", stays itself. */
export const titleKey = (title: string) => fold(title) || title.trim();

const foldOnce = memoize(fold);

/** Each `titleKey`. Hermes folds one long text much faster than many short ones. */
export function titleKeys(titles: string[]) {
  const keys = titles
    .join('\f')
    .toLowerCase()
    .replace(/[^a-z0-9 \f]+/g, foldOnce)
    .replaceAll(' ', '')
    .split('\f');
  return titles.map((title, at) => keys[at] || titleKey(title));
}

const MAX_KEY_IN_ID = 80;

/** The id that any phone gives this movie when its IMDb id is not known. */
export function deriveId(title: string, year: number | null): string {
  const key = titleKey(title);
  return `${key.length > MAX_KEY_IN_ID ? `#${hashOf(key)}` : key}-${year ?? ''}`;
}

/** What namesakes have in common, whatever their ids. */
export const derivedIdOf = ({ title, year }: Omit<MovieName, 'id'>) =>
  deriveId(title, year);

/** For a movie that the owner says is not its namesake of the same year. */
export const idApartFromNamesakes = (derivedId: string, mark: string) =>
  `${derivedId}~${mark}`;

const markIn = (id: string) => /~\w+$/.exec(id)?.[0] ?? '';

export const isKeptApart = (id: string) => markIn(id) !== '';

/** A derived id follows its movie's title and year. */
export const idAgreeingWithName = ({ id, title, year }: MovieName) =>
  isImdbId(id) ? id : deriveId(title, year) + markIn(id);
