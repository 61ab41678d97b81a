import { counted } from '../lib/text';
import type { FailureReason } from './channel/channelError';

export type Outcome = 'done' | FailureReason;

/** Our payload. `sent` means that every byte went out, and `confirmed` that they saved it. */
export interface Outgoing {
  state: 'sending' | 'sent' | 'confirmed';
  count: number;
  remaining: number;
}

interface Explanation {
  state: 'failed' | 'cancelled';
  /** A failed session keeps this as its error. */
  message: string;
  advice: string;
}

const INCOMPATIBLE = 'Incompatible data from peer';
const INTERRUPTED = 'The exchange was interrupted';

const failed = (message: string, advice: string): Explanation => ({
  state: 'failed',
  message,
  advice,
});

export const FAILURES: Record<FailureReason, Explanation> = {
  cancelled: {
    state: 'cancelled',
    message: 'You called it off',
    advice: 'None of their ratings were saved.',
  },
  declined: {
    state: 'cancelled',
    message: 'They declined',
    advice: 'No ratings left either phone.',
  },
  busy: failed(
    'They are busy',
    'That phone is in another exchange. Try again in a moment.',
  ),
  notFound: failed(
    'Could not reach them',
    'Move closer, and check that their exchange is still on.',
  ),
  timedOut: failed(
    'Timed out',
    'Keep Foyer open on both phones, and accept within a minute.',
  ),
  closed: failed(
    INTERRUPTED,
    'They stopped it or left Foyer. None of their ratings were saved.',
  ),
  interrupted: failed(
    INTERRUPTED,
    'Foyer has to stay open. None of their ratings were saved.',
  ),
  notInvited: failed('Not at this club night', 'Connect to them instead.'),
  notReady: failed('They have not started yet', 'Try again in a moment.'),
  sameIdentity: failed(
    'That phone is a copy of yours',
    'Both have one identity, from the same backup. Reinstall Foyer on one to make it a new person.',
  ),
  impostor: failed(
    'They are not who they claimed to be',
    'No ratings left your phone.',
  ),
  lost: failed(
    'Connection lost',
    'None of their ratings were saved. Move closer and try again.',
  ),
  radioOff: failed(
    'Bluetooth was switched off',
    'None of their ratings were saved.',
  ),
  garbled: failed(INCOMPATIBLE, 'None of their ratings were saved.'),
  unknownVersion: failed(
    INCOMPATIBLE,
    'Your versions of Foyer differ. Update both phones and try again.',
  ),
  overLimit: failed(
    'Too many ratings from one person',
    'Nothing was saved. Forget them to start afresh.',
  ),
  notSaved: failed(
    'Could not save their ratings',
    'Free some space on your phone and try again.',
  ),
};

/** A failure here does not call back what has gone out, so the advice says what has. */
export function explain(
  failure: FailureReason,
  outgoing: Pick<Outgoing, 'state' | 'count'> | null,
) {
  const { message, advice } = FAILURES[failure];
  if (!outgoing?.count) {
    return { message, advice };
  }
  const yours = counted(outgoing.count, 'rating');
  const fate =
    outgoing.state === 'sending'
      ? `Your ${yours} may have reached them.`
      : `You had already sent ${yours}.`;
  return { message, advice: `${advice} ${fate}` };
}
