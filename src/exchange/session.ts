/** A session as it is stored. */
import { v4 as uuid } from 'uuid';
import { draftOf, withRow } from '../lib/rows';
import type { Data } from '../model/data';
import type { ExchangeSession } from '../model/people';
import { sessionsWith } from '../people/meetings';
import type { FailureReason } from './channel/channelError';
import type { Origin } from './channel/secureChannel';
import { isProved, statusOf, type Encounter } from './encounter';
import { FAILURES, type Outcome } from './outcomes';

/** For each person, and for all strangers together. */
export const MAX_FAILURES_KEPT = 20;

type Sessions = Pick<Data, 'sessions'>;

export const newSession = (startedAt: number): ExchangeSession => ({
  id: uuid(),
  peerId: null,
  startedAt,
  endedAt: null,
  state: 'connecting',
  sentCount: 0,
  receivedCount: 0,
  newCount: 0,
  updatedCount: 0,
  lat: null,
  lon: null,
  placeLabel: null,
  deliveryConfirmed: false,
  error: null,
});

export function sessionOf(encounter: Encounter): ExchangeSession {
  const { sessionId, startedAt, peer, outgoing } = encounter;
  return {
    ...newSession(startedAt),
    id: sessionId,
    peerId: peer?.peerId ?? null,
    state: statusOf(encounter),
    sentCount: outgoing && outgoing.state !== 'sending' ? outgoing.count : 0,
  };
}

/** The owner is told of these even if the call got no further. */
const ALWAYS_SHOWN: Outcome[] = ['unknownVersion', 'sameIdentity'];

/** A call that the owner never saw, and that risked no rating, leaves no trace. */
export function isWorthStoring(
  encounter: Encounter,
  origin: Origin,
  outcome: Outcome,
) {
  if (encounter.isAutomatic) {
    return isProved(encounter);
  }
  return (
    !!encounter.peer ||
    (origin === 'owner' ? outcome !== 'busy' : ALWAYS_SHOWN.includes(outcome))
  );
}

export const withSession = (
  { sessions }: Sessions,
  session: ExchangeSession,
) => ({ sessions: withRow(sessions, session.id, session) });

/** The oldest failures make room, so that nobody can fill the phone by calling it. */
export function withFailure(
  data: Sessions,
  session: ExchangeSession,
  failure: FailureReason,
  endedAt: number,
): Sessions {
  const { state, message } = FAILURES[failure];
  const error = state === 'failed' ? message : null;
  const sessions = draftOf(data.sessions);
  sessionsWith(data.sessions, session.peerId)
    .filter(other => other.state !== 'done' && other.id !== session.id)
    .slice(MAX_FAILURES_KEPT - 1)
    .forEach(({ id }) => sessions.delete(id));
  sessions.set(session.id, { ...session, state, endedAt, error });
  return { sessions: sessions.rows() };
}

/** Leaves alone a session that is not stored yet, or has been removed since. */
export function amendSession(
  data: Sessions,
  id: string,
  facts: Partial<ExchangeSession>,
): Partial<Sessions> {
  const session = data.sessions.get(id);
  return session ? withSession(data, { ...session, ...facts }) : {};
}
