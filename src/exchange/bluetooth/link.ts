import { createNanoEvents } from 'nanoevents';
import type { LinkReport, PeerLink } from '../../ports/PeerLink';
import type { LinkEvents } from './events';
import { startRadio, type Platform, type Radio } from './radio';
import { createScanQuota } from './scanner';

/** The link over Bluetooth's two roles. docs/bluetooth.md gives its protocol. */
export function createLink(platform: Platform): PeerLink {
  const events: LinkEvents = createNanoEvents();
  let handles = 0;
  const dependencies = {
    ...platform,
    events,
    scanQuota: createScanQuota(),
    newHandle: () => `phone-${++handles}`,
  };
  let radio: Radio | undefined;
  let radioFree = Promise.resolve();
  let lastConnection: LinkReport | null = null;

  const start = () => (radio ??= startRadio(dependencies, radioFree));

  events.on('report', report => {
    if (report.step !== 'scan' && report.step !== 'advertise') {
      lastConnection = report;
    }
  });

  return {
    startAdvertising: alias => start().advertise(alias),
    startDiscovery: onNearby => start().discover(onNearby),
    connect: async handle => radio?.connect(handle) ?? 'stopped',
    send: async message => radio?.send(message) ?? false,
    disconnect: () => radio?.disconnect(),
    stop() {
      radioFree = radio?.stop() ?? radioFree;
      radio = undefined;
    },
    lastConnection: () => lastConnection,

    onRadio: listener => events.on('radio', listener),
    onConnected: listener => events.on('connected', listener),
    onPayload: listener => events.on('payload', listener),
    onProgress: listener => events.on('progress', listener),
    onDrop: listener => events.on('drop', listener),
    onReport: listener => events.on('report', listener),
  };
}
