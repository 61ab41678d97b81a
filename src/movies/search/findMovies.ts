import { maxBy, sortBy, uniq, uniqBy } from 'es-toolkit/array';
import type { Movie } from '../../model/movie';
import type { Task } from '../../lib/task';
import { isArticle } from '../words';
import { numberOf, readingsOf, shortened, termsOf, type Term } from './query';
import { FIT, POINTS, relevanceTo, type Hit } from './relevance';
import type { SearchIndex } from './searchIndex';
import { nearSpellings, otherFirstLetters, respell } from './typos';

export const MAX_RESULTS = 60;

/** One or two movies with an actor called Birman should not hide Birdman. */
const ENOUGH_NAMES = 3;

const namesTitle = ({ fit }: Hit) => fit >= FIT.startOfTitle;
const namesPerson = ({ fit }: Hit) => fit <= FIT.director;

interface Scope {
  indexes: SearchIndex[];
  wanted?: (movie: Movie) => boolean;
  limit?: number;
}

/**
 * The best matches, best first. Typos are forgiven when no title matches as
 * typed, and a spare word when nothing matches at all.
 */
export function* findMovies(query: string, scope: Scope): Task<Movie[]> {
  const terms = termsOf(query);
  if (terms.length === 0) {
    return [];
  }
  let hits = yield* bestMatches([terms], scope);
  if (!hits.some(namesTitle)) {
    const series = yield* seriesFrom(terms, scope);
    if (series.length > 0) {
      return series;
    }
    hits = yield* withTypos(hits, terms, scope);
  }
  if (hits.length === 0) {
    hits = yield* bestMatches(shortened(terms), scope);
  }
  return hits.map(hit => hit.movie);
}

function* withTypos(asTyped: Hit[], terms: Term[], scope: Scope): Task<Hit[]> {
  const enough = terms.length === 1 ? ENOUGH_NAMES : 1;
  let hits = asTyped;
  let respelt = terms;
  for (const corrector of [nearSpellings, otherFirstLetters]) {
    if (hits.some(namesTitle) || hits.filter(namesPerson).length >= enough) {
      break;
    }
    // Beside other matches, a guess must be a good one.
    const fitNeeded = hits.length > 0 ? FIT.firstWords : 0;
    respelt = yield* respell(respelt, scope.indexes, corrector);
    const guesses = (yield* bestMatches([respelt], scope))
      .filter(({ fit }) => fit >= fitNeeded)
      .map(hit => ({ ...hit, points: hit.points + POINTS.typo }));
    hits = topHits(hits.concat(guesses), scope);
  }
  return hits;
}

/** For "harry potter 3", the third film of that series, and then the other matches. */
function* seriesFrom(terms: Term[], scope: Scope): Task<Movie[]> {
  const place = numberOf(terms[terms.length - 1]!);
  if (!place || terms.length === 1) {
    return [];
  }
  const hits = yield* bestMatches([terms.slice(0, -1)], scope);
  const meant = seriesAmong(hits.filter(namesTitle))[place - 1];
  return meant ? uniq([meant, ...hits]).map(hit => hit.movie) : [];
}

/**
 * The catalogue names no series. So this takes the matches by year, less the far
 * less known ones and any from before the one with the bare title: Rocky Horror.
 */
function seriesAmong(hits: Hit[]) {
  const popularity = ({ movie }: Hit) => movie.popularity ?? 0;
  const least = 0.4 * Math.max(...hits.map(popularity));
  const series = sortBy(
    hits.filter(hit => popularity(hit) >= least),
    [({ movie }) => movie.year],
  );
  const first = series.findIndex(({ fit }) => fit === FIT.wholeTitle);
  return series.slice(Math.max(first, 0));
}

function* bestMatches(wordings: Term[][], scope: Scope): Task<Hit[]> {
  const { indexes, wanted = () => true, limit = MAX_RESULTS } = scope;
  let hits: Hit[] = [];
  let pointsNeeded = 0;
  function keep(hit: Hit | null) {
    if (hit && hit.points >= pointsNeeded && wanted(hit.movie)) {
      if (hits.push(hit) === 4 * limit) {
        hits = topHits(hits, scope);
        pointsNeeded = hits[limit - 1]?.points ?? pointsNeeded;
      }
    }
  }

  const readings = wordings.flatMap(readingsOf);
  const clues = readings.map(({ terms }) => rarestTerm(terms));
  for (const clue of uniq(clues)) {
    const scorers = readings
      .filter((_, at) => clues[at] === clue)
      .map(relevanceTo);
    for (const index of indexes) {
      for (const spelling of clue) {
        yield* index.scan(spelling, (line, movie) =>
          scorers.forEach(score => keep(score(line, movie))),
        );
      }
    }
  }
  return topHits(hits, scope);
}

/** Every match holds every term. A long one is rare, and each spelling costs a scan. */
const rarestTerm = (terms: Term[]) =>
  maxBy(terms, term =>
    isArticle(term[0])
      ? 1
      : Math.min(...term.map(({ length }) => length)) - term.length / 4,
  )!;

/** Equals go oldest first, which keeps a series in order. */
const topHits = (hits: Hit[], { limit = MAX_RESULTS }: Scope) =>
  uniqBy(
    hits.sort(
      (a, b) =>
        b.points - a.points || (a.movie.year ?? 0) - (b.movie.year ?? 0),
    ),
    hit => hit.movie.id,
  ).slice(0, limit);
