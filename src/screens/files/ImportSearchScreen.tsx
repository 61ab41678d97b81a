import { useStore } from 'zustand';
import type { Movie } from '../../model/movie';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import { MoviePicker } from '../common/MoviePicker';
import { PushedScreen } from '../common/Screen';

/** Finds the movie that the file under preview means. */
export function ImportSearchScreen({ route }: ScreenProps<'ImportSearch'>) {
  const { rowKey } = route.params;
  const navigation = useAppNavigation();
  const { imports } = useFoyer();
  const written = useStore(
    imports.state,
    ({ step }) =>
      step.name === 'preview' &&
      step.prepared.matches.find(({ row }) => row.key === rowKey)?.row.movie,
  );

  function choose(movie: Movie) {
    if (navigation.isFocused()) {
      navigation.goBack();
      imports.choose(rowKey, { movie });
    }
  }

  return (
    <PushedScreen title="Search">
      {written && <MoviePicker movie={written} onPick={choose} />}
    </PushedScreen>
  );
}
