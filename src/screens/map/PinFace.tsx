import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { PinCluster } from '../../map/pins';
import { corners, palette, sizes } from '../../theme';
import { OccasionFace } from './OccasionFace';

/** The person or club met, or the number of meetings. */
export function PinFace({
  group: { members },
  marked,
}: {
  group: PinCluster;
  marked: boolean;
}) {
  const alone = members.length === 1;
  return (
    <View
      style={[styles.halo, !alone && styles.round, marked && styles.marked]}
    >
      {alone ? (
        <View style={styles.frame}>
          <OccasionFace occasion={members[0]!} size={28} />
        </View>
      ) : (
        <View style={[styles.count, styles.round]}>
          <AppText
            variant={members.length < 100 ? 'heading' : 'tiny'}
            tone="ink"
            allowFontScaling={false}
          >
            {members.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: sizes.touch - 2,
    height: sizes.touch - 2,
    margin: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: `${palette.gold}33`,
  },
  round: { borderRadius: corners.round },
  marked: { borderColor: palette.text },
  frame: {
    borderRadius: corners.regular,
    borderWidth: 2,
    borderColor: palette.gold,
  },
  count: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.gold,
  },
});
