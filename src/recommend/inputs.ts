import { hashOf } from '../lib/random';
import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Data } from '../model/data';
import type { Movie } from '../model/movie';
import { nameOf } from '../people/alias';

export const INPUTS = [
  'ratings',
  'watchlist',
  'hidden',
  'diary',
  'movies',
  'peers',
  'peerRatings',
  'peerMovies',
] as const;

type Inputs = Pick<Data, (typeof INPUTS)[number]>;

/** All that recommendations are made from. */
export type Sources = Inputs & { catalogue: Rows<Movie> };

/**
 * A digest that changes when a list would be wrong. It is made of sums, so the
 * order of the rows does not matter. Saving a pick leaves its list current.
 */
export function* digestInputs(data: Inputs): Task<string> {
  let sum = 0;
  const add = (text: string) => (sum = (sum + hashOf(text)) >>> 0);

  yield* eachInSteps(listOf(data.ratings), ({ movieId, stars }) =>
    add(`${stars} ${movieId}`),
  );
  yield* eachInSteps(listOf(data.hidden), ({ movieId }) => add(movieId));
  yield* eachInSteps(listOf(data.diary), ({ movieId }) => add(movieId));
  yield* eachInSteps(listOf(data.movies), movie => {
    if (movie.fetchedAt === null && data.ratings.has(movie.id)) {
      const { title, year, genres, director, actors } = movie;
      add([title, year, genres, director, actors].join());
    }
  });
  for (const [peerId, theirs] of data.peerRatings) {
    add(`${versionOf(theirs)} ${peerId} ${nameOf(data.peers.get(peerId))}`);
    yield;
  }
  return sum.toString(36);
}

/** Hashing every id would take longer than the list does. Any change moves a time. */
function versionOf(ratings: Rows<{ stars: number; peerUpdatedAt: number }>) {
  let times = 0;
  let stars = 0;
  ratings.forEach(rating => {
    times += rating.peerUpdatedAt >>> 0;
    stars += rating.stars;
  });
  return `${ratings.size} ${times} ${stars}`;
}
