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

const NUMBERS = [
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
].map(forms => forms.split(' '));

/** The word, and its other forms if it is a number. "I", "V" and "X" seldom are. */
export const numberForms = (word: string) =>
  (!/^[ivx]$/.test(word) && NUMBERS.find(forms => forms.includes(word))) || [
    word,
  ];

const ARTICLES = new Set('the a an le la les l el il der das'.split(' '));
export const isArticle = (word: string) => ARTICLES.has(word);
