import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ListHeader } from '../../components/ListHeader';
import { MovieRow } from '../../components/ListRow';
import { SwipeToRemove } from '../../components/SwipeToRemove';
import { formatDay, type Moment } from '../../lib/dates';
import { counted } from '../../lib/text';
import type { WatchlistItem } from '../../model/library';
import type { Movie } from '../../model/movie';
import { useAppNavigation } from '../../navigation/routes';
import { keyOfEntry, type Entry } from '../../library/sortAndFilter';
import { useData, useFoyer } from '../../stores/hooks';
import { NoMatches } from '../common/NoMatches';
import { TabScreen } from '../common/Screen';
import { useSortedList } from '../common/useSortedList';
import { FindMovieButton } from './FindMovieButton';
import { useWatchlistOrders } from './useWatchlistOrders';

export function WatchlistScreen() {
  const navigation = useAppNavigation();
  const empty = useData(data => data.watchlist.size === 0);
  return (
    <TabScreen title="Watchlist" action={!empty && <FindMovieButton />}>
      {empty ? (
        <EmptyState
          icon={Bookmark}
          title="Nothing saved yet"
          text="Save movies to watch later. Your watchlist is never sent to anyone."
        >
          <Button
            label="Search"
            icon={Search}
            onPress={() => navigation.navigate('MovieSearch')}
          />
        </EmptyState>
      ) : (
        <SavedMovies />
      )}
    </TabScreen>
  );
}

function SavedMovies() {
  const watchlist = useData(data => data.watchlist);
  const { entries, controlsBeside } = useSortedList(
    watchlist,
    useWatchlistOrders(),
    'Filter your watchlist',
  );
  return (
    <List
      data={entries}
      keyExtractor={keyOfEntry}
      renderItem={savedRow}
      ListHeaderComponent={
        <ListHeader>
          {controlsBeside(counted(entries.length, 'movie'))}
        </ListHeader>
      }
      ListEmptyComponent={NoMatches}
    />
  );
}

const savedRow = ({ item }: { item: Entry<WatchlistItem> }) => (
  <SavedRow movie={item.movie} addedAt={item.row.addedAt} />
);

const SavedRow = memo(function SavedRowOf({
  movie,
  addedAt,
}: {
  movie: Movie;
  addedAt: Moment;
}) {
  const navigation = useAppNavigation();
  const { library } = useFoyer();
  const added = `Added ${formatDay(addedAt)}`;
  const remove = () => library.removeFromWatchlist(movie);
  const open = () => navigation.navigate('MovieDetail', { movieId: movie.id });
  return (
    <SwipeToRemove itemId={movie.id} onRemove={remove}>
      {isSwiping => (
        <MovieRow
          movie={movie}
          spoken={added}
          onPress={() => isSwiping() || open()}
          trailing={
            <IconButton
              icon={X}
              tone="quiet"
              label={`Remove ${movie.title}`}
              onPress={remove}
            />
          }
        >
          <AppText variant="small" tone="quiet">
            {added}
          </AppText>
        </MovieRow>
      )}
    </SwipeToRemove>
  );
});
