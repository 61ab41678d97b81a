import { sample } from 'es-toolkit/array';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { attendanceOf } from '../../exchange/club/attendance';
import {
  hasExpired,
  isSamePerson,
  phonesToCall,
  verdictOn,
  withCall,
  type Evening,
  type Terms,
} from '../../exchange/club/evening';
import { keyOfPhrase, tidyPhrase } from '../../exchange/club/phrase';
import { isUnderWay, type Encounter } from '../../exchange/encounter';
import type { Person } from '../../exchange/hello';
import { explain } from '../../exchange/outcomes';
import { listOf } from '../../lib/rows';
import type { Club } from '../../model/people';
import type { Core } from '../core';
import type { ExchangeStore } from './exchangeStore';

const TICK_MS = 250;
/** A phone cannot scan while it dials, so it first listens to the room. */
const LISTEN_TICKS = 6;

/** Works through everyone at a club night, with no owner at the screen. */
export function createClubNightStore(core: Core, exchange: ExchangeStore) {
  const { data, lifetime, notices, ports } = core;
  const { clock, foreground } = ports;
  const state = createStore(() => ({ evening: null as Evening | null }));
  const current = () => state.getState().evening;
  let stops: (() => void)[] = [];
  let ticksOnAir = 0;

  /** With a phrase or `waitFirst`, no rating leaves before `beginExchanging`. */
  async function start(club: Club, { phrase = '', waitFirst = false } = {}) {
    if (current()) {
      return;
    }
    const evening: Evening = {
      id: uuid(),
      club,
      phrase: tidyPhrase(phrase) || null,
      isExchanging: !phrase && !waitFirst,
      leftOut: [],
      startedAt: clock.now(),
      termsChangedAt: 0,
      calls: new Map(),
    };
    state.setState({ evening });
    const phraseKey = evening.phrase && (await keyOfPhrase(evening.phrase));
    if (current()?.id !== evening.id) {
      return;
    }
    exchange.invite({
      evening,
      phraseKey: phraseKey || undefined,
      verdictOn(peer) {
        const now = current();
        return now?.id === evening.id && !hasExpired(now, clock.now())
          ? verdictOn(now, data.get().clubs, peer)
          : 'notInvited';
      },
    });
    ticksOnAir = 0;
    const ticker = setInterval(tick, TICK_MS);
    stops = [
      () => clearInterval(ticker),
      exchange.onChange(follow),
      // Leaving the app takes the phone off the air, but not out of the evening.
      foreground.onReturn(() => {
        tick();
        return current() && exchange.start();
      }),
    ];
    await exchange.start();
  }

  function tick() {
    const evening = current()!;
    const { mode, nearby } = exchange.state.getState();
    const isBarred = mode === 'refused' || mode === 'unsupported';
    ticksOnAir = mode === 'on' ? ticksOnAir + 1 : 0;
    if (isBarred || hasExpired(evening, clock.now())) {
      end();
    } else if (ticksOnAir > LISTEN_TICKS && !exchange.isBusy()) {
      const due = phonesToCall(evening, nearby, clock.now());
      if (due.length > 0) {
        // Picking at random spreads a room's calls, with no leader.
        exchange.connect(sample(due).handle, 'automatic');
      }
    }
  }

  function follow(encounter: Encounter) {
    const evening = withCall(current()!, encounter, clock.now(), Math.random());
    state.setState({ evening });
    const { nearby, encounter: onScreen } = exchange.state.getState();
    if (
      encounter.outcome === 'done' &&
      // With a phrase, nobody can say who else will come.
      !evening.phrase &&
      !isUnderWay(onScreen) &&
      attendanceOf(evening, data.get(), nearby).isComplete
    ) {
      end();
    }
  }

  function changeTerms(change: (terms: Terms) => Partial<Terms>) {
    const now = current();
    state.setState({
      evening: now && { ...now, ...change(now), termsChangedAt: clock.now() },
    });
  }

  function reportIfCutShort({ outcome, stage, peer, outgoing }: Encounter) {
    if (!outcome && stage === 'transferring') {
      const { advice } = explain('cancelled', outgoing);
      notices.show({
        text: `You had not finished with ${peer?.alias}. ${advice}`,
      });
    }
  }

  function end() {
    const evening = current();
    if (evening) {
      listOf(evening.calls).forEach(({ latest }) => reportIfCutShort(latest));
      stops.splice(0).forEach(stop => stop());
      exchange.invite(null);
      // A refused permission stays on screen.
      if (['starting', 'on'].includes(exchange.state.getState().mode)) {
        exchange.stop();
      }
      state.setState({ evening: null });
    }
  }
  lifetime.addEventListener('abort', end);

  return {
    state,
    start,
    end,
    beginExchanging: () => changeTerms(() => ({ isExchanging: true })),

    leaveOut({ peerId, alias }: Person) {
      const named = { peerId, alias };
      changeTerms(({ leftOut }) => ({ leftOut: leftOut.concat(named) }));
      exchange.hangUp(
        'cancelled',
        ({ peer }) => !!peer && isSamePerson(named, peer),
      );
    },

    letIn: (person: Person) =>
      changeTerms(({ leftOut }) => ({
        leftOut: leftOut.filter(named => !isSamePerson(named, person)),
      })),
  };
}
