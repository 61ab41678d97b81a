import { mapValues } from 'es-toolkit/object';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useMemo, useState } from 'react';
import { Chips } from '../../components/Chips';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Stack';
import { QueryField } from '../../components/TextField';
import type { Rows } from '../../lib/rows';
import { sortAndFilter, type Order } from '../../library/sortAndFilter';
import { useResolver } from '../../stores/hooks';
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
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState<Name | 'recent'>('recent');
  const [choosing, setChoosing] = useState(false);
  const order = orders[sort];
  // Sorting thousands of rows waits until the tap or key has been answered.
  const inputs = useLagging(
    useMemo(
      () => [rows, movies, typed, order] as const,
      [rows, movies, typed, order],
    ),
  );
  const entries = useMemo(() => sortAndFilter(...inputs), [inputs]);

  const controls = (
    <Inline gap="xs">
      <Stack fill>
        <QueryField label={filterLabel} value={typed} onChangeText={setTyped} />
      </Stack>
      <IconButton
        icon={ArrowDownUp}
        label={`Sort: ${order.label}`}
        tone={sort === 'recent' ? 'soft' : 'gold'}
        onPress={() => setChoosing(true)}
      />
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
  );
  return { entries, controls };
}
