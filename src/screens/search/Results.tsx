import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { MovieRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Inline, Stack } from '../../components/Stack';
import { Stars } from '../../components/Stars';
import { Tag } from '../../components/Tag';
import type { Movie } from '../../model/movie';
import { spokenStars } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { MAX_RESULTS } from '../../movies/search/findMovies';
import { useData } from '../../stores/hooks';

export function Results({
  query,
  movies,
  outdated,
}: {
  query: string;
  movies: Movie[];
  /** Something else has been typed since. */
  outdated: boolean;
}) {
  const navigation = useAppNavigation();
  const add = {
    label: 'Add a movie',
    icon: Plus,
    onPress: () => navigation.navigate('MovieForm', { title: query }),
  };
  if (movies.length === 0) {
    return outdated ? (
      <Loading text="Searching…" />
    ) : (
      <EmptyState
        icon={SearchX}
        title="No movies found"
        text="Try fewer words, or add it yourself. A title and a year are enough."
      >
        <Button {...add} />
      </EmptyState>
    );
  }
  return (
    <List
      data={movies}
      keyExtractor={movie => movie.id}
      renderItem={({ item }) => <ResultRow movie={item} />}
      keyboardDismissMode="on-drag"
      ListFooterComponent={
        <Stack gap="m" padded>
          <AppText variant="small" tone="soft" centered>
            {movies.length < MAX_RESULTS
              ? 'Not the one you mean?'
              : 'Not here? Type more of the title, or its year.'}
          </AppText>
          <Button {...add} variant="outlined" />
        </Stack>
      }
    />
  );
}

const ResultRow = memo(function ResultRowOf({ movie }: { movie: Movie }) {
  const navigation = useAppNavigation();
  const stars = useData(data => data.ratings.get(movie.id)?.stars);
  const saved = useData(data => data.watchlist.has(movie.id));
  return (
    <MovieRow
      movie={movie}
      spoken={[stars && spokenStars(stars), saved && 'on your watchlist']
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('MovieDetail', { movieId: movie.id })}
    >
      {(stars !== undefined || saved) && (
        <Inline wrap>
          {stars !== undefined && <Stars stars={stars} />}
          {saved && <Tag icon={Bookmark} text="On watchlist" tone="gold" />}
        </Inline>
      )}
    </MovieRow>
  );
});
