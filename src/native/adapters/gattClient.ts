import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import {
  BleErrorCode,
  ConnectionPriority,
  type BleError,
  type BleManager,
  type Subscription,
} from 'react-native-ble-plx';
import {
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from '../../exchange/bluetooth/gatt';
import { RadioError, type Pipe } from '../../exchange/bluetooth/pipes';

/** For connecting, discovery and the MTU together. Any of them can hang. */
const CONNECT_MS = 12_000;
const LARGEST_MTU = 517;
const ATTRIBUTE_HEADER = 3;

let transactions = 0;

/** "ble-plx 201, Android 133". The error's message would name the address. */
export const errorCodeOf = (error: BleError) =>
  Object.entries({
    'ble-plx': error.errorCode,
    ATT: error.attErrorCode,
    Android: error.androidErrorCode,
    iOS: error.iosErrorCode,
  })
    .filter(([, code]) => typeof code === 'number')
    .map(entry => entry.join(' '))
    .join(', ') || 'unknown';

/** Connects to a peripheral and finds Foyer's service on it. */
export async function openPipe(
  manager: BleManager,
  address: string,
  signal: AbortSignal,
): Promise<Pipe> {
  let step: RadioError['step'] = 'connect';
  const fail = (code: string) => Promise.reject(new RadioError(step, code));

  /** Resolves with the MTU. */
  async function connect() {
    // Android's cache of the service is stale once the other app has restarted.
    await manager.connectToDevice(address, { refreshGatt: 'OnConnected' });
    step = 'discovery';
    const device =
      await manager.discoverAllServicesAndCharacteristicsForDevice(address);
    // It rejects if the service is missing.
    await manager.characteristicsForDevice(address, SERVICE_UUID);
    step = 'mtu';
    // A refusal of either request only makes the pipe slower.
    const { mtu } = await manager
      .requestMTUForDevice(address, LARGEST_MTU)
      .catch(() => device);
    await manager
      .requestConnectionPriorityForDevice(address, ConnectionPriority.High)
      .catch(noop);
    return mtu;
  }

  const connecting = connect().catch(error => fail(errorCodeOf(error)));
  const deadline = delay(CONNECT_MS, { signal }).then(
    () => fail('timeout'),
    () => fail('aborted'),
  );
  try {
    return pipeTo(manager, address, await Promise.race([connecting, deadline]));
  } catch (error) {
    disconnect(manager, address);
    // On Android, the cancellation can overtake the request to connect.
    connecting.then(() => disconnect(manager, address), noop);
    throw error;
  }
}

function disconnect(manager: BleManager, address: string) {
  // It rejects if the connection has already gone.
  manager.cancelDeviceConnection(address).catch(noop);
}

function pipeTo(manager: BleManager, address: string, mtu: number): Pipe {
  let subscriptions: Subscription[] = [];
  let lastWrite = '';
  let hasStalled = false;

  return {
    frameLimit: mtu - ATTRIBUTE_HEADER,

    listen(onFrame, onClose) {
      subscriptions = [
        manager.onDeviceDisconnected(address, () => onClose()),
        manager.monitorCharacteristicForDevice(
          address,
          SERVICE_UUID,
          NOTIFY_UUID,
          (error, characteristic) => {
            if (!error) {
              onFrame(fromBase64(characteristic?.value ?? ''));
            } else if (error.errorCode !== BleErrorCode.OperationCancelled) {
              onClose(errorCodeOf(error));
            }
          },
        ),
      ];
    },

    async write(frame) {
      // iOS may never again say that it is ready for a write without response.
      const method = hasStalled
        ? 'writeCharacteristicWithResponseForDevice'
        : 'writeCharacteristicWithoutResponseForDevice';
      lastWrite = `write-${++transactions}`;
      await manager[method](
        address,
        SERVICE_UUID,
        WRITE_UUID,
        toBase64(frame),
        lastWrite,
      ).catch(error => {
        throw new RadioError('transfer', errorCodeOf(error));
      });
    },

    abandonWrite() {
      hasStalled = true;
      // If it went out after the frame numbers had wrapped, it would pass for new.
      manager.cancelTransaction(lastWrite).catch(noop);
    },

    close() {
      subscriptions.forEach(subscription => subscription.remove());
      disconnect(manager, address);
    },
  };
}
