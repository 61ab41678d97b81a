import { once } from 'es-toolkit/function';
import { escapeRegExp } from 'es-toolkit/string';
import type { Movie } from '../../model/movie';
import { titlesOf } from '../titleIndex';
import { INSTALMENT, isArticle, plainWords } from '../words';
import { letterCount, numberOf, type Reading, type Term } from './query';
import { fieldsOf } from './searchIndex';

/** Where the words were found. */
export const FIT = {
  wholeTitle: 300,
  /** All that comes before a colon, which is how a series is named. */
  mainTitle: 292,
  firstWords: 270,
  laterWords: 260,
  startOfTitle: 255,
  startOfLaterWord: 245,
  scatteredInTitle: 235,
  director: 180,
  actor: 175,
  startOfName: 145,
  scattered: 135,
};

/** Enough that Dark Night does not settle what "the dark night" means. */
const ARTICLE_DROPPED = -50;

/** Added to the fit. Popularity adds up to 36, so `pulp` is Pulp Fiction before Pulp. */
export const POINTS = {
  perPopularity: 4,
  otherTitle: -14,
  articleSkipped: -2,
  typo: -45,
  sameYear: 40,
  /** Sources often disagree by one year. */
  nextYear: 0,
  otherYear: -90,
};

export interface Hit {
  movie: Movie;
  fit: number;
  points: number;
}

/** Fewer letters than these are in too many names to mean one. */
const MIN_NAME_LETTERS = 3;
const MIN_START_OF_ACTOR = 4;
/** "spiderm" is the start of Spider-Man, but "them" is not that of The Matrix. */
const MIN_RUN_TOGETHER = 6;

const anySpacing = (word: string) =>
  escapeRegExp(word.split('').join(' ')).split(' ').join(' ?');

/** What was typed may be the start of a word, unless it is a sequel's digit. Other spellings must be whole. */
function pattern(term: Term, spell: (word: string) => string) {
  const isWhole = term.length > 1 && term[0].length === 1;
  const spellings = term.map((word, at) =>
    at > 0 || isWhole ? `${anySpacing(word)}(?= )` : spell(word),
  );
  return `(?:${spellings.join('|')})`;
}

/** The terms in order. "godfather 2" has left out "part". */
const phrase = (terms: Term[], spell: (word: string) => string) =>
  ` ${terms
    .map(
      (term, at) =>
        (at > 0 && numberOf(term) ? `(?:${INSTALMENT} )?` : '') +
        pattern(term, spell),
    )
    .join(' ?')}`;

/** Whether a text has every term, in any order. A short term must be a whole word. */
function inAnyOrder(terms: Term[], minStartLetters: number) {
  const patterns = once(() =>
    terms.map(
      term =>
        new RegExp(
          ` ${pattern(term, anySpacing)}${term[0].length < minStartLetters ? ' ' : ''}`,
        ),
    ),
  );
  return (words: string) => patterns().every(term => term.test(words));
}

/** Judges a movie's line in the index by this reading. */
export function relevanceTo(reading: Reading) {
  const { terms } = reading;
  const letters = letterCount(terms);
  const whole = new RegExp(`${phrase(terms, anySpacing)} `);
  const begun = new RegExp(
    phrase(terms, letters < MIN_RUN_TOGETHER ? escapeRegExp : anySpacing),
  );
  const hasEachStart = terms.length > 1 ? inAnyOrder(terms, 1) : () => false;
  const hasEach = inAnyOrder(terms, MIN_NAME_LETTERS);
  // A number and the word before it are a title's: "matrix 2" is not Abdul-Mateen II.
  const hasNumbered = inAnyOrder(
    terms.filter((_, at) =>
      terms.slice(at, at + 2).some(([typed]) => /^\d+$/.test(typed)),
    ),
    MIN_NAME_LETTERS,
  );

  function asTitle(title: string, at: number, movie: Movie): Hit | null {
    const words = whole.exec(title);
    const match = words ?? begun.exec(title);
    const forOther = at > 0 ? POINTS.otherTitle : 0;
    if (!match) {
      return hasEachStart(title)
        ? hit(movie, FIT.scatteredInTitle, forOther)
        : null;
    }
    if (match.index > 0 && !isArticle(title.slice(1, match.index))) {
      const fit = words ? FIT.laterWords : FIT.startOfLaterWord;
      return hit(movie, fit, forOther);
    }
    const end = match.index + match[0].length;
    return hit(
      movie,
      words ? openingFit(title, movie, end) : FIT.startOfTitle,
      forOther + (match.index > 0 ? POINTS.articleSkipped : 0),
    );
  }

  function peopleFit(line: string, fields: ReturnType<typeof fieldsOf>) {
    const { titles, director, cast } = fields;
    if (reading.siblings) {
      // The Coens' early films name only one of them.
      return [director, cast].some(names => names.split(whole).length > 2)
        ? FIT.director
        : whole.test(director) && FIT.startOfName;
    }
    if (begun.test(director)) {
      return whole.test(director) ? FIT.director : FIT.startOfName;
    }
    if (begun.test(cast)) {
      return whole.test(cast)
        ? FIT.actor
        : letters >= MIN_START_OF_ACTOR && FIT.startOfName;
    }
    return (
      terms.length > 1 &&
      hasEach(line) &&
      titles.some(hasNumbered) &&
      FIT.scattered
    );
  }

  function hit(movie: Movie, where: number, points = 0) {
    const fit = where + (reading.articleDropped ? ARTICLE_DROPPED : 0);
    return { movie, fit, points: fit + points + extraPoints(reading, movie) };
  }

  const mayBeName = letters >= MIN_NAME_LETTERS && !reading.articleDropped;
  return (line: string, movie: Movie): Hit | null => {
    if (!begun.test(line) && !whole.test(line) && !hasEachStart(line)) {
      return null;
    }
    const fields = fieldsOf(line);
    const best = fields.titles.reduce<Hit | null>((leader, title, at) => {
      const rival = !reading.siblings && asTitle(title, at, movie);
      return rival && rival.points > (leader?.points ?? 0) ? rival : leader;
    }, null);
    const fit = !best && mayBeName && peopleFit(line, fields);
    return fit ? hit(movie, fit) : best;
  };
}

function openingFit(title: string, movie: Movie, end: number) {
  if (end === title.length) {
    return FIT.wholeTitle;
  }
  const opening = title.slice(0, end).trim();
  const endsAtColon = (written: string) =>
    written.includes(':') && plainWords(written.split(':')[0]!) === opening;
  return titlesOf(movie).some(endsAtColon) ? FIT.mainTitle : FIT.firstWords;
}

function extraPoints({ year }: Reading, movie: Movie) {
  const forYear = year
    ? ([POINTS.sameYear, POINTS.nextYear][Math.abs(year - (movie.year ?? 0))] ??
      POINTS.otherYear)
    : 0;
  return (movie.popularity ?? 0) * POINTS.perPopularity + forYear;
}
