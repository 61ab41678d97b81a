import { mapValues } from 'es-toolkit/object';
import StarOff from 'lucide-react-native/icons/star-off';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Segments } from '../../components/Segments';
import { Stack } from '../../components/Stack';
import { QueryField } from '../../components/TextField';
import type { PeerRating } from '../../model/people';
import { counted } from '../../lib/text';
import { ratingsOf } from '../../people/ratingsOf';
import {
  sortAndFilter,
  libraryOrders,
  type Order,
} from '../../library/sortAndFilter';
import { useData, useResolver } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { useLagging } from '../common/useLagging';
import { NoMatches } from '../common/NoMatches';
import { OpinionRow } from './OpinionRow';

const ORDERS = {
  best: { label: 'Best', rank: rating => -rating.stars },
  worst: { label: 'Worst', rank: rating => rating.stars },
  recent: { label: 'Latest', rank: rating => -rating.peerUpdatedAt },
  title: libraryOrders.title,
} satisfies Record<string, Order<PeerRating>>;

const SHOWN = { all: 'All', common: 'In common', unrated: 'Not rated' };

export function PeerRatings({ peerId }: { peerId: string }) {
  const theirs = useData(data => ratingsOf(data, peerId));
  const mine = useData(data => data.ratings);
  const movies = useResolver();
  const [typed, setTyped] = useState('');
  const [order, setOrder] = useState<keyof typeof ORDERS>('best');
  const [shown, setShown] = useState<keyof typeof SHOWN>('all');
  const query = useLagging(typed);
  const entries = useMemo(
    () =>
      sortAndFilter<PeerRating>(theirs, movies, query, ORDERS[order]).filter(
        ({ row }) =>
          shown === 'all' || mine.has(row.movieId) === (shown === 'common'),
      ),
    [theirs, movies, query, order, shown, mine],
  );

  return theirs.size === 0 ? (
    <EmptyState
      icon={StarOff}
      title="No ratings from this person"
      text="Exchange with them to collect whatever they share."
    />
  ) : (
    <List
      data={entries}
      keyExtractor={({ row }) => row.movieId}
      renderItem={({ item: { row } }) => (
        <OpinionRow
          movieId={row.movieId}
          theirs={row.stars}
          mine={mine.get(row.movieId)?.stars}
        />
      )}
      ListEmptyComponent={NoMatches}
      ListHeaderComponent={
        <Stack gap="s" padded style={styles.controls}>
          <Segments
            label="Show"
            options={SHOWN}
            chosen={shown}
            onChoose={setShown}
          />
          <QueryField
            label={`Filter their ${counted(theirs.size, 'rating')}`}
            value={typed}
            onChangeText={setTyped}
          />
          <Chips
            label="Sort by"
            options={mapValues(ORDERS, ({ label }) => label)}
            chosen={order}
            onChoose={setOrder}
          />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingBottom: space.s,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
});
