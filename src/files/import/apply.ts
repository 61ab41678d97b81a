import type { Data } from '../../model/data';
import { copyOf, type Rows } from '../../lib/rows';
import { type Task, mapInSteps } from '../../lib/task';
import { nextUpdatedAt } from '../../library/changes';
import { partialMovie } from '../../movies/movie';
import type { Choice, Plan } from './plan';

/** One `updatedAt` for many ratings at once, later than any that they had. */
export function nextUpdatedAtForAll(
  data: Pick<Data, 'profile' | 'ratings'>,
  now: number,
) {
  let next = nextUpdatedAt(data, now);
  data.ratings.forEach(rating => (next = nextUpdatedAt(data, next, rating)));
  return next;
}

/** The data once the plan is carried out. Doubtful and skipped rows change nothing. */
export function* applyPlan(
  data: Data,
  plan: Plan,
  {
    choices,
    share,
    now,
  }: { choices: Rows<Choice>; share: boolean; now: number },
): Task<Data> {
  const updatedAt = nextUpdatedAtForAll(data, now);
  const ratings = copyOf(data.ratings);
  const watchlist = copyOf(data.watchlist);
  const hidden = copyOf(data.hidden);
  const movies = copyOf(data.movies);
  const importMatches = copyOf(data.importMatches);

  yield* mapInSteps(plan.new.concat(plan.changed, plan.unchanged), entry => {
    const { row, movie } = entry.match;
    const movieId = movie.id;
    if (!movies.has(movieId)) {
      movies.set(movieId, partialMovie(movie));
    }
    if (choices.get(row.key)?.movie) {
      importMatches.set(row.key, { row: row.key, movieId });
    }
    if (entry.rates) {
      const shared = share && (ratings.get(movieId)?.shared ?? true);
      ratings.set(movieId, {
        movieId,
        stars: row.stars!,
        ratedAt: row.ratedAt,
        updatedAt,
        shared,
      });
      hidden.delete(movieId);
    }
    if (entry.lists) {
      watchlist.set(movieId, { movieId, addedAt: row.addedAt ?? now });
    }
    if (entry.marksSeen) {
      hidden.set(movieId, { movieId, hiddenAt: now, reason: 'seen' });
    }
  });
  const profile = { ...data.profile, lastUpdatedAt: updatedAt };
  return {
    ...data,
    profile,
    ratings,
    watchlist,
    hidden,
    movies,
    importMatches,
  };
}
