import { createNanoEvents } from 'nanoevents';
import type { PeerLink } from '../../ports/PeerLink';
import type { LinkEvents } from './events';
import type { Central, Peripheral } from './pipes';
import { beginPresence, type Presence } from './presence';
import { createScanRation } from './scanner';

/** The link over Bluetooth's two roles. docs/bluetooth.md gives its protocol. */
export function createLink(
  central: Central,
  peripheral: Peripheral,
  random: () => number,
): PeerLink {
  const events: LinkEvents = createNanoEvents();
  let handles = 0;
  const equipment = {
    central,
    peripheral,
    random,
    events,
    scanRation: createScanRation(),
    newHandle: () => `phone-${++handles}`,
  };
  let presence: Presence | undefined;
  let radioFree = Promise.resolve();

  const start = () => (presence ??= beginPresence(equipment, radioFree));

  return {
    startAdvertising: alias => start().advertise(alias),
    startDiscovery: onNearby => start().discover(onNearby),
    connect: async handle => presence?.connect(handle) ?? 'stopped',
    send: async message => presence?.send(message) ?? false,
    disconnect: () => presence?.disconnect(),
    stop() {
      radioFree = presence?.end() ?? radioFree;
      presence = undefined;
    },

    onRadio: listener => events.on('radio', listener),
    onConnected: listener => events.on('connected', listener),
    onPayload: listener => events.on('payload', listener),
    onProgress: listener => events.on('progress', listener),
    onDrop: listener => events.on('drop', listener),
  };
}
