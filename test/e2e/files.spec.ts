import { exchangeBetween, startExchange } from './exchanging';
import {
  button,
  chooseFile,
  downloadFrom,
  expect,
  giveRatings,
  test,
  text,
} from './phones';

const passphraseField = phone =>
  phone.getByLabel('Passphrase', { exact: true });

test('a spreadsheet is questioned, previewed, imported as private and undone', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Import or restore').click();
  await chooseFile(phone, 'notes.txt', 'Buy popcorn');
  await expect(phone.getByRole('alert')).toContainText('No column of titles');

  await chooseFile(
    phone,
    'club.csv',
    'Film;Year;Stars;Date\nAlien;1979;4,5;01/02/2024\nDune;;4;\nJaws;1975;wet;\n',
  );
  await button(phone, 'Day first').click();
  await expect(phone.getByRole('radio')).toHaveText([
    'Private',
    'Shared',
    'Doubtful 1',
    'New 1',
    'Skipped 1',
  ]);
  await button(phone, /^Dune.*Choose$/).click();
  await button(phone.getByRole('dialog'), /^Dune, 2021/).click();
  await button(phone, 'Import 2 rows').click();
  await button(phone, 'Done').click();

  await expect(button(phone, /^Dune, 2021.*4 stars$/)).toBeVisible();
  await expect(
    phone.getByRole('switch', { name: 'Share Alien' }),
  ).not.toBeChecked();

  await button(phone, 'Settings').click();
  await button(phone, 'Import or restore').click();
  await button(phone, 'Undo').click();
  await expect(text(phone, 'Import undone.')).toBeVisible();
  await phone.reload();
  await expect(text(phone, 'Rate your first movie')).toBeVisible();
});

test('Back lets go of a file before it leaves, and asks before it drops answers', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Import or restore').click();
  await chooseFile(phone, 'club.csv', 'Film;Year;Stars\nDune;;4,5\n');
  await button(phone, /^Dune.*Choose$/).click();
  await button(phone.getByRole('dialog'), /^Dune, 2021/).click();
  await button(phone, 'Import 1 row').waitFor();

  await button(phone, 'Back').click();
  await button(phone, 'Keep going').click();
  await expect(button(phone, 'Import 1 row')).toBeVisible();
  await button(phone, 'Back').click();
  await button(phone, 'Discard').click();
  await expect(button(phone, 'Choose a file')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(text(phone, 'Rate your first movie')).toBeVisible();
});

test('an encrypted backup moves to a new phone, whose peers still know it', async ({
  open,
}) => {
  const passphrase = 'café after the late show';
  const [old, ben] = [await open('Ana'), await open('Ben')];
  await giveRatings(old, { tt0133093: 4.5 });
  await exchangeBetween(old, ben);
  await button(ben, 'Done').click();
  await button(old, 'Done').click();

  await button(old, 'Settings').click();
  await button(old, 'Encrypted backup').click();
  await passphraseField(old).fill('short');
  await button(old, 'Back up').click();
  await expect(old.getByRole('alert')).toHaveText([
    'Use at least 12 characters.',
    'The two passphrases differ.',
  ]);
  await passphraseField(old).fill(passphrase);
  await old.getByLabel('Passphrase again').fill(passphrase);
  const backup = await downloadFrom(button(old, 'Back up'));
  await old.close();

  const fresh = await open('New phone', 'fresh');
  await button(fresh, 'Import or restore').click();
  await chooseFile(fresh, 'backup.json', backup);
  await passphraseField(fresh).fill('a guess');
  await button(fresh, 'Unlock').click();
  await expect(fresh.getByRole('alert')).toContainText('Wrong passphrase');
  await passphraseField(fresh).fill(passphrase);
  await button(fresh, 'Unlock').click();
  await button(fresh, 'Restore').click();
  await button(fresh, 'Done').click();
  await expect(button(fresh, /^The Matrix.*4\.5 stars$/)).toBeVisible();

  await startExchange(fresh);
  await startExchange(ben);
  await button(fresh, 'Connect to Ben').click();
  await expect(text(ben, /^Met before/)).toBeVisible();
  await expect(text(fresh, /^Met before/)).toBeVisible();
});

test('restoring a JSON export over existing data asks first, and keeps the peer ID', async ({
  open,
}) => {
  const phone = await open('Ana');
  await giveRatings(phone, { tt0133093: 4.5 });
  await button(phone, 'Settings').click();
  await button(phone, 'Export local data as JSON').click();
  const exported = await downloadFrom(button(phone, 'Export'));
  await giveRatings(phone, { tt0078748: 3 });

  await button(phone, 'Import or restore').click();
  await chooseFile(phone, 'export.json', exported);
  await button(phone, 'Restore').click();
  await expect(phone.getByRole('dialog')).toContainText(
    'This phone has 2 ratings',
  );
  await button(phone, 'Replace').click();
  await expect(text(phone, /kept its own peer ID/)).toBeVisible();
  await phone.reload();
  await expect(text(phone, /^1 rating$/)).toBeVisible();
});

test('a match that is a year off is shown first, and can be refused', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Import or restore').click();
  await chooseFile(
    phone,
    'mine.csv',
    'Title,Year,Rating\nAlien,1979,4.5\nThe Class,2007,5',
  );
  await expect(phone.getByRole('radio', { name: 'Check 1' })).toBeChecked();
  await button(phone, /^The Class, 2008/).click();
  await button(phone, /^Keep as written/).click();
  await expect(button(phone, /^The Class, 2007/)).toBeVisible();
  await button(phone, 'Import 2 rows').click();
  await button(phone, 'Done').click();

  await expect(button(phone, 'The Class, 2007, 5 stars')).toBeVisible();
});
