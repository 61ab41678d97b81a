import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconShape } from './Icon';
import { Inline, Stack } from './Stack';

/** One point of an explanation. */
export function Point({
  icon,
  title,
  text,
}: {
  icon: IconShape;
  title: string;
  text: string;
}) {
  return (
    <Inline accessible gap="m" style={styles.point}>
      <Icon shape={icon} tone="gold" />
      <Stack fill>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" tone="soft">
          {text}
        </AppText>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });
