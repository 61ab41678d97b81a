import { cleanText, codePoints } from '../lib/text';
import type { Peer } from '../model/people';

export const MAX_ALIAS_LENGTH = 24;

/** Spaces, joiners, lone accents, and the fillers and the Braille blank that draw nothing. */
const INVISIBLE = /^[\s\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]*$/u;

/** In code points, so that 24 emoji fit. */
export const aliasLength = (typed: string) =>
  codePoints(cleanText(typed)).length;

/** What is wrong with an alias or another short name, or null. */
export function aliasProblem(typed: string, what = 'an alias'): string | null {
  if (INVISIBLE.test(cleanText(typed))) {
    return `Enter ${what}.`;
  }
  return aliasLength(typed) > MAX_ALIAS_LENGTH
    ? `Use at most ${MAX_ALIAS_LENGTH} characters.`
    : null;
}

/** What the owner calls someone. */
export const nameOf = (peer?: Pick<Peer, 'alias' | 'nickname'>) =>
  peer?.nickname ?? peer?.alias ?? '';
