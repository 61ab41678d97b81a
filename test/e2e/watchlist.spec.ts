import { button, expect, goTo, pickStars, test, text } from './phones';

test('acceptance 12: rating a watchlisted movie and confirming removes it', async ({
  open,
}) => {
  const phone = await open('Ana');
  await phone.evaluate(async () => {
    const { foyer, catalogue } = window.phone;
    await foyer.library.addToWatchlist(await catalogue.get('tt0078748'));
  });
  await goTo(phone, 'Watchlist');
  await button(phone, /^Alien, 1979.*Added \d+ \w+ \d{4}$/).click();
  await pickStars(phone.getByRole('slider'), 4);
  await button(phone.getByRole('dialog'), 'Remove').click();
  await button(phone, 'Back').click();

  await expect(text(phone, 'Nothing saved yet')).toBeVisible();
  await goTo(phone, 'Library');
  await expect(button(phone, /^Alien.*4 stars$/)).toBeVisible();
});

test('a swipe or the button removes a saved movie, and Undo brings it back', async ({
  open,
}) => {
  const phone = await open('Ana', 'sample');
  await goTo(phone, 'Watchlist');
  const rows = button(phone, /Added/);
  await expect(rows).toHaveCount(6);
  const label = await rows.nth(1).getAttribute('aria-label');
  const { y } = await rows.nth(1).boundingBox();

  await phone.mouse.move(300, y + 30);
  await phone.mouse.down();
  await phone.mouse.move(60, y + 30, { steps: 12 });
  await phone.mouse.up();
  await expect(rows).toHaveCount(5);
  await button(phone, 'Undo').click();
  await expect(button(phone, label)).toBeInViewport({ ratio: 1 });

  await button(phone, /^Remove /)
    .first()
    .click();
  await expect(rows).toHaveCount(5);
});

test('an Undo stays behind when the owner moves on', async ({ open }) => {
  const phone = await open('Ana', 'sample');
  await phone.getByRole('switch').first().click();
  await expect(button(phone, 'Undo')).toBeEnabled();
  await phone.clock.setSystemTime(Date.now() + 2000);
  await goTo(phone, 'Watchlist');
  await expect(button(phone, /Added/).first()).toBeVisible();
  // Not awaited as a state, since a notice also leaves by itself.
  expect(await button(phone, 'Undo').count()).toBe(0);
});
