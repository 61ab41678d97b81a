import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Task } from '../../lib/task';
import type { Movie } from '../../model/movie';
import { LOVED_STARS } from '../../model/values';
import type { Trainset } from '../features/trainset';
import type { Sources } from '../inputs';
import { reasonsFromFavourites } from './fromFavourites';
import { reasonFromPeers } from './fromPeers';
import { describedAs } from './likeness';
import { qualitiesOf, wordCount } from './qualities';
import { sentenceFor, type Reason } from './reason';

const PREFERRED_BONUS = 100;
/** Taken from a reason's interest for each of the last few that was like it. */
const REPEAT = { penalty: 0.7, memory: 4 };

interface Preferences {
  kinds?: readonly Reason['kind'][];
  /** The only peers who may be named. */
  among?: readonly string[];
}

/** Gives a function that finds a reason for each movie of a list in turn, and varies them. */
export function* explainer(
  trainset: Trainset,
  sources: Sources,
): Task<(item: number, preferences?: Preferences) => Reason> {
  const fromFavourites = yield* reasonsFromFavourites(trainset);
  let recent: Reason[] = [];

  return (item, { kinds = [], among } = {}) => {
    const movie = trainset.movies[item]!;
    const reasons = fromFavourites(item).concat(
      reasonFromPeers(sources, movie.id, among) ?? [],
      describedAs(movie),
    );
    const best = maxBy(
      reasons,
      reason =>
        interestOf(reason) +
        (kinds.includes(reason.kind) ? PREFERRED_BONUS : 0) -
        REPEAT.penalty * sumBy(recent, other => likeness(reason, other)),
    )!;
    const told = retold(best, recent, movie);
    recent = recent.concat(told).slice(-REPEAT.memory);
    return told;
  };
}

/** A list that rests on a few people would otherwise say the same of every pick. */
function retold(reason: Reason, recent: Reason[], movie: Movie): Reason {
  const earlier = recent.filter(other => other.kind === 'peers');
  if (reason.kind !== 'peers' || earlier.length === 0) {
    return reason;
  }
  const alike = reason.alike && !earlier.some(other => other.alike);
  const isBare = reason.named.length === 1 && !alike && !reason.critic;
  return {
    ...reason,
    alike,
    qualities: isBare ? qualitiesOf(movie) : undefined,
  };
}

/** How much a reader learns from it. Faint praise is worth less than a description. */
function interestOf(reason: Reason): number {
  switch (reason.kind) {
    case 'series':
      return 6;
    case 'peers':
      return reason.named[0]!.stars < LOVED_STARS
        ? -10
        : 2 +
            sumBy(reason.named, ({ stars }) => stars - 3.5) +
            Number(reason.alike) -
            (reason.critic ? 2 : 0);
    case 'director':
      return reason.favourite.stars - 0.5;
    case 'similar':
      return 1 + wordCount(reason.shared) - reason.shared.forms.length / 2;
    case 'actor':
      return reason.favourite.stars - 2.25;
    case 'description':
      return reason.favourite ? 1.5 : -1;
    case 'against':
      return -Infinity;
  }
}

/** Half for being of one kind, half for naming one movie, and much more for the very same words. */
function likeness(a: Reason, b: Reason) {
  const sameKind = a.kind === b.kind;
  const sameMovie =
    'favourite' in a && 'favourite' in b && a.favourite === b.favourite;
  return sameKind && sameMovie && sentenceFor(a) === sentenceFor(b)
    ? 4
    : (Number(sameKind) + Number(sameMovie)) / 2;
}
