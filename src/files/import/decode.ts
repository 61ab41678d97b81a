import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { once } from 'es-toolkit/function';
import { excerpt, FileError, quoted } from '../fileError';
import type { Setting } from './question';

const ENCODINGS: Record<string, string> = {
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Western (Windows)',
  macintosh: 'Western (Mac)',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  gb18030: 'Chinese, simplified',
  big5: 'Chinese, traditional',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
};

const DEFAULT_ENCODING = 'utf-8';

export function decode(bytes: Uint8Array, encoding = DEFAULT_ENCODING) {
  if (!normalizeEncoding(encoding)) {
    throw new FileError(
      `${quoted(encoding)} is not an encoding. Try ${Object.keys(ENCODINGS).join(', ')}.`,
    );
  }
  return legacyHookDecode(bytes, encoding);
}

const BYTES_SEARCHED = 256 * 1024;
const CELL_ENDS = Array.from('\n\t,;"', mark => mark.charCodeAt(0));

/** The bytes of the first cell that encodings read differently. */
function tellingCell(bytes: Uint8Array) {
  const at = bytes.subarray(0, BYTES_SEARCHED).findIndex(byte => byte > 127);
  if (at < 0) {
    return undefined;
  }
  const edge = (step: number, from = at): number =>
    Math.abs(from - at) < 40 && !CELL_ENDS.includes(bytes[from] ?? 10)
      ? edge(step, from + step)
      : from;
  return bytes.subarray(edge(-1) + 1, edge(1));
}

/** Shows how each encoding spells one of the file's cells, for the owner to choose by. */
export function encodingSetting(
  bytes: Uint8Array,
  chosen = DEFAULT_ENCODING,
): Setting {
  const cell = once(() => tellingCell(bytes));
  const options = Object.entries(ENCODINGS).map(([value, label]) => ({
    value,
    label,
    // The Asian tables are slow to unpack, so this waits until the owner looks.
    get sample() {
      return cell() && excerpt(decode(cell()!, value));
    },
  }));
  return { topic: 'encoding', chosen, options };
}
