import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Poster } from '../../components/poster/Poster';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { useLargeText } from '../../components/useLargeText';
import type { Movie } from '../../model/movie';
import { dotted } from '../../lib/text';

const LONG_TITLE = 45;

export function MovieFacts({ movie }: { movie: Movie }) {
  const { title, year, originalTitle, genres, director, actors, plot } = movie;
  const fitsBesidePoster = !useLargeText() && title.length <= LONG_TITLE;
  const heading = (
    <AppText role="heading" variant="heading" selectable>
      {title}
    </AppText>
  );
  return (
    <Stack gap="m">
      {!fitsBesidePoster && heading}
      <Inline gap="l" style={styles.top}>
        <Poster movie={movie} width={120} />
        <Stack gap="s" fill>
          {fitsBesidePoster && heading}
          <AppText variant="small" tone="soft">
            {dotted(year, originalTitle)}
          </AppText>
          {director !== '' && (
            <AppText variant="small">Directed by {director}</AppText>
          )}
          <Inline gap="xs" wrap>
            {genres.map((genre, at) => (
              <Tag key={at} text={genre} />
            ))}
          </Inline>
        </Stack>
      </Inline>
      {plot !== '' && <AppText>{plot}</AppText>}
      {actors.length > 0 && (
        <AppText variant="small" tone="soft">
          With {actors.join(', ')}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
