import type { ExchangeSession, Peer } from '../model/people';
import { listOf, type Rows } from '../lib/rows';
import { fold } from '../lib/text';
import type { NearbyPhone } from '../ports/PeerLink';
import type { Introduction } from './runExchange';
import { FAILURES, type Outcome } from './outcomes';
import type { Sender } from './payload';

/** An exchange with one phone, as the screen follows it. */
export interface Encounter extends NearbyPhone {
  sessionId: string;
  stage:
    | 'connecting'
    /** The owner has yet to answer. */
    | 'asking'
    /** The other owner has yet to answer. */
    | 'waiting'
    | 'transferring'
    /** Both payloads have crossed, and it is too late to cancel. */
    | 'saving';
  peer: Introduction | null;
  /** Of each payload, from 0 to 1. */
  progress: { in: number; out: number };
  /** Null while it goes on. */
  outcome: Outcome | null;
}

export interface NearbyPeer extends NearbyPhone {
  inRange: boolean;
  encounter?: Encounter;
}

/**
 * Everyone in range, with our last encounter. The latest one stays listed when
 * its phone is out of sight, so that the owner can read what went wrong.
 */
export function listNearbyPeers(
  nearby: readonly NearbyPhone[],
  earlier: Rows<Encounter>,
  latest: Encounter | null,
): NearbyPeer[] {
  const inRange = nearby.map(phone => ({
    ...phone,
    inRange: true,
    encounter:
      phone.handle === latest?.handle ? latest : earlier.get(phone.handle),
  }));
  if (
    !latest ||
    latest.outcome === 'done' ||
    inRange.some(({ encounter }) => encounter === latest)
  ) {
    return inRange;
  }
  const { handle, label } = latest;
  return [{ handle, label, inRange: false, encounter: latest }, ...inRange];
}

export const isUnderWay = (encounter?: Encounter | null) =>
  encounter?.outcome === null;

export function statusOf(encounter?: Encounter): ExchangeSession['state'] {
  if (!encounter) {
    return 'discovering';
  }
  const { stage, outcome } = encounter;
  if (outcome) {
    return outcome === 'done' ? outcome : FAILURES[outcome].state;
  }
  return stage === 'transferring' || stage === 'saving'
    ? 'transferring'
    : 'connecting';
}

/** Anyone can take any alias, so the owner is told when a name and an ID disagree. */
export function aliasCaution({ peerId, alias }: Sender, peers: Rows<Peer>) {
  const known = peers.get(peerId);
  if (known) {
    return known.alias === alias ? null : `You knew them as ${known.alias}.`;
  }
  const plain = (name: string) => fold(name) || name;
  const namesake = listOf(peers).find(
    other => plain(other.alias) === plain(alias),
  );
  return namesake
    ? `This is not the phone you know as ${namesake.alias}.`
    : null;
}
