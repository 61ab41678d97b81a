import { merge } from '../exchange/merge';
import type { Outcome } from '../exchange/outcomes';
import type { Received, Sender } from '../exchange/payload';
import {
  amendSession,
  endedBy,
  newSession,
  withSession,
} from '../exchange/session';
import type { ExchangeSession } from '../model/people';
import { runInSlices } from '../lib/task';
import { placeLabel } from '../map/places/placeLabel';
import type { Core } from './core';

/** One session's way into storage. Nothing is written until it has ended. */
export function openRecord({ ports, data, movies, log }: Core) {
  const { clock, locator } = ports;
  let session = newSession(clock.now());

  /** Facts that come after the session was stored are added to it. */
  function learn(facts: Partial<ExchangeSession>) {
    session = { ...session, ...facts };
    return data.changeAll(all => amendSession(all, session.id, facts));
  }

  return {
    id: session.id,
    learn,

    async locate() {
      const spot = await locator.locate();
      if (spot) {
        const { lat, lon } = spot;
        const label = await placeLabel(spot).catch(() => null);
        await learn({ lat, lon, placeLabel: label });
      }
    },

    async keep(peer: Sender, received: Received) {
      await movies.loadCatalogue();
      const receipt = await data.changeAll(all => {
        const delivery = { ...received, peer, session, now: clock.now() };
        return runInSlices(merge(all, movies.catalogue(), delivery));
      });
      return receipt !== null;
    },

    async close(outcome: Outcome) {
      const now = clock.now();
      if (outcome !== 'done') {
        await data.changeAll(all =>
          withSession(all, endedBy(outcome, session, now)),
        );
      }
      const { startedAt, sentCount, receivedCount } =
        data.get().sessions.get(session.id) ?? session;
      log.note(
        `Exchange ${outcome} after ${now - startedAt} ms: ${sentCount} sent, ${receivedCount} received`,
      );
    },
  };
}
