import type { DropReason } from '../../ports/PeerLink';

export type BreakReason =
  | DropReason
  | 'busy'
  | 'notFound'
  | 'unknownVersion'
  | 'timedOut'
  | 'cancelled';

/** Thrown wherever two phones cannot go on. */
export class Breakdown extends Error {
  constructor(readonly reason: BreakReason) {
    super(reason);
  }
}

/** Ciphers, inflate and UTF-8 all meet bad bytes with errors of their own. */
export const reasonOf = (error: unknown): BreakReason =>
  error instanceof Breakdown ? error.reason : 'garbled';
