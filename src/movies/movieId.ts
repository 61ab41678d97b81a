import { hashOf } from '../lib/random';
import { fold } from '../lib/text';

export const isImdbId = (id: string) => /^tt\d{7,}$/.test(id);

/** A title as it is compared. One of symbols alone, such as "$", stays itself. */
export const titleKey = (title: string) => fold(title) || title.trim();

const MAX_KEY_IN_ID = 80;

/** The id that any phone gives this movie when its IMDb id is not known. */
export function deriveId(title: string, year: number | null): string {
  const key = titleKey(title);
  return `${key.length > MAX_KEY_IN_ID ? `#${hashOf(key)}` : key}-${year ?? ''}`;
}

/** For a movie that the owner says is not its namesake of the same year. */
export const idApartFromNamesakes = (derivedId: string, mark: string) =>
  `${derivedId}~${mark}`;

/** Whether the movie could turn out to be one known under another id. */
export const mayBeAlias = (id: string) => !isImdbId(id) && !/~\w+$/.test(id);
