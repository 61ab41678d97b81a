/** A zip of a whole account: which of its files are read, and how they become one. */
import { sortBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { eachInSteps, type Task } from '../../lib/task';
import { counted } from '../../lib/text';
import { FileError, quoted } from '../fileError';
import type { FileRow, ImportFile } from './fileRow';
import { checkBytes, checkCount, IMPORT_LIMITS } from './limits';
import type { Topic } from './question';
import type { ZipEntry } from './zip';

export const WORKBOOK =
  'This is an Excel, Numbers or LibreOffice file, which Foyer cannot read. Save the sheet as CSV and choose that.';

const WORKBOOK_PART = /^(\[Content_Types\]\.xml|content\.xml|Index\/.*\.iwa)$/;
const TEXT_FILE = /\.(csv|tsv|json)$/i;
const MAC_SHADOW = /(^|\/)(__MACOSX\/|\.[^/]+$)/;
const MAX_LOOSE_TABLES = 30;

/** Never opened. Some of these folders reuse the names of the parts below. */
const NOT_READ: [RegExp, (files: number) => string][] = [
  [/(^|\/)(deleted|orphaned)\//i, () => 'Deleted entries'],
  [/(^|\/)likes[/-]/i, () => 'Likes'],
  [
    /(^|\/)(lists\/[^/]*\.csv$|lists[/-]list-)/i,
    files => counted(files, 'list'),
  ],
  [/(^|\/)comments([/-].*|\.csv)$/i, () => 'Comments'],
  [/(^|\/)(profile\.csv$|user[/-](profile|settings))/i, () => 'Your profile'],
];

/**
 * Letterboxd's and Trakt's files, whose long ones are numbered. Each of the last
 * three repeats the viewings of the one before it, with less detail.
 */
const PARTS = {
  ratings: /(^|\/)ratings(\.csv|-[a-z]+(-\d+)?\.json)$/i,
  watchlist:
    /(^|\/)(watchlist\.csv|(lists-)?watchlist(-[a-z]+)?(-\d+)?\.json)$/i,
  reviews: /(^|\/)reviews\.csv$/i,
  diary:
    /(^|\/)((diary|history)\.csv|(watched-)?history(-movies)?(-\d+)?\.json)$/i,
  watched: /(^|\/)watched(\.csv|-movies(-\d+)?\.json)$/i,
};

/** Its place among the parts, or -1. */
const partOf = (path: string) =>
  Object.values(PARTS).findIndex(names => names.test(path));

/** An account's own parts or, in any other zip, every table. */
export function chooseEntries(entries: ZipEntry[]) {
  if (entries.some(({ path }) => WORKBOOK_PART.test(path))) {
    throw new FileError(WORKBOOK);
  }
  const texts = entries.filter(
    ({ path, size }) =>
      size > 0 && TEXT_FILE.test(path) && !MAC_SHADOW.test(path),
  );
  const reasons = texts.map(({ path }) =>
    NOT_READ.find(([names]) => names.test(path)),
  );
  const readable = texts.filter((_, at) => !reasons[at]);
  const parts = readable.filter(({ path }) => partOf(path) >= 0);
  const chosen = parts.length > 0 ? parts : readable;
  if (chosen.length === 0) {
    throw new FileError('This zip holds no CSV or JSON file of ratings.');
  }
  checkCount(chosen.length - parts.length, MAX_LOOSE_TABLES, 'tables');
  checkBytes(
    sumBy(chosen, ({ size, data }) => Math.max(size, data.length)),
    IMPORT_LIMITS.unzippedBytes,
    'Unzipped, this file',
  );
  chosen.forEach(({ path, size }) =>
    checkBytes(size, IMPORT_LIMITS.fileBytes, `Unzipped, ${quoted(path)}`),
  );

  const others = readable.filter(entry => !chosen.includes(entry));
  return {
    chosen: sortBy(chosen, [({ path }) => partOf(path)]),
    leftBehind: NOT_READ.flatMap(reason => {
      const files = reasons.filter(one => one === reason).length;
      return files > 0 ? reason[1](files) : [];
    }).concat(
      others.length > 3
        ? `${counted(others.length, 'other file')}, such as ${quoted(others[0]!.path)}`
        : others.map(({ path }) => quoted(path)),
    ),
  };
}

/** What can be said of several tables at once. */
export const SHARED_TOPICS = ['encoding', 'scale', 'dates'] satisfies Topic[];

/** Takes the files in the order of `chooseEntries`, and counts each viewing once. */
export function* joinFiles(
  files: { path: string; file: ImportFile }[],
): Task<ImportFile> {
  const hasRatings = files.some(
    ({ path, file }) => PARTS.ratings.test(path) && file.rows.length > 0,
  );
  const given = new Set<string>();
  const told = new Map<string, number>();
  const toldByPart = new Map<string, number>();
  const rows: FileRow[] = [];
  let earlierRatings = 0;

  function isRepeat({ movie, watchedOn }: FileRow, part: number) {
    const viewing = `${movie.id} ${watchedOn}`;
    const times = (toldByPart.get(`${part} ${viewing}`) ?? 0) + 1;
    toldByPart.set(`${part} ${viewing}`, times);
    const before = told.get(viewing) ?? 0;
    told.set(viewing, Math.max(before, times));
    return times <= before;
  }

  for (const { path, file } of files) {
    const part = partOf(path);
    // A diary's stars are those of that day. The ratings file has today's.
    const isPast =
      hasRatings && (PARTS.reviews.test(path) || PARTS.diary.test(path));
    yield* eachInSteps(file.rows, row => {
      if (row.watchedOn && !row.flaw && isRepeat(row, part)) {
        return;
      }
      const rating = `${row.movie.id} ${row.stars}`;
      if (isPast) {
        earlierRatings += Number(row.stars !== null && !given.has(rating));
        rows.push({ ...row, stars: null, ratedAt: null, starsThen: row.stars });
      } else {
        given.add(rating);
        rows.push(row);
      }
    });
  }

  const all = files.map(({ file }) => file);
  const settings = all.flatMap(file => file.settings);
  return {
    source: (all.find(file => file.rows.length > 0) ?? all[0]!).source,
    rows,
    settings:
      all.length === 1
        ? settings
        : SHARED_TOPICS.flatMap(topic => {
            const ofTopic = settings.filter(setting => setting.topic === topic);
            return (
              ofTopic.find(({ options }) =>
                options.some(({ sample }) => sample),
              ) ??
              ofTopic[0] ??
              []
            );
          }),
    leftBehind: uniq(all.flatMap(file => file.leftBehind)).concat(
      earlierRatings > 0
        ? `The earlier stars on ${counted(earlierRatings, 'diary entry', 'diary entries')}`
        : [],
    ),
  };
}
