import { chunk } from 'es-toolkit/array';
import Papa from 'papaparse';
import { NEEDS_GUARD } from '../formulaGuard';
import type { OwnData } from '../../model/data';
import { dayOf } from '../../lib/dates';
import type { MyRating } from '../../model/library';
import { listOf } from '../../lib/rows';
import { type Task, mapInSteps } from '../../lib/task';
import { lostMovie } from '../../movies/movie';
import { isImdbId } from '../../movies/movieId';

const HEADER = 'Title,Year,imdbID,Rating,WatchedDate\r\n';

/** Every rating, private ones too, under the columns that Letterboxd imports. */
export function* writeLetterboxdCsv({
  ratings,
  movies,
}: OwnData): Task<string[]> {
  const cellsOf = ({ movieId, stars, ratedAt }: MyRating) => {
    const { title, year } = movies.get(movieId) ?? lostMovie(movieId);
    const day = ratedAt === null ? null : dayOf(ratedAt);
    return [title, year, isImdbId(movieId) ? movieId : null, stars, day];
  };
  const pieces = yield* mapInSteps(
    chunk(listOf(ratings), 50),
    batch =>
      `${Papa.unparse(batch.map(cellsOf), { escapeFormulae: NEEDS_GUARD })}\r\n`,
    1,
  );
  return [HEADER].concat(pieces);
}
