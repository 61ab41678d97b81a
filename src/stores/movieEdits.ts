import type { Data } from '../model/data';
import type { Movie } from '../model/schemas';
import { withRow } from '../lib/rows';
import { partialMovie } from '../movies/movie';
import {
  certainMatch,
  idForNewMovie,
  type DraftFacts,
} from '../movies/movieDraft';
import { settled } from '../movies/search/settled';
import type { Core } from './core';

export type EditOutcome =
  | { kind: 'open'; movieId: string }
  | { kind: 'ask'; namesakes: Movie[] }
  | { kind: 'failed' };

/** Adding a movie that search did not find, and correcting it later. */
export function createMovieEdits({ data, movies, notices }: Core) {
  async function keep(make: (all: Data) => Movie): Promise<EditOutcome> {
    let movieId = '';
    const saved = await data.changeAll(all => {
      const movie = make(all);
      const next = { ...all, movies: withRow(all.movies, movie.id, movie) };
      movieId = movies.index(next).canonicalId(movie);
      return movies.reconciled(next);
    });
    return saved ? { kind: 'open', movieId } : { kind: 'failed' };
  }

  /** Adds the movie even if others have its title and year. */
  const addAnother = (facts: DraftFacts) =>
    keep(all =>
      partialMovie({ ...facts, id: idForNewMovie(facts, movies.index(all)) }),
    );

  async function addMovie(facts: DraftFacts): Promise<EditOutcome> {
    await Promise.all([data.opened(), movies.loadCatalogue()]);
    const index = movies.index();
    const namesakes = settled(index, index.named(facts.title, facts.year));
    const known = certainMatch(facts, namesakes);
    if (known) {
      notices.show({ text: 'Foyer already knows this movie.' });
      return { kind: 'open', movieId: known.id };
    }
    return namesakes.length > 0
      ? { kind: 'ask', namesakes }
      : addAnother(facts);
  }

  async function correctMovie(movie: Movie, facts: DraftFacts) {
    await movies.loadCatalogue();
    const outcome = await keep(() => ({ ...movie, ...facts }));
    if (outcome.kind === 'open' && outcome.movieId !== movie.id) {
      notices.show({
        text: 'Foyer already knew this movie, so the two are now one.',
      });
    }
    return outcome;
  }

  return { addMovie, addAnother, correctMovie };
}
