import {
  test as base,
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { WELL_KNOWN_FILMS } from './wellKnownFilms';

export { expect };

type Start = 'fresh' | 'onboarded' | 'sample';
export type Open = (name: string, start?: Start) => Promise<Page>;

/** Chromium draws a background tab once a second, so each click there would take two. */
async function newWindow(context: BrowserContext) {
  const [opener] = context.pages();
  if (!opener) {
    return context.newPage();
  }
  const [page] = await Promise.all([
    context.waitForEvent('page'),
    opener.evaluate(() => window.open('about:blank', '', 'popup,noopener')),
  ]);
  return page;
}

export const test = base.extend<{
  /** Starts a phone in a window of its own, one at a time. A test's phones are in range of each other. */
  open: Open;
  /** A test fails if any is left here. */
  consoleErrors: string[];
  /** The whole catalogue costs each phone two seconds, so most tests go without. */
  wholeCatalogue: boolean;
}>({
  wholeCatalogue: [false, { option: true }],
  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', failure =>
        errors.push(String(failure.error().stack)),
      );
      context.on(
        'console',
        message => message.type() === 'error' && errors.push(message.text()),
      );
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
  open: ({ context, wholeCatalogue }, provide) =>
    provide(async (name, start = 'onboarded') => {
      const page = await newWindow(context);
      const films = wholeCatalogue ? '' : WELL_KNOWN_FILMS;
      await page.goto(`/?${new URLSearchParams({ phone: name, films })}`);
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
    }),
});

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** Screens that lie under the open one are still in the page. */
export const text = (within: Page | Locator, words: string | RegExp) =>
  within.getByText(words).locator('visible=true');

export const goTo = (within: Page | Locator, tab: string) =>
  within.getByRole('tab', { name: tab }).click();

export const choose = (within: Page | Locator, name: string) =>
  within.getByRole('radio', { name, exact: true }).click();

export async function chooseAlgorithm(within: Page | Locator, name: string) {
  await button(within, /^Algorithm: /).click();
  await choose(within, name);
}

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
  shared?: boolean,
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

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer,
) {
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await picker.setFiles({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}

/** Presses a control, and gives the text of the file that it hands over. */
export async function downloadFrom(control: Locator) {
  const [download] = await Promise.all([
    control.page().waitForEvent('download'),
    control.click(),
  ]);
  return readFile(await download.path(), 'utf8');
}
