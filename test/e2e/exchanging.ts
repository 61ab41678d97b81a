import type { Page } from '@playwright/test';
import { button, expect, goTo } from './phones';

export async function startExchange(page: Page) {
  await goTo(page, 'Exchange');
  const toggle = button(page, /^(Start|Stop) exchange$/);
  if ((await toggle.textContent()) === 'Start exchange') {
    await toggle.click();
  }
}

const aliasOf = (page: Page) =>
  page.evaluate(() => window.phone.foyer.data.get().profile.alias);

const codeOn = (page: Page) =>
  page.getByRole('img', { name: /^Code( \d){6}$/ }).textContent();

/** Both start, the first connects, and both accept the same code. */
export async function connectAndAccept(caller: Page, callee: Page) {
  await startExchange(caller);
  await startExchange(callee);
  await button(caller, `Connect to ${await aliasOf(callee)}`).click();
  expect(await codeOn(caller)).toBe(await codeOn(callee));
  await button(caller, 'Accept').click();
  await button(callee, 'Accept').click();
}

/** A whole exchange through the screens. It leaves both phones on Exchange Result. */
export async function exchangeBetween(caller: Page, callee: Page) {
  await connectAndAccept(caller, callee);
  await expect(button(caller, 'View on map')).toBeVisible();
  await expect(button(callee, 'View on map')).toBeVisible();
}

export async function joinClub(page: Page, phrase: string) {
  await goTo(page, 'Exchange');
  await button(page, /^New club/).click();
  await page.getByLabel("Tonight's phrase").fill(phrase);
  await button(page, 'Join').click();
}
