import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette } from '../theme';
import { AppText } from './AppText';
import { Stack } from './Stack';

export function Loading({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}) {
  return (
    <Stack gap="l" padded style={styles.middle}>
      <ActivityIndicator aria-label={text} color={palette.gold} size="large" />
      <AppText variant="small" tone="soft" centered>
        {text}
      </AppText>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
