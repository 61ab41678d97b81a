import {
  button,
  choose,
  expect,
  giveRatings,
  pickStars,
  test,
  text,
} from './phones';

const NOTE = 'With <b>Noor</b>.\n\nShe hid behind her coat.';

test('a viewing is logged on any day, found by its note, and never lost unasked', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0078748: 4, tt0073195: 3 });
  await button(phone, /^Alien/).click();
  await button(phone, 'Watched today').dblclick();
  await expect(button(phone, /^Watched \d/)).toHaveCount(1);
  // A third tap this soon would be taken for part of the double tap.
  await phone.waitForTimeout(500);
  await button(phone, /^Add to diary/).click();
  await choose(phone, 'Earlier');
  await button(phone, 'Previous year').dblclick();
  const year = new Date().getFullYear() - 2;
  await phone
    .getByRole('radio', { name: new RegExp(`^15 .* ${year}`) })
    .click();
  await expect(phone.getByRole('checkbox')).not.toBeChecked();
  await phone.getByLabel('Note (optional)').fill(NOTE);
  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();

  await phone.evaluate(() => (window.phone.storage.writesLeft = 0));
  await button(phone, 'Save').click();
  await expect(phone.getByRole('alert')).toContainText('could not be saved');
  await phone.evaluate(() => (window.phone.storage.writesLeft = Infinity));
  await button(phone, 'Save').dblclick();
  await expect(button(phone, /^Watched \d/)).toHaveCount(2);

  await phone.reload();
  await button(phone, 'Filter').click();
  await phone.getByRole('searchbox').fill('noor coat');
  await expect(button(phone, /stars$/)).toHaveText([/^Alien/]);
  await choose(phone, 'Diary');
  await expect(phone.getByRole('heading', { name: /1 entry$/ })).toHaveCount(2);
  await button(phone, 'Filter').click();
  await phone.getByRole('searchbox').fill('coat');
  await expect(button(phone, /^Edit entry/)).toHaveCount(1);
  await button(phone, /^Edit entry/).click();
  await expect(phone.getByLabel('Note (optional)')).toHaveValue(NOTE);
  await button(phone, 'Delete this entry').click();
  await button(phone, 'Delete').click();
  await expect(text(phone, 'No matches')).toBeVisible();
  await button(phone, 'Undo').click();
  await expect(text(phone, 'With <b>Noor</b>.')).toBeVisible();
});

test('a seen movie waits under Seen until it is rated', async ({ open }) => {
  const phone = await open('Ana', 'sample');
  await choose(phone, 'Seen');
  await button(phone, /as not seen$/)
    .first()
    .click();
  await expect(text(phone, '3 seen, not rated')).toBeVisible();
  await button(phone, /, \d{4} · /)
    .first()
    .click();
  await pickStars(phone.getByRole('slider', { name: 'Your rating' }), 4);
  await button(phone, 'Back').click();
  await expect(text(phone, '2 seen, not rated')).toBeVisible();
});

test('a bar of Your taste opens its movies, for all time or one year', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0078748: 5, tt0073195: 3, tt0133093: 4 });
  await phone.evaluate(async () => {
    const { foyer, catalogue } = window.phone;
    await foyer.library.logToday(await catalogue.get('tt0073195'));
  });
  await button(phone, /^Your taste/).click();
  await button(phone, '1970s, 2 movies, 4 stars on average').click();
  await expect(button(phone, /stars$/)).toHaveText([/^Alien/, /^Jaws/]);
  await button(phone, 'Back').click();
  await choose(phone, String(new Date().getFullYear()));
  await button(phone, /^1970s, 1 movie/).click();
  await expect(button(phone, /stars$/)).toHaveText([/^Jaws/]);
});
