import type { Central, RadioError, ScanBlocker } from './pipes';
import type { DiscoveredDevices } from './discoveredDevices';

const TICK_MS = 1000;
/** Android weakens a long scan, and reports location off only at a start. */
const RENEW_MS = 30_000;
/** Android refuses a sixth start within 30 s. */
const QUOTA = { starts: 5, ms: 31_000 };

interface Listener {
  onError(error: RadioError): void;
  onBlocker(blocker: ScanBlocker | undefined): void;
}

export type ScanQuota = ReturnType<typeof createScanQuota>;

export function createScanQuota() {
  let starts: number[] = [];
  return {
    take(): boolean {
      const now = performance.now();
      starts = starts.filter(start => now - start < QUOTA.ms);
      const isGranted = starts.length < QUOTA.starts;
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
  quota: ScanQuota,
  devices: DiscoveredDevices,
  { onError, onBlocker }: Listener,
) {
  let ticker: ReturnType<typeof setInterval> | undefined;
  let scan: { stop: () => void; ageMs: number } | undefined;

  function endScan() {
    scan?.stop();
    scan = undefined;
  }

  function beginScan() {
    if (quota.take()) {
      endScan();
      scan = { stop: central.scan(devices.see, fail), ageMs: 0 };
    }
  }

  function fail(error: RadioError, blocker?: ScanBlocker) {
    endScan();
    onError(error);
    if (blocker) {
      // It was turned down before it reached the system's scanner.
      quota.giveBack();
      devices.expireAll();
      onBlocker(blocker);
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
    onBlocker(undefined);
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
