import { createStore } from 'zustand/vanilla';
import { copyOf, withRow, type Rows } from '../../lib/rows';
import { eachInSteps, runInSlices } from '../../lib/task';
import type { Movie } from '../../model/movie';
import { createResolver } from '../../movies/resolver';
import type { Ports } from '../../ports';
import type { DataStore } from './dataStore';

/** What the movie source has told this phone since it started. */
export function createMovieStore({ movieSource }: Ports, data: DataStore) {
  const state = createStore(() => ({ catalogue: new Map() as Rows<Movie> }));
  const catalogue = () => state.getState().catalogue;
  let loading: Promise<boolean> | null = null;

  function learn(movies: Rows<Movie>) {
    state.setState({ catalogue: movies });
    return data.adoptCatalogue(movies);
  }

  async function load() {
    const listed = await movieSource.all().catch(() => null);
    const movies = copyOf(catalogue());
    await runInSlices(
      eachInSteps(listed ?? [], movie => movies.set(movie.id, movie)),
    );
    await learn(movies);
    if (!listed) {
      loading = null;
    }
    return listed !== null;
  }

  return {
    state,
    catalogue,
    /**
     * False if the source is unreachable; the next call then tries again. It
     * makes a change of its own, so await it before a change, not inside one.
     */
    loadCatalogue: () => (loading ??= load()),
    resolver: () => createResolver(catalogue(), data.get()),

    /** Asks the source for the facts of a movie that is only partly known. */
    async enrich(id: string) {
      const movie = await movieSource.get(id).catch(() => null);
      if (movie && !catalogue().has(id)) {
        await learn(withRow(catalogue(), id, movie));
      }
    },
  };
}
