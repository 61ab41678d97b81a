import { useEffect, useMemo } from 'react';
import { lostMovie } from '../../movies/movie';
import { useFoyer, useResolver } from '../../stores/hooks';

/** The best facts there are, followed if the movie turns out to have another id. */
export function useMovie(movieId: string) {
  const { movies } = useFoyer();
  const index = useResolver();
  const opened = useMemo(
    () => movies.index().get(movieId) ?? lostMovie(movieId),
    [movies, movieId],
  );
  const movie = index.settled(opened);

  useEffect(() => {
    if (movie.fetchedAt === null) {
      movies.enrich(movie.id);
    }
  }, [movies, movie.id, movie.fetchedAt]);
  return movie;
}
