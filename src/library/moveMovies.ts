import { draftOf, mapRows, type Rows } from '../lib/rows';
import type { Task } from '../lib/task';
import type { OwnData } from '../model/data';
import type { Movie } from '../model/movie';
import { withFactsOf } from '../movies/movie';
import { isImdbId, derivedIdOf } from '../movies/movieId';
import { editRatings } from './editRatings';

export interface Move {
  to: Movie;
  /** The old id goes on meaning this movie. A correction frees it instead. */
  keepsAlias: boolean;
}

/** Moves all that the owner has of some movies, given by their old ids, to other ids. */
export function* moveMovies(
  data: OwnData,
  moves: Rows<Move>,
  now: number,
): Task<OwnData> {
  if (moves.size === 0) {
    return data;
  }

  function moved<Row extends { movieId: string }>(row: Row): Row {
    const move = moves.get(row.movieId);
    return move ? { ...row, movieId: move.to.id } : row;
  }

  function rekeyed<Row>(
    rows: Rows<Row>,
    arrive: (row: Row, to: Movie, met?: Row) => Row,
  ) {
    const draft = draftOf(rows);
    moves.forEach((_, from) => draft.delete(from));
    moves.forEach(({ to }, from) => {
      const row = rows.get(from);
      if (row) {
        draft.set(to.id, arrive(row, to, draft.get(to.id)));
      }
    });
    return draft.rows();
  }

  const aliases = draftOf(mapRows(data.movieAliases, moved));
  moves.forEach(({ to, keepsAlias }, id) => {
    const old = data.movies.get(id);
    aliases.delete(to.id);
    if (keepsAlias) {
      aliases.set(id, { id, movieId: to.id });
    } else if (old && isImdbId(id)) {
      aliases.delete(derivedIdOf(old));
    }
  });
  const edits = Array.from(moves, ([movieId, { to }]) => ({
    movieId,
    moveTo: to.id,
  }));
  return {
    ...data,
    ...(yield* editRatings(data, edits, now)),
    watchlist: rekeyed(data.watchlist, (row, _, met) => met ?? moved(row)),
    hidden: rekeyed(data.hidden, (row, _, met) => met ?? moved(row)),
    diary: mapRows(data.diary, moved),
    importMatches: mapRows(data.importMatches, moved),
    movies: rekeyed(data.movies, (old, to, met) => withFactsOf(old, met ?? to)),
    movieAliases: aliases.rows(),
  };
}
