import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

/** Has a screen reader say the words when they appear or change. iOS has no live regions. */
export function useAnnouncement(words: string | undefined) {
  useEffect(() => {
    if (words) {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [words]);
}

/** A status or an error, both shown and said. */
export function Announced(
  text: ComponentProps<typeof AppText> & { children: string },
) {
  useAnnouncement(text.children);
  return (
    <AppText
      role={text.tone === 'danger' ? 'alert' : 'status'}
      variant="small"
      {...text}
    />
  );
}
