/** What a movie's page and the watchlist ask of the recommender. */
import type { Task } from '../lib/task';
import type { Movie } from '../model/movie';
import { PASS_STARS } from '../model/values';
import { shownStars } from './algorithms';
import { exclusionsOf, formatOf } from './candidates';
import { distanceFrom } from './features/labels';
import { topItems } from './features/passes';
import { trainsetOf } from './features/trainset';
import type { Sources } from './inputs';
import { MIN_RATINGS } from './needs';
import { labelRegression } from './predictors/labelRegression';
import { fit } from './predictors/predictor';
import { diversify } from './ranking/diversify';
import { explainer } from './reasons/explain';
import { reasonAgainst } from './reasons/against';
import { sentenceFor } from './reasons/reason';

/** The owner's predicted stars for any movie id. Undefined for an unknown one. */
export function* starsPredictor(
  sources: Sources,
): Task<(movieId: string) => number | undefined> {
  const trainset = yield* trainsetOf(sources);
  const { score } = yield* fit(labelRegression, trainset);
  return movieId => {
    const item = trainset.itemOf(movieId);
    return item === undefined ? undefined : shownStars(score(item));
  };
}

export const canPredict = (
  { ratings }: Pick<Sources, 'ratings'>,
  movieId: string,
) => ratings.size >= MIN_RATINGS && !ratings.has(movieId);

export function* predictionFor(
  sources: Sources,
  movieId: string,
): Task<{ stars: number; reason: string } | null> {
  const stars =
    canPredict(sources, movieId) && (yield* starsPredictor(sources))(movieId);
  if (!stars) {
    return null;
  }
  const trainset = yield* trainsetOf(sources);
  const item = trainset.itemOf(movieId)!;
  const reason =
    stars < PASS_STARS
      ? yield* reasonAgainst(trainset, item)
      : // The page lists the peers' stars just below.
        (yield* explainer(trainset, sources))(item, { among: [] });
  return { stars, reason: sentenceFor(reason) };
}

const SIMILAR = 10;
/** What each is worth, in squared distance between labels. */
const BONUS = { popularity: 0.12, acclaim: 0.12, director: 0.8 };

/** The nearest movies by their labels, with a nudge for good ones and the same director. */
export function* similarMovies(
  sources: Sources,
  movieId: string,
): Task<Movie[]> {
  const trainset = yield* trainsetOf(sources);
  const { movies, labels, facets, popularity, acclaim } = trainset;
  const origin = trainset.itemOf(movieId);
  if (origin === undefined || !movies[origin]!.axes) {
    return [];
  }
  const { isRuledOut } = yield* exclusionsOf(trainset, sources);
  const distanceTo = distanceFrom(labels, origin);
  const directors = new Float64Array(facets.director.width);
  facets.director.matrix.addTo(directors, origin, 1);
  const format = formatOf(movies[origin]!);

  const nearest = yield* topItems(
    trainset.catalogue,
    4 * SIMILAR,
    item =>
      BONUS.popularity * popularity[item]! +
      BONUS.acclaim * acclaim[item]! +
      (facets.director.matrix.dot(item, directors) && BONUS.director) -
      distanceTo(item),
    item =>
      item !== origin &&
      !isRuledOut(item) &&
      formatOf(movies[item]!) === format,
  );
  const picks = yield* diversify(trainset, nearest, { count: SIMILAR });
  return picks.map(({ item }) => movies[item]!);
}
