import { delay } from 'es-toolkit/promise';
import {
  RadioError,
  type Central,
  type Peripheral,
} from '../../../src/exchange/bluetooth/pipes';
import type { Air } from './air';
import { canHear, type Handset } from './handset';
import { connect } from './connection';

const ADVERT_INTERVAL_MS = 400;
const CONNECT_TIMEOUT_MS = 8000;

export function centralOf(air: Air, me: Handset, all: Handset[]): Central {
  const scanStarts: number[] = [];
  const audible = () =>
    all.filter(other => other.advert !== null && canHear(me, other));

  function startScan() {
    const now = performance.now();
    if (!me.hasLocationServices) {
      return 'locationOff';
    }
    if (scanStarts.filter(start => now - start < 30_000).length >= 5) {
      me.scansRefused++;
      return 'throttled';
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

    scan(onResult, onFailure) {
      const listen = () =>
        audible()
          .filter(() => me.hasLocationServices)
          .forEach(({ address, advert, isLabelAudible }) =>
            onResult({ address, advert: isLabelAudible ? advert : null }),
          );
      const failure = startScan();
      const timer = failure
        ? setInterval(
            () =>
              onFailure(
                new RadioError('scan', failure),
                failure === 'locationOff' ? failure : undefined,
              ),
            1,
          )
        : setInterval(listen, ADVERT_INTERVAL_MS);
      me.scans++;
      return () => {
        me.scans--;
        clearInterval(timer);
      };
    },

    async connect(address, signal) {
      me.attempts++;
      await delay((air.connectMs / 1.5) * (1 + air.random()), { signal });
      if (
        me.attemptsToFail-- > 0 ||
        me.scans > 0 ||
        air.suffers('connectFailure')
      ) {
        throw new RadioError('connect', 'Android 133');
      }
      const peripheral = audible().find(other => other.address === address);
      if (!peripheral) {
        await delay(CONNECT_TIMEOUT_MS, { signal });
        throw new RadioError('connect', 'timeout');
      }
      return connect(air, me, peripheral);
    },
  };
}

export function peripheralOf(me: Handset): Peripheral {
  return {
    advertLimit: me.platform === 'ios' ? 8 : 13,
    async startAdvertising(advert, onSubscribe) {
      const fits = new TextEncoder().encode(advert).length <= this.advertLimit;
      if (!me.canAdvertise || me.power !== 'on' || !fits) {
        throw new RadioError('advertise', 'refused');
      }
      me.advert = advert;
      me.onSubscribe = onSubscribe;
    },
    stopAdvertising() {
      me.advert = null;
    },
    closePipes() {
      me.onSubscribe = null;
      me.connections.forEach(
        connection =>
          connection.peripheral === me.name && connection.sever('silent'),
      );
    },
  };
}
