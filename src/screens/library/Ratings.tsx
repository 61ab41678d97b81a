import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chips } from '../../components/Chips';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { ListHeader } from '../../components/ListHeader';
import { Inline, Stack } from '../../components/Stack';
import { StarHistogram } from '../../components/StarHistogram';
import { Tappable } from '../../components/Tappable';
import { counted } from '../../lib/text';
import {
  keyOfEntry,
  libraryOrders,
  summarize,
  type Entry,
} from '../../library/sortAndFilter';
import type { MyRating } from '../../model/library';
import { useAppNavigation } from '../../navigation/routes';
import { useData } from '../../stores/hooks';
import { space } from '../../theme';
import { NoMatches } from '../common/NoMatches';
import { useSortedList } from '../common/useSortedList';
import { RatingRow } from './RatingRow';

const FILTERS = { all: 'All', shared: 'Shared', private: 'Private' };

const ratingRow = ({ item }: { item: Entry<MyRating> }) => (
  <RatingRow movie={item.movie} listed={item.row} />
);

export function Ratings() {
  const ratings = useData(data => data.ratings);
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  const { entries, controlsBeside } = useSortedList(
    ratings,
    libraryOrders,
    'Filter your ratings',
  );
  const shown = useMemo(
    () =>
      filter === 'all'
        ? entries
        : entries.filter(({ row }) => row.shared === (filter === 'shared')),
    [entries, filter],
  );
  return (
    <List
      data={shown}
      keyExtractor={keyOfEntry}
      renderItem={ratingRow}
      ListEmptyComponent={NoMatches}
      ListHeaderComponent={
        <ListHeader>
          <Summary entries={shown} />
          {controlsBeside(
            <Chips
              label="Show"
              options={FILTERS}
              chosen={filter}
              onChoose={setFilter}
            />,
          )}
        </ListHeader>
      }
    />
  );
}

/** Sums up the ratings on show, and leads to Your taste. */
const Summary = memo(function SummaryOf({
  entries,
}: {
  entries: readonly Entry<MyRating>[];
}) {
  const navigation = useAppNavigation();
  const { counts, mean } = useMemo(
    () => summarize(entries.map(({ row }) => row)),
    [entries],
  );
  const count = counted(entries.length, 'rating');
  const average = mean ? `${mean.toFixed(1)} on average` : 'No average';
  return (
    <Tappable
      label={`Your taste, ${count}, ${average}`}
      onPress={() => navigation.navigate('Taste')}
    >
      <Inline wrap style={styles.summary}>
        <Stack>
          <AppText variant="strong">{count}</AppText>
          <AppText variant="small" tone="soft">
            {average}
          </AppText>
        </Stack>
        <Inline gap="xs">
          <Stack gap="xs">
            <StarHistogram counts={counts} />
            <AppText variant="tiny" tone="gold" centered>
              Your taste
            </AppText>
          </Stack>
          <Icon shape={ChevronRight} tone="gold" size={18} />
        </Inline>
      </Inline>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', paddingTop: space.s },
});
