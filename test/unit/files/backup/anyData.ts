import fc from '../../../support/fastCheck';
import { STAR_STEPS } from '../../../../src/model/values';
import { rowsBy } from '../../../../src/lib/rows';
import { cleanText } from '../../../../src/lib/text';
import { partialMovie } from '../../../../src/movies/movie';

const record = fields => fc.record(fields, { noNullPrototype: true });
const rows = (key, row) =>
  fc.array(row, { maxLength: 4 }).map(list => rowsBy(list, key));

const text = fc
  .string({ unit: 'grapheme', maxLength: 3 })
  .map(some => cleanText(`"\\${some}]`));
const instant = fc.integer({ min: -1e12, max: 253402300799999 });
const moment = fc.oneof(instant, fc.constant('2019-03-01'));
const movieId = fc.nat(20).map(n => `tt${9000000 + n}`);
const stars = fc.constantFrom(...STAR_STEPS);
const uuid = fc.uuid({ version: 4 });
const algorithm = fc.constantFrom('ucf', 'content', 'mf');

const movie = record({
  id: movieId,
  title: text,
  year: fc.option(fc.integer({ min: 1900, max: 2030 })),
  genres: fc.subarray(['Drama', 'Sci-Fi']),
  plot: text,
  fetchedAt: fc.option(instant),
}).map(partialMovie);

export const anyPreferences = record({
  alias: fc.constantFrom('Ana', '🎬'.repeat(24)),
  defaultShare: fc.boolean(),
  captureLocation: fc.boolean(),
  algorithm,
  createdAt: instant,
  lastUpdatedAt: fc.nat(),
});

export const anyCollections = record({
  ratings: rows(
    'movieId',
    record({
      movieId,
      stars,
      revision: fc.nat(),
      ratedAt: fc.option(moment),
      updatedAt: instant,
      shared: fc.boolean(),
    }),
  ),
  watchlist: rows('movieId', record({ movieId, addedAt: moment })),
  hidden: rows(
    'movieId',
    record({
      movieId,
      hiddenAt: instant,
    }),
  ),
  diary: rows(
    'id',
    record({
      id: uuid,
      movieId,
      watchedOn: fc.option(fc.constant('2019-03-01')),
      note: text,
      rewatch: fc.boolean(),
    }),
  ),
  clubs: rows(
    'id',
    record({
      id: uuid,
      name: text,
      memberIds: fc.array(uuid, { maxLength: 2 }),
      createdAt: instant,
    }),
  ),
  movies: rows('id', movie),
  importMatches: rows('row', record({ row: text, movieId })),
  unanswered: rows(
    'id',
    record({
      id: uuid,
      key: text,
      movie,
      stars: fc.option(stars),
      ratedAt: fc.option(instant),
      list: fc.constantFrom('watchlist', 'seen', null),
      addedAt: fc.option(instant),
      watchedOn: fc.option(fc.constant('2019-03-01')),
      note: text,
      rewatch: fc.boolean(),
    }),
  ),
  peers: rows(
    'peerId',
    record({
      peerId: uuid,
      alias: text,
      firstSeen: instant,
      lastSeen: instant,
    }),
  ),
  peerMovies: rows('id', movie),
  peerRatings: fc
    .array(
      fc.tuple(
        uuid,
        rows(
          'movieId',
          record({
            movieId,
            stars,
            peerUpdatedAt: instant,
            receivedSessionId: uuid,
          }),
        ),
      ),
      { maxLength: 3 },
    )
    .map(peers => new Map(peers.filter(([, ratings]) => ratings.size > 0))),
  sessions: rows(
    'id',
    record({
      id: uuid,
      peerId: fc.option(uuid),
      startedAt: instant,
      endedAt: fc.option(instant),
      state: fc.constantFrom('done', 'failed', 'cancelled'),
      sentCount: fc.nat(),
      receivedCount: fc.nat(),
      newCount: fc.nat(),
      updatedCount: fc.nat(),
      lat: fc.option(fc.double({ min: 0, max: 90, noNaN: true })),
      lon: fc.option(fc.double({ min: -180, max: -1, noNaN: true })),
      placeLabel: fc.option(text),
      deliveryConfirmed: fc.boolean(),
      error: fc.option(text),
    }),
  ),
  runs: rows(
    'id',
    record({
      id: uuid,
      algorithm,
      candidates: fc.constantFrom('safeBets', 'longShots'),
      computedAt: instant,
      inputs: text,
      peerIds: fc.array(uuid, { maxLength: 2 }),
      items: fc.array(
        record({
          movieId,
          score: fc.option(stars),
          reason: text,
          raters: fc.nat(),
        }),
        { maxLength: 2 },
      ),
    }),
  ),
});
