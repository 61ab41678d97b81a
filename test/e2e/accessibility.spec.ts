import { layoutFaults } from './layoutFaults';
import { expect, test } from './phones';
import { tours } from './tours';

const SMALLEST = { width: 320, height: 640 };
/** The last is the one that the tours are walked on. */
const PHONES = [
  { width: 430, height: 932, textSize: 1 },
  { width: 360, height: 740, textSize: 1 },
  { width: 360, height: 740, textSize: 2 },
  { ...SMALLEST, textSize: 1 },
];

test.use({ viewport: SMALLEST, isMobile: true });

async function seriousViolations(page) {
  // Once a page, since loading axe takes longer than a scan.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      selectors: false,
    });
    return violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

/** Contrast can be judged only once a dialog or a notice has faded in. */
const nothingIsFading = () =>
  [...document.querySelectorAll('[style*=opacity]')].every(
    ({ style, textContent }) => textContent === '' || style.opacity === '1',
  );

async function checkLayout(page, stop, { textSize, ...viewport }) {
  const name = `${stop} at ${viewport.width}, text size ${textSize}`;
  await page.setViewportSize(viewport);
  await page.evaluate(size => window.phone.setTextSize(size), textSize);
  // A list takes a frame or two to lay its rows out again.
  await expect
    .configure({ soft: true, timeout: 2000 })
    .poll(() => page.evaluate(layoutFaults), name)
    .toEqual([]);
  if (process.env.SCREENSHOTS) {
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  }
}

for (const [name, tour] of Object.entries(tours)) {
  test(`${name}: every screen is accessible, at each size`, ({ open }) =>
    tour(open, async (stop, landmark) => {
      const page = landmark.page();
      await landmark.first().waitFor();
      await page.waitForFunction(nothingIsFading);
      expect.soft(await seriousViolations(page), stop).toEqual([]);
      for (const phone of PHONES) {
        await checkLayout(page, stop, phone);
      }
    }));
}
