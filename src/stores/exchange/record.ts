import { fail } from '../../exchange/channel/channelError';
import type { Evening } from '../../exchange/club/evening';
import { heldCursor } from '../../exchange/cursor';
import type { Encounter } from '../../exchange/encounter';
import { merge } from '../../exchange/merge';
import type { Outcome } from '../../exchange/outcomes';
import { pack, type EncodedPayload } from '../../exchange/pack';
import type { ProvedPeer, Received } from '../../exchange/payload';
import {
  amendSession,
  sessionOf,
  withFailure,
  withSession,
} from '../../exchange/session';
import { runInSlices } from '../../lib/task';
import type { Data } from '../../model/data';
import type { ExchangeSession } from '../../model/people';
import { withMembers } from '../../people/clubs';
import type { Core } from '../core';

/** Everything that one session reads from storage and writes to it. */
export function openRecord(
  { ports: { clock }, data, movies, log }: Core,
  encounter: () => Encounter,
  evening?: Pick<Evening, 'id' | 'club'>,
) {
  const added: Partial<ExchangeSession> = evening
    ? { evening: { id: evening.id, clubId: evening.club.id } }
    : {};
  const session = () => ({ ...sessionOf(encounter()), ...added });
  let presentedCursor: string | undefined;

  async function save(edit: (all: Data) => Promise<Partial<Data>>) {
    await movies.loadCatalogue();
    return (await data.changeAll(edit)) ?? fail('notSaved');
  }

  /** Adds facts that may come before or after the session is stored. */
  function amend(facts: Partial<ExchangeSession>) {
    Object.assign(added, facts);
    const { sessionId } = encounter();
    return data.changeAll(all => amendSession(all, sessionId, facts));
  }

  return {
    amend,

    /** Leaves a trace for the next launch, in case the app is killed. */
    begin: () => data.changeAll(all => withSession(all, session())),

    cursorOf: async ({ peerId }: ProvedPeer) =>
      (presentedCursor = await runInSlices(heldCursor(data.get(), peerId))),

    /** Packs behind the queued changes, since one of them may make a rating private. */
    async release(theirCursor?: string) {
      let payload!: EncodedPayload;
      await save(async all => {
        payload = await runInSlices(pack(all, clock.now(), theirCursor));
        return withSession(all, { ...session(), sentCount: payload.count });
      });
      return payload;
    },

    keep: (peer: ProvedPeer, received: Received) =>
      save(async all => {
        // The new cursor builds on rows that a Forget or a restore may just have removed.
        const held = await runInSlices(heldCursor(all, peer.peerId));
        const cursor = held === presentedCursor ? received.cursor : undefined;
        const now = clock.now();
        const delivery = { ...received, cursor, peer, session: session(), now };
        const merged = await runInSlices(
          merge(all, movies.catalogue(), delivery),
        );
        return evening && encounter().peer?.knowsPhrase
          ? { ...merged, ...withMembers(all, evening.club, [peer.peerId]) }
          : merged;
      }),

    async close(outcome: Outcome) {
      const now = clock.now();
      if (outcome !== 'done') {
        await data.changeAll(all => withFailure(all, session(), outcome, now));
      } else if (encounter().outgoing?.state === 'confirmed') {
        await amend({ deliveryConfirmed: true });
      }
      const { startedAt, sentCount, receivedCount } =
        data.get().sessions.get(encounter().sessionId) ?? session();
      log.note(
        `Exchange ${outcome} after ${now - startedAt} ms: ${sentCount} sent, ${receivedCount} received`,
      );
    },
  };
}
