import { button, choose, expect, giveRatings, test, text } from './phones';

test('onboarding needs an alias of 1 to 24 characters, and is shown once', async ({
  open,
}) => {
  const phone = await open('Ana', 'fresh');
  await button(phone, 'Get started').click();
  await expect(phone.getByRole('alert')).toHaveText('Enter an alias.');
  await phone.getByLabel('Your alias').fill('🎬'.repeat(25));
  await expect(phone.getByRole('alert')).toHaveText(
    'Use at most 24 characters.',
  );
  await phone.getByLabel('Your alias').fill('🎬'.repeat(24));
  await button(phone, 'Get started').dblclick();
  await expect(text(phone, 'Rate your first movie')).toBeVisible();

  await phone.reload();
  await expect(text(phone, 'Rate your first movie')).toBeVisible();
});

test('the library filters, sorts and toggles sharing', async ({ open }) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0078748: 5, tt0073195: 3, tt0068646: 4 });
  // Reused rows keep their place in the document, so go by their place on screen.
  const titles = () =>
    button(phone, /\d stars$/).evaluateAll(rows =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(row => row.ariaLabel.split(',')[0]),
    );
  await expect.poll(titles).toEqual(['The Godfather', 'Jaws', 'Alien']);

  await button(phone, /^Sort/).click();
  await choose(phone, 'Most stars');
  await expect.poll(titles).toEqual(['Alien', 'The Godfather', 'Jaws']);

  await phone.getByRole('switch', { name: 'Share Jaws' }).click();
  await expect(text(phone, /^Jaws is private now\.$/)).toBeVisible();
  await choose(phone, 'Private');
  await expect.poll(titles).toEqual(['Jaws']);
  await choose(phone, 'Shared');
  await button(phone, 'Filter').click();
  await phone.getByRole('searchbox').pressSequentially('coppola');
  await expect.poll(titles).toEqual(['The Godfather']);
  await phone.getByRole('searchbox').fill('jaws');
  await expect(text(phone, 'No matches')).toBeVisible();
});

test('stars follow the keyboard and a drag, and a deleted rating can be brought back', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0078748: 3 });
  await button(phone, /^Alien/).click();
  const stars = phone.getByRole('slider', { name: 'Your rating' });
  await stars.press('ArrowRight');
  await expect(text(phone, /^3\.5 stars/)).toBeVisible();

  const { x, y, width } = await stars.boundingBox();
  await phone.mouse.move(x + width * 0.9, y + 20);
  await phone.mouse.down();
  await phone.mouse.move(x + width * 0.25, y + 20, { steps: 8 });
  await phone.mouse.up();
  await expect(text(phone, /^1\.5 stars/)).toBeVisible();

  await button(phone, 'Delete my rating').click();
  await expect(stars).toHaveAttribute('aria-valuetext', 'Not rated');
  await button(phone, 'Undo').click();
  await expect(stars).toHaveAttribute('aria-valuetext', '1.5 stars');
});

test("a movie shows its facts, and each peer's stars under their count and average", async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0078748: 3 });
  await phone.evaluate(async () => {
    const { foyer, history, catalogue } = window.phone;
    const movie = await catalogue.get('tt0078748');
    await foyer.data.changeAll(data =>
      history.withMeetings(data, [
        { alias: '<b>Ben</b>', opinions: [{ movie, stars: 2 }] },
        { alias: 'Cleo', opinions: [{ movie, stars: 5 }] },
      ]),
    );
  });
  await button(phone, /^Alien/).click();

  await expect(button(phone, 'Director: Ridley Scott')).toBeVisible();
  await expect(button(phone, 'Actor: Sigourney Weaver')).toBeVisible();
  await expect(text(phone, /^2 ratings\s*3\.5 on average$/)).toBeVisible();
  await expect(button(phone, '<b>Ben</b>, 2 stars')).toContainText(
    '<b>Ben</b>',
  );
});

test('the library keeps up with a burst of changes on a slow phone', async ({
  open,
  context,
}) => {
  const phone = await open('Ana');
  const processor = await context.newCDPSession(phone);
  await processor.send('Emulation.setCPUThrottlingRate', { rate: 3 });
  await phone.evaluate(async () => {
    const { foyer, catalogue } = window.phone;
    const movies = (await catalogue.all()).slice(0, 8);
    for (let round = 0; round < 3; round++) {
      for (const movie of movies) {
        await foyer.library.rate(movie, 3);
      }
      for (const movie of movies.slice(1)) {
        await foyer.library.deleteRating(movie.id);
      }
    }
  });
  await expect(button(phone, /3 stars$/)).toHaveCount(1);
});

test('a correction asks before it joins two movies, and an added movie can be deleted', async ({
  open,
}) => {
  const phone = await open('Ana');
  await phone.evaluate(async () => {
    const { search, library, movies } = window.phone.foyer;
    const facts = { title: 'Alien', year: 1985, director: 'Ana', genres: [] };
    const { movieId } = await search.addAnother(facts);
    await library.rate(movies.resolver().get(movieId), 1);
  });
  await button(phone, /^Alien/).click();
  await button(phone, 'Correct this movie').click();
  await phone.getByRole('textbox', { name: 'Year' }).fill('1979');
  await button(phone, 'Save changes').click();
  await expect(phone.getByRole('dialog')).toContainText('Ridley Scott');
  await button(phone, 'Cancel').click();

  await button(phone, 'Delete this movie').click();
  await button(phone, 'Delete').click();
  await expect(text(phone, 'Rate your first movie')).toBeVisible();
  await button(phone, 'Undo').click();
  await expect(button(phone, /^Alien, 1985.*1 star$/)).toBeVisible();
});
