import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconShape } from '../../components/Icon';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Inline } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { useLargeText } from '../../components/useLargeText';
import { formatDayAndTime } from '../../lib/dates';
import { dotted } from '../../lib/text';
import {
  countedOccasions,
  countsOf,
  titleOf,
  type Occasion,
} from '../../people/occasions';
import { palette, space } from '../../theme';
import { OccasionFace, useOpenOccasion } from './OccasionFace';
import { useAndroidBack } from './useAndroidBack';

const ROW_HEIGHT = 65;
const SHARE_OF_WINDOW = 0.28;

/** A bar under the map that opens into a list of meetings. */
export function MeetingDrawer({
  icon,
  title,
  meetings,
  landedId,
  open,
  onToggle,
}: {
  icon: IconShape;
  title: string;
  meetings: readonly Occasion[];
  /** The session that the list opens on. */
  landedId?: string;
  open: boolean;
  onToggle: () => void;
}) {
  const openOccasion = useOpenOccasion();
  const window = useWindowDimensions();
  const largeText = useLargeText();
  const count = countedOccasions(meetings);
  const landed = meetings.findIndex(({ session }) => session.id === landedId);
  const height = Math.min(
    meetings.length * ROW_HEIGHT * window.fontScale,
    window.height * SHARE_OF_WINDOW,
  );
  useAndroidBack(open, onToggle);
  return (
    <View>
      <Tappable
        label={`${title}, ${count}`}
        aria-expanded={open}
        onPress={onToggle}
        style={styles.bar}
      >
        <Icon shape={icon} tone="gold" size={16} />
        <Inline wrap fill style={styles.words}>
          <AppText variant="strong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="small" tone="soft">
            {count}
          </AppText>
        </Inline>
        <Icon shape={open ? ChevronDown : ChevronUp} tone="quiet" />
      </Tappable>
      {open && (
        <View style={{ height }}>
          <List
            key={landed}
            data={meetings}
            initialScrollIndex={Math.max(landed, 0)}
            keyExtractor={({ session }) => session.id}
            renderItem={({ item, index }) => (
              <>
                <ListRow
                  picture={<OccasionFace occasion={item} />}
                  title={titleOf(item)}
                  detail={dotted(
                    formatDayAndTime(item.session.startedAt),
                    !largeText && countsOf(item)[0],
                  )}
                  spoken={index === landed ? 'highlighted' : undefined}
                  onPress={() => openOccasion(item)}
                />
                {index === landed && <View style={styles.landed} />}
              </>
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.row,
  },
  words: { justifyContent: 'space-between', rowGap: 0 },
  landed: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: palette.gold,
  },
});
