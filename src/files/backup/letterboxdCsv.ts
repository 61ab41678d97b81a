import { chunk, sortBy, union } from 'es-toolkit/array';
import Papa from 'papaparse';
import { dayOf } from '../../lib/dates';
import { mapInSteps, type Task } from '../../lib/task';
import { viewingsByMovie } from '../../library/diary';
import type { OwnData } from '../../model/data';
import type { Viewing } from '../../model/library';
import { lostMovie } from '../../movies/movie';
import { isImdbId } from '../../movies/movieId';
import { NEEDS_GUARD } from '../formulaGuard';

/** Letterboxd imports the first seven. The last two are for reading the file back. */
const HEADER =
  'Title,Year,imdbID,Rating,WatchedDate,Rewatch,Review,RatedDate,FoyerID\r\n';

/** A line for each viewing, and for each rated movie that has none. Private ratings too. */
export function* writeLetterboxdCsv({
  ratings,
  diary,
  movies,
}: OwnData): Task<string[]> {
  const viewingsOf = yield* viewingsByMovie(diary);

  function linesOf(movieId: string) {
    const { title, year } = movies.get(movieId) ?? lostMovie(movieId);
    const { stars, ratedAt } = ratings.get(movieId) ?? {};
    const lineOf = (viewing?: Viewing) => [
      title,
      year,
      isImdbId(movieId) ? movieId : null,
      stars,
      viewing?.watchedOn,
      viewing?.rewatch || null,
      viewing?.note,
      ratedAt ? dayOf(ratedAt) : null,
      isImdbId(movieId) ? null : movieId,
    ];
    const viewings = viewingsOf.get(movieId);
    return viewings
      ? sortBy(viewings, [({ watchedOn }) => watchedOn ?? '', 'rewatch']).map(
          lineOf,
        )
      : [lineOf()];
  }

  const pieces = yield* mapInSteps(
    chunk(union(Array.from(ratings.keys()), Array.from(viewingsOf.keys())), 50),
    batch =>
      `${Papa.unparse(batch.flatMap(linesOf), { escapeFormulae: NEEDS_GUARD })}\r\n`,
    1,
  );
  return [HEADER].concat(pieces);
}
