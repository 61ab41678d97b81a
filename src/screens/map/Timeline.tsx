import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { List } from '../../components/List';
import { Inline, Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { counted, dotted } from '../../lib/text';
import {
  countedOccasions,
  countsOf,
  titleOf,
  type Occasion,
} from '../../people/occasions';
import { byDay, type Day } from '../../people/timeline';
import { describePlace } from '../../map/places/placeLabel';
import { corners, palette, space } from '../../theme';
import { OccasionFace, useOpenOccasion } from './OccasionFace';

const AXIS_WIDTH = 16;

export function Timeline({ meetings }: { meetings: readonly Occasion[] }) {
  const rows = useMemo(
    () => byDay(meetings).flatMap(day => [day, ...day.meetings]),
    [meetings],
  );
  return (
    <List
      data={rows}
      getItemType={row => ('session' in row ? 'meeting' : 'day')}
      keyExtractor={row => ('session' in row ? row.session.id : `${row.start}`)}
      renderItem={({ item, index }) =>
        'session' in item ? (
          <Entry meeting={item} last={index === rows.length - 1} />
        ) : (
          <DayHeader day={item} first={index === 0} />
        )
      }
    />
  );
}

function DayHeader({ day, first }: { day: Day; first: boolean }) {
  return (
    <View style={styles.row}>
      <Axis from={first ? '50%' : '0%'} major />
      <Stack accessible role="heading" fill style={styles.day}>
        <AppText variant="strong" tone="gold">
          {format(day.start, 'EEEE d MMM yyyy')}
        </AppText>
        <AppText variant="small" tone="quiet">
          {dotted(
            countedOccasions(day.meetings),
            counted(day.ratings, 'new rating'),
          )}
        </AppText>
      </Stack>
    </View>
  );
}

function Entry({ meeting, last }: { meeting: Occasion; last: boolean }) {
  const openOccasion = useOpenOccasion();
  const { session } = meeting;
  const time = format(session.startedAt, 'HH:mm');
  const facts = [
    ...countsOf(meeting),
    session.byFile ? 'By file' : describePlace(session),
  ];
  return (
    <View style={styles.row}>
      <Axis to={last ? '50%' : '100%'} />
      <Tappable
        label={[titleOf(meeting), ...facts, time].join(', ')}
        onPress={() => openOccasion(meeting)}
        style={styles.card}
      >
        <OccasionFace occasion={meeting} />
        <Stack fill>
          <Inline>
            <AppText variant="strong" numberOfLines={1} fill>
              {titleOf(meeting)}
            </AppText>
            <AppText variant="small" tone="quiet">
              {time}
            </AppText>
          </Inline>
          <AppText variant="small" tone="soft">
            {dotted(...facts)}
          </AppText>
        </Stack>
      </Tappable>
    </View>
  );
}

/** One row's stretch of the axis. A day has a large mark and a meeting a small one. */
function Axis({ from = '0%', to = '100%', major = false }) {
  return (
    <View aria-hidden style={styles.axis}>
      <Svg width={AXIS_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y1={from}
          y2={to}
          stroke={palette.line}
          strokeWidth={2}
        />
        <Circle
          cx="50%"
          cy="50%"
          r={major ? 5 : 3.5}
          fill={major ? palette.gold : palette.page}
          stroke={major ? palette.gold : palette.quiet}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.m, paddingHorizontal: space.l },
  axis: { width: AXIS_WIDTH },
  day: { paddingTop: 26, paddingBottom: space.s },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginVertical: space.xs,
    padding: space.m,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
});
