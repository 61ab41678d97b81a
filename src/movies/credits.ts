import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import { fold } from '../lib/text';
import type { Movie } from '../model/movie';

export const directorsOf = ({ director }: Movie) =>
  director === '' ? [] : director.split(', ');

/** The movies that someone directed or acted in, newest first. */
export function* filmography(
  name: string,
  catalogue: Rows<Movie>,
  saved: Rows<Movie>,
): Task<Movie[]> {
  const found = new Map<string, Movie>();
  for (const movies of [saved, catalogue]) {
    yield* eachInSteps(listOf(movies), movie => {
      if (directorsOf(movie).includes(name) || movie.actors.includes(name)) {
        found.set(movie.id, movie);
      }
    });
  }
  return listOf(found).sort(
    (a, b) => (b.year ?? 0) - (a.year ?? 0) || (a.title < b.title ? -1 : 1),
  );
}

type Directed = Pick<Movie, 'director'>;

const hasSurnameOf = (a: Directed, b: Directed) =>
  b.director
    .split(',')
    .some(name =>
      fold(a.director).includes(fold(name.trim().split(' ').pop()!)),
    );

/** A surname in common is enough, and an unknown director agrees with anyone. */
export const directorsAgree = (a: Directed, b: Directed) =>
  !a.director || !b.director || hasSurnameOf(a, b) || hasSurnameOf(b, a);
