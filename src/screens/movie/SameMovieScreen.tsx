import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { spokenStars } from '../../lib/text';
import { laterGiven } from '../../library/ratingRules';
import type { MyRating } from '../../model/library';
import type { Movie } from '../../model/movie';
import { titleAndYear } from '../../movies/movie';
import { useGoBack, type ScreenProps } from '../../navigation/routes';
import { useData, useFoyer, useResolver } from '../../stores/hooks';
import { MoviePicker } from '../common/MoviePicker';
import { PushedScreen } from '../common/Screen';

export function SameMovieScreen({ route }: ScreenProps<'SameMovie'>) {
  const goBack = useGoBack();
  const { search } = useFoyer();
  const resolver = useResolver();
  // Once joined, its id means the other movie.
  const [movie] = useState(() => resolver.get(route.params.movieId));
  const [asked, setAsked] = useState<Movie | null>(null);
  const ratings = useData(data => data.ratings);
  const mine = ratings.get(movie.id);
  const met = asked && ratings.get(asked.id);

  async function join(target: Movie) {
    setAsked(null);
    const { kind } = await search.joinMovies(movie, target);
    if (kind === 'open') {
      goBack();
    }
  }

  return (
    <PushedScreen title="Same movie as…">
      <MoviePicker
        movie={movie}
        onPick={target =>
          mine && ratings.has(target.id) ? setAsked(target) : join(target)
        }
      />
      {mine && met && (
        <Dialog
          icon={Merge}
          title="You rated both"
          text={`You gave ${titleAndYear(movie)} ${spokenStars(mine.stars)}, and ${titleAndYear(asked)} ${spokenStars(met.stars)}. ${whatStays(mine, met)}`}
          confirm={{ label: 'Join them', onPress: () => join(asked) }}
          onDismiss={() => setAsked(null)}
          insistent
        />
      )}
    </PushedScreen>
  );
}

const whatStays = (a: MyRating, b: MyRating) =>
  `As one movie it keeps the later, ${spokenStars(laterGiven(a, b).stars)}, and is ${a.shared && b.shared ? 'shared' : 'private'}.`;
