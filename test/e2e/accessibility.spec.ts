import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './phones';
import { tours } from './tours';

test.use({
  viewport: { width: 320, height: 640 },
  contextOptions: { reducedMotion: 'reduce' },
});

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a tab for every scan, to reach frames that a phone lacks.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function smallControls() {
  const controls = document.querySelectorAll(
    'input, button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]',
  );
  return [...controls]
    .filter(control => control.checkVisibility())
    .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map(control => control.ariaLabel);
}

function spiltText() {
  const spilt = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement, textContent } = texts.currentNode;
    const letters = document.createRange();
    letters.selectNode(texts.currentNode);
    // Text that ends in an ellipsis is drawn only as far as its box.
    const isCut = getComputedStyle(parentElement).textOverflow === 'ellipsis';
    const { left, right } = (
      isCut ? parentElement : letters
    ).getBoundingClientRect();
    const pans = parentElement.closest(
      '[data-testid=offline-map], [data-testid=strip]',
    );
    if (!pans && (left < 0 || right > window.innerWidth)) {
      spilt.push(textContent);
    }
  }
  return spilt;
}

/** Contrast can be judged only once a dialog or a notice has faded in. */
const nothingIsFading = () =>
  [...document.querySelectorAll('[style*=opacity]')].every(
    ({ style, textContent }) => textContent === '' || style.opacity === '1',
  );

for (const [name, tour] of Object.entries(tours)) {
  test(`${name}: every screen is accessible on a small phone`, ({ open }) =>
    tour(open, async (stop, landmark) => {
      const page = landmark.page();
      await landmark.first().waitFor();
      await page.waitForFunction(nothingIsFading);
      const found = {
        violations: await seriousViolations(page),
        small: await page.evaluate(smallControls),
        spilt: await page.evaluate(spiltText),
      };
      expect
        .soft(found, stop)
        .toEqual({ violations: [], small: [], spilt: [] });
    }));
}
