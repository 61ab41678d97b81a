import type { DropReason } from '../../ports/PeerLink';

export type ChannelErrorReason =
  | DropReason
  | 'busy'
  | 'notFound'
  | 'overLimit'
  | 'unknownVersion'
  | 'timedOut'
  | 'cancelled';

/** Thrown wherever two phones cannot go on. */
export class ChannelError extends Error {
  constructor(readonly reason: ChannelErrorReason) {
    super(reason);
  }
}

/** Ciphers, inflate and UTF-8 all meet bad bytes with errors of their own. */
export const reasonOf = (error: unknown): ChannelErrorReason =>
  error instanceof ChannelError ? error.reason : 'garbled';
