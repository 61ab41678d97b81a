import { useCallback, useMemo } from 'react';
import type { Rows } from '../../lib/rows';
import { runInSlices } from '../../lib/task';
import { rowsNoted } from '../../library/diary';
import type { Entry } from '../../library/sortAndFilter';
import { movieFilter } from '../../movies/search/filterMovies';
import { useData, useJob, useResolver } from '../../stores/hooks';

/** The entries whose movie or note `query` finds. The last query stands until they are known. */
export function useFoundEntries<Row extends { movieId: string }>(
  entries: readonly Entry<Row>[],
  rows: Rows<Row>,
  query: string,
) {
  const movies = useResolver();
  const diary = useData(data => data.diary);
  const { result: last } = useJob(
    useCallback(
      async signal =>
        query && {
          query,
          finds: await runInSlices(movieFilter(rows, movies, query), {
            signal,
          }),
        },
      [rows, movies, query],
    ),
  );
  return useMemo(() => {
    if (!last) {
      return entries;
    }
    const noted = rowsNoted(rows, diary, last.query);
    return entries.filter(
      ({ row, movie }) => last.finds(movie) || noted.has(row),
    );
  }, [entries, rows, diary, last]);
}
