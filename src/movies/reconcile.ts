import { uniqBy } from 'es-toolkit/array';
import type { Data } from '../model/data';
import { instantOf } from '../lib/dates';
import type { Movie, MyRating, PeerRating } from '../model/schemas';
import { copyOf, listOf, type Rows } from '../lib/rows';
import { eachInSteps, type Task } from '../lib/task';
import { partialMovie } from './movie';
import { createResolver, type MovieResolver } from './resolver';

type Renames = ReadonlyMap<string, string>;

/**
 * Makes one movie of a derived id and the id it stands for, everywhere, and
 * gives the owner's sketched movies the catalogue's facts. Run it on any data
 * that has gained movies. Collections with nothing to mend keep their identity.
 */
export function* reconcile(data: Data, catalogue: Rows<Movie>): Task<Data> {
  const index = createResolver(catalogue, data);
  const renames = new Map<string, string>();
  const weigh = (movie: Movie) => {
    const id = index.canonicalId(movie);
    if (id !== movie.id) {
      renames.set(movie.id, id);
    }
  };
  // A short stride, because one look-up can fold a whole year's titles.
  yield* eachInSteps(listOf(data.movies), weigh, 5);
  yield* eachInSteps(listOf(data.peerMovies), weigh, 5);
  const joined = renames.size > 0 ? yield* rename(data, renames, index) : data;
  return { ...joined, movies: enrich(joined.movies, catalogue) };
}

function enrich(movies: Rows<Movie>, catalogue: Rows<Movie>): Rows<Movie> {
  const fuller = listOf(movies).flatMap(
    ({ id, fetchedAt }) => (fetchedAt === null && catalogue.get(id)) || [],
  );
  return fuller.length === 0
    ? movies
    : fuller.reduce(
        (all, movie) => all.set(movie.id, partialMovie(movie)),
        copyOf(movies),
      );
}

function* rename(
  data: Data,
  renames: Renames,
  index: MovieResolver,
): Task<Data> {
  const renamed = <Row extends { movieId: string }>(row: Row): Row => {
    const movieId = renames.get(row.movieId);
    return movieId ? { ...row, movieId } : row;
  };
  const moved = <Row extends { movieId: string }>(
    rows: Rows<Row>,
    merge: (settled: Row, arriving: Row) => Row = settled => settled,
  ) =>
    move(rows, renames, (row, settled) =>
      settled ? merge(settled, renamed(row)) : renamed(row),
    );
  const settledMovie = (movie: Movie) => {
    const settled = index.get(renames.get(movie.id)!)!;
    return {
      ...partialMovie(settled),
      director: settled.director || movie.director,
    };
  };

  const peerRatings = new Map<string, Rows<PeerRating>>();
  for (const [peerId, ratings] of data.peerRatings) {
    peerRatings.set(peerId, moved(ratings, newerOfPeer));
    yield;
  }
  const ratings = moved(data.ratings, mergeMine);
  const lastUpdatedAt = listOf(ratings).reduce(
    (last, { updatedAt }) => Math.max(last, updatedAt),
    data.profile.lastUpdatedAt,
  );
  return {
    ...data,
    peerRatings,
    ratings,
    profile: { ...data.profile, lastUpdatedAt },
    watchlist: moved(data.watchlist),
    hidden: moved(data.hidden),
    movies: move(data.movies, renames, settledMovie),
    peerMovies: move(data.peerMovies, renames, settledMovie),
    importMatches: mapRows(data.importMatches, renamed),
    runs: mapRows(data.runs, run => ({
      ...run,
      items: uniqBy(run.items.map(renamed), item => item.movieId),
    })),
  };
}

function move<Row>(
  rows: Rows<Row>,
  renames: Renames,
  arrive: (row: Row, settled: Row | undefined) => Row,
): Rows<Row> {
  let result: Map<string, Row> | undefined;
  rows.forEach((row, from) => {
    const to = renames.get(from);
    if (to) {
      result ??= copyOf(rows);
      result.set(to, arrive(row, result.get(to))).delete(from);
    }
  });
  return result ?? rows;
}

const mapRows = <Row>(rows: Rows<Row>, map: (row: Row) => Row) =>
  new Map(Array.from(rows, ([key, row]) => [key, map(row)]));

const newerOfPeer = (a: PeerRating, b: PeerRating) =>
  b.peerUpdatedAt > a.peerUpdatedAt ? b : a;

/** The newer stars win, and private wins. */
function mergeMine(a: MyRating, b: MyRating): MyRating {
  const lead =
    instantOf(b.ratedAt ?? 0) - instantOf(a.ratedAt ?? 0) ||
    b.updatedAt - a.updatedAt;
  const [older, newer] = lead > 0 ? [a, b] : [b, a];
  return {
    ...newer,
    shared: a.shared && b.shared,
    // Peers may hold the other version, and must see this one as later.
    updatedAt: Math.max(newer.updatedAt, older.updatedAt + 1),
  };
}
