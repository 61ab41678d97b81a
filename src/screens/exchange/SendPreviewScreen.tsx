import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard, Section } from '../../components/Card';
import { FactRow } from '../../components/CardRows';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { MovieRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { Stars } from '../../components/Stars';
import { outgoingRatings, outgoingRow } from '../../exchange/outgoing';
import { PAYLOAD_LIMITS } from '../../exchange/payload';
import { formatDay } from '../../lib/dates';
import type { MyRating } from '../../model/library';
import { dotted, formatCount } from '../../lib/text';
import { lostMovie } from '../../movies/movie';
import { useData, useFoyer } from '../../stores/hooks';
import { palette } from '../../theme';
import { PushedScreen } from '../common/Screen';
import { useSendSummary } from './SendSummary';

export function SendPreviewScreen() {
  const ratings = useData(data => outgoingRatings(data.ratings));
  return (
    <PushedScreen title="What you send">
      <List
        data={ratings}
        keyExtractor={rating => rating.movieId}
        renderItem={({ item }) => <OutgoingRating rating={item} />}
        ListHeaderComponent={<Summary count={ratings.length} />}
      />
    </PushedScreen>
  );
}

function Summary({ count }: { count: number }) {
  const { alias, peerId } = useData(data => data.profile);
  return (
    <Stack gap="xl" padded style={styles.summary}>
      <Section
        title="About you"
        note="Private ratings, your diary, watchlist and location, and other people's ratings are never sent."
      >
        <RowCard>
          <FactRow label="Alias" value={alias} />
          <FactRow label="Peer ID" value={peerId} />
        </RowCard>
      </Section>
      <Section title={useSendSummary().label} note={noteOn(count)} />
    </Stack>
  );
}

function noteOn(count: number) {
  if (count === 0) {
    return 'Share a rating in your library and it will be listed here.';
  }
  return count <= PAYLOAD_LIMITS.ratings
    ? 'Each goes to whoever lacks it, with the time you last changed it. Take one off the list to make it private.'
    : `Each exchange carries the next ${formatCount(PAYLOAD_LIMITS.ratings)} that the other phone lacks, in this order, with the time you last changed each.`;
}

function OutgoingRating({ rating }: { rating: MyRating }) {
  const { library } = useFoyer();
  const movies = useData(data => data.movies);
  const { movieId, title, year, genres, stars } = outgoingRow(rating, movies);
  return (
    <MovieRow
      movie={{ ...(movies.get(movieId) ?? lostMovie(movieId)), title }}
      detail={dotted(year, genres.join(', '))}
      trailing={
        <IconButton
          icon={CircleMinus}
          tone="soft"
          label={`Make ${title} private`}
          onPress={() => library.setShared([movieId], false)}
        />
      }
    >
      <Stars stars={stars} />
      <AppText variant="small" tone="quiet">
        Changed {formatDay(rating.updatedAt)}
      </AppText>
    </MovieRow>
  );
}

const styles = StyleSheet.create({
  summary: { borderBottomWidth: 1, borderColor: palette.line },
});
