import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';
import { Page, PushedScreen } from '../common/Screen';
import { DiaryCard } from './DiaryCard';
import { MoreLikeThis } from './MoreLikeThis';
import { MovieFacts } from './MovieFacts';
import { MyRatingCard } from './MyRatingCard';
import { PeopleOpinions } from './PeopleOpinions';
import { SameMovieLink } from './SameMovieLink';
import { Prediction } from './Prediction';
import { useMovie } from './useMovie';

export function MovieDetailScreen({ route }: ScreenProps<'MovieDetail'>) {
  const navigation = useAppNavigation();
  const { library } = useFoyer();
  const movie = useMovie(route.params.movieId);
  const saved = useData(data => data.watchlist.has(movie.id));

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
      <Page>
        <Stack gap="m">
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
        </Stack>
        <DiaryCard movie={movie} />
        <PeopleOpinions movieId={movie.id} />
        <MoreLikeThis movieId={movie.id} />
      </Page>
    </PushedScreen>
  );
}
