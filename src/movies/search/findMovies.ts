import { maxBy, uniq, uniqBy } from 'es-toolkit/array';
import type { Movie } from '../../model/movie';
import type { Task } from '../../lib/task';
import {
  readingsOf,
  shortened,
  termsOf,
  type Reading,
  type Term,
} from './query';
import { isTitleMatch, relevanceTo } from './relevance';
import type { SearchIndex } from './searchIndex';
import { nearSpellings, otherFirstLetters, respell } from './typos';

export const MAX_RESULTS = 60;

/** One or two movies with an actor called Birman should not hide Birdman. */
const ENOUGH_NAMES = 3;

type Filter = (movie: Movie) => boolean;

/**
 * The best matches, best first. Typos are forgiven when no title matches as
 * typed. While nothing matches at all, so is a first letter, then a spare word.
 */
export function* findMovies(
  indexes: SearchIndex[],
  query: string,
  wanted: Filter = () => true,
): Task<Movie[]> {
  const terms = termsOf(query);
  if (terms.length === 0) {
    return [];
  }
  const matching = (wordings: Term[][]) =>
    bestMatches(indexes, wordings.flatMap(readingsOf), wanted);
  let hits = yield* matching([terms]);
  const enough = terms.length === 1 ? ENOUGH_NAMES : 1;
  if (hits.length >= enough || hits.some(hit => isTitleMatch(hit.points))) {
    return moviesOf(hits);
  }
  const respelt = yield* respell(terms, indexes, nearSpellings);
  hits = hits.concat(yield* matching([respelt]));
  if (hits.length === 0) {
    hits = yield* matching([
      yield* respell(respelt, indexes, otherFirstLetters),
    ]);
  }
  if (hits.length === 0) {
    hits = yield* matching(shortened(terms));
  }
  return moviesOf(hits);
}

function* bestMatches(
  indexes: SearchIndex[],
  readings: Reading[],
  wanted: Filter,
): Task<Hit[]> {
  let hits: Hit[] = [];
  let pointsNeeded = 1;
  for (const reading of readings) {
    const relevance = relevanceTo(reading);
    for (const index of indexes) {
      yield* index.scan(mostTelling(reading.terms), entry => {
        const points = relevance(entry);
        if (points >= pointsNeeded && wanted(entry.movie)) {
          hits.push({ movie: entry.movie, points });
          if (hits.length === 4 * MAX_RESULTS) {
            hits = leaders(hits);
            pointsNeeded = hits[MAX_RESULTS - 1]?.points ?? pointsNeeded;
          }
        }
      });
    }
  }
  return leaders(hits);
}

/** Every match holds every term, and the longest is likely to be the rarest. */
const mostTelling = (terms: Term[]) =>
  maxBy(terms, term => Math.min(...term.map(spelling => spelling.length)))!;

interface Hit {
  movie: Movie;
  points: number;
}

const moviesOf = (hits: Hit[]) =>
  uniq(hits.map(hit => hit.movie)).slice(0, MAX_RESULTS);

/** Equals go oldest first, which keeps a series in order. */
const leaders = (hits: Hit[]) =>
  uniqBy(
    hits.sort(
      (a, b) =>
        b.points - a.points || (a.movie.year ?? 0) - (b.movie.year ?? 0),
    ),
    hit => hit.movie.id,
  ).slice(0, MAX_RESULTS);
