import { escapeRegExp } from 'es-toolkit/string';
import { letterCount, type Reading, type Term } from './query';
import { allWords, type Entry } from './searchIndex';
import { isArticle, plainWords } from '../words';

/** Popularity adds up to 27, which reorders neighbouring kinds of title match only. */
const POINTS = {
  wholeTitle: 300,
  /** All that comes before a colon, which is how a series is named. */
  mainTitle: 292,
  firstWords: 270,
  laterWords: 260,
  startOfTitle: 255,
  startOfLaterWord: 245,
  scatteredInTitle: 235,
  director: 205,
  actor: 200,
  startOfName: 170,
  scattered: 140,

  perPopularity: 3,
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
  const letters = letterCount(terms);
  const phrase = (spell: (word: string) => string) =>
    ` ${terms.map(term => pattern(term, spell)).join(' ?')}`;
  const whole = new RegExp(`${phrase(anySpacing)} `);
  const begun = new RegExp(
    phrase(letters < MIN_RUN_TOGETHER ? escapeRegExp : anySpacing),
  );
  const scattered = (some: Term[], minStartLetters: number) => {
    const each = some.map(
      term =>
        new RegExp(
          ` ${pattern(term, anySpacing)}${term[0].length < minStartLetters ? ' ' : ''}`,
        ),
    );
    return (words: string) =>
      terms.length > 1 && each.every(term => term.test(words));
  };
  const scatteredInTitle = scattered(terms, 1);
  const scatteredAnywhere = scattered(terms, MIN_NAME_LETTERS);
  // A number and the word before it are a title's: "matrix 2" is not Abdul-Mateen II.
  const numberedInTitle = scattered(
    terms.filter((_, at) =>
      terms.slice(at, at + 2).some(([typed]) => /^\d+$/.test(typed)),
    ),
    MIN_NAME_LETTERS,
  );

  function asTitle(title: string, written: string) {
    const words = whole.exec(title);
    const match = words ?? begun.exec(title);
    if (!match) {
      return scatteredInTitle(title) ? POINTS.scatteredInTitle : 0;
    }
    if (match.index > 0 && !isArticle(title.slice(1, match.index))) {
      return words ? POINTS.laterWords : POINTS.startOfLaterWord;
    }
    const points = words
      ? asOpeningWords(title, written, match.index + match[0].length)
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
    return scatteredAnywhere(allWords(entry)) && numberedInTitle(entry.title)
      ? POINTS.scattered
      : 0;
  }

  const mayBeName = letters >= MIN_NAME_LETTERS && !reading.articleDropped;
  return entry => {
    const points =
      Math.max(
        asTitle(entry.title, entry.movie.title),
        entry.original
          ? asTitle(entry.original, entry.movie.originalTitle!) +
              POINTS.originalTitle
          : 0,
      ) || (mayBeName ? asPeople(entry) : 0);
    return points && points + extraPoints(reading, entry);
  };
}

function asOpeningWords(title: string, written: string, end: number) {
  if (end === title.length) {
    return POINTS.wholeTitle;
  }
  const colon = written.indexOf(':');
  return colon > 0 &&
    plainWords(written.slice(0, colon)) === title.slice(0, end).trim()
    ? POINTS.mainTitle
    : POINTS.firstWords;
}

function extraPoints({ year, articleDropped }: Reading, { movie }: Entry) {
  const forYear = year
    ? ([POINTS.sameYear, POINTS.nextYear][Math.abs(year - (movie.year ?? 0))] ??
      POINTS.otherYear)
    : 0;
  return (
    (movie.popularity ?? 0) * POINTS.perPopularity +
    forYear +
    (articleDropped ? POINTS.articleDropped : 0)
  );
}
