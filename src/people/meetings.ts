import type { Data } from '../model/data';
import type { ExchangeSession, Peer } from '../model/people';
import { listOf, rowsWhere } from '../lib/rows';

/** An exchange that got to its end. */
export interface Meeting {
  session: ExchangeSession;
  peer: Peer;
}

export const newestFirst = (a: ExchangeSession, b: ExchangeSession) =>
  b.startedAt - a.startedAt || (a.id < b.id ? -1 : 1);

/** Newest first. */
export const meetingsOf = ({
  sessions,
  peers,
}: Pick<Data, 'sessions' | 'peers'>): Meeting[] =>
  listOf(sessions)
    .sort(newestFirst)
    .flatMap(session => {
      const peer = session.peerId && peers.get(session.peerId);
      return peer && session.state === 'done' ? { session, peer } : [];
    });

export const meetingsOfEvening = (
  { sessions, peers }: Pick<Data, 'sessions' | 'peers'>,
  eveningId: string,
) =>
  meetingsOf({
    sessions: rowsWhere(sessions, ({ evening }) => evening?.id === eveningId),
    peers,
  });

/** Failed and cancelled ones too, newest first. */
export const sessionsWith = (
  sessions: Data['sessions'],
  peerId: string | null,
) =>
  listOf(sessions)
    .filter(session => session.peerId === peerId)
    .sort(newestFirst);
