import { seenMovies } from '../../library/diary';
import type { Movie } from '../../model/movie';
import { useData } from '../../stores/hooks';

/** Whether the owner has rated a movie, or has it in their diary. */
export function useHasSeen() {
  const ratings = useData(data => data.ratings);
  const seen = useData(data => seenMovies(data.diary));
  return ({ id }: Movie) => ratings.has(id) || seen.has(id);
}
