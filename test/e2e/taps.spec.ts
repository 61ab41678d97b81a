import { delay } from 'es-toolkit/promise';
import { startExchange } from './exchanging';
import {
  button,
  choose,
  expect,
  giveRatings,
  goTo,
  pickStars,
  test,
  text,
} from './phones';

test.use({ viewport: { width: 360, height: 740 }, hasTouch: true });

const THREE = { tt0078748: 5, tt0073195: 3, tt0068646: 4 };

async function middleOf(control) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps two spots 150 ms apart by the screen's clock. The app hears the second after `between`. */
async function tapTwice(
  control,
  { other = control, between = () => delay(150) } = {},
) {
  const phone = control.page();
  const screen = await phone.context().newCDPSession(phone);
  const tap = (point, timestamp) =>
    Promise.all(
      [
        { type: 'touchStart', touchPoints: [point], timestamp },
        { type: 'touchEnd', touchPoints: [], timestamp },
      ].map(touch => screen.send('Input.dispatchTouchEvent', touch)),
    );
  const [second, first] = [await middleOf(other), await middleOf(control)];
  const seconds = Date.now() / 1000;
  await Promise.all([
    tap(first, seconds),
    between().then(() => tap(second, seconds + 0.15)),
  ]);
}

/** Once every change asked for so far is stored. */
const stored = (phone, name) =>
  phone.evaluate(async collection => {
    const { after } = await window.phone.foyer.data.change(() => ({}));
    return [...after[collection].values()];
  }, name);
const sharedCount = async phone =>
  (await stored(phone, 'ratings')).filter(({ shared }) => shared).length;

test('a double tap leaves alone the row that moves under the finger', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, THREE, false);
  await phone.evaluate(async ids => {
    const { foyer, catalogue } = window.phone;
    for (const id of ids) {
      await foyer.library.addToWatchlist(await catalogue.get(id));
    }
  }, Object.keys(THREE));
  await choose(phone, 'Private');
  await tapTwice(phone.getByRole('switch', { name: 'Share The Godfather' }), {
    between: () => text(phone, /^2 ratings$/).waitFor(),
  });
  expect(await sharedCount(phone)).toBe(1);
  await expect(text(phone, /^2 ratings$/)).toBeVisible();

  await goTo(phone, 'Watchlist');
  await tapTwice(button(phone, 'Remove The Godfather'));
  expect(await stored(phone, 'watchlist')).toHaveLength(2);
  await expect(text(phone, /^2 movies$/)).toBeVisible();

  await phone.evaluate(
    ids => window.phone.foyer.library.setShared(ids, true),
    Object.keys(THREE),
  );
  await goTo(phone, 'Exchange');
  await button(phone, /will be sent/).tap();
  await tapTwice(button(phone, /^Make .* private$/).first());
  expect(await sharedCount(phone)).toBe(2);
});

test('a double tap neither answers the dialog it opens, nor reaches behind the one it closes', async ({
  open,
}) => {
  const phone = await open('Ana', 'sample');
  await tapTwice(button(phone, /^Sort/));
  await tapTwice(button(phone, 'Close'));
  await goTo(phone, 'Exchange');
  await tapTwice(button(phone, 'Start exchange'));
  await expect(button(phone, 'Stop exchange')).toBeEnabled();
});

test('a notice takes room of its own, and a double tap on Undo does only that', async ({
  open,
}) => {
  const phone = await open('Ana', 'sample');
  const before = await sharedCount(phone);
  await phone.getByRole('switch').first().tap();
  const notice = await phone.getByTestId('notice').boundingBox();
  const content = await phone.getByTestId('content').boundingBox();
  expect(content.y + content.height).toBeLessThanOrEqual(notice.y);

  await tapTwice(button(phone, 'Undo'));
  expect(await sharedCount(phone)).toBe(before);
  await expect(phone.getByRole('tablist')).toBeVisible();
});

test("quick taps on two rows' stars, or on one switch, all count", async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Search').tap();
  const stars = phone.getByRole('slider');
  await tapTwice(stars.nth(0), { other: stars.nth(1) });
  await expect(button(phone, /^Delete my rating of/)).toHaveCount(2);
  await button(phone, /^Delete my rating of/)
    .first()
    .tap();
  await button(phone, 'Back').tap();
  await expect(phone.getByRole('switch')).toHaveCount(1);
  await tapTwice(phone.getByRole('switch'));
  await expect(text(phone, /is shared now/)).toBeVisible();
});

test('a tap that lands as a call appears does not decline it', async ({
  open,
}) => {
  const [ana, ben] = [await open('Ana'), await open('Ben')];
  await startExchange(ana);
  await startExchange(ben);
  const strayTap = ben.waitForFunction(() => {
    const decline = document.querySelector('[aria-label=Decline]');
    const { x, y } = decline?.getBoundingClientRect() ?? {};
    const tap = { bubbles: true, clientX: x + 9, clientY: y + 9 };
    return decline?.dispatchEvent(new MouseEvent('click', tap));
  });
  await tapTwice(button(ana, 'Connect to Ben'));
  await strayTap;
  await button(ben, 'Accept').tap();
  await button(ana, 'Accept').tap();
  await tapTwice(button(ben, 'Done'));
  await expect(button(ben, 'Stop exchange')).toBeEnabled();
});

test('a double tap on Delete my rating spares the button that takes its place', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0078748: 1 });
  await button(phone, /^Alien/).tap();
  await tapTwice(button(phone, 'Delete my rating'));
  expect(await stored(phone, 'ratings')).toEqual([]);
  expect(await stored(phone, 'watchlist')).toEqual([]);
});

test('a double tap counts once even if a busy phone hears its second half late', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, THREE, false);
  await choose(phone, 'Private');
  await tapTwice(phone.getByRole('switch', { name: 'Share The Godfather' }), {
    between: () =>
      text(phone, /^2 ratings$/)
        .waitFor()
        .then(() => delay(600)),
  });
  expect(await sharedCount(phone)).toBe(1);
});

test('a double tap on Save, Unhide or Forget does only that', async ({
  open,
}) => {
  const phone = await open('Ana', 'sample');
  await phone.evaluate(async ids => {
    const { foyer, catalogue } = window.phone;
    await foyer.data.change(() => ({ watchlist: new Map() }));
    for (const id of ids) {
      await foyer.library.hide(await catalogue.get(id));
    }
  }, Object.keys(THREE));
  await goTo(phone, 'Recommendations');
  await button(phone, /^Rate /)
    .first()
    .tap();
  await phone.getByRole('slider').tap();
  await tapTwice(button(phone, 'Save'));
  await button(phone, /^Hidden movies/).tap();
  await tapTwice(button(phone, /^Unhide/).first());
  expect(await stored(phone, 'hidden')).toHaveLength(2);

  await button(phone, 'Back').tap();
  await goTo(phone, 'Map');
  await choose(phone, 'Timeline');
  await button(phone, /^Wren/).tap();
  await button(phone, 'Forget this peer').tap();
  await tapTwice(button(phone, 'Forget'));
  await expect(button(phone, /^Wren/)).toBeVisible();
});

test('the middle of a star gives it whole, however long it is held', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0078748: 1 });
  await button(phone, /^Alien/).click();
  const stars = phone.getByRole('slider');
  await pickStars(stars, 3.5);
  await expect(text(phone, /^3\.5 stars/)).toBeVisible();
  const { width } = await stars.boundingBox();
  await stars.click({ position: { x: width * 0.7, y: 24 }, delay: 1000 });
  await expect(text(phone, /^4 stars/)).toBeVisible();
  await button(phone, 'Undo').press('Enter');
  await expect(text(phone, /^3\.5 stars/)).toBeVisible();
});
