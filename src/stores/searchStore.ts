import { createStore } from 'zustand/vanilla';
import type { Movie } from '../model/schemas';
import { runInSlices } from '../lib/task';
import { createSavedSearch } from '../movies/search/savedSearch';
import { settled } from '../movies/search/settled';
import { pickStarters } from '../movies/search/starters';
import type { Core } from './core';
import { createMovieEdits } from './movieEdits';

const DEBOUNCE_MS = 400;
const SLOW_SOURCE_MS = 5000;

/** Unless the source has answered, only saved movies are shown. */
export type SourceState = 'answered' | 'slow' | 'unreachable';

interface SearchState {
  typed: string;
  /** The last search to finish. It stays on show while the next one runs. */
  found: { query: string; movies: Movie[] } | null;
  /** What an empty search offers. Rating one does not change the list. */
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
  const { ports, data, movies, log, lifetime } = core;
  const state = createStore(() => BLANK);
  const searchSaved = createSavedSearch();
  let latest = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Ends whatever is waiting or running, so that it can never show. */
  function supersede() {
    clearTimeout(timer);
    latest.abort();
    latest = new AbortController();
    return latest.signal;
  }
  lifetime.addEventListener('abort', supersede);

  async function askSource(query: string) {
    // Movie Detail looks a result up in the loaded catalogue.
    const [loaded, answer] = await Promise.all([
      movies.loadCatalogue(),
      ports.movieSource.search(query).catch(() => null),
    ]);
    return loaded ? answer : null;
  }

  async function show(
    query: string,
    answer: Movie[] | null,
    source: SourceState,
    signal: AbortSignal,
  ) {
    await data.opened();
    try {
      const found = await runInSlices(
        searchSaved(query, data.get(), movies.index(), answer),
        { signal },
      );
      if (!signal.aborted) {
        state.setState({ found: { query, movies: found }, source });
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  }

  async function search(query: string) {
    const signal = supersede();
    timer = setTimeout(() => {
      log.note('Search: the movie source is slow');
      show(query, null, 'slow', signal);
    }, SLOW_SOURCE_MS);
    const answer = await askSource(query);
    if (signal.aborted) {
      return;
    }
    if (!answer) {
      log.note('Search: the movie source is unreachable');
    }
    await show(query, answer, answer ? 'answered' : 'unreachable', supersede());
  }

  async function offerStarters() {
    const signal = supersede();
    const loaded = await movies.loadCatalogue();
    if (!signal.aborted) {
      state.setState(({ starters }) => ({
        starters: starters?.length ? starters : freshStarters(),
        source: loaded ? 'answered' : 'unreachable',
      }));
    }
  }

  function freshStarters() {
    const { ratings, hidden, watchlist } = data.get();
    const known = movies.index();
    const isNew = (movie: Movie) => {
      const id = known.canonicalId(movie);
      return !ratings.has(id) && !hidden.has(id) && !watchlist.has(id);
    };
    // People who start on the same day get the same list, and so movies in common.
    const today = new Date(ports.clock.now()).toDateString();
    return settled(
      known,
      pickStarters(movies.state.getState().catalogue, isNew, today),
    );
  }

  /** Searches for what is typed without waiting. */
  function refresh() {
    const query = state.getState().typed.trim();
    return query === '' ? offerStarters() : search(query);
  }

  function type(typed: string) {
    const before = state.getState().typed;
    state.setState({ typed });
    if (typed.trim() === '') {
      state.setState({ found: null });
      offerStarters();
    } else if (typed.trim() !== before.trim()) {
      supersede();
      timer = setTimeout(refresh, DEBOUNCE_MS);
    }
  }

  function leave() {
    supersede();
    state.setState(BLANK);
  }

  return { state, type, refresh, leave, ...createMovieEdits(core) };
}
