import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import type { Movie } from '../../model/movie';
import { useFoyer } from '../../stores/hooks';
import { space } from '../../theme';
import { RatableRow } from './RatableRow';

/** Well-known movies to rate on the spot. Null while they are being chosen. */
export function Starters({ movies }: { movies: Movie[] | null }) {
  const { search } = useFoyer();
  if (!movies) {
    return <Loading text="Opening the catalogue…" />;
  }
  return movies.length === 0 ? (
    <EmptyState
      icon={Search}
      title="Find a movie"
      text="Type a title. If it is missing, you can add it."
    />
  ) : (
    <List
      data={movies}
      keyExtractor={movie => movie.id}
      renderItem={({ item }) => <RatableRow movie={item} />}
      onEndReached={search.moreStarters}
      onEndReachedThreshold={0.1}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <AppText
          role="heading"
          variant="small"
          tone="gold"
          style={styles.heading}
        >
          Seen any of these? Tap to rate.
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.l, paddingTop: space.m },
});
