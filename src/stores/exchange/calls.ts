import { createNanoEvents } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FailureReason } from '../../exchange/channel/channelError';
import type { Origin } from '../../exchange/channel/secureChannel';
import type { Wire } from '../../exchange/channel/wire';
import { createDialer } from '../../exchange/dialer';
import {
  isProved,
  isUnderWay,
  type Encounter,
  type SessionEvent,
} from '../../exchange/encounter';
import { pauseAfter } from '../../exchange/throttle';
import { withRow, type Rows } from '../../lib/rows';
import type { NearbyPhone } from '../../ports/PeerLink';
import type { Core } from '../core';
import type { Locate } from './place';
import { createSession, type Invitation, type Session } from './session';

export interface CallState {
  nearby: NearbyPhone[];
  /** The one under way, or else the last. Automatic ones never show here. */
  encounter: Encounter | null;
  /** How it last ended with each phone, by handle. */
  earlier: Rows<Encounter>;
  /** The session that is waiting for its location. */
  locating: string | null;
  /** Incoming calls in a row that ended before both had accepted. */
  missedCalls: number;
  /** Of the club night under way. A call keeps the one that it began with. */
  invitation: Invitation | null;
}

type State = Pick<StoreApi<CallState>, 'getState'> & {
  setState(change: Partial<CallState>): void;
};

/** Places and takes calls, and decides which one the owner sees. */
export function createCalls(core: Core, state: State, locate: Locate) {
  const { getState, setState } = state;
  const events = createNanoEvents<{ change(encounter: Encounter): void }>();
  /** One at most is connected. Another may be dialling, or still being stored. */
  const live = new Set<Session>();
  /** Whole percents of the connected call's payloads. Apart, so that a step redraws little. */
  const percents = createStore(() => ({ in: 0, out: 0 }));
  const dialer = createDialer(core.ports.link, (wire, handle) =>
    run(handle, 'incoming', wire),
  );
  const isEngaged = () => isUnderWay(getState().encounter);
  let shown: Session | undefined;
  let lastMissedAt = 0;

  const isThrottled = () =>
    performance.now() < lastMissedAt + pauseAfter(getState().missedCalls);

  async function run(handle: string, origin: Origin, wire?: Wire) {
    const { nearby, encounter: onScreen, invitation } = getState();
    const listed = nearby.find(phone => phone.handle === handle);
    const isSheetTaken = isUnderWay(onScreen) && !!onScreen?.peer;
    const mayAsk = origin === 'owner' || !(isSheetTaken || isThrottled());
    const session = createSession(core, dialer, {
      phone: listed ?? { handle, label: null },
      origin,
      mayAsk,
      invitation,
      onProgress: ({ direction, bytes, total }) =>
        percents.setState({ [direction]: Math.floor((100 * bytes) / total) }),
      onChange(encounter, event) {
        if (event.type === 'accepted') {
          addPlace(session, invitation?.evening.id);
        } else if (event.type === 'proved') {
          percents.setState(percents.getInitialState());
        }
        if (mayAsk && !encounter.isAutomatic) {
          countMissed(encounter, event, origin);
          show(session, encounter, event);
        }
        events.emit('change', encounter);
      },
    });
    live.add(session);
    if (origin === 'owner') {
      shown = session;
      setState({ encounter: session.encounter() });
    }
    await session.run(wire);
    live.delete(session);
  }

  function countMissed(now: Encounter, { type }: SessionEvent, origin: Origin) {
    if (type === 'proved') {
      setState({ missedCalls: 0 });
    } else if (type === 'ended' && origin === 'incoming' && !isProved(now)) {
      lastMissedAt = performance.now();
      setState({ missedCalls: getState().missedCalls + 1 });
    }
  }

  function show(session: Session, encounter: Encounter, event: SessionEvent) {
    if (event.type === 'introduced' && session !== shown) {
      // A call that got through replaces our own dial, or three people could each wait for the next.
      shown?.close('busy');
      shown = session;
    } else if (event.type === 'ended' && !isEngaged()) {
      shown = session;
    }
    if (session === shown) {
      const { earlier } = getState();
      setState({
        encounter,
        earlier: encounter.outcome
          ? withRow(earlier, encounter.handle, encounter)
          : earlier,
      });
    }
  }

  async function addPlace(session: Session, eveningId?: string) {
    const { sessionId } = session.encounter();
    const finding = locate(eveningId ?? sessionId);
    if (finding) {
      setState({ locating: sessionId });
      await finding.then(place => place && session.amend(place));
      if (getState().locating === sessionId) {
        setState({ locating: null });
      }
    }
  }

  core.lifetime.addEventListener('abort', dialer.dispose);

  return {
    /** Resolves when the call is over. It does nothing while the owner is in another. */
    connect: async (handle: string, origin: Origin = 'owner') =>
      isEngaged() ? undefined : run(handle, origin),
    percents,
    isBusy: () => live.size > 0,
    accept: () => shown?.accept(),
    /** Declines, or calls off the exchange on screen. The radio stays on. */
    cancel: () => shown?.cancel(),
    answerAgain: () => setState({ missedCalls: 0 }),
    hangUp: (reason: FailureReason, isMeant = (_: Encounter) => true) =>
      live.forEach(call => isMeant(call.encounter()) && call.close(reason)),
    invite: (invitation: Invitation | null) => setState({ invitation }),
    /** Of every session, automatic ones included. */
    onChange: (listener: (encounter: Encounter) => void) =>
      events.on('change', listener),
  };
}
