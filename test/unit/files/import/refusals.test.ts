import { chunk } from 'es-toolkit/array';
import fc from '../../../support/fastCheck';
import { strToU8, zipSync } from 'fflate';
import { parseJsonPieces } from '../../../../src/files/import/json';
import { loadFile } from '../../../../src/files/openFile';
import { runInSlices } from '../../../../src/lib/task';
import { csv, fixture, read } from './reading';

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
  ['an empty file', '', 'is empty'],
  ['a header alone', csv('Title,Year,Rating'), 'lists no movies'],
  ['rows without headings', csv('Heat,1995,4'), 'needs a row of headings'],
  ['a photo', [0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x22], 'No column of titles'],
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
  ['a CSV cut inside a row', ratings.slice(0, -12), 'middle of row 6'],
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
  ["another app's JSON", '{"films":[]}', 'neither a Trakt export'],
  [
    'too many rows',
    `Title,Rating\n${'Up,4\n'.repeat(100_001)}`,
    'more than 100,000 rows',
  ],
])('%s is refused, and the message says why', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test('a file past the limit is refused unread, but a backup of that size is not', async () => {
  const reading = jest.fn(async () => strToU8('{"format":"foyer-backup"'));
  const size = 51e6;
  await expect(
    loadFile({ name: 'ratings.csv', size, read: reading }),
  ).rejects.toThrow('the limit is 50 MB');
  expect(reading).not.toHaveBeenCalled();
  await expect(
    loadFile({ name: '', size, read: reading }),
  ).resolves.toHaveProperty('bytes');
});

test('JSON parsed in pieces equals JSON parsed whole, wherever it is cut', () =>
  fc.assert(
    fc.asyncProperty(
      fc.jsonValue({ depthSize: 'medium' }),
      fc.integer({ min: 1, max: 20 }),
      fc.nat(2),
      async (value, size, indent) => {
        const text = JSON.stringify(
          { value, ['__proto__']: { a: [1] }, tricky: ['\\', '"],[', [{}]] },
          null,
          indent,
        );
        const pieces = chunk([...text], size).map(chars => chars.join(''));
        expect(
          JSON.stringify(
            await runInSlices(parseJsonPieces(pieces)),
            null,
            indent,
          ),
        ).toBe(text);
      },
    ),
  ));

test('JSON under a comment is refused as JSON, not read as a table', () =>
  expect(
    read('// mine\n[{\n"movie": {\n"title": "Alien"}}]\n'),
  ).rejects.toThrow('not valid JSON'));
