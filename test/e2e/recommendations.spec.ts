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

const rateButtons = phone => button(phone, /^Rate /);

const titlesOn = phone =>
  rateButtons(phone).evaluateAll(buttons =>
    buttons.map(one => one.getAttribute('aria-label').replace('Rate ', '')),
  );

async function expectRanked(phone) {
  const marks = phone.getByTestId('score');
  await expect(marks).toHaveCount(20);
  const scores = (await marks.allInnerTexts()).map(parseFloat);
  expect(scores[19]).toBeGreaterThan(0);
  expect(scores).toEqual([...scores].sort((a, b) => b - a));
}

test('acceptance 10: with three ratings, factorization says what it needs and computes nothing', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0133093: 5, tt0078748: 4, tt0113277: 2 });
  await goTo(phone, 'Recommendations');
  await choose(phone, 'Matrix factorization');
  await button(phone, 'Compute').click();

  await expect(text(phone, 'not enough to go on')).toBeVisible();
  await expect(
    text(phone, 'Need at least 5 of your ratings and 1 peer'),
  ).toBeVisible();
  expect(
    await phone.evaluate(() => window.phone.foyer.data.get().runs.size),
  ).toBe(0);
});

test('acceptance 11: with ten ratings and peers, each algorithm ranks movies that are not rated', async ({
  open,
}) => {
  const phone = await open('Ana');
  const rated = await phone.evaluate(async () => {
    const { foyer, catalogue, history } = window.phone;
    const movies = (await catalogue.all()).filter(
      movie => movie.popularity >= 8,
    );
    const own = history.sampleOpinions('Ana', movies, 10);
    const meetings = ['Noor', 'Wren', 'Kestrel'].map(alias => ({
      alias,
      opinions: history.sampleOpinions(alias, movies, 200),
    }));
    await foyer.data.changeAll(data =>
      history.withMeetings(history.withRatings(data, own), meetings),
    );
    return own.map(({ movie }) => movie.title);
  });
  await goTo(phone, 'Recommendations');

  for (const name of ['User-based CF', 'Matrix factorization', 'Content']) {
    await choose(phone, name);
    await button(phone, 'Compute').click();
    await expectRanked(phone);
    const titles = await titlesOn(phone);
    expect(titles).toHaveLength(20);
    expect(titles.filter(title => rated.includes(title))).toEqual([]);
    await expect(text(phone, /^Because /).first()).toBeVisible();
  }

  const last = await titlesOn(phone);
  await phone.reload();
  await goTo(phone, 'Recommendations');
  await expect.poll(() => titlesOn(phone)).toEqual(last);
});

test('a pick can be saved, rated, hidden and brought back', async ({
  open,
}) => {
  const phone = await open('Ana', 'sample');
  await phone.evaluate(() =>
    window.phone.foyer.data.change(() => ({ watchlist: new Map() })),
  );
  await goTo(phone, 'Recommendations');
  await button(phone, 'Compute').click();
  await expect(text(phone, /^Computed /)).toBeVisible();
  const [saved, rated, hidden] = await titlesOn(phone);

  await button(phone, `Add ${saved} to watchlist`).click();
  await expect(text(phone, 'On watchlist').first()).toBeVisible();

  await button(phone, `Rate ${rated}`).click();
  await pickStars(phone.getByRole('slider'), 4);
  await button(phone, 'Save').click();
  await expect(rateButtons(phone)).toHaveCount(19);
  await expect(text(phone, 'Out of date')).toBeVisible();

  await button(phone, `Hide ${hidden}`).click();
  await button(phone, 'Seen it').click();
  await expect(rateButtons(phone)).toHaveCount(18);
  await button(phone, 'Undo').click();

  await button(phone, `Hide ${hidden}`).click();
  await button(phone, 'Not interested').click();
  await button(phone, 'Hidden movies').click();
  await button(phone, `Unhide ${hidden}`).click();
  await expect(text(phone, 'Nothing hidden')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(rateButtons(phone)).toHaveCount(19);
});

test('a group gets movies with a verdict for each person', async ({ open }) => {
  const phone = await open('Ana', 'sample');
  await goTo(phone, 'Recommendations');
  await button(phone, 'Watch together').click();
  await phone.getByRole('checkbox', { name: 'Kestrel' }).click();
  await phone.getByRole('checkbox', { name: 'Wren' }).click();
  await button(phone, 'Find movies for the 3 of you').click();

  const verdicts = name => phone.getByRole('img', { name });
  for (const name of ['You', 'Kestrel', 'Wren']) {
    await expect(
      verdicts(RegExp(`^${name}: \\d+% match$`)).first(),
    ).toBeVisible();
  }

  await choose(phone, 'Group average');
  await phone.getByRole('checkbox', { name: 'Allow rewatches' }).click();
  await button(phone, 'Genre: Any genre').click();
  await choose(phone, 'Comedy');
  await expect(button(phone, 'Genre: Comedy')).toBeVisible();
  await expect(verdicts(/: rated \d/).first()).toBeVisible();
  await expect(button(phone, /% on average/).first()).toBeVisible();

  await button(phone, 'Back').click();
  await expect(phone.getByRole('checkbox', { name: 'Wren' })).toBeChecked();
});
