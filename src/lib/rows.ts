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

export function withRow<Row>(
  rows: Rows<Row>,
  key: string,
  row: Row,
): Rows<Row> {
  return copyOf(rows).set(key, row);
}

export function withoutRow<Row>(rows: Rows<Row>, key: string): Rows<Row> {
  return rows.has(key) ? rowsWhere(rows, (_, other) => other !== key) : rows;
}

export function rowsWhere<Row>(
  rows: Rows<Row>,
  keep: (row: Row, key: string) => boolean,
): Rows<Row> {
  const kept = new Map<string, Row>();
  rows.forEach((row, key) => keep(row, key) && kept.set(key, row));
  return kept;
}
