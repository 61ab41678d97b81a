import type { Data } from '../../model/data';
import type { Movie } from '../../model/movie';
import { listOf, type Rows } from '../../lib/rows';
import type { Task } from '../../lib/task';
import type { MovieResolver } from '../resolver';
import { findMovies } from './findMovies';
import { createSearchIndex } from './searchIndex';

type Saved = Pick<Data, 'movies' | 'peerMovies'>;

const STRIDE = 512;

/** Searches the movies in storage: the owner's, imported ones and peers'. */
export function createSavedSearch() {
  // The index only grows. Records that have since been replaced are passed over.
  const savedIndex = createSearchIndex();
  const indexed = new WeakSet<Rows<Movie> | Movie>();

  function* catchUp(collection: Rows<Movie>): Task<void> {
    const movies = indexed.has(collection) ? [] : listOf(collection);
    for (let at = 0; at < movies.length; at += STRIDE) {
      const fresh = movies
        .slice(at, at + STRIDE)
        .filter(movie => !indexed.has(movie));
      yield* savedIndex.add(fresh);
      fresh.forEach(movie => indexed.add(movie));
      yield;
    }
    indexed.add(collection);
  }

  /** Ranks saved movies in one list with the source's answer, if there is one. */
  return function* search(
    query: string,
    saved: Saved,
    known: MovieResolver,
    answer: Movie[] | null,
  ): Task<Movie[]> {
    yield* catchUp(saved.movies);
    yield* catchUp(saved.peerMovies);
    const answerIndex = createSearchIndex();
    yield* answerIndex.add(answer ?? []);

    const answered = new Set(answer);
    const bestRecord = (id: string) =>
      answer
        ? known.find(id)
        : (saved.movies.get(id) ?? saved.peerMovies.get(id));
    const ranked = yield* findMovies(query, {
      indexes: [answerIndex, savedIndex],
      wanted: movie => answered.has(movie) || bestRecord(movie.id) === movie,
    });
    // A source may have reasons for a match that cannot be seen from here.
    return known.resolveAll(ranked.concat(answer ?? []));
  };
}
