import { sumBy } from 'es-toolkit/math';
import { formsOf, isArticle, wordsOf } from '../words';

export const MAX_QUERY_CHARS = 100;

/** The spellings that count as one typed word, starting with what was typed. */
export type Term = [typed: string, ...others: string[]];

/** One way to understand what was typed. */
export interface Reading {
  terms: Term[];
  /** A number taken for the year of release, and so left out of the terms. */
  year?: number;
  articleDropped?: boolean;
  /** The terms are a surname that several share: "the coen brothers". */
  siblings?: boolean;
}

export function termsOf(query: string): Term[] {
  const words = wordsOf(query.slice(0, MAX_QUERY_CHARS));
  return words.map(word => [
    word,
    // On its own, "2" would otherwise list every sequel.
    ...(words.length > 1 ? formsOf(word).filter(form => form !== word) : []),
  ]);
}

/** 2 for "2", "two" or "ii". Zero for anything but a small number. */
export const numberOf = (term: Term) =>
  Number(term.find(form => /^\d\d?$/.test(form)) ?? 0);

const isSiblings = ([typed]: Term) =>
  /^(brothers|bros|sisters|siblings|twins)$/.test(typed);

function asSiblings(terms: Term[]): Reading[] {
  const surname = terms.filter(
    term => !isSiblings(term) && !isArticle(term[0]),
  );
  return terms.some(isSiblings) && surname.length > 0
    ? [{ terms: surname, siblings: true }]
    : [];
}

const isYear = ([typed]: Term) => /^(18|19|20)\d\d$/.test(typed);

/** "the dune 2021" may be a whole title, or hold a year, or a needless article. */
export function readingsOf(terms: Term[]): Reading[] {
  const year = terms.length > 1 && terms.filter(isYear).pop();
  const readings: Reading[] = year
    ? [
        { terms },
        { terms: terms.filter(term => term !== year), year: Number(year[0]) },
      ]
    : [{ terms }];
  return readings
    .flatMap(reading =>
      reading.terms.length > 1 && isArticle(reading.terms[0]![0])
        ? [
            reading,
            { ...reading, terms: reading.terms.slice(1), articleDropped: true },
          ]
        : reading,
    )
    .concat(asSiblings(terms));
}

export const letterCount = (terms: Term[]) =>
  sumBy(terms, ([typed]) => typed.length);

/** Words that people add to a title or a name: "top gun 2", "tom hanks movies". */
const isAside = ([typed]: Term) =>
  /^(\d\d?|part|movies?|films?|by|with|starring)$/.test(typed);

/** With fewer words, one wrong word makes another title. With more, the search is slow. */
const [FEWEST_TO_SHORTEN, MOST_TO_SHORTEN] = [4, 8];

/** What may be meant when the whole query matches nothing: no asides, or else one word less. */
export function shortened(terms: Term[]): Term[][] {
  const essential = terms.filter(term => !isAside(term));
  if (essential.length < terms.length) {
    return essential.some(([typed]) => !isArticle(typed)) ? [essential] : [];
  }
  return terms.length < FEWEST_TO_SHORTEN || terms.length > MOST_TO_SHORTEN
    ? []
    : terms
        .map(dropped => terms.filter(term => term !== dropped))
        .filter(rest => letterCount(rest) >= 0.6 * letterCount(terms));
}
