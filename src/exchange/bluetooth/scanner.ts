import type { Central, ScanFailure } from './pipes';
import type { DiscoveredDevices } from './discoveredDevices';

const TICK_MS = 1000;
/** Android weakens a long scan, and reports location off only at a start. */
const RENEW_MS = 30_000;
/** Android refuses a sixth start within 30 s. */
const RATION = { starts: 5, ms: 31_000 };

/** A reason for not scanning that the owner can do something about. */
export type Obstacle = Exclude<ScanFailure, 'other'>;

export type ScanRation = ReturnType<typeof createScanRation>;

export function createScanRation() {
  let starts: number[] = [];
  return {
    take(): boolean {
      const now = performance.now();
      starts = starts.filter(start => now - start < RATION.ms);
      const isGranted = starts.length < RATION.starts;
      if (isGranted) {
        starts.push(now);
      }
      return isGranted;
    },
    giveBack() {
      starts.pop();
    },
  };
}

/** Keeps one scan running, and the discovered devices fresh, for as long as it is wanted. */
export function createScanner(
  central: Central,
  ration: ScanRation,
  devices: DiscoveredDevices,
  onObstacle: (obstacle: Obstacle | undefined) => void,
) {
  let ticker: ReturnType<typeof setInterval> | undefined;
  let scan: { stop: () => void; ageMs: number } | undefined;

  function endScan() {
    scan?.stop();
    scan = undefined;
  }

  function beginScan() {
    if (ration.take()) {
      endScan();
      scan = { stop: central.scan(devices.see, fail), ageMs: 0 };
    }
  }

  function fail(failure: ScanFailure) {
    endScan();
    if (failure !== 'other') {
      // It was turned down before it reached the system's scanner.
      ration.giveBack();
      devices.expireAll();
      onObstacle(failure);
    }
  }

  function tick() {
    if (!scan || scan.ageMs >= RENEW_MS) {
      beginScan();
      return;
    }
    scan.ageMs += TICK_MS;
    // Only time spent listening says that a phone has left.
    devices.age(TICK_MS);
    // Nothing confirms a scan, so one that has lasted a tick is taken to work.
    onObstacle(undefined);
  }

  return {
    setWanted(isWanted: boolean) {
      if (isWanted && ticker === undefined) {
        ticker = setInterval(tick, TICK_MS);
        beginScan();
      } else if (!isWanted && ticker !== undefined) {
        clearInterval(ticker);
        ticker = undefined;
        endScan();
      }
    },
  };
}
