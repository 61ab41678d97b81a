import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../theme';

/** The base of every control: a role, a spoken label, a thumb's size, a pressed look. */
export function Tappable({
  label,
  role = 'button',
  style,
  ...pressable
}: Omit<PressableProps, 'style'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <Pressable
      {...pressable}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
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
