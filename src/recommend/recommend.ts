/** The pipeline: features, candidates, a predictor, ranking, reasons. */
import { eachInSteps, type Task } from '../lib/task';
import type { RecommendationRun, Suggestion } from '../model/runs';
import { matchesFilter, NO_FILTER, type MovieFilter } from '../movies/filter';
import { ALGORITHMS } from './algorithms';
import { exclusionsOf, hasCredits, suitableFor } from './candidates';
import { trainsetOf } from './features/trainset';
import type { Sources } from './inputs';
import { fit } from './predictors/predictor';
import { listsOver } from './ranking/lists';
import { rankOf } from './ranking/ranker';
import { LIST_LENGTH } from './ranking/shortlist';
import { explainer } from './reasons/explain';
import { sentenceFor } from './reasons/reason';

export type Request = Pick<RecommendationRun, 'algorithm' | 'candidates'>;
type Suggestions = Pick<RecommendationRun, 'items' | 'lovedIds' | 'peerIds'>;

/** Does ahead of time the work that every list shares, most of it once for each catalogue. */
export function* warmUp(sources: Sources): Task<void> {
  const trainset = yield* trainsetOf(sources);
  yield* rankOf(trainset);
  yield* exclusionsOf(trainset, sources);
}

/** The list to show. Ask only if `shortfallOf` finds nothing lacking. */
export function* recommend(
  sources: Sources,
  request: Request,
  filter?: MovieFilter,
): Task<Suggestions> {
  const { trainset, prediction, picks, loved } = yield* pickItems(
    sources,
    request,
    filter,
  );
  const { movies, peers, raterCounts } = trainset;
  const explain = yield* explainer(trainset, sources);
  const kinds = ALGORITHMS[request.algorithm].reasons;

  function suggest(item: number): Suggestion {
    const score = prediction.score(item);
    const isScored = !Number.isNaN(score);
    const among = isScored ? prediction.neighbourIds : undefined;
    return {
      movieId: movies[item]!.id,
      score: isScored ? score : null,
      reason: sentenceFor(explain(item, { kinds, among })),
      raters: raterCounts[item] ?? 0,
    };
  }
  const items: Suggestion[] = [];
  yield* eachInSteps(picks, item => items.push(suggest(item)), 4);
  return {
    items,
    lovedIds: loved.map(item => movies[item]!.id),
    peerIds: peers.map(({ peerId }) => peerId),
  };
}

/** Every stage but the reasons. */
export function* pickItems(
  sources: Sources,
  { algorithm, candidates }: Request,
  filter = NO_FILTER,
) {
  const { predictor, liftWeight, needsCredits, fallback } =
    ALGORITHMS[algorithm];

  const trainset = yield* trainsetOf(sources);
  const { movies, owner } = trainset;

  const { isSeen, isRuledOut } = yield* exclusionsOf(trainset, sources);
  const onlyCredited = needsCredits && sources.catalogue.size > LIST_LENGTH;
  const lists = listsOver(trainset, {
    isOpen: item =>
      matchesFilter(filter, movies[item]!) &&
      !isSeen(item) &&
      !isRuledOut(item) &&
      (!onlyCredited || hasCredits(trainset, item)),
    isSuitable: suitableFor(trainset, [owner]),
    isSeen,
    isOnWatchlist: item => sources.watchlist.has(movies[item]!.id),
  });

  const prediction = yield* fit(predictor, trainset);

  const picks = yield* liftWeight
    ? lists[candidates](prediction, liftWeight)
    : lists.forYou();
  const room = LIST_LENGTH - picks.length;
  if (fallback && room > 0) {
    const isUnscored = (item: number) => Number.isNaN(prediction.score(item));
    picks.push(...(yield* lists[fallback](room, isUnscored)));
  }
  const loved = liftWeight ? [] : yield* lists.lovedByPeers(picks);
  return { trainset, prediction, picks, loved };
}
