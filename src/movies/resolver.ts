import { uniqBy } from 'es-toolkit/array';
import { changedKeys, type Rows } from '../lib/rows';
import type { Data } from '../model/data';
import type { Movie } from '../model/movie';
import { lostMovie } from './movie';

export type SavedMovies = Pick<Data, 'movies' | 'movieAliases'> &
  Partial<Pick<Data, 'peerMovies' | 'peerMovieAliases'>>;

export type MovieResolver = ReturnType<typeof createResolver>;

/** From any id of a movie to its best facts: the catalogue's, else ours, else a peer's. */
export function createResolver(
  catalogue: Rows<Movie>,
  { movies, movieAliases, peerMovies, peerMovieAliases }: SavedMovies,
) {
  const canonicalId = (id: string) =>
    (movieAliases.get(id) ?? peerMovieAliases?.get(id))?.movieId ?? id;
  const recordOf = (id: string): Movie | undefined =>
    catalogue.get(id) ?? movies.get(id) ?? peerMovies?.get(id);
  const find = (id: string) => recordOf(canonicalId(id)) ?? recordOf(id);
  const resolve = (movie: Movie) => find(movie.id) ?? movie;

  return {
    sources: [catalogue, movies, movieAliases, peerMovies, peerMovieAliases],
    /** The id under which this phone keeps that movie. */
    canonicalId,
    find,
    get: (id: string): Movie => find(id) ?? lostMovie(id),
    /** That movie as this phone knows it, or itself if it is unknown. */
    resolve,
    /** Each movie once, even if it is listed under two ids. */
    resolveAll: (list: readonly Movie[]) =>
      uniqBy(list.map(resolve), ({ id }) => id),
  };
}

/** For wherever a peer's word must not count. */
export const ownResolver = (
  catalogue: Rows<Movie>,
  { movies, movieAliases }: SavedMovies,
) => createResolver(catalogue, { movies, movieAliases });

/** The ids whose records or aliases differ between two resolvers. */
export const changedMovies = (before: MovieResolver, after: MovieResolver) =>
  after.sources.flatMap((rows, at) =>
    changedKeys<unknown>(before.sources[at] ?? new Map(), rows ?? new Map()),
  );
