import { counted, dotted, spokenStars } from '../../lib/text';
import type { Group, Taste } from '../../library/taste';
import { useAppNavigation } from '../../navigation/routes';

/** What a screen reader says for a group of movies, and the tap that lists them. */
export function useGroupLink({ year }: Taste) {
  const navigation = useAppNavigation();
  return ({ name, movies, rated, mean }: Group) => ({
    spoken: `${name}, ${counted(movies.length, 'movie')}${rated ? `, ${spokenStars(mean)} on average` : ''}`,
    onPress: () =>
      navigation.navigate('TasteMovies', {
        title: dotted(name, year),
        movieIds: movies.map(({ movie }) => movie.id),
      }),
  });
}
