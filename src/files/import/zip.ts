import { sumBy } from 'es-toolkit/math';
import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';
import type { Task } from '../../lib/task';
import { checkBytes, IMPORT_LIMITS } from './limits';
import { FileError } from '../fileError';

export const WORKBOOK =
  'This is an Excel, Numbers or LibreOffice file, which Foyer cannot read. Save the sheet as CSV and choose that.';
const DAMAGED =
  'This zip is cut off, damaged or has a password. Download it again.';

const WORKBOOK_PART = /^(\[Content_Types\]\.xml|content\.xml|Index\/.*\.iwa)$/;
const TEXT_FILE = /\.(csv|tsv|json)$/i;
/** A Mac's shadow files, personal details, and folders that reuse the names below. */
const NEVER_READ =
  /(^|\/)(__MACOSX\/|\.[^/]+$|(profile|comments)\.csv$|(deleted|orphaned|likes)\/|lists\/[^/]*\.csv$)/i;
/** Letterboxd's three lists, and Trakt's, whose long ones are numbered. */
const ACCOUNT_LIST =
  /(^|\/)((ratings|watched|watchlist)\.csv|(ratings-[a-z]+|watched-movies|(lists-)?watchlist(-[a-z]+)?)(-\d+)?\.json)$/i;

/** Small, since one byte of a zip can inflate to a thousand. */
const BYTES_A_STEP = 4096;

function listEntries(zip: Uint8Array) {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zip, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

/** Some Windows tools write backslashes. */
const pathOf = ({ name }: { name: string }) => name.replace(/\\/g, '/');

/** An account's own lists or, in any other zip, every table. */
function chooseEntries(entries: UnzipFileInfo[]) {
  if (entries.some(({ name }) => WORKBOOK_PART.test(name))) {
    throw new FileError(WORKBOOK);
  }
  const readable = entries.filter(
    entry => TEXT_FILE.test(entry.name) && !NEVER_READ.test(pathOf(entry)),
  );
  const lists = readable.filter(entry => ACCOUNT_LIST.test(pathOf(entry)));
  const chosen = lists.length > 0 ? lists : readable;
  if (chosen.length === 0) {
    throw new FileError('This zip holds no CSV or JSON file of ratings.');
  }
  const size = sumBy(chosen, entry => entry.originalSize);
  checkBytes(size, IMPORT_LIMITS.unzippedBytes, 'Unzipped, this file');
  return chosen;
}

function* inflate(zip: Uint8Array, entries: UnzipFileInfo[]) {
  const files = new Map(
    entries.map(entry => [
      entry.name,
      {
        name: pathOf(entry).replace(/.*\//, ''),
        bytes: new Uint8Array(entry.originalSize),
        filled: 0,
      },
    ]),
  );
  const stream = new Unzip(entry => {
    const file = files.get(entry.name);
    if (file) {
      entry.ondata = (error, part) => {
        if (error) {
          throw error;
        }
        // This throws as soon as an entry outgrows the size that it declared.
        file.bytes.set(part, file.filled);
        file.filled += part.length;
      };
      entry.start();
    }
  });
  stream.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += BYTES_A_STEP) {
    const end = at + BYTES_A_STEP;
    stream.push(zip.subarray(at, end), end >= zip.length);
    yield at / zip.length;
  }
  return Array.from(files.values());
}

/** The files of a zip that hold ratings or lists. */
export function* unzipLists(
  zip: Uint8Array,
): Task<{ name: string; bytes: Uint8Array }[]> {
  try {
    const files = yield* inflate(zip, chooseEntries(listEntries(zip)));
    if (files.some(({ bytes, filled }) => filled < bytes.length)) {
      throw new FileError(DAMAGED);
    }
    return files.filter(({ filled }) => filled > 0);
  } catch (error) {
    throw error instanceof FileError ? error : new FileError(DAMAGED);
  }
}
