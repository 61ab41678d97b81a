import Eye from 'lucide-react-native/icons/eye';
import { useCallback } from 'react';
import { AppText } from '../../components/AppText';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { ProgressBar } from '../../components/ProgressBar';
import { Inline, Stack } from '../../components/Stack';
import { Stars } from '../../components/Stars';
import { Tag } from '../../components/Tag';
import { spokenStars } from '../../lib/text';
import type { Movie } from '../../model/movie';
import { filmography } from '../../movies/credits';
import type { ScreenProps } from '../../navigation/routes';
import { useData } from '../../stores/hooks';
import { useRecommender } from '../../stores/recommendationHooks';
import { MovieLink } from '../common/MovieLink';
import { PushedScreen } from '../common/Screen';
import { useHasSeen } from '../common/useHasSeen';
import { WatchlistButton } from '../common/WatchlistButton';

export function FilmographyScreen({ route }: ScreenProps<'Filmography'>) {
  const { name } = route.params;
  const hasSeen = useHasSeen();
  const { result: theirs } = useRecommender(
    useCallback(
      ({ catalogue, movies }) => filmography(name, catalogue, movies),
      [name],
    ),
  );
  const seen = theirs?.filter(hasSeen).length ?? 0;
  return (
    <PushedScreen title={name}>
      {theirs ? (
        <List
          data={theirs}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CreditRow movie={item} />}
          ListHeaderComponent={
            <Stack gap="s" padded>
              <AppText variant="strong">{`Seen ${seen} of ${theirs.length}`}</AppText>
              <ProgressBar label="Seen" done={seen / (theirs.length || 1)} />
            </Stack>
          }
        />
      ) : (
        <Loading text="Finding their movies…" />
      )}
    </PushedScreen>
  );
}

function CreditRow({ movie }: { movie: Movie }) {
  const stars = useData(data => data.ratings.get(movie.id)?.stars);
  const seen = useHasSeen()(movie);
  return (
    <MovieLink
      movie={movie}
      spoken={stars ? spokenStars(stars) : seen ? 'Seen' : undefined}
      trailing={!seen && <WatchlistButton movie={movie} />}
    >
      {seen && (
        <Inline>
          {stars ? <Stars stars={stars} /> : <Tag text="Seen" icon={Eye} />}
        </Inline>
      )}
    </MovieLink>
  );
}
