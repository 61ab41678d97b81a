import { formatDay } from '../../lib/dates';
import { spokenList } from '../../lib/text';
import type { Viewing } from '../../model/library';

const EXCERPT = /^[^]{0,280}/u;

/** A list would otherwise lay out, and a screen reader say, the whole of a long review. */
export function excerptOf(note: string) {
  const [start] = EXCERPT.exec(note)!;
  return start === note ? note : `${start.trimEnd()}…`;
}

export const spokenViewing = ({ watchedOn, rewatch, note }: Viewing) =>
  spokenList(
    watchedOn ? `Watched ${formatDay(watchedOn)}` : 'Seen, no date',
    rewatch && 'rewatch',
    excerptOf(note),
  );
