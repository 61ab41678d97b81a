import type { NearbyPhone, RadioState } from '../../ports/PeerLink';
import { randomTag, writeAdvert } from './advert';
import { createAdvertiser } from './advertiser';
import type { LinkEvents } from './events';
import type { Central, Peripheral, Power } from './pipes';
import { createDiscoveredDevices } from './discoveredDevices';
import { createScanner, type Obstacle, type ScanRation } from './scanner';
import { createConnections } from './connections';

interface Equipment {
  central: Central;
  peripheral: Peripheral;
  random: () => number;
  events: LinkEvents;
  scanRation: ScanRation;
  newHandle: () => string;
}

export type Presence = ReturnType<typeof beginPresence>;

/** One spell on the air, from a start to the next stop, under one badge. */
export function beginPresence(equipment: Equipment, radioFree: Promise<void>) {
  const { central, peripheral, random, events, scanRation } = equipment;
  const me = { tag: randomTag(random), nonce: Math.floor(random() * 2 ** 32) };
  const known: {
    power?: Power;
    obstacle?: Obstacle;
    isFindable?: boolean;
    isRadioFree?: boolean;
    advert?: string;
    onNearby?: (phones: NearbyPhone[]) => void;
  } = {};
  let reported: RadioState | undefined;
  let isOver = false;

  const devices = createDiscoveredDevices(equipment.newHandle, phones =>
    known.onNearby?.(phones),
  );
  const scanner = createScanner(central, scanRation, devices, obstacle =>
    learn({ obstacle }),
  );
  const connections = createConnections({
    ...equipment,
    devices,
    me,
    radioFree,
    onEngagedChange: () => learn({}),
  });
  const advertiser = createAdvertiser(
    peripheral,
    connections.admit,
    isFindable => learn({ isFindable }),
  );

  function radioState(): RadioState | undefined {
    const { power, obstacle, isFindable = true } = known;
    return power === 'on'
      ? (obstacle ?? (isFindable ? 'on' : 'unseen'))
      : power;
  }

  /** Brings the scan, the advert and the listeners into step with the news. */
  function learn(news: typeof known) {
    if (isOver) {
      return;
    }
    const { power, advert, isRadioFree, onNearby } = Object.assign(known, news);
    const isOn = power === 'on';
    // A scan takes radio time from a call: dials fail and transfers slow down.
    scanner.setWanted(isOn && !!onNearby && !connections.isEngaged());
    if (isOn && isRadioFree && advert) {
      advertiser.show(advert);
    }
    const state = radioState();
    if (state && state !== reported) {
      reported = state;
      events.emit('radio', state);
    }
  }

  const stopWatching = central.watchPower(power => {
    const wasOn = known.power === 'on';
    known.power = power;
    // Pipes and adverts die with the radio, often without saying so.
    if (wasOn && power !== 'on') {
      connections.loseRadio();
      advertiser.hide();
      peripheral.close();
      devices.expireAll();
    }
    learn({});
  });
  radioFree.then(() => learn({ isRadioFree: true }));

  return {
    advertise(alias: string) {
      learn({ advert: writeAdvert(me.tag, alias, peripheral.advertLimit) });
    },

    discover(onNearby: (phones: NearbyPhone[]) => void) {
      learn({ onNearby });
      if (devices.list().length > 0) {
        onNearby(devices.list());
      }
    },

    connect: async (handle: string) =>
      known.power === 'on' ? connections.connect(handle) : 'stopped',
    send: connections.send,
    disconnect: connections.disconnect,

    /** Falls silent at once, and resolves when the goodbyes are over. */
    async end() {
      isOver = true;
      known.onNearby = undefined;
      stopWatching();
      scanner.setWanted(false);
      advertiser.hide();
      await connections.close();
      peripheral.close();
    },
  };
}
