import { encodeFrame, type Frame } from './frames';
import type { Pipe, RadioError } from './pipes';
import type { Stats } from './stats';

const SHORTEST_DEADLINE_MS = 1000;

interface Write {
  ageMs: number;
  onDone: () => void;
}

/**
 * Writes one frame at a time. A write that is refused, or that misses its
 * deadline, is only a lost frame: the send window repeats it.
 */
export function createFrameWriter(pipe: Pipe, stats: Stats) {
  let pending: Write | undefined;
  let deadlineMs = SHORTEST_DEADLINE_MS;

  function finish({ ageMs, onDone }: Write) {
    pending = undefined;
    // It follows the last write, so that a slow radio is not taken for a stuck one.
    deadlineMs = Math.max(SHORTEST_DEADLINE_MS, 2 * ageMs);
    onDone();
  }

  return {
    isBusy: () => pending !== undefined,

    write(frame: Frame, onDone: () => void) {
      const write = (pending = { ageMs: 0, onDone });
      pipe.write(encodeFrame(frame)).then(
        () => write === pending && finish(write),
        ({ code }: RadioError) => {
          if (write === pending) {
            stats.refusedWrites++;
            stats.errorCode = code;
            finish(write);
          }
        },
      );
    },

    age(ms: number) {
      if (pending && (pending.ageMs += ms) >= deadlineMs) {
        stats.stalledWrites++;
        pipe.abandonWrite();
        finish(pending);
      }
    },
  };
}
