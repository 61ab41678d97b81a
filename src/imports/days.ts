import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parse } from 'date-fns/parse';
import type { Moment } from '../lib/model';
import { Question } from './question';
import { quoted } from './refusal';

const ISO_DAY = /^((?:19|20)\d\d)-(\d\d)-(\d\d)$/;
/** Trakt writes a day without a time as its first or last second in UTC. */
const UTC_INSTANT = /^20\d\d-\d\d-\d\dT(?!00:00(:00|Z)|23:59:59)[\d:.]+Z$/;
const NUMERIC = /^(\d\d?)([ ./-])\s?(\d\d?)[ ./-]+\d+\.?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const TIME =
  /(T|,?\s(at\s)?)\d\d?:\d\d[\d:.]*(\s?[ap]\.?m\.?)?\s?(Z|UTC|GMT)?([+-]\d\d(:?\d\d)?)?/i;

const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
/** A two-digit year is the one nearest to this. */
const CENTURY = new Date(2000, 0, 1);

/** The cell without weekday or time of day, unless it is a true instant. */
export const dayPart = (cell: string) =>
  cell.length <= 10 || UTC_INSTANT.test(cell)
    ? cell
    : cell.slice(0, 60).replace(WEEKDAY, '').replace(TIME, ' ').trim();

/** Whether 01/02/2024 is in February, as the file's other dates tell. */
export function isDayFirst(days: string[], answer?: string): boolean {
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
  if (open && !answer) {
    throw new Question(
      'dates',
      `The date ${quoted(open.text)} can be read two ways. Does the day or the month come first in this file?`,
      { 'day-first': 'Day first', 'month-first': 'Month first' },
    );
  }
  return answer !== 'month-first';
}

/** Null where the file gives no date, and undefined where it cannot be read. */
export function readDay(
  text: string,
  dayFirst: boolean,
): Moment | null | undefined {
  // Trakt writes the epoch for "date unknown".
  if (text === '' || text === '1970-01-01') {
    return null;
  }
  const [, year, month, day] = ISO_DAY.exec(text) ?? [];
  if (year) {
    return isExists(Number(year), Number(month) - 1, Number(day))
      ? text
      : undefined;
  }
  if (UTC_INSTANT.test(text)) {
    return Date.parse(text) || undefined;
  }
  // Seconds or milliseconds since 1970.
  if (/^(\d{9,10}|\d{12,13})$/.test(text)) {
    return Number(text) * (text.length <= 10 ? 1000 : 1);
  }
  const date = parseSpelling(text, dayFirst);
  return date.getFullYear() >= 1900 && date.getFullYear() < 2100
    ? formatISO(date, { representation: 'date' })
    : undefined;
}

function parseSpelling(text: string, dayFirst: boolean): Date {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return addDays(SPREADSHEET_EPOCH, parseInt(text, 10));
  }
  if (/^\d{8}$/.test(text)) {
    return parse(text, 'yyyyMMdd', CENTURY);
  }
  const parts = (
    text.replace(/(\d)(st|nd|rd|th)\b/i, '$1').match(/\d+|[a-z]{3,}/gi) ?? []
  ).map(part => (isName(part) ? part.slice(0, 3) : part));
  return parse(parts.join(' '), patternOf(parts, dayFirst), CENTURY);
}

const isName = (part: string) => Number.isNaN(Number(part));

function patternOf(
  [first = '', second = '', third = '']: string[],
  dayFirst: boolean,
) {
  const month = isName(first) || isName(second) ? 'MMM' : 'M';
  const year = third.length > 2 ? 'yyyy' : 'yy';
  if (first.length === 4) {
    return `yyyy ${month} d`;
  }
  const startsWithDay =
    isName(second) ||
    Number(first) > 12 ||
    (dayFirst && !isName(first) && Number(second) <= 12);
  return startsWithDay ? `d ${month} ${year}` : `${month} d ${year}`;
}
