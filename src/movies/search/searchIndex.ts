import type { Movie } from '../../model/movie';
import { memoizeWeak } from '../../lib/memoize';
import type { Task } from '../../lib/task';
import { plainWords, withoutSpaces } from '../words';

/** A movie's plain words. Each field has a space at both ends, or is empty. */
export interface Entry {
  movie: Movie;
  title: string;
  original: string;
  director: string;
  cast: string;
  /** All of them without spaces, to rule the movie out in one comparison. */
  letters: string;
}

/** Entries that one comparison can rule out together. */
interface Block {
  entries: Entry[];
  letters: string;
}

const BLOCK_SIZE = 64;

const field = (text: string | null) => (text ? ` ${plainWords(text)} ` : '');

function entryOf(movie: Movie): Entry {
  const title = field(movie.title);
  const original = field(movie.originalTitle);
  const director = field(movie.director);
  const cast = field(movie.actors.join(' '));
  const letters = withoutSpaces(title + original + director + cast);
  return { movie, title, original, director, cast, letters };
}

export const allWords = (entry: Entry) =>
  entry.title + entry.original + entry.director + entry.cast;

const wordsOf = memoizeWeak(({ entries }: Block) =>
  entries.map(entry => allWords(entry) + withoutSpaces(entry.title)).join(''),
);

/**
 * Plain text to scan, not a tree of terms: Hermes scans strings natively, and
 * would have to interpret every step of building a tree.
 */
export function createSearchIndex() {
  const blocks: Block[] = [];
  const vocabularies = new Map<string, string[]>();

  return {
    *add(movies: readonly Movie[]): Task<void> {
      for (let at = 0; at < movies.length; at += BLOCK_SIZE) {
        const entries = movies.slice(at, at + BLOCK_SIZE).map(entryOf);
        const letters = entries.map(entry => entry.letters).join(' ');
        blocks.push({ entries, letters });
        vocabularies.clear();
        yield;
      }
    },

    /** Visits the entries whose letters include any of the `clues`. */
    *scan(clues: string[], visit: (entry: Entry) => void): Task<void> {
      for (const clue of clues) {
        for (let at = 0; at < blocks.length; at++) {
          const { entries, letters } = blocks[at]!;
          if (letters.includes(clue)) {
            entries.forEach(
              entry => entry.letters.includes(clue) && visit(entry),
            );
            yield;
          }
        }
      }
    },

    /** The words, and the titles run together, that start with a letter. */
    *vocabulary(initial: string): Task<string[]> {
      let words = vocabularies.get(initial);
      if (!words) {
        const found = new Set<string>();
        const wanted = new RegExp(` ${initial}\\S+`, 'g');
        for (let at = 0; at < blocks.length; at++) {
          wordsOf(blocks[at]!)
            .match(wanted)
            ?.forEach(word => found.add(word));
          yield;
        }
        words = Array.from(found, word => word.trim());
        vocabularies.set(initial, words);
      }
      return words;
    },
  };
}

export type SearchIndex = ReturnType<typeof createSearchIndex>;
