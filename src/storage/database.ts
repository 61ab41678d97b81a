import { chunk } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { omit } from 'es-toolkit/object';
import type { Data } from '../model/data';
import { hashOf } from '../lib/random';
import { mapRows } from '../lib/rows';
import { runInSlices } from '../lib/task';
import type { KeyValueStore } from '../ports/KeyValueStore';
import { collections } from './collections';
import { collectionsV1, upgradeFromV1 } from './format1';
import {
  indexTextOf,
  MAX_KEYS_A_CALL,
  pageKey,
  parsePageKey,
  type Layout,
} from './layout';
import { formatOf, readLayout } from './readLayout';
import { repage } from './repage';

type Name = keyof Data;
type Entry = [key: string, value: string];

/**
 * Reads and writes collections on a key-value store. A write happens whole or
 * not at all. The caller makes one at a time, and only to what it has read.
 */
export function openDatabase(store: KeyValueStore) {
  const layouts = new Map<string, Layout>();

  /** What was read in an older format. It goes out whole with the next write. */
  let upgraded: Partial<Data> = {};

  async function read<Wanted extends Name>(names: Wanted[]) {
    const indexTexts = await store.getMany(names);
    const isV1 = formatOf(Object.values(indexTexts)) === 1;
    const found: Partial<Record<Name, unknown>> = {};
    await Promise.all(
      names.map(async name => {
        const kind = isV1 ? collectionsV1[name] : collections[name];
        const layout: Layout = kind
          ? await readLayout(store, name, kind, indexTexts[name] ?? null)
          : { parts: new Map(), indexText: null, damage: new Map() };
        layouts.set(name, layout);
        const value = collections[name].join(
          mapRows(layout.parts, ({ rows }) => rows),
        );
        Object.assign(found, value ? { [name]: value } : {});
      }),
    );
    const data = isV1 ? upgradeFromV1(found) : (found as Partial<Data>);
    upgraded = isV1 ? { ...upgraded, ...data } : upgraded;
    return {
      data: data as Partial<Pick<Data, Wanted>>,
      whole: names.every(
        name => data[name] && layouts.get(name)?.damage.size === 0,
      ),
    };
  }

  function* plan(change: Partial<Data>) {
    const next = new Map<Name, Layout & { indexText: string }>();
    const rewrites = [];
    for (const name of Object.keys(change) as Name[]) {
      const parts: Layout['parts'] = new Map();
      for (const [partName, rows] of collections[name].split(change[name])) {
        const stored = layouts.get(name)?.parts.get(partName);
        const laid = yield* repage(
          collections[name],
          stored ?? { rows: new Map(), pages: [] },
          rows,
        );
        parts.set(partName, laid.part);
        rewrites.push(
          ...laid.rewrites.map(one => ({ ...one, name, partName })),
        );
      }
      next.set(name, {
        parts,
        indexText: indexTextOf(parts),
        damage: new Map(),
      });
    }
    return { next, rewrites };
  }

  async function write(change: Partial<Data>) {
    const { next, rewrites } = await runInSlices(
      plan({ ...upgraded, ...change }),
    );
    const pages = () =>
      rewrites.map(({ name, partName, number, page, text }): Entry => [
        pageKey(name, partName, number, page.slot),
        text,
      ]);
    const indexes = () =>
      [...next].map(([name, { indexText }]): Entry => [name, indexText]);
    const changedIndexes = indexes().filter(
      ([name, text]) => text !== layouts.get(name)?.indexText,
    );
    const fitsOneCall =
      rewrites.length + changedIndexes.length <= MAX_KEYS_A_CALL;

    await setAll([...next.keys()].flatMap(copiesOfDamage));
    if (fitsOneCall) {
      await setAll([...pages(), ...changedIndexes]);
    } else {
      // Fill the spare slots, then switch to them all at once.
      rewrites.forEach(
        ({ page }) => (page.slot = page.slot === 'a' ? 'b' : 'a'),
      );
      next.forEach(layout => (layout.indexText = indexTextOf(layout.parts)));
      await setAll(pages());
      await setAll(indexes());
    }
    next.forEach((layout, name) => layouts.set(name, layout));
    upgraded = omit(upgraded, [...next.keys()]);
    if (changedIndexes.length > 0 || !fitsOneCall) {
      await sweep();
    }
  }

  async function setAll(entries: Entry[]) {
    for (const batch of chunk(entries, MAX_KEYS_A_CALL)) {
      await store.setMany(Object.fromEntries(batch));
    }
  }

  /** A damaged value is copied aside before anything can replace it. */
  const copiesOfDamage = (name: Name) =>
    [...(layouts.get(name)?.damage ?? [])].flatMap(([key, text]): Entry[] =>
      text ? [[`damaged:${hashOf(text)}:${key}`, text]] : [],
    );

  function isUnlisted(key: string) {
    const page = parsePageKey(key);
    const layout = page && layouts.get(page.collection);
    return (
      layout?.damage.size === 0 &&
      layout.parts.get(page!.part)?.pages[page!.number]?.slot !== page!.slot
    );
  }

  async function removeWhere(isUnwanted: (key: string) => boolean) {
    const keys = (await store.getAllKeys()).filter(isUnwanted);
    for (const batch of chunk(keys, MAX_KEYS_A_CALL)) {
      await store.removeMany(batch);
    }
  }

  /** Removes pages that no index lists. If that fails, the next sweep will. */
  const sweep = () => removeWhere(isUnlisted).catch(noop);

  return {
    isEmpty: async () => (await store.getAllKeys()).length === 0,
    read,
    write,
    sweep,
    /** Removes the copies that were set aside of these collections' damage. */
    discardDamage: (names: string[]) =>
      removeWhere(key =>
        names.includes(/^damaged:\d+:(\w+)/.exec(key)?.[1] ?? ''),
      ),
  };
}
