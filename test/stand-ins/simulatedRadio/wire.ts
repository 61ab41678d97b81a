import { delay } from 'es-toolkit/promise';
import type { Pipe } from '../../../src/exchange/bluetooth/pipes';
import type { Air } from './air';
import { canHear, type Handset, type Wire } from './handset';

const ATTRIBUTE_HEADER = 3;
const ATTRIBUTE_LIMIT = 512;
const LATEST_ARRIVAL_MS = 150;

interface End {
  handset: Handset;
  listener?: { onFrame(frame: Uint8Array): void; onClose(): void };
}

/** Connects two phones, and returns the caller's pipe. */
export function connect(air: Air, caller: Handset, callee: Handset): Pipe {
  const near: End = { handset: caller };
  const far: End = { handset: callee };
  const wire: Wire = {
    caller: caller.name,
    callee: callee.name,
    sever(how) {
      [near, far].forEach(({ handset, listener }) => {
        if (handset.wires.delete(wire) && how === 'announced') {
          listener?.onClose();
        }
      });
    },
  };
  caller.wires.add(wire);
  callee.wires.add(wire);

  function transmit(from: End, to: End, bytes: Uint8Array) {
    const tamper = air.tampering.get(air.frames.length);
    air.frames.push({ from: from.handset.name, to: to.handset.name, bytes });
    const arriving = tamper?.(bytes.slice()) ?? bytes;
    if (arriving === 'cut') {
      wire.sever('announced');
      return;
    }
    const arrive = () => {
      if (caller.wires.has(wire) && canHear(caller, callee)) {
        to.listener?.onFrame(arriving.slice());
      }
    };
    const arriveLate = () =>
      setTimeout(arrive, air.random() * LATEST_ARRIVAL_MS);

    if (air.suffers('duplication')) {
      arriveLate();
    }
    if (!air.suffers('loss')) {
      (air.suffers('reordering') ? arriveLate : arrive)();
    }
  }

  function pipeBetween(from: End, to: End): Pipe {
    const frameLimit = air.mtu - ATTRIBUTE_HEADER;
    let isWriting = false;
    /** Timers count whole milliseconds, so the rest is carried over. */
    let owedMs = 0;
    return {
      frameLimit,
      listen(onFrame, onClose) {
        from.listener = { onFrame, onClose };
      },
      async write(frame) {
        if (isWriting || frame.length > Math.min(frameLimit, ATTRIBUTE_LIMIT)) {
          throw new Error('The write overlaps another, or does not fit');
        }
        isWriting = true;
        owedMs = (owedMs % 1) + (frame.length * 1000) / air.bytesPerSecond;
        await delay(Math.floor(owedMs));
        isWriting = false;
        transmit(from, to, frame);
      },
      close() {
        from.listener = undefined;
      },
    };
  }

  const pipe = pipeBetween(near, far);
  return {
    ...pipe,
    // The callee learns of a caller only from its subscription.
    listen(onFrame, onClose) {
      pipe.listen(onFrame, onClose);
      callee.onCaller?.(pipeBetween(far, near));
    },
    // At worst, crossed connections share a radio link and fall together.
    close() {
      pipe.close();
      [...caller.wires]
        .filter(shared => callee.wires.has(shared))
        .forEach(shared =>
          shared.sever(canHear(caller, callee) ? 'announced' : 'silent'),
        );
    },
  };
}
