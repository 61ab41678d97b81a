import { meanBy } from 'es-toolkit/math';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Stack } from '../../components/Stack';
import { Stars } from '../../components/Stars';
import { counted, dotted, spokenStars } from '../../lib/text';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { nameOf } from '../../people/alias';
import { peerOpinions } from '../../people/peerOpinions';
import { useCollectedReady, useData, useFoyer } from '../../stores/hooks';
import { PushedScreen } from '../common/Screen';
import { DiaryCard } from './DiaryCard';
import { MoreLikeThis } from './MoreLikeThis';
import { MovieFacts } from './MovieFacts';
import { MyRatingCard } from './MyRatingCard';
import { SameMovieLink } from './SameMovieLink';
import { Prediction } from './Prediction';
import { useMovie } from './useMovie';

export function MovieDetailScreen({ route }: ScreenProps<'MovieDetail'>) {
  const navigation = useAppNavigation();
  const { library } = useFoyer();
  const movie = useMovie(route.params.movieId);
  const saved = useData(data => data.watchlist.has(movie.id));
  const peers = useData(data => data.peers);
  const peerRatings = useData(data => data.peerRatings);
  const opinions = useMemo(
    () => peerOpinions({ peers, peerRatings }, movie.id),
    [peers, peerRatings, movie.id],
  );
  const none = useCollectedReady() ? 'No peer ratings yet' : 'Reading…';
  const average = meanBy(opinions, opinion => opinion.stars).toFixed(1);

  return (
    <PushedScreen
      title="Movie"
      action={
        movie.fetchedAt === null && (
          <IconButton
            icon={Pencil}
            label="Correct this movie"
            onPress={() =>
              navigation.navigate('MovieForm', { movieId: movie.id })
            }
          />
        )
      }
    >
      <List
        data={opinions}
        keyExtractor={({ peer }) => peer.peerId}
        ListHeaderComponent={
          <Stack gap="l" padded>
            <MovieFacts movie={movie} />
            <Prediction movieId={movie.id} />
            <MyRatingCard movie={movie} />
            <Button
              label={saved ? 'Remove from watchlist' : 'Add to watchlist'}
              icon={saved ? BookmarkCheck : BookmarkPlus}
              variant={saved ? 'neutral' : 'outlined'}
              onPress={() =>
                saved
                  ? library.removeFromWatchlist(movie)
                  : library.addToWatchlist(movie)
              }
            />
            {movie.fetchedAt === null && <SameMovieLink movieId={movie.id} />}
            <DiaryCard movie={movie} />
            <Section title="People you met">
              <AppText tone={opinions.length > 0 ? 'text' : 'soft'}>
                {opinions.length > 0
                  ? dotted(
                      counted(opinions.length, 'peer rating'),
                      `average ${average}`,
                    )
                  : none}
              </AppText>
            </Section>
          </Stack>
        }
        ListFooterComponent={<MoreLikeThis movieId={movie.id} />}
        renderItem={({ item: { peer, stars } }) => (
          <ListRow
            picture={<PixelAvatar peerId={peer.peerId} />}
            title={nameOf(peer)}
            spoken={spokenStars(stars)}
            onPress={() =>
              navigation.navigate('PeerDetail', { peerId: peer.peerId })
            }
          >
            <Stars stars={stars} />
          </ListRow>
        )}
      />
    </PushedScreen>
  );
}
