import type { Task } from '../lib/task';
import { isImdbId, mayBeAlias } from '../movies/movieId';
import { eachColumn, mapColumns } from './columns';
import type { Corpus } from './corpus';

/**
 * Which movies may be suggested: each movie once, and none that `isRuledOut`
 * under any id. A movie that could be either of two namesakes rules out both.
 */
export function* openMovies(
  corpus: Corpus,
  isRuledOut: (movieId: string) => boolean,
): Task<(column: number) => boolean> {
  const { movies, index } = corpus;
  const sketched: number[] = [];
  yield* eachColumn(
    corpus,
    column => mayBeAlias(movies[column]!.id) && sketched.push(column),
  );

  const closed = new Set<string>();
  for (const movie of sketched.map(column => movies[column]!)) {
    const namesakes = index
      .named(movie.title, movie.year)
      .map(({ id }) => id)
      .filter(id => isImdbId(id) || mayBeAlias(id));
    if (isRuledOut(movie.id)) {
      namesakes.forEach(id => closed.add(id));
    } else if (namesakes.some(id => isImdbId(id) || id < movie.id)) {
      closed.add(movie.id);
    }
    yield;
  }

  const open = yield* mapColumns(corpus, column => {
    const { id } = movies[column]!;
    return closed.has(id) || isRuledOut(id) ? 0 : 1;
  });
  return column => open[column] === 1;
}
