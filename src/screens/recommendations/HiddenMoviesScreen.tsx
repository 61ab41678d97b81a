import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import type { HiddenMovie } from '../../model/library';
import { listOf } from '../../lib/rows';
import { useData, useFoyer, useResolver } from '../../stores/hooks';
import { MovieLink } from '../common/MovieLink';
import { PushedScreen } from '../common/Screen';

export function HiddenMoviesScreen() {
  const hidden = useData(data => data.hidden);
  const newestFirst = useMemo(
    () => listOf(hidden).sort((a, b) => b.hiddenAt - a.hiddenAt),
    [hidden],
  );
  return (
    <PushedScreen title="Hidden movies">
      {hidden.size === 0 ? (
        <EmptyState
          icon={EyeOff}
          title="Nothing hidden"
          text="Hide a pick that you don't want, and it stays out of your lists. You can bring it back here."
        />
      ) : (
        <List
          data={newestFirst}
          keyExtractor={({ movieId }) => movieId}
          renderItem={({ item }) => <HiddenRow {...item} />}
        />
      )}
    </PushedScreen>
  );
}

function HiddenRow({ movieId }: HiddenMovie) {
  const { library } = useFoyer();
  const movie = useResolver().get(movieId);
  return (
    <MovieLink
      movie={movie}
      trailing={
        <Button
          label="Unhide"
          spoken={`Unhide ${movie.title}`}
          variant="plain"
          compact
          onPress={() => library.unhide(movie)}
        />
      }
    />
  );
}
