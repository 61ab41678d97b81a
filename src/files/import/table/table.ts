/** A table, and what its columns hold whatever they are called. */
import { uniq } from 'es-toolkit/array';
import { eachInSteps, type Task } from '../../../lib/task';
import { excerpt, quoted } from '../../fileError';
import { dayPart, readDay } from '../cells/days';
import { readScore } from '../cells/stars';
import { checkCount, IMPORT_LIMITS } from '../limits';
import type { Option, Setting } from '../question';

export interface Table {
  header: string[];
  /** The rows under the header, without empty ones or repeats of the header. */
  rows: string[][];
  /** Each column's first values. */
  samples: string[][];
  /** The lines above the header. */
  preamble: string;
  /** How many cells the last row has, if the file could have been cut off inside it. */
  endsAfter?: number;
  settings: Setting[];
  leftBehind: string[];
}

const VALUES_SAMPLED = 20;
const NOTHING = /^(-*|–|—|#?n\/?a|null|none|nan|\\n)$/i;

/** A cell's text, or nothing where it only says that there is none. */
export function valueOf(cell = '') {
  const text = cell.trim();
  return text !== '' && text.length <= 4 && NOTHING.test(text) ? '' : text;
}

export function* sampleColumns(
  header: string[],
  rows: string[][],
): Task<string[][]> {
  checkCount(header.length, IMPORT_LIMITS.columns, 'columns');
  const samples = header.map((): string[] => []);
  yield* eachInSteps(rows, row =>
    row.forEach((cell, at) => {
      const sample = samples[at];
      if (cell && sample && sample.length < VALUES_SAMPLED && valueOf(cell)) {
        sample.push(valueOf(cell).slice(0, 200));
      }
    }),
  );
  return samples;
}

/** The first that fits wins. */
const KINDS = {
  imdbId: (value: string) => /\btt\d{7}/.test(value),
  link: (value: string) => /^https?:\/\//.test(value),
  email: (value: string) => /^[\w.+-]+@[\w-]+\.\w/.test(value),
  year: (value: string) => /^(18[89]|19\d|20\d)\d([.,]0)?$/.test(value),
  // Nobody gives 12.99 out of anything.
  score: (value: string) =>
    !/^(?!10\D)\d{2,}[.,]\d\d$/.test(value) &&
    (readScore(value)?.value ?? Infinity) <= 100,
  date: (value: string) =>
    /\d\D+\d/.test(value) &&
    !/^\d+[.,]\d+$/.test(value) &&
    !!readDay(dayPart(value), true),
  number: (value: string) => /^[-+−($€£\s]*\d[\d\s.,:()$€£-]*$/.test(value),
  text: () => true,
};

export type Kind = keyof typeof KINDS;

export const kindOfValue = (value: string) =>
  (Object.keys(KINDS) as Kind[]).find(kind =>
    KINDS[kind](value.slice(0, 200)),
  )!;

/** The columns in which at least half the values are of each kind. */
export function columnsByKind({ samples }: Table) {
  const kinds = samples.map(values => values.map(kindOfValue));
  return (wanted: Kind) =>
    kinds.flatMap((ofColumn, at) =>
      ofColumn.filter(kind => kind === wanted).length / ofColumn.length >= 0.5
        ? at
        : [],
    );
}

export const sampleOf = (values: string[] = []) =>
  uniq(values).slice(0, 3).map(excerpt).join(' · ');

export const columnName = ({ header }: Table, at: number) =>
  header[at]?.trim() ? quoted(header[at]) : `Column ${at + 1}`;

/** A column's value is its position, from 1. */
export const columnOptions = (table: Table, columns: number[]): Option[] =>
  columns.map(at => ({
    value: String(at + 1),
    label: columnName(table, at),
    sample: sampleOf(table.samples[at]),
  }));
