import { useCallback } from 'react';
import { dotted } from '../../lib/text';
import { similarMovies } from '../../recommend/aboutMovie';
import { useRecommender } from '../../stores/recommendationHooks';
import { PosterStrip } from '../common/PosterStrip';
import { useHasSeen } from '../common/useHasSeen';

export function MoreLikeThis({ movieId }: { movieId: string }) {
  const hasSeen = useHasSeen();
  const { result: movies = [] } = useRecommender(
    useCallback(sources => similarMovies(sources, movieId), [movieId]),
  );
  return (
    movies.length > 0 && (
      <PosterStrip
        title="More like this"
        movies={movies}
        captionOf={movie => dotted(movie.year, hasSeen(movie) && 'seen')}
      />
    )
  );
}
