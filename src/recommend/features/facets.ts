import { eachInSteps, type Task } from '../../lib/task';
import type { Movie } from '../../model/movie';
import { directorsOf } from '../../movies/credits';
import { SparseMatrix } from './sparseMatrix';

/** A one-hot encoding: each item has a 1 for each of its names. */
export interface Facet {
  matrix: SparseMatrix;
  width: number;
  /** Only the names that its base, if it has one, lacks. */
  ids: ReadonlyMap<string, number>;
}

const NAMES_OF = {
  genre: movie => movie.genres,
  director: directorsOf,
  actor: movie => movie.actors,
  audience: movie => movie.audiences ?? [],
  language: ({ language }) => (language ? [language] : []),
} satisfies Record<string, (movie: Movie) => readonly string[]>;

export type FacetName = keyof typeof NAMES_OF;
export type Facets = Record<FacetName, Facet>;

export function* encodeFacets(
  movies: readonly Movie[],
  base?: Facets,
): Task<Facets> {
  const facets = {} as Facets;
  for (const name of Object.keys(NAMES_OF) as FacetName[]) {
    facets[name] = yield* encode(movies, NAMES_OF[name], base?.[name]);
  }
  return facets;
}

function* encode(
  movies: readonly Movie[],
  namesOf: (movie: Movie) => readonly string[],
  base?: Facet,
): Task<Facet> {
  const matrix = new SparseMatrix(movies.length, base?.matrix);
  const ids = new Map<string, number>();
  let width = base?.width ?? 0;
  yield* eachInSteps(movies, movie => {
    const names = namesOf(movie);
    for (let at = 0; at < names.length; at++) {
      const name = names[at]!;
      let id = base?.ids.get(name) ?? ids.get(name);
      if (id === undefined) {
        ids.set(name, (id = width++));
      }
      if (at === 0 || names.indexOf(name) === at) {
        matrix.put(id, 1);
      }
    }
    matrix.endRow();
  });
  return { matrix, width, ids };
}
