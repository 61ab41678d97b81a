import { useStore } from 'zustand';
import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Poster } from '../../components/poster/Poster';
import { Inline, Stack } from '../../components/Stack';
import { TickBox } from '../../components/TickBox';
import { useTicked } from '../../components/useTicked';
import { counted, dotted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { nameOf } from '../../people/alias';
import { tally } from '../../recommend/vote';
import { useData, useFoyer, useResolver } from '../../stores/hooks';
import { MovieLink } from '../common/MovieLink';
import { formatRuntime } from '../common/movieWords';
import { Page, PushedScreen } from '../common/Screen';
import { WatchlistButton } from '../common/WatchlistButton';

export function Vote() {
  const { guests, ballots } = useStore(useFoyer().together.state);
  const turn = ballots.length;
  return turn > guests.length ? (
    <Result />
  ) : (
    <BallotPaper key={turn} turn={turn} />
  );
}

function BallotPaper({ turn }: { turn: number }) {
  const { state, vote } = useFoyer().together;
  const { guests, shortlist } = useStore(state);
  const movies = shortlist.map(useResolver().get);
  const voter = useData(
    data => data.peers.get(guests[turn - 1] ?? '') ?? data.profile,
  );
  const [ticked, toggle] = useTicked();
  return (
    <PushedScreen
      title={`Vote ${turn + 1} of ${guests.length + 1}`}
      footer={
        <Button
          label={ticked.length > 0 ? 'Cast my vote' : 'Skip my vote'}
          variant={ticked.length > 0 ? 'filled' : 'neutral'}
          spoken={`${ticked.length > 0 ? 'Cast' : 'Skip'} my vote, ${nameOf(voter)}`}
          onPress={() => vote(turn, ticked)}
        />
      }
    >
      <Page>
        <Inline gap="m">
          <PixelAvatar peerId={voter.peerId} size={48} />
          <Stack fill>
            <Announced variant="title">
              {turn === 0
                ? 'You vote first'
                : `Pass the phone to ${nameOf(voter)}`}
            </Announced>
            <AppText variant="small" tone="soft">
              Tick all that you would watch. Only the totals are shown.
            </AppText>
          </Stack>
        </Inline>
        <Stack gap="m">
          {movies.map(movie => (
            <TickBox
              key={movie.id}
              label={movie.title}
              detail={dotted(movie.year, formatRuntime(movie.runtime))}
              picture={<Poster movie={movie} width={44} />}
              ticked={ticked.includes(movie.id)}
              onChange={() => toggle(movie.id)}
            />
          ))}
        </Stack>
      </Page>
    </PushedScreen>
  );
}

function Result() {
  const navigation = useAppNavigation();
  const { state, clearBallots } = useFoyer().together;
  const { shortlist, ballots } = useStore(state);
  const resolver = useResolver();
  const totals = tally(shortlist, ballots);
  const winners = totals.filter(({ votes }) => votes === totals[0]!.votes);
  const undecided = totals[0]?.votes ? 'It is a tie' : 'Nobody voted';
  return (
    <PushedScreen
      title="The votes are in"
      footer={
        <Inline wrap>
          <Button
            label="Vote again"
            variant="neutral"
            grow
            onPress={clearBallots}
          />
          <Button label="Done" grow onPress={() => navigation.popTo('Tabs')} />
        </Inline>
      }
    >
      <List
        data={totals}
        keyExtractor={({ movieId }) => movieId}
        ListHeaderComponent={
          <Stack gap="xs" padded>
            <AppText variant="small" tone="gold">
              {winners.length > 1 ? undecided : "Tonight's movie"}
            </AppText>
            <Announced variant="display">
              {winners
                .map(({ movieId }) => resolver.get(movieId).title)
                .join(' or ')}
            </Announced>
          </Stack>
        }
        renderItem={({ item: { movieId, votes } }) => (
          <MovieLink
            movie={resolver.get(movieId)}
            detail={`${counted(votes, 'vote')} of ${ballots.length}`}
            trailing={<WatchlistButton movie={resolver.get(movieId)} />}
          />
        )}
      />
    </PushedScreen>
  );
}
