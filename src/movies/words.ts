/** When two spellings are the same words, for search, the filters and the matcher. */
import { compact } from 'es-toolkit/array';
import { fold } from '../lib/text';

/** Arabic and Persian keyboards give different letters that look the same. */
const SPELT_AS: Partial<Record<string, string>> = {
  '&': ' and ',
  '\u064a': '\u06cc',
  '\u0643': '\u06a9',
};

/** Accents, and the Hebrew and Arabic marks that few people type. */
const MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f]/g;
/** Thai, Japanese, Chinese and Korean, where a word can start at any character. */
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;

function foldCharacter(character: string) {
  const plain = SPELT_AS[character] ?? fold(character).replace(MARKS, '');
  if (UNSPACED.test(character)) {
    return ` ${plain} `;
  }
  return plain || (character.match(MARKS) ? '' : ' ');
}

// A bare table, because indexing asks it for every accent and comma in the catalogue.
const folded: Partial<Record<string, string>> = {};
const plainCharacter = (character: string) =>
  (folded[character] ??= foldCharacter(character));

const NOT_PLAIN = /[^a-z0-9 \v\f]/g;
/** As in Se7en and M3GAN. */
const DIGIT_AS_LETTER = /[37](?<=[a-z].)(?=[a-z])/g;
const letterLike = (digit: string) => (digit === '3' ? 'e' : 'v');
const SPACES = / {2,}/g;

/**
 * Folded words with one space between them. It keeps \v and \f, so that many
 * texts joined by them can be folded at once, which is quicker on Hermes.
 */
export const plainText = (text: string) =>
  text
    .toLowerCase()
    .replace(NOT_PLAIN, plainCharacter)
    .replace(DIGIT_AS_LETTER, letterLike)
    .replace(SPACES, ' ');

/** A title or a query as it is compared. Symbols alone, such as "$", stay themselves. */
export const plainWords = (text: string) =>
  plainText(text).trim() || text.trim();

export const wordsOf = (text: string) => compact(plainWords(text).split(' '));

export const withoutSpaces = (words: string) => words.replaceAll(' ', '');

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

/** A pattern for the word before a sequel's number. */
export const INSTALMENT = '(?:part|pt|volume|vol|chapter|episode)';

const ARTICLES = new Set('the a an le la les l el il der das'.split(' '));
export const isArticle = (word: string) => ARTICLES.has(word);

/** "The Matrix" for "Matrix, The". */
export function articleFirst(title: string) {
  const inverted = title.includes(', ') && /^(.+), (\w+)'?$/.exec(title);
  return inverted && isArticle(inverted[2]!.toLowerCase())
    ? `${inverted[2]} ${inverted[1]}`
    : title;
}

/** A key for each title, the same for "The Godfather: Part II" and "godfather pt 2". */
export function wordsKeys(titles: string[]) {
  const words = plainText(`\f ${titles.join(' \f ')} \f`).split(' ');
  const keys = words
    .map((word, at) =>
      words[at - 1] === '\f' && words[at + 1] !== '\f' && isArticle(word)
        ? ''
        : (FORMS.get(word)?.[0] ?? word),
    )
    .join('')
    .split('\f');
  return titles.map((title, at) => keys[at + 1] || withoutSpaces(title));
}

/** One letter is wrong, missing, extra, or swapped with the next. */
export function areOneSlipApart(a: string, b: string) {
  if (a.length > b.length + 1 || b.length > a.length + 1) {
    return false;
  }
  let start = 0;
  while (start < a.length && a[start] === b[start]) {
    start++;
  }
  let endA = a.length;
  let endB = b.length;
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) {
    endA--;
    endB--;
  }
  const differing = (endA > endB ? endA : endB) - start;
  return differing === 2 && endA === endB
    ? a[start] === b[start + 1] && a[start + 1] === b[start]
    : differing === 1;
}
