import Bookmark from 'lucide-react-native/icons/bookmark';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Poster } from '../../components/poster/Poster';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import type { Movie } from '../../model/movie';
import { dotted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useData } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { SupportMeter, supportText } from './SupportMeter';
import { WatchlistButton } from './WatchlistButton';

const BADGE = 'On watchlist';

export interface Score {
  value: string;
  caption: string;
  /** Whether the value is in stars. */
  stars?: boolean;
}

/** A movie in a ranked list, with its watchlist badge and shortcut. */
export function ScoredRow({
  movie,
  rank,
  raters,
  shortcuts,
  children,
}: {
  movie: Movie;
  rank: (Score & { place: number }) | null;
  /** Given, it shows how much evidence there is. */
  raters?: number;
  shortcuts?: ReactNode;
  /** Shown underneath. */
  children: ReactNode;
}) {
  const navigation = useAppNavigation();
  const saved = useData(data => data.watchlist.has(movie.id));
  const detail = dotted(movie.year, movie.director);
  const spoken = [
    movie.title,
    detail,
    rank && `${rank.value}${rank.stars ? ' stars' : ''} ${rank.caption}`,
    raters !== undefined && supportText(raters, movie),
    saved && BADGE,
  ];
  return (
    <View testID="row" style={styles.row}>
      <Stack fill gap="s" style={styles.main}>
        <Tappable
          label={spoken.filter(Boolean).join(', ')}
          onPress={() =>
            navigation.navigate('MovieDetail', { movieId: movie.id })
          }
          style={styles.movie}
        >
          <Poster movie={movie} width={44} />
          <Stack fill style={styles.words}>
            <AppText variant="strong" numberOfLines={2}>
              {rank && <AppText tone="quiet">{rank.place}. </AppText>}
              {movie.title}
            </AppText>
            <AppText variant="small" tone="soft" numberOfLines={1}>
              {detail}
            </AppText>
            <Inline wrap gap="m" style={styles.marks}>
              {rank && <ScoreMark {...rank} />}
              {raters !== undefined && (
                <SupportMeter raters={raters} movie={movie} />
              )}
              {saved && <Tag text={BADGE} icon={Bookmark} tone="gold" />}
            </Inline>
          </Stack>
        </Tappable>
        {children}
      </Stack>
      <View>
        <WatchlistButton movie={movie} />
        {shortcuts}
      </View>
    </View>
  );
}

function ScoreMark({ value, caption, stars }: Score) {
  return (
    <Inline gap="xs" testID="score">
      {stars && (
        <Star aria-hidden size={13} color={palette.gold} fill={palette.gold} />
      )}
      <AppText variant="strong" tone="gold">
        {value}
      </AppText>
      <AppText variant="tiny" tone="gold">
        {caption}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  main: { paddingVertical: 10 },
  movie: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { gap: 2 },
  marks: { rowGap: 2 },
});
