/** Letters whose stroke or ligature Unicode does not count as an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

const NOT_BARE = /[^A-Za-z0-9 ]/;

/** Drops case, accents, punctuation and spacing, in any script. */
export function fold(text: string): string {
  // Most titles are bare words, or at least ASCII. On Hermes a pattern is slow
  // to replace by, and one of Unicode classes slower still.
  if (!NOT_BARE.test(text)) {
    return text.toLowerCase().split(' ').join('');
  }
  const plain = text.toLowerCase().replace(/&/g, 'and');
  return /[^ -~]/.test(plain)
    ? plain
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\ufe00-\ufe0f]|[^\p{L}\p{N}\p{M}]/gu, '')
        .replace(/[^a-z0-9]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    : plain.replace(/[^a-z0-9]/g, '');
}

const NEEDS_CLEANING = /[^ -~]| {2}/;

/**
 * Makes text from a peer, a file or a keyboard safe to show on one line: no
 * control or direction-override characters, and single spaces.
 */
export function cleanText(text: string): string {
  // Nearly all text is plain ASCII, and these replacements are slow on Hermes.
  if (!NEEDS_CLEANING.test(text)) {
    return text.trim();
  }
  return text
    .replace(/[\t\n\r]/g, ' ')
    .replace(/[\p{Cc}\p{Cs}\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export const codePoints = (text: string) => Array.from(text);

/** "5,000". On Android, `toLocaleString` would call into Java for each row. */
export const formatCount = (count: number) =>
  String(count).replace(/\B(?=(\d{3})+\b)/g, ',');

/** "1 rating", "5,000 ratings". */
export const counted = (count: number, one: string, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

export const countedPeople = (count: number) =>
  counted(count, 'person', 'people');

/** "4.5 stars", "1 star". */
export const spokenStars = (stars: number) =>
  counted(Number(stars.toFixed(1)), 'star');

type Fact = string | number | null | undefined | false;

/** Joins the facts that are known: "1999 · Lana Wachowski". No line starts with a dot. */
export const dotted = (...facts: Fact[]) =>
  facts.filter(Boolean).join('\u00a0· ');

/** The same for a screen reader: "Alien, 1979, 4 stars". */
export const spokenList = (...facts: Fact[]) =>
  facts.filter(Boolean).join(', ');

/** Those that apply, as a paragraph. */
export const sentences = (...some: Fact[]) => some.filter(Boolean).join(' ');
