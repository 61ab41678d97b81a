import { useDeferredValue, useLayoutEffect, useState } from 'react';

/**
 * Follows a value once the tap or the key has been answered. A list cannot take
 * a deferred value itself: FlashList changes its rows while it renders, and
 * crashes if React then abandons that render.
 */
export function useLagging<Value>(value: Value, initial?: Value) {
  const deferred = useDeferredValue(value, initial);
  const [settled, setSettled] = useState(deferred);
  useLayoutEffect(() => setSettled(deferred), [deferred]);
  return settled;
}
