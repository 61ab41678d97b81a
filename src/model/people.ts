import { z } from 'zod';
import { count, id, instant, starsSchema } from './values';

/** Only the phone that issued it can read it. */
export const cursorSchema = z.string().max(512);

export const peerSchema = z.object({
  peerId: z.uuid(),
  alias: z.string(),
  firstSeen: instant,
  lastSeen: instant,
  /** In hex, once they have proved it in an exchange. */
  publicKey: z.hex().length(64).optional(),
  /** The owner's own name for them, which is never sent. */
  nickname: z.string().optional(),
  /** What they last delivered, and how many of their ratings were then held. */
  cursor: z.object({ text: cursorSchema, ratings: count }).optional(),
  /** Their clock at that delivery. A file made before it is refused. */
  lastSentAt: instant.optional(),
});
export type Peer = z.infer<typeof peerSchema>;

const receivedRatingSchema = z.object({
  movieId: id,
  stars: starsSchema,
  peerUpdatedAt: instant,
  receivedSessionId: id,
  /** The peer's own id for the movie, where ours differs. */
  sentAs: id.optional(),
  /** What these stars replaced. */
  previousStars: starsSchema.optional(),
});

/** Held under its peer's ID. */
export const peerRatingSchema = receivedRatingSchema.extend({
  /** Their earlier ratings under other ids of this movie, in case the ids part again. */
  outranked: z.array(receivedRatingSchema).optional(),
});
export type PeerRating = z.infer<typeof peerRatingSchema>;

export const sessionSchema = z.object({
  id,
  /** Null if it ended before the other phone was recognised or proved its ID. */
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
  /** How many of their ratings were over the limit of one exchange. */
  remainingCount: count.optional(),
  /** The club night that it was part of. */
  evening: z.object({ id, clubId: id }).optional(),
  /** The ratings came in a sealed file. */
  byFile: z.literal(true).optional(),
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
