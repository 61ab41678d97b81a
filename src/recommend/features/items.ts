import { memoizeWeakTask } from '../../lib/memoize';
import { listOf, type Rows } from '../../lib/rows';
import { eachInSteps, type Task } from '../../lib/task';
import type { Movie } from '../../model/movie';
import { encodeFacets, type Facets } from './facets';
import { acclaimOf, addLabelRow, popularityOf } from './labels';
import { findFirstParts } from './series';
import { SparseMatrix } from './sparseMatrix';

/** Movies and their features. An item is a movie's index in all of these. */
export interface Items {
  movies: readonly Movie[];
  labels: SparseMatrix;
  facets: Facets;
  popularity: Int16Array;
  acclaim: Int16Array;
  /** 0 if unknown. */
  year: Int16Array;
}

export interface CatalogueItems extends Items {
  itemIds: Rows<number>;
  firstParts: Int32Array;
}

/** The slow part of any list, so it is done once for each catalogue. */
export const catalogueItems = memoizeWeakTask(function* (
  catalogue: Rows<Movie>,
): Task<CatalogueItems> {
  const movies = listOf(catalogue);
  const itemIds = new Map<string, number>();
  yield* eachInSteps(movies, ({ id }, item) => itemIds.set(id, item));
  return {
    ...(yield* encodeItems(movies)),
    itemIds,
    firstParts: yield* findFirstParts(movies),
  };
});

/** The items of `base`, followed by `movies`. */
export function* encodeItems(
  movies: readonly Movie[],
  base?: Items,
): Task<Items> {
  const first = base?.movies.length ?? 0;
  function* numbers(valueOf: (movie: Movie) => number, before?: Int16Array) {
    const values = new Int16Array(first + movies.length);
    values.set(before ?? []);
    yield* eachInSteps(movies, (movie, at) => {
      values[first + at] = valueOf(movie);
    });
    return values;
  }

  const labels = new SparseMatrix(movies.length, base?.labels);
  yield* eachInSteps(movies, movie => addLabelRow(labels, movie), 100);
  return {
    movies: base?.movies.concat(movies) ?? movies,
    labels,
    facets: yield* encodeFacets(movies, base?.facets),
    popularity: yield* numbers(popularityOf, base?.popularity),
    acclaim: yield* numbers(acclaimOf, base?.acclaim),
    year: yield* numbers(({ year }) => year ?? 0, base?.year),
  };
}
