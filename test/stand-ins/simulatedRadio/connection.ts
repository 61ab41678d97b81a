import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { RadioError, type Pipe } from '../../../src/exchange/bluetooth/pipes';
import type { Air } from './air';
import { canHear, type Handset, type RadioConnection } from './handset';

const ATTRIBUTE_HEADER = 3;
const ATTRIBUTE_LIMIT = 512;
const LATEST_ARRIVAL_MS = 150;

interface End {
  handset: Handset;
  listener?: { onFrame(frame: Uint8Array): void; onClose(): void };
}

/** Connects two phones, and returns the central's pipe. */
export function connect(air: Air, central: Handset, peripheral: Handset): Pipe {
  const near: End = { handset: central };
  const far: End = { handset: peripheral };
  const connection: RadioConnection = {
    central: central.name,
    peripheral: peripheral.name,
    sever(how) {
      [near, far].forEach(({ handset, listener }) => {
        if (handset.connections.delete(connection) && how === 'announced') {
          listener?.onClose();
        }
      });
    },
  };
  central.connections.add(connection);
  peripheral.connections.add(connection);

  function transmit(from: End, to: End, bytes: Uint8Array) {
    const tamper = air.tampering.get(air.frames.length);
    air.frames.push({ from: from.handset.name, to: to.handset.name, bytes });
    const arriving = tamper?.(bytes.slice()) ?? bytes;
    if (arriving === 'cut') {
      connection.sever('announced');
      return;
    }
    const arrive = () => {
      if (central.connections.has(connection) && canHear(central, peripheral)) {
        to.listener?.onFrame(arriving.slice());
      }
    };
    const arriveInTurn = () =>
      air.latencyMs > 0 ? setTimeout(arrive, air.latencyMs) : arrive();
    const arriveLate = () =>
      setTimeout(arrive, air.latencyMs + air.random() * LATEST_ARRIVAL_MS);

    if (air.suffers('duplication')) {
      arriveLate();
    }
    if (!air.suffers('loss')) {
      (air.suffers('reordering') ? arriveLate : arriveInTurn)();
    }
  }

  function pipeBetween(from: End, to: End): Pipe {
    const frameLimit = air.mtu - ATTRIBUTE_HEADER;
    let pending: Uint8Array | undefined;
    /** A write that was abandoned for being slow still takes its turn. */
    let queue = Promise.resolve();
    /** Timers count whole milliseconds, so the rest is carried over. */
    let owedMs = 0;

    function airTime({ length }: Uint8Array) {
      owedMs = (owedMs % 1) + (length * 1000) / air.bytesPerSecond;
      const { signal } = from.handset.timers;
      return delay(Math.floor(owedMs), { signal }).catch(noop);
    }

    async function write(frame: Uint8Array) {
      if (air.suffers('refusedWrite')) {
        throw new RadioError('transfer', 'refused');
      }
      pending = frame;
      await (air.suffers('unsettledWrite')
        ? new Promise(noop)
        : (queue = queue.then(() => airTime(frame))));
      pending = pending === frame ? undefined : pending;
      transmit(from, to, frame);
    }

    return {
      frameLimit,
      listen(onFrame, onClose) {
        from.listener = { onFrame, onClose };
      },
      write(frame) {
        // Thrown, since the link would take a rejection for a lost frame.
        if (pending || frame.length > Math.min(frameLimit, ATTRIBUTE_LIMIT)) {
          throw new Error('The write overlaps another, or does not fit');
        }
        return write(frame);
      },
      abandonWrite() {
        pending = undefined;
      },
      close() {
        from.listener = undefined;
      },
    };
  }

  const pipe = pipeBetween(near, far);
  return {
    ...pipe,
    // A peripheral learns of a central only from its subscription.
    listen(onFrame, onClose) {
      pipe.listen(onFrame, onClose);
      peripheral.onSubscribe?.({
        ...pipeBetween(far, near),
        ...(air.suffers('missedMtu') && { frameLimit: ATTRIBUTE_LIMIT }),
      });
    },
    // At worst, crossed connections share a radio link and fall together.
    close() {
      pipe.close();
      [...central.connections]
        .filter(shared => peripheral.connections.has(shared))
        .forEach(shared =>
          shared.sever(canHear(central, peripheral) ? 'announced' : 'silent'),
        );
    },
  };
}
