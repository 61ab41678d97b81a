import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Card';
import { Poster } from '../../components/poster/Poster';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import type { Movie } from '../../model/movie';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../theme';

const WIDTH = 92;

/** A titled row of posters that scrolls sideways, from edge to edge. */
export function PosterStrip({
  title,
  movies,
  captionOf,
}: {
  title: string;
  movies: readonly Movie[];
  captionOf: (movie: Movie) => string;
}) {
  const navigation = useAppNavigation();
  return (
    <Stack padded>
      <Section title={title}>
        <ScrollView
          testID="strip"
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.posters}
        >
          {movies.map(movie => (
            <Tappable
              key={movie.id}
              label={`${movie.title}, ${captionOf(movie)}`}
              onPress={() =>
                navigation.push('MovieDetail', { movieId: movie.id })
              }
              style={styles.movie}
            >
              <Poster movie={movie} width={WIDTH} />
              <AppText variant="tiny" numberOfLines={2} style={styles.title}>
                {movie.title}
              </AppText>
              <AppText variant="tiny" tone="soft" numberOfLines={1}>
                {captionOf(movie)}
              </AppText>
            </Tappable>
          ))}
        </ScrollView>
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.l },
  posters: { gap: space.m, paddingHorizontal: space.l },
  movie: { width: WIDTH, justifyContent: 'flex-start' },
  title: { marginTop: space.xs },
});
