/** What version 1.0 stored and exported, and how it becomes today's data. */
import { partition } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { listOf, mapRows, rowsBy, rowsWhere, type Rows } from '../lib/rows';
import { nothingCollected, type Data } from '../model/data';
import {
  hiddenMovieSchema,
  myRatingSchema,
  oldestFirst,
  seenMark,
} from '../model/library';
import { profileSchema } from '../model/owner';
import { idAgreeingWithName, isImdbId } from '../movies/movieId';
import { collections, keyed, single, type Collection } from './collections';

const profileV1 = profileSchema.omit({ lastRevision: true, epoch: true });
const ratingV1 = myRatingSchema.omit({
  revision: true,
  sharedAs: true,
  givenAt: true,
});
const hiddenV1 = hiddenMovieSchema.extend({
  reason: z.enum(['seen', 'uninterested']),
});

const UNCHANGED = [
  'identity',
  'watchlist',
  'movies',
  'importMatches',
  'log',
  'peers',
  'sessions',
  'runs',
  'peerMovies',
  'peerRatings',
] as const;

export const collectionsV1: Partial<Record<keyof Data, Collection<unknown>>> = {
  ...pick(collections, UNCHANGED),
  profile: single(profileV1),
  ratings: keyed(ratingV1, row => row.movieId),
  hidden: keyed(hiddenV1, row => row.movieId),
};

interface DataV1 extends Pick<Data, (typeof UNCHANGED)[number]> {
  profile: z.infer<typeof profileV1>;
  ratings: Rows<z.infer<typeof ratingV1>>;
  hidden: Rows<z.infer<typeof hiddenV1>>;
}

/** In format 1 a corrected movie was sent under the id of its old name, which is now another film's. */
function withPeersIdsMended({
  peerMovies,
  peerRatings,
  runs,
}: Partial<DataV1>) {
  const misnamed = rowsWhere(
    peerMovies ?? nothingCollected.peerMovies,
    movie => idAgreeingWithName(movie) !== movie.id,
  );
  if (!peerMovies || !peerRatings || !runs || misnamed.size === 0) {
    return {};
  }
  const mended = mapRows(misnamed, movie => ({
    ...movie,
    id: idAgreeingWithName(movie),
  }));
  function moved<Row extends { movieId: string }>(row: Row): Row {
    const movie = mended.get(row.movieId);
    return movie ? { ...row, movieId: movie.id } : row;
  }
  return {
    peerMovies: rowsBy(
      listOf(peerMovies).map(movie => mended.get(movie.id) ?? movie),
      'id',
    ),
    peerRatings: mapRows(peerRatings, held =>
      rowsBy(listOf(held).map(moved), 'movieId'),
    ),
    runs: mapRows(runs, run => ({ ...run, items: run.items.map(moved) })),
  };
}

/** Takes the owner's collections, the collected ones or both, as `collectionsV1` read them. */
export function upgradeFromV1(read: object): Partial<Data> {
  const { profile, ratings, hidden, ...rest } = read as Partial<DataV1>;
  const { watchlist, movies } = rest;
  Object.assign(rest, withPeersIdsMended(rest));
  if (!ratings || !hidden || !watchlist || !movies) {
    return rest;
  }
  const revisions = new Map(
    oldestFirst(listOf(ratings)).map((rating, at) => [rating, at + 1]),
  );
  const [seen, unwanted] = partition(
    listOf(hidden),
    ({ reason }) => reason === 'seen',
  );
  return {
    ...rest,
    ...(profile && {
      profile: {
        ...profile,
        // The street map was a default, which is not an agreement.
        mapStyle: profile.mapStyle === 'offline' ? 'offline' : null,
        lastRevision: ratings.size,
        epoch: uuid(),
      },
    }),
    ratings: mapRows(ratings, rating => ({
      ...rating,
      revision: revisions.get(rating)!,
      // A private one may have been shared before.
      ...(!isImdbId(rating.movieId) && { sharedAs: [rating.movieId] }),
    })),
    hidden: rowsBy(
      unwanted.map(row => omit(row, ['reason'])),
      'movieId',
    ),
    diary: rowsBy(
      seen.map(({ movieId }) => seenMark(movieId)),
      'id',
    ),
    // The catalogue's movies outlived their deleted ratings.
    movies: rowsWhere(
      movies,
      ({ id, fetchedAt }) =>
        fetchedAt === null ||
        [ratings, watchlist, hidden].some(list => list.has(id)),
    ),
  };
}
