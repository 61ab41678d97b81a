import uFuzzy from '@leeoniya/ufuzzy';
import { chunk, uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import type { Task } from '../lib/task';
import { fold } from '../lib/text';
import type { Term } from './query';
import type { SearchIndex } from './searchIndex';

const MIN_LETTERS = 3;

const speller = once(
  () =>
    new uFuzzy({
      // One wrong, missing, extra or swapped letter.
      intraMode: 1,
      // Terms are single folded words already, in any script.
      interSplit: ' ',
      intraChars: '.',
      // Nothing is sorted here, and the default builds a slow Intl.Collator.
      compare: () => 0,
    }),
);

/** Adds to a term the known words that are one slip away from it. */
export function* withNearSpellings(
  term: Term,
  indexes: SearchIndex[],
): Task<Term> {
  const [typed, ...others] = term;
  if (typed.length < MIN_LETTERS || fold(typed) !== typed) {
    return term;
  }
  for (const index of indexes) {
    const similar = (yield* index.vocabulary(typed[0]!)).filter(
      word => Math.abs(word.length - typed.length) <= 1 && word !== typed,
    );
    for (const words of chunk(similar, 500)) {
      speller()
        .filter(words, typed)
        ?.forEach(at => others.push(words[at]!));
      yield;
    }
  }
  return [typed, ...uniq(others)];
}
