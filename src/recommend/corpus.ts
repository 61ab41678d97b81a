import type { Data } from '../model/data';
import type { Movie } from '../model/movie';
import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import { createResolver, type MovieResolver } from '../movies/resolver';
import { tabulate, type PeerRater, type RatingTable } from './ratingTable';
import { tabulateTraits, type TraitTable } from './traits';

/** All that recommendations are made from. */
export type Sources = Pick<
  Data,
  | 'ratings'
  | 'hidden'
  | 'diary'
  | 'movies'
  | 'movieAliases'
  | 'peerMovieAliases'
  | 'peers'
  | 'peerRatings'
  | 'peerMovies'
> & { catalogue: Rows<Movie> };

/** The sources, in the form that the algorithms compute on. */
export interface Corpus extends TraitTable {
  table: RatingTable;
  /** By column: the table's movies, then those that nobody has rated. */
  movies: readonly Movie[];
  index: MovieResolver;
  aliasOf(peer: PeerRater): string;
  /** How many peers have rated a movie. */
  raters(column: number): number;
  /** The average of their stars. NaN if there are none. */
  average(column: number): number;
}

export function* gather(sources: Sources): Task<Corpus> {
  const table = yield* tabulate(sources);
  const index = createResolver(sources.catalogue, sources);
  const movies: Movie[] = [];
  yield* eachInSteps(table.movieIds, id => movies.push(index.get(id)));
  for (const known of [sources.catalogue, sources.movies]) {
    yield* eachInSteps(listOf(known), movie => {
      if (!table.columnOf.has(movie.id) && index.get(movie.id) === movie) {
        movies.push(movie);
      }
    });
  }
  const raters = (column: number) => table.raterCounts[column] ?? 0;
  return {
    ...(yield* tabulateTraits(movies)),
    table,
    movies,
    index,
    aliasOf: ({ peerId }) => sources.peers.get(peerId)?.alias ?? 'Someone',
    raters,
    average: column => (table.starTotals[column] ?? 0) / raters(column),
  };
}
