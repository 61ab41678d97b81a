import { exchangeBetween, startExchange } from './exchanging';
import {
  button,
  chooseFile,
  downloadFrom,
  expect,
  giveRatings,
  goTo,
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
  await button(phone, /^Day first/).click();
  await expect(phone.getByRole('radio')).toHaveText([
    'Private',
    'Shared',
    'To answer 1',
    'New 1',
    'Left out 1',
  ]);
  await button(phone, /^Dune.*Choose$/).click();
  await button(phone.getByRole('dialog'), /^Dune, 2021/).click();
  await button(phone, 'Import 2 movies').click();
  await button(phone, 'Done').click();

  await expect(button(phone, /^Dune, 2021.*4 stars$/)).toBeVisible();
  await expect(
    phone.getByRole('switch', { name: 'Share Alien' }),
  ).not.toBeChecked();

  await button(phone, 'Settings').click();
  await button(phone, 'Import or restore').click();
  await button(phone, 'Undo').click();
  await button(phone, 'Undo import').click();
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
  await button(phone, 'Import 1 movie').waitFor();

  await button(phone, 'Back').click();
  await button(phone, 'Keep going').click();
  await expect(button(phone, 'Import 1 movie')).toBeVisible();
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
    'Title,Year,Rating\nAlien,1979,4.5\nPulp Fiction,1993,5',
  );
  await expect(phone.getByRole('radio', { name: 'To check 1' })).toBeChecked();
  await button(phone, /^Pulp Fiction, 1994/).click();
  await button(phone, /^Add as written/).click();
  await expect(button(phone, /^Pulp Fiction, 1993/)).toBeVisible();
  await button(phone, 'Import 2 movies').click();
  await button(phone, 'Done').click();

  await expect(button(phone, 'Pulp Fiction, 1993, 5 stars')).toBeVisible();
});

test('how a file was read is shown and can be changed, its encoding too', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Import or restore').click();
  await chooseFile(
    phone,
    'mine.csv',
    Buffer.from('Title;Year;Rating\nAmélie;2001;4\n', 'latin1'),
  );
  await expect(
    text(phone, '1 unreadable title will be left out.'),
  ).toBeVisible();
  await button(phone, /^Text encoding/).click();
  await button(phone, 'Western (Windows), Amélie').click();
  await button(phone, /^Amélie, 2001/).waitFor();
  await button(phone, /^How the file was read/).click();
  await button(phone, 'Scale: Out of 5, 4 is 4 stars').click();
  await button(phone, 'Out of 10, 4 is 2 stars').click();
  await button(phone, /^Scale: Out of 10/).waitFor();
  await button(phone, 'Import 1 movie').click();
  await button(phone, 'Done').click();
  await expect(button(phone, /^Amélie, 2001.*2 stars$/)).toBeVisible();
});

test('a doubt is settled another day by a search, and the import is shared from Exchange', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Import or restore').click();
  await giveRatings(phone, { tt0133093: 4.5 }, false);
  await chooseFile(
    phone,
    'mine.csv',
    'Title,Rating\nPulp Fiction,4\nThat shark one,5\n',
  );
  await button(phone, 'Import 1 movie').click();
  await button(phone, 'Done').click();
  await phone.reload();

  await button(phone, 'Answer').click();
  await button(phone, /^That shark one/).click();
  await button(phone, 'Search for it').click();
  await phone.getByRole('searchbox').fill('jaws');
  await button(phone, /^Jaws, 1975/).click();
  await button(phone, 'Import 1 movie').click();
  await button(phone, 'Done').click();
  await expect(button(phone, /^Jaws, 1975.*5 stars$/)).toBeVisible();
  await expect(button(phone, 'Answer')).toBeHidden();

  await goTo(phone, 'Exchange');
  await button(phone, 'Share the imported ratings').click();
  await expect(
    button(phone, '2 shared ratings will be sent, 1 kept private'),
  ).toBeVisible();
});

test('a movie outside the catalogue is joined to its twin, after a question if both are rated', async ({
  open,
}) => {
  const phone = await open('Ana');
  await button(phone, 'Import or restore').click();
  await chooseFile(
    phone,
    'mine.csv',
    'Title,Year,Rating\nThat shark one,1975,5\n',
  );
  await button(phone, 'Import 1 movie').click();
  await button(phone, 'Done').click();
  await giveRatings(phone, { tt0073195: 3 });

  await button(phone, /^That shark one/).click();
  await button(phone, /^Same movie as…/).click();
  await phone.getByRole('searchbox').fill('jaws');
  await button(phone, /^Jaws, 1975/).click();
  await expect(phone.getByRole('dialog')).toContainText(
    'keeps the later, 3 stars, and is private',
  );
  await button(phone, 'Join them').click();
  await expect(phone.getByRole('heading', { name: 'Jaws' })).toBeVisible();
  await button(phone, 'Back').click();
  await expect(text(phone, /^1 rating$/)).toBeVisible();
});
