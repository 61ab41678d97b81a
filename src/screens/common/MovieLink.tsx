import type { ComponentProps } from 'react';
import { MovieRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';

/** A movie's row, which opens it. */
export function MovieLink(
  row: Omit<ComponentProps<typeof MovieRow>, 'onPress'>,
) {
  const navigation = useAppNavigation();
  return (
    <MovieRow
      {...row}
      onPress={() =>
        navigation.navigate('MovieDetail', { movieId: row.movie.id })
      }
    />
  );
}
