import { useEffect, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { corners, palette, space } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Layer, useIsDialogCovered } from './DialogHost';
import { Icon, type IconShape } from './Icon';
import { Inline } from './Stack';
import { Interruption, useTapGuard } from './tapGuard';

/**
 * Shown for as long as it is rendered. Its children are drawn outside the
 * navigator, so they cannot use navigation hooks.
 */
export function Dialog({
  title,
  text,
  icon,
  danger,
  confirm,
  dismissLabel,
  onDismiss,
  insistent,
  children,
}: {
  title: string;
  text?: string;
  icon?: IconShape;
  danger?: boolean;
  confirm?: ButtonProps;
  dismissLabel?: string;
  onDismiss: () => void;
  /** No stray tap answers it, outside or as it appears. For forms, real decisions and whatever opens unasked. */
  insistent?: boolean;
  children?: ReactNode;
}) {
  // Paper fades in only when `visible` changes.
  const [visible, setVisible] = useState(false);
  useEffect(() => setVisible(true), []);
  const backdrop = useTapGuard('Dismiss');
  const Card = insistent ? Interruption : View;
  const isCovered = useIsDialogCovered();

  return (
    <Portal>
      <Layer isCovered={isCovered}>
        <Modal
          visible={visible}
          onDismiss={(press?: GestureResponderEvent) =>
            backdrop.accepts(press?.nativeEvent) && onDismiss()
          }
          dismissable={!insistent}
          dismissableBackButton
          overlayAccessibilityLabel="Dismiss"
          style={styles.around}
          contentContainerStyle={styles.frame}
        >
          <Card
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.card, danger && styles.danger]}
          >
            <ScrollView
              tabIndex={0}
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              <Inline gap="m">
                {icon && (
                  <Icon
                    shape={icon}
                    tone={danger ? 'danger' : 'gold'}
                    size={24}
                  />
                )}
                <AppText
                  role="heading"
                  variant="title"
                  tone={danger ? 'danger' : 'text'}
                  fill
                >
                  {title}
                </AppText>
              </Inline>
              {!!text && <AppText tone="soft">{text}</AppText>}
              {children}
            </ScrollView>
            <Inline wrap style={styles.actions}>
              <Button
                label={dismissLabel ?? (confirm ? 'Cancel' : 'Close')}
                onPress={onDismiss}
                variant="neutral"
                grow
              />
              {confirm && (
                <Button
                  variant={danger ? 'danger' : 'filled'}
                  grow
                  {...confirm}
                />
              )}
            </Inline>
          </Card>
        </Modal>
      </Layer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  around: { padding: space.l },
  frame: { flexShrink: 1 },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    gap: space.xl,
    padding: 20,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  danger: { borderColor: palette.danger },
  body: { gap: space.l },
  actions: { justifyContent: 'flex-end' },
});
