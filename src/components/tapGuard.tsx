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
/** A phone says `timestamp` and a browser `timeStamp`, each by a clock of its own. */
type Touch = Point & { timestamp: number; timeStamp: number };
type Tap = Point & { control: Control; madeAt: number; heardAt: number };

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

function setLastTap(tap: Tap) {
  lastTap = tap;
  clearTimeout(expiry);
  expiry = setTimeout(() => {
    expiry = undefined;
    reviewAll();
  }, REACTION_MS);
  reviewAll();
}

/** On a busy thread a frame can come before the overdue timer. */
const justTapped = () =>
  !!expiry && performance.now() - lastTap!.heardAt < REACTION_MS;

/** And the second half of a double tap can be heard after it. */
const followsLastTap = ({ madeAt }: Tap) =>
  !!expiry || (!!lastTap && madeAt - lastTap.madeAt < REACTION_MS);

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
        justTapped() && isScreenOpen() && isUnderLastTap(control, ref.current),
      );
    reviews.add(review);
    return () => {
      reviews.delete(review);
    };
  }, [control, isScreenOpen]);

  // A control that is drawn or removed may have moved any other.
  useLayoutEffect(() => {
    const followLayout = () => (expiry ? reviewAll() : undefined);
    followLayout();
    return followLayout;
  });

  /** A key or a screen reader presses at no point, and is always heard. */
  function accepts(touch: Partial<Touch> = {}) {
    const { pageX = 0, pageY = 0 } = touch;
    if (!pageX && !pageY) {
      return true;
    }
    const madeAt = touch.timestamp ?? touch.timeStamp ?? NaN;
    const tap = { pageX, pageY, control, madeAt, heardAt: performance.now() };
    const isStray =
      justAppeared ||
      (followsLastTap(tap) && isUnderLastTap(control, ref.current, tap));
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
