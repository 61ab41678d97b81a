import { useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { List } from '../../components/List';
import { ListHeader } from '../../components/ListHeader';
import { Stars } from '../../components/Stars';
import { Toolbar } from '../../components/Toolbar';
import { counted, spokenStars } from '../../lib/text';
import type { ScreenProps } from '../../navigation/routes';
import { useData, useResolver } from '../../stores/hooks';
import { MovieLink } from '../common/MovieLink';
import { PushedScreen } from '../common/Screen';

export function TasteMoviesScreen({ route }: ScreenProps<'TasteMovies'>) {
  const { title, movieIds } = route.params;
  const resolver = useResolver();
  const ratings = useData(data => data.ratings);
  // One of them can be joined to another, or deleted, while this list is open.
  const movies = useMemo(
    () => resolver.resolveAll(movieIds.flatMap(id => resolver.find(id) ?? [])),
    [resolver, movieIds],
  );
  return (
    <PushedScreen title={title}>
      <List
        data={movies}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <ListHeader>
            <Toolbar lead={counted(movies.length, 'movie')} />
          </ListHeader>
        }
        renderItem={({ item: movie }) => {
          const stars = ratings.get(movie.id)?.stars;
          return (
            <MovieLink
              movie={movie}
              spoken={stars ? spokenStars(stars) : 'Not rated'}
            >
              {stars ? (
                <Stars stars={stars} />
              ) : (
                <AppText variant="small" tone="quiet">
                  Not rated
                </AppText>
              )}
            </MovieLink>
          );
        }}
      />
    </PushedScreen>
  );
}
