import {
  button,
  chooseAlgorithm,
  expect,
  goTo,
  pickStars,
  test,
  text,
} from './phones';

test.use({
  viewport: { width: 1280, height: 900 },
  contextOptions: { reducedMotion: 'no-preference' },
});

test('on the two-phone page, a newcomer rates five movies, meets a sample person and gets a list', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByLabel('Sample people nearby').check();
  const phone = page.getByTitle('Phone A').contentFrame().getByRole('main');
  await phone.getByLabel('Your alias').fill('Ana');
  await button(phone, 'Get started').click();
  await button(phone, 'Search').click();
  for (const stars of [1, 2, 3, 4, 5]) {
    await pickStars(phone.getByRole('slider').nth(stars - 1), stars);
  }
  await button(phone, 'Get recommendations').click();
  await chooseAlgorithm(phone, 'Matrix factorization');

  await button(phone, 'Go to Exchange').click();
  await button(phone, 'Start exchange').click();
  await button(phone, 'Connect to Juniper').click();
  await button(phone, 'Accept').click();
  await expect(text(phone, /^\d{3} ratings received$/)).toBeVisible();
  await button(phone, 'Done').click();

  await goTo(phone, 'Recommendations');
  await button(phone, 'Compute').click();
  await expect(text(phone, /^Computed .* 1 person$/)).toBeVisible();
  await expect(button(phone, /stars for you/).first()).toBeVisible();
});
