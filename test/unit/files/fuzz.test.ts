/** Any damage to any file gives a result or a named refusal, never a crash. */
import { mapValues } from 'es-toolkit/object';
import { strToU8, zipSync } from 'fflate';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { finish } from '../../../scripts/finish';
import { libraryFrom } from '../../../scripts/importFile';
import { keyFits } from '../../../src/files/backup/encryption';
import { writeExport } from '../../../src/files/backup/writeExport';
import { FileError } from '../../../src/files/fileError';
import { Question } from '../../../src/files/import/question';
import { rowsBy } from '../../../src/lib/rows';
import { films } from '../../stand-ins/movies';
import fc from '../../support/fastCheck';
import { fixture, open } from './import/reading';

const catalogue = rowsBy(Object.values(films), 'id');
const filesIn = folder =>
  readdirSync(join(__dirname, '../../fixtures/imports', folder))
    .filter(name => name.includes('.'))
    .map(name => fixture(`${folder}/${name}`, 'latin1'));
const exportOf = data => finish(writeExport(data, 0)).join('');

const token = fc.oneof(
  fc.constantFrom(
    ...'",;\t\n\r\\{}[]:\0\xff',
    '',
    'null',
    '-1',
    '1e999',
    '99999999999999',
    '31/02/2024',
    'tt1',
    '__proto__',
    'constructor',
    'Title',
    'Rating',
    'Status',
  ),
  fc.string({ maxLength: 5 }),
);
const place = fc.noBias(fc.nat());

/** Cuts out, inserts and repeats stretches of bytes, which are held as Latin-1 text. */
const damaged = texts =>
  fc
    .tuple(
      texts,
      fc.array(fc.tuple(place, fc.integer({ min: -30, max: 30 }), token), {
        minLength: 1,
        maxLength: 4,
      }),
    )
    .map(([text, edits]) =>
      edits.reduce((sofar, [where, length, insert]) => {
        const at = where % (sofar.length + 1);
        return (
          sofar.slice(0, at) + insert + sofar.slice(Math.max(0, at + length))
        );
      }, text),
    )
    .map(text => Buffer.from(text, 'latin1'));

/** Swaps one value for any other, so that the JSON stays valid. */
const reshaped = texts =>
  fc
    .tuple(texts, place, fc.json({ maxDepth: 2 }))
    .map(([text, where, json]) => {
      const values = [...text.matchAll(/(?<=": ?)("[^"]*"|[\w.]+|\[\])/g)];
      const { 0: old, index } = values[where % values.length];
      return strToU8(
        text.slice(0, index) + json + text.slice(index + old.length),
      );
    });

const overwritten = bytes =>
  fc
    .array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 3 })
    .map(edits => {
      const copy = bytes.slice();
      edits.forEach(([where, byte]) => (copy[where % copy.length] = byte));
      return copy;
    });

const tables = fc.constantFrom(...filesIn('.'), ...filesIn('cases'));
const account = mapValues(
  {
    'ratings.csv': 'letterboxd-ratings.csv',
    'diary.csv': 'letterboxd-diary.csv',
  },
  name => strToU8(fixture(name)),
);
const backups = fc.constantFrom(
  ...filesIn('../backups'),
  exportOf(libraryFrom(open(zipSync(account)), catalogue).data),
);

function takeIn(bytes, pick, answers = {}) {
  try {
    const opened = open(bytes, { answers });
    return opened.kind === 'backup'
      ? keyFits(opened.encrypted, new Uint8Array(32))
      : libraryFrom(opened, catalogue).data;
  } catch (error) {
    if (error instanceof Question) {
      const { value } = error.options[pick % error.options.length];
      return takeIn(bytes, pick, { ...answers, [error.topic]: value });
    }
    if (error instanceof FileError) {
      return null;
    }
    throw error;
  }
}

test.each([
  ['a table', damaged(tables)],
  [
    'JSON of any shape',
    fc.oneof(
      fc.json().map(text => strToU8(text)),
      reshaped(fc.constant(fixture('trakt-ratings.json'))),
    ),
  ],
  ['a zip', overwritten(zipSync(account))],
  [
    'a table in a zip',
    damaged(tables).map(table =>
      zipSync({ ...account, 'watched.csv': new Uint8Array(table) }),
    ),
  ],
  ['a backup', fc.oneof(damaged(backups), reshaped(backups))],
])('%s', (_, files) =>
  fc.assert(
    fc.property(files, fc.nat(), (bytes, pick) => {
      const data = takeIn(bytes, pick);
      // Whatever came in is sound enough to be stored and read again.
      return !data || open(exportOf(data)).kind === 'export';
    }),
    { numRuns: Number(process.env.RUNS ?? 200) },
  ),
);
