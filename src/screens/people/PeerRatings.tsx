import StarOff from 'lucide-react-native/icons/star-off';
import { useMemo, useState } from 'react';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListHeader } from '../../components/ListHeader';
import type { PeerRating } from '../../model/people';
import { counted } from '../../lib/text';
import { ratingsOf } from '../../people/ratingsOf';
import { byMovie, byStars, type Order } from '../../library/sortAndFilter';
import { useData } from '../../stores/hooks';
import { NoMatches } from '../common/NoMatches';
import { useSortedList } from '../common/useSortedList';
import { OpinionRow } from './OpinionRow';

const ORDERS = {
  ...byStars,
  recent: { label: 'Recently rated', rank: rating => -rating.peerUpdatedAt },
  ...byMovie,
} satisfies Record<string, Order<PeerRating>>;

const SHOWN = { all: 'All', common: 'In common', unrated: 'Not rated' };

export function PeerRatings({ peerId }: { peerId: string }) {
  const theirs = useData(data => ratingsOf(data, peerId));
  const mine = useData(data => data.ratings);
  const [shown, setShown] = useState<keyof typeof SHOWN>('all');
  const { entries: sorted, controlsBeside } = useSortedList(
    theirs,
    ORDERS,
    `Filter their ${counted(theirs.size, 'rating')}`,
    'best',
  );
  const entries = useMemo(
    () =>
      sorted.filter(
        ({ row }) =>
          shown === 'all' || mine.has(row.movieId) === (shown === 'common'),
      ),
    [sorted, shown, mine],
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
        <ListHeader>
          {controlsBeside(
            <Chips
              label="Show"
              options={SHOWN}
              chosen={shown}
              onChoose={setShown}
            />,
          )}
        </ListHeader>
      }
    />
  );
}
