import { z } from 'zod';
import { count, id, instant, starsSchema } from './values';

export const peerSchema = z.object({
  peerId: z.uuid(),
  alias: z.string(),
  firstSeen: instant,
  lastSeen: instant,
  /** In hex, once they have proved it in an exchange. */
  publicKey: z.hex().length(64).optional(),
});
export type Peer = z.infer<typeof peerSchema>;

/** Held under its peer's ID. */
export const peerRatingSchema = z.object({
  movieId: id,
  stars: starsSchema,
  peerUpdatedAt: instant,
  receivedSessionId: id,
  /** The peer's own id for the movie, where ours differs. */
  sentAs: id.optional(),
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

/** A named set of people who meet. */
export const clubSchema = z.object({
  id,
  name: z.string(),
  memberIds: z.array(z.uuid()),
  createdAt: instant,
});
export type Club = z.infer<typeof clubSchema>;
