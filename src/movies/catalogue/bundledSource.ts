import type { Movie } from '../../model/movie';
import { onceResolved } from '../../lib/memoize';
import { eachInSteps, runInSlices, yieldThread } from '../../lib/task';
import type { MovieSource } from '../../ports/MovieSource';
import { findMovies } from '../search/findMovies';
import { createSearchIndex } from '../search/searchIndex';
import { perScript } from '../titleIndex';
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
      rows.forEach(row => movies.push(new CatalogueMovie(row, fetchedAt)));
      // In a release bundle `import()` settles at once, and would let no tap in.
      await yieldThread();
    }
    return movies;
  });

  const byId = onceResolved(async () => {
    const movies = new Map<string, Movie>();
    await runInSlices(
      eachInSteps(await all(), movie => movies.set(movie.id, movie)),
    );
    return movies;
  });

  const indexedFor = perScript(isInScript =>
    onceResolved(async () => {
      const index = createSearchIndex(isInScript);
      await runInSlices(index.add(await all()));
      return index;
    }),
  );

  return {
    all,
    get: async id => (await byId()).get(id) ?? null,
    search: async query =>
      runInSlices(findMovies(query, { indexes: [await indexedFor(query)()] })),
  };
}
