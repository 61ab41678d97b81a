import { draftOf } from '../../lib/rows';
import { mapInSteps, type Task } from '../../lib/task';
import { editRatings, type RatingEdit } from '../../library/editRatings';
import type { OwnData } from '../../model/data';
import { partialMovie } from '../../movies/movie';
import { entriesToWrite, type Plan } from './plan';

/** The data once the plan is carried out. */
export function* applyPlan(
  data: OwnData,
  plan: Plan,
  { share, now }: { share: boolean; now: number },
): Task<OwnData> {
  const edits: RatingEdit[] = [];
  const watchlist = draftOf(data.watchlist);
  const hidden = draftOf(data.hidden);
  const diary = draftOf(data.diary);
  const movies = draftOf(data.movies);
  const importMatches = draftOf(data.importMatches);

  plan.answers.forEach(answer => importMatches.set(answer.row, answer));
  yield* mapInSteps(entriesToWrite(plan), entry => {
    const { row, movie } = entry.match;
    const movieId = movie.id;
    if (!movies.get(movieId)) {
      movies.set(movieId, partialMovie(movie));
    }
    if (entry.rates) {
      const sharing = entry.staysShared === undefined && {
        shared: share,
        privateByDefault: !share,
      };
      edits.push({
        movieId,
        stars: row.stars!,
        ratedAt: row.ratedAt,
        ...sharing,
      });
      hidden.delete(movieId);
    }
    if (entry.lists) {
      watchlist.set(movieId, { movieId, addedAt: entry.lists.addedAt ?? now });
    } else if (entry.unlists) {
      watchlist.delete(movieId);
    }
    entry.viewings.forEach(viewing => diary.set(viewing.id, viewing));
  });
  return {
    ...data,
    ...(yield* editRatings({ ...data, movies: movies.rows() }, edits, now)),
    watchlist: watchlist.rows(),
    hidden: hidden.rows(),
    diary: diary.rows(),
    movies: movies.rows(),
    importMatches: importMatches.rows(),
    unanswered: plan.unanswered,
  };
}
