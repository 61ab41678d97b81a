import { createNanoEvents } from 'nanoevents';
import type { DropReason } from '../../src/ports/PeerLink';

export type CallWord =
  | { type: 'dial' | 'welcome' | 'busy' }
  /** The message itself comes with the last piece. */
  | { type: 'piece'; bytes: number; total: number; message?: Uint8Array }
  | { type: 'drop'; reason: DropReason };

export type Word =
  | { type: 'anyone' | 'gone' }
  | { type: 'here'; label: string }
  | (CallWord & { to: string; call: string });

export type Signal = Word & { from: string };

/** Carries each signal to every stand-in radio, in order and never at once. */
export interface Ether {
  post(signal: Signal): void;
  listen(listener: (signal: Signal) => void): void;
  /** Waited for between the pieces of a message. */
  pace(): Promise<unknown>;
}

export function memoryEther(): Ether {
  const events = createNanoEvents<{ signal(signal: Signal): void }>();
  return {
    post: signal => Promise.resolve().then(() => events.emit('signal', signal)),
    listen: listener => events.on('signal', listener),
    pace: () => Promise.resolve(),
  };
}
