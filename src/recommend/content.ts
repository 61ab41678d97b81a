/**
 * Content filtering. A movie is a vector x with a 1 for each of its genres,
 * directors and actors:
 *
 *   profile(u) = Σ (stars(u, j) − mean(u))·x(j)   over the movies j that u rated
 *   score(u, i) = cos(profile(u), x(i))
 */
import { maxBy, partition, uniq } from 'es-toolkit/array';
import { spokenStars } from '../lib/text';
import type { Corpus } from './corpus';
import type { Predictor } from './predictor';
import type { Rater } from './ratingTable';
import { project } from './traits';

/** Likes and dislikes that cancel out leave no more than this behind. */
const ROUNDING_ERROR = 1e-7;

export const content: Predictor = function* (corpus, person) {
  const profile = new Float64Array(corpus.traits.length);
  person.columns.forEach((column, at) => {
    const weight = person.stars[at]! - person.mean;
    corpus.traitsOf[column]!.forEach(trait => (profile[trait]! += weight));
  });
  yield;
  const length = Math.sqrt(profile.reduce((sum, x) => sum + x * x, 0));
  const score = (column: number) =>
    length > ROUNDING_ERROR
      ? project(profile, corpus.traitsOf[column]!) / length
      : NaN;
  return {
    score,
    lift: score,
    because: column => explain(corpus, person, profile, column),
  };
};

/** Names the genre and the person that added most, and the rated movies behind them. */
function explain(
  corpus: Corpus,
  person: Rater,
  profile: Float64Array,
  column: number,
) {
  const { traits, traitsOf, movies } = corpus;
  const liked = traitsOf[column]!.filter(
    trait => profile[trait]! > ROUNDING_ERROR,
  );
  const causes = partition(liked, trait => traits[trait]!.kind === 'genre')
    .flatMap(kind => maxBy(kind, trait => profile[trait]!) ?? [])
    .sort((a, b) => profile[b]! - profile[a]!)
    .map(trait => ({
      ...traits[trait]!,
      source: strongestRating(corpus, person, trait, liked),
    }));
  const clauses = uniq(causes.map(cause => cause.source)).map((source, at) => {
    const stars = person.stars[source]!;
    const { title } = movies[person.columns[source]!]!;
    const shared = causes
      .filter(cause => cause.source === source)
      .map(({ kind, name }) => `${LEAD_INS[kind]}${name}`);
    return `${at === 0 ? spokenStars(stars) : stars} to ${title} (also ${shared.join(', ')})`;
  });
  return clauses.length > 0
    ? `Because you gave ${clauses.join(' and ')}.`
    : null;
}

const LEAD_INS = { genre: '', director: 'by ', actor: 'with ' };

/** Of the person's ratings of movies with `trait`, the one that adds most to `wanted`. */
function strongestRating(
  { traitsOf }: Corpus,
  { columns, stars, mean }: Rater,
  trait: number,
  wanted: number[],
) {
  let strongest = 0;
  let most = 0;
  for (let at = 0, end = columns.length; at < end; at++) {
    const own = traitsOf[columns[at]!]!;
    const weight = stars[at]! - mean;
    if (weight * wanted.length > most && own.includes(trait)) {
      const added = weight * wanted.filter(one => own.includes(one)).length;
      if (added > most) {
        strongest = at;
        most = added;
      }
    }
  }
  return strongest;
}
