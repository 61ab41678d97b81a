import { last } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { codePoints } from '../../lib/text';
import { SHEET } from './shapes';

export const MARGIN = 4;
const MEASURE = SHEET.width - 2 * MARGIN;
const LEADING = 1.15;

/** Type sizes, largest first, with the number of lines that each may take. */
const SETTINGS = [
  { size: 12, maxLines: 1 },
  { size: 9.5, maxLines: 1 },
  { size: 7.8, maxLines: 2 },
  { size: 6.6, maxLines: 3 },
  { size: 5.7, maxLines: 3 },
  { size: 4.8, maxLines: 4 },
];

/** In ems. Scripts that JetBrains Mono lacks come from a wider system font. */
const widthOf = (text: string) =>
  sumBy(codePoints(text), letter =>
    /[ -\u052f\u1e00-\u206f]/.test(letter) ? 0.6 : 1.05,
  );

/** Japanese and Chinese. */
const BREAKS_ANYWHERE = /[\u3040-\u9fff]/;

function wrap(words: string[], ems: number): string[] {
  const lines: string[] = [];
  const append = (piece: string, gap: string) => {
    const longer = lines.length > 0 && last(lines) + gap + piece;
    if (longer && widthOf(longer) <= ems) {
      lines[lines.length - 1] = longer;
    } else {
      lines.push(piece);
    }
  };
  words.forEach(word =>
    (widthOf(word) <= ems ? [word] : codePoints(word)).forEach((piece, at) =>
      append(piece, at === 0 ? ' ' : ''),
    ),
  );
  return lines;
}

/** Sets a title as large as it fits with its words whole, or else cuts it short. */
export function setTitle(title: string) {
  const words = title.toUpperCase().split(' ');
  const { size, maxLines } =
    SETTINGS.find(setting => {
      const ems = MEASURE / setting.size;
      return (
        words.every(
          word => widthOf(word) <= ems || BREAKS_ANYWHERE.test(word),
        ) && wrap(words, ems).length <= setting.maxLines
      );
    }) ?? last(SETTINGS)!;
  const lines = wrap(words, MEASURE / size);
  if (lines.splice(maxLines).length > 0) {
    lines.push(`${codePoints(lines.pop()!).slice(0, -1).join('')}…`);
  }
  const height = lines.length * size * LEADING + 1.5 * MARGIN;
  const top = SHEET.height - height;
  return {
    size,
    top,
    height,
    lines: lines.map((text, row) => ({
      text,
      baseline: top + 0.75 * MARGIN + size * (row * LEADING + 0.93),
    })),
  };
}
