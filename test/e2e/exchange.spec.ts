import { connectAndAccept, exchangeBetween, startExchange } from './exchanging';
import {
  button,
  expect,
  giveRatings,
  goTo,
  pickStars,
  test,
  text,
} from './phones';

const [MATRIX, ALIEN, JAWS] = ['tt0133093', 'tt0078748', 'tt0073195'];

const collectedBy = page =>
  page.evaluate(() => {
    const { peerRatings, sessions } = window.phone.foyer.data.get();
    return {
      stars: [...peerRatings.values()].flatMap(rows =>
        [...rows.values()].map(({ movieId, stars }) => [movieId, stars]),
      ),
      sessions: [...sessions.values()],
    };
  });

async function expectFigures(page, ...figures) {
  for (const name of figures) {
    await expect(page.getByRole('img', { name, exact: true })).toBeVisible();
  }
}

test('acceptance 3: a private rating stays private', async ({ open }) => {
  const [ana, bo] = [await open('Ana'), await open('Bo')];
  await giveRatings(ana, { [MATRIX]: 4.5, [ALIEN]: 2 });
  await ana.getByRole('switch', { name: 'Share Alien' }).click();
  await ana.evaluate(() => window.phone.foyer.notices.dismiss());
  await goTo(ana, 'Exchange');
  await button(ana, '1 shared rating will be sent, 1 kept private').click();
  await expect(button(ana, /^Make .* private$/)).toHaveAccessibleName(
    'Make The Matrix private',
  );
  await button(ana, 'Back').click();
  await exchangeBetween(ana, bo);

  await expect(text(bo, '1 rating received')).toBeVisible();
  expect((await collectedBy(bo)).stars).toEqual([[MATRIX, 4.5]]);
});

test('acceptance 4: two offline phones both end done, with matching counts', async ({
  open,
  context,
}) => {
  const [ana, bo] = [await open('Ana'), await open('Bo')];
  await giveRatings(ana, { [MATRIX]: 4.5, [ALIEN]: 2, [JAWS]: 4 });
  await giveRatings(bo, { [MATRIX]: 3, [JAWS]: 5 });
  // A phone carries its fonts and town names with it. A browser fetches them late.
  await context.route('/assets/*', async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await exchangeBetween(ana, bo);

  for (const [page, sentCount, receivedCount] of [
    [ana, 3, 2],
    [bo, 2, 3],
  ]) {
    await expect(text(page, `${receivedCount} ratings received`)).toBeVisible();
    await expect(text(page, `You sent${sentCount} ratings`)).toBeVisible();
    await expect(text(page, 'Berlin')).toBeVisible();
    expect((await collectedBy(page)).sessions).toMatchObject([
      { state: 'done', sentCount, receivedCount },
    ]);
    await button(page, 'Done').click();
    await expect(text(page.getByTestId('row'), 'Done')).toBeVisible();
  }
});

test('acceptance 5: the newer rating wins', async ({ open }) => {
  const [ana, bo] = [await open('Ana'), await open('Bo')];
  await giveRatings(ana, { [MATRIX]: 3 });
  await exchangeBetween(ana, bo);
  await button(ana, 'Done').click();
  await button(bo, 'Done').click();
  await goTo(ana, 'Library');
  await button(ana, /^The Matrix/).click();
  await pickStars(ana.getByRole('slider'), 5);
  await button(ana, 'Back').click();
  await exchangeBetween(ana, bo);

  await expectFigures(bo, '0 new', '1 updated');
  expect((await collectedBy(bo)).stars).toEqual([[MATRIX, 5]]);
  await button(bo, 'See their ratings').click();
  await expect(button(bo, /^The Matrix.*\b5 stars/).first()).toBeVisible();
});

test('acceptance 6: a dropped transfer fails and stores nothing, and can be retried', async ({
  open,
}) => {
  const [ana, bo] = [await open('Ana'), await open('Bo')];
  await giveRatings(ana, { [MATRIX]: 4.5, [ALIEN]: 2 });
  await giveRatings(bo, { [JAWS]: 5 });
  await ana.evaluate(() => (window.phone.radio.faults.payload = 'stall'));
  await connectAndAccept(ana, bo);
  await expect(
    bo.getByRole('progressbar', { name: 'Receiving' }),
  ).toHaveAttribute('aria-valuenow', '50');
  await ana.evaluate(() => window.phone.set({ radioOn: false }));

  await expect(text(ana, /^Bluetooth is off/)).toBeVisible();
  await expect(text(bo, 'Connection lost')).toBeVisible();
  for (const page of [ana, bo]) {
    await expect(text(page, 'Failed')).toBeVisible();
    expect(await collectedBy(page)).toMatchObject({
      stars: [],
      sessions: [{ state: 'failed' }],
    });
  }

  await ana.evaluate(() => {
    window.phone.radio.faults.payload = null;
    window.phone.set({ radioOn: true });
  });
  await goTo(ana, 'Watchlist');
  await button(bo, 'Retry with Ana').click();
  await button(ana, 'Accept').click();
  await button(bo, 'Accept').click();
  await expectFigures(ana, '1 new');
});

test('acceptance 7: a denied permission shows the explainer and Open settings', async ({
  open,
}) => {
  const ana = await open('Ana');
  await ana.evaluate(() => window.phone.set({ nearbyAllowed: false }));
  await startExchange(ana);

  await expect(
    text(ana, 'Foyer needs permission to find nearby phones'),
  ).toBeVisible();
  await button(ana, 'Open settings').click();
  expect(await ana.evaluate(() => window.phone.seen)).toMatchObject({
    settingsOpened: ['app'],
    awake: false,
  });
});

test('a club swaps one after another, and the sheet tells old faces from new', async ({
  open,
}) => {
  const ana = await open('Ana', 'sample');
  await ana.evaluate(() => window.phone.bringSamplePeople());
  await startExchange(ana);

  for (const [alias, tag] of [
    ['Kestrel', /^Met before/],
    ['Juniper', /^New$/],
  ]) {
    await button(ana, `Connect to ${alias}`).click();
    await expect(text(ana.getByRole('dialog'), tag)).toBeVisible();
    await button(ana, 'Accept').click();
    await expect(ana.getByRole('heading', { name: alias })).toBeVisible();
    await button(ana, 'Done').click();
  }
  await expect(text(ana.getByTestId('row'), /^Done$/)).toHaveCount(2);
});
