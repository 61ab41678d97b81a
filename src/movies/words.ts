/** When two spellings are the same words, for search, the filters and the matcher. */
import uFuzzy from '@leeoniya/ufuzzy';
import { memoize } from 'es-toolkit/function';
import { fold } from '../lib/text';

const SPELT_OUT: Partial<Record<string, string>> = {
  '&': ' and ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

const ACCENT = /[\u0300-\u036f]/;
/** Thai, Japanese, Chinese and Korean, where a word can start at any character. */
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;

const plainCharacter = memoize((character: string) => {
  const plain = SPELT_OUT[character] ?? uFuzzy.latinize(fold(character));
  if (UNSPACED.test(character)) {
    return ` ${plain} `;
  }
  return plain || (ACCENT.test(character) ? '' : ' ');
});

/** As in Se7en and M3GAN. */
const DIGIT_AS_LETTER = /[37](?<=[a-z].)(?=[a-z])/g;
const letterLike = (digit: string) => (digit === '3' ? 'e' : 'v');

/**
 * Text as search compares it: folded words with one space between them.
 * Symbols alone, such as "$", stay themselves.
 */
export const plainWords = (text: string) =>
  text
    .toLowerCase()
    .replace(/[^a-z0-9 ]/g, plainCharacter)
    .replace(DIGIT_AS_LETTER, letterLike)
    .replace(/ {2,}/g, ' ')
    .trim() || text.trim();

export const withoutSpaces = (words: string) => words.split(' ').join('');

const SAME_WORDS = [
  '1 one i',
  '2 two ii',
  '3 three iii',
  '4 four iv',
  '5 five v',
  '6 six vi',
  '7 seven vii',
  '8 eight viii',
  '9 nine ix',
  '10 ten x',
  '11 eleven',
  '12 twelve',
  '13 thirteen',
  '1st first',
  '2nd second',
  '3rd third',
  '4th fourth',
  '5th fifth',
  '6th sixth',
  '7th seventh',
  '8th eighth',
  '9th ninth',
  '13th thirteenth',
  'dr doctor',
  'mr mister',
  'pt part',
  'st saint',
  'vol volume',
  'vs versus v',
  'color colour',
  'colors colours',
  'favorite favourite',
  'gray grey',
  'harbor harbour',
  'honor honour',
  'neighbor neighbour',
  'neighbors neighbours',
].map(forms => forms.split(' '));

/** "I", "V" and "X" are left out, since they are seldom numbers. */
const FORMS = new Map(
  SAME_WORDS.flatMap(forms =>
    forms
      .filter(form => !/^[ivx]$/.test(form))
      .map(form => [form, forms] as const),
  ),
);

/** The word, and its other forms as a number or an abbreviation. */
export const formsOf = (word: string) => FORMS.get(word) ?? [word];

const ARTICLES = new Set('the a an le la les l el il der das'.split(' '));
export const isArticle = (word: string) => ARTICLES.has(word);

/** "The Matrix" for "Matrix, The". */
export function articleFirst(title: string) {
  const inverted = title.includes(', ') && /^(.+), (\w+)'?$/.exec(title);
  return inverted && isArticle(inverted[2]!.toLowerCase())
    ? `${inverted[2]} ${inverted[1]}`
    : title;
}

/** The same for "The Godfather: Part II" and "godfather pt 2". */
export function wordsKey(title: string) {
  const words = plainWords(title).split(' ');
  return words.reduce(
    (key, word, at) =>
      at === 0 && words.length > 1 && isArticle(word)
        ? key
        : key + (FORMS.get(word)?.[0] ?? word),
    '',
  );
}

/** One letter is wrong, missing, extra, or swapped with the next. */
export function areOneSlipApart(a: string, b: string) {
  if (a === b || Math.abs(a.length - b.length) > 1) {
    return false;
  }
  let at = 0;
  while (a[at] === b[at]) {
    at++;
  }
  const agreeAfter = (inA: number, inB: number) =>
    a.slice(at + inA) === b.slice(at + inB);
  if (a.length !== b.length) {
    return a.length > b.length ? agreeAfter(1, 0) : agreeAfter(0, 1);
  }
  return a[at] === b[at + 1] && a[at + 1] === b[at]
    ? agreeAfter(2, 2)
    : agreeAfter(1, 1);
}
