import { View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { MovieRow } from '../../components/ListRow';
import type { Movie } from '../../model/schemas';

export function NamesakeDialog({
  namesakes,
  onChoose,
  onAddAnother,
  onDismiss,
}: {
  namesakes: Movie[];
  onChoose: (movieId: string) => void;
  onAddAnother: () => void;
  onDismiss: () => void;
}) {
  return (
    <Dialog
      title={namesakes.length > 1 ? 'Is it one of these?' : 'Is it this one?'}
      text="Foyer already knows that title and year. Tap the movie you mean, or add yours as a different one."
      confirm={{ label: 'Add mine', onPress: onAddAnother }}
      onDismiss={onDismiss}
      insistent
    >
      <View>
        {namesakes.map(movie => (
          <MovieRow
            key={movie.id}
            movie={movie}
            onPress={() => onChoose(movie.id)}
          />
        ))}
      </View>
    </Dialog>
  );
}
