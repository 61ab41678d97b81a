/**
 * A phone's text size, which react-native-web lacks. Chromium enlarges the
 * text only while it emulates a mobile device.
 */
import { Dimensions, Text, type TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  return?: Fiber;
  memoizedProps: TextProps;
}

let fontScale = 1;
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});
const redraws = new MutationObserver(limitText);

export function setTextSize(scale: number) {
  if (scale === fontScale) {
    return;
  }
  fontScale = scale;
  window.visualViewport!.dispatchEvent(new Event('resize'));
  enlarge(document.body, scale);
  limitText();
  redraws.disconnect();
  if (scale !== 1) {
    redraws.observe(document.body, { childList: true, subtree: true });
  }
}

const enlarge = ({ style }: HTMLElement, scale: number) =>
  style.setProperty('text-size-adjust', `${100 * scale}%`);

function limitText() {
  document.querySelectorAll<HTMLElement>('[dir=auto]').forEach(text => {
    const { allowFontScaling = true, maxFontSizeMultiplier } = propsOf(text);
    const limit = allowFontScaling ? maxFontSizeMultiplier : 1;
    if (limit) {
      enlarge(text, Math.min(fontScale, limit));
    }
  });
}

/** The props that limit a `Text` never reach the page, so they are read from React. */
function propsOf(text: HTMLElement): TextProps {
  let fiber: Fiber | undefined = Object.entries(text).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  while (fiber && fiber.type !== Text) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps ?? {};
}
