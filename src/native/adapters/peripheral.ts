import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { EventSubscription, PlatformOSType } from 'react-native';
import {
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from '../../exchange/bluetooth/gatt';
import type { Peripheral, Pipe } from '../../exchange/bluetooth/pipes';
import type { Spec } from '../specs/NativeFoyerPeripheral';

interface Listener {
  pipe: Pipe;
  onFrame: (frame: Uint8Array) => void;
  onClose: () => void;
}

/** Sorts the native module's events into one pipe for each caller. */
export function createPeripheral(native: Spec, os: PlatformOSType): Peripheral {
  const listeners = new Map<string, Listener>();
  let subscriptions: EventSubscription[] = [];

  function pipeTo(caller: string, frameLimit: number): Pipe {
    const pipe: Pipe = {
      frameLimit,
      listen(onFrame, onClose) {
        listeners.set(caller, { pipe, onFrame, onClose });
      },
      write: frame => native.send(caller, toBase64(frame)),
      close() {
        // The same caller may be back already, on a newer pipe.
        if (listeners.get(caller)?.pipe === pipe) {
          listeners.delete(caller);
        }
      },
    };
    return pipe;
  }

  function lose(caller: string) {
    listeners.get(caller)?.onClose();
    listeners.delete(caller);
  }

  function stopListening() {
    subscriptions.forEach(subscription => subscription.remove());
    subscriptions = [];
    listeners.forEach((_, caller) => lose(caller));
  }

  return {
    // What a 128-bit UUID leaves of the local name, or of the scan response.
    advertLimit: os === 'ios' ? 8 : 13,

    open(advert, onCaller) {
      stopListening();
      subscriptions = [
        native.onSubscribe(({ caller, frameLimit }) => {
          lose(caller);
          onCaller(pipeTo(caller, frameLimit));
        }),
        native.onFrame(({ caller, frame }) =>
          listeners.get(caller)?.onFrame(fromBase64(frame)),
        ),
        native.onUnsubscribe(({ caller }) => lose(caller)),
      ];
      return native.open(SERVICE_UUID, WRITE_UUID, NOTIFY_UUID, advert);
    },

    stopAdvertising: () => native.stopAdvertising(),

    close() {
      stopListening();
      native.close();
    },
  };
}
