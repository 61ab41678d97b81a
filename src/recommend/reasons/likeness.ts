import type { Movie } from '../../model/movie';
import type { Items } from '../features/items';
import { distanceFrom } from '../features/labels';
import { qualitiesOf, sharedQualities, wordCount } from './qualities';
import type { Favourite, Reason } from './reason';

const NEAREST = 3;
/** Movies further apart than this are not alike, whatever labels they share. */
export const MAX_DISTANCE = 4.5;
const ACCLAIMED = 8;

/** Movies are worth comparing only if they share one of these. */
export const kindsOf = ({ audiences = [], genres }: Movie) =>
  audiences.length > 0 ? (audiences as readonly string[]) : genres;

export const describedAs = (movie: Movie, favourite?: Favourite): Reason => ({
  kind: 'description',
  qualities: qualitiesOf(movie),
  acclaimed: (movie.acclaim ?? 0) >= ACCLAIMED,
  favourite,
});

/** What a movie has in common with each of the nearest favourites. */
export function likenTo(
  { movies, labels }: Items,
  item: number,
  favourites: Favourite[],
): Reason[] {
  const distanceTo = distanceFrom(labels, item);
  const qualities = qualitiesOf(movies[item]!);
  return favourites
    .map(favourite => ({ favourite, distance: distanceTo(favourite.item) }))
    .filter(
      ({ favourite, distance }) =>
        distance <= MAX_DISTANCE && favourite.item !== item,
    )
    .sort((a, b) => a.distance - b.distance)
    .slice(0, NEAREST)
    .flatMap(({ favourite }): Reason[] => {
      const shared = sharedQualities(qualities, qualitiesOf(favourite.movie));
      const ways: Reason[] = [
        describedAs(movies[item]!, favourite),
        { kind: 'similar', shared, favourite },
      ];
      // One word in common is enough to link them, but too little to read.
      return ways.slice(0, wordCount(shared));
    });
}
