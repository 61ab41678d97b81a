import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { palette, space } from '../theme';
import { Announced } from './Announced';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Interruption, REACTION_MS } from './tapGuard';

const SHOWN_MS = { plain: 4000, withUndo: 10_000 };

/** A strip that takes room of its own, so it covers nothing. An error stays until closed. */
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
  const shownMs = onUndo ? SHOWN_MS.withUndo : SHOWN_MS.plain;
  // It stays unseen for a moment, to catch a finger that was already on its way.
  const [isLeaving, setLeaving] = useState(false);
  useEffect(() => {
    const timer = isLeaving
      ? setTimeout(onDismiss, REACTION_MS)
      : setTimeout(() => setLeaving(!isError), shownMs);
    return () => clearTimeout(timer);
  }, [isLeaving, isError, shownMs, onDismiss]);

  return (
    <Interruption
      testID="notice"
      style={[styles.bar, isError && styles.error, isLeaving && styles.unseen]}
    >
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
    </Interruption>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    paddingLeft: space.l,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.goldWash,
  },
  error: { borderColor: palette.danger, backgroundColor: palette.dangerWash },
  unseen: { opacity: 0 },
});
