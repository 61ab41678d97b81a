import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';
import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { Stack } from '../../components/Stack';
import type { Movie } from '../../model/movie';
import { counted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { MAX_RESULTS } from '../../movies/search/findMovies';
import { space } from '../../theme';
import { RatableRow } from './RatableRow';

const NONE = {
  title: 'No movies found',
  text: 'Try fewer words, or add it yourself. A title and a year are enough.',
};
const NONE_SAVED = {
  title: 'No saved movie matches',
  text: 'Only the movies saved on this phone were searched. The catalogue may still have it.',
};

export function Results({
  query,
  movies,
  outdated,
  onlySaved,
}: {
  query: string;
  movies: Movie[];
  /** Something else has been typed since. */
  outdated: boolean;
  /** The catalogue has not answered. */
  onlySaved: boolean;
}) {
  const navigation = useAppNavigation();
  const add = {
    label: 'Add a movie',
    icon: Plus,
    onPress: () => navigation.navigate('MovieForm', { title: query }),
  };
  if (movies.length === 0) {
    return outdated ? (
      <Loading text="Searching…" />
    ) : (
      <EmptyState icon={SearchX} {...(onlySaved ? NONE_SAVED : NONE)}>
        <Button {...add} variant={onlySaved ? 'outlined' : undefined} />
      </EmptyState>
    );
  }
  const isCapped = movies.length >= MAX_RESULTS;
  const count = counted(movies.length, onlySaved ? 'saved movie' : 'movie');
  return (
    <>
      <Announced tone={outdated ? 'gold' : 'soft'} style={styles.status}>
        {outdated ? 'Searching…' : isCapped ? `The closest ${count}` : count}
      </Announced>
      <List
        key={query}
        data={movies}
        keyExtractor={movie => movie.id}
        renderItem={({ item }) => <RatableRow movie={item} />}
        keyboardDismissMode="on-drag"
        ListFooterComponent={
          <Stack gap="m" padded>
            <AppText variant="small" tone="soft" centered>
              {isCapped
                ? 'Not here? Type more of the title, or its year.'
                : 'Not the one you mean?'}
            </AppText>
            <Button {...add} variant="outlined" />
          </Stack>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: space.l, paddingVertical: space.s },
});
