/**
 * Movies for a group. A movie's appeal to each person runs from −1 to 1:
 *
 *   content cosine + factorization lift ÷ 2   if they have not rated it
 *   (stars − 3) ÷ 2                           if they have
 *
 * Both predictors measure against the person's own mean, so that a hard marker
 * is not always the least happy. One that cannot score the movie counts as 0.
 */
import { clamp } from 'es-toolkit/math';
import type { Movie } from '../model/movie';
import type { Task } from '../lib/task';
import { seenMovies } from '../library/diary';
import { openMovies } from './candidates';
import { eachColumn, mapColumns, starsByColumn } from './columns';
import { content } from './content';
import { gather, type Corpus, type Sources } from './corpus';
import { renownIn } from './evidence';
import { factorization } from './factorization';
import { MIN_RATINGS } from './needs';
import { PASS_STARS } from './opinions';
import { starsOf, type Rater } from './ratingTable';
import { shortlist } from './shortlist';

export interface Evening {
  /** The peers who are here, beside the owner. */
  guests: readonly string[];
  aim: 'leastHappy' | 'average';
  /** Admits movies that some, but not all, have rated. */
  rewatch: boolean;
  genre: string | null;
}

export interface Reaction {
  /** Null for the owner. */
  peerId: string | null;
  /** Their own stars, if they have rated it. */
  stars: number | undefined;
  /** NaN if their ratings show too little of their taste. They then have no vote. */
  appeal: number;
}

export interface GroupPick {
  movie: Movie;
  score: number;
  reactions: Reaction[];
}

const STARS_PER_APPEAL = 2;
/** What a unit of appeal is worth, beside the logarithm of a movie's renown. */
const APPEAL_WEIGHT = 12;

export function* watchTogether(
  sources: Sources,
  { guests, aim, rewatch, genre }: Evening,
): Task<GroupPick[]> {
  const corpus = yield* gather(sources);
  const { owner, peers } = corpus.table;
  const seen = seenMovies(sources.diary);
  const isOpen = yield* openMovies(
    corpus,
    sources,
    id =>
      sources.hidden.has(id) ||
      (!rewatch && (sources.ratings.has(id) || seen.has(id))),
  );

  const members = [yield* memberOf(corpus, owner)];
  for (const peer of peers.filter(({ peerId }) => guests.includes(peerId))) {
    members.push(yield* memberOf(corpus, peer));
  }
  const votes = yield* poll(corpus, members);
  const score = votes[aim];
  const renown = renownIn(corpus);

  const picks = yield* shortlist(
    corpus,
    column =>
      isOpen(column) &&
      votes.ratedBy[column]! < (rewatch ? guests.length + 1 : 1) &&
      (!genre || corpus.movies[column]!.genres.includes(genre))
        ? Math.log1p(renown(column)) + APPEAL_WEIGHT * score(column)
        : NaN,
    score,
  );
  return picks.map(column => ({
    movie: corpus.movies[column]!,
    score: score(column),
    reactions: members.map(({ person, appeal }) => ({
      peerId: person.peerId,
      stars: starsOf(person, column),
      appeal: appeal[column]!,
    })),
  }));
}

interface Member {
  person: Rater;
  appeal: Float64Array;
}

function* memberOf(corpus: Corpus, person: Rater): Task<Member> {
  const given = starsByColumn(corpus, person);
  const taste = yield* content(corpus, person);
  const model = yield* factorization(corpus, person);
  const showsTaste =
    person.stars.length >= MIN_RATINGS &&
    person.stars.some(stars => stars !== person.mean);

  const appeal = yield* mapColumns(corpus, column => {
    if (given[column]) {
      return bounded((given[column] - PASS_STARS) / STARS_PER_APPEAL);
    }
    const lift = (model.lift(column) || 0) / STARS_PER_APPEAL;
    return showsTaste ? bounded((taste.lift(column) || 0) + lift) : NaN;
  });
  return { person, appeal };
}

const bounded = (appeal: number) => clamp(appeal, -1, 1);

/** Goes person by person, so that no step grows with the size of the group. */
function* poll(corpus: Corpus, members: Member[]) {
  const zeros = () => new Float64Array(corpus.movies.length);
  const [ratedBy, voters, total] = [zeros(), zeros(), zeros()];
  const least = zeros().fill(1);
  for (const { person, appeal } of members) {
    person.columns.forEach(column => ratedBy[column]!++);
    yield* eachColumn(corpus, column => {
      const vote = appeal[column]!;
      if (!Number.isNaN(vote)) {
        voters[column]!++;
        total[column]! += vote;
        least[column] = Math.min(least[column]!, vote);
      }
    });
  }
  return {
    ratedBy,
    leastHappy: (column: number) => (voters[column] ? least[column]! : NaN),
    average: (column: number) => total[column]! / voters[column]!,
  };
}
