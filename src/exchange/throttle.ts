/**
 * Each call that is never accepted pesters the owner, and gives a relay one try
 * at a matching code. So callers wait longer and longer, and then for good.
 */
export const MISSED_CALLS = { free: 3, most: 10 };

/** For how long callers are told "busy" after that many such calls. */
export function pauseAfter(missedCalls: number) {
  if (missedCalls >= MISSED_CALLS.most) {
    return Infinity;
  }
  const excess = missedCalls - MISSED_CALLS.free;
  return excess < 0 ? 0 : Math.min(30_000, 2000 * 2 ** excess);
}
