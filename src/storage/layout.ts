/**
 * Where a collection lies in storage. Its index, under the collection's own
 * name, lists the pages of each part. Every page has two slots, so a new
 * version can be written beside the old one before the index points to it.
 */
import { z } from 'zod';
import type { Rows } from '../lib/rows';
import type { Row } from './collections';

export const FORMAT = 2;
export const MAX_KEYS_A_CALL = 500;

export interface StoredPage {
  slot: string;
  rows: Row[];
  chars: number;
  damaged?: boolean;
}

export interface StoredPart {
  rows: Rows<Row>;
  pages: StoredPage[];
}

export interface Layout {
  parts: Map<string, StoredPart>;
  indexText: string | null;
  /** Values that could not be read whole, by key. Null if one was missing. */
  damage: Map<string, string | null>;
}

/** `{"format":2,"parts":{"all":"aab"}}`: three pages, the last in slot b. */
export const indexSchema = z.object({
  format: z.literal([1, FORMAT]),
  parts: z.record(z.string(), z.string().regex(/^[ab]*$/)),
});

export function indexTextOf(parts: Layout['parts']): string {
  const slots: Record<string, string> = {};
  parts.forEach(({ pages }, part) => {
    slots[part] = pages.map(page => page.slot).join('');
  });
  return JSON.stringify({ format: FORMAT, parts: slots });
}

export const pageKey = (
  collection: string,
  part: string,
  number: number,
  slot: string,
) => `${collection}/${part}/${number}${slot}`;

export function parsePageKey(key: string) {
  const [, collection, part, number, slot] =
    /^(\w+)\/([\w-]+)\/(\d{1,6})([ab])$/.exec(key) ?? [];
  return collection && part && slot
    ? { collection, part, number: Number(number), slot }
    : null;
}
