import Bookmark from 'lucide-react-native/icons/bookmark';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Poster } from '../../components/poster/Poster';
import { Inline, Stack } from '../../components/Stack';
import { StarPicker } from '../../components/StarPicker';
import { Tappable } from '../../components/Tappable';
import type { Movie } from '../../model/movie';
import { dotted, spokenList, spokenStars } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';
import { palette, sizes, space } from '../../theme';

const POSTER_WIDTH = 60;

/** A movie that can be rated where it stands. Rating never changes its height. */
export const RatableRow = memo(function RatableRowOf({
  movie,
}: {
  movie: Movie;
}) {
  const navigation = useAppNavigation();
  const { library } = useFoyer();
  const stars = useData(data => data.ratings.get(movie.id)?.stars);
  const saved = useData(data => data.watchlist.has(movie.id));
  const detail = dotted(movie.year, movie.director);
  const spoken = [stars && spokenStars(stars), saved && 'on your watchlist'];
  return (
    <View testID="row" style={styles.row}>
      <Tappable
        label={spokenList(movie.title, detail, ...spoken)}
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
          <Inline gap="xs">
            {saved && <Icon shape={Bookmark} tone="gold" size={14} />}
            <AppText variant="small" tone="soft" numberOfLines={1} fill>
              {detail}
            </AppText>
          </Inline>
        </Stack>
      </Tappable>
      <View style={styles.controls}>
        <StarPicker
          // The list reuses rows, and a pick in progress belongs to one movie.
          key={movie.id}
          label={`Rate ${movie.title}`}
          size={sizes.touch}
          stars={stars}
          onPick={picked => library.rate(movie, picked)}
        />
        {stars !== undefined && (
          <IconButton
            icon={X}
            tone="quiet"
            label={`Delete my rating of ${movie.title}`}
            onPress={() => library.deleteRating(movie.id)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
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
  controls: {
    position: 'absolute',
    left: space.l + POSTER_WIDTH + space.s,
    bottom: space.s,
    flexDirection: 'row',
    gap: space.s,
  },
});
