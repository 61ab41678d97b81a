import { cleanText, codePoints } from '../lib/text';

export const MAX_ALIAS_LENGTH = 24;

/** In code points, so that 24 emoji fit. */
export const aliasLength = (typed: string) =>
  codePoints(cleanText(typed)).length;

/** What is wrong with an alias, or null. */
export function aliasProblem(typed: string): string | null {
  const length = aliasLength(typed);
  if (length === 0) {
    return 'Enter an alias.';
  }
  return length > MAX_ALIAS_LENGTH
    ? `Use at most ${MAX_ALIAS_LENGTH} characters.`
    : null;
}
