import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { palette, sizes, space } from '../theme';
import { Announced } from './Announced';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Inline } from './Stack';

export function NoticeBar({
  text,
  isError,
  onUndo,
  onDismiss,
}: {
  text: string;
  isError?: boolean;
  onUndo?: () => void;
  onDismiss: () => void;
}) {
  const brief = onUndo ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT;
  return (
    <Snackbar
      visible
      onDismiss={onDismiss}
      duration={isError ? Infinity : brief}
      elevation={0}
      wrapperStyle={styles.place}
      style={[styles.bar, isError && styles.error]}
      contentStyle={styles.content}
    >
      <Inline gap="xs">
        <Announced role={isError ? 'alert' : 'status'} numberOfLines={8} fill>
          {text}
        </Announced>
        {onUndo ? (
          <Button label="Undo" variant="plain" compact onPress={onUndo} />
        ) : (
          <IconButton
            icon={X}
            label="Close message"
            tone="soft"
            onPress={onDismiss}
          />
        )}
      </Inline>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { bottom: sizes.tabBar + space.s },
  bar: { borderWidth: 1, borderColor: palette.quiet },
  error: { borderColor: palette.danger, backgroundColor: palette.dangerWash },
  content: { marginVertical: space.s, marginRight: space.xs },
});
