import { uniq } from 'es-toolkit/array';
import { eachInSteps, type Task } from '../../lib/task';
import { fold } from '../../lib/text';
import { areOneSlipApart, isArticle } from '../words';
import type { Term } from './query';
import type { SearchIndex } from './searchIndex';

const MIN_FOR_FIRST_LETTER = 4;
const MIN_FOR_SOUND = 8;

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
  const { length } = typed;
  const similar = yield* index.words(
    typed[0]!,
    // Any two letters are one wrong letter from dozens of words.
    length > 2 ? [length - 1, length, length + 1] : [length + 1],
  );
  const found: string[] = [];
  yield* eachInSteps(
    similar,
    word => areOneSlipApart(word, typed) && found.push(word),
    1000,
  );
  if (found.length > 0 || typed.length < MIN_FOR_SOUND) {
    return found;
  }
  const sound = soundOf(typed);
  return similar.filter(word => sound.test(word));
};

/** Words whose first letter was typed wrong, left out, added or swapped with the second. */
export const otherFirstLetters: Corrector = function* (typed, index) {
  const swapped = typed[1]! + typed[0]! + typed.slice(2);
  const known = yield* index.words(swapped[0]!, [swapped.length]);
  const found = known.includes(swapped) ? [swapped] : [];
  if (typed.length >= MIN_FOR_FIRST_LETTER) {
    const rest = typed.slice(1);
    const meant = new RegExp(` (\\S?${rest}|\\S${typed})(?= )`, 'g');
    yield* index.scan(rest, line =>
      line.match(meant)?.forEach(word => found.push(word.trim())),
    );
  }
  return found;
};

/** Another number is another film, not a slip. */
const mayBeMistyped = (word: string) =>
  word.length > 1 && fold(word) === word && !isArticle(word) && /\D/.test(word);

/** Adds its corrections to each term. */
export function* respell(
  terms: Term[],
  indexes: SearchIndex[],
  correct: Corrector,
): Task<Term[]> {
  const respelt: Term[] = [];
  for (const [typed, ...others] of terms) {
    if (mayBeMistyped(typed)) {
      for (const index of indexes) {
        others.push(...uniq(yield* correct(typed, index)));
      }
    }
    respelt.push([typed, ...uniq(others).filter(word => word !== typed)]);
  }
  return respelt;
}
