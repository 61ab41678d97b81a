/**
 * Any caller gets a token that it can test guesses against, so a phrase must
 * outlast that: it has 50 random bits, and each guess costs an scrypt.
 */
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { createView, randomBytes } from '@noble/hashes/utils.js';
import { WORDS } from './words';

export const PHRASE_WORDS = 5;

const randomWord = () =>
  WORDS[createView(randomBytes(2)).getUint16(0) % WORDS.length];

export const newPhrase = () =>
  Array.from({ length: PHRASE_WORDS }, randomWord).join(' ');

const wordsIn = (typed: string): string[] =>
  typed.toLowerCase().match(/[^\s.,;·-]+/g) ?? [];

export const tidyPhrase = (typed: string) => wordsIn(typed).join(' ');

/** What is wrong with a typed phrase, or null. */
export function phraseProblem(typed: string) {
  const words = wordsIn(typed);
  const stray = words.find(word => !WORDS.includes(word));
  if (stray) {
    return `Check the spelling of “${stray}”.`;
  }
  return words.length === PHRASE_WORDS
    ? null
    : `The phrase has ${PHRASE_WORDS} words.`;
}

export const keyOfPhrase = (phrase: string) =>
  scryptAsync(utf8fromString(phrase), utf8fromString('foyer/2 phrase'), {
    N: 2 ** 11,
    r: 8,
    p: 1,
    dkLen: 32,
  });
