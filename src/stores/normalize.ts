import { changedKeys, type Rows } from '../lib/rows';
import type { Task } from '../lib/task';
import {
  forgetUnlisted,
  joinOwnMovies,
  reviseCorrected,
} from '../library/normalize';
import type { Data } from '../model/data';
import type { Movie } from '../model/movie';
import { hasSameFacts } from '../movies/movie';
import { joinPeerMovies } from '../people/peerMovies';

/** Every change goes through this before it is written, so no caller has to remember it. */
export function* normalize(
  before: Data,
  edited: Data,
  catalogue: { movies: Rows<Movie>; isNew: boolean },
  now: number,
): Task<Data> {
  const data = { ...edited, ...forgetUnlisted(before, edited) };
  // Saving or dropping one of the catalogue's own movies can join nothing.
  const mayJoin =
    catalogue.isNew ||
    data.movieAliases !== before.movieAliases ||
    changedKeys(before.movies, data.movies).some(id => {
      const [saved, listed] = [data.movies.get(id), catalogue.movies.get(id)];
      return !listed || (saved && !hasSameFacts(saved, listed));
    });
  if (mayJoin) {
    Object.assign(data, yield* joinOwnMovies(data, catalogue.movies, now));
    Object.assign(data, yield* reviseCorrected(before, data, now));
  }
  if (mayJoin || data.peerMovies !== before.peerMovies) {
    Object.assign(data, yield* joinPeerMovies(data, catalogue.movies));
  }
  return data;
}
