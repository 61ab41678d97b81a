import { once } from 'es-toolkit/function';
import { z } from 'zod';
import type { CollectedData, Data, OwnData } from '../model/data';
import * as model from '../model/schemas';
import type { Rows } from '../lib/rows';

export type Row = Record<string, unknown>;

/** A collection is stored in parts: one for each peer's ratings, else just one. */
export type Parts = Rows<Rows<Row>>;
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
  return {
    fields: Object.keys(schema.shape),
    keyOf,
    parse: value => compiled().safeParse(value).data,
  };
}

const single = <Record extends Row>(
  schema: Schema<Record>,
): Collection<Record> => ({
  ...rowKind(schema, () => ONLY),
  split: record => new Map([[ONLY, new Map([[ONLY, record]])]]),
  join: parts => parts.get(ONLY)?.get(ONLY) as Record | undefined,
});

const keyed = <Record extends Row>(
  schema: Schema<Record>,
  keyOf: (row: Record) => string,
): Collection<Rows<Record>> => ({
  ...rowKind(schema, keyOf),
  split: rows => new Map([[ONLY, rows]]),
  join: parts => (parts.get(ONLY) ?? new Map()) as Rows<Record>,
});

type Collections<Of> = { [Name in keyof Of]: Collection<Of[Name]> };

const own: Collections<OwnData> = {
  identity: single(model.identitySchema),
  profile: single(model.profileSchema),
  ratings: keyed(model.myRatingSchema, row => row.movieId),
  watchlist: keyed(model.watchlistItemSchema, row => row.movieId),
  hidden: keyed(model.hiddenMovieSchema, row => row.movieId),
  movies: keyed(model.movieSchema, row => row.id),
  importMatches: keyed(model.importMatchSchema, match => match.row),
  log: keyed(model.logEntrySchema, row => String(row.serial)),
};

const collected: Collections<CollectedData> = {
  peers: keyed(model.peerSchema, row => row.peerId),
  sessions: keyed(model.sessionSchema, row => row.id),
  runs: keyed(model.runSchema, row => row.id),
  peerMovies: keyed(model.movieSchema, row => row.id),
  peerRatings: {
    ...rowKind(model.peerRatingSchema, (row: model.PeerRating) => row.movieId),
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
