import { exchangeBetween } from './exchanging';
import {
  button,
  choose,
  expect,
  giveRatings,
  goTo,
  test,
  text,
} from './phones';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const BERLIN = { lat: 52.52, lon: 13.41, placeLabel: 'Berlin' };
const HAMBURG = { lat: 53.55, lon: 10, placeLabel: 'Hamburg' };
const LISBON = { lat: 38.72, lon: -9.14, placeLabel: 'Lisbon' };

const meet = (phone, meetings) =>
  phone.evaluate(past => {
    const { foyer, history } = window.phone;
    return foyer.data.changeAll(data => history.withMeetings(data, past));
  }, meetings);

async function openMapOf(open, meetings) {
  const phone = await open('Ana');
  await meet(phone, meetings);
  await goTo(phone, 'Map');
  return phone;
}

const pin = (phone, name) => button(phone.getByTestId('offline-map'), name);
const heading = (phone, name) => phone.getByRole('heading', { name });
const scale = (phone, length) =>
  phone.getByRole('img', { name: `Scale: ${length}`, exact: true });

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

test('acceptance 8: the pin of an exchange opens Peer Detail', async ({
  open,
}) => {
  const [ana, ben] = [await open('Ana'), await open('Ben')];
  await giveRatings(ben, { tt0133093: 4.5 });
  await exchangeBetween(ana, ben);
  await expect(text(ben, 'They have shared no ratings')).toBeVisible();

  await ana.bringToFront();
  await button(ana, 'Done').click();
  await goTo(ana, 'Map');
  await pin(ana, /^Ben, Berlin/).click();
  await expect(heading(ana, 'Ben')).toBeVisible();
  await expect(text(ana, 'Too little in common')).toBeVisible();
  await choose(ana, 'Ratings');
  await expect(button(ana, /^The Matrix.*4\.5 stars$/)).toBeVisible();

  await ben.bringToFront();
  await button(ben, 'View on map').click();
  await expect(pin(ben, /^Ana, Berlin/)).toBeInViewport();
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('acceptance 9: the timeline lists local days, newest first, with their counts', async ({
    open,
  }) => {
    const met = (alias, time, receivedCount, rest = {}) => ({
      alias,
      startedAt: Date.parse(time),
      receivedCount,
      newCount: receivedCount,
      ...rest,
    });
    const phone = await openMapOf(open, [
      met('Cleo', '2026-01-12T10:00Z', 1),
      met('Ben', '2026-01-12T17:00Z', 30, { placeLabel: 'Auckland' }),
      met('Ben', '2025-12-31T05:00Z', 20),
      met('Dov', '2026-01-13T07:00Z', 12),
      met('Dov', '2026-01-20T07:00Z', 0, { state: 'failed' }),
    ]);
    await choose(phone, 'Timeline');

    await expect(heading(phone, /\d{4}/)).toHaveText([
      /^Tuesday 13 Jan 2026\s*2 meetings\s· 42 new ratings$/,
      /^Monday 12 Jan 2026\s*1 meeting\s· 1 new rating$/,
      /^Wednesday 31 Dec 2025\s*1 meeting\s· 20 new ratings$/,
    ]);
    await button(phone, 'Ben, 30 ratings, Auckland, 06:00').click();
    await expect(heading(phone, 'Ben')).toBeVisible();
  });
});

test('clusters zoom in or open a list, and a session is found on the map each time', async ({
  open,
}) => {
  const week = 7 * 86_400_000;
  const phone = await openMapOf(open, [
    { alias: 'Ben', ...BERLIN, startedAt: 20.5 * week },
    ...Array.from({ length: 99 }, (_, weeks) => ({
      alias: 'Cleo',
      ...BERLIN,
      startedAt: weeks * week,
    })),
    { alias: 'Dov', ...HAMBURG },
    { alias: 'Dov', ...LISBON },
    { alias: 'Ben' },
    { alias: 'Ben', state: 'failed', error: 'Timed out' },
  ]);
  await pin(phone, '101 meetings, 2 places').click();
  await pin(phone, '100 meetings, Berlin').click();
  await expect(button(phone, /^Cleo/).first()).toBeInViewport();
  expect(await button(phone, /^Cleo/).count()).toBeLessThan(30);

  const bensEntry = button(phone, /^Ben, .*highlighted$/);
  async function viewOnMap(place) {
    await button(phone, /^Ben,/).click();
    await choose(phone, 'Meetings');
    await expect(text(phone, 'Failed · Timed out')).toBeVisible();
    await button(phone, new RegExp(`${place}.*view on map`)).click();
    await expect(button(phone, new RegExp(`^${place}, `))).toHaveAttribute(
      'aria-expanded',
      'true',
    );
    await expect(bensEntry).toBeInViewport();
  }
  await choose(phone, 'People');
  await viewOnMap('No location');
  await viewOnMap('Berlin');
  await choose(phone, 'People');
  await viewOnMap('Berlin');
  await expect(pin(phone, '100 meetings, Berlin')).toBeInViewport();
});

test('the map follows a drag, the wheel, a pinch and its buttons', async ({
  open,
  context,
}) => {
  const phone = await openMapOf(open, [{ alias: 'Ben', lat: 0, lon: 0 }]);
  const ben = pin(phone, /^Ben, 0.00°N 0.00°E/);
  await expect(scale(phone, '10 km')).toBeVisible();
  const start = await middleOf(ben);

  await phone.mouse.move(start.x, start.y);
  await phone.mouse.wheel(0, -250);
  await expect(scale(phone, '5 km')).toBeVisible();

  const touchScreen = await context.newCDPSession(phone);
  const touch = (type, ...xs) =>
    touchScreen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ id, x: start.x + x, y: start.y })),
    });
  await touch('touchStart', -160, 160);
  for (let reach = 150; reach >= 30; reach -= 10) {
    await touch('touchMove', -reach, reach);
  }
  await expect(scale(phone, '20 km')).toBeVisible();
  await touch('touchEnd');

  await button(phone, 'Zoom out').click();
  await expect(scale(phone, '50 km')).toBeVisible();
  await button(phone, 'Show every pin').click();
  await expect(scale(phone, '10 km')).toBeVisible();
  await expect.poll(() => middleOf(ben)).toEqual(start);

  // A drag that starts on a pin must not open it.
  await phone.mouse.move(start.x, start.y);
  await phone.mouse.down();
  await phone.mouse.move(start.x, start.y - 50, { steps: 25 });
  await phone.mouse.up();
  await expect
    .poll(async () => (await middleOf(ben)).y)
    .toBeLessThan(start.y - 25);
  await expect(heading(phone, 'Ben')).toBeHidden();
});

test('the view outlasts a look at the timeline, and a new meeting brings every pin into it', async ({
  open,
}) => {
  const phone = await openMapOf(open, [{ alias: 'Ben', ...BERLIN }]);
  await button(phone, 'Zoom out').click();
  await expect(scale(phone, '10 km')).toBeVisible();
  await choose(phone, 'Timeline');
  await choose(phone, 'Map');
  await expect(scale(phone, '10 km')).toBeVisible();

  await pin(phone, /^Ben/).click();
  await choose(phone, 'Meetings');
  await button(phone, /view on map/).click();
  await phone.setViewportSize({ width: 360, height: 640 });
  await meet(phone, [{ alias: 'Dov', ...LISBON }]);
  await expect(pin(phone, /^Dov, Lisbon/)).toBeInViewport();
  const name = await text(phone, /^Lisbon$/)
    .first()
    .boundingBox();
  const bar = await phone.getByRole('img', { name: /^Scale/ }).boundingBox();
  expect(name.y + name.height).toBeLessThanOrEqual(bar.y);

  await phone.evaluate(() =>
    window.phone.foyer.data.changeAll(() => ({ sessions: new Map() })),
  );
  await choose(phone, 'People');
  await expect(text(phone, '2 people')).toBeVisible();
});

test("a person's best go on past five, and the movies in common can be listed", async ({
  open,
}) => {
  const [ana, ben] = [await open('Ana'), await open('Ben', 'sample')];
  await giveRatings(ana, { tt0078748: 2 });
  await giveRatings(ben, { tt0078748: 5 }, true);
  await exchangeBetween(ana, ben);
  await button(ana, 'See their ratings').click();
  await choose(ana, 'In common');
  await expect(button(ana, /\d stars$/)).toHaveCount(1);
  await expect(button(ana, /\d stars$/)).toHaveAccessibleName(
    /^Alien.*you gave 2 stars$/,
  );

  await choose(ana, 'Overview');
  const best = ana
    .getByRole('group', { name: /^Their best/ })
    .getByRole('button');
  await expect(best).toHaveCount(5);
  await button(ana, /^Show \d+ more: Their best/).click();
  await expect(best.nth(5)).toBeVisible();
});

test('a forgotten peer keeps their meetings unless the box is ticked', async ({
  open,
}) => {
  const phone = await open('Ana', 'sample');
  await goTo(phone, 'Map');
  await choose(phone, 'People');
  await choose(phone, 'Last met');
  const latest = button(phone, /last met/).first();
  await expect(latest).toHaveAccessibleName(/^Kestrel, \d+% taste match/);

  await latest.click();
  await expect(text(phone, /^\d+ movies in common$/)).toBeVisible();
  await button(phone, 'Forget this peer').click();
  await expect(phone.getByRole('checkbox')).not.toBeChecked();
  await button(phone, 'Forget').click();
  await expect(latest).toHaveAccessibleName(
    /^Kestrel, No taste match yet, 0 ratings/,
  );

  await latest.click();
  await button(phone, 'Forget this peer').click();
  await phone.getByRole('checkbox').click();
  await button(phone, 'Forget').click();
  await choose(phone, 'Timeline');
  await expect(button(phone, /^Wren/)).toBeVisible();
  await expect(button(phone, /^Kestrel/)).toHaveCount(0);
});
