/** The words that trackers and people use for how far they are with a movie. */
import { fold } from '../../../lib/text';

export type Status = 'planned' | 'unseen' | 'unfinished' | 'seen' | 'silent';

const YES = /^(y|yes|x|true|1|ja|oui|s[iíì]m?|tak|wahr|vrai|[✓✔✅☑]\ufe0f?)$/i;
const NO = /^(n|no|false|0|nein|non|nee|nie|não|falsch|faux|[✗✘❌☐]\ufe0f?)$/i;

export const isTicked = (cell: string) => YES.test(cell);

/** The first that fits wins: "Not watched" is planned, though it holds "watched". */
const WORDS: [Status, RegExp][] = [
  ['seen', /^re(watch|peat)/],
  [
    'unfinished',
    /watching|progress|^started|current|paused|hold|dropped|abandon|dnf|(not|un)finish|stopped/,
  ],
  [
    'planned',
    /plan|want|wish|to(watch|see)|^tobe|watchlist|backlog|queue|later|pending|todo|interested|upcoming|upnext|^not|^un(seen|watched)|^ptw$/,
  ],
  [
    'seen',
    /watched|seen|complete|finished|done|viewed|^rated|^gesehen|^vue?$|^vist[oa]$/,
  ],
  // These are about the movie, and say nothing of the owner.
  ['silent', /^$|released|announced|production|cinemas|owned|available/],
];

/** Undefined for a word that is not known. `tick` is what a tick means in its column. */
export function readStatus(cell: string, tick: Status): Status | undefined {
  if (isTicked(cell)) {
    return tick;
  }
  if (NO.test(cell)) {
    return tick === 'seen' ? 'unseen' : 'silent';
  }
  const folded = fold(cell.slice(0, 80));
  return WORDS.find(([, words]) => words.test(folded))?.[0];
}

/** Whether a cell is a status, whatever its column is called. A tick could mean anything. */
export const isStatusWord = (cell: string) =>
  cell.length <= 20 && (readStatus(cell, 'silent') ?? 'silent') !== 'silent';
