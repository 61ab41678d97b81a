import { compact } from 'es-toolkit/array';
import { changedKeys, type Rows } from '../lib/rows';
import type { Task } from '../lib/task';
import type { Row, RowKind } from './collections';
import type { StoredPage, StoredPart } from './layout';
import { fillPage, FULL_PAGE_CHARS } from './page';

interface Rewrite {
  number: number;
  page: StoredPage;
  text: string;
}

/**
 * Lays `rows` over a part's pages, rewriting as few as it can: a row stays on
 * its page, and new rows go to the first page with room.
 */
export function* repage(
  kind: RowKind,
  stored: StoredPart,
  rows: Rows<Row>,
): Task<{ part: StoredPart; rewrites: Rewrite[] }> {
  if (rows === stored.rows && !stored.pages.some(page => page.damaged)) {
    return { part: stored, rewrites: [] };
  }
  const current = (row: Row) => rows.get(kind.keyOf(row));
  const unplaced: Row[] = [];
  const outdated = new Set<Row>();
  changedKeys(stored.rows, rows).forEach(key => {
    const old = stored.rows.get(key);
    if (old) {
      outdated.add(old);
    } else {
      unplaced.push(rows.get(key)!);
    }
  });
  unplaced.reverse();
  yield;

  // `includes` is native, so for a few rows it beats a look-up for each of the page's.
  const few = outdated.size < 10 && Array.from(outdated);
  const canStay = (page: StoredPage) =>
    !page.damaged &&
    (unplaced.length === 0 || page.chars > FULL_PAGE_CHARS) &&
    !(few
      ? few.some(row => page.rows.includes(row))
      : page.rows.some(row => outdated.has(row)));

  const pages: StoredPage[] = [];
  const rewrites: Rewrite[] = [];
  while (pages.length < stored.pages.length || unplaced.length > 0) {
    const old = stored.pages[pages.length];
    if (old && canStay(old)) {
      pages.push(old);
    } else {
      const kept = compact((old?.rows ?? []).map(current));
      unplaced.push(...kept.reverse());
      const { text, rows: placed } = fillPage(kind, unplaced);
      const page = { slot: old?.slot ?? 'a', rows: placed, chars: text.length };
      rewrites.push({ number: pages.length, page, text });
      pages.push(page);
    }
    if (!few || pages[pages.length - 1] !== old) {
      yield;
    }
  }

  while (pages[pages.length - 1]?.rows.length === 0) {
    pages.pop();
  }
  return {
    part: { rows, pages },
    rewrites: rewrites.filter(({ number }) => number < pages.length),
  };
}
