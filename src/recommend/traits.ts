import type { Movie } from '../model/movie';
import { eachInSteps, type Task } from '../lib/task';

interface Trait {
  kind: 'genre' | 'director' | 'actor';
  name: string;
}

export interface TraitTable {
  traits: readonly Trait[];
  /** By column: the movie's places in `traits`, each once. */
  traitsOf: readonly (readonly number[])[];
}

/** Numbers every genre, director and actor. */
export function* tabulateTraits(movies: readonly Movie[]): Task<TraitTable> {
  const traits: Trait[] = [];
  const traitsOf: number[][] = [];
  let current: number[] = [];

  function adder(kind: Trait['kind']) {
    const numbers = new Map<string, number>();
    return (name: string) => {
      let trait = numbers.get(name);
      if (trait === undefined) {
        trait = traits.push({ kind, name }) - 1;
        numbers.set(name, trait);
      }
      if (!current.includes(trait)) {
        current.push(trait);
      }
    };
  }
  const addGenre = adder('genre');
  const addDirector = adder('director');
  const addActor = adder('actor');

  yield* eachInSteps(movies, ({ genres, director, actors }) => {
    current = [];
    genres.forEach(addGenre);
    if (director) {
      director.split(', ').forEach(addDirector);
    }
    actors.forEach(addActor);
    traitsOf.push(current);
  });
  return { traits, traitsOf };
}

/** Σ weight over a movie's traits ÷ √(their number): the dot product with its unit vector. */
export function project(weights: Float64Array, traits: readonly number[]) {
  let sum = 0;
  for (let at = 0; at < traits.length; at++) {
    sum += weights[traits[at]!]!;
  }
  return sum / Math.sqrt(traits.length);
}
