import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import { describeReport } from '../../exchange/bluetooth/reports';
import type { FailureReason } from '../../exchange/channel/channelError';
import { isUnderWay } from '../../exchange/encounter';
import type { RadioState } from '../../ports/PeerLink';
import type { Core } from '../core';
import { closeAbandoned } from './abandoned';
import { createCalls, type CallState } from './calls';
import { createLocate } from './place';

const UNATTENDED_MS = 5 * 60_000;

export interface ExchangeState extends CallState {
  /** The radio runs, and the screen stays awake, only while this is `on`. */
  mode: 'idle' | 'starting' | 'on' | 'refused' | 'unsupported';
  radio: Exclude<RadioState, 'unauthorized' | 'unsupported'>;
  /** False while the owner is on another screen. */
  isInView: boolean;
}

/** Being on the air: permissions, the radio, and when to switch off. */
export function createExchangeStore(core: Core) {
  const { ports, data, lifetime } = core;
  const { link, permissions, screenWake, foreground } = ports;
  const state = createStore<ExchangeState>(() => ({
    mode: 'idle',
    radio: 'on',
    isInView: true,
    nearby: [],
    encounter: null,
    earlier: new Map(),
    locating: null,
    missedCalls: 0,
    invitation: null,
  }));
  const { getState, setState } = state;
  const locate = createLocate(core, () => location === 'granted');
  const calls = createCalls(core, state, locate);
  let location: 'unasked' | 'asking' | 'granted' | 'refused' = 'unasked';
  let subscriptions: (() => void)[] = [];
  let stopAwaitingReturn: () => void = noop;
  let shutOff: ReturnType<typeof setTimeout> | undefined;

  async function askPermission() {
    const wantLocation = data.get().profile.captureLocation;
    location = 'asking';
    const granted = await permissions.request(wantLocation);
    const answer = granted.location ? 'granted' : 'refused';
    location = wantLocation ? answer : 'unasked';
    return granted.nearby;
  }

  // Android reports its own permission prompt as leaving the app.
  const stopOnLeaving = () =>
    foreground.onLeave(
      () => location === 'asking' || stop('idle', 'interrupted'),
    );

  async function start() {
    if (['starting', 'on'].includes(getState().mode)) {
      return;
    }
    setState({ mode: 'starting' });
    const stopWatching = stopOnLeaving();
    const isGranted = await askPermission();
    // "Met before" needs the peers, which are read after the first screen.
    await data.opened();
    const hasKey = await core.identity.requireKey();
    stopWatching();
    if (data.state.getState().trouble || !hasKey) {
      stop();
    } else if (getState().mode === 'starting') {
      return isGranted ? goOnAir() : stop('refused');
    }
  }

  function goOnAir() {
    const { alias, peerId } = data.get().profile;
    subscriptions = [
      link.onRadio(followRadio),
      stopOnLeaving(),
      data.state.subscribe(() => {
        const { profile } = data.get();
        // An alias or an identity that the owner has dropped must not stay on the air.
        if (profile.alias !== alias || profile.peerId !== peerId) {
          stop();
        } else if (profile.captureLocation && location === 'unasked') {
          askPermission();
        }
      }),
    ];
    screenWake.keepAwake(true);
    setState(({ encounter }) => ({
      mode: 'on',
      radio: 'on',
      encounter: isUnderWay(encounter) ? encounter : null,
      earlier: new Map(),
      missedCalls: 0,
    }));
    link.startAdvertising(alias);
    link.startDiscovery(nearby => setState({ nearby }));
  }

  function stop(
    mode: ExchangeState['mode'] = 'idle',
    reason: FailureReason = 'cancelled',
  ) {
    if (getState().mode === 'on') {
      subscriptions.forEach(unsubscribe => unsubscribe());
      calls.hangUp(reason);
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

  // A club night is meant to run unattended, and has a limit of its own.
  state.subscribe(({ mode, isInView, encounter, invitation }) => {
    if (mode === 'on' && !isInView && !invitation && !isUnderWay(encounter)) {
      shutOff ??= setTimeout(switchOff, UNATTENDED_MS);
    } else {
      clearTimeout(shutOff);
      shutOff = undefined;
    }
  });
  const stopLogging = link.onReport(report =>
    core.log.note(describeReport(report)),
  );
  lifetime.addEventListener('abort', stopLogging);
  lifetime.addEventListener('abort', switchOff);
  closeAbandoned(core);

  return {
    ...calls,
    state,
    start,
    stop: switchOff,
    visitSettings,
    setInView: (isInView: boolean) => setState({ isInView }),
  };
}

export type ExchangeStore = ReturnType<typeof createExchangeStore>;
