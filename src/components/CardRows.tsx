import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { corners, palette, space, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconShape } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';

interface Wording {
  label: string;
  detail?: string;
  tone?: Tone;
}

/** A row that opens something or, given an icon, does something. */
export function PressRow({
  icon = ChevronRight,
  onPress,
  disabled,
  ...wording
}: Wording & { icon?: IconShape; onPress: () => void; disabled?: boolean }) {
  const { label, detail, tone = 'quiet' } = wording;
  return (
    <Tappable
      label={detail ? `${label}, ${detail}` : label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
    >
      <Words {...wording} />
      <Icon shape={icon} tone={tone} />
    </Tappable>
  );
}

export function SwitchRow({
  on,
  onChange,
  ...wording
}: Wording & { on: boolean; onChange: (on: boolean) => void }) {
  return (
    <Tappable
      role="switch"
      label={wording.label}
      accessibilityHint={wording.detail}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <Words {...wording} />
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="small" tone="soft" style={styles.name}>
        {label}
      </AppText>
      <AppText fill style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

function Words({ label, detail, tone }: Wording) {
  return (
    <Stack fill>
      <AppText tone={tone}>{label}</AppText>
      {!!detail && (
        <AppText variant="small" tone="soft">
          {detail}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  name: { maxWidth: '60%' },
  value: { textAlign: 'right' },
  track: {
    width: 42,
    padding: 3,
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: palette.quiet,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: palette.gold,
    backgroundColor: palette.gold,
  },
  thumb: {
    width: 16,
    height: 16,
    borderRadius: corners.round,
    backgroundColor: palette.quiet,
  },
  thumbOn: { backgroundColor: palette.ink },
});
