import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, textStyles, type Tone } from '../theme';

export function AppText({
  variant = 'body',
  tone = 'text',
  centered,
  fill,
  style,
  ...text
}: TextProps & {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  centered?: boolean;
  /** Takes the rest of its row, and wraps there. */
  fill?: boolean;
}) {
  return (
    <Text
      {...text}
      style={[
        textStyles[variant],
        { color: palette[tone] },
        centered ? styles.centered : styles.left,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  centered: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
