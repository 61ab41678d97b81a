import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { MovieRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Stack } from '../../components/Stack';
import { QueryField } from '../../components/TextField';
import type { Movie } from '../../model/movie';
import { titleAndYear } from '../../movies/movie';
import { MAX_QUERY_CHARS } from '../../movies/search/query';
import { useFoyer } from '../../stores/hooks';
import { createSearchStore } from '../../stores/searchStore';

/** A search for the movie that `movie` really is. It starts from that title. */
export function MoviePicker({
  movie,
  onPick,
}: {
  movie: Movie;
  onPick: (movie: Movie) => void;
}) {
  const foyer = useFoyer();
  // A search of its own, since Movie Search may be open underneath.
  const [search] = useState(() =>
    createSearchStore({ ...foyer, lifetime: new AbortController().signal }),
  );
  const { typed, found, source } = useStore(search.state);
  useEffect(() => {
    search.type(movie.title.slice(0, MAX_QUERY_CHARS));
    search.refresh();
    return search.leave;
  }, [search, movie.title]);
  const query = typed.trim();
  const others = found?.movies.filter(({ id }) => id !== movie.id) ?? [];

  return (
    <>
      <Stack gap="s" padded>
        <AppText variant="small" tone="soft" numberOfLines={3}>
          Which movie is {titleAndYear(movie)}?
        </AppText>
        <QueryField
          label="Title, director or actor"
          value={typed}
          onChangeText={search.type}
          onSubmitEditing={search.refresh}
          maxLength={MAX_QUERY_CHARS}
        />
      </Stack>
      {source === 'unreachable' && (
        <Banner icon={CloudOff} text="Offline – showing saved movies" />
      )}
      {others.length > 0 ? (
        <List
          key={found?.query}
          data={others}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <MovieRow movie={item} onPress={() => onPick(item)} />
          )}
          keyboardDismissMode="on-drag"
        />
      ) : query === '' ? (
        <EmptyState
          icon={Search}
          title="Search for it"
          text="Another title or its director will do."
        />
      ) : found?.query === query ? (
        <EmptyState
          icon={SearchX}
          title="No other movie found"
          text="Try fewer words, another title, or its director."
        />
      ) : (
        <Loading text="Searching…" />
      )}
    </>
  );
}
