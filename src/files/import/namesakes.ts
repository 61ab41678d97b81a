/** Which of a file's rows are about one movie. */
import { groupBy, uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { groupInSteps, mapInSteps, type Task } from '../../lib/task';
import { fold } from '../../lib/text';
import { directorsAgree } from '../../movies/credits';
import { isImdbId } from '../../movies/movieId';
import { hasOwnLink, type FileRow } from './fileRow';

/** Gives each of the rows of one title and year its movie's key. */
function keyAssigner(rows: FileRow[]) {
  const directed = rows.filter(({ movie }) => movie.director);
  const directorsDiffer = directed.some(
    ({ movie }) => !directorsAgree(movie, directed[0]!.movie),
  );
  const ownKey = (row: FileRow) =>
    hasOwnLink(row)
      ? row.key
      : directorsDiffer &&
        row.movie.director &&
        `${row.key} ${fold(row.movie.director)}`;
  const keyed = uniqBy(rows.filter(ownKey), ownKey);
  const hasNamesake = keyed.length > 1;
  const byStars = hasNamesake && groupBy(keyed, ({ stars }) => stars ?? 0);

  return (row: FileRow): FileRow => {
    // A diary's entry has no link to its movie, but its stars can tell.
    const fitting = byStars ? (byStars[row.starsThen ?? -1] ?? []) : keyed;
    const key =
      ownKey(row) || (fitting.length === 1 && ownKey(fitting[0]!)) || row.key;
    return hasNamesake || key !== row.key ? { ...row, key, hasNamesake } : row;
  };
}

/** Rows of one title and year are one movie, unless their links or their directors differ. */
export function* tellNamesakesApart(rows: FileRow[]): Task<FileRow[]> {
  const byName = yield* groupInSteps(rows, ({ movie, flaw }) =>
    flaw || isImdbId(movie.id) ? [] : [movie.id],
  );
  const assignerFor = memoize(keyAssigner);
  return yield* mapInSteps(rows, row => {
    const named = byName.get(row.movie.id);
    return named && named.length > 1 ? assignerFor(named)(row) : row;
  });
}
