/** A collection by key. Its order means nothing and differs after a restart. */
export type Rows<Row> = ReadonlyMap<string, Row>;

// These use forEach, which Hermes runs seven times faster than an iterator.

export function listOf<Row>(rows: Rows<Row>): Row[] {
  const list: Row[] = [];
  rows.forEach(row => list.push(row));
  return list;
}

export function copyOf<Row>(rows: Rows<Row>): Map<string, Row> {
  const copy = new Map<string, Row>();
  rows.forEach((row, key) => copy.set(key, row));
  return copy;
}

export function rowsBy<Row>(
  list: readonly Row[],
  key: keyof Row,
): Map<string, Row> {
  const rows = new Map<string, Row>();
  list.forEach(row => rows.set(String(row[key]), row));
  return rows;
}

/** By the rows after, then the rows before: the keys that a draft changed. */
const drafted = new WeakMap<object, WeakMap<object, Set<string>>>();

/** Edits a copy, which is made at the first real change. */
export function draftOf<Row>(original: Rows<Row>) {
  const keys = new Set<string>();
  let copy: Map<string, Row> | undefined;
  const rows = (): Rows<Row> => copy ?? original;

  /** Undefined deletes the row. */
  function put(key: string, row: Row | undefined) {
    if (rows().get(key) === row) {
      return;
    }
    if (!copy) {
      copy = copyOf(original);
      drafted.set(copy, new WeakMap([[original, keys]]));
    }
    keys.add(key);
    if (row === undefined) {
      copy.delete(key);
    } else {
      copy.set(key, row);
    }
  }

  return {
    rows,
    put,
    get: (key: string) => rows().get(key),
    set: put as (key: string, row: Row) => void,
    delete: (key: string) => put(key, undefined),
  };
}

/** The keys whose rows were added, replaced or removed. */
export function changedKeys<Row>(before: Rows<Row>, after: Rows<Row>) {
  const changed: string[] = [];
  const known = drafted.get(after)?.get(before);
  if (known) {
    known.forEach(
      key => before.get(key) === after.get(key) || changed.push(key),
    );
  } else if (before !== after) {
    after.forEach((row, key) => before.get(key) === row || changed.push(key));
    before.forEach((_, key) => after.has(key) || changed.push(key));
  }
  return changed;
}

export function withRow<Row>(
  rows: Rows<Row>,
  key: string,
  row: Row | undefined,
) {
  const draft = draftOf(rows);
  draft.put(key, row);
  return draft.rows();
}

export const withoutRow = <Row>(rows: Rows<Row>, key: string) =>
  withRow(rows, key, undefined);

export function rowsWhere<Row>(
  rows: Rows<Row>,
  keep: (row: Row, key: string) => boolean,
): Rows<Row> {
  const kept = new Map<string, Row>();
  rows.forEach((row, key) => keep(row, key) && kept.set(key, row));
  return kept.size === rows.size ? rows : kept;
}

export function mapRows<Row, Mapped>(
  rows: Rows<Row>,
  map: (row: Row) => Mapped,
): Rows<Mapped> {
  const mapped = new Map<string, Mapped>();
  rows.forEach((row, key) => mapped.set(key, map(row)));
  return mapped;
}
