import Film from 'lucide-react-native/icons/film';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Inline, Stack } from '../../components/Stack';
import { StarHistogram } from '../../components/StarHistogram';
import type { MyRating } from '../../model/library';
import { counted, formatCount } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import {
  keyOfEntry,
  libraryOrders,
  summarize,
  type Entry,
} from '../../library/sortAndFilter';
import { useData } from '../../stores/hooks';
import { space } from '../../theme';
import { NoMatches } from '../common/NoMatches';
import { TabScreen } from '../common/Screen';
import { UnansweredBanner } from '../files/UnansweredBanner';
import { FindMovieButton } from './FindMovieButton';
import { RatingRow } from './RatingRow';
import { ListHeader } from './ListHeader';
import { useSortedList } from './useSortedList';

const FILTERS = { all: 'All', shared: 'Shared', private: 'Private' };

const ratingRow = ({ item }: { item: Entry<MyRating> }) => (
  <RatingRow movie={item.movie} listed={item.row} />
);

export function LibraryScreen() {
  const navigation = useAppNavigation();
  const empty = useData(data => data.ratings.size === 0);
  return (
    <TabScreen title="Library" action={!empty && <FindMovieButton />}>
      <UnansweredBanner />
      {empty ? (
        <EmptyState
          icon={Film}
          title="Rate your first movie"
          text="Five ratings are enough for your first recommendations."
        >
          <Button
            label="Search"
            icon={Search}
            onPress={() => navigation.navigate('MovieSearch')}
          />
          <Button
            label="Import or restore"
            variant="plain"
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      ) : (
        <Ratings />
      )}
    </TabScreen>
  );
}

function Ratings() {
  const ratings = useData(data => data.ratings);
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  const { entries, controls } = useSortedList(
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
  const { counts, mean } = useMemo(
    () => summarize(shown.map(({ row }) => row)),
    [shown],
  );
  return (
    <List
      data={shown}
      keyExtractor={keyOfEntry}
      renderItem={ratingRow}
      ListEmptyComponent={NoMatches}
      ListHeaderComponent={
        <ListHeader>
          <Inline wrap style={styles.summary}>
            <Stack>
              <AppText variant="strong">
                {counted(shown.length, 'rating')}
              </AppText>
              <AppText variant="small" tone="soft">
                {shown.length > 0
                  ? `${mean.toFixed(1)} on average`
                  : `of ${formatCount(ratings.size)}`}
              </AppText>
            </Stack>
            <StarHistogram counts={counts} />
          </Inline>
          {controls}
          <Chips
            label="Show"
            options={FILTERS}
            chosen={filter}
            onChoose={setFilter}
          />
        </ListHeader>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    justifyContent: 'space-between',
    paddingRight: space.s,
    paddingBottom: space.s,
  },
});
