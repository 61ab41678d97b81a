import { groupBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { Movie } from '../../model/movie';
import { eachInSteps, type Task } from '../../lib/task';
import { titlesOf } from '../titleIndex';
import { plainText, withoutSpaces } from '../words';

/** Movies that are folded, and later scanned, as one text. */
interface Block {
  movies: Movie[];
  /** Each movie's plain words: see `fieldsOf`. */
  lines: string[];
  /** All the lines without their spaces, and where each ends. */
  letters: string;
  ends: number[];
}

const BLOCK_SIZE = 64;

const lineOf = (movie: Movie) =>
  ` ${titlesOf(movie).join(' \v ')} \v ${movie.director} \v ${movie.actors.join(' ')} `;

/** Each field has a space at both ends. The titles are in the order of `titlesOf`. */
export function fieldsOf(line: string) {
  const titles = line.split('\v');
  const cast = titles.pop()!;
  return { cast, director: titles.pop() ?? '', titles };
}

function blockOf(movies: Movie[]): Block {
  const plain = plainText(movies.map(lineOf).join('\f')).split('\f');
  // A title of symbols alone has no plain words.
  const lines = movies.map(({ title }, at) =>
    plain[at]![1] === '\v' ? ` ${title.trim()}${plain[at]}` : plain[at]!,
  );
  const letters = withoutSpaces(`${lines.join('\f')}\f`);
  let end = 0;
  const ends = lines.map(() => (end = letters.indexOf('\f', end) + 1));
  return { movies, lines, letters, ends };
}

/**
 * Plain text to scan, not a tree of terms: Hermes scans strings natively, and
 * would have to interpret every step of building a tree.
 */
export function createSearchIndex() {
  const blocks: Block[] = [];
  /** By first letter, then length. Joined, the words take a third of the memory. */
  const vocabularies = new Map<string, Partial<Record<number, string>>>();

  function* vocabulary(initial: string) {
    const found = new Set<string>();
    const word = new RegExp(` ${initial}\\S+`, 'g');
    yield* eachInSteps(
      blocks,
      ({ lines }) => {
        lines
          .join('')
          .match(word)
          ?.forEach(spaced => found.add(spaced));
        lines.forEach(
          line =>
            line[1] === initial &&
            found.add(` ${withoutSpaces(line.slice(0, line.indexOf('\v')))}`),
        );
      },
      8,
    );
    const byLength = groupBy(Array.from(found), spaced => spaced.length - 1);
    return mapValues(byLength, words => words.join(''));
  }

  return {
    *add(movies: readonly Movie[]): Task<void> {
      for (let at = 0; at < movies.length; at += BLOCK_SIZE) {
        blocks.push(blockOf(movies.slice(at, at + BLOCK_SIZE)));
        vocabularies.clear();
        yield;
      }
    },

    /** Visits the movies whose letters include the clue. */
    *scan(
      clue: string,
      visit: (line: string, movie: Movie) => void,
    ): Task<void> {
      for (let block = 0; block < blocks.length; block++) {
        const { movies, lines, letters, ends } = blocks[block]!;
        let found = letters.indexOf(clue);
        if (found >= 0) {
          for (let at = 0; found >= 0 && at < lines.length; at++) {
            if (found < ends[at]!) {
              visit(lines[at]!, movies[at]!);
              found = letters.indexOf(clue, ends[at]);
            }
          }
          yield;
        }
      }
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
