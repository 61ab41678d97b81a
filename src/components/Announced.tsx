import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

/** Text that a screen reader says when it appears or changes. iOS has no live regions. */
export function Announced(
  text: ComponentProps<typeof AppText> & { children: string },
) {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(text.children),
    [text.children],
  );
  return (
    <AppText
      role={text.tone === 'danger' ? 'alert' : 'status'}
      variant="small"
      {...text}
    />
  );
}
