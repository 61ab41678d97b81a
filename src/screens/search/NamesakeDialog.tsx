import { View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { MovieRow } from '../../components/ListRow';
import type { Movie } from '../../model/movie';

export function NamesakeDialog({
  namesakes,
  correcting,
  onChoose,
  onKeepApart,
  onDismiss,
}: {
  namesakes: Movie[];
  correcting: boolean;
  onChoose: (movie: Movie) => void;
  onKeepApart: () => void;
  onDismiss: () => void;
}) {
  return (
    <Dialog
      title={namesakes.length > 1 ? 'Is it one of these?' : 'Is it this one?'}
      text={
        correcting
          ? 'Tap it to make the two one movie. If you rated both, your later stars stay, and private stays private.'
          : 'Tap the movie you mean, or add yours as a different one.'
      }
      confirm={{
        label: correcting ? 'Keep apart' : 'Add mine',
        onPress: onKeepApart,
      }}
      onDismiss={onDismiss}
      insistent
    >
      <View>
        {namesakes.map(movie => (
          <MovieRow
            key={movie.id}
            movie={movie}
            onPress={() => onChoose(movie)}
          />
        ))}
      </View>
    </Dialog>
  );
}
