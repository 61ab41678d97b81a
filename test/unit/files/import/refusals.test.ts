import fc from '../../../support/fastCheck';
import { strToU8, zipSync } from 'fflate';
import { parseJsonInSteps } from '../../../../src/files/import/json';
import { loadFile } from '../../../../src/files/loadFile';
import { runInSlices } from '../../../../src/lib/task';
import { csv, fixture, read, zipOf } from './reading';

const ratings = fixture('letterboxd-ratings.csv');
const zip = zipSync({ 'ratings.csv': strToU8(ratings) });

function declaringSize(size, level) {
  const bytes = Buffer.from(
    zipSync({ 'ratings.csv': strToU8(ratings) }, { level }),
  );
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  [
    'expenses in Finnish',
    csv('Päivä;Saaja;Summa', '1.2.2024;Kino;12,50', '2.2.2024;Kauppa;43,99'),
    'not look like a list of movies',
  ],
  ['an empty file', '', 'is empty'],
  ['a header alone', csv('Title,Year,Rating'), 'lists no movies'],
  ['a line of prose', 'Buy popcorn', 'No column of titles'],
  [
    'contacts',
    csv('Name,Email,Phone', 'Ana,ana@example.com,555 0100'),
    'list of contacts',
  ],
  [
    'contacts in Finnish',
    csv('Nimi,Posti', 'Ana,ana@example.com', 'Bo,bo@example.com'),
    'not look like a list of movies',
  ],
  [
    'a bank statement',
    csv('Date,Description,Amount', '01/02/2024,Cinema,9'),
    'list of payments',
  ],
  [
    'a bank statement in German',
    csv(
      'Datum;Name;Betrag',
      '01.02.2024;Kino;-9,50',
      '02.02.2024;Miete;-700,00',
    ),
    'not look like a list of movies',
  ],
  [
    'books',
    csv('Book Id,Title,Author,My Rating', '1,Dune,Frank Herbert,5'),
    'list of books',
  ],
  [
    'records',
    csv('Artist,Title,Year,Rating', 'Low,Heat,1995,4'),
    'list of music',
  ],
  ['a photo', [0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x22, 0, 1, 0], 'not text'],
  [
    'an .xlsx workbook',
    zipSync({ '[Content_Types].xml': strToU8('<Types/>') }),
    'Save the sheet as CSV',
  ],
  ['an .xls workbook', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], 'Save the sheet as CSV'],
  [
    'an unclosed quote',
    csv('Title,Year,Rating', '"Heat,1995,4', '"I, Moth",2004,3'),
    'Row 2 has a quotation mark',
  ],
  [
    'a CSV cut inside quotes',
    ratings.slice(0, ratings.indexOf('Smoke')),
    'Row 4 has a quotation mark',
  ],
  ['a CSV cut inside a row', ratings.slice(0, -12), 'middle of its last row'],
  ['a cut-off zip', zip.slice(0, -30), 'zip is cut off'],
  ['a zip that holds more than it declares', declaringSize(10, 6), 'damaged'],
  [
    'a zip past the limit',
    declaringSize(101e6, 0),
    'is 101 MB, and the limit is 100 MB',
  ],
  [
    'a zip of other things',
    zipSync({ 'a.png': strToU8('png') }),
    'holds no CSV',
  ],
  [
    'cut-off JSON',
    fixture('trakt-ratings.json').slice(0, -9),
    'cut off or damaged',
  ],
  ["another app's JSON", '{"films":[]}', 'no list of movies'],
  [
    'too many rows',
    `Title,Rating\n${'Up,4\n'.repeat(100_001)}`,
    'more than 100,000 rows',
  ],
  [
    'too many rows in all, before any is asked about',
    zipOf({
      'a.csv': `Title\n${'Up\n'.repeat(50_001)}`,
      'b.csv': `Title\n${'Up\n'.repeat(50_000)}`,
    }),
    'more than 100,000 rows',
  ],
  [
    'endless empty rows',
    `Title,Rating${'\r'.repeat(1.2e6)}`,
    'more than 1,100,000 lines',
  ],
  [
    'an endless row',
    `Title,Rating\n${'x'.repeat(3e5)}`,
    'Row 2 is longer than',
  ],
  [
    'too many columns',
    csv(`Title${',a'.repeat(200)}`, 'Up'),
    'more than 200 columns',
  ],
  ['nested arrays', '['.repeat(1e5), 'levels of nesting'],
  ['nested objects', '{"a":'.repeat(1e5), 'levels of nesting'],
  [
    'a list of nothing',
    `[[${'{},'.repeat(8e5)}{}]]`,
    'more than 5,000,000 values',
  ],
  [
    'a zip with one huge file',
    declaringSize(99e6, 6),
    'is 99 MB, and the limit is 50 MB',
  ],
  [
    'a zip of too many files',
    zipOf(
      Object.fromEntries(
        Array.from({ length: 2001 }, (_, at) => [`${at}.csv`, '']),
      ),
      { level: 0 },
    ),
    'more than 2,000 files',
  ],
  [
    'a zip in which a rating has changed',
    Buffer.from(
      Buffer.from(zipOf({ 'ratings.csv': ratings }, { level: 0 }))
        .toString('latin1')
        .replace(',4.5', ',1.5'),
      'latin1',
    ),
    'damaged',
  ],
])('%s is refused, and the message says why', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test('of a file past the limit at most the opening is read, unless it is a backup', async () => {
  const whole = jest.fn();
  const load = (name, opening) =>
    loadFile({
      name,
      size: 300e6,
      read: async vet => whole(vet(strToU8(opening))),
    });
  await expect(load('ratings.csv', 'Title')).rejects.toThrow(
    'the limit is 50 MB',
  );
  await expect(load('ratings.json', '[{')).rejects.toThrow(
    'the limit is 50 MB',
  );
  expect(whole).not.toHaveBeenCalled();
  await load('', '{"format":"foyer-backup"');
  expect(whole).toHaveBeenCalled();
});

test('JSON parsed in steps equals JSON parsed whole, wherever a step ends', () =>
  fc.assert(
    fc.asyncProperty(
      fc.jsonValue({ depthSize: 'medium', maxDepth: 20 }),
      fc.nat(300),
      fc.nat(2),
      async (value, short, indent) => {
        const tricky = [
          'x'.repeat(32 * 1024 - short),
          '\\',
          '"],[',
          [{}],
          value,
        ];
        const text = JSON.stringify(
          { tricky, value, ['__proto__']: { a: [1] } },
          null,
          indent,
        );
        const parsed = await runInSlices(parseJsonInSteps(text, Infinity));
        expect(JSON.stringify(parsed, null, indent)).toBe(text);
      },
    ),
  ));

test('JSON under a comment is refused as JSON, not read as a table', () =>
  expect(
    read('// mine\n[{\n"movie": {\n"title": "Alien"}}]\n'),
  ).rejects.toThrow('not valid JSON'));
