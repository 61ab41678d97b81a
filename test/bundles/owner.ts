/** Uses a phone as someone with a screen reader would: by its words and labels. */
import { setTimeout as pause } from 'node:timers/promises';
import type { Handset } from './handset';
import { descendants, type View, type Views } from './native/views';

const PATIENCE_MS = 30_000;

type Words = string | RegExp;

const isHidden = ({ props }: View) =>
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  props.display === 'none' ||
  props.activityState === 0;

const isDisabled = ({ props }: View) => props.accessibilityState?.disabled;

const textOf = (view: View) =>
  descendants(view)
    .map(({ type, props }) => (type === 'RCTRawText' ? props.text : ''))
    .join('');

const wordsOf = (view: View): string =>
  view.props.accessibilityLabel ??
  (view.type === 'RCTText' ? textOf(view) : '');

const says = (view: View, words: Words) =>
  typeof words === 'string'
    ? wordsOf(view) === words
    : words.test(wordsOf(view));

function within(view: View, isLeftOut: (view: View) => boolean): View[] {
  // Of a stack's screens, only the last is in view.
  const children = view.children.slice(view.type === 'RNSScreenStack' ? -1 : 0);
  return isLeftOut(view)
    ? []
    : [view, ...children.flatMap(child => within(child, isLeftOut))];
}

export function ownerOf(handset: Handset, { root, send }: Views) {
  const onScreen = () => within(root, isHidden);

  async function waitFor<Found>(what: string, find: () => Found) {
    const deadline = Date.now() + PATIENCE_MS;
    while (Date.now() < deadline) {
      await pause(20);
      const found = find();
      if (found) {
        return found;
      }
    }
    const screen = onScreen().map(wordsOf).filter(Boolean).join(' | ');
    throw new Error(
      `${handset.address} waited in vain for ${what}. The screen says: ${screen}`,
    );
  }

  /** The topmost with that label, once it is enabled. */
  const control = (label: Words) =>
    waitFor(`the control ${label}`, () =>
      within(root, view => isHidden(view) || isDisabled(view)).findLast(
        view => view.props.accessibilityLabel && says(view, label),
      ),
    );

  return {
    handset,
    waitFor,

    sees: async (words: Words) =>
      wordsOf(
        await waitFor(String(words), () =>
          onScreen().find(view => says(view, words)),
        ),
      ),

    async taps(...labels: Words[]) {
      for (const label of labels) {
        const view = await control(label);
        const touch = {
          target: view.tag,
          identifier: 0,
          pageX: 0,
          pageY: 0,
          timestamp: Date.now(),
        };
        const event = { ...touch, changedTouches: [touch] };
        send(view, 'topTouchStart', { ...event, touches: [touch] });
        send(view, 'topTouchEnd', { ...event, touches: [] });
      }
    },

    async types(label: Words, text: string) {
      const field = await control(label);
      send(field, 'topChange', { text, eventCount: 1 });
      await waitFor(`the typed ${text}`, () =>
        onScreen().some(
          ({ tag, props }) => tag === field.tag && props.text === text,
        ),
      );
    },

    raises: async (label: Words) =>
      send(await control(label), 'topAccessibilityAction', {
        actionName: 'increment',
      }),
  };
}

export type Owner = ReturnType<typeof ownerOf>;
