import { useMemo, useState, type ReactNode } from 'react';
import { QueryField } from '../../components/TextField';
import { Toolbar } from '../../components/Toolbar';
import type { Rows } from '../../lib/rows';
import { rowsNoted } from '../../library/diary';
import { sortAndFilter, type Order } from '../../library/sortAndFilter';
import {
  matchesFilter,
  NO_FILTER,
  type MovieFilter,
} from '../../movies/filter';
import { useData, useResolver } from '../../stores/hooks';
import { FilterBar } from './FilterBar';
import { FilterButton } from './FilterButton';
import { useLagging } from './useLagging';
import { SortButton } from './SortButton';

/** A list's entries, with the controls that filter and sort them. */
export function useSortedList<
  Row extends { movieId: string },
  Name extends string,
>(
  rows: Rows<Row>,
  orders: Record<Name | 'recent', Order<NoInfer<Row>>>,
  filterLabel: string,
  usualOrder: NoInfer<Name> | 'recent' = 'recent',
) {
  const movies = useResolver();
  const diary = useData(data => data.diary);
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState(usualOrder);
  // Null while the filters are put away.
  const [filter, setFilter] = useState<MovieFilter | null>(null);
  const order = orders[sort];
  // Sorting thousands of rows waits until the tap or key has been answered.
  const { list } = useLagging(
    useMemo(
      () => ({
        list: () =>
          sortAndFilter(
            rows,
            movies,
            typed,
            order,
            rowsNoted(rows, diary, typed),
          ),
      }),
      [rows, movies, typed, order, diary],
    ),
  );
  const sorted = useMemo(list, [list]);
  const entries = useMemo(
    () =>
      filter
        ? sorted.filter(({ movie }) => matchesFilter(filter, movie))
        : sorted,
    [sorted, filter],
  );

  function clear() {
    setTyped('');
    setFilter(null);
  }

  const controlsBeside = (lead: ReactNode) => (
    <>
      <Toolbar lead={lead}>
        <FilterButton
          isOpen={!!filter}
          onOpen={() => setFilter(NO_FILTER)}
          onClear={clear}
        />
        {Object.keys(orders).length > 1 && (
          <SortButton
            orders={orders}
            chosen={sort}
            isUsual={sort === usualOrder}
            onChoose={setSort}
          />
        )}
      </Toolbar>
      {filter && (
        <>
          <QueryField
            label={filterLabel}
            value={typed}
            onChangeText={setTyped}
            autoFocus
          />
          <FilterBar filter={filter} onChange={setFilter} />
        </>
      )}
    </>
  );
  return { entries, controlsBeside };
}
