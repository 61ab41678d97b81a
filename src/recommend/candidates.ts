import type { Task } from '../lib/task';
import { isImdbId, isKeptApart } from '../movies/movieId';
import { namesakes } from '../movies/titleIndex';
import { eachColumn, mapColumns } from './columns';
import type { Corpus, Sources } from './corpus';

/**
 * Which movies may be suggested: none that `isRuledOut`. A movie that could be
 * either of two namesakes is never suggested, and its rating rules out both.
 */
export function* openMovies(
  corpus: Corpus,
  { catalogue, peerMovies }: Sources,
  isRuledOut: (movieId: string) => boolean,
): Task<(column: number) => boolean> {
  const { movies } = corpus;
  const derived: number[] = [];
  yield* eachColumn(
    corpus,
    column => isImdbId(movies[column]!.id) || derived.push(column),
  );

  const closed = new Set<string>();
  for (const { id, title, year } of derived.map(column => movies[column]!)) {
    for (const known of isKeptApart(id) ? [] : [catalogue, peerMovies]) {
      (yield* namesakes(known, title, year))
        .filter(
          other =>
            isImdbId(other.id) && corpus.index.canonicalId(other.id) !== id,
        )
        .forEach(other => closed.add(isRuledOut(id) ? other.id : id));
    }
    yield;
  }

  const open = yield* mapColumns(corpus, column => {
    const { id } = movies[column]!;
    return closed.has(id) || isRuledOut(id) ? 0 : 1;
  });
  return column => open[column] === 1;
}
