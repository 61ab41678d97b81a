import { escapeRegExp } from 'es-toolkit/string';
import type { Reading, Term } from './query';
import { allWords, type Entry } from './searchIndex';
import { isArticle } from './words';

/** Fame adds up to 24, which reorders neighbouring kinds of title match only. */
const POINTS = {
  wholeTitle: 300,
  firstWords: 270,
  laterWords: 260,
  startOfTitle: 255,
  startOfLaterWord: 245,
  scatteredInTitle: 235,
  director: 205,
  actor: 200,
  startOfName: 170,
  scattered: 140,

  perFameTier: 6,
  originalTitle: -14,
  articleSkipped: -2,
  articleDropped: -45,
  sameYear: 30,
  /** Sources often disagree by one year. */
  nextYear: 0,
  otherYear: -90,
};

export const isTitleMatch = (points: number) =>
  points >= POINTS.scatteredInTitle;

/** Fewer letters than this are in too many names to mean one. */
const MIN_NAME_LETTERS = 3;
/** "spiderm" is the start of Spider-Man, but "them" is not that of The Matrix. */
const MIN_RUN_TOGETHER = 6;

const anySpacing = (word: string) =>
  word.split('').map(escapeRegExp).join(' ?');

/** What was typed may be the start of a word. Its other spellings must be whole. */
const pattern = ([typed, ...others]: Term, spell: (word: string) => string) =>
  `(?:${[...others.map(word => `${anySpacing(word)}(?= )`), spell(typed)].join('|')})`;

/** Gives each entry its points for this reading, or 0 if it does not match. */
export function relevanceTo(reading: Reading): (entry: Entry) => number {
  const { terms } = reading;
  const letters = terms.map(([typed]) => typed).join('').length;
  const phrase = (spell: (word: string) => string) =>
    ` ${terms.map(term => pattern(term, spell)).join(' ?')}`;
  const whole = new RegExp(`${phrase(anySpacing)} `);
  const begun = new RegExp(
    phrase(letters < MIN_RUN_TOGETHER ? escapeRegExp : anySpacing),
  );
  const scattered = (minStartLetters: number) => {
    const each = terms.map(
      term =>
        new RegExp(
          ` ${pattern(term, anySpacing)}${term[0].length < minStartLetters ? ' ' : ''}`,
        ),
    );
    return (words: string) =>
      each.length > 1 && each.every(term => term.test(words));
  };
  const scatteredInTitle = scattered(1);
  const scatteredAnywhere = scattered(MIN_NAME_LETTERS);

  function asTitle(title: string) {
    const words = whole.exec(title);
    const match = words ?? begun.exec(title);
    if (!match) {
      return scatteredInTitle(title) ? POINTS.scatteredInTitle : 0;
    }
    if (match.index > 0 && !isArticle(title.slice(1, match.index))) {
      return words ? POINTS.laterWords : POINTS.startOfLaterWord;
    }
    const toTheEnd = match.index + match[0].length === title.length;
    const points = toTheEnd
      ? POINTS.wholeTitle
      : words
        ? POINTS.firstWords
        : POINTS.startOfTitle;
    return points + (match.index > 0 ? POINTS.articleSkipped : 0);
  }

  function asPeople(entry: Entry) {
    if (begun.test(entry.director)) {
      return whole.test(entry.director) ? POINTS.director : POINTS.startOfName;
    }
    if (begun.test(entry.cast)) {
      return whole.test(entry.cast) ? POINTS.actor : POINTS.startOfName;
    }
    return scatteredAnywhere(allWords(entry)) ? POINTS.scattered : 0;
  }

  const mayBeName = letters >= MIN_NAME_LETTERS && !reading.articleDropped;
  return entry => {
    const points =
      Math.max(
        asTitle(entry.title),
        entry.original ? asTitle(entry.original) + POINTS.originalTitle : 0,
      ) || (mayBeName ? asPeople(entry) : 0);
    return points && points + extraPoints(reading, entry);
  };
}

function extraPoints({ year, articleDropped }: Reading, { movie }: Entry) {
  const forYear = year
    ? ([POINTS.sameYear, POINTS.nextYear][Math.abs(year - (movie.year ?? 0))] ??
      POINTS.otherYear)
    : 0;
  return (
    movie.fame * POINTS.perFameTier +
    forYear +
    (articleDropped ? POINTS.articleDropped : 0)
  );
}
