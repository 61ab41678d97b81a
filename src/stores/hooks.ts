import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Data } from '../model/data';
import { createResolver } from '../movies/resolver';
import type { Foyer } from './foyer';

export const FoyerContext = createContext<Foyer | null>(null);

export function useFoyer(): Foyer {
  const foyer = useContext(FoyerContext);
  if (!foyer) {
    throw new Error('useFoyer needs a FoyerContext above it.');
  }
  return foyer;
}

/** Select something stored, or a primitive. Derive anything else in `useMemo`. */
export function useData<Selected>(select: (data: Data) => Selected): Selected {
  const { data } = useFoyer();
  return useStore(data.state, () => select(data.get()));
}

/** False for a moment after launch, while peers' data is still being read. */
export const useCollectedReady = () =>
  useStore(useFoyer().data.state, state => state.collectedReady);

export function useResolver() {
  const catalogue = useStore(useFoyer().movies.state, state => state.catalogue);
  const movies = useData(data => data.movies);
  const peerMovies = useData(data => data.peerMovies);
  return useMemo(
    () => createResolver(catalogue, { movies, peerMovies }),
    [catalogue, movies, peerMovies],
  );
}
