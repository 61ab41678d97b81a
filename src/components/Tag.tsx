import { StyleSheet } from 'react-native';
import { corners, palette, space, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconShape } from './Icon';
import { Inline } from './Stack';

/** A small outlined fact. It cannot be pressed. */
export function Tag({
  text,
  tone = 'soft',
  icon,
}: {
  text: string;
  tone?: Tone;
  icon?: IconShape;
}) {
  return (
    <Inline
      gap="xs"
      style={[styles.tag, tone !== 'soft' && { borderColor: palette[tone] }]}
    >
      {icon && <Icon shape={icon} tone={tone} size={12} />}
      <AppText variant="tiny" tone={tone} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: palette.line,
  },
  text: { flexShrink: 1 },
});
