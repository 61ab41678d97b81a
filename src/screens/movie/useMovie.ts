import { useEffect, useState } from 'react';
import { useFoyer, useResolver } from '../../stores/hooks';

/** The best facts there are. The last ones stay if the movie leaves the phone while it is open. */
export function useMovie(movieId: string) {
  const { movies } = useFoyer();
  const resolver = useResolver();
  const [last, setLast] = useState(() => resolver.get(movieId));
  const movie = resolver.find(movieId) ?? last;
  if (movie !== last) {
    setLast(movie);
  }

  useEffect(() => {
    if (movie.fetchedAt === null) {
      movies.enrich(movie.id);
    }
  }, [movies, movie.id, movie.fetchedAt]);
  return movie;
}
