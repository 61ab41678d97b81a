import Bookmark from 'lucide-react-native/icons/bookmark';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Poster } from '../../components/poster/Poster';
import { Inline } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import type { Movie } from '../../lib/model';
import { dotted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useData } from '../../stores/hooks';
import { corners, palette, space } from '../../theme';

export interface Score {
  value: string;
  caption: string;
  /** Whether the value is in stars. */
  stars?: boolean;
}

/** A movie in a ranked list, with its watchlist badge. Children go underneath. */
export function ScoredRow({
  movie,
  rank,
  children,
}: {
  movie: Movie;
  rank: (Score & { place: number }) | null;
  children: ReactNode;
}) {
  const navigation = useAppNavigation();
  const saved = useData(data => data.watchlist.has(movie.id));
  const badge = saved ? 'On watchlist' : undefined;
  return (
    <ListRow
      picture={
        <View>
          <Poster movie={movie} width={44} />
          {rank && (
            <AppText aria-hidden variant="tiny" centered style={styles.place}>
              {rank.place}
            </AppText>
          )}
        </View>
      }
      title={movie.title}
      detail={dotted(movie.year, movie.director)}
      spoken={badge}
      onPress={() => navigation.navigate('MovieDetail', { movieId: movie.id })}
      trailing={rank && <ScoreMark {...rank} />}
      footer={<View style={styles.footer}>{children}</View>}
    >
      {badge && (
        <Inline>
          <Tag text={badge} icon={Bookmark} tone="gold" />
        </Inline>
      )}
    </ListRow>
  );
}

function ScoreMark({ value, caption, stars }: Score) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${value}${stars ? ' stars' : ''} ${caption}`}
      testID="score"
      style={styles.score}
    >
      <Inline gap="xs">
        {stars && (
          <Star
            aria-hidden
            size={14}
            color={palette.gold}
            fill={palette.gold}
          />
        )}
        <AppText variant="heading" tone="gold">
          {value}
        </AppText>
      </Inline>
      <AppText variant="tiny" tone="quiet">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    top: -space.xs,
    left: -space.s,
    minWidth: 20,
    paddingHorizontal: 2,
    overflow: 'hidden',
    borderRadius: corners.small,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  score: { alignItems: 'flex-end', paddingRight: space.s },
  footer: { paddingHorizontal: space.l },
});
