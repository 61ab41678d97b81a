import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figures } from '../../components/Figures';
import { Poster } from '../../components/poster/Poster';
import { Inline } from '../../components/Stack';
import { StarShapes } from '../../components/Stars';
import { Tappable } from '../../components/Tappable';
import { counted, spokenStars } from '../../lib/text';
import type { Taste } from '../../library/taste';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../theme';

const POSTERS = 4;
const WIDEST_POSTER = 96;
const AROUND_POSTERS = 4 * space.l + (POSTERS - 1) * space.s + 2;

const figure = (count: number, one: string) => ({
  count,
  of: count === 1 ? one : `${one}s`,
});

/** How much was watched, under the posters of the best of it. */
export function Totals({ taste }: { taste: Taste }) {
  const navigation = useAppNavigation();
  const { all, hours, languages } = taste;
  const width = Math.min(
    WIDEST_POSTER,
    Math.floor((useWindowDimensions().width - AROUND_POSTERS) / POSTERS),
  );
  return (
    <Card>
      {all.rated > 0 && (
        <Inline style={styles.posters}>
          {all.movies.slice(0, POSTERS).map(
            ({ movie, stars }) =>
              !!stars && (
                <Tappable
                  key={movie.id}
                  label={`${movie.title}, ${spokenStars(stars)}`}
                  onPress={() =>
                    navigation.navigate('MovieDetail', { movieId: movie.id })
                  }
                  style={styles.poster}
                >
                  <Poster movie={movie} width={width} />
                  <StarShapes stars={stars} size={11} />
                  <AppText
                    variant="tiny"
                    tone="soft"
                    numberOfLines={2}
                    allowFontScaling={false}
                    centered
                    style={{ width }}
                  >
                    {movie.title}
                  </AppText>
                </Tappable>
              ),
          )}
        </Inline>
      )}
      <Figures
        figures={[
          figure(all.movies.length, 'movie'),
          figure(hours, 'hour'),
          figure(languages.length, 'language'),
        ]}
      />
      {all.rated > 0 && (
        <AppText variant="small" tone="soft" centered>
          {counted(all.rated, 'rating')}, {all.mean.toFixed(1)} on average
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  posters: { alignItems: 'flex-start', justifyContent: 'center' },
  poster: { alignItems: 'center', gap: space.xs },
});
