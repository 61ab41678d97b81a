import { draftOf, type Rows } from '../../lib/rows';
import { mapInSteps, type Task } from '../../lib/task';
import { editRatings, type RatingEdit } from '../../library/editRatings';
import type { OwnData } from '../../model/data';
import { seenMark } from '../../model/library';
import { partialMovie } from '../../movies/movie';
import type { Choice, Plan } from './plan';

/** The data once the plan is carried out. Doubtful and skipped rows change nothing. */
export function* applyPlan(
  data: OwnData,
  plan: Plan,
  {
    choices,
    share,
    now,
  }: { choices: Rows<Choice>; share: boolean; now: number },
): Task<OwnData> {
  const edits: RatingEdit[] = [];
  const watchlist = draftOf(data.watchlist);
  const hidden = draftOf(data.hidden);
  const diary = draftOf(data.diary);
  const movies = draftOf(data.movies);
  const importMatches = draftOf(data.importMatches);

  yield* mapInSteps(plan.new.concat(plan.changed, plan.unchanged), entry => {
    const { row, movie } = entry.match;
    const movieId = movie.id;
    if (!movies.get(movieId)) {
      movies.set(movieId, partialMovie(movie));
    }
    if (choices.get(row.key)?.movie) {
      importMatches.set(row.key, { row: row.key, movieId });
    }
    if (entry.rates) {
      // A rating that the owner already has keeps its sharing.
      const shared = data.ratings.has(movieId) ? undefined : share;
      edits.push({ movieId, stars: row.stars!, ratedAt: row.ratedAt, shared });
      hidden.delete(movieId);
    }
    if (entry.lists) {
      watchlist.set(movieId, { movieId, addedAt: row.addedAt ?? now });
    }
    if (entry.marksSeen) {
      const mark = seenMark(movieId);
      diary.set(mark.id, mark);
    }
  });
  return {
    ...data,
    ...(yield* editRatings({ ...data, movies: movies.rows() }, edits, now)),
    watchlist: watchlist.rows(),
    hidden: hidden.rows(),
    diary: diary.rows(),
    movies: movies.rows(),
    importMatches: importMatches.rows(),
  };
}
