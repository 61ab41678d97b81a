import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { panned, zoomed, type Camera, type Size } from '../../../map/camera';

interface WheelTurn {
  deltaY: number;
  clientX: number;
  clientY: number;
  currentTarget: { getBoundingClientRect(): { x: number; y: number } };
}

declare module 'react-native' {
  // Only a browser sends it.
  interface ViewProps {
    onWheel?: (event: WheelTurn) => void;
  }
}

export const GLIDE = { duration: 250, easing: Easing.out(Easing.cubic) };
/** A cubic ease starts at three times its mean speed, so coasting starts at the finger's speed. */
const COAST = { duration: 540, easing: Easing.out(Easing.cubic) };
const COAST_SECONDS = COAST.duration / 3000;
const SLOWEST_FLICK = 200;
const WHEEL_PER_LEVEL = 250;
const RELEASE_MS = 100;

/** Moves `live` by drag, flick, pinch, double tap and wheel, without rendering anything. */
export function useMapGestures(live: SharedValue<Camera>, size: Size) {
  const releasedAt = useSharedValue(0);

  const gesture = useSimultaneousGestures(
    usePanGesture({
      averageTouches: true,
      onBegin: () => cancelAnimation(live),
      onUpdate: ({ changeX, changeY }) => {
        live.set(panned(live.get(), changeX, changeY));
      },
      onDeactivate: ({ velocityX, velocityY }) => {
        releasedAt.set(Date.now());
        if (Math.hypot(velocityX, velocityY) > SLOWEST_FLICK) {
          const end = panned(
            live.get(),
            velocityX * COAST_SECONDS,
            velocityY * COAST_SECONDS,
          );
          live.set(withTiming(end, COAST));
        }
      },
    }),
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
        live.set(zoomed(live.get(), Math.log2(scaleChange), size, { x, y }));
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: 24,
      onActivate: ({ x, y }) => {
        live.set(withTiming(zoomed(live.get(), 1, size, { x, y }), GLIDE));
      },
    }),
  );

  return {
    gesture,
    onWheel({ deltaY, clientX, clientY, currentTarget }: WheelTurn) {
      const corner = currentTarget.getBoundingClientRect();
      const focus = { x: clientX - corner.x, y: clientY - corner.y };
      live.set(zoomed(live.get(), -deltaY / WHEEL_PER_LEVEL, size, focus));
    },
    /** A pin follows the pointer that drags it, so a browser takes the release for a click. */
    justDragged: () => Math.abs(Date.now() - releasedAt.get()) < RELEASE_MS,
  };
}
