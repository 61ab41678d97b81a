import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Stack';
import { palette, space } from '../../theme';

export function ListHeader({ children }: { children: ReactNode }) {
  return (
    <Stack gap="xs" style={styles.header}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: space.m,
    paddingBottom: space.s,
    paddingLeft: space.l,
    paddingRight: space.s,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
});
