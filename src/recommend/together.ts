/**
 * Movies for a group. Each member's stars are their own, or else predicted. The
 * group's score is the lowest of those (least misery) or their mean, and
 *
 *   support = 3·score + 0.6·taste + 0.2·popularity
 */
import { mean } from 'es-toolkit/math';
import { memoizeWeakTask } from '../lib/memoize';
import { mapInSteps, type Task } from '../lib/task';
import type { Movie } from '../model/movie';
import { matchesFilter, type MovieFilter } from '../movies/filter';
import { nameOf } from '../people/alias';
import { exclusionsOf, suitableFor } from './candidates';
import { mapItems, topItems } from './features/passes';
import { starsOf } from './features/raters';
import { trainsetOf, type Trainset } from './features/trainset';
import type { Sources } from './inputs';
import { MIN_RATINGS } from './needs';
import {
  labelRegression,
  STARS_PER_ACCLAIM,
} from './predictors/labelRegression';
import { fit, type Prediction } from './predictors/predictor';
import { diversify } from './ranking/diversify';
import { tasteScorer } from './ranking/taste';
import { groupExplainer } from './reasons/forGroup';
import { sentenceFor } from './reasons/reason';

export interface GroupPlan {
  /** The peers who are here, beside the owner. */
  guests: readonly string[];
  aim: 'leastHappy' | 'average';
  /** How many of the group may have seen a movie. All of them is always too many. */
  maxSeen: number;
  filter: MovieFilter;
}

export interface GroupPick {
  movie: Movie;
  /** In stars. */
  score: number;
  seenBy: number;
  reason: string;
}

const WEIGHTS = { score: 3, taste: 0.6, popularity: 0.2 };
/** Only this many are scored for each member. Until then acclaim stands in for the score. */
const POOL = 250;
/** Twice what is shown, so that a vetoed movie's place is filled at once. */
const PICKS = 40;

export function* watchTogether(
  sources: Sources,
  { guests, aim, maxSeen, filter }: GroupPlan,
): Task<GroupPick[]> {
  const trainset = yield* trainsetOf(sources);
  const { movies } = trainset;
  const group = yield* groupOf(trainset, guests);
  const { isSeen, isRuledOut } = yield* exclusionsOf(trainset, sources);
  const isSuitable = suitableFor(trainset, group.members);
  const seenBy = (item: number) =>
    group.guestsWhoRated[item]! + Number(isSeen(item));

  const pool = yield* topItems(
    trainset,
    POOL,
    item =>
      group.appeal[item]! +
      WEIGHTS.score * STARS_PER_ACCLAIM * trainset.acclaim[item]!,
    item =>
      matchesFilter(filter, movies[item]!) &&
      seenBy(item) <= Math.min(maxSeen, group.members.length - 1) &&
      !isRuledOut(item) &&
      isSuitable(item),
  );
  const scoreOf = (item: number) =>
    aim === 'average'
      ? mean(group.starsFor(item))
      : Math.min(...group.starsFor(item));
  const supported = yield* mapInSteps(
    pool,
    ({ item }) => ({
      item,
      score: group.appeal[item]! + WEIGHTS.score * scoreOf(item),
    }),
    20,
  );
  const picks = yield* diversify(
    trainset,
    supported.sort((a, b) => b.score - a.score),
    {
      count: PICKS,
      isSeen: item => 2 * seenBy(item) > group.members.length,
    },
  );

  return yield* mapInSteps(
    picks,
    ({ item }) => ({
      movie: movies[item]!,
      score: scoreOf(item),
      seenBy: seenBy(item),
      reason: sentenceFor(
        group.explain(item, id => nameOf(sources.peers.get(id))),
      ),
    }),
    4,
  );
}

/** What stays the same while the group changes its wishes. */
const groupOf = memoizeWeakTask(function* (
  trainset: Trainset,
  guestIds: GroupPlan['guests'],
) {
  const { owner, peers, movies, popularity } = trainset;
  const guests = peers.filter(({ peerId }) => guestIds.includes(peerId));
  const members = [owner, ...guests];
  // Someone whose ratings say too little has no vote, unless that is everyone.
  const known = members.filter(({ items }) => items.length >= MIN_RATINGS);
  const voters = known.length > 0 ? known : members;

  const guestsWhoRated = new Int32Array(movies.length);
  for (const { items } of guests) {
    items.forEach(item => guestsWhoRated[item]!++);
    yield;
  }
  const predictions: Prediction[] = [];
  for (const voter of voters) {
    predictions.push(yield* fit(labelRegression, trainset, voter));
  }
  const taste = yield* tasteScorer(trainset, voters);
  const appeal = yield* mapItems(
    trainset,
    item =>
      WEIGHTS.taste * taste(item) + WEIGHTS.popularity * popularity[item]!,
  );

  return {
    members,
    guestsWhoRated,
    appeal,
    explain: yield* groupExplainer(trainset, members),
    starsFor: (item: number) =>
      voters.map(
        (voter, at) => starsOf(voter, item) ?? predictions[at]!.score(item),
      ),
  };
});
