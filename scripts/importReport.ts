/** What `import:preview` prints: where everything in a file would go in an empty library. */
import type { Plan } from '../src/files/import/plan';
import { dayOf } from '../src/lib/dates';
import { listOf } from '../src/lib/rows';
import { isSeenMark } from '../src/library/diary';
import type { OwnData } from '../src/model/data';
import { lostMovie } from '../src/movies/movie';

export function reportOf(
  { ratings, watchlist, diary, movies }: OwnData,
  plan?: Plan,
) {
  const nameOf = ({ movieId }: { movieId: string }) => {
    const { title, year } = movies.get(movieId) ?? lostMovie(movieId);
    return { movieId, title, year };
  };
  const onlySeen = (plan?.new ?? [])
    .filter(
      ({ match, viewings }) =>
        viewings.length > 0 && !ratings.has(match.movie.id),
    )
    .map(entry => ({
      ...entry,
      remark: 'Watched but not rated, so it is marked as seen.',
    }));
  return {
    ratings: listOf(ratings).map(rating => ({
      ...nameOf(rating),
      stars: rating.stars,
      ratedOn: rating.ratedAt === null ? null : dayOf(rating.ratedAt),
    })),
    watchlist: listOf(watchlist).map(nameOf),
    diary: listOf(diary)
      .filter(viewing => !isSeenMark(viewing))
      .map(viewing => ({
        ...nameOf(viewing),
        watchedOn: viewing.watchedOn,
        note: viewing.note,
      })),
    review: (plan?.doubtful ?? []).map(({ match: { row }, remark }) => ({
      title: row.movie.title,
      stars: row.stars,
      reason: remark,
    })),
    skipped: (plan?.skipped ?? [])
      .concat(onlySeen)
      .map(({ match, remark }) => ({
        title: match.row.movie.title,
        reason: remark,
      })),
  };
}
