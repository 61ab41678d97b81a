import {
  button,
  downloadFrom,
  expect,
  giveRatings,
  pickStars,
  test,
  text,
} from './phones';

test('on a full disk a rating is refused, and the stars go back to what is stored', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0078748: 3 });
  await button(phone, /^Alien/).click();
  await phone.evaluate(() => (window.phone.storage.writesLeft = 0));
  await pickStars(phone.getByRole('slider'), 5);

  await expect(phone.getByRole('alert')).toContainText('could not be saved');
  await expect(phone.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    '3 stars',
  );
});

test('a damaged store can be exported, and used without its damaged part', async ({
  open,
}) => {
  const phone = await open('Ana', 'sample');
  await phone.evaluate(() =>
    window.phone.storage.setMany({ 'watchlist/all/0a': '[["movieId' }),
  );
  await phone.reload();
  await expect(text(phone, 'Some of your data is damaged')).toBeVisible();
  await expect(
    text(phone, '80 ratings, 0 saved movies and 7 people'),
  ).toBeVisible();

  expect(
    await downloadFrom(button(phone, 'Export what can be read')),
  ).toContain('"Kestrel"');
  await button(phone, 'Carry on with the rest').click();
  await expect(text(phone, /^80 ratings$/)).toBeVisible();
});

test('a screen that crashes leads to a way on', async ({
  open,
  consoleErrors,
}) => {
  const phone = await open('Ana');
  const repair = await phone.evaluateHandle(() => {
    const { state, get } = window.phone.foyer.data;
    const data = get();
    state.setState({ data: { ...data, ratings: new Map([['broken', null]]) } });
    return () => state.setState({ data });
  });
  await expect(text(phone, 'Something went wrong')).toBeVisible();
  await repair.evaluate(run => run());
  await button(phone, 'Try again').click();

  await expect(text(phone, 'Rate your first movie')).toBeVisible();
  expect(consoleErrors.splice(0).join()).toContain('TypeError');
});
