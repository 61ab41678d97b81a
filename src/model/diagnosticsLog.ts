import type { OwnData } from './data';
import type { LogEntry } from './schemas';
import { listOf, rowsBy, type Rows } from '../lib/rows';

const MAX_LOG_ENTRIES = 200;
const MAX_ENTRY_CHARS = 200;

export const newestFirst = (log: Rows<LogEntry>) =>
  listOf(log).sort((a, b) => b.serial - a.serial);

export function addToLog(
  { profile, log }: OwnData,
  text: string,
  at: number,
): Partial<OwnData> {
  if (!profile.diagnosticsOptIn) {
    return {};
  }
  const kept = newestFirst(log).slice(0, MAX_LOG_ENTRIES - 1);
  const serial = (kept[0]?.serial ?? 0) + 1;
  const entry = { serial, at, text: text.slice(0, MAX_ENTRY_CHARS) };
  return { log: rowsBy([entry, ...kept], 'serial') };
}

export const logAsLines = (log: Rows<LogEntry>) =>
  newestFirst(log)
    .reverse()
    .map(({ at, text }) => `${new Date(at).toISOString()} ${text}\n`);
