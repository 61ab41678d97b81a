import { once } from 'es-toolkit/function';
import type { Movie } from '../lib/model';
import { eachInSteps, runInSlices } from '../lib/task';
import { fold } from '../lib/text';
import type { MovieSource } from '../ports/MovieSource';

type Line = [
  string,
  string,
  string,
  string,
  number,
  string,
  string,
  string,
  string,
  number,
  string?,
];

const shelves = [
  () => import('../../assets/catalogue/early.json'),
  () => import('../../assets/catalogue/1960s.json'),
  () => import('../../assets/catalogue/1970s.json'),
  () => import('../../assets/catalogue/1980s.json'),
  () => import('../../assets/catalogue/1990s.json'),
  () => import('../../assets/catalogue/2000s.json'),
  () => import('../../assets/catalogue/2010s.json'),
  () => import('../../assets/catalogue/recent.json'),
];

/** The catalogue inside the app. It is not read until it is first asked. */
export function createBundledSource(): MovieSource {
  const all = once(async () => {
    const movies: Movie[] = [];
    const fetchedAt = Date.now();
    for (const open of shelves) {
      const lines = (await open()).default as Line[];
      await runInSlices(
        eachInSteps(lines, line =>
          movies.push({
            id: line[0],
            title: line[1],
            year: line[4],
            genres: line[5].split('|'),
            director: line[6],
            actors: line[7] ? line[7].split('|') : [],
            plot: line[8],
            originalTitle: line[2] || null,
            language: line[3],
            fame: line[9],
            posterUrl: line[10] ?? null,
            fetchedAt,
          }),
        ),
      );
    }
    return movies;
  });
  return {
    all,
    get: async id => (await all()).find(movie => movie.id === id) ?? null,
    search: async title =>
      (await all()).filter(movie => fold(movie.title).includes(fold(title))),
  };
}
