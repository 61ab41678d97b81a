import { exchangeBetween } from './exchanging';
import {
  button,
  choose,
  downloadFrom,
  expect,
  giveRatings,
  goTo,
  test,
  text,
} from './phones';

const flip = (phone, name) => phone.getByRole('switch', { name }).click();
const confirm = (phone, answer) =>
  button(phone.getByRole('dialog'), answer).click();

test('the alias, the default share and the default algorithm take effect and last', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Settings').click();
  await button(phone, /^Change alias/).click();
  await phone.getByLabel('Your alias').fill(' Kestrel ');
  await confirm(phone, 'Save');
  await flip(phone, 'Share new ratings');
  await choose(phone, 'Matrix factorization');
  await giveRatings(phone, { tt0078748: 4 });
  await phone.reload();

  await expect(
    phone.getByRole('switch', { name: 'Share Alien' }),
  ).not.toBeChecked();
  await goTo(phone, 'Recommendations');
  await expect(button(phone, 'Algorithm: Matrix factorization')).toBeVisible();
  await button(phone, 'Settings').click();
  await expect(button(phone, 'Change alias, Kestrel')).toBeVisible();
});

test('Share all and Make all private ask first, with counts', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0078748: 4, tt0073195: 3 }, false);
  await giveRatings(phone, { tt0068646: 5 });
  await button(phone, 'Settings').click();

  await button(phone, 'Share all').click();
  await confirm(phone, 'Cancel');
  await button(phone, 'Share all').click();
  await expect(phone.getByRole('dialog')).toContainText('2 private ratings');
  await confirm(phone, 'Share');
  await expect(text(phone, '3 shared, 0 private')).toBeVisible();

  await button(phone, 'Make all private').click();
  await expect(phone.getByRole('dialog')).toContainText('3 shared ratings');
  await expect(phone.getByRole('dialog')).not.toContainText('their copy');
  await confirm(phone, 'Make private');
  await expect(text(phone, '0 shared, 3 private')).toBeVisible();
});

test('the diagnostics log is opt-in, holds nothing private, and is erased when switched off', async ({
  open,
}) => {
  const [phone, other] = [await open('Ana'), await open('Benedikt')];
  await giveRatings(phone, { tt0078748: 4.5 });
  await button(phone, 'Settings').click();
  await expect(button(phone, 'View the log')).toBeHidden();
  await flip(phone, 'Keep a diagnostics log');
  await button(phone, 'Back').click();
  await exchangeBetween(phone, other);
  await phone.reload();
  await button(phone, 'Settings').click();
  await button(phone, 'Export local data as JSON').click();
  const exported = await downloadFrom(button(phone, 'Export'));
  await button(phone, 'View the log').click();
  const log = await downloadFrom(button(phone, 'Share the log'));

  const key = await phone.evaluate(
    () => window.phone.foyer.data.get().identity.secretKey,
  );
  expect(exported).toContain('tt0078748');
  expect(exported + log).not.toContain(key);
  expect(log).toMatch(/exchange.*done/i);
  expect(log).not.toMatch(/Alien|tt0078748|Benedikt|Berlin|[^:]52\.52/);

  await button(phone, 'Back').click();
  await flip(phone, 'Keep a diagnostics log');
  await confirm(phone, 'Erase');
  await expect(button(phone, 'View the log')).toBeHidden();
  await flip(phone, 'Keep a diagnostics log');
  await button(phone, 'View the log').click();
  await expect(text(phone, 'Nothing logged yet')).toBeVisible();
});

test('with location capture off, an exchange asks for no fix', async ({
  open,
}) => {
  const [phone, other] = [await open('Ana'), await open('Ben')];
  await button(phone, 'Settings').click();
  await flip(phone, 'Capture location');
  await button(phone, 'Back').click();
  await exchangeBetween(phone, other);

  await expect(text(other, 'Berlin')).toBeVisible();
  await expect(text(phone, 'No location')).toBeVisible();
  expect(await phone.evaluate(() => window.phone.seen.fixesAsked)).toBe(0);
});

test("clearing collected data takes peers and their lists, and leaves the owner's movies", async ({
  open,
}) => {
  const phone = await open('Ana', 'sample');
  const sizes = () =>
    phone.evaluate(() => {
      const { ratings, watchlist, peerRatings, sessions, runs } =
        window.phone.foyer.data.get();
      return [ratings, watchlist, peerRatings, sessions, runs].map(
        rows => rows.size,
      );
    });
  await goTo(phone, 'Recommendations');
  await expect.poll(sizes).toEqual([80, 6, 7, 8, 1]);
  await phone.evaluate(() => {
    const { data, people } = window.phone.foyer;
    const [peer] = data.get().peers.values();
    return people.forget(peer, { meetingsToo: false });
  });
  await button(phone, 'Compute').click();
  await expect.poll(sizes).toEqual([80, 6, 6, 8, 1]);

  await button(phone, 'Settings').click();
  await button(phone, 'Clear collected data').click();
  await expect(phone.getByRole('dialog')).toContainText(
    /6 people, 8 meetings.*clubs/,
  );
  await confirm(phone, 'Clear');
  await expect.poll(sizes).toEqual([80, 6, 0, 0, 0]);
});
