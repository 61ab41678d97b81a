import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Card';
import { Poster } from '../../components/poster/Poster';
import { Strip } from '../../components/Strip';
import { Tappable } from '../../components/Tappable';
import { useLargeText } from '../../components/useLargeText';
import type { Movie } from '../../model/movie';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../theme';

const WIDTH = 92;

/** A titled row of posters that scrolls sideways. */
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
  const width = useLargeText() ? 1.5 * WIDTH : WIDTH;
  return (
    <Section title={title}>
      <Strip gap={space.m}>
        {movies.map(movie => (
          <Tappable
            key={movie.id}
            label={`${movie.title}, ${captionOf(movie)}`}
            onPress={() =>
              navigation.push('MovieDetail', { movieId: movie.id })
            }
            style={[styles.movie, { width }]}
          >
            <Poster movie={movie} width={width} />
            <AppText variant="tiny" numberOfLines={2} style={styles.title}>
              {movie.title}
            </AppText>
            <AppText variant="tiny" tone="soft" numberOfLines={1}>
              {captionOf(movie)}
            </AppText>
          </Tappable>
        ))}
      </Strip>
    </Section>
  );
}

const styles = StyleSheet.create({
  movie: { justifyContent: 'flex-start' },
  title: { marginTop: space.xs },
});
