import { mapValues } from 'es-toolkit/object';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Funnel from 'lucide-react-native/icons/funnel';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { useMemo, useState } from 'react';
import { Chips } from '../../components/Chips';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Stack';
import { QueryField } from '../../components/TextField';
import type { Rows } from '../../lib/rows';
import { rowsNoted } from '../../library/diary';
import { sortAndFilter, type Order } from '../../library/sortAndFilter';
import {
  matchesFilter,
  NO_FILTER,
  type MovieFilter,
} from '../../movies/filter';
import { useData, useResolver } from '../../stores/hooks';
import { FilterBar } from '../common/FilterBar';
import { useLagging } from '../common/useLagging';

/** A list's entries, with the controls that filter and sort them. */
export function useSortedList<
  Row extends { movieId: string },
  Name extends string,
>(
  rows: Rows<Row>,
  orders: Record<Name | 'recent', Order<NoInfer<Row>>>,
  filterLabel: string,
) {
  const movies = useResolver();
  const diary = useData(data => data.diary);
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState<Name | 'recent'>('recent');
  const [choosing, setChoosing] = useState(false);
  // Null while its bar is put away.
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

  const controls = (
    <>
      <Inline gap="xs">
        <Stack fill>
          <QueryField
            label={filterLabel}
            value={typed}
            onChangeText={setTyped}
          />
        </Stack>
        <IconButton
          icon={filter ? FunnelX : Funnel}
          label={filter ? 'Clear filters' : 'More filters'}
          tone={filter ? 'gold' : 'soft'}
          onPress={() => setFilter(filter ? null : NO_FILTER)}
        />
        {Object.keys(orders).length > 1 && (
          <IconButton
            icon={ArrowDownUp}
            label={`Sort: ${order.label}`}
            tone={sort === 'recent' ? 'soft' : 'gold'}
            onPress={() => setChoosing(true)}
          />
        )}
        {choosing && (
          <Dialog
            title="Sort by"
            icon={ArrowDownUp}
            onDismiss={() => setChoosing(false)}
          >
            <Chips
              label="Order"
              options={mapValues(orders, ({ label }) => label)}
              chosen={sort}
              onChoose={name => {
                setSort(name);
                setChoosing(false);
              }}
            />
          </Dialog>
        )}
      </Inline>
      {filter && <FilterBar filter={filter} onChange={setFilter} />}
    </>
  );
  return { entries, controls };
}
