const PATIENCE_MS = 60_000;
const CEILING_MS = 15 * 60_000;
/** How much sooner the other phone's time can run out than ours. */
const LEAD_MS = 3000;

/** Times out after a minute in which nothing happened, or a quarter of an hour in all. */
export function startWatchdog(onTimeout: () => void) {
  const ceiling = countDown(CEILING_MS, onTimeout);
  let patience = countDown(PATIENCE_MS, onTimeout);
  return {
    feed(ms = PATIENCE_MS) {
      patience.cancel();
      patience = countDown(ms, onTimeout);
    },
    isNearTimeout: () => patience.isNearlyUp() || ceiling.isNearlyUp(),
    stop() {
      patience.cancel();
      ceiling.cancel();
    },
  };
}

function countDown(ms: number, onZero: () => void) {
  let isNearlyUp = false;
  let timer = setTimeout(() => {
    isNearlyUp = true;
    timer = setTimeout(onZero, LEAD_MS);
  }, ms - LEAD_MS);
  return { isNearlyUp: () => isNearlyUp, cancel: () => clearTimeout(timer) };
}
