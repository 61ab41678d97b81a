import { useState } from 'react';
import { yieldThread } from '../lib/task';

/** A choice's mark answers the tap at once, and what it chose follows. */
export function useMarkFirst<Value>(onChoose: (value: Value) => void) {
  const [tapped, setTapped] = useState<Value>();
  async function choose(value: Value) {
    setTapped(value);
    await yieldThread();
    onChoose(value);
    setTapped(undefined);
  }
  return { tapped, choose };
}
