import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { IconButton } from '../../components/IconButton';
import type { Movie } from '../../model/movie';
import { useData, useFoyer } from '../../stores/hooks';

export function WatchlistButton({ movie }: { movie: Movie }) {
  const { library } = useFoyer();
  return useData(data => data.watchlist.has(movie.id)) ? (
    <IconButton
      icon={BookmarkCheck}
      tone="gold"
      label={`Remove ${movie.title} from watchlist`}
      onPress={() => library.removeFromWatchlist(movie)}
    />
  ) : (
    <IconButton
      icon={BookmarkPlus}
      tone="quiet"
      label={`Add ${movie.title} to watchlist`}
      onPress={() => library.addToWatchlist(movie)}
    />
  );
}
