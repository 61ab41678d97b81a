import type { Foreground } from '../../ports/device';
import type { NearbyPhone, RadioState } from '../../ports/PeerLink';
import { randomTag, writeAdvert } from './advert';
import { createAdvertiser } from './advertiser';
import { createConnections } from './connections';
import { createDiscoveredDevices } from './discoveredDevices';
import type { LinkEvents } from './events';
import type {
  Central,
  Peripheral,
  Power,
  RadioError,
  ScanBlocker,
} from './pipes';
import { createScanner, type ScanQuota } from './scanner';

export interface Platform {
  central: Central;
  peripheral: Peripheral;
  foreground: Pick<Foreground, 'onLeave'>;
  random: () => number;
}

interface Dependencies extends Platform {
  events: LinkEvents;
  scanQuota: ScanQuota;
  newHandle: () => string;
}

export type Radio = ReturnType<typeof startRadio>;

/** Scanning, advertising and connections, from a start to the next stop. */
export function startRadio(
  dependencies: Dependencies,
  radioFree: Promise<void>,
) {
  const { central, peripheral, random, events, scanQuota } = dependencies;
  const hello = {
    tag: randomTag(random),
    nonce: Math.floor(random() * 2 ** 32),
  };
  const status: {
    power?: Power;
    blocker?: ScanBlocker;
    isAdvertising?: boolean;
    isRadioFree?: boolean;
    advert?: string;
    onNearby?: (phones: NearbyPhone[]) => void;
  } = {};
  const reportedErrors = new Set<string>();
  let reportedState: RadioState | undefined;
  let isStopped = false;

  const devices = createDiscoveredDevices(dependencies.newHandle, phones =>
    status.onNearby?.(phones),
  );
  const scanner = createScanner(central, scanQuota, devices, {
    onError: reportOnce,
    onBlocker: blocker => update({ blocker }),
  });
  const connections = createConnections({
    ...dependencies,
    devices,
    hello,
    radioFree,
    onBusyChange: () => update({}),
  });
  const advertiser = createAdvertiser(peripheral, connections.admit, error => {
    reportOnce(error);
    update({ isAdvertising: !error });
  });

  /** Scans and adverts are retried, and one failure would fill the log. */
  function reportOnce(error: RadioError | null) {
    if (error && !reportedErrors.has(error.message)) {
      reportedErrors.add(error.message);
      events.emit('report', error.toReport());
    }
  }

  function radioState(): RadioState | undefined {
    const { power, blocker, isAdvertising = true } = status;
    return power === 'on'
      ? (blocker ?? (isAdvertising ? 'on' : 'unseen'))
      : power;
  }

  /** Brings the scan, the advert and the listeners into step with a change. */
  function update(change: typeof status) {
    if (isStopped) {
      return;
    }
    const { power, advert, isRadioFree, onNearby } = Object.assign(
      status,
      change,
    );
    const isOn = power === 'on';
    // A scan takes radio time: attempts to connect fail, and transfers slow down.
    scanner.setWanted(isOn && !!onNearby && !connections.isBusy());
    if (isOn && isRadioFree && advert) {
      advertiser.start(advert);
    }
    const state = radioState();
    if (state && state !== reportedState) {
      reportedState = state;
      events.emit('radio', state);
    }
  }

  const stopWatching = central.watchPower(power => {
    const wasOn = status.power === 'on';
    status.power = power;
    // Pipes and adverts die with the power, often with no callback.
    if (wasOn && power !== 'on') {
      connections.loseRadio();
      advertiser.stop();
      peripheral.closePipes();
      devices.expireAll();
    }
    update({});
  });
  radioFree.then(() => update({ isRadioFree: true }));

  return {
    advertise(alias: string) {
      update({ advert: writeAdvert(hello.tag, alias, peripheral.advertLimit) });
    },

    discover(onNearby: (phones: NearbyPhone[]) => void) {
      update({ onNearby });
      if (devices.list().length > 0) {
        onNearby(devices.list());
      }
    },

    connect: async (handle: string) =>
      status.power === 'on' ? connections.connect(handle) : 'stopped',
    send: connections.send,
    disconnect: connections.disconnect,

    /** Ends the scan and the advert at once, and resolves when every pipe is closed. */
    async stop() {
      isStopped = true;
      status.onNearby = undefined;
      stopWatching();
      scanner.setWanted(false);
      advertiser.stop();
      await connections.close();
      peripheral.closePipes();
    },
  };
}
