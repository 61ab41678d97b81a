import { delay } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import type { Movie } from '../model/movie';
import { deferred } from '../lib/deferred';
import { listOf } from '../lib/rows';
import { runInSlices, type Task } from '../lib/task';
import { createSavedSearch } from '../movies/search/savedSearch';
import {
  nextStarters,
  starterPool,
  type StarterPool,
} from '../movies/search/starters';
import type { Core } from './core';
import { createJob } from './job';
import { createMovieEdits } from './movieEdits';

const DEBOUNCE_MS = 400;
const SLOW_SOURCE_MS = 5000;

/** Unless the source has answered, only saved movies are shown. */
type SourceState = 'answered' | 'slow' | 'unreachable';

interface SearchState {
  typed: string;
  /** The last search to finish. It stays on show while the next one runs. */
  found: { query: string; movies: Movie[] } | null;
  /** What an empty search offers. It grows only at its end, so no row moves. */
  starters: Movie[] | null;
  source: SourceState;
}

const BLANK: SearchState = {
  typed: '',
  found: null,
  starters: null,
  source: 'answered',
};

export function createSearchStore(core: Core) {
  const { ports, data, movies, notices, log, lifetime } = core;
  const state = createStore(() => BLANK);
  const searchSaved = createSavedSearch();
  const job = createJob(lifetime);
  let pool: StarterPool = [];
  const onFailure = () => notices.fail('The search failed. Try again.');

  async function askSource(query: string) {
    // Movie Detail looks a result up in the loaded catalogue.
    const [loaded, answer] = await Promise.all([
      movies.loadCatalogue(),
      ports.movieSource.search(query).catch(() => null),
    ]);
    return loaded ? answer : null;
  }

  async function search(query: string, signal: AbortSignal) {
    async function show(answer: Movie[] | null, source: SourceState) {
      if (!answer) {
        log.note(`Search: the movie source is ${source}`);
      }
      await data.opened();
      const found = await runInSlices(
        searchSaved(query, data.get(), movies.resolver(), answer),
        { signal },
      );
      if (!signal.aborted) {
        state.setState({ found: { query, movies: found }, source });
      }
    }

    const asking = askSource(query);
    const slow = deferred<'slow'>();
    const timer = setTimeout(() => slow.resolve('slow'), SLOW_SOURCE_MS);
    const first = await Promise.race([asking, slow.promise]);
    clearTimeout(timer);
    if (first === 'slow') {
      await show(null, 'slow');
    }
    const answer = await asking;
    await show(answer, answer ? 'answered' : 'unreachable');
  }

  function* withMoreStarters(offered: Movie[]): Task<Movie[]> {
    const { ratings, hidden, watchlist } = data.get();
    if (pool.length === 0) {
      pool = yield* starterPool(
        movies.catalogue(),
        ({ id }) => !ratings.has(id) && !hidden.has(id) && !watchlist.has(id),
        // People who start on the same day get the same first rows, and so movies in common.
        new Date(ports.clock.now()).toDateString(),
      );
    }
    const rated = listOf(ratings).flatMap(
      ({ movieId }) => movies.catalogue().get(movieId) ?? [],
    );
    return offered.concat(yield* nextStarters(pool, offered, rated));
  }

  async function addStarters(signal: AbortSignal) {
    const offered = state.getState().starters ?? [];
    const starters = await runInSlices(withMoreStarters(offered), { signal });
    if (
      !signal.aborted &&
      (offered.length === 0 || starters.length > offered.length)
    ) {
      state.setState({ starters });
    }
  }

  async function offerStarters(signal: AbortSignal) {
    const loaded = await movies.loadCatalogue();
    if (!state.getState().starters?.length) {
      await addStarters(signal);
    }
    if (!signal.aborted) {
      state.setState({ source: loaded ? 'answered' : 'unreachable' });
    }
  }

  /** Searches for what is typed. Whatever was waiting or running can no longer show. */
  const refresh = (waitMs = 0) =>
    job.restart(async (_, signal) => {
      const query = state.getState().typed.trim();
      if (waitMs > 0) {
        await delay(waitMs, { signal });
      }
      await (query === '' ? offerStarters(signal) : search(query, signal));
    }, onFailure);

  function type(typed: string) {
    const before = state.getState().typed;
    state.setState({ typed });
    if (typed.trim() === '') {
      state.setState({ found: null });
      refresh();
    } else if (typed.trim() !== before.trim()) {
      // Out of sight, the starters can start afresh from what gets rated here.
      state.setState({ starters: null });
      refresh(DEBOUNCE_MS);
    }
  }

  function leave() {
    job.cancel();
    pool = [];
    state.setState(BLANK);
  }

  return {
    state,
    type,
    refresh: () => refresh(),
    moreStarters: () =>
      job.restart((_, signal) => addStarters(signal), onFailure),
    leave,
    ...createMovieEdits(core),
  };
}
