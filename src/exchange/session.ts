import { v4 as uuid } from 'uuid';
import type { Data } from '../model/data';
import type { ExchangeSession } from '../model/people';
import { withRow } from '../lib/rows';
import { FAILURES, type FailureReason } from './outcomes';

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

export function endedBy(
  failure: FailureReason,
  session: ExchangeSession,
  endedAt: number,
): ExchangeSession {
  const { state, message } = FAILURES[failure];
  return {
    ...session,
    state,
    endedAt,
    error: state === 'failed' ? message : null,
  };
}

export const withSession = ({ sessions }: Data, session: ExchangeSession) => ({
  sessions: withRow(sessions, session.id, session),
});

/** Leaves alone a session that is not stored yet, or has been removed since. */
export function amendSession(
  data: Data,
  id: string,
  facts: Partial<ExchangeSession>,
): Partial<Data> {
  const session = data.sessions.get(id);
  return session ? withSession(data, { ...session, ...facts }) : {};
}
