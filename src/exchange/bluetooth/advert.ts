import { utf8fromString } from '@exodus/bytes/utf8.js';
import { cleanText, codePoints } from '../../lib/text';

export const TAG_LENGTH = 2;

export interface Advert {
  /** Follows a phone across its addresses, from one start to the next stop. */
  tag: string;
  label: string | null;
}

/** Two printable ASCII characters, since iOS can advertise only text. */
export function randomTag(random: () => number): string {
  const printable = () => 0x21 + Math.floor(random() * 94);
  return String.fromCharCode(printable(), printable());
}

/** The tag, then as many whole code points of the alias as fit. */
export function writeAdvert(tag: string, alias: string, limit: number): string {
  const points = codePoints(tag + cleanText(alias)).slice(0, limit);
  while (utf8fromString(points.join('')).length > limit) {
    points.pop();
  }
  return points.join('');
}

export function readAdvert(text: string | null): Advert | null {
  if (text === null || !/^[!-~]{2}/.test(text)) {
    return null;
  }
  return {
    tag: text.slice(0, TAG_LENGTH),
    label: cleanText(text.slice(TAG_LENGTH)) || null,
  };
}

/** An iPhone's advert has room for no more. */
const SMALLEST_LABEL_BYTES = 6;

export const couldBeLabelOf = (label: string | null, alias: string) =>
  label === alias ||
  (!!label &&
    alias.startsWith(label) &&
    label.length >= writeAdvert('', alias, SMALLEST_LABEL_BYTES).trim().length);
