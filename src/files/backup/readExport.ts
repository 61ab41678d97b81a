import { sumBy } from 'es-toolkit/math';
import { isPlainObject } from 'es-toolkit/predicate';
import { FileError, NEWER_VERSION } from '../fileError';
import { peerSchema } from '../../model/people';
import { keySchema } from '../../model/owner';
import { type Task, mapInSteps, scaleProgress } from '../../lib/task';
import { formatCount } from '../../lib/text';
import { collections, type Row, type RowKind } from '../../storage/collections';
import { collectionsV1, upgradeFromV1 } from '../../storage/format1';
import {
  BACKUP_FORMAT,
  EXPORT_FORMAT,
  FORMAT_VERSION,
  LISTS,
  timeFields,
  type ListName,
  type Snapshot,
} from './format';
import { encryptedSchema, type Encrypted } from './encryption';

export type OwnFile =
  | { kind: 'export'; snapshot: Snapshot }
  | { kind: 'backup'; encrypted: Encrypted };

const DAY_LENGTH = 'yyyy-MM-dd'.length;

const damaged = (part: string) =>
  new FileError(
    `This file is damaged: ${part} is missing or not valid. Try another copy of it.`,
  );

export const isOwnFile = (json: unknown): json is Row =>
  isPlainObject(json) && [EXPORT_FORMAT, BACKUP_FORMAT].includes(json.format);

export function* readOwnFile(json: Row): Task<OwnFile> {
  if (json.version !== FORMAT_VERSION && json.version !== 1) {
    throw Number(json.version) > FORMAT_VERSION
      ? new FileError(NEWER_VERSION)
      : damaged('its version');
  }
  if (json.format === EXPORT_FORMAT) {
    // A secret key is never taken from a file that anyone could have read.
    return { kind: 'export', snapshot: yield* readSnapshot(json) };
  }
  const encrypted = encryptedSchema.safeParse(json).data;
  if (!encrypted) {
    throw damaged('its encryption header');
  }
  return { kind: 'backup', encrypted };
}

/** Reads what an encrypted backup turned out to hold. */
export function* readDecrypted(json: unknown): Task<Snapshot> {
  const identity = isOwnFile(json) && keySchema.safeParse(json.identity).data;
  if (!identity) {
    throw damaged('its identity');
  }
  return { ...(yield* readSnapshot(json)), identity };
}

/** Undefined for a record that the phone could not have stored. */
function recordReader(name: 'profile' | ListName, kind: RowKind) {
  const fields = timeFields(name);
  return (value: unknown) => {
    const record: Row = Object.assign({}, value as Row);
    fields.forEach(field => {
      const time = record[field];
      if (typeof time === 'string' && time.length > DAY_LENGTH) {
        record[field] = Date.parse(time);
      }
    });
    return kind.parse(record);
  };
}

function* readList(
  name: ListName,
  kind: RowKind,
  records: unknown[],
): Task<Map<string, unknown>> {
  const read = recordReader(name, kind);
  const rows = new Map<string, Row>();
  const byPeer = new Map<string, typeof rows>();

  function rowsOfPeer({ peerId }: Row) {
    const id = String(peerId);
    if (!byPeer.has(id) && peerSchema.shape.peerId.safeParse(id).success) {
      byPeer.set(id, new Map());
    }
    return byPeer.get(id);
  }

  yield* mapInSteps(records, (record, at) => {
    const row = read(record);
    const into =
      row && (name === 'peerRatings' ? rowsOfPeer(record as Row) : rows);
    if (!into) {
      throw damaged(`record ${formatCount(at + 1)} of “${name}”`);
    }
    into.set(kind.keyOf(row), row);
  });
  return name === 'peerRatings' ? byPeer : rows;
}

function* readSnapshot(json: Row): Task<Snapshot> {
  const kinds = json.version === 1 ? collectionsV1 : collections;
  const profile = recordReader('profile', kinds.profile!)(json.profile);
  const exportedAt = Date.parse(String(json.exportedAt));
  if (!profile || Number.isNaN(exportedAt)) {
    throw damaged(profile ? 'its date' : 'its profile');
  }
  const lists = LISTS.map(name => {
    const records = kinds[name] ? json[name] : [];
    if (!Array.isArray(records)) {
      throw damaged(`“${name}”`);
    }
    return { name, records };
  });

  const snapshot: Row = { profile, exportedAt };
  const total = sumBy(lists, ({ records }) => records.length);
  let done = 0;
  for (const { name, records } of lists) {
    const from = done / total;
    done += records.length;
    snapshot[name] = yield* scaleProgress(
      from,
      done / total,
      readList(name, kinds[name] ?? collections[name], records),
    );
  }
  // Each part has passed the schema that its type comes from.
  return (json.version === 1
    ? upgradeFromV1(snapshot)
    : snapshot) as unknown as Snapshot;
}
