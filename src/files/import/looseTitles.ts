import type { Movie } from '../../model/movie';
import { eachInSteps, type Task } from '../../lib/task';
import { titleKey } from '../../movies/movieId';

/** Finds movies for rows that lack a year, or some letters of their title. */
export interface LooseTitles {
  titled(title: string): Movie[];
  resembling(garbled: Movie): Movie[];
}

const MAX_CANDIDATES = 12;

/** What is left of a title however it was mangled: "Amélie" and "Am?lie" agree. */
const asciiKey = (title: string) =>
  title.replace(/[^A-Za-z0-9]/g, '').toLowerCase();

export function* indexLooseTitles(movies: Movie[]): Task<LooseTitles> {
  const byTitle = new Map<string, Movie[]>();
  const byAscii = new Map<string, Movie[]>();
  function add(index: Map<string, Movie[]>, key: string, movie: Movie) {
    const held = index.get(key) ?? [];
    if (key !== '' && held.length < MAX_CANDIDATES && !held.includes(movie)) {
      index.set(key, held.concat(movie));
    }
  }

  yield* eachInSteps(movies, movie => {
    add(byTitle, titleKey(movie.title), movie);
    add(byTitle, titleKey(movie.originalTitle ?? ''), movie);
    add(byAscii, asciiKey(movie.title), movie);
  });
  return {
    titled: title => byTitle.get(titleKey(title)) ?? [],
    resembling: ({ title }) => byAscii.get(asciiKey(title)) ?? [],
  };
}
