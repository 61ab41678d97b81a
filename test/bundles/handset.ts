import { createNanoEvents } from 'nanoevents';

export type Handset = ReturnType<typeof createHandset>;

/** All that lies outside the app's JavaScript, and outlasts a launch. */
export function createHandset(os: 'android' | 'ios', address: string) {
  const events = createNanoEvents();
  return {
    os,
    address,
    events,
    appState: 'active',
    isAwake: false,
    allowsBluetooth: true,
    settingsOpened: 0,
    storage: new Map<string, string>(),
    keychain: new Map<string, { password: string; accessible: string }>(),
    files: new Map<string, Buffer>(),
    /** The file that the owner will pick. With none, they close the picker. */
    offered: null as { name: string; text: string } | null,
    shareSheets: 0,
    closesShareSheet: false,
    shared: [] as string[],
    isScanning: false,
    /** The GATT service's UUIDs, once it has been registered. */
    service: null as { uuid: string; write: string; notify: string } | null,
    advert: null as string | null,
    /** How to notify each subscribed central, by its address. */
    subscribers: new Map<string, (frame: string) => void>(),

    /** Native events reach JavaScript in order, and never within the call that caused them. */
    emit(name: string, payload: unknown) {
      setImmediate(() => events.emit('native', name, payload));
    },
  };
}

export function moveApp(handset: Handset, to: 'active' | 'background') {
  handset.appState = to;
  handset.emit('appStateDidChange', { app_state: to });
  handset.events.emit(to);
}
