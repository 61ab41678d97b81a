import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme';

/** A row that scrolls sideways, out to the edges of a page. */
export function Strip({
  gap,
  children,
}: {
  gap?: number;
  children: ReactNode;
}) {
  return (
    <ScrollView
      testID="strip"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.content, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.l },
  content: { flexGrow: 1, paddingHorizontal: space.l },
});
