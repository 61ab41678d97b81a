import {
  distance,
  GarbledError,
  readUint32,
  WINDOW,
  type Frame,
} from './frames';

const RESEND_MS = 1000;

interface Unacknowledged {
  frame: Frame;
  /** How many frames had been sent when it last went out. */
  turn: number;
  lost: boolean;
}

/** Numbers outgoing frames, and keeps each until it is known to have arrived. */
export function createSendWindow() {
  let waiting: Unacknowledged[] = [];
  let nextNumber = 0;
  let turns = 0;
  let stalledMs = 0;

  return {
    isEmpty: () => waiting.length === 0,

    hasRoom: () => !waiting[0] || nextNumber - waiting[0].frame.number < WINDOW,

    add(kind: Frame['kind'], body: Uint8Array): Frame {
      const frame = { kind, number: nextNumber++, body };
      waiting.push({ frame, turn: turns++, lost: false });
      return frame;
    },

    takeLost(): Frame | undefined {
      const entry = waiting.find(({ lost }) => lost);
      if (entry) {
        entry.lost = false;
        entry.turn = turns++;
      }
      return entry?.frame;
    },

    /** A frame counts as lost once one that went out after it has arrived. */
    acknowledge(ack: Frame) {
      if (distance(nextNumber, ack.number) > 0) {
        throw new GarbledError('A frame was acknowledged before it was sent');
      }
      const held = readUint32(ack.body);
      let latestArrival = -1;
      waiting = waiting.filter(({ frame, turn }) => {
        const ahead = distance(ack.number, frame.number);
        const arrived = ahead < 0 || (ahead < WINDOW && (held >>> ahead) & 1);
        if (arrived) {
          latestArrival = Math.max(latestArrival, turn);
          stalledMs = 0;
        }
        return !arrived;
      });
      waiting.forEach(entry => (entry.lost ||= entry.turn < latestArrival));
    },

    /** When the last frames vanish, no later arrival reveals it: time must. */
    age(ms: number) {
      const oldest = waiting[0];
      stalledMs = oldest ? stalledMs + ms : 0;
      if (oldest && stalledMs >= RESEND_MS) {
        oldest.lost = true;
        stalledMs = 0;
      }
    },
  };
}
