import { useState } from 'react';
import { Button } from './Button';

export const AT_A_TIME = 20;

/** The start of a long list, and the button that shows more of it. */
export function useFirstFew<Item>(
  items: readonly Item[],
  title: string,
  atFirst = 5,
) {
  const [count, setCount] = useState(atFirst);
  const label = `Show ${Math.min(items.length - count, AT_A_TIME)} more`;
  return {
    shown: items.slice(0, count),
    more: items.length > count && (
      <Button
        label={label}
        spoken={`${label}: ${title}`}
        variant="plain"
        compact
        onPress={() => setCount(count + AT_A_TIME)}
      />
    ),
  };
}
