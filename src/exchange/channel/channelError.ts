import type { DropReason } from '../../ports/PeerLink';

/** What a phone can say before it hangs up. The last two answer automatic calls. */
export const REFUSALS = ['declined', 'busy', 'notInvited', 'notReady'] as const;
export type Refusal = (typeof REFUSALS)[number];

export type FailureReason =
  | DropReason
  | Refusal
  | 'cancelled'
  | 'impostor'
  | 'interrupted'
  | 'notFound'
  | 'notSaved'
  | 'overLimit'
  | 'sameIdentity'
  | 'timedOut'
  | 'unknownVersion';

/** Thrown wherever two phones cannot go on. */
export class ChannelError extends Error {
  constructor(readonly reason: FailureReason) {
    super(reason);
  }
}

export function fail(reason: FailureReason): never {
  throw new ChannelError(reason);
}

/** Ciphers, inflate and UTF-8 all meet bad bytes with errors of their own. */
export const reasonOf = (error: unknown): FailureReason =>
  error instanceof ChannelError ? error.reason : 'garbled';
