import { exchangeBetween, joinClub } from './exchanging';
import {
  button,
  choose,
  chooseFile,
  downloadFrom,
  expect,
  giveRatings,
  goTo,
  test,
  text,
} from './phones';

const [MATRIX, ALIEN] = ['tt0133093', 'tt0078748'];

const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });
const figure = (page, name) => page.getByRole('img', { name, exact: true });

test('four phones hold a first evening with a phrase, and the next with one tap', async ({
  open,
}) => {
  const phones = [];
  for (const name of ['Ana', 'Bo', 'Cy', 'Di']) {
    phones.push(await open(name));
    await giveRatings(phones.at(-1), { [MATRIX]: phones.length });
  }
  const [ana, bo] = phones;
  const everyone = act => Promise.all(phones.map(act));

  await goTo(ana, 'Exchange');
  await button(ana, /^New club/).click();
  await button(ana, /^Show a phrase/).click();
  const phrase = await ana.getByTestId('phrase').textContent();
  await everyone(async phone => {
    await (phone === ana || joinClub(phone, phrase));
    await expect(heading(phone, '3 here')).toBeVisible();
  });
  await everyone(async phone => {
    await button(phone, 'Start exchanging').click();
    await expect(text(phone, /^That is everyone/)).toBeVisible({
      timeout: 30_000,
    });
    await expect(heading(phone, '3 of 3')).toBeVisible();
    await button(phone, 'End club night').click();
    await expect(figure(phone, '3 new')).toBeVisible();
    await button(phone, 'Done').click();
  });

  await goTo(ana, 'Map');
  await expect(button(ana, /^Movie club, Berlin/)).toBeVisible();
  await choose(ana, 'Timeline');
  await button(ana, /^Movie club, 3 people/).click();
  await expect(
    ana.getByRole('group', { name: 'Meetings' }).getByRole('button'),
  ).toHaveCount(3);
  await button(ana, 'Done').click();
  await goTo(ana, 'Exchange');

  await giveRatings(bo, { [MATRIX]: 5 });
  await everyone(phone => button(phone, /^Start club night/).click());
  await expect(figure(ana, '1 updated')).toBeVisible({ timeout: 30_000 });
  await expect(button(ana, /^The Matrix/)).toHaveAccessibleName(
    /from Bo, 5 stars, was 2, you gave 1 star$/,
  );
  await button(ana, 'Done').click();
  expect(await ana.evaluate(() => window.phone.seen)).toMatchObject({
    fixesAsked: 2,
    awake: false,
  });

  await button(ana, 'Movie club, You and 3 others').click();
  await expect(button(ana, /^The Matrix.*1.0 to 5.0/)).toBeVisible();
  await button(ana, /^Watch together/).click();
  await expect(
    ana.getByRole('checkbox', { name: /^(Bo|Cy|Di)$/, checked: true }),
  ).toHaveCount(3);
});

test('a sealed file reaches someone who is away, under their nickname, and only once', async ({
  open,
}) => {
  const [ana, bo] = [await open('Ana'), await open('Bo')];
  await exchangeBetween(ana, bo);
  await button(bo, 'Done').click();
  await button(bo, 'Stop exchange').click();
  await button(bo, /^Everyone you have met/).click();
  await button(bo, /^Ana/).click();
  await button(bo, 'Give a nickname').click();
  await bo.getByLabel('Nickname', { exact: true }).fill('Annie');
  await button(bo, 'Save').click();
  await button(bo, 'Back').click();
  await button(bo, 'Back').click();

  await giveRatings(ana, { [ALIEN]: 4 });
  await button(ana, 'Done').click();
  await button(ana, 'Stop exchange').click();
  await button(ana, /^Send as a file/).click();
  await ana.getByRole('checkbox', { name: 'Bo' }).click();
  const file = await downloadFrom(button(ana, 'Seal for 1 person'));

  async function importIt() {
    await button(bo, 'Settings').click();
    await button(bo, 'Import or restore').click();
    await chooseFile(bo, 'sealed.json', file);
  }
  await importIt();
  await button(bo, 'Accept').click();
  await expect(heading(bo, 'Annie')).toBeVisible();
  await expect(button(bo, /^Alien.*4 stars$/)).toBeVisible();
  await button(bo, 'Done').click();
  await importIt();
  await expect(text(bo, /^You have imported this file before/)).toBeVisible();
});

test('the feed goes back to the first meeting as it is scrolled', async ({
  open,
}) => {
  const phone = await open('Ana');
  await phone.evaluate(async id => {
    const { foyer, history, catalogue } = window.phone;
    const opinions = [{ movie: await catalogue.get(id), stars: 4 }];
    const meetings = Array.from({ length: 40 }, (_, n) => ({
      alias: `Guest ${n}`,
      startedAt: 1.7e12 + n * 1e8,
      opinions,
    }));
    await foyer.data.changeAll(data => history.withMeetings(data, meetings));
  }, ALIEN);
  await goTo(phone, 'Exchange');
  await button(phone, /^Since last time/).click();
  await button(phone, /^Guest 39,/).hover();
  await expect(async () => {
    await phone.mouse.wheel(0, 2000);
    await expect(button(phone, /^Guest 0,/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 15_000 });
});
