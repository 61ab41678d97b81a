import { isPlainObject } from 'es-toolkit/predicate';
import { parseJson } from '../../lib/json';
import { type Task, mapInSteps } from '../../lib/task';
import { FileError } from '../fileError';

/**
 * `JSON.parse` without the freeze. The bulk of a file is in its outermost
 * arrays, so their items are parsed a piece at a time. What surrounds them, the
 * outline, is parsed last, with `[n]` standing for the nth array.
 */
export function* parseJsonPieces(pieces: string[]): Task<unknown> {
  const arrays: unknown[][] = [];
  const scan = scanner();
  let outline = '';
  let items: unknown[] | null = null;
  let unparsed = '';

  function parseItems(into: unknown[], text: string) {
    if (text.trim() !== '') {
      (parse(`[${text}]`) as unknown[]).forEach(item => into.push(item));
    }
  }

  function readPiece(piece: string) {
    let from = 0;
    scan(piece).forEach(at => {
      const text = unparsed + piece.slice(from, at);
      if (items) {
        parseItems(items, text);
        items = piece[at] === ',' ? items : null;
      } else {
        outline += `${text}[${arrays.length}]`;
        arrays.push((items = []));
      }
      unparsed = '';
      from = at + 1;
    });
    unparsed += piece.slice(from);
  }

  yield* mapInSteps(pieces, readPiece, 1);
  if (items) {
    throw new FileError(BROKEN);
  }
  return withArrays(parse(outline + unparsed), arrays);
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
function scanner() {
  const carried = { depth: 0, inString: false, skip: 0 };
  return (piece: string) => {
    let { depth, inString, skip: at } = carried;
    const cuts: number[] = [];
    let lastComma = -1;
    for (; at < piece.length; at++) {
      const char = piece[at];
      if (char === '"') {
        inString = !inString;
      } else if (inString) {
        at += char === '\\' ? 1 : 0;
      } else if (char === ',' && depth === 1) {
        lastComma = at;
      } else if (char === '[' || (char === '{' && depth > 0)) {
        if (depth++ === 0) {
          cuts.push(at);
        }
      } else if (char === ']' || (char === '}' && depth > 1)) {
        if (--depth === 0) {
          cuts.push(at);
          lastComma = -1;
        }
      }
    }
    Object.assign(carried, { depth, inString, skip: at - piece.length });
    return lastComma < 0 ? cuts : cuts.concat(lastComma);
  };
}
