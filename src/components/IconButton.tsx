import { StyleSheet } from 'react-native';
import type { Tone } from '../theme';
import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
}: {
  icon: IconShape;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}) {
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <Icon shape={icon} tone={tone} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
