import { StyleSheet, View } from 'react-native';
import { corners, palette } from '../theme';

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }) {
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 4,
    overflow: 'hidden',
    borderRadius: corners.round,
    backgroundColor: palette.line,
  },
  fill: { height: '100%', backgroundColor: palette.gold },
});
