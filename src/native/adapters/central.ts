import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { noop, once } from 'es-toolkit/function';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type BleError,
  type Device,
} from 'react-native-ble-plx';
import { SERVICE_UUID } from '../../exchange/bluetooth/gatt';
import {
  RadioError,
  type Central,
  type Power,
  type ScanBlocker,
} from '../../exchange/bluetooth/pipes';
import { errorCodeOf, openPipe } from './gattClient';

const POWERS: Record<State, Power | undefined> = {
  // iOS starts here, and soon says more.
  [State.Unknown]: undefined,
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const SCAN_BLOCKERS: Partial<Record<BleErrorCode, ScanBlocker>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** Never `device.name`, which may be cached or the owner's real name. */
function advertOf({ serviceData, localName }: Device): string | null {
  // Android 7 shortens the UUID, so the key cannot be relied on.
  const [data] = Object.values(serviceData ?? {});
  return data ? utf8toStringLoose(fromBase64(data)) : localName;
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

    scan(onResult, onFailure) {
      const fail = (error: BleError) =>
        onFailure(
          new RadioError('scan', errorCodeOf(error)),
          SCAN_BLOCKERS[error.errorCode],
        );
      manager()
        .startDeviceScan(
          [SERVICE_UUID],
          { allowDuplicates: true, scanMode: ScanMode.LowLatency },
          (error, device) => {
            if (error) {
              fail(error);
            } else if (device) {
              onResult({ address: device.id, advert: advertOf(device) });
            }
          },
        )
        .catch(fail);
      return () => manager().stopDeviceScan().catch(noop);
    },

    connect: (address, signal) => openPipe(manager(), address, signal),
  };
}
