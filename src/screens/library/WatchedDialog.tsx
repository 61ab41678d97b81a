import Bookmark from 'lucide-react-native/icons/bookmark';
import { useStore } from 'zustand';
import { Dialog } from '../../components/Dialog';
import { useFoyer } from '../../stores/hooks';

/** Follows the rating or logging of a watchlisted movie, on whichever screen that happened. */
export function WatchedDialog() {
  const { library } = useFoyer();
  const movie = useStore(library.state, state => state.watched);
  return (
    movie && (
      <Dialog
        icon={Bookmark}
        title="Remove from your watchlist?"
        text={`You have now seen ${movie.title}.`}
        dismissLabel="Keep"
        onDismiss={() => library.answerWatched('keep')}
        confirm={{
          label: 'Remove',
          onPress: () => library.answerWatched('remove'),
        }}
        insistent
      />
    )
  );
}
