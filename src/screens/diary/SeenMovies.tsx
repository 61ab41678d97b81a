import Eye from 'lucide-react-native/icons/eye';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ListHeader } from '../../components/ListHeader';
import { formatDay } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { diaryOrders, isSeenMark, seenButUnrated } from '../../library/diary';
import { byMovie, keyOfEntry, type Entry } from '../../library/sortAndFilter';
import type { Viewing } from '../../model/library';
import { useData, useFoyer } from '../../stores/hooks';
import { MovieLink } from '../common/MovieLink';
import { NoMatches } from '../common/NoMatches';
import { useSortedList } from '../common/useSortedList';

const ORDERS = { ...diaryOrders, ...byMovie };

const seenRow = ({ item }: { item: Entry<Viewing> }) => (
  <SeenRow entry={item} />
);

export function SeenMovies() {
  const diary = useData(data => data.diary);
  const ratings = useData(data => data.ratings);
  const seen = useMemo(() => seenButUnrated(diary, ratings), [diary, ratings]);
  const { entries, controlsBeside } = useSortedList(
    seen,
    ORDERS,
    'Filter seen movies',
  );
  return seen.size === 0 ? (
    <EmptyState
      icon={Eye}
      title="Nothing left to rate"
      text="Movies that you have seen and not rated are kept here, and out of your recommendations."
    />
  ) : (
    <List
      data={entries}
      keyExtractor={keyOfEntry}
      renderItem={seenRow}
      ListEmptyComponent={NoMatches}
      ListHeaderComponent={
        <ListHeader>
          {controlsBeside(`${formatCount(entries.length)} seen, not rated`)}
        </ListHeader>
      }
    />
  );
}

function SeenRow({ entry: { movie, row } }: { entry: Entry<Viewing> }) {
  const { library } = useFoyer();
  const when = row.watchedOn
    ? `Watched ${formatDay(row.watchedOn)}`
    : undefined;
  return (
    <MovieLink
      movie={movie}
      spoken={when}
      trailing={
        isSeenMark(row) && (
          <IconButton
            icon={X}
            tone="quiet"
            label={`Mark ${movie.title} as not seen`}
            onPress={() => library.deleteViewing(movie, row)}
          />
        )
      }
    >
      {!!when && (
        <AppText variant="small" tone="quiet">
          {when}
        </AppText>
      )}
    </MovieLink>
  );
}
