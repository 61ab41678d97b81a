import { createStore } from 'zustand/vanilla';
import type { Data } from '../model/data';
import type { Movie } from '../model/schemas';
import { rowsBy, withRow, type Rows } from '../lib/rows';
import { runInSlices } from '../lib/task';
import { createResolver } from '../movies/resolver';
import { reconcile } from '../movies/reconcile';
import type { Ports } from '../ports';
import type { DataStore } from './dataStore';

/** What the movie source has told this phone since it started. */
export function createMovieStore({ movieSource }: Ports, data: DataStore) {
  const state = createStore(() => ({ catalogue: new Map() as Rows<Movie> }));
  const catalogue = () => state.getState().catalogue;
  const reconciled = (all: Data) => runInSlices(reconcile(all, catalogue()));
  let loading: Promise<boolean> | null = null;

  async function learn(movies: Rows<Movie>) {
    state.setState({ catalogue: movies });
    await data.changeAll(reconciled);
  }

  async function load() {
    const movies = await movieSource.all().catch(() => null);
    if (movies) {
      await learn(rowsBy(movies, 'id'));
    } else {
      loading = null;
    }
    return movies !== null;
  }

  return {
    state,
    /**
     * False if the source is unreachable; the next call then tries again. It
     * makes a change of its own, so await it before a change, not inside one.
     */
    loadCatalogue: () => (loading ??= load()),
    index: (of = data.get()) => createResolver(catalogue(), of),
    /** Pass any data that has gained movies through this before it is saved. */
    reconciled,

    /** Asks the source for the facts of a movie that is only sketched. */
    async enrich(id: string) {
      const movie = await movieSource.get(id).catch(() => null);
      if (movie && !catalogue().has(id)) {
        await learn(withRow(catalogue(), id, movie));
      }
    },
  };
}
