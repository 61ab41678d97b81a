import { changedKeys, listOf, type Rows } from '../../lib/rows';
import { eachInSteps, type Task } from '../../lib/task';
import {
  forgetUnlisted,
  joinOwnMovies,
  reviseCorrected,
} from '../../library/normalize';
import type { Data } from '../../model/data';
import type { Movie } from '../../model/movie';
import { couldJoinAny } from '../../movies/joinable';
import { hasSameFacts, hasSameSentFacts } from '../../movies/movie';
import { idAgreeingWithName } from '../../movies/movieId';
import { byYear } from '../../movies/titleIndex';
import { joinPeerMovies } from '../../people/peerMovies';

/** Every change goes through this before it is written, so no caller has to remember it. */
export function* normalize(
  before: Data,
  edited: Data,
  catalogue: { movies: Rows<Movie>; isNew: boolean },
  now: number,
): Task<Data> {
  const data = { ...edited, ...forgetUnlisted(before, edited) };
  const mayJoin =
    catalogue.isNew ||
    data.movieAliases !== before.movieAliases ||
    (yield* changesIdentities(before, data, catalogue.movies));
  if (mayJoin) {
    Object.assign(data, yield* joinOwnMovies(data, catalogue.movies, now));
    Object.assign(data, yield* reviseCorrected(before, data, now));
  }
  if (mayJoin || data.peerMovies !== before.peerMovies) {
    Object.assign(data, yield* joinPeerMovies(data, catalogue.movies));
  }
  if (catalogue.isNew) {
    // Now, rather than under the first tap that needs them.
    yield* byYear(catalogue.movies);
    yield* byYear(data.peerMovies);
  }
  return data;
}

/**
 * Joining reads every stored movie, which a tap must not wait for. It is not
 * needed after saving or dropping one of the catalogue's own movies, or after
 * saving one that nothing else could be.
 */
function* changesIdentities(
  before: Data,
  data: Data,
  catalogue: Rows<Movie>,
): Task<boolean> {
  const unlisted: string[] = [];
  yield* eachInSteps(changedKeys(before.movies, data.movies), key => {
    const saved = data.movies.get(key);
    const listed = catalogue.get(key);
    if (!listed || (saved && !hasSameFacts(saved, listed))) {
      unlisted.push(key);
    }
  });
  const id = unlisted[0];
  if (!id) {
    return false;
  }
  const added =
    unlisted.length === 1 && !before.movies.has(id) && data.movies.get(id);
  if (
    !added ||
    idAgreeingWithName(added) !== id ||
    !hasSameSentFacts(added, data.peerMovies.get(id) ?? added) ||
    listOf(data.movieAliases).some(alias =>
      [alias.id, alias.movieId].includes(id),
    )
  ) {
    return true;
  }
  const { year } = added;
  const saved = (yield* byYear(data.peerMovies)).get(year)?.slice() ?? [];
  // These change with every movie saved, so an index of them would never be used twice.
  data.movies.forEach(own => own.year === year && saved.push(own));
  return couldJoinAny(
    added,
    saved
      .filter(movie => !catalogue.has(movie.id))
      .concat((yield* byYear(catalogue)).get(year) ?? []),
  );
}
