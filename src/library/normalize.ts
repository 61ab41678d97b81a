/** What holds of the library after every change, whoever made it. */
import {
  changedKeys,
  draftOf,
  listOf,
  rowsWhere,
  type Rows,
} from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import type { Data, OwnData } from '../model/data';
import type { Movie } from '../model/movie';
import { findJoins } from '../movies/joins';
import { hasSameFacts, hasSameSentFacts, partialMovie } from '../movies/movie';
import { idAgreeingWithName } from '../movies/movieId';
import { createResolver } from '../movies/resolver';
import { seenMovies } from './diary';
import { editRatings } from './editRatings';
import { moveMovies, type Move } from './moveMovies';

/** Gives each movie one id that agrees with its name, and the catalogue's facts. */
export function* joinOwnMovies(
  data: OwnData,
  catalogue: Rows<Movie>,
  now: number,
): Task<OwnData> {
  const uncatalogued = ({ movies }: OwnData) =>
    listOf(movies).filter(({ id }) => !catalogue.has(id));

  // A newer catalogue may have dropped an alias's target. An empty one has not loaded yet.
  const mayExist = (id: string) =>
    catalogue.size === 0 || catalogue.has(id) || data.movies.has(id);
  const movieAliases = rowsWhere(
    data.movieAliases,
    ({ id, movieId }) =>
      !catalogue.has(id) &&
      !data.movieAliases.has(movieId) &&
      mayExist(movieId),
  );
  const known = createResolver(catalogue, {
    movies: data.movies,
    movieAliases,
  });
  const renames = new Map<string, Move>();
  yield* eachInSteps(uncatalogued(data), movie => {
    const agreeing = idAgreeingWithName(movie);
    const id = known.canonicalId(agreeing);
    if (id !== movie.id) {
      renames.set(movie.id, {
        to: { ...movie, id },
        keepsAlias: agreeing === movie.id,
      });
    }
  });
  const renamed = yield* moveMovies({ ...data, movieAliases }, renames, now);

  const joins = new Map<string, Move>();
  (yield* findJoins(uncatalogued(renamed), [catalogue])).forEach((to, id) =>
    joins.set(id, { to, keepsAlias: true }),
  );
  const joined = yield* moveMovies(renamed, joins, now);

  const movies = draftOf(joined.movies);
  yield* eachInSteps(listOf(joined.movies), saved => {
    const listed = catalogue.get(saved.id);
    if (listed && !hasSameFacts(saved, listed)) {
      movies.set(saved.id, partialMovie(listed));
    }
  });
  return { ...joined, movies: movies.rows() };
}

/** Peers must learn a rated movie's corrected facts. */
export function reviseCorrected(before: OwnData, after: OwnData, now: number) {
  const edits = changedKeys(before.movies, after.movies).flatMap(movieId => {
    const [was, is] = [before.movies.get(movieId), after.movies.get(movieId)];
    return was && is && !hasSameSentFacts(was, is)
      ? { movieId, factsChanged: true }
      : [];
  });
  return editRatings(after, edits, now);
}

/** A movie that has left the owner's last list is forgotten, so that no export names it. */
export function forgetUnlisted(before: OwnData, after: Data): Partial<OwnData> {
  const { ratings, watchlist, hidden, diary } = after;
  const movies = draftOf(after.movies);
  const lists = [ratings, watchlist, hidden, seenMovies(diary)];
  changedKeys(before.diary, diary)
    .flatMap(id => before.diary.get(id)?.movieId ?? [])
    .concat(
      changedKeys(before.ratings, ratings),
      changedKeys(before.watchlist, watchlist),
      changedKeys(before.hidden, hidden),
    )
    .filter(id => !lists.some(list => list.has(id)))
    .forEach(movies.delete);

  const gone = new Set(
    changedKeys(before.movies, movies.rows()).filter(id => !movies.get(id)),
  );
  return gone.size === 0
    ? { movies: movies.rows() }
    : {
        movies: movies.rows(),
        importMatches: rowsWhere(
          after.importMatches,
          ({ movieId }) => !gone.has(movieId),
        ),
        // An alias to a movie of the catalogue goes on placing peers' ratings.
        movieAliases: rowsWhere(
          after.movieAliases,
          ({ id, movieId }) =>
            !gone.has(movieId) ||
            (after.peerMovies.has(id) &&
              before.movies.get(movieId)!.fetchedAt !== null),
        ),
      };
}
