import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, space } from '../theme';
import { Stack } from './Stack';

export function ListHeader({ children }: { children: ReactNode }) {
  return (
    <Stack gap="xs" style={styles.header}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: space.xs,
    paddingHorizontal: space.l,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
});
