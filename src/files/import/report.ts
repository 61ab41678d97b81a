import { dayOf } from '../../lib/dates';
import type { Entry, Plan } from './plan';

const nameOf = ({ match: { movie } }: Entry) => ({
  movieId: movie.id,
  title: movie.title,
  year: movie.year,
});

/** The entries that write each kind of record. */
export function effectsOf(plan: Plan) {
  const entries = plan.new.concat(plan.changed);
  return {
    ratings: entries.filter(({ rates }) => rates),
    watchlist: entries.filter(({ lists }) => lists),
    seen: entries.filter(({ marksSeen }) => marksSeen),
  };
}

/** The entries that would be written under a movie of another year or wording. */
export const guessesOf = (plan: Plan) =>
  plan.new.concat(plan.changed).filter(({ match }) => match.note);

/** Where every row would go in an empty library, as plain data. */
export function reportOf(plan: Plan) {
  const { ratings, watchlist, seen } = effectsOf(plan);
  return {
    ratings: ratings.map(entry => {
      const { stars, ratedAt } = entry.match.row;
      return {
        ...nameOf(entry),
        stars,
        ratedOn: ratedAt === null ? null : dayOf(ratedAt),
      };
    }),
    watchlist: watchlist.map(nameOf),
    review: plan.doubtful.map(({ match: { row }, remark }) => ({
      title: row.movie.title,
      stars: row.stars,
      reason: remark,
    })),
    skipped: plan.skipped
      .concat(seen)
      .map(({ match: { row }, remark, marksSeen }) => ({
        title: row.movie.title,
        reason: marksSeen
          ? 'Watched but not rated, so it is marked as seen.'
          : remark,
      })),
  };
}
