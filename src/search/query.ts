import { last } from 'es-toolkit/array';
import { isArticle, numberForms, plainWords } from './words';

export const MAX_QUERY_CHARS = 100;

/** The spellings that count as one typed word, starting with what was typed. */
export type Term = [typed: string, ...others: string[]];

/** One way to understand what was typed. */
export interface Reading {
  terms: Term[];
  /** A number taken for the year of release, and so left out of the terms. */
  year?: number;
  articleDropped?: boolean;
}

export function termsOf(query: string): Term[] {
  const words = plainWords(query.slice(0, MAX_QUERY_CHARS))
    .split(' ')
    .filter(Boolean);
  return words.map(word => [
    word,
    // On its own, "2" would otherwise list every sequel.
    ...(words.length > 1
      ? numberForms(word).filter(form => form !== word)
      : []),
  ]);
}

const isYear = ([typed]: Term) => /^(18|19|20)\d\d$/.test(typed);

/** "the dune 2021" may be a whole title, or hold a year, or a needless article. */
export function readingsOf(terms: Term[]): Reading[] {
  const year = terms.length > 1 && [last(terms)!, terms[0]!].find(isYear);
  const readings: Reading[] = year
    ? [
        { terms },
        { terms: terms.filter(term => term !== year), year: Number(year[0]) },
      ]
    : [{ terms }];
  return readings.flatMap(reading =>
    reading.terms.length > 1 && isArticle(reading.terms[0]![0])
      ? [
          reading,
          { ...reading, terms: reading.terms.slice(1), articleDropped: true },
        ]
      : reading,
  );
}
