import { mapInSteps, type Task } from '../../../lib/task';
import { FileError, quoted } from '../../fileError';
import { withoutGuard } from '../../formulaGuard';
import { isTicked, readStatus, type Status } from '../cells/statuses';
import { typeImpliedBy } from '../cells/vocabulary';
import { WATCHLIST_NOTES, type RawFile, type RawRow } from '../fileRow';
import type { Answers } from '../question';
import { layoutOf, type Layout } from './layout';
import { raterKey } from './ownRatings';
import { SPREADSHEET } from './sources';
import { valueOf, type Table } from './table';

const TOTAL = /^\s*(totals?|sum|average|avg|mean):?\s*$/i;
const ZERO = /^0+([.,]0+)?$/;

/** A column of watch dates can hold ticks and words too. */
const isDate = (cell: string) =>
  cell !== '' && (/\d\d/.test(cell) || !readStatus(cell, 'seen'));

/** The status column speaks first: a tracker dates a planned movie too. */
function statusOfRow(
  cells: string[],
  { columns, statusOf }: Layout,
): Status | undefined {
  const { status = -1, ticked = -1, watchedOn = -1, rating = -1 } = columns;
  const ifUnknown = valueOf(cells[rating]) ? 'silent' : undefined;
  const said = statusOf(valueOf(cells[status])) ?? ifUnknown;
  if (said !== 'silent') {
    return said;
  }
  const tick = valueOf(cells[ticked]);
  const day = valueOf(cells[watchedOn]);
  if (tick) {
    return readStatus(tick, 'seen') ?? ifUnknown;
  }
  return day ? (isDate(day) ? 'seen' : readStatus(day, 'seen')) : 'silent';
}

function listOfRow(
  status: Status | undefined,
  isRated: boolean,
  { source, list }: Layout,
) {
  if (status === 'planned' || status === 'seen') {
    return status === 'planned' ? 'watchlist' : 'seen';
  }
  // In a sheet of one's own, a rating is how a movie is ticked off the list.
  const isOffTheList =
    status === 'unfinished' ||
    (status !== 'silent' && list === 'seen') ||
    (isRated && list === 'watchlist' && source === SPREADSHEET);
  return isOffTheList ? null : list;
}

function flawOfRow(
  cells: string[],
  { header }: Table,
  { columns, rater }: Layout,
) {
  const cell = (at = -1) => cells[at] ?? '';
  if (cells.length > header.length) {
    return 'It has more cells than there are headings. Put quotes round any value with a comma in it.';
  }
  const label = cell(columns.title) || cell(0);
  if (TOTAL.test(label) && !(cell(columns.title) && cell(columns.year))) {
    return 'A total, not a movie.';
  }
  return rater && raterKey(cell(columns.rater)) !== rater
    ? 'It is someone else’s.'
    : undefined;
}

function readRow(cells: string[], table: Table, layout: Layout): RawRow {
  const { source, columns } = layout;
  const text = (at?: number) =>
    at === undefined ? '' : (cells[at]?.trim() ?? '');
  const value = (at?: number) => (at === undefined ? '' : valueOf(cells[at]));

  const status = statusOfRow(cells, layout);
  // Where a row has something else to say, zero is how trackers write "unrated".
  const rating =
    status !== 'silent' && ZERO.test(value(columns.rating))
      ? ''
      : value(columns.rating);
  const list = listOfRow(status, rating !== '', layout);
  const watchedOn = isDate(value(columns.watchedOn))
    ? value(columns.watchedOn)
    : '';
  const loggedOn = value(columns.addedOn);
  const date =
    columns.date === columns.watchedOn
      ? watchedOn || loggedOn
      : value(columns.date);
  const title = withoutGuard(text(columns.title));
  const isEpisode = Number(value(columns.episode)) > 0;
  const isUnusable = !rating && !list && status !== 'silent';
  return {
    title,
    originalTitle: text(columns.originalTitle),
    year: text(columns.year),
    imdbId: text(columns.imdbId),
    foyerId: withoutGuard(text(columns.foyerId)),
    // A diary's links name its entries, not their movies.
    link: layout.isDiary ? '' : text(columns.link),
    type:
      value(columns.type) ||
      (isEpisode ? 'episode' : typeImpliedBy(text(columns.link), title)),
    genres: value(columns.genres),
    director: value(columns.director),
    rating,
    // The day a movie was put on a watchlist is not the day it was rated.
    ratedOn: list === 'watchlist' && !layout.datesTheRating ? '' : date,
    addedOn: loggedOn || date,
    watchedOn: list === 'seen' ? watchedOn : '',
    note: withoutGuard(
      source.unrated ? text(columns.note) : value(columns.note),
    ),
    rewatch: isTicked(text(columns.rewatch)),
    list,
    flaw:
      flawOfRow(cells, table, layout) ??
      (isUnusable
        ? `It has no rating, and is marked ${quoted(text(columns.status) || text(columns.ticked) || text(columns.watchedOn))}.`
        : undefined),
  };
}

/** People leave a last remark out. A missing rating, or a service's short row, is a cut. */
function checkEnding({ endsAfter }: Table, { source, columns }: Layout) {
  const { title = 0, year = 0, rating = 0 } = columns;
  if (
    endsAfter &&
    (source !== SPREADSHEET || endsAfter <= Math.max(title, year, rating))
  ) {
    throw new FileError(
      'This file ends in the middle of its last row, so it looks cut off. Export it again, or finish that row.',
    );
  }
}

/** Any table: a service's, or the owner's own. */
export function* readTable(
  table: Table,
  name: string,
  answers: Answers,
): Task<RawFile> {
  if (table.rows.length === 0) {
    return { source: SPREADSHEET.name, rows: [], settings: [], leftBehind: [] };
  }
  const layout = layoutOf(table, name, answers);
  const { source, scale, settings, leftBehind } = layout;
  checkEnding(table, layout);

  // A pasted copy of a row is no second viewing. Foyer's own CSV has no such copies.
  const viewings = new Set<string>();
  function isCopy(cells: string[]) {
    const viewing = cells.join('\n');
    const isRepeated = viewings.has(viewing);
    viewings.add(viewing);
    return isRepeated && source.name !== 'Foyer';
  }
  const rows = yield* mapInSteps(table.rows, cells => {
    const row = readRow(cells, table, layout);
    return (row.watchedOn || row.note) && isCopy(cells)
      ? { ...row, flaw: 'A duplicate: the file lists it twice.' }
      : row;
  });
  const hasEarlyNotes = rows.some(
    row => row.note && !row.rating && row.list === 'watchlist',
  );
  return {
    source: source.name,
    scale,
    rows,
    settings,
    leftBehind: leftBehind.concat(hasEarlyNotes ? WATCHLIST_NOTES : []),
  };
}
