import { StyleSheet } from 'react-native';
import { corners, palette, sizes, space, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';

const tones = {
  filled: 'ink',
  outlined: 'gold',
  plain: 'gold',
  neutral: 'text',
  danger: 'ink',
  dangerOutlined: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces the label for screen readers, where several buttons share one. */
  spoken?: string;
  variant?: keyof typeof tones;
  icon?: IconShape;
  disabled?: boolean;
  /** For a button inside a row or a banner. */
  compact?: boolean;
  /** Shares its row's spare width. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  spoken = label,
  variant = 'filled',
  icon,
  disabled,
  compact,
  grow,
}: ButtonProps) {
  return (
    <Tappable
      label={spoken}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        grow && styles.grow,
      ]}
    >
      {icon && <Icon shape={icon} tone={tones[variant]} size={18} />}
      <AppText
        variant="strong"
        tone={tones[variant]}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.m },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  filled: { backgroundColor: palette.gold },
  outlined: { borderColor: palette.gold },
  plain: {},
  neutral: { borderColor: palette.quiet },
  danger: { backgroundColor: palette.danger },
  dangerOutlined: { borderColor: palette.danger },
});
