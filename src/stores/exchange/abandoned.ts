import { explain } from '../../exchange/outcomes';
import { withFailure } from '../../exchange/session';
import { listOf } from '../../lib/rows';
import type { Core } from '../core';

/** Fails the sessions that the app was killed in, and tells the owner. */
export async function closeAbandoned({ data, notices }: Core) {
  await data.opened();
  if (data.state.getState().trouble) {
    return;
  }
  const abandoned = listOf(data.get().sessions).filter(
    ({ state }) => state === 'connecting' || state === 'transferring',
  );
  if (abandoned.length === 0) {
    return;
  }
  await data.changeAll(({ sessions }) =>
    abandoned.reduce(
      (soFar, session) =>
        withFailure(soFar, session, 'interrupted', session.startedAt),
      { sessions },
    ),
  );
  const { message, advice } = explain('interrupted', {
    state: 'sending',
    count: Math.max(...abandoned.map(({ sentCount }) => sentCount)),
  });
  notices.fail(`${message}. ${advice}`);
}
