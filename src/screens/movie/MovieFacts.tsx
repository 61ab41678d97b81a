import { upperFirst } from 'es-toolkit/string';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Poster } from '../../components/poster/Poster';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { useLargeText } from '../../components/useLargeText';
import { dotted } from '../../lib/text';
import type { Movie } from '../../model/movie';
import { directorsOf } from '../../movies/credits';
import { useAppNavigation } from '../../navigation/routes';
import { moodsOf } from '../../recommend/reasons/qualities';
import { formatRuntime, languageName } from '../common/movieWords';

const LONG_TITLE = 45;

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
      <Stack>
        {plot !== '' && <AppText>{plot}</AppText>}
        <Credits lead="Directed by" names={directorsOf(movie)} />
        <Credits lead="With" names={movie.actors} />
      </Stack>
    </Stack>
  );
}

function Credits({ lead, names }: { lead: string; names: string[] }) {
  const navigation = useAppNavigation();
  return (
    names.length > 0 && (
      <Inline wrap style={styles.credits}>
        <AppText variant="small" tone="soft">
          {lead}
        </AppText>
        {names.map((name, at) => (
          <Tappable
            key={at}
            label={`${lead} ${name}`}
            onPress={() => navigation.push('Filmography', { name })}
            style={styles.name}
          >
            <AppText variant="small" tone="gold">
              {at < names.length - 1 ? `${name},` : name}
            </AppText>
          </Tappable>
        ))}
      </Inline>
    )
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  credits: { rowGap: 0 },
  name: { maxWidth: '100%' },
});
