/** Which movies may be suggested. */
import { memoize } from 'es-toolkit/function';
import { memoizeWeak } from '../lib/memoize';
import type { Task } from '../lib/task';
import { seenMovies } from '../library/diary';
import { emptyLibrary } from '../model/data';
import type { Movie } from '../model/movie';
import { createMatcher } from '../movies/matcher/matcher';
import { isImdbId, isKeptApart } from '../movies/movieId';
import { namesakes } from '../movies/titleIndex';
import type { ItemTest } from './features/passes';
import { likedFrom, type Rater } from './features/raters';
import type { Trainset } from './features/trainset';
import type { Sources } from './inputs';

/**
 * What the owner has seen or ruled out. A movie with no IMDb id may be any with
 * a near title and year, so it stands for them all, and is not suggested itself.
 */
export function* exclusionsOf(
  trainset: Trainset,
  sources: Sources,
): Task<{ isSeen: ItemTest; isRuledOut: ItemTest }> {
  const { movies, owner, itemOf } = trainset;
  const seen = new Uint8Array(movies.length);
  const ruledOut = new Uint8Array(movies.length);
  owner.items.forEach(item => (seen[item] = 1));
  seenMovies(sources.diary).forEach(id => (seen[itemOf(id) ?? -1] = 1));
  sources.hidden.forEach((_, id) => (ruledOut[itemOf(id) ?? -1] = 1));

  const lookalikesOf = lookalikeFinder(sources);
  for (let item = sources.catalogue.size; item < movies.length; item++) {
    const { id } = movies[item]!;
    if (!isImdbId(id) && !isKeptApart(id)) {
      const others = yield* lookalikesOf(movies[item]!);
      others.forEach(other => {
        seen[itemOf(other.id) ?? -1]! |= seen[item]!;
        ruledOut[itemOf(other.id) ?? -1]! |= ruledOut[item]!;
      });
      ruledOut[item]! |= Number(others.length > 0);
      yield;
    }
  }
  return {
    isSeen: item => seen[item] === 1,
    isRuledOut: item => ruledOut[item] === 1,
  };
}

/** By catalogue, then by movie. The matcher's indexes are slow to build, and are not kept. */
const knownMatches = memoizeWeak(
  (_: Sources['catalogue']) => new WeakMap<Movie, Movie[]>(),
);

function lookalikeFinder({ catalogue, peerMovies }: Sources) {
  const known = knownMatches(catalogue);
  const { match } = createMatcher(catalogue, emptyLibrary);
  return function* (movie: Movie): Task<Movie[]> {
    const listed = known.get(movie) ?? (yield* match(movie)).movies;
    known.set(movie, listed);
    const sent = yield* namesakes(peerMovies, movie.title, movie.year);
    return listed.concat(sent.filter(({ id }) => isImdbId(id)));
  };
}

const FEATURE_MINUTES = { least: 40, most: 260 };

/** Undefined for a feature. */
export function formatOf({
  runtime = FEATURE_MINUTES.least,
  audiences = [],
}: Movie) {
  if (runtime < FEATURE_MINUTES.least || audiences.includes('short')) {
    return 'short';
  }
  return runtime > FEATURE_MINUTES.most
    ? 'serial'
    : audiences.find(one => one === 'standup' || one === 'concert');
}

/**
 * Leaves out what is known only from its announcement, and shorts, specials
 * and mini-series unless each of `people` has liked one.
 */
export function suitableFor(
  trainset: Trainset,
  people: readonly Rater[],
): ItemTest {
  const { movies, raterCounts } = trainset;
  const isWelcome = memoize((format: string) =>
    people.every(person =>
      person.items.some(
        (item, at) =>
          person.stars[at]! >= likedFrom(person) &&
          formatOf(movies[item]!) === format,
      ),
    ),
  );
  return item => {
    const movie = movies[item]!;
    const format = formatOf(movie);
    const isAnnounced = !!movie.axes && !movie.runtime && !raterCounts[item];
    return !isAnnounced && (!format || isWelcome(format));
  };
}

/** A movie that came from a peer, and is not in the catalogue, has only its genres. */
export const hasCredits = ({ movies, catalogue }: Trainset, item: number) =>
  item < catalogue.movies.length || movies[item]!.director !== '';
