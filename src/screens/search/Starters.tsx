import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { Poster } from '../../components/poster/Poster';
import { Stack } from '../../components/Stack';
import { StarPicker } from '../../components/StarPicker';
import { Tappable } from '../../components/Tappable';
import type { Movie } from '../../model/movie';
import { dotted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';
import { palette, sizes, space } from '../../theme';

const POSTER_WIDTH = 60;

/** Well-known movies to rate on the spot. Null while they are being chosen. */
export function Starters({ movies }: { movies: Movie[] | null }) {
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
      renderItem={({ item }) => <StarterRow movie={item} />}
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

const StarterRow = memo(function StarterRowOf({ movie }: { movie: Movie }) {
  const navigation = useAppNavigation();
  const { library } = useFoyer();
  const stars = useData(data => data.ratings.get(movie.id)?.stars);
  const detail = dotted(movie.year, movie.director);
  return (
    <View testID="row" style={styles.row}>
      <Tappable
        label={`${movie.title}, ${detail}`}
        onPress={() =>
          navigation.navigate('MovieDetail', { movieId: movie.id })
        }
        style={styles.movie}
      >
        <Poster movie={movie} width={POSTER_WIDTH} />
        <Stack fill style={styles.words}>
          <AppText variant="strong" numberOfLines={2}>
            {movie.title}
          </AppText>
          <AppText variant="small" tone="soft" numberOfLines={1}>
            {detail}
          </AppText>
        </Stack>
      </Tappable>
      <View style={styles.stars}>
        <StarPicker
          // The list reuses rows, and a pick in progress belongs to one movie.
          key={movie.id}
          label={`Rate ${movie.title}`}
          size={sizes.touch}
          stars={stars}
          onPick={picked => library.rate(movie, picked)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.l, paddingTop: space.m },
  row: { borderBottomWidth: 1, borderColor: palette.line },
  movie: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 10,
  },
  words: { gap: 2, paddingBottom: sizes.touch },
  // Over the room left under the words, since one control cannot hold another.
  stars: {
    position: 'absolute',
    left: space.l + POSTER_WIDTH + space.s,
    bottom: space.s,
  },
});
