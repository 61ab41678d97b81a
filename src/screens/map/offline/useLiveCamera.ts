import { debounce } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { useCallback, useEffect, useImperativeHandle, useMemo } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera } from '../../../map/camera';
import { shortWay } from '../../../map/mercator';
import { serves } from '../../../map/sheet';
import type { MapProps } from '../useMapView';
import { GLIDE } from './useMapGestures';

const REST_MS = 120;
const RUN_UP_LEVELS = 0.8;

/**
 * The camera frame by frame. React hears of it, and draws a new sheet, only
 * once it rests or has left the sheet behind.
 */
export function useLiveCamera({ ref, camera, size, onMove }: MapProps) {
  const live = useSharedValue(camera);

  const rest = useMemo(
    () =>
      debounce(
        (now: Camera) => onMove(drawn => (isEqual(drawn, now) ? drawn : now)),
        REST_MS,
      ),
    [onMove],
  );
  useEffect(() => rest.cancel, [rest]);

  const follow = useCallback(
    (now: Camera) => {
      onMove(drawn => (serves(drawn, now, size) ? drawn : now));
      rest(now);
    },
    [onMove, rest, size],
  );
  useAnimatedReaction(
    () => live.get(),
    ({ x, y, zoom }) => scheduleOnRN(follow, { x, y, zoom }),
  );

  useImperativeHandle(ref, () => ({
    // A long flight would need many sheets, so it cuts to its last stretch.
    glideTo(target) {
      const now = live.get();
      const runUp = Math.sign(now.zoom - target.zoom) * RUN_UP_LEVELS;
      live.set(
        serves(target, now, size)
          ? { ...now, x: target.x + shortWay(now.x - target.x) }
          : { ...target, zoom: target.zoom + runUp },
      );
      live.set(withTiming({ ...target }, GLIDE));
    },
  }));

  return live;
}
