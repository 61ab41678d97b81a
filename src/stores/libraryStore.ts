import { createStore } from 'zustand/vanilla';
import { changedKeys, withoutRow } from '../lib/rows';
import { runInSlices } from '../lib/task';
import { counted, spokenStars } from '../lib/text';
import * as changes from '../library/changes';
import { editRatings } from '../library/editRatings';
import type { Receipt } from '../library/undo';
import type { OwnData } from '../model/data';
import type { Viewing } from '../model/library';
import type { Movie } from '../model/movie';
import type { Core } from './core';

type Change = Partial<OwnData>;
type MovieChange = (
  own: OwnData,
  movie: Movie,
  now: number,
) => Change | Promise<Change>;

/** Rating, logging, saving and hiding movies, from whichever screen. */
export function createLibraryStore({
  ports: { clock },
  data,
  movies,
  notices,
}: Core) {
  /** A watchlisted movie that was just rated or logged, while the owner is asked about it. */
  const state = createStore(() => ({ watched: null as Movie | null }));
  const keptOnWatchlist = new Set<string>();

  /** A change can wait its turn while its movie is joined to another id. */
  const change = (movie: Movie, edit: MovieChange) =>
    data.change(own =>
      edit(own, movies.resolver().resolve(movie), clock.now()),
    );

  /** Empty for an owner who has met nobody. */
  const copiesNote = () =>
    !data.state.getState().collectedReady || data.get().sessions.size > 0
      ? ' People you already met keep their copy.'
      : '';

  const noteIfWasShared = ({ before, after }: Receipt) =>
    changedKeys(before.ratings, after.ratings).some(
      id => before.ratings.get(id)?.shared,
    )
      ? copiesNote()
      : '';

  async function rate(movie: Movie, stars: number, shareIfNew?: boolean) {
    const receipt = await change(movie, (own, known, now) =>
      runInSlices(changes.rate(own, known, { stars, shareIfNew }, now)),
    );
    data.offerUndo(receipt, `Gave ${movie.title} ${spokenStars(stars)}.`);
    askIfOnWatchlist(receipt, movie);
  }

  function askIfOnWatchlist(receipt: Receipt | null, movie: Movie) {
    const id = movies.resolver().canonicalId(movie.id);
    if (receipt?.after.watchlist.has(id) && !keptOnWatchlist.has(id)) {
      state.setState({ watched: movie });
    }
  }

  async function answerWatched(answer: 'remove' | 'keep') {
    const { watched } = state.getState();
    state.setState({ watched: null });
    if (watched && answer === 'remove') {
      await change(watched, changes.removeFromWatchlist);
    } else if (watched) {
      keptOnWatchlist.add(watched.id);
    }
  }

  const chooseSharing = (
    movieIds: readonly string[],
    shared: boolean,
    isWanted: (own: OwnData, id: string) => boolean = () => true,
  ) =>
    data.change(own => {
      const edits = movieIds
        .map(movies.resolver().canonicalId)
        .filter(id => isWanted(own, id))
        .map(movieId => ({ movieId, shared, ownersChoice: true }));
      return runInSlices(editRatings(own, edits, clock.now()));
    });

  async function setShared(movieIds: readonly string[], shared: boolean) {
    const receipt = await chooseSharing(movieIds, shared);
    const ids = receipt
      ? changedKeys(receipt.before.ratings, receipt.after.ratings).filter(
          id => receipt.before.ratings.get(id)?.shared === !shared,
        )
      : [];
    if (receipt && ids.length > 0) {
      const subject =
        ids.length === 1
          ? `${movies.resolver().get(ids[0]!).title} is`
          : `${counted(ids.length, 'rating')} are`;
      notices.show({
        text: `${subject} ${shared ? 'shared' : 'private'} now.${noteIfWasShared(receipt)}`,
        // The one Undo that can share: it takes back this very choice, and no later one.
        undo: () =>
          chooseSharing(
            ids,
            !shared,
            (own, id) =>
              shared || own.ratings.get(id) === receipt.after.ratings.get(id),
          ),
      });
    }
  }

  async function deleteRating(movieId: string) {
    const movie = movies.resolver().get(movieId);
    const receipt = await change(movie, (own, known, now) =>
      runInSlices(changes.deleteRating(own, known, now)),
    );
    data.offerUndo(
      receipt,
      `Deleted your rating of ${movie.title}.${receipt && noteIfWasShared(receipt)}`,
    );
  }

  /** False if it could not be saved. */
  async function changeDiary(
    movie: Movie,
    apply: MovieChange,
    outcome: string,
  ) {
    const receipt = await change(movie, apply);
    data.offerUndo(receipt, outcome);
    if (receipt && receipt.after.diary.size > receipt.before.diary.size) {
      askIfOnWatchlist(receipt, movie);
    }
    return receipt !== null;
  }

  const undoable =
    (apply: MovieChange, outcome: string) => async (movie: Movie) =>
      data.offerUndo(await change(movie, apply), `${movie.title} ${outcome}.`);

  return {
    state,
    copiesNote,
    rate,
    answerWatched,
    setShared,
    deleteRating,
    addToWatchlist: (movie: Movie) => change(movie, changes.addToWatchlist),
    removeFromWatchlist: undoable(
      changes.removeFromWatchlist,
      'is off your watchlist',
    ),
    hide: undoable(changes.hide, "won't be recommended"),
    unhide: undoable(changes.unhide, 'can be recommended again'),
    markSeen: (movie: Movie) =>
      changeDiary(movie, changes.markSeen, `${movie.title} is marked as seen.`),
    logToday: (movie: Movie) =>
      changeDiary(movie, changes.logToday, `Logged ${movie.title} for today.`),
    saveViewing: (movie: Movie, viewing: Viewing) =>
      changeDiary(
        movie,
        (own, known) => changes.saveViewing(own, known, viewing),
        `Saved your entry for ${movie.title}.`,
      ),
    deleteViewing: (movie: Movie, { id }: Viewing) =>
      changeDiary(
        movie,
        ({ diary }) => ({ diary: withoutRow(diary, id) }),
        `Deleted your entry for ${movie.title}.`,
      ),
  };
}
