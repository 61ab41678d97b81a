import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Data } from '../../model/data';
import type { Identity } from '../../model/owner';
import { listOf } from '../../lib/rows';
import type { Task } from '../../lib/task';
import { collections, type Row } from '../../storage/collections';
import { EXPORT_FORMAT, FORMAT_VERSION, LISTS, timeFields } from './format';

const RECORDS_A_PIECE = 100;

const iso = (instant: number) => new Date(instant).toISOString();

function withIsoTimes(row: Row, fields: string[], owner?: Row): Row {
  const record = { ...owner, ...row };
  fields.forEach(field => {
    const time = record[field];
    record[field] = typeof time === 'number' ? iso(time) : time;
  });
  return record;
}

/**
 * The phone's data as one JSON document, a record to a line, in pieces. It
 * holds an identity only if one is handed in, to be encrypted.
 */
export function* writeExport(
  data: Data,
  now: number,
  identity?: Identity,
): Task<string[]> {
  const head = JSON.stringify({
    format: EXPORT_FORMAT,
    version: FORMAT_VERSION,
    exportedAt: iso(now),
    identity,
    profile: withIsoTimes(data.profile, timeFields('profile')),
  });
  const lists = LISTS.map(name => ({
    name,
    parts: collections[name].split(data[name]),
  }));
  const total = sumBy(
    lists.flatMap(({ parts }) => listOf(parts)),
    rows => rows.size,
  );

  const pieces = [head.slice(0, -1)];
  let written = 0;
  for (const { name, parts } of lists) {
    const fields = timeFields(name);
    let separator = '\n';
    pieces.push(`,\n"${name}":[`);
    for (const [peerId, rows] of parts) {
      const owner = name === 'peerRatings' ? { peerId } : undefined;
      for (const batch of chunk(listOf(rows), RECORDS_A_PIECE)) {
        const lines = batch.map(row =>
          JSON.stringify(withIsoTimes(row, fields, owner)),
        );
        pieces.push(separator + lines.join(',\n'));
        separator = ',\n';
        written += batch.length;
        yield written / total;
      }
    }
    pieces.push(']');
  }
  return pieces.concat('}\n');
}
