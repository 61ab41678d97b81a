import {
  test as base,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';

export { expect };

type Start = 'fresh' | 'onboarded' | 'sample';

/** `open` starts a phone in a tab of its own. A test's phones are in range of each other. */
export const test = base.extend<{
  open: (name: string, start?: Start) => Promise<Page>;
}>({
  open: async ({ context }, provide) => {
    const errors: string[] = [];
    context.on('weberror', failure =>
      errors.push(String(failure.error().stack)),
    );
    context.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );

    await provide(async (name, start = 'onboarded') => {
      const page = await context.newPage();
      await page.goto(`/?phone=${encodeURIComponent(name)}`);
      await page.getByLabel('Your alias').waitFor();
      if (start !== 'fresh') {
        await (start === 'sample'
          ? page.evaluate(() => window.phone.loadSample())
          : page.evaluate(
              alias => window.phone.foyer.profile.setAlias(alias),
              name,
            ));
        await page.getByRole('tablist').waitFor();
      }
      return page;
    });
    expect(errors, 'console errors').toEqual([]);
  },
});

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** Screens that lie under the open one are still in the page. */
export const text = (within: Page | Locator, words: string | RegExp) =>
  within
    .getByText(words)
    .locator('visible=true')
    .locator(':scope:not([aria-hidden=true] *)');

export const goTo = (page: Page, tab: string) =>
  page.getByRole('tab', { name: tab }).click();

export const choose = (within: Page | Locator, name: string) =>
  within.getByRole('radio', { name, exact: true }).click();

export async function pickStars(slider: Locator, stars: number) {
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({
    position: { x: (width * (stars - 0.25)) / 5, y: height / 2 },
  });
}

/** Rates movies by IMDb id without going through the screens. */
export const giveRatings = (
  page: Page,
  starsById: Record<string, number>,
  shared = true,
) =>
  page.evaluate(
    async ([ratings, share]) => {
      const { foyer, catalogue } = window.phone;
      for (const [id, stars] of Object.entries(ratings)) {
        await foyer.library.rate((await catalogue.get(id))!, stars, share);
      }
    },
    [starsById, shared] as const,
  );
