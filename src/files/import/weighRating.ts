import { compareMoments, type Moment } from '../../lib/dates';
import { spokenStars } from '../../lib/text';
import type { MyRating } from '../../model/library';
import type { Choice } from './answers';
import type { FileRow } from './fileRow';

interface Verdict {
  outcome: 'new' | 'changed' | 'unchanged' | 'doubtful';
  remark?: string;
  /** The owner's rating, where they must say whether it or the file's stands. */
  rival?: MyRating;
}

/** Above zero if `a` is later. Zero if either is unknown, or a day holds both. */
const lead = (a: Moment | null, b: Moment | null) =>
  a === null || b === null ? 0 : compareMoments(a, b);

/** Whether a row's stars replace the owner's. */
export function weighRating(
  { stars, ratedAt }: FileRow,
  mine: MyRating | undefined,
  choice: Choice['stars'],
  now: number,
): Verdict {
  if (stars === null || mine?.stars === stars) {
    return { outcome: 'unchanged' };
  }
  if (!mine) {
    return { outcome: 'new' };
  }
  const yours = spokenStars(mine.stars);
  // A date in the future says nothing about which came last.
  const order = lead(ratedAt, now) > 0 ? 0 : lead(ratedAt, mine.ratedAt);
  const rival = order === 0 ? mine : undefined;
  if (rival && !choice) {
    const remark = `You gave it ${yours}, and the dates do not tell which is newer.`;
    return { outcome: 'doubtful', remark, rival };
  }
  return (rival ? choice === 'file' : order > 0)
    ? { outcome: 'changed', remark: `Replaces your ${yours}.`, rival }
    : {
        outcome: 'unchanged',
        remark: `You keep your ${rival ? '' : 'newer '}${yours}.`,
        rival,
      };
}
