/** One session while it runs: the events of the protocol, and the state that they add up to. */
import { v4 as uuid } from 'uuid';
import type { ExchangeSession } from '../model/people';
import type { NearbyPhone } from '../ports/PeerLink';
import type { Origin } from './channel/secureChannel';
import type { Introduction } from './hello';
import { FAILURES, type Outcome, type Outgoing } from './outcomes';

export type SessionEvent =
  | { type: 'secured'; isAutomatic: boolean }
  | { type: 'introduced'; peer: Introduction }
  | { type: 'proved'; peerId: string }
  | { type: 'sending'; count: number; remaining: number }
  | { type: 'busy' | 'asked' | 'accepted' | 'sent' | 'received' | 'confirmed' }
  | { type: 'ended'; outcome: Outcome };

export interface Encounter extends NearbyPhone {
  sessionId: string;
  startedAt: number;
  /** A club night placed the call, on either phone. */
  isAutomatic: boolean;
  stage:
    | 'connecting'
    /** The other phone is busy, and will be called again. */
    | 'queued'
    /** The owner has yet to answer. */
    | 'asking'
    /** The other owner has yet to answer. */
    | 'waiting'
    | 'transferring'
    /** Both payloads have crossed, and it is too late to cancel. */
    | 'saving';
  peer: Introduction | null;
  /** Null until our payload starts to leave. */
  outgoing: Outgoing | null;
  /** Null while it goes on. */
  outcome: Outcome | null;
}

export const newEncounter = (
  phone: NearbyPhone,
  origin: Origin,
  startedAt: number,
): Encounter => ({
  ...phone,
  sessionId: uuid(),
  startedAt,
  isAutomatic: origin === 'automatic',
  stage: 'connecting',
  peer: null,
  outgoing: null,
  outcome: null,
});

/** Returns the same object if nothing that shows has changed. */
export function reduceEncounter(now: Encounter, event: SessionEvent) {
  const change = now.outcome ? null : changeOf(now, event);
  return change ? { ...now, ...change } : now;
}

function changeOf(
  { peer, outgoing }: Encounter,
  event: SessionEvent,
): Partial<Encounter> | null {
  switch (event.type) {
    case 'busy':
      return { stage: 'queued' };
    case 'secured':
      return { isAutomatic: event.isAutomatic };
    case 'introduced':
      return { peer: event.peer };
    case 'asked':
      return { stage: 'asking' };
    case 'accepted':
      return { stage: 'waiting' };
    case 'proved':
      return {
        stage: 'transferring',
        peer: peer && { ...peer, peerId: event.peerId },
      };
    case 'sending': {
      const { count, remaining } = event;
      return { outgoing: { count, remaining, state: 'sending' } };
    }
    case 'sent':
    case 'confirmed':
      return { outgoing: outgoing && { ...outgoing, state: event.type } };
    case 'received':
      return { stage: 'saving' };
    case 'ended':
      return { outcome: event.outcome };
  }
}

export const isUnderWay = (encounter?: Encounter | null) =>
  encounter?.outcome === null;

export const isProved = ({ stage }: Encounter) =>
  stage === 'transferring' || stage === 'saving';

export function statusOf(encounter?: Encounter): ExchangeSession['state'] {
  if (!encounter) {
    return 'discovering';
  }
  const { outcome } = encounter;
  if (outcome) {
    return outcome === 'done' ? outcome : FAILURES[outcome].state;
  }
  return isProved(encounter) ? 'transferring' : 'connecting';
}
