import {
  // eslint-disable-next-line no-restricted-imports -- the one place that wraps it
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../theme';
import { useTapGuard } from './tapGuard';

/** The base of every control: a role, a spoken label, a thumb's size, a pressed look and the tap guard. */
export function Tappable({
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  ...pressable
}: Omit<PressableProps, 'style'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
}) {
  const { ref, isUnderFinger, accepts } = useTapGuard(label);
  return (
    <Pressable
      {...pressable}
      ref={ref}
      disabled={disabled || isUnderFinger}
      onPress={event => accepts(event?.nativeEvent) && onPress?.(event)}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
