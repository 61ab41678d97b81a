/** Which of this phone's movies each of a peer's ids means. */
import { uniq } from 'es-toolkit/array';
import { memoizeWeakTask } from '../lib/memoize';
import { changedKeys, draftOf, listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Data } from '../model/data';
import type { Movie, MovieAlias } from '../model/movie';
import { findJoins } from '../movies/joins';
import { ownResolver } from '../movies/resolver';
import {
  heldAsOne,
  localIdOf,
  sentIdOf,
  underLocalId,
  versionsOf,
} from './heldRating';

/**
 * Works the aliases out afresh, and moves peers' ratings to match. So a peer's
 * word never changes the owner's movie, and a correction or a larger catalogue
 * can part two ids again.
 */
export function* joinPeerMovies(
  data: Data,
  catalogue: Rows<Movie>,
): Task<Pick<Data, 'peerMovieAliases' | 'peerRatings'>> {
  const { peerMovies, movies, movieAliases, peerMovieAliases: before } = data;
  const targets = yield* findTargets(
    peerMovies,
    catalogue,
    movies,
    movieAliases,
  );
  const aliases = draftOf(before);
  before.forEach((_, id) => targets.has(id) || aliases.delete(id));
  targets.forEach(({ id: movieId }, id) => {
    if (localIdOf(before, id) !== movieId) {
      aliases.set(id, { id, movieId });
    }
  });
  return {
    peerMovieAliases: aliases.rows(),
    peerRatings: yield* moveRatings(data, aliases.rows()),
  };
}

/** By a peer's id, the movie that has another id here. A merge and its commit both ask. */
const findTargets = memoizeWeakTask(function* (
  peerMovies: Rows<Movie>,
  catalogue: Rows<Movie>,
  movies: Data['movies'],
  movieAliases: Rows<MovieAlias>,
): Task<Rows<Movie>> {
  const own = ownResolver(catalogue, { movies, movieAliases });
  const targets = new Map<string, Movie>();
  const unknown: Movie[] = [];
  yield* eachInSteps(listOf(peerMovies), movie => {
    const known = own.find(movie.id);
    if (!known) {
      unknown.push(movie);
    } else if (known.id !== movie.id) {
      targets.set(movie.id, known);
    }
  });
  const joins = yield* findJoins(unknown, [catalogue, movies]);
  joins.forEach((target, id) => targets.set(id, target));
  return targets;
});

function* moveRatings(
  { peerRatings, peerMovieAliases: before }: Data,
  aliases: Rows<MovieAlias>,
): Task<Data['peerRatings']> {
  const oldIds = uniq(
    changedKeys(before, aliases).map(id => localIdOf(before, id)),
  );
  if (oldIds.length === 0) {
    return peerRatings;
  }
  const moved = draftOf(peerRatings);
  for (const [peerId, held] of peerRatings) {
    const ratings = draftOf(held);
    oldIds.forEach(ratings.delete);
    oldIds
      .flatMap(id => versionsOf(held.get(id)))
      .forEach(old => {
        const rating = underLocalId(old, aliases, sentIdOf(old));
        const versions = versionsOf(ratings.get(rating.movieId))
          .concat(rating)
          .sort((a, b) => b.peerUpdatedAt - a.peerUpdatedAt);
        ratings.put(rating.movieId, heldAsOne(versions));
      });
    moved.set(peerId, ratings.rows());
    yield;
  }
  return moved.rows();
}
