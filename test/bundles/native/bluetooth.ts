/** The native halves of react-native-ble-plx and of FoyerPeripheral, on a perfect radio. */
import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import type { Handset } from '../handset';
import { emitsEvents } from './inert';

const MTU = { android: 517, ios: 185 };
const ADVERT_BYTES = { android: 13, ios: 8 };
const ADVERT_INTERVAL_MS = 100;
const FRAME_MS = 2;
const CODES = { cancelled: 2, notConnected: 205, noService: 302 };
const EVENTS = [
  'ScanEvent',
  'ReadEvent',
  'StateChangeEvent',
  'DisconnectionEvent',
];

/** The library reads its errors out of the message. */
const bleError = (errorCode: number) =>
  new Error(JSON.stringify({ errorCode }));

const frameLimitOf = ({ os }: Handset) => Math.min(MTU[os] - 3, 512);

async function transmit(sender: Handset, frame: string) {
  assert(atob(frame).length <= frameLimitOf(sender), 'A frame is too long');
  await pause(FRAME_MS);
}

const scanResultOf = ({ os, address, service, advert }: Handset) => ({
  id: address,
  name: 'A name that must not show',
  localName: os === 'ios' ? advert : null,
  serviceData:
    os === 'android'
      ? { [service.uuid]: Buffer.from(advert).toString('base64') }
      : null,
});

export function blePlx(me: Handset, other: Handset) {
  const monitors = new Map<string, (error: Error) => void>();
  let scan: NodeJS.Timeout;
  let isConnected = false;
  let mtu = 23;

  async function device(id: string) {
    if (!isConnected || id !== other.address) {
      throw bleError(CODES.notConnected);
    }
    return { id, mtu };
  }

  function unsubscribe() {
    if (other.subscribers.delete(me.address)) {
      other.emit('onUnsubscribe', { central: me.address });
    }
  }

  return {
    ...emitsEvents,
    ...Object.fromEntries(EVENTS.map(name => [name, name])),
    createClient: () => assert(me.allowsBluetooth, 'Bluetooth was refused'),
    state: async () => 'PoweredOn',

    async startDeviceScan(uuids: string[]) {
      me.isScanning = true;
      scan = setInterval(() => {
        if (other.advert && uuids.includes(other.service.uuid)) {
          me.emit('ScanEvent', [null, scanResultOf(other)]);
        }
      }, ADVERT_INTERVAL_MS);
    },
    async stopDeviceScan() {
      me.isScanning = false;
      clearInterval(scan);
    },

    isDeviceConnected: async () => isConnected,
    connectToDevice(id: string) {
      isConnected = !!other.advert;
      mtu = 23;
      return device(id);
    },
    discoverAllServicesAndCharacteristicsForDevice: device,
    servicesForDevice: async () => [{ uuid: other.service.uuid }],
    characteristicsForDevice: async (_, uuid: string) =>
      uuid === other.service.uuid
        ? []
        : Promise.reject(bleError(CODES.noService)),
    requestMTUForDevice(id: string, wanted: number) {
      mtu = Math.min(wanted, MTU[me.os]);
      return device(id);
    },
    requestConnectionPriorityForDevice: device,

    monitorCharacteristicForDevice(_, __, uuid: string, transaction: string) {
      if (uuid === other.service.notify) {
        other.subscribers.set(me.address, value =>
          me.emit('ReadEvent', [null, { value }, transaction]),
        );
        other.emit('onSubscribe', {
          central: me.address,
          frameLimit: frameLimitOf(other),
        });
      }
      return new Promise((___, reject) => monitors.set(transaction, reject));
    },
    async writeCharacteristicForDevice(id, _, uuid: string, frame: string) {
      await device(id);
      await transmit(me, frame);
      if (uuid === other.service.write && other.subscribers.has(me.address)) {
        other.emit('onFrame', { central: me.address, frame });
      }
    },

    cancelTransaction: async (transaction: string) =>
      monitors.get(transaction)?.(bleError(CODES.cancelled)),
    async cancelDeviceConnection(id: string) {
      const gone = await device(id);
      isConnected = false;
      unsubscribe();
      me.emit('DisconnectionEvent', [null, gone]);
      return gone;
    },
  };
}

export function foyerPeripheral(me: Handset) {
  const emitter = (event: string) => listener => ({
    remove: me.events.on(
      'native',
      (name, payload) => name === event && listener(payload),
    ),
  });
  return {
    async startAdvertising(uuid, write, notify, advert: string) {
      assert(Buffer.byteLength(advert) <= ADVERT_BYTES[me.os]);
      me.service ??= { uuid, write, notify };
      me.advert = advert;
    },
    stopAdvertising() {
      me.advert = null;
    },
    async send(central: string, frame: string) {
      await transmit(me, frame);
      me.subscribers.get(central)(frame);
    },
    onSubscribe: emitter('onSubscribe'),
    onFrame: emitter('onFrame'),
    onUnsubscribe: emitter('onUnsubscribe'),
  };
}
