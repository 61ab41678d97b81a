import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { noop, once } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import {
  BleErrorCode,
  BleManager,
  ConnectionPriority,
  ScanMode,
  State,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';
import {
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from '../../exchange/bluetooth/gatt';
import type {
  Central,
  Pipe,
  Power,
  ScanFailure,
} from '../../exchange/bluetooth/pipes';

/** For connecting, discovery and the MTU together. Any of them can hang. */
const DIAL_MS = 12_000;
const LARGEST_MTU = 517;
const ATTRIBUTE_HEADER = 3;

const POWERS: Record<State, Power | undefined> = {
  // iOS starts here, and soon says more.
  [State.Unknown]: undefined,
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const SCAN_FAILURES: Partial<Record<BleErrorCode, ScanFailure>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** Never `device.name`, which may be cached or the owner's real name. */
function advertOf({ serviceData, localName }: Device): string | null {
  // Android 7 shortens the UUID, so the key cannot be relied on.
  const [data] = Object.values(serviceData ?? {});
  return data ? utf8toStringLoose(fromBase64(data)) : localName;
}

/** Resolves with the MTU. */
async function connect(manager: BleManager, address: string): Promise<number> {
  // The service is rebuilt at each start, which outdates Android's cache of it.
  await manager.connectToDevice(address, { refreshGatt: 'OnConnected' });
  const device =
    await manager.discoverAllServicesAndCharacteristicsForDevice(address);
  // A refusal of either request only makes the pipe slower.
  const { mtu } = await manager
    .requestMTUForDevice(address, LARGEST_MTU)
    .catch(() => device);
  await manager
    .requestConnectionPriorityForDevice(address, ConnectionPriority.High)
    .catch(noop);
  return mtu;
}

function disconnect(manager: BleManager, address: string) {
  // It rejects if the connection has already gone.
  manager.cancelDeviceConnection(address).catch(noop);
}

function pipeTo(manager: BleManager, address: string, mtu: number): Pipe {
  let subscriptions: Subscription[] = [];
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
              onClose();
            }
          },
        ),
      ];
    },
    async write(frame) {
      await manager.writeCharacteristicWithoutResponseForDevice(
        address,
        SERVICE_UUID,
        WRITE_UUID,
        toBase64(frame),
      );
    },
    close() {
      subscriptions.forEach(subscription => subscription.remove());
      disconnect(manager, address);
    },
  };
}

export function createCentral(newManager = () => new BleManager()): Central {
  // Making the manager raises the permission prompt on iOS, so it waits for use.
  const manager = once(newManager);

  return {
    watchPower(listener) {
      const subscription = manager().onStateChange(state => {
        const power = POWERS[state];
        if (power) {
          listener(power);
        }
      }, true);
      return () => subscription.remove();
    },

    scan(onSighting, onFailure) {
      manager()
        .startDeviceScan(
          [SERVICE_UUID],
          { allowDuplicates: true, scanMode: ScanMode.LowLatency },
          (error, device) => {
            if (error) {
              onFailure(SCAN_FAILURES[error.errorCode] ?? 'other');
            } else if (device) {
              onSighting({ address: device.id, advert: advertOf(device) });
            }
          },
        )
        .catch(() => onFailure('other'));
      return () => manager().stopDeviceScan().catch(noop);
    },

    async dial(address, signal) {
      const connecting = connect(manager(), address);
      const deadline = delay(DIAL_MS, { signal }).then(() => {
        throw new Error('The dial timed out');
      });
      try {
        const mtu = await Promise.race([connecting, deadline]);
        return pipeTo(manager(), address, mtu);
      } catch (error) {
        disconnect(manager(), address);
        // On Android, the cancellation can overtake the request to connect.
        connecting.then(() => disconnect(manager(), address), noop);
        throw error;
      }
    },
  };
}
