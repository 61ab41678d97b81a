import { delay } from 'es-toolkit/promise';
import type {
  Central,
  Peripheral,
  ScanFailure,
} from '../../../src/exchange/bluetooth/pipes';
import type { Air } from './air';
import { canHear, type Handset } from './handset';
import { connect } from './wire';

const ADVERT_INTERVAL_MS = 400;
const DIAL_MS = 200;
const DIAL_TIMEOUT_MS = 8000;

export function centralOf(air: Air, me: Handset, all: Handset[]): Central {
  const scanStarts: number[] = [];
  const audible = () =>
    all.filter(other => other.advert !== null && canHear(me, other));

  function startScan(): ScanFailure | undefined {
    const now = performance.now();
    if (!me.hasLocationServices) {
      return 'locationOff';
    }
    if (scanStarts.filter(start => now - start < 30_000).length >= 5) {
      me.scansRefused++;
      return 'other';
    }
    scanStarts.push(now);
    return undefined;
  }

  return {
    watchPower(listener) {
      me.powerListeners.add(listener);
      Promise.resolve().then(
        () => me.powerListeners.has(listener) && listener(me.power),
      );
      return () => me.powerListeners.delete(listener);
    },

    scan(onSighting, onFailure) {
      const listen = () =>
        audible()
          .filter(() => me.hasLocationServices)
          .forEach(({ address, advert, isLabelAudible }) =>
            onSighting({ address, advert: isLabelAudible ? advert : null }),
          );
      const failure = startScan();
      const timer = failure
        ? setInterval(() => onFailure(failure), 1)
        : setInterval(listen, ADVERT_INTERVAL_MS);
      me.scans++;
      return () => {
        me.scans--;
        clearInterval(timer);
      };
    },

    async dial(address, signal) {
      me.dials++;
      await delay(DIAL_MS * (1 + air.random()), { signal });
      if (me.dialsToFail-- > 0 || me.scans > 0 || air.suffers('dialFailure')) {
        throw new Error('GATT status 133');
      }
      const callee = audible().find(other => other.address === address);
      if (!callee) {
        await delay(DIAL_TIMEOUT_MS, { signal });
        throw new Error('The dial timed out');
      }
      return connect(air, me, callee);
    },
  };
}

export function peripheralOf(me: Handset): Peripheral {
  return {
    advertLimit: me.platform === 'ios' ? 8 : 13,
    async open(advert, onCaller) {
      const fits = new TextEncoder().encode(advert).length <= this.advertLimit;
      if (!me.canAdvertise || me.power !== 'on' || !fits) {
        throw new Error('Advertising failed');
      }
      me.advert = advert;
      me.onCaller = onCaller;
    },
    stopAdvertising() {
      me.advert = null;
    },
    close() {
      me.advert = me.onCaller = null;
      me.wires.forEach(wire => wire.callee === me.name && wire.sever('silent'));
    },
  };
}
