import { upperFirst } from 'es-toolkit/string';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Poster } from '../../components/poster/Poster';
import { Inline, Stack } from '../../components/Stack';
import { Strip } from '../../components/Strip';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { useLargeText } from '../../components/useLargeText';
import { dotted } from '../../lib/text';
import type { Movie } from '../../model/movie';
import { directorsOf } from '../../movies/credits';
import { useAppNavigation } from '../../navigation/routes';
import { moodsOf } from '../../recommend/reasons/qualities';
import { corners, palette, space } from '../../theme';
import { formatRuntime, languageName } from '../common/movieWords';

const LONG_TITLE = 60;

export function MovieFacts({ movie }: { movie: Movie }) {
  const { title, year, originalTitle, runtime, language, genres, plot } = movie;
  const moods = moodsOf(movie).join(', ');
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
        <Poster movie={movie} width={104} />
        <Stack gap="s" fill>
          {fitsBesidePoster && heading}
          <AppText variant="small" tone="soft">
            {dotted(
              year,
              formatRuntime(runtime),
              languageName(language),
              originalTitle,
            )}
          </AppText>
          {moods !== '' && (
            <AppText variant="small">{upperFirst(moods)}</AppText>
          )}
          <Inline gap="xs" wrap>
            {genres.map((genre, at) => (
              <Tag key={at} text={genre} />
            ))}
          </Inline>
        </Stack>
      </Inline>
      {plot !== '' && <AppText>{plot}</AppText>}
      <Strip gap={space.s}>
        {directorsOf(movie).map((name, at) => (
          <Credit key={at} part="Director" name={name} />
        ))}
        {movie.actors.map((name, at) => (
          <Credit key={at} part="Actor" name={name} />
        ))}
      </Strip>
    </Stack>
  );
}

function Credit({ part, name }: { part: string; name: string }) {
  const navigation = useAppNavigation();
  return (
    <Tappable
      label={`${part}: ${name}`}
      onPress={() => navigation.push('Filmography', { name })}
      style={styles.credit}
    >
      <AppText variant="tiny" tone="quiet">
        {part}
      </AppText>
      <AppText variant="small">{name}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  credit: {
    paddingHorizontal: space.m,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.row,
  },
});
