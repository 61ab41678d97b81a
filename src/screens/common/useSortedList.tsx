import { useMemo, useState, type ReactNode } from 'react';
import { QueryField } from '../../components/TextField';
import { Toolbar } from '../../components/Toolbar';
import { useLagging } from '../../components/useLagging';
import type { Rows } from '../../lib/rows';
import { sortedEntries, type Order } from '../../library/sortAndFilter';
import {
  matchesFilter,
  NO_FILTER,
  type MovieFilter,
} from '../../movies/filter';
import { useResolver } from '../../stores/hooks';
import { FilterBar } from './FilterBar';
import { FilterButton } from './FilterButton';
import { SortButton } from './SortButton';
import { useFoundEntries } from './useFoundEntries';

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
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState(usualOrder);
  // Null while the filters are put away.
  const [filter, setFilter] = useState<MovieFilter | null>(null);
  const hasOpened = useLagging(!!filter);
  const order = orders[sort];
  // Sorting thousands of rows waits until the tap has been answered.
  const list = useLagging(
    useMemo(() => ({ rows, movies, order }), [rows, movies, order]),
  );
  const sorted = useMemo(
    () => sortedEntries(list.rows, list.movies, list.order),
    [list],
  );
  const found = useFoundEntries(sorted, list.rows, typed);
  const entries = useMemo(
    () =>
      filter
        ? found.filter(({ movie }) => matchesFilter(filter, movie))
        : found,
    [found, filter],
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
      {filter && hasOpened && (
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
