import { button, expect, pickStars, test, text } from './phones';

test.use({ wholeCatalogue: true });

const searchFor = (phone, query) =>
  phone
    .getByRole('searchbox', { name: 'Title, director or actor' })
    .fill(query);

const field = (phone, name) =>
  phone.getByRole('textbox', { name, exact: true });

test('acceptance 1: a fresh install opens on an empty Library with a Search button', async ({
  open,
}) => {
  const phone = await open('Ana', 'fresh');
  await phone.getByLabel('Your alias').fill('Ana');
  await button(phone, 'Get started').click();

  await expect(text(phone, 'Rate your first movie')).toBeVisible();
  await expect(button(phone, 'Search')).toBeVisible();
  const stored = await phone.evaluate(() => {
    const { ratings, movies, peerMovies } = window.phone.foyer.data.get();
    return ratings.size + movies.size + peerMovies.size;
  });
  expect(stored).toBe(0);
});

test('acceptance 2: a movie found and given 4.5 stars is in the Library, shared', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Search').click();
  await searchFor(phone, 'Matrix');
  await expect(button(phone, 'Add a movie')).toBeVisible();
  await button(phone, /Matrix/)
    .first()
    .click();
  await pickStars(phone.getByRole('slider', { name: 'Your rating' }), 4.5);
  const rated = button(phone, /^The Matrix, 1999.*4\.5 stars$/);
  await button(phone, 'Back').click();
  await expect(rated).toBeVisible();
  await button(phone, 'Back').click();

  await expect(
    phone.getByRole('switch', { name: 'Share The Matrix' }),
  ).toBeChecked();
  await expect(rated).toBeVisible();
});

test('five taps on an empty search lead to Recommendations, and no row moves', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Search').click();
  const pickers = phone.getByRole('slider');
  const before = await pickers.nth(4).boundingBox();
  for (const rated of [0, 1, 2, 3, 4]) {
    await expect(text(phone, `${rated} of 5`)).toBeVisible();
    await pickStars(pickers.nth(rated), rated + 1);
  }
  await expect(button(phone, 'Get recommendations')).toBeVisible();
  expect(await pickers.nth(4).boundingBox()).toEqual(before);

  await button(phone, 'Get recommendations').click();
  await expect(
    phone.getByRole('heading', { name: 'Recommendations' }),
  ).toBeVisible();
});

test('a result is rated in its row, and a mistake is cleared there', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Search').click();
  await searchFor(phone, '기생충');
  const picker = phone.getByRole('slider', { name: 'Rate Parasite' });
  await expect(text(phone, '1 movie')).toBeVisible();
  await pickStars(picker, 2);
  await expect(button(phone, /^Parasite, 2019.*2 stars$/)).toBeVisible();
  await button(phone, 'Delete my rating of Parasite').click();
  await expect(picker).toHaveAttribute('aria-valuetext', 'Not rated');

  await phone.evaluate(() => window.phone.set({ sourceDelay: 3000 }));
  await searchFor(phone, 'jaws');
  await expect(text(phone, 'Searching…')).toBeVisible();
});

test('the starters go on past their first rows', async ({ open }) => {
  const phone = await open('Ana');
  await button(phone, 'Search').click();
  await phone.getByRole('slider').first().hover();
  await expect
    .poll(async () => {
      await phone.mouse.wheel(0, 2000);
      return phone.evaluate(
        () => window.phone.foyer.search.state.getState().starters.length,
      );
    })
    .toBeGreaterThan(18);
});

test('a typed year goes to its field, and a near title is asked about', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Search').click();
  await searchFor(phone, 'Shawshank 1994');
  await button(phone, 'Add a movie').click();
  await expect(field(phone, 'Title')).toHaveValue('Shawshank');
  await field(phone, 'Title').fill('Shawshank Redemtion');
  await button(phone, 'Add movie').click();
  await expect(text(phone, 'Is it this one?')).toBeVisible();
});

test('an unreachable source shows the banner until a retry works', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Search').click();
  await phone.evaluate(() => window.phone.set({ sourceOffline: true }));
  await searchFor(phone, 'Matrix');
  await expect(text(phone, 'No saved movie matches')).toBeVisible();
  await expect(text(phone, 'Offline – showing saved movies')).toBeVisible();

  await phone.evaluate(() => window.phone.set({ sourceOffline: false }));
  await button(phone, 'Retry').click();
  await expect(button(phone, /^The Matrix, 1999/)).toBeVisible();
  await expect(text(phone, /^Offline/)).toBeHidden();
});

test('a missing movie is added, corrected and then found', async ({ open }) => {
  const phone = await open('Ana');
  await button(phone, 'Search').click();
  await searchFor(phone, 'Clubavond');
  await button(phone, 'Add a movie').click();
  await button(phone, 'Add movie').click();
  await expect(text(phone, 'Enter a year of four digits.')).toBeVisible();
  await field(phone, 'Year').fill('1991');
  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await button(phone, 'Add movie').click();

  await button(phone, 'Correct this movie').click();
  await field(phone, 'Title').fill('Never saved');
  await button(phone, 'Back').click();
  await button(phone, 'Discard').click();
  await button(phone, 'Correct this movie').click();
  await field(phone, 'Year').fill('1992');
  await button(phone, 'Save changes').click();
  await expect(button(phone, 'Correct this movie')).toBeVisible();
  await button(phone, 'Back').click();

  await expect(button(phone, 'Clubavond, 1992')).toBeVisible();
});
