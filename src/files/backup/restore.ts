import { pick } from 'es-toolkit/object';
import { v4 as uuid } from 'uuid';
import { listOf, mapRows, rowsBy, type Rows } from '../../lib/rows';
import { mapInSteps, type Task } from '../../lib/task';
import { cleanText } from '../../lib/text';
import { editRatings, type RatingEdit } from '../../library/editRatings';
import type { Data } from '../../model/data';
import type { Movie } from '../../model/movie';
import type { Profile } from '../../model/owner';
import { aliasProblem } from '../../people/alias';
import { peerIdOf } from '../../people/identity';
import { LISTS, type Snapshot } from './format';

/** Whether a restore would replace anything that the owner could miss. */
export const holdsAnything = (data: Data) =>
  LISTS.some(name => data[name].size > 0);

/** The phone's data once a file has replaced it. What is private here stays so. */
export function* restored(
  data: Data,
  snapshot: Snapshot,
  catalogue: Rows<Movie>,
  now: number,
): Task<Data> {
  // An export can be edited, so its text is cleaned and no address is taken from it.
  const safeMovie = (movie: Movie) => ({
    ...movie,
    title: cleanText(movie.title) || movie.id,
    originalTitle: movie.originalTitle && cleanText(movie.originalTitle),
    genres: movie.genres.map(cleanText),
    director: cleanText(movie.director),
    actors: movie.actors.map(cleanText),
    plot: cleanText(movie.plot),
    posterUrl: movie.posterUrl && (catalogue.get(movie.id)?.posterUrl ?? null),
  });
  function* safeMovies(movies: Rows<Movie>) {
    return rowsBy(yield* mapInSteps(listOf(movies), safeMovie), 'id');
  }

  const profile = restoredProfile(data.profile, snapshot);
  const replaced = listOf(data.ratings).filter(
    ({ movieId, updatedAt }) =>
      snapshot.ratings.get(movieId)?.updatedAt !== updatedAt,
  );
  const edits = replaced
    .map(({ movieId }): RatingEdit => ({ movieId, remove: 'deleted' }))
    // The new epoch needs a revision for each, changed or not.
    .concat(
      listOf(snapshot.ratings).map(rating => ({
        ...rating,
        factsChanged: true,
      })),
    );
  const movies = yield* safeMovies(snapshot.movies);
  const named = rowsBy(listOf(movies).concat(listOf(data.movies)), 'id');
  return {
    ...pick(snapshot, LISTS),
    ...(yield* editRatings({ ...data, profile, movies: named }, edits, now)),
    movies,
    peerMovies: yield* safeMovies(snapshot.peerMovies),
    unanswered: mapRows(snapshot.unanswered, row => ({
      ...row,
      movie: safeMovie(row.movie),
    })),
    peers: mapRows(snapshot.peers, peer => ({
      ...peer,
      alias: cleanText(peer.alias),
      ...(peer.nickname && { nickname: cleanText(peer.nickname) }),
    })),
    clubs: mapRows(snapshot.clubs, club => ({
      ...club,
      name: cleanText(club.name),
    })),
    identity: snapshot.identity ?? data.identity,
    log: profile.diagnosticsOptIn ? data.log : new Map(),
  };
}

/** Of each privacy setting, the stricter stays. */
const restoredProfile = (
  mine: Profile,
  { profile, identity, exportedAt }: Snapshot,
): Profile => ({
  ...profile,
  peerId: identity ? peerIdOf(identity) : mine.peerId,
  alias: aliasProblem(profile.alias) ? mine.alias : cleanText(profile.alias),
  defaultShare: profile.defaultShare && mine.defaultShare,
  captureLocation: profile.captureLocation && mine.captureLocation,
  diagnosticsOptIn: profile.diagnosticsOptIn && mine.diagnosticsOptIn,
  mapStyle: profile.mapStyle === 'offline' ? 'offline' : mine.mapStyle,
  lastUpdatedAt: Math.max(profile.lastUpdatedAt, mine.lastUpdatedAt),
  lastRevision: 0,
  epoch: uuid(),
  ...(identity && { backedUpAt: exportedAt }),
});
