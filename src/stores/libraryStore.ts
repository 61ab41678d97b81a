import { createStore } from 'zustand/vanilla';
import type { HiddenMovie, Movie } from '../model/schemas';
import { lostMovie } from '../movies/movie';
import * as changes from '../library/changes';
import type { Core } from './core';

export const PEERS_KEEP_THEIR_COPY = 'Peers you already met keep their copy.';

/** Rating, saving and hiding movies, from whichever screen. */
export function createLibraryStore({
  ports: { clock },
  data,
  movies,
  notices,
}: Core) {
  /** A watchlisted movie that was just rated, while the owner is asked about it. */
  const state = createStore(() => ({ watched: null as Movie | null }));
  const keptOnWatchlist = new Set<string>();

  /** A change can wait its turn while an exchange joins its movie to another id. */
  function settled(movie: Movie) {
    const index = movies.index();
    const id = index.canonicalId(movie);
    return id === movie.id || data.get().movies.has(movie.id)
      ? movie
      : index.get(id)!;
  }
  const movieOf = (id: string) => data.get().movies.get(id) ?? lostMovie(id);

  async function rate(movie: Movie, stars: number, shareIfNew?: boolean) {
    const saved = await data.change(own =>
      changes.rate(own, settled(movie), stars, clock.now(), shareIfNew),
    );
    if (
      saved &&
      data.get().watchlist.has(movie.id) &&
      !keptOnWatchlist.has(movie.id)
    ) {
      state.setState({ watched: movie });
    }
  }

  async function answerWatched(answer: 'remove' | 'keep') {
    const { watched } = state.getState();
    state.setState({ watched: null });
    if (watched && answer === 'remove') {
      await data.change(own => changes.removeFromWatchlist(own, watched.id));
    } else if (watched) {
      keptOnWatchlist.add(watched.id);
    }
  }

  async function setShared(movieIds: readonly string[], shared: boolean) {
    const chosen = movieIds.map(movieOf);
    const saved = await data.change(own =>
      changes.setShared(
        own,
        chosen.map(movie => settled(movie).id),
        shared,
      ),
    );
    if (saved && !shared) {
      notices.show({ text: `Private from now on. ${PEERS_KEEP_THEIR_COPY}` });
    }
  }

  async function deleteRating(movieId: string) {
    const rating = data.get().ratings.get(movieId);
    const movie = movieOf(movieId);
    if (
      rating &&
      (await data.change(own => changes.deleteRating(own, movieId)))
    ) {
      notices.show({
        text: `Rating deleted. ${PEERS_KEEP_THEIR_COPY}`,
        undo: () =>
          data.change(own =>
            changes.restoreRating(own, {
              ...rating,
              movieId: settled(movie).id,
            }),
          ),
      });
    }
  }

  const addToWatchlist = (movie: Movie) =>
    data.change(own => changes.addToWatchlist(own, movie, clock.now()));

  async function removeFromWatchlist(movie: Movie) {
    const item = data.get().watchlist.get(movie.id);
    if (
      item &&
      (await data.change(own => changes.removeFromWatchlist(own, movie.id)))
    ) {
      notices.show({
        text: `Removed ${movie.title} from your watchlist.`,
        undo: () =>
          data.change(own => changes.addToWatchlist(own, movie, item.addedAt)),
      });
    }
  }

  const unhide = (movieId: string) =>
    data.change(own => changes.unhide(own, movieId));

  async function hide(movie: Movie, reason: HiddenMovie['reason']) {
    if (
      await data.change(own => changes.hide(own, movie, reason, clock.now()))
    ) {
      notices.show({
        text: `${movie.title} won't be recommended.`,
        undo: () => unhide(movie.id),
      });
    }
  }

  return {
    state,
    rate,
    answerWatched,
    setShared,
    deleteRating,
    addToWatchlist,
    removeFromWatchlist,
    hide,
    unhide,
  };
}
