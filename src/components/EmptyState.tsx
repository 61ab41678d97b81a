import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconShape } from './Icon';
import { Stack } from './Stack';

/** Says why there is nothing here. Its children are the buttons that lead on. */
export function EmptyState({
  icon,
  tone = 'quiet',
  title,
  text,
  children,
}: {
  icon: IconShape;
  /** The icon's colour, where the state is a success or a failure. */
  tone?: Tone;
  title: string;
  text?: string;
  children?: ReactNode;
}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.middle}
    >
      <Icon shape={icon} tone={tone} size={40} />
      <Stack gap="s" style={styles.column}>
        <AppText variant="title" centered>
          {title}
        </AppText>
        {!!text && (
          <AppText variant="small" tone="soft" centered>
            {text}
          </AppText>
        )}
      </Stack>
      <Stack gap="s" style={styles.column}>
        {children}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    padding: space.xl,
  },
  column: { width: '100%', maxWidth: 280 },
});
