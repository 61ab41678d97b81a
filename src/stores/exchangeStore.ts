import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import { describeReport } from '../exchange/bluetooth/reports';
import { isUnderWay, type Encounter } from '../exchange/encounters';
import { withRow, type Rows } from '../lib/rows';
import type { Connection, NearbyPhone, RadioState } from '../ports/PeerLink';
import type { Core } from './core';
import { beginEncounter } from './exchangeEncounter';

export interface ExchangeState {
  /** The radio runs, and the screen stays awake, only while this is `on`. */
  mode: 'idle' | 'starting' | 'on' | 'refused' | 'unsupported';
  radio: Exclude<RadioState, 'unauthorized' | 'unsupported'>;
  nearby: NearbyPhone[];
  /** The one under way, or else the last. */
  encounter: Encounter | null;
  /** How it last ended with each phone, by handle. */
  earlier: Rows<Encounter>;
  /** The session that is waiting for its location. */
  locating: string | null;
}

/** Being on the air: permissions, the radio, and one encounter at a time. */
export function createExchangeStore(core: Core) {
  const { ports, data, lifetime } = core;
  const { link, permissions, screenWake, foreground } = ports;
  const state = createStore<ExchangeState>(() => ({
    mode: 'idle',
    radio: 'on',
    nearby: [],
    encounter: null,
    earlier: new Map(),
    locating: null,
  }));
  const { getState, setState } = state;
  const isEngaged = () => isUnderWay(getState().encounter);
  let current: ReturnType<typeof beginEncounter> | undefined;
  let subscriptions: (() => void)[] = [];
  let stopAwaitingReturn: () => void = noop;
  let mayLocate = false;

  async function start() {
    if (['starting', 'on'].includes(getState().mode)) {
      return;
    }
    setState({ mode: 'starting' });
    const granted = await permissions.request(
      data.get().profile.captureLocation,
    );
    mayLocate = granted.location;
    // Only from here on: to Android, its own prompt is leaving the app.
    const stopWatching = foreground.onLeave(() => stop());
    // "Met before" needs the peers, which are read after the first screen.
    await data.opened();
    stopWatching();
    if (data.state.getState().trouble) {
      stop();
    } else if (getState().mode === 'starting') {
      return granted.nearby ? goOnAir() : stop('refused');
    }
  }

  function goOnAir() {
    const { alias, peerId } = data.get().profile;
    subscriptions = [
      link.onRadio(followRadio),
      link.onConnected(pickUp),
      foreground.onLeave(() => stop()),
      // An alias or an identity that the owner has dropped must not stay on the air.
      data.state.subscribe(() => {
        const { profile } = data.get();
        if (profile.alias !== alias || profile.peerId !== peerId) {
          stop();
        }
      }),
    ];
    screenWake.keepAwake(true);
    setState(({ encounter }) => ({
      mode: 'on',
      radio: 'on',
      encounter: isUnderWay(encounter) ? encounter : null,
      earlier: new Map(),
    }));
    link.startAdvertising(alias);
    link.startDiscovery(nearby => setState({ nearby }));
  }

  function stop(mode: ExchangeState['mode'] = 'idle') {
    if (getState().mode === 'on') {
      subscriptions.forEach(unsubscribe => unsubscribe());
      current?.close('cancelled');
      link.stop();
      screenWake.keepAwake(false);
    }
    setState({ mode, nearby: [] });
  }

  function followRadio(radio: RadioState) {
    if (radio === 'unauthorized' || radio === 'unsupported') {
      stop(radio === 'unsupported' ? radio : 'refused');
    } else {
      setState({ radio });
    }
  }

  function begin(handle: string) {
    const phone = getState().nearby.find(other => other.handle === handle);
    return (current = beginEncounter(core, phone ?? { handle, label: null }, {
      onChange: encounter =>
        setState(({ earlier }) => ({
          encounter,
          earlier: encounter.outcome
            ? withRow(earlier, handle, encounter)
            : earlier,
        })),
      async onAccepted({ id, locate }) {
        if (mayLocate && data.get().profile.captureLocation) {
          setState({ locating: id });
          await locate();
          setState(now => (now.locating === id ? { locating: null } : now));
        }
      },
    }));
  }

  async function connect(handle: string) {
    if (getState().mode === 'on' && !isEngaged()) {
      const { close } = begin(handle);
      const outcome = await link.connect(handle);
      if (outcome !== 'connected') {
        // Had the owner stopped it, it would be closed already.
        close(outcome === 'stopped' ? 'radioOff' : outcome);
      }
    }
  }

  function pickUp({ role, handle }: Connection) {
    const encounter = current && isEngaged() ? current : begin(handle);
    if (encounter.hasHungUp()) {
      // The last exchange is off the air, but still being stored.
      link.disconnect();
    } else {
      encounter.connect(role);
    }
  }

  /** Leaving the app stops the exchange, so coming back from here restarts it. */
  function visitSettings(page: 'bluetooth' | 'location') {
    stopAwaitingReturn();
    stopAwaitingReturn = foreground.onReturn(() => {
      stopAwaitingReturn();
      start();
    });
    return permissions.openSettings(page).catch(stopAwaitingReturn);
  }

  function switchOff() {
    stopAwaitingReturn();
    stop();
  }

  const stopLogging = link.onReport(report =>
    core.log.note(describeReport(report)),
  );
  lifetime.addEventListener('abort', stopLogging);
  lifetime.addEventListener('abort', switchOff);

  return {
    state,
    start,
    stop: switchOff,
    connect,
    visitSettings,
    accept: () => current?.accept(),
    /** Declines, or calls off the exchange under way. The radio stays on. */
    cancel: () => current?.close('cancelled'),
  };
}
