import type { Data } from '../model/data';
import type { ExchangeSession, Peer } from '../model/people';
import { listOf } from '../lib/rows';
import { dotted, formatCount } from '../lib/text';

/** An exchange that got to its end. */
export interface Meeting {
  session: ExchangeSession;
  peer: Peer;
}

export const newestFirst = (a: ExchangeSession, b: ExchangeSession) =>
  b.startedAt - a.startedAt || (a.id < b.id ? -1 : 1);

/** Newest first. `within` is the id of a session or of a club night. */
export const meetingsOf = (
  { sessions, peers }: Pick<Data, 'sessions' | 'peers'>,
  within?: string,
): Meeting[] =>
  listOf(sessions)
    .filter(
      ({ id, evening }) => !within || id === within || evening?.id === within,
    )
    .sort(newestFirst)
    .flatMap(session => {
      const peer = session.peerId && peers.get(session.peerId);
      return peer && session.state === 'done' ? { session, peer } : [];
    });

export const describeChanges = ({ newCount, updatedCount }: ExchangeSession) =>
  dotted(
    newCount > 0 && `${formatCount(newCount)} new`,
    updatedCount > 0 && `${formatCount(updatedCount)} updated`,
  ) || 'nothing new';

/** Failed and cancelled ones too, newest first. */
export const sessionsWith = (
  sessions: Data['sessions'],
  peerId: string | null,
) =>
  listOf(sessions)
    .filter(session => session.peerId === peerId)
    .sort(newestFirst);
