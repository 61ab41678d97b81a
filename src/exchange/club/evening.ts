/** One club night on one phone: whom it accepts, and whom it calls next. */
import { millisecondsInHour } from 'date-fns/constants';
import { withRow, type Rows } from '../../lib/rows';
import type { Club } from '../../model/people';
import type { NearbyPhone } from '../../ports/PeerLink';
import type { Encounter } from '../encounter';
import type { Introduction, Person } from '../hello';
import type { Outcome } from '../outcomes';
import type { Verdict } from '../runExchange';

export const EVENING_HOURS = 3;

export interface Terms {
  phrase: string | null;
  /** While false, the phone only finds out who has joined. */
  isExchanging: boolean;
  leftOut: Person[];
}

export interface Evening extends Terms {
  id: string;
  /** As it was at the start. A new club is stored when its first member joins. */
  club: Club;
  startedAt: number;
  termsChangedAt: number;
  /** By handle. */
  calls: Rows<Call>;
}

interface Call {
  latest: Encounter;
  /** The latest that got through, if any has. */
  answered?: Encounter;
  failures: number;
  retryAt: number;
}

/** When to call again. A refusal can wait, because a phone that changes its mind calls back. */
const RETRY_MS: Partial<Record<Outcome, number>> = {
  busy: 1000,
  notReady: 30_000,
  notInvited: 120_000,
  done: Infinity,
  cancelled: Infinity,
  declined: Infinity,
  impostor: Infinity,
  overLimit: Infinity,
  sameIdentity: Infinity,
  unknownVersion: Infinity,
};
/** For any other failure, doubled each time. It is long so that the phone can scan, and see who has left. */
const FIRST_BACK_OFF_MS = 8000;

export const hasExpired = ({ startedAt }: Evening, now: number) =>
  Math.abs(now - startedAt) >= EVENING_HOURS * millisecondsInHour;

/** Someone new has no peer ID yet, so their alias has to do. */
export const isSamePerson = (named: Person, person: Person) =>
  named.peerId ? named.peerId === person.peerId : named.alias === person.alias;

export const isLeftOut = ({ leftOut }: Terms, person: Person) =>
  leftOut.some(named => isSamePerson(named, person));

export const membersOf = ({ club }: Evening, clubs: Rows<Club>) =>
  clubs.get(club.id)?.memberIds ?? [];

export function verdictOn(
  evening: Evening,
  clubs: Rows<Club>,
  peer: Introduction,
): Verdict {
  const isMember = membersOf(evening, clubs).includes(peer.peerId ?? '');
  if (!isMember && !peer.knowsPhrase) {
    return 'notInvited';
  }
  if (!evening.isExchanging) {
    return 'notReady';
  }
  return isLeftOut(evening, peer) ? 'declined' : 'accept';
}

/** `jitter`, from 0 to 1, makes phones that dial each other fall out of step. */
export function withCall(
  evening: Evening,
  latest: Encounter,
  now: number,
  jitter: number,
): Evening {
  const { handle, peer, outcome, outgoing } = latest;
  const { answered, failures = 0 } = evening.calls.get(handle) ?? {};
  const hasMore = outcome === 'done' && !!outgoing?.remaining;
  const usualWait = outcome ? RETRY_MS[outcome] : Infinity;
  const wait = hasMore ? 0 : (usualWait ?? FIRST_BACK_OFF_MS * 2 ** failures);
  const isRefusal = outcome && outcome !== 'busy' && usualWait;
  return {
    ...evening,
    calls: withRow(evening.calls, handle, {
      latest,
      answered: peer || isRefusal ? latest : answered,
      failures: usualWait ? failures : failures + 1,
      retryAt: now + wait * (1 + jitter),
    }),
  };
}

/** Those not called yet, those due again, and those who may answer differently under new terms. */
export const phonesToCall = (
  { calls, termsChangedAt }: Evening,
  nearby: readonly NearbyPhone[],
  now: number,
) =>
  nearby.filter(({ handle }) => {
    const call = calls.get(handle);
    return (
      !call ||
      now >= call.retryAt ||
      (call.latest.outcome !== 'done' &&
        call.latest.startedAt <= termsChangedAt)
    );
  });
