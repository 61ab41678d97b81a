import { xor } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';
import { runInSlices } from '../lib/task';
import { watchTogether, type Evening } from '../recommend/together';
import type { Core } from './core';

/** Tonight's group and wishes. They last until the app is closed. */
export function createTogetherStore({ data, movies, lifetime }: Core) {
  const state = createStore<Evening>(() => ({
    guests: [],
    aim: 'leastHappy',
    rewatch: false,
    genre: null,
  }));

  // Someone who is forgotten leaves the group.
  const stopFollowing = data.state.subscribe(now => {
    const { guests } = state.getState();
    const held = guests.filter(id => now.data?.peerRatings.get(id)?.size);
    if (held.length < guests.length) {
      state.setState({ guests: held });
    }
  });
  lifetime.addEventListener('abort', stopFollowing);

  return {
    state,
    plan: (change: Partial<Evening>) => state.setState(change),

    toggleGuest: (peerId: string) =>
      state.setState(({ guests }) => ({ guests: xor(guests, [peerId]) })),

    /** Rejects once `signal` aborts. */
    async findMovies(signal: AbortSignal) {
      await Promise.all([data.opened(), movies.loadCatalogue()]);
      const sources = { ...data.get(), ...movies.state.getState() };
      return runInSlices(watchTogether(sources, state.getState()), { signal });
    },
  };
}
