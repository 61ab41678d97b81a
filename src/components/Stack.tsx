import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

type Props = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  /** Keeps the page's gutter on every side. */
  padded?: boolean;
};

/** Children one under another. */
export function Stack({ gap, fill, padded, style, ...view }: Props) {
  return (
    <View
      {...view}
      style={[
        gap && { gap: space[gap] },
        fill && styles.fill,
        padded && styles.padded,
        style,
      ]}
    />
  );
}

/** Children side by side. */
export function Inline({
  gap = 's',
  wrap,
  style,
  ...stack
}: Props & { wrap?: boolean }) {
  return (
    <Stack
      {...stack}
      gap={gap}
      style={[styles.inline, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { padding: space.l },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
