import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useMemo, useState, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../components/Stack';
import type { Size } from '../../map/camera';
import { holds, pinsBeside, pinUp } from '../../map/pins';
import type { Meeting } from '../../people/meetings';
import { describePlace, NO_LOCATION } from '../../map/places/placeLabel';
import { palette } from '../../theme';
import { MeetingDrawer } from './MeetingDrawer';
import { PinBoard } from './PinBoard';
import { useMapChoice } from './useMapChoice';
import type { LastView } from './useMapView';

/** The map, and under it the meetings that share one spot or have none. */
export function MeetingMap({
  meetings,
  landing,
  lastView,
}: {
  meetings: readonly Meeting[];
  /** Each new object sends the map to its session. */
  landing?: { sessionId: string };
  lastView: RefObject<LastView | null>;
}) {
  const { pins, unplaced } = useMemo(() => pinUp(meetings), [meetings]);
  const { banner, draw } = useMapChoice();
  const [size, setSize] = useState<Size>();
  /** The session whose drawer is open. */
  const [marked, setMarked] = useState(landing);
  useEffect(() => setMarked(landing), [landing]);
  // A new meeting ends the close-up, or its pin could be out of view.
  const [count, setCount] = useState(meetings.length);
  if (count !== meetings.length) {
    setCount(meetings.length);
    setMarked(undefined);
  }

  const spot = useMemo(
    () => (marked ? pinsBeside(pins, marked.sessionId) : []),
    [pins, marked],
  );
  const listed = spot.length > 0 ? spot : unplaced;
  const first = listed[0]?.session;
  const open = holds(listed, marked?.sessionId);

  return (
    <>
      {!!banner && <View style={styles.banner}>{banner}</View>}
      <Stack
        testID="map-frame"
        fill
        onLayout={({ nativeEvent: { layout } }) =>
          // A screen that lies under another can be laid out at no size.
          layout.height > 0 &&
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size && draw && (
          <PinBoard
            // A map that gains or loses a pin is fitted afresh.
            key={pins.length}
            draw={draw}
            pins={pins}
            size={size}
            marked={marked}
            lastView={lastView}
            onMark={sessionId => setMarked({ sessionId })}
          />
        )}
      </Stack>
      {first && (
        <MeetingDrawer
          key={first.id}
          icon={listed === spot ? MapPin : MapPinOff}
          title={listed === spot ? describePlace(first) : NO_LOCATION}
          meetings={listed}
          landedId={landing?.sessionId}
          open={open}
          onToggle={() => setMarked(open ? undefined : { sessionId: first.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The banner and the sea are one colour.
  banner: { borderBottomWidth: 2, borderColor: palette.page },
});
