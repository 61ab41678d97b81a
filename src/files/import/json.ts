import { range } from 'es-toolkit/math';
import { isPlainObject } from 'es-toolkit/predicate';
import { parseJson } from '../../lib/json';
import { type Task, mapInSteps, scaleProgress } from '../../lib/task';
import { FileError } from '../fileError';
import { checkCount } from './limits';

const CHARS_A_PIECE = 32 * 1024;
const MAX_NESTING = 32;
const MAX_OUTLINE_CHARS = 1_000_000;
/** An object or an array takes the memory of about this many plain values. */
const VALUES_A_CONTAINER = 6;

/**
 * `JSON.parse` without the freeze. The bulk of a file is in its outermost
 * arrays, so their items are parsed a piece at a time. What surrounds them, the
 * outline, is parsed last, with `[n]` standing for the nth array.
 */
export function* parseJsonInSteps(
  json: string,
  maxValues: number,
): Task<unknown> {
  const arrays: unknown[][] = [];
  let outline = '';
  let items: unknown[] | null = null;
  let from = 0;

  function parseItems(into: unknown[], text: string) {
    if (text.trim() !== '') {
      (parse(`[${text}]`) as unknown[]).forEach(item => into.push(item));
    }
  }

  function readUpTo(cut: number) {
    const text = json.slice(from, cut);
    if (items) {
      parseItems(items, text);
      items = json[cut] === ',' ? items : null;
    } else {
      outline += `${text}[${arrays.length}]`;
      arrays.push((items = []));
    }
    from = cut + 1;
  }

  const starts = range(0, json.length, CHARS_A_PIECE);
  const scanning = mapInSteps(starts, scanner(json, maxValues), 1);
  const cuts = yield* scaleProgress(0, 0.7, scanning);
  yield* scaleProgress(0.7, 1, mapInSteps(cuts.flat(), readUpTo, 1));
  if (items) {
    throw new FileError(BROKEN);
  }
  outline += json.slice(from);
  checkCount(outline.length, MAX_OUTLINE_CHARS, 'characters outside its lists');
  return withArrays(parse(outline), arrays);
}

const BROKEN =
  'This file is cut off or damaged: it is not valid JSON. Copy or export it again.';

function parse(text: string) {
  const value = parseJson(text);
  if (value === undefined) {
    throw new FileError(BROKEN);
  }
  return value;
}

function withArrays(outline: unknown, arrays: unknown[][]): unknown {
  if (Array.isArray(outline)) {
    return arrays[outline[0]];
  }
  // Not `mapValues`, which would make a `__proto__` key the object's prototype.
  return isPlainObject(outline)
    ? Object.fromEntries(
        Object.entries(outline).map(([key, value]) => [
          key,
          withArrays(value, arrays),
        ]),
      )
    : outline;
}

/**
 * Finds where to cut each successive piece: at the brackets of the outermost
 * arrays, and after the last whole item of one that is still open.
 */
function scanner(json: string, maxValues: number) {
  // `arrayDepth` is that of the outermost open array, or 0.
  const carried = { at: 0, depth: 0, arrayDepth: 0, values: 0 };
  return (start: number) => {
    let { at, depth, arrayDepth, values } = carried;
    const end = Math.min(start + CHARS_A_PIECE, json.length);
    const cuts: number[] = [];
    let lastComma = -1;
    for (; at < end; at++) {
      const char = json[at];
      if (char === '"') {
        at = endOfString(json, at);
      } else if (char === ',') {
        values++;
        lastComma = arrayDepth > 0 && depth === arrayDepth ? at : lastComma;
      } else if (char === '[' || char === '{') {
        values += VALUES_A_CONTAINER;
        checkCount(++depth, MAX_NESTING, 'levels of nesting');
        if (char === '[' && arrayDepth === 0) {
          arrayDepth = depth;
          cuts.push(at);
        }
      } else if ((char === ']' || char === '}') && depth-- === arrayDepth) {
        if (char === '}' || depth < 0) {
          throw new FileError(BROKEN);
        }
        [arrayDepth, lastComma] = [0, -1];
        cuts.push(at);
      }
    }
    checkCount(values, maxValues, 'values');
    Object.assign(carried, { at, depth, arrayDepth, values });
    return lastComma < 0 ? cuts : cuts.concat(lastComma);
  };
}

/** The next quote that does not follow an odd number of backslashes. */
function endOfString(json: string, opening: number) {
  let at = opening;
  let backslashes;
  do {
    at = json.indexOf('"', at + 1);
    for (backslashes = 0; json[at - 1 - backslashes] === '\\';) {
      backslashes++;
    }
  } while (backslashes % 2 === 1);
  return at < 0 ? json.length : at;
}
