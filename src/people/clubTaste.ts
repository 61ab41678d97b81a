import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import { seenMovies } from '../library/diary';
import type { Data } from '../model/data';
import { LOVED_STARS } from '../model/values';
import { ratingsOf } from './ratingsOf';

const SHORTLIST = 5;
const DIVISIVE_STARS = 2;
/** This many imagined raters give 3 stars and never disagree, so a movie with few real ones ranks lower. */
const SHRINKAGE = 2;

/** What a club, the owner included, makes of one movie. */
export interface ClubOpinion {
  movieId: string;
  raters: number;
  sum: number;
  sumOfSquares: number;
  lowest: number;
  highest: number;
}

interface ClubTaste {
  /** The members whose ratings are held. */
  members: number;
  favourites: ClubOpinion[];
  divisive: ClubOpinion[];
  /** Rated by every member, or failing that by most, and not seen by the owner. */
  missed: ClubOpinion[];
}

export const meanOf = ({ sum, raters }: ClubOpinion) => sum / raters;

const fondness = ({ sum, raters }: ClubOpinion) =>
  (sum + 3 * SHRINKAGE) / (raters + SHRINKAGE);

const variance = ({ sum, sumOfSquares, raters }: ClubOpinion) =>
  (sumOfSquares - sum ** 2 / raters) / (raters + SHRINKAGE);

const top = (list: ClubOpinion[], measure: (one: ClubOpinion) => number) =>
  list
    .sort((a, b) => measure(b) - measure(a) || (a.movieId < b.movieId ? -1 : 1))
    .slice(0, SHORTLIST);

export function* clubTaste(
  data: Pick<Data, 'ratings' | 'diary' | 'peerRatings'>,
  memberIds: readonly string[],
): Task<ClubTaste> {
  const held = memberIds
    .map(peerId => ratingsOf(data, peerId))
    .filter(({ size }) => size > 0);
  const all = yield* tally([data.ratings, ...held]);
  const members = held.length;
  const quorum = Math.max(2, (members + 1) / 3);
  const known = all.filter(({ raters }) => raters >= quorum);
  const seen = seenMovies(data.diary);
  const missed = all.filter(
    ({ movieId, raters }) =>
      raters > members / 2 && !data.ratings.has(movieId) && !seen.has(movieId),
  );
  const byAll = missed.filter(({ raters }) => raters === members);
  yield;
  return {
    members,
    favourites: top(
      known.filter(one => meanOf(one) >= LOVED_STARS),
      fondness,
    ),
    divisive: top(
      known.filter(one => one.highest - one.lowest >= DIVISIVE_STARS),
      variance,
    ),
    missed: top(byAll.length > 0 ? byAll : missed, ({ sum }) => sum),
  };
}

function* tally(libraries: Rows<{ movieId: string; stars: number }>[]) {
  const opinions = new Map<string, ClubOpinion>();
  for (const library of libraries) {
    yield* eachInSteps(listOf(library), ({ movieId, stars }) => {
      const soFar = opinions.get(movieId);
      opinions.set(movieId, {
        movieId,
        raters: (soFar?.raters ?? 0) + 1,
        sum: (soFar?.sum ?? 0) + stars,
        sumOfSquares: (soFar?.sumOfSquares ?? 0) + stars ** 2,
        lowest: Math.min(soFar?.lowest ?? stars, stars),
        highest: Math.max(soFar?.highest ?? stars, stars),
      });
    });
  }
  return listOf(opinions);
}
