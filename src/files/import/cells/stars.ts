import { Question, type Option } from '../question';
import { quoted } from '../../fileError';

export interface Score {
  value: number;
  /** Where the cell itself says so, as "4/5" and "80%" do. */
  outOf?: number;
}

const FULL_WIDTH = /[\uff01-\uff5e]/g;
const DRAWN = /^([★⭐*]*)(½?)(☆*)$/;
const WRITTEN =
  /^\+?((?:\d*\.\d+|\d+)(?:e[+-]?\d\d?)?)(½?)(?:(%)|(?:\/|outof|of)(4|5|10|20|100))?(?:stars?|[★⭐*])?$/;

/** Null if the cell holds no rating. */
export function readScore(cell: string): Score | null {
  const text = cell
    .slice(0, 80)
    .replace(FULL_WIDTH, char => char.normalize('NFKC'))
    .toLowerCase()
    .replace(/([\s*★])1\/2/, '$1½')
    .replace(/[\s\ufe0f]/g, '')
    .replace(',', '.');
  const drawn = text !== '' && DRAWN.exec(text);
  if (drawn) {
    const [, full = '', half, empty] = drawn;
    return {
      value: full.length + (half ? 0.5 : 0),
      outOf: empty && text.length >= 5 ? text.length : undefined,
    };
  }
  const [, number, half, percent, outOf] = WRITTEN.exec(text) ?? [];
  return number
    ? {
        value: Number(number) + (half ? 0.5 : 0),
        outOf: percent ? 100 : Number(outOf) || undefined,
      }
    : null;
}

/** "Rating10", "Score /100", "Stars (1-5)". */
export const scaleInHeading = (heading: string) =>
  heading.includes('%')
    ? 100
    : Number(/\D(5|10|20|100)\D*$/.exec(heading)?.[1]) || undefined;

/** "Worst films (marks out of 10)", "Rated 1-10". A date is no scale. */
export const scaleInSentence = (text: string) =>
  Number(
    /(?:out of|(?:^|[^\d/.-])(?:\/|[01] ?(?:[-–]|to))) ?(4|5|10|20|100)(?![\d/-]|\.\d)/im.exec(
      text,
    )?.[1],
  ) || undefined;

export const SCALES: Option[] = ['4', '5', '10', '20', '100'].map(value => ({
  value,
  label: `Out of ${value}`,
}));

/**
 * The scale that a column's own numbers show. A few above 5 among many below
 * could as well be slips, so then the owner is asked.
 */
export function scaleOfValues(values: number[]): number {
  const within = (above: number, upTo: number) =>
    values.filter(value => value > above && value <= upTo);
  const areCommon = ({ length }: number[]) =>
    length >= Math.min(2, values.length) && length * 4 >= values.length;
  const [tens, twenties, hundreds] = [
    within(5, 10),
    within(10, 20),
    within(20, 100),
  ];
  const unexplained = tens[0] ?? twenties[0];
  if (hundreds.length > 0 && areCommon(hundreds)) {
    return 100;
  }
  if (unexplained === undefined) {
    return 5;
  }
  if (areCommon(tens) && !areCommon(twenties)) {
    return 10;
  }
  throw new Question(
    'scale',
    `This file has ratings such as ${unexplained}, and does not say what they are out of. Which scale is it?`,
    SCALES.slice(1),
  );
}

/** Stars, with a note if they had to be rounded, or why there are none. */
export function toStars(
  cell: string,
  scale: number,
): { stars: number | null; note?: string; flaw?: string } {
  const score = readScore(cell);
  if (!score) {
    return { stars: null, flaw: cell && `${quoted(cell)} is not a rating.` };
  }
  const { value, outOf = scale } = score;
  if (value === 0 || value > outOf) {
    const fault =
      value === 0 ? 'under half a star' : `over the scale of ${outOf}`;
    return { stars: null, flaw: `The rating ${quoted(cell)} is ${fault}.` };
  }
  const halves = (value * 10) / outOf;
  return Number.isInteger(halves)
    ? { stars: halves / 2 }
    : {
        stars: Math.max(1, Math.round(halves)) / 2,
        note: `Rounded from ${value} out of ${outOf}.`,
      };
}
