import type { Movie } from '../../model/movie';
import { eachInSteps, type Task } from '../../lib/task';
import { titlesOf, type TitleTest } from '../titleIndex';
import { plainText, withoutSpaces } from '../words';

/** A line for each movie, between two \f. `breaks` holds where those are. */
interface Lines {
  text: string;
  breaks: number[];
}

/** Movies that are folded, and later scanned, as one text. */
interface Block {
  movies: Movie[];
  words: Lines;
  /** The same without spaces, since people space a title in many ways. */
  letters: Lines;
}

type Visitor = (line: string, movie: Movie) => void;

const BLOCK_SIZE = 64;
const SCANS_KEPT = 16;

const lineOf = (movie: Movie, titles: string[]) =>
  titles.length === 0
    ? ''
    : ` ${titles.join(' \v ')} \v ${movie.director} \v ${movie.actors.join(' ')} `;

/** Each field has a space at both ends. The main title comes first. */
export function fieldsOf(line: string) {
  const titles = line.split('\v');
  const cast = titles.pop()!;
  return { cast, director: titles.pop() ?? '', titles };
}

function linesIn(text: string): Lines {
  const breaks: number[] = [];
  for (let at = 0; at >= 0; at = text.indexOf('\f', at + 1)) {
    breaks.push(at);
  }
  return { text, breaks };
}

function blockOf(movies: Movie[], isIndexed: TitleTest): Block {
  const lines = movies.map(movie =>
    lineOf(movie, titlesOf(movie).filter(isIndexed)),
  );
  let text = plainText(`\f${lines.join('\f')}\f`);
  // A title of symbols alone has no plain words, so it stands as it is.
  if (text.includes('\f \v')) {
    const { breaks } = linesIn(text);
    text = text.replace(
      /\f \v/g,
      (_, at) => `\f ${movies[breaks.indexOf(at)]?.title.trim()} \v`,
    );
  }
  return {
    movies,
    words: linesIn(text),
    letters: linesIn(withoutSpaces(text)),
  };
}

function eachLineWith(clue: string, block: Block, visit: Visitor) {
  const { movies, words, letters } = block;
  let found = letters.text.indexOf(clue);
  for (let at = 0; found >= 0 && at < movies.length; at++) {
    const end = letters.breaks[at + 1]!;
    if (found < end) {
      const line = words.text.slice(
        words.breaks[at]! + 1,
        words.breaks[at + 1],
      );
      visit(line, movies[at]!);
      found = letters.text.indexOf(clue, end);
    }
  }
}

/** Each word that starts so, after its space. A title run together counts as one. */
function eachWord(text: string, start: string, visit: (word: string) => void) {
  for (
    let at = text.indexOf(start);
    at >= 0;
    at = text.indexOf(start, at + 1)
  ) {
    visit(text.slice(at, text.indexOf(' ', at + 1)));
    if (text[at - 1] === '\f') {
      visit(` ${withoutSpaces(text.slice(at, text.indexOf('\v', at)))}`);
    }
  }
}

/**
 * Plain text to scan, not a tree of terms: Hermes scans strings natively, and
 * would have to interpret every step of building a tree.
 */
export function createSearchIndex(isIndexed: TitleTest = () => true) {
  const blocks: Block[] = [];
  /** By first letter, then length. Joined, the words take less memory. */
  const vocabularies = new Map<string, string[]>();
  /** Where the latest clues were found. A clue that holds one of them can be nowhere else. */
  let scans: { clue: string; blocks: Block[] }[] = [];

  function* vocabulary(initial: string) {
    const found = new Set<string>();
    const byLength: string[][] = [];
    function keep(word: string) {
      if (!found.has(word)) {
        found.add(word);
        (byLength[word.length - 1] ??= []).push(word);
      }
    }
    yield* eachInSteps(
      blocks,
      ({ words }) => eachWord(words.text, ` ${initial}`, keep),
      8,
    );
    return byLength.map(words => words.join(''));
  }

  return {
    *add(movies: readonly Movie[]): Task<void> {
      for (let at = 0; at < movies.length; at += BLOCK_SIZE) {
        blocks.push(blockOf(movies.slice(at, at + BLOCK_SIZE), isIndexed));
        vocabularies.clear();
        scans = [];
        yield;
      }
    },

    /** Visits the movies whose letters include the clue. */
    *scan(clue: string, visit: Visitor): Task<void> {
      const part = scans.find(earlier => clue.includes(earlier.clue));
      const places = part?.blocks ?? blocks;
      const holding = places.filter(({ letters }) =>
        letters.text.includes(clue),
      );
      scans = [{ clue, blocks: holding }, ...scans.slice(0, SCANS_KEPT)];
      yield;
      yield* eachInSteps(holding, block => eachLineWith(clue, block, visit), 2);
    },

    /** The words, and the titles run together, of that first letter and those lengths. */
    *words(initial: string, lengths: number[]): Task<string[]> {
      const byLength =
        vocabularies.get(initial) ?? (yield* vocabulary(initial));
      vocabularies.set(initial, byLength);
      return lengths
        .map(length => byLength[length])
        .join('')
        .split(' ')
        .slice(1);
    },
  };
}

export type SearchIndex = ReturnType<typeof createSearchIndex>;
