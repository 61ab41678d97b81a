import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { noop } from 'es-toolkit/function';
import type { EventSubscription, PlatformOSType } from 'react-native';
import {
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from '../../exchange/bluetooth/gatt';
import {
  RadioError,
  type Peripheral,
  type Pipe,
} from '../../exchange/bluetooth/pipes';
import type { Spec } from '../specs/NativeFoyerPeripheral';

interface Listener {
  pipe: Pipe;
  onFrame: (frame: Uint8Array) => void;
  onClose: () => void;
}

const failAt = (step: RadioError['step']) => (error: { code: string }) =>
  Promise.reject(new RadioError(step, error.code));

/** Sorts the native module's events into one pipe for each subscribed central. */
export function createPeripheral(native: Spec, os: PlatformOSType): Peripheral {
  const listeners = new Map<string, Listener>();
  let subscriptions: EventSubscription[] = [];

  function pipeTo(central: string, frameLimit: number): Pipe {
    const pipe: Pipe = {
      frameLimit,
      listen(onFrame, onClose) {
        listeners.set(central, { pipe, onFrame, onClose });
      },
      write: frame =>
        native.send(central, toBase64(frame)).catch(failAt('transfer')),
      // Native code queues notifications, so the next can simply follow.
      abandonWrite: noop,
      close() {
        // The same central may be back already, on a newer pipe.
        if (listeners.get(central)?.pipe === pipe) {
          listeners.delete(central);
        }
      },
    };
    return pipe;
  }

  function lose(central: string) {
    listeners.get(central)?.onClose();
    listeners.delete(central);
  }

  function closePipes() {
    subscriptions.forEach(subscription => subscription.remove());
    subscriptions = [];
    listeners.forEach((_, central) => lose(central));
  }

  return {
    // What a 128-bit UUID leaves of the local name, or of the scan response.
    advertLimit: os === 'ios' ? 8 : 13,

    startAdvertising(advert, onSubscribe) {
      closePipes();
      subscriptions = [
        native.onSubscribe(({ central, frameLimit }) => {
          lose(central);
          onSubscribe(pipeTo(central, frameLimit));
        }),
        native.onFrame(({ central, frame }) =>
          listeners.get(central)?.onFrame(fromBase64(frame)),
        ),
        native.onUnsubscribe(({ central }) => lose(central)),
      ];
      return native
        .startAdvertising(SERVICE_UUID, WRITE_UUID, NOTIFY_UUID, advert)
        .catch(failAt('advertise'));
    },

    stopAdvertising: () => native.stopAdvertising(),
    closePipes,
  };
}
