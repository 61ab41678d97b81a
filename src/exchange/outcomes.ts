import type { ChannelErrorReason } from './channel/channelError';

export type FailureReason = ChannelErrorReason | 'declined' | 'notSaved';
export type Outcome = 'done' | FailureReason;

interface Explanation {
  state: 'failed' | 'cancelled';
  /** A failed session keeps this as its error. */
  message: string;
  advice: string;
}

const INCOMPATIBLE = 'Incompatible data from peer';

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
    'They stopped the exchange',
    'None of their ratings were saved.',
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
