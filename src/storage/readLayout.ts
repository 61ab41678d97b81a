import { chunk } from 'es-toolkit/array';
import { z } from 'zod';
import { parseJson } from '../lib/json';
import { eachInSteps, runInSlices } from '../lib/task';
import type { KeyValueStore } from '../ports/KeyValueStore';
import type { Row, RowKind } from './collections';
import {
  FORMAT,
  indexSchema,
  pageKey,
  parsePageKey,
  type Layout,
  type StoredPage,
} from './layout';
import { readPage } from './page';

const PAGES_A_READ = 100;

export class NewerFormatError extends Error {}

const anyIndex = z.object({ format: z.number() });

/** The format of collections that were written together. */
export function formatOf(indexTexts: (string | null)[]) {
  const formats = indexTexts.flatMap(
    text => anyIndex.safeParse(parseJson(text)).data?.format ?? [],
  );
  const format = formats.length > 0 ? Math.max(...formats) : FORMAT;
  if (format > FORMAT) {
    throw new NewerFormatError();
  }
  return format;
}

/** Reads all that can be read of a collection, and notes the rest as damage. */
export async function readLayout(
  store: KeyValueStore,
  name: string,
  kind: RowKind,
  indexText: string | null,
): Promise<Layout> {
  const index = indexSchema.safeParse(parseJson(indexText)).data;
  const damage: Layout['damage'] = new Map();
  let slotsByPart = index?.parts;
  if (!slotsByPart) {
    damage.set(name, indexText);
    slotsByPart = rebuildIndex(name, await store.getAllKeys());
  }

  const parts: Layout['parts'] = new Map();
  const wanted = Object.entries(slotsByPart).flatMap(([partName, slots]) => {
    const part = { rows: new Map<string, Row>(), pages: [] as StoredPage[] };
    parts.set(partName, part);
    return slots.split('').map((slot, number) => ({
      key: pageKey(name, partName, number, slot),
      part,
      slot,
    }));
  });

  for (const batch of chunk(wanted, PAGES_A_READ)) {
    const texts = await store.getMany(batch.map(({ key }) => key));
    const readOne = ({ key, part, slot }: (typeof batch)[number]) => {
      const text = texts[key] ?? null;
      const { rows, whole } = readPage(kind, text);
      rows.forEach(row => part.rows.set(kind.keyOf(row), row));
      part.pages.push({
        slot,
        rows,
        chars: text?.length ?? 0,
        damaged: !whole,
      });
      if (!whole) {
        damage.set(key, text);
      }
    };
    await runInSlices(eachInSteps(batch, readOne, 1));
  }
  return { parts, indexText, damage };
}

/** Stands in for a lost index with the pages that exist. */
function rebuildIndex(name: string, keys: string[]) {
  const slotsByPart: Record<string, string> = {};
  for (const page of keys.map(parsePageKey)) {
    if (page?.collection === name) {
      const slots = (slotsByPart[page.part] ?? '').padEnd(page.number, 'a');
      slotsByPart[page.part] =
        slots.slice(0, page.number) + page.slot + slots.slice(page.number + 1);
    }
  }
  return slotsByPart;
}
