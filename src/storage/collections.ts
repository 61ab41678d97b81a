import { once } from 'es-toolkit/function';
import { z } from 'zod';
import type { CollectedData, Data, OwnData } from '../model/data';
import { logEntrySchema } from '../model/diagnosticsLog';
import { unansweredRowSchema } from '../model/imports';
import {
  hiddenMovieSchema,
  importMatchSchema,
  myRatingSchema,
  tombstoneSchema,
  viewingSchema,
  watchlistItemSchema,
} from '../model/library';
import { movieAliasSchema, movieSchema } from '../model/movie';
import { identitySchema, profileSchema } from '../model/owner';
import {
  clubSchema,
  peerRatingSchema,
  peerSchema,
  sessionSchema,
  type PeerRating,
} from '../model/people';
import { runSchema } from '../model/runs';
import type { Rows } from '../lib/rows';

export type Row = Record<string, unknown>;

/** A collection is stored in parts: one for each peer's ratings, else just one. */
type Parts = Rows<Rows<Row>>;
const ONLY = 'all';

export interface RowKind {
  fields: string[];
  keyOf(row: Row): string;
  /** Undefined if the value is no such row. */
  parse(value: Row): Row | undefined;
}

export interface Collection<Value> extends RowKind {
  split(value: Value): Parts;
  /** Undefined if a record that must exist does not. */
  join(parts: Parts): Value | undefined;
}

type Schema<Record extends Row> = z.ZodObject & z.ZodType<Record>;

function rowKind<Record extends Row>(
  schema: Schema<Record>,
  keyOf: (row: Record) => string,
): RowKind {
  // Compiled, a schema checks rows twelve times faster on Hermes.
  const compiled = once(() => z.compile(schema));
  const fields = Object.keys(schema.shape);
  const optional = fields.filter(
    field => schema.shape[field] instanceof z.ZodOptional,
  );
  return {
    fields,
    keyOf,
    parse(value) {
      // A JSON array has only null for a missing value.
      optional.forEach(field => value[field] === null && delete value[field]);
      return compiled().safeParse(value).data;
    },
  };
}

export const single = <Record extends Row>(
  schema: Schema<Record>,
): Collection<Record> => ({
  ...rowKind(schema, () => ONLY),
  split: record => new Map([[ONLY, new Map([[ONLY, record]])]]),
  join: parts => parts.get(ONLY)?.get(ONLY) as Record | undefined,
});

export const keyed = <Record extends Row>(
  schema: Schema<Record>,
  keyOf: (row: Record) => string,
): Collection<Rows<Record>> => ({
  ...rowKind(schema, keyOf),
  split: rows => new Map([[ONLY, rows]]),
  join: parts => (parts.get(ONLY) ?? new Map()) as Rows<Record>,
});

type Collections<Of> = { [Name in keyof Of]: Collection<Of[Name]> };

const own: Collections<OwnData> = {
  identity: single(identitySchema),
  profile: single(profileSchema),
  ratings: keyed(myRatingSchema, row => row.movieId),
  tombstones: keyed(tombstoneSchema, row => row.movieId),
  watchlist: keyed(watchlistItemSchema, row => row.movieId),
  hidden: keyed(hiddenMovieSchema, row => row.movieId),
  diary: keyed(viewingSchema, row => row.id),
  movies: keyed(movieSchema, row => row.id),
  movieAliases: keyed(movieAliasSchema, row => row.id),
  importMatches: keyed(importMatchSchema, match => match.row),
  unanswered: keyed(unansweredRowSchema, row => row.id),
  log: keyed(logEntrySchema, row => String(row.serial)),
};

const collected: Collections<CollectedData> = {
  peers: keyed(peerSchema, row => row.peerId),
  sessions: keyed(sessionSchema, row => row.id),
  clubs: keyed(clubSchema, row => row.id),
  runs: keyed(runSchema, row => row.id),
  peerMovies: keyed(movieSchema, row => row.id),
  peerMovieAliases: keyed(movieAliasSchema, row => row.id),
  peerRatings: {
    ...rowKind(peerRatingSchema, (row: PeerRating) => row.movieId),
    split: byPeer => byPeer,
    join: parts => parts as CollectedData['peerRatings'],
  },
};

export const collections: Record<keyof Data, Collection<unknown>> = {
  ...own,
  ...collected,
};
export const OWN = Object.keys(own) as (keyof OwnData)[];
export const COLLECTED = Object.keys(collected) as (keyof CollectedData)[];
