import EyeOff from 'lucide-react-native/icons/eye-off';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Poster } from '../../components/poster/Poster';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { useLargeText } from '../../components/useLargeText';
import { dotted, spokenList } from '../../lib/text';
import type { Movie } from '../../model/movie';
import type { Suggestion } from '../../model/runs';
import { useAppNavigation } from '../../navigation/routes';
import { matchPercent, type Descriptor } from '../../recommend/algorithms';
import { useData } from '../../stores/hooks';
import { corners, palette, space } from '../../theme';
import { formatRuntime } from '../common/movieWords';
import {
  ScoreMark,
  spokenScore,
  starScore,
  type Score,
} from '../common/ScoreMark';
import { WatchlistButton } from '../common/WatchlistButton';

const BADGE = 'On watchlist';

const SCORES: Record<Descriptor['unit'], (score: number) => Score> = {
  stars: stars => starScore(stars, 'for you'),
  match: cosine => ({ value: `${matchPercent(cosine)}%`, caption: 'match' }),
};

/** A movie in a ranked list, with its reason and shortcuts. The first is featured. */
export const PickRow = memo(function PickRowOf({
  item,
  movie,
  unit,
  place,
  onRate,
  onHide,
}: {
  item: Suggestion;
  movie: Movie;
  unit: Descriptor['unit'];
  place: number;
  onRate: (movie: Movie) => void;
  onHide: (movie: Movie) => void;
}) {
  const navigation = useAppNavigation();
  const saved = useData(data => data.watchlist.has(movie.id));
  const score = item.score === null ? null : SCORES[unit](item.score);
  const featured = !useLargeText() && place === 1 && !!score;
  const { title, year, runtime, director, plot } = movie;
  const detail = dotted(year, formatRuntime(runtime), director);
  const badge = saved && <Tag text={BADGE} tone="gold" />;
  const spoken = [title, detail, score && spokenScore(score), saved && BADGE];
  return (
    <View testID="row" style={featured ? styles.card : styles.row}>
      <Inline style={styles.top}>
        <Tappable
          label={spokenList(...spoken)}
          onPress={() =>
            navigation.navigate('MovieDetail', { movieId: movie.id })
          }
          style={styles.movie}
        >
          <Poster movie={movie} width={featured ? 88 : 44} />
          <Stack fill style={styles.words}>
            {featured && (
              <Inline style={styles.marks}>
                <AppText variant="tiny" tone="gold">
                  Top pick
                </AppText>
                {badge}
              </Inline>
            )}
            <AppText
              variant={featured ? 'heading' : 'strong'}
              numberOfLines={featured ? 4 : 2}
            >
              {score && !featured && <AppText tone="quiet">{place}. </AppText>}
              {title}
            </AppText>
            <AppText
              variant="small"
              tone="soft"
              numberOfLines={featured ? 2 : 1}
            >
              {detail}
            </AppText>
            <Inline wrap style={styles.marks}>
              {score && <ScoreMark {...score} />}
              {!featured && badge}
            </Inline>
          </Stack>
        </Tappable>
        <WatchlistButton movie={movie} />
      </Inline>
      {featured && plot !== '' && (
        <AppText variant="small" style={styles.plot}>
          {plot}
        </AppText>
      )}
      <Inline style={styles.bottom}>
        <AppText variant="small" tone="soft" fill style={styles.reason}>
          {item.reason}
        </AppText>
        <IconButton
          icon={Star}
          tone="quiet"
          label={`Rate ${title}`}
          onPress={() => onRate(movie)}
        />
        <IconButton
          icon={EyeOff}
          tone="quiet"
          label={`Hide ${title}`}
          onPress={() => onHide(movie)}
        />
      </Inline>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingTop: 10,
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  card: {
    marginHorizontal: space.l,
    marginVertical: space.xs,
    paddingTop: space.m,
    paddingBottom: space.xs,
    paddingLeft: space.m,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.gold,
    backgroundColor: palette.card,
  },
  top: { gap: 0, alignItems: 'flex-start' },
  movie: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { gap: 2 },
  // As tall as the badge, so that saving a movie does not move the rows below.
  marks: { minHeight: 22, rowGap: 2 },
  plot: { paddingTop: space.s, paddingRight: space.m },
  bottom: { gap: 0 },
  reason: { paddingVertical: 6 },
});
