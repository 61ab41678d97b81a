import type { Movie } from '../../model/movie';
import { onceResolved } from '../../lib/memoize';
import { eachInSteps, runInSlices } from '../../lib/task';
import type { MovieSource } from '../../ports/MovieSource';
import { findMovies } from '../search/findMovies';
import { createSearchIndex } from '../search/searchIndex';
import { CatalogueMovie } from './row';
import { SHARDS, type Shard } from './shards';

/** The catalogue inside the app: read when first asked, indexed when first searched. */
export function createBundledSource(
  shards: Shard[] = Object.values(SHARDS),
): MovieSource {
  const all = onceResolved(async () => {
    const movies: Movie[] = [];
    const fetchedAt = Date.now();
    for (const shard of shards) {
      const rows = (await shard()).default;
      await runInSlices(
        eachInSteps(rows, row =>
          movies.push(new CatalogueMovie(row, fetchedAt)),
        ),
      );
    }
    return movies;
  });

  const indexed = onceResolved(async () => {
    const index = createSearchIndex();
    await runInSlices(index.add(await all()));
    return index;
  });

  return {
    all,
    get: async id => (await all()).find(movie => movie.id === id) ?? null,
    search: async title => runInSlices(findMovies([await indexed()], title)),
  };
}
