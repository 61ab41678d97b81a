/**
 * The data model. Each record is declared once, as a schema: its type comes
 * from it, and storage and backups are checked against it.
 */
import { z } from 'zod';
import type { Labels } from './labels';

/** Milliseconds since 1970, up to the end of the year 9999. */
const instant = z.number().min(-62167219200000).max(253402300799999);

/** An instant, or a calendar day (`2019-03-01`) that is the same everywhere. */
const moment = z.union([instant, z.iso.date()]);
export type Moment = z.infer<typeof moment>;

export const STAR_STEPS = [0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];
export const starsSchema = z.literal(STAR_STEPS);

export const algorithmSchema = z.enum(['ucf', 'content', 'mf']);
export type Algorithm = z.infer<typeof algorithmSchema>;

const id = z.string().min(1);
const count = z.number().min(0);

export const identitySchema = z.object({
  /** The X25519 secret key, in hex. Only an encrypted backup may hold it. */
  secretKey: z.hex().length(64),
});
export type Identity = z.infer<typeof identitySchema>;

export const profileSchema = z.object({
  peerId: z.uuid(),
  /** Empty until onboarding ends. */
  alias: z.string(),
  defaultShare: z.boolean(),
  captureLocation: z.boolean(),
  algorithm: algorithmSchema,
  diagnosticsOptIn: z.boolean(),
  mapStyle: z.enum(['street', 'offline']),
  createdAt: instant,
  /** The highest `updatedAt` ever given out, deleted ratings included. */
  lastUpdatedAt: instant,
});
export type Profile = z.infer<typeof profileSchema>;

export const movieSchema = z.object({
  id,
  title: z.string().min(1),
  /** Null only where a file names a movie and gives no year. */
  year: z.number().nullable(),
  genres: z.array(z.string()),
  /** Co-directors are joined by a comma and a space. Empty if unknown. */
  director: z.string(),
  actors: z.array(z.string()),
  plot: z.string(),
  originalTitle: z.string().nullable(),
  language: z.string().nullable(),
  posterUrl: z.string().nullable(),
  /** When the movie source supplied it. Null for a peer's, a file's or the owner's own. */
  fetchedAt: instant.nullable(),
});
export type SavedMovie = z.infer<typeof movieSchema>;

/** Only the catalogue knows more than is saved. */
export interface Movie extends SavedMovie, Partial<Labels> {
  /** In minutes. */
  runtime?: number;
  countries?: readonly string[];
  otherTitles?: readonly string[];
}

export const myRatingSchema = z.object({
  movieId: id,
  stars: starsSchema,
  /** When the owner gave these stars. Null for an undated row of a file. */
  ratedAt: moment.nullable(),
  /** Orders this rating's versions for peers, so it only ever moves forward. */
  updatedAt: instant,
  shared: z.boolean(),
});
export type MyRating = z.infer<typeof myRatingSchema>;

export const watchlistItemSchema = z.object({ movieId: id, addedAt: moment });
export type WatchlistItem = z.infer<typeof watchlistItemSchema>;

/** A movie kept out of recommendations without being rated. */
export const hiddenMovieSchema = z.object({
  movieId: id,
  hiddenAt: instant,
  reason: z.enum(['seen', 'uninterested']),
});
export type HiddenMovie = z.infer<typeof hiddenMovieSchema>;

/** The owner's answer to "which movie is this row?", kept for the next import. */
export const importMatchSchema = z.object({ row: id, movieId: id });
export type ImportMatch = z.infer<typeof importMatchSchema>;

export const logEntrySchema = z.object({
  serial: count,
  at: instant,
  text: z.string(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const peerSchema = z.object({
  peerId: z.uuid(),
  alias: z.string(),
  firstSeen: instant,
  lastSeen: instant,
});
export type Peer = z.infer<typeof peerSchema>;

/** Held under its peer's ID. */
export const peerRatingSchema = z.object({
  movieId: id,
  stars: starsSchema,
  peerUpdatedAt: instant,
  receivedSessionId: id,
});
export type PeerRating = z.infer<typeof peerRatingSchema>;

export const sessionSchema = z.object({
  id,
  /** Null if the session ended before the other phone proved who it is. */
  peerId: z.uuid().nullable(),
  startedAt: instant,
  endedAt: instant.nullable(),
  state: z.enum([
    'discovering',
    'connecting',
    'transferring',
    'done',
    'failed',
    'cancelled',
  ]),
  sentCount: count,
  receivedCount: count,
  newCount: count,
  updatedCount: count,
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  placeLabel: z.string().nullable(),
  /** Whether the other phone acknowledged our ratings. */
  deliveryConfirmed: z.boolean(),
  error: z.string().nullable(),
});
export type ExchangeSession = z.infer<typeof sessionSchema>;

export const runSchema = z.object({
  id,
  algorithm: algorithmSchema,
  candidates: z.enum(['safeBets', 'longShots']),
  computedAt: instant,
  /** A digest of what it was computed from, to tell when it is out of date. */
  inputs: z.string(),
  /** The people whose ratings it was built on. */
  peerIds: z.array(id),
  items: z.array(
    z.object({
      movieId: id,
      /** Null where the algorithm could not score it. */
      score: z.number().nullable(),
      reason: z.string(),
      /** How many peers have rated it. */
      raters: count,
    }),
  ),
});
export type RecommendationRun = z.infer<typeof runSchema>;

export interface Spot {
  lat: number;
  lon: number;
}
