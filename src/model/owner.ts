import { z } from 'zod';
import { algorithmSchema } from './runs';
import { count, id, instant } from './values';

export const keySchema = z.object({
  /** The X25519 secret key, in hex. Only an encrypted backup may hold it. */
  secretKey: z.hex().length(64),
});

/** The secret key or, while that is only in the key store, the peer ID that it lies under. */
export const identitySchema = keySchema
  .extend({ peerId: z.uuid() })
  .partial()
  .refine(({ secretKey, peerId }) => !secretKey !== !peerId);
export type Identity = z.infer<typeof identitySchema>;

export const profileSchema = z.object({
  peerId: z.uuid(),
  /** Empty until onboarding ends. */
  alias: z.string(),
  defaultShare: z.boolean(),
  captureLocation: z.boolean(),
  algorithm: algorithmSchema,
  diagnosticsOptIn: z.boolean(),
  /** Null until the owner has been asked. */
  mapStyle: z.enum(['street', 'offline']).nullable(),
  createdAt: instant,
  /** The highest `updatedAt` and `revision` given out, deleted ratings included. */
  lastUpdatedAt: instant,
  lastRevision: count,
  /** Revisions compare only within an epoch. A restore starts a new one. */
  epoch: id,
  /** Of the latest encrypted backup that is known to have been saved. */
  backedUpAt: instant.optional(),
  /** When the owner last put off the reminder to make one. */
  remindedAt: instant.optional(),
});
export type Profile = z.infer<typeof profileSchema>;
