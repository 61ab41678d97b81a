import { groupBy, uniqBy } from 'es-toolkit/array';
import type { Data } from '../model/data';
import type { Movie } from '../model/schemas';
import { memoizeWeak } from '../lib/memoize';
import { listOf, type Rows } from '../lib/rows';
import type { MovieName } from './movie';
import { isImdbId, mayBeAlias, titleKey } from './movieId';

/** Every movie the phone knows: the catalogue's facts, else ours, else a peer's. */
export interface MovieResolver {
  get(id: string): Movie | undefined;
  /** Movies of that year with that title or original title, however spelt. */
  named(title: string, year: number | null): Movie[];
  /** The id under which this phone keeps that movie. */
  canonicalId(movie: MovieName): string;
  /** That movie as this phone keeps it, or itself if it is unknown. */
  settled(movie: Movie): Movie;
  /** Each movie once. */
  all(): Movie[];
}

export function createResolver(
  catalogue: Rows<Movie>,
  { movies, peerMovies }: Pick<Data, 'movies' | 'peerMovies'>,
): MovieResolver {
  const layers = [catalogue, movies, peerMovies];
  const get = (id: string) =>
    catalogue.get(id) ?? movies.get(id) ?? peerMovies.get(id);
  const isBestRecord = (movie: Movie) => get(movie.id) === movie;

  function named(title: string, year: number | null) {
    const key = titleKey(title);
    const found = layers.flatMap(layer => titlesOf(layer)(year).get(key) ?? []);
    return uniqBy(found.filter(isBestRecord), movie => movie.id);
  }

  function canonicalId(movie: MovieName): string {
    if (!mayBeAlias(movie.id)) {
      return movie.id;
    }
    // Our own record wins: its title may have been corrected.
    const { title, year } = get(movie.id) ?? movie;
    const ids = named(title, year).map(namesake => namesake.id);
    const imdbIds = ids.filter(isImdbId);
    const id =
      imdbIds.length > 1
        ? movie.id
        : (imdbIds[0] ?? ids.find(mayBeAlias) ?? movie.id);
    // One that was found by its original title may be an alias in turn.
    return id === movie.id ? id : canonicalId(get(id)!);
  }

  return {
    get,
    named,
    canonicalId,
    settled: movie => get(canonicalId(movie)) ?? movie,
    all: () => layers.flatMap(layer => listOf(layer).filter(isBestRecord)),
  };
}

/** Folding is the slow part, so a year's titles wait until it is asked for. */
const titlesOf = memoizeWeak((layer: Rows<Movie>) => {
  const byYear = groupBy(listOf(layer), movie => movie.year ?? 0);
  const folded = new Map<number | null, Map<string, Movie[]>>();
  return (year: number | null) => {
    const titles = folded.get(year) ?? byTitle(byYear[year ?? 0] ?? []);
    folded.set(year, titles);
    return titles;
  };
});

function byTitle(movies: Movie[]) {
  const titles = new Map<string, Movie[]>();
  const add = (title: string, movie: Movie) => {
    const key = titleKey(title);
    titles.set(key, (titles.get(key) ?? []).concat(movie));
  };
  movies.forEach(movie => {
    add(movie.title, movie);
    if (movie.originalTitle) {
      add(movie.originalTitle, movie);
    }
  });
  return titles;
}
