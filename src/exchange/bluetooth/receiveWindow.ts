import {
  distance,
  GarbledError,
  uint32Bytes,
  WINDOW,
  type Frame,
} from './frames';

/** Hands numbered frames on in order, once each. */
export function createReceiveWindow(deliver: (frame: Frame) => void) {
  /** Slot 0 is for the frame now due, and the rest for those that came early. */
  const slots: (Frame | undefined)[] = [];
  let due = 0;
  let sinceAck = 0;

  return {
    unacknowledged: () => sinceAck,

    accept(frame: Frame) {
      const ahead = distance(due, frame.number);
      if (ahead >= WINDOW) {
        throw new GarbledError('A frame is beyond the window');
      }
      // A repeat counts too: it may mean that an acknowledgement was lost.
      sinceAck++;
      if (ahead >= 0) {
        slots[ahead] = frame;
      }
      for (let next = slots[0]; next; next = slots[0]) {
        slots.shift();
        due++;
        deliver(next);
      }
    },

    takeAck(): Frame {
      sinceAck = 0;
      const held = slots.reduce(
        (bits, frame, ahead) => (frame ? bits | (1 << ahead) : bits),
        0,
      );
      return { kind: 'ack', number: due, body: uint32Bytes(held) };
    },
  };
}
