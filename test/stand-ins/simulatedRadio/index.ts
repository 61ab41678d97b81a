/**
 * Bluetooth without hardware, under the real link. It keeps time with the
 * global timers, so any fake clock that also runs promises drives it.
 *
 *     const radio = createSimulatedRadio({ mtu: 23, faults: { loss: 0.1 } });
 *     const ada = radio.addPhone('ada');
 *     ada.link.startAdvertising('Ada');
 *     await jest.advanceTimersByTimeAsync(1000);
 */
import { sumBy } from 'es-toolkit/math';
import { createNanoEvents } from 'nanoevents';
import { createLink } from '../../../src/exchange/bluetooth/link';
import type { Power } from '../../../src/exchange/bluetooth/pipes';
import { createAir, type AirFrame, type RadioOptions } from './air';
import { createHandset, type Handset, type HandsetOptions } from './handset';
import { centralOf, peripheralOf } from './roles';

export type { Faults, RadioOptions } from './air';
export type SimulatedRadio = ReturnType<typeof createSimulatedRadio>;
export type SimulatedPhone = ReturnType<SimulatedRadio['addPhone']>;

export function createSimulatedRadio(options: RadioOptions = {}) {
  const air = createAir(options);
  const handsets: Handset[] = [];

  return {
    /** Every frame written so far, as it was sent, lost ones included. */
    frames: air.frames as readonly AirFrame[],

    /** Breaks the connection in place of delivering `frames[index]`. */
    cutAt(index: number) {
      air.tampering.set(index, () => 'cut');
    },

    /** Delivers what `mutate` makes of a copy of `frames[index]`. */
    mutateAt(index: number, mutate: (bytes: Uint8Array) => Uint8Array) {
      air.tampering.set(index, mutate);
    },

    /** `name` must be unique. It is what `frames` calls the phone. */
    addPhone(name: string, handsetOptions: HandsetOptions = {}) {
      const handset = createHandset(name, handsetOptions);
      const central = centralOf(air, handset, handsets);
      const app = createNanoEvents<{ leave(): void }>();
      handsets.push(handset);

      return {
        link: createLink({
          central,
          peripheral: peripheralOf(handset),
          foreground: { onLeave: listener => app.on('leave', listener) },
          random: air.random,
        }),
        /** For connecting without the link, as a client of another make would. */
        central,
        /** Set its fields to walk away, switch location off or fail attempts. */
        handset,

        bytesSent: () =>
          sumBy(air.frames, ({ from, bytes }) =>
            from === name ? bytes.length : 0,
          ),

        isRadioInUse: () =>
          handset.scans > 0 ||
          handset.onSubscribe !== null ||
          handset.powerListeners.size > 0 ||
          [...handset.connections].some(
            connection => connection.central === name,
          ),

        /** Connections and the advert die with the power, with no callback. */
        setPower(power: Power) {
          handset.power = power;
          if (power !== 'on') {
            handset.advert = handset.onSubscribe = null;
            handset.connections.forEach(connection =>
              connection.sever('silent'),
            );
          }
          handset.powerListeners.forEach(listener => listener(power));
        },

        /**
         * From now on its writes take no time, so a test can pause every timer
         * by holding the clock still, while the radio works on.
         */
        leaveApp() {
          handset.timers.abort();
          app.emit('leave');
        },

        rotateAddress() {
          handset.address += "'";
        },
      };
    },
  };
}
