import uFuzzy from '@leeoniya/ufuzzy';
import { chunk, uniq } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import type { Task } from '../../lib/task';
import { fold } from '../../lib/text';
import type { Term } from './query';
import { allWords, type SearchIndex } from './searchIndex';

const MIN_LETTERS = 3;
const MIN_FOR_FIRST_LETTER = 4;
const MIN_FOR_SOUND = 8;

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

/** Finds the known words that may have been meant. */
type Corrector = (typed: string, index: SearchIndex) => Task<string[]>;

/** The same consonants, doubled or not, around any vowels: "jurrasic", "labrynth". */
function soundOf(typed: string) {
  const consonants = typed.replace(/(.)\1+/g, '$1').match(/[^aeiouy]/g) ?? [];
  return new RegExp(
    ['^', ...consonants.map(one => `${one}{1,2}`), '$'].join('[aeiouy]*'),
  );
}

/** Words one slip away after the first letter or, failing that, long ones that sound alike. */
export const nearSpellings: Corrector = function* (typed, index) {
  const similar = (yield* index.vocabulary(typed[0]!)).filter(
    word => Math.abs(word.length - typed.length) <= 1,
  );
  const found: string[] = [];
  for (const words of chunk(similar, 500)) {
    speller()
      .filter(words, typed)
      ?.forEach(at => found.push(words[at]!));
    yield;
  }
  if (found.length > 0 || typed.length < MIN_FOR_SOUND) {
    return found;
  }
  const sound = soundOf(typed);
  return similar.filter(word => sound.test(word));
};

/** Words whose first letter was typed wrong, left out, added or swapped with the second. */
export const otherFirstLetters: Corrector = function* (typed, index) {
  const swapped = typed[1]! + typed[0]! + typed.slice(2);
  const found = [swapped];
  if (typed.length >= MIN_FOR_FIRST_LETTER) {
    const rest = typed.slice(1);
    const meant = new RegExp(` (\\S?${rest}|\\S${typed})(?= )`, 'g');
    yield* index.scan([rest], entry =>
      allWords(entry)
        .match(meant)
        ?.forEach(word => found.push(word.trim())),
    );
  }
  return found;
};

/** Adds its corrections to each term. */
export function* respell(
  terms: Term[],
  indexes: SearchIndex[],
  correct: Corrector,
): Task<Term[]> {
  const respelt: Term[] = [];
  for (const [typed, ...others] of terms) {
    if (typed.length >= MIN_LETTERS && fold(typed) === typed) {
      for (const index of indexes) {
        others.push(...uniq(yield* correct(typed, index)));
      }
    }
    respelt.push([typed, ...uniq(others).filter(word => word !== typed)]);
  }
  return respelt;
}
