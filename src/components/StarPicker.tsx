import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { yieldThread } from '../lib/task';
import { spokenStars } from '../lib/text';
import { StarShapes } from './Stars';
import { useTapGuard } from './tapGuard';

/** How much of a star, from its left, gives the half. Its middle gives it whole. */
const HALF_ZONE = 0.38;
const LONGEST_HOLD_MS = 60_000;

const STEPS: Partial<Record<string, number>> = {
  increment: 0.5,
  decrement: -0.5,
  ArrowRight: 0.5,
  ArrowUp: 0.5,
  ArrowLeft: -0.5,
  ArrowDown: -0.5,
  End: 5,
  Home: -5,
};

/** Half stars by tap, drag, arrow key or screen reader. */
export function StarPicker({
  label,
  stars,
  onPick,
  size = 48,
}: {
  label: string;
  stars: number | undefined;
  /** The pick stays on show until this settles. */
  onPick: (stars: number) => Promise<unknown> | void;
  size?: number;
}) {
  const [draft, setDraft] = useState<number | null>(null);
  const shown = draft ?? stars ?? 0;
  const { ref, isUnderFinger, accepts } = useTapGuard(label);

  function starsAt(x: number) {
    const passed = Math.floor(x / size);
    return clamp(passed + (x / size - passed < HALF_ZONE ? 0.5 : 1), 0.5, 5);
  }

  async function pick(picked: number) {
    setDraft(picked);
    await yieldThread();
    await onPick(picked);
    setDraft(latest => (latest === picked ? null : latest));
  }

  function step(name: string) {
    const by = STEPS[name];
    return by && pick(clamp(shown + by, 0.5, 5));
  }

  const gesture = useCompetingGestures(
    useTapGesture({
      disableReanimated: true,
      maxDuration: LONGEST_HOLD_MS,
      maxDistance: 12,
      onActivate: ({ x, absoluteX, absoluteY }) =>
        accepts({ pageX: absoluteX, pageY: absoluteY }) && pick(starsAt(x)),
    }),
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-6, 6],
      failOffsetY: [-12, 12],
      onUpdate: ({ x }) => setDraft(starsAt(x)),
      onDeactivate: ({ x, canceled }) =>
        canceled ? setDraft(null) : pick(starsAt(x)),
    }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={ref}
        accessible
        aria-disabled={isUnderFinger}
        tabIndex={0}
        // iOS gives role="slider" no meaning.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={10}
        // Native code takes whole numbers only.
        aria-valuenow={shown * 2}
        aria-valuetext={shown ? spokenStars(shown) : 'Not rated'}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={event => step(event.nativeEvent.actionName)}
        onKeyDown={event =>
          step(event.nativeEvent.key) && event.preventDefault()
        }
        style={styles.picker}
      >
        <StarShapes stars={shown} size={size} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', cursor: 'pointer' },
});
