import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { palette, space } from '../../theme';

export function ListHeader({
  count,
  children,
}: {
  count?: string;
  children?: ReactNode;
}) {
  return (
    <Stack gap="xs" style={styles.header}>
      {!!count && (
        <AppText variant="strong" style={styles.count}>
          {count}
        </AppText>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: space.s,
    paddingHorizontal: space.l,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  count: { paddingVertical: space.xs },
});
