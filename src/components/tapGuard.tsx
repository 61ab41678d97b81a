/**
 * Keeps a tap from acting on a control that its owner has had no time to see.
 * For a moment after a tap, no other control under that finger answers; and
 * nothing answers in the first moment of an `Interruption`.
 */
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View, type ViewProps } from 'react-native';

/** Longer than a double tap, and shorter than reading and then aiming. */
export const REACTION_MS = 400;
/** How far apart the two taps of a double tap can land. Under half a control. */
const DRIFT = 20;
/** A control that comes from further above or below was scrolled there on purpose. */
const LONGEST_SHIFT = 220;

type Box = ReturnType<View['getBoundingClientRect']>;
type Point = { pageX: number; pageY: number };
type Tap = Point & { control: Control; at: number };

interface Control {
  name: string;
  /** The tap that it was out of reach of. */
  clearOf?: Tap;
}

/** Which item a list's row shows. A row reused for another holds other controls. */
export const RowKey = createContext('');
/** Asks whether the screen is the open one. Nothing on the others is measured. */
export const IsScreenOpen = createContext((): boolean => true);
const JustAppeared = createContext(false);

let lastTap: Tap | null = null;
let expiry: ReturnType<typeof setTimeout> | undefined;
let frame = 0;
const reviews = new Set<() => void>();

function reviewAll() {
  cancelAnimationFrame(frame);
  frame = requestAnimationFrame(() => reviews.forEach(review => review()));
}

function setLastTap(tap: Tap | null) {
  lastTap = tap;
  clearTimeout(expiry);
  expiry = tap ? setTimeout(() => setLastTap(null), REACTION_MS) : undefined;
  reviewAll();
}

/** On a busy thread a frame can come before the overdue timer. */
const isRecent = (tap: Tap | null) =>
  !!tap && performance.now() - tap.at < REACTION_MS;

const holds = (box: Box, { pageX: x, pageY: y }: Point) =>
  x > box.left && x < box.right && y > box.top && y < box.bottom;

const isFarFrom = (box: Box, { pageY: y }: Point) =>
  box.height > 0 && Math.max(box.top - y, y - box.bottom) > LONGEST_SHIFT;

const isNear = (a: Point, b: Point) =>
  Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) < DRIFT;

function isUnderLastTap(control: Control, view: View | null, tap?: Point) {
  if (!lastTap || lastTap.control === control) {
    return false;
  }
  const box = view?.getBoundingClientRect();
  if (box && isFarFrom(box, lastTap)) {
    control.clearOf = lastTap;
  }
  return (
    control.clearOf !== lastTap &&
    ((!!box && holds(box, lastTap)) || (!!tap && isNear(tap, lastTap)))
  );
}

/**
 * Give `ref` to the control's view, and act only on a press that it `accepts`.
 * A new label makes it another control, as when Start turns into Stop.
 */
export function useTapGuard(label: string) {
  const ref = useRef<View>(null);
  const row = useContext(RowKey);
  const isScreenOpen = useContext(IsScreenOpen);
  const justAppeared = useContext(JustAppeared);
  const control = useMemo(() => ({ name: `${row} ${label}` }), [label, row]);
  const [isUnderFinger, setUnderFinger] = useState(false);

  useLayoutEffect(() => {
    const review = () =>
      setUnderFinger(
        isRecent(lastTap) &&
          isScreenOpen() &&
          isUnderLastTap(control, ref.current),
      );
    reviews.add(review);
    return () => {
      reviews.delete(review);
    };
  }, [control, isScreenOpen]);

  // A control that is drawn or removed may have moved any other.
  useLayoutEffect(() => {
    const followLayout = () => (lastTap ? reviewAll() : undefined);
    followLayout();
    return followLayout;
  });

  /** A key or a screen reader presses at no point, and is always heard. */
  function accepts({ pageX = 0, pageY = 0 }: Partial<Point> = {}) {
    if (!pageX && !pageY) {
      return true;
    }
    const tap = { pageX, pageY, control, at: performance.now() };
    const isStray = justAppeared || isUnderLastTap(control, ref.current, tap);
    if (!isStray) {
      setLastTap(tap);
    }
    return !isStray;
  }

  return { ref, isUnderFinger, accepts };
}

/** Holds what can appear while a finger is on its way to something else. */
export function Interruption(view: ViewProps) {
  const [isNew, setNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setNew(false), REACTION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <JustAppeared value={isNew}>
      <View {...view} aria-disabled={isNew} />
    </JustAppeared>
  );
}
