import { listOf } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Data } from '../model/data';
import type { Movie } from '../model/movie';
import { highestFirst, shrunk, type Watched } from './taste';

interface Difference {
  movie: Movie;
  stars: number;
  theirMean: number;
  people: number;
}

const LEAST_DIFFERENCE = 1;

/** The movies on which the owner is furthest from the mean of the people they met. */
export function* differencesFrom(
  peerRatings: Data['peerRatings'],
  watched: readonly Watched[],
): Task<Difference[]> {
  const found = new Map<string, Difference>();
  yield* eachInSteps(
    watched,
    ({ movie, stars }) =>
      stars && found.set(movie.id, { movie, stars, theirMean: 0, people: 0 }),
  );
  yield* eachInSteps(
    listOf(peerRatings),
    theirs =>
      theirs.forEach(({ stars }, movieId) => {
        const one = found.get(movieId);
        if (one) {
          one.theirMean += (stars - one.theirMean) / ++one.people;
        }
      }),
    1,
  );
  const gap = ({ stars, theirMean }: Difference) => Math.abs(stars - theirMean);
  return yield* highestFirst(
    listOf(found).filter(one => one.people > 0 && gap(one) >= LEAST_DIFFERENCE),
    one => Math.round(100 * shrunk(gap(one), one.people)),
  );
}
