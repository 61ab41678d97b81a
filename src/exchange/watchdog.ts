const PATIENCE_MS = 60_000;
const CEILING_MS = 15 * 60_000;
/** How much sooner the other phone's minute can end than ours. */
const LEAD_MS = 3000;

/** Barks after a minute in which nothing happened, or a quarter of an hour in all. */
export function startWatchdog(bark: () => void) {
  const ceiling = setTimeout(bark, CEILING_MS);
  let patience = setTimeout(bark, PATIENCE_MS);
  let fedAt = performance.now();

  return {
    feed(ms = PATIENCE_MS) {
      clearTimeout(patience);
      patience = setTimeout(bark, ms);
      fedAt = performance.now();
    },
    isAboutToBark: () => performance.now() - fedAt > PATIENCE_MS - LEAD_MS,
    stop() {
      clearTimeout(patience);
      clearTimeout(ceiling);
    },
  };
}
