import { z } from 'zod';
import { listOf, rowsBy, type Rows } from '../lib/rows';
import { count, instant } from './values';

export const logEntrySchema = z.object({
  serial: count,
  at: instant,
  text: z.string(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const MAX_LOG_ENTRIES = 200;
const MAX_ENTRY_CHARS = 200;

export const newestFirst = (log: Rows<LogEntry>) =>
  listOf(log).sort((a, b) => b.serial - a.serial);

export function addToLog(log: Rows<LogEntry>, text: string, at: number) {
  const kept = newestFirst(log).slice(0, MAX_LOG_ENTRIES - 1);
  const serial = (kept[0]?.serial ?? 0) + 1;
  const entry = { serial, at, text: text.slice(0, MAX_ENTRY_CHARS) };
  return rowsBy([entry, ...kept], 'serial');
}

export const logAsLines = (log: Rows<LogEntry>) =>
  newestFirst(log)
    .reverse()
    .map(({ at, text }) => `${new Date(at).toISOString()} ${text}\n`);
