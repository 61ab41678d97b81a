import { memoizeWeak } from '../lib/memoize';
import type { Rows } from '../lib/rows';
import type { Viewing } from '../model/library';

export const seenMovies = memoizeWeak(
  (diary: Rows<Viewing>): ReadonlySet<string> => {
    const ids = new Set<string>();
    diary.forEach(({ movieId }) => ids.add(movieId));
    return ids;
  },
);
