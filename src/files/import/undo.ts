import type { OwnData } from '../../model/data';
import { copyOf, listOf, rowsWhere, type Rows } from '../../lib/rows';
import type { Task } from '../../lib/task';
import { nextUpdatedAtForAll } from './apply';

/** The owner's data on either side of an import. */
export interface Receipt {
  before: OwnData;
  after: OwnData;
}

/** Takes back each row that the import added, replaced or removed, unless it has changed since. */
function revert<Row>(current: Rows<Row>, before: Rows<Row>, after: Rows<Row>) {
  const rows = copyOf(current);
  const untouched = (key: string) => current.get(key) === after.get(key);
  after.forEach(
    (_, key) => !before.has(key) && untouched(key) && rows.delete(key),
  );
  before.forEach((row, key) => untouched(key) && rows.set(key, row));
  return rows;
}

/** Undoes an import, and leaves alone whatever the owner has done since. */
export function* undoImport(
  data: OwnData,
  { before, after }: Receipt,
  now: number,
): Task<Partial<OwnData>> {
  // Peers may hold the imported stars, and must see the old ones as later.
  const updatedAt = nextUpdatedAtForAll(data, now);
  const ratings = copyOf(data.ratings);
  data.ratings.forEach((rating, id) => {
    if (rating.updatedAt === after.profile.lastUpdatedAt) {
      const old = before.ratings.get(id);
      const shared =
        rating.shared === after.ratings.get(id)?.shared
          ? old?.shared
          : rating.shared;
      if (old) {
        ratings.set(id, { ...old, updatedAt, shared: !!shared });
      } else {
        ratings.delete(id);
      }
    }
  });
  yield;
  const watchlist = revert(data.watchlist, before.watchlist, after.watchlist);
  const hidden = rowsWhere(
    revert(data.hidden, before.hidden, after.hidden),
    (row, id) => !ratings.has(id) || row === data.hidden.get(id),
  );
  const importMatches = revert(
    data.importMatches,
    before.importMatches,
    after.importMatches,
  );
  yield;
  const answered = new Set(listOf(importMatches).map(({ movieId }) => movieId));
  const holders = [before.movies, ratings, watchlist, hidden, answered];
  return {
    profile: { ...data.profile, lastUpdatedAt: updatedAt },
    ratings,
    watchlist,
    hidden,
    importMatches,
    movies: rowsWhere(
      data.movies,
      (_, id) =>
        !after.movies.has(id) || holders.some(holder => holder.has(id)),
    ),
  };
}
