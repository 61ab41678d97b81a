import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Stack';
import { palette, space } from '../../theme';

export function ShelfHeader({ children }: { children: ReactNode }) {
  return (
    <Stack gap="xs" style={styles.header}>
      {children}
    </Stack>
  );
}

export function NoMatches() {
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      text="Change or clear the filter to see more."
    />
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
