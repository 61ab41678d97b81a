import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import type { Moment } from '../../../lib/dates';
import { fold } from '../../../lib/text';
import { optionsOf, Question, type Option } from '../question';
import { quoted } from '../../fileError';

/** Midnight, in any zone, is how a day without a time gets written. */
const INSTANT =
  /^20\d\d-\d\d-\d\dT(?!00:00(:00|[Z+-]))[\d:.]+(Z|[+-]\d\d:\d\d)$/;
const ISO_DAY = /^(19|20)\d\d-\d\d-\d\d$/;
const NUMERIC = /^(\d\d?)([ ./-])\s?(\d\d?)[ ./-]+\d+\.?$/;
/** Seconds or milliseconds since 1970. */
const UNIX_TIME = /^(\d{9,10}|\d{12,13})$/;
/** The number that a spreadsheet keeps behind a date. */
const DAY_NUMBER = /^\d{5}([.,]\d+)?$/;
const UNSEPARATED = /^(\d{4})(\d\d)(\d\d)$/;
const PARTS = /\d+|[A-Za-zäçéûÄÇÉÛ]{3,}/g;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const TIME =
  /(T|,?\s(at\s)?)\d\d?:\d\d[\d:.]*(\s?[ap]\.?m\.?)?\s?(Z|UTC|GMT)?([+-]\d\d(:?\d\d)?)?/i;

const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
/** How each starts in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTHS =
  'jan|ene|gen fe[bv] mar|mrz|mrt|maa a[pvb]r ma[yig]|mei jun|juin|giu jul|juil|lug aug|aou|ago se[pt] o[cktu]t nov d[ei][cz]'
    .split(' ')
    .map(starts => new RegExp(`^(${starts})`));

export const DATE_ORDERS = optionsOf({
  'day-first': 'Day first',
  'month-first': 'Month first',
});

/** Whether the day and the month could be either way round. */
export const isNumericDay = (day: string) => NUMERIC.test(day);

/** The cell without weekday or time of day, unless it is a true instant. */
export const dayPart = (cell: string) =>
  cell.length <= 10 || INSTANT.test(cell)
    ? cell
    : cell.slice(0, 60).replace(WEEKDAY, '').replace(TIME, ' ').trim();

/** Whether 01/02/2024 is in February, as the file's other dates tell. */
export function isDayFirst(days: string[], options: Option[]): boolean {
  const numeric = days.flatMap(text => {
    const [, first, mark, second] = NUMERIC.exec(text) ?? [];
    return mark
      ? { text, mark, first: Number(first), second: Number(second) }
      : [];
  });
  const dayFirst = numeric.some(({ first }) => first > 12);
  const monthFirst = numeric.some(({ second }) => second > 12);
  if (dayFirst !== monthFirst) {
    return dayFirst;
  }
  // Only day-first countries write dates with dots.
  const open = numeric.find(
    ({ first, mark, second }) =>
      first !== second && Math.max(first, second) <= 12 && mark !== '.',
  );
  if (open) {
    throw new Question(
      'dates',
      `The date ${quoted(open.text)} can be read two ways. Does the day or the month come first in this file?`,
      options,
    );
  }
  return true;
}

/** Null where the file gives no date, and undefined where it cannot be read. */
export function readDay(
  text: string,
  dayFirst: boolean,
): Moment | null | undefined {
  // Trackers write these for "date unknown".
  if (text === '' || text === '1970-01-01' || text === '0000-00-00') {
    return null;
  }
  if (ISO_DAY.test(text)) {
    return ifItExists(text);
  }
  if (INSTANT.test(text)) {
    return readInstant(text);
  }
  if (UNIX_TIME.test(text)) {
    return Number(text) * (text.length <= 10 ? 1000 : 1);
  }
  if (DAY_NUMBER.test(text)) {
    const date = addDays(SPREADSHEET_EPOCH, parseInt(text, 10));
    return calendarDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
  }
  return readSpelling(text, dayFirst);
}

/** Trakt writes a day without a time as its first or last second in UTC. */
function readInstant(text: string): Moment | undefined {
  const date = new Date(text);
  const [day, time = ''] = date.toJSON()?.split('T') ?? [];
  return /^(00:00:00|23:59:59)/.test(time) ? day : date.getTime() || undefined;
}

/** By its parts, since date-fns's `parse` throws on Hermes. */
function readSpelling(text: string, dayFirst: boolean) {
  const parts = text.replace(UNSEPARATED, '$1 $2 $3').match(PARTS);
  if (parts?.length !== 3) {
    return undefined;
  }
  const [first = '', second = '', third = ''] = parts;
  if (Number(first) > 999) {
    return calendarDay(Number(first), monthOf(second), Number(third));
  }
  const startsWithDay =
    isName(second) ||
    Number(first) > 12 ||
    (dayFirst && !isName(first) && Number(second) <= 12);
  const [day, month] = startsWithDay ? [first, second] : [second, first];
  const century = third.length !== 2 ? 0 : third < '50' ? 2000 : 1900;
  return calendarDay(century + Number(third), monthOf(month), Number(day));
}

const isName = (part: string) => Number.isNaN(Number(part));

const monthOf = (part: string) =>
  Number(part) || MONTHS.findIndex(month => month.test(fold(part))) + 1;

/** By pattern, since making a Date is slow on Hermes. */
const ifItExists = (day: string) =>
  ISO_DAY.test(day) && z.regexes.date.test(day) ? day : undefined;

const calendarDay = (...parts: [year: number, month: number, day: number]) =>
  ifItExists(parts.map(part => String(part).padStart(2, '0')).join('-'));
