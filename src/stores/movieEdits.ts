import { withRow } from '../lib/rows';
import { runInSlices } from '../lib/task';
import * as changes from '../library/changes';
import { moveMovies } from '../library/moveMovies';
import type { OwnData } from '../model/data';
import type { Movie } from '../model/movie';
import { directorsAgree } from '../movies/credits';
import { createMatcher } from '../movies/matcher/matcher';
import { partialMovie, titleAndYear } from '../movies/movie';
import { idForNewMovie, type DraftFacts } from '../movies/movieDraft';
import { isImdbId, derivedIdOf } from '../movies/movieId';
import type { Core } from './core';

export type EditOutcome =
  | { kind: 'open'; movieId: string }
  | { kind: 'ask'; namesakes: Movie[] }
  | { kind: 'failed' };

/** Adding a movie that the catalogue lacks, and correcting, joining or deleting it later. */
export function createMovieEdits({ ports, data, movies, notices }: Core) {
  async function matcher() {
    await Promise.all([data.opened(), movies.loadCatalogue()]);
    return createMatcher(movies.catalogue(), data.get());
  }

  const lookUp = async (facts: DraftFacts) =>
    runInSlices((await matcher()).match(facts));

  async function unusedId(facts: DraftFacts, ownId?: string) {
    const named = await runInSlices((await matcher()).named(facts));
    return idForNewMovie(
      facts,
      named.filter(({ id }) => id !== ownId),
    );
  }

  const outcomeOf = (saved: unknown, id: string): EditOutcome =>
    saved
      ? { kind: 'open', movieId: movies.resolver().canonicalId(id) }
      : { kind: 'failed' };

  /** Adds the movie even if others have its title and year. */
  async function addAnother(facts: DraftFacts) {
    const id = await unusedId(facts);
    const movie = partialMovie({ ...facts, id });
    return outcomeOf(
      await data.changeAll(all => changes.saveMovie(all, movie)),
      id,
    );
  }

  async function addMovie(facts: DraftFacts): Promise<EditOutcome> {
    const { movies: namesakes, confidence } = await lookUp(facts);
    const [first] = namesakes;
    if (first && confidence === 'certain') {
      notices.show({ text: 'Foyer already knows this movie.' });
      return { kind: 'open', movieId: first.id };
    }
    return first ? { kind: 'ask', namesakes } : addAnother(facts);
  }

  async function move(
    movie: Movie,
    to: Movie,
    keepsAlias: boolean,
    text: string,
  ) {
    const receipt = await data.changeAll(all => {
      const from = movies.resolver().canonicalId(movie.id);
      // A peer's movie keeps its old id too, or their ratings would stay behind.
      const moves = new Map([
        [from, { to, keepsAlias: keepsAlias || !all.movies.has(from) }],
      ]);
      const saved: OwnData = movies.catalogue().has(to.id)
        ? all
        : { ...all, movies: withRow(all.movies, to.id, partialMovie(to)) };
      return from === to.id || movies.catalogue().has(from)
        ? saved
        : runInSlices(moveMovies(saved, moves, ports.clock.now()));
    });
    data.offerUndo(receipt, text);
    return outcomeOf(receipt, to.id);
  }

  /** Corrects the movie even if others have its new title and year. */
  async function correctApart(movie: Movie, facts: DraftFacts) {
    const id =
      derivedIdOf(facts) !== derivedIdOf(movie) && !isImdbId(movie.id)
        ? await unusedId(facts, movie.id)
        : movie.id;
    const corrected = { ...partialMovie(movie), ...facts, id };
    return move(movie, corrected, false, `Corrected ${facts.title}.`);
  }

  async function correctMovie(
    movie: Movie,
    facts: DraftFacts,
  ): Promise<EditOutcome> {
    const isNewRival = (other: Movie) =>
      other.id !== movie.id &&
      (derivedIdOf(facts) !== derivedIdOf(movie) ||
        (directorsAgree(other, facts) && !directorsAgree(other, movie)));
    const namesakes = (await lookUp(facts)).movies.filter(isNewRival);
    return namesakes.length > 0
      ? { kind: 'ask', namesakes }
      : correctApart(movie, facts);
  }

  /** A correction frees the old name. Otherwise it goes on meaning `target`. */
  const joinMovies = (
    movie: Movie,
    target: Movie,
    { isCorrection = false } = {},
  ) =>
    move(
      movie,
      target,
      !isCorrection,
      `${titleAndYear(movie)} is now ${titleAndYear(target)}.`,
    );

  async function deleteMovie(movie: Movie) {
    const receipt = await data.changeAll(all =>
      runInSlices(changes.deleteMovie(all, movie, ports.clock.now())),
    );
    data.offerUndo(receipt, `Deleted ${movie.title}.`);
    return receipt !== null;
  }

  return {
    addMovie,
    addAnother,
    correctMovie,
    correctApart,
    joinMovies,
    deleteMovie,
  };
}
