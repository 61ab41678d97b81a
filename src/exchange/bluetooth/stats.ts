import type {
  ConnectionStats,
  LinkProgress,
  LinkReport,
} from '../../ports/PeerLink';
import { SMALLEST_FRAME_LIMIT } from './frames';

/** A shorter transfer mostly measures the platform's buffers. */
const SHORTEST_SAMPLE_MS = 250;

export type Stats = ConnectionStats & Pick<LinkReport, 'errorCode'>;

export const newStats = (ownFrameLimit: number): Stats => ({
  errorCode: null,
  ownFrameLimit,
  frameSize: SMALLEST_FRAME_LIMIT,
  bytesPerSecond: null,
  refusedWrites: 0,
  stalledWrites: 0,
});

/** Keeps in `stats` the speed of the message of which most has crossed. */
export function createSpeedMeter(stats: Stats) {
  const starts: {
    [direction in LinkProgress['direction']]?: { at: number; bytes: number };
  } = {};
  let longest = 0;

  return ({ direction, bytes, total }: LinkProgress) => {
    const now = performance.now();
    const start = starts[direction] ?? { at: now, bytes };
    starts[direction] = bytes < total ? start : undefined;
    const ms = now - start.at;
    if (bytes > longest && ms >= SHORTEST_SAMPLE_MS) {
      longest = bytes;
      stats.bytesPerSecond = Math.round((1000 * (bytes - start.bytes)) / ms);
    }
  };
}
