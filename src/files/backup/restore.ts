import { pick } from 'es-toolkit/object';
import { aliasProblem } from '../../people/alias';
import { peerIdOf } from '../../people/identity';
import { nextUpdatedAtForAll } from '../import/apply';
import type { Data } from '../../model/data';
import type { Movie, MyRating, Peer } from '../../model/schemas';
import { listOf, rowsBy, type Rows } from '../../lib/rows';
import { type Task, mapInSteps } from '../../lib/task';
import { cleanText } from '../../lib/text';
import { LISTS, type Snapshot } from './format';

/** Whether a restore would replace anything that the owner could miss. */
export const holdsAnything = (data: Data) =>
  LISTS.some(name => data[name].size > 0);

function* mapRows<Row>(
  rows: Rows<Row>,
  key: keyof Row,
  map: (row: Row) => Row,
): Task<Rows<Row>> {
  return rowsBy(yield* mapInSteps(listOf(rows), map), key);
}

/** The phone's data once a file has replaced it. */
export function* restored(
  data: Data,
  snapshot: Snapshot,
  catalogue: Rows<Movie>,
  now: number,
): Task<Data> {
  const { profile, identity = data.identity } = snapshot;
  const later = nextUpdatedAtForAll(snapshot, nextUpdatedAtForAll(data, now));
  const hasRatedSince =
    data.profile.peerId === profile.peerId &&
    data.profile.lastUpdatedAt > profile.lastUpdatedAt;
  let lastUpdatedAt = Math.max(
    profile.lastUpdatedAt,
    data.profile.lastUpdatedAt,
  );

  // Peers may hold this phone's version of a rating, and must see the file's as later.
  function overMine(rating: MyRating): MyRating {
    const mine = data.ratings.get(rating.movieId);
    if (!mine && !hasRatedSince) {
      return rating;
    }
    const updatedAt =
      mine?.stars === rating.stars
        ? Math.max(mine.updatedAt, rating.updatedAt)
        : later;
    lastUpdatedAt = Math.max(lastUpdatedAt, updatedAt);
    return {
      ...rating,
      updatedAt,
      shared: rating.shared && mine?.shared !== false,
    };
  }

  // An export can be edited, so its text is cleaned and no address is taken from it.
  const safeMovie = (movie: Movie): Movie => ({
    ...movie,
    title: cleanText(movie.title) || movie.id,
    posterUrl: movie.posterUrl && (catalogue.get(movie.id)?.posterUrl ?? null),
  });
  const safePeer = (peer: Peer) => ({ ...peer, alias: cleanText(peer.alias) });

  const ratings = yield* mapRows(snapshot.ratings, 'movieId', overMine);
  return {
    ...pick(snapshot, LISTS),
    ratings,
    movies: yield* mapRows(snapshot.movies, 'id', safeMovie),
    peerMovies: yield* mapRows(snapshot.peerMovies, 'id', safeMovie),
    peers: yield* mapRows(snapshot.peers, 'peerId', safePeer),
    identity,
    profile: {
      ...profile,
      peerId: snapshot.identity ? peerIdOf(identity) : data.profile.peerId,
      alias: aliasProblem(profile.alias)
        ? data.profile.alias
        : cleanText(profile.alias),
      lastUpdatedAt,
    },
    log: profile.diagnosticsOptIn ? data.log : new Map(),
  };
}
