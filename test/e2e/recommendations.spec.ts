import {
  button,
  choose,
  chooseAlgorithm,
  expect,
  giveRatings,
  goTo,
  pickStars,
  test,
  text,
} from './phones';

test.use({ wholeCatalogue: true });

/** A list draws only the rows in view. */
const showWholeList = phone =>
  phone.setViewportSize({ width: 390, height: 3400 });

/** From the top down, which is not the order of a list's reused rows. */
const titlesOn = async (phone, verb = 'Rate') => {
  const labels = await button(phone, RegExp(`^${verb} `)).evaluateAll(buttons =>
    buttons
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(one => one.ariaLabel),
  );
  return labels.map(label => label.replace(`${verb} `, ''));
};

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
  await chooseAlgorithm(phone, 'Matrix factorization');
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
  await showWholeList(phone);
  await goTo(phone, 'Recommendations');

  for (const name of ['User-based CF', 'Matrix factorization', 'Content']) {
    await chooseAlgorithm(phone, name);
    await button(phone, 'Compute').click();
    await expectRanked(phone);
    const titles = await titlesOn(phone);
    expect(titles).toHaveLength(20);
    expect(titles.filter(title => rated.includes(title))).toEqual([]);
    await expect(text(phone, / gave |, like /).first()).toBeVisible();
  }

  const last = await titlesOn(phone);
  await phone.reload();
  await goTo(phone, 'Recommendations');
  await chooseAlgorithm(phone, 'Content');
  await expect.poll(() => titlesOn(phone)).toEqual(last);
});

test('For you opens on picks, which stay put until the next arrival', async ({
  open,
}) => {
  const phone = await open('Ana', 'sample');
  await phone.evaluate(() =>
    window.phone.foyer.data.change(() => ({ watchlist: new Map() })),
  );
  await phone.evaluate(() =>
    window.phone.foyer.data.change(() => ({ watchlist: new Map() })),
  );
  await goTo(phone, 'Recommendations');
  await expect(text(phone, 'Loved by people you met')).toBeVisible();
  const [saved, rated, hidden] = await titlesOn(phone);
  const row = title => button(phone, `Rate ${title}`);

  await row(rated).click();
  await pickStars(phone.getByRole('slider'), 4);
  await button(phone, 'Save').click();
  await expect(row(rated)).toBeHidden();
  await expect(text(phone, 'Out of date')).toBeInViewport();

  await button(phone, `Add ${saved} to watchlist`).click();
  await expect(
    phone.getByTestId('row').filter({ has: row(saved) }),
  ).toContainText(/Top pick.*On watchlist/);

  await button(phone, `Hide ${hidden}`).click();
  await button(phone, 'Seen it').click();
  await expect(row(hidden)).toBeHidden();
  await button(phone, 'Undo').click();

  await button(phone, `Hide ${hidden}`).click();
  await button(phone, 'Not interested').click();
  await button(phone, 'Hidden movies').click();
  await button(phone, `Unhide ${hidden}`).click();
  await expect(text(phone, 'Nothing hidden')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(row(hidden)).toBeVisible();
  await expect(text(phone, 'Out of date')).toBeVisible();

  await goTo(phone, 'Library');
  await goTo(phone, 'Recommendations');
  await expect(text(phone, 'Top pick')).toBeVisible();
  await expect(text(phone, 'Out of date')).toBeHidden();
});

const ARTHOUSE = {
  tt0118694: 5,
  tt0046438: 5,
  tt6751668: 5,
  tt19770238: 5,
  tt8613070: 5,
};

test('five equal ratings give a list that can be filtered, and goes on past 20', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, ARTHOUSE);
  await goTo(phone, 'Recommendations');
  await button(phone, 'Filter').click();
  await button(phone, 'Decade: any').click();
  await choose(phone, '1950s');
  await expect(button(phone, /, 195\d · .* for you$/).first()).toBeVisible();
  await button(phone, 'Show 20 more').click();
  await expect(text(phone, /^21\. /).first()).toBeVisible();
});

test("a movie's page predicts stars, and leads to its director and its like", async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, ARTHOUSE);
  await button(phone, /^In the Mood for Love,/).click();
  await expect(text(phone, '2000 · 1h 38m · Chinese')).toBeVisible();
  await button(phone, 'Director: Wong Kar-wai').click();
  await expect(text(phone, /^Seen 1 of \d+$/)).toBeVisible();
  await button(phone, /^2046,/).click();
  await expect(text(phone, 'predicted for you')).toBeVisible();
  await expect(text(phone, /like In the Mood for Love/)).toBeVisible();
  await expect(
    button(phone, 'In the Mood for Love, 2000 · seen'),
  ).toBeVisible();
});

test('the watchlist sorts by predicted stars, and has the filter bar', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, ARTHOUSE);
  await phone.evaluate(async () => {
    const { foyer, catalogue } = window.phone;
    for (const id of ['tt0244316', 'tt5697572']) {
      await foyer.library.addToWatchlist(await catalogue.get(id));
    }
  });
  const saved = () => titlesOn(phone, 'Remove');
  await goTo(phone, 'Watchlist');
  await expect.poll(saved).toEqual(['Cats', 'Yi Yi']);
  await button(phone, 'Sort: Recently added').click();
  await choose(phone, 'Best for me');
  await expect.poll(saved).toEqual(['Yi Yi', 'Cats']);

  await button(phone, 'Filter').click();
  await button(phone, 'Length: any').click();
  await choose(phone, 'Under 2h');
  await expect.poll(saved).toEqual(['Cats']);
  await button(phone, 'Clear filters').click();
  await expect.poll(saved).toHaveLength(2);
});

test('a club vetoes a movie, shortlists two, and passes the phone to vote', async ({
  open,
}) => {
  const phone = await open('Ana', 'sample');
  await phone.evaluate(() =>
    window.phone.foyer.data.changeAll(({ peers }) => {
      const memberIds = [...peers.values()]
        .filter(({ alias }) => alias === 'Wren')
        .map(({ peerId }) => peerId);
      return {
        clubs: new Map([
          ['two', { id: 'two', name: 'Just us', memberIds, createdAt: 0 }],
        ]),
      };
    }),
  );
  const tickBox = name => phone.getByRole('checkbox', { name, exact: true });
  await goTo(phone, 'Recommendations');
  await button(phone, 'Watch together').click();
  await tickBox('Select all').click();
  await expect(button(phone, 'Find movies for the 8 of you')).toBeVisible();
  await tickBox('Just us').click();
  await button(phone, 'Find movies for the 2 of you').click();

  await expect(button(phone, /stars or better/).first()).toBeVisible();
  const [vetoed, first, second] = await titlesOn(phone, 'Veto');
  await button(phone, `Veto ${vetoed}`).click();
  await expect(button(phone, `Veto ${vetoed}`)).toBeHidden();
  await button(phone, `Shortlist ${first}`).click();
  await button(phone, `Shortlist ${second}`).click();
  await button(phone, 'More may have seen it').click();
  await choose(phone, 'Group average');
  await expect(button(phone, /on average · seen by 1/).first()).toBeVisible();

  await button(phone, 'Vote on 2 movies').click();
  await tickBox(first).click();
  await tickBox(second).click();
  await button(phone, /^Cast my vote/).click();
  await expect(text(phone, 'Pass the phone to Wren')).toBeVisible();
  await tickBox(second).click();
  await button(phone, /^Cast my vote/).click();
  await expect(button(phone, `${second}, 2 votes of 2`)).toBeVisible();

  await button(phone, 'Back').click();
  await button(phone, 'Back').click();
  await expect(tickBox('Wren')).toBeChecked();

  await button(phone, /^Find movies/).click();
  await button(phone, 'Vote on 2 movies').click();
  await button(phone, 'Done').click();
  await expect(button(phone, 'Compute')).toBeVisible();
});
