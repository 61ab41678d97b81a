/** What version 1.0 stored and exported, and how it becomes today's data. */
import { partition } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { listOf, mapRows, rowsBy, rowsWhere, type Rows } from '../lib/rows';
import type { Data } from '../model/data';
import {
  hiddenMovieSchema,
  myRatingSchema,
  oldestFirst,
  seenMark,
} from '../model/library';
import { profileSchema } from '../model/owner';
import { isImdbId } from '../movies/movieId';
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

/** Takes the owner's collections, the collected ones or both, as `collectionsV1` read them. */
export function upgradeFromV1(read: object): Partial<Data> {
  const { profile, ratings, hidden, ...rest } = read as Partial<DataV1>;
  const { watchlist, movies } = rest;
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
      ...(rating.shared &&
        !isImdbId(rating.movieId) && { sharedAs: [rating.movieId] }),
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
