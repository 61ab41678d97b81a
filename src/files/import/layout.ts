/** What a table's headings, and the file's name, say that its rows mean. */
import { columnsOf, type Column, type Columns } from './columns';
import type { Table } from './csv';
import type { RawRow } from './fileRow';
import { ownRater, ownRatingColumn } from './ownRatings';
import { Question, type Answers } from './question';
import { scaleInHeading } from './stars';

export interface Layout {
  source: string;
  scale?: number;
  columns: Columns;
  list: RawRow['list'];
  /** The owner's name, where rows hold other people's ratings too. */
  rater?: string;
}

export function layoutOf(table: Table, name: string, answers: Answers): Layout {
  const columns = {
    ...columnsOf(table.header),
    rating: isFromImdb(table)
      ? imdbRatingColumn(table)
      : ownRatingColumn(table, answers),
  };
  const has = (column: Column) => columns[column] !== undefined;
  const heading = table.header[columns.rating ?? -1] ?? '';
  const layout = (source: string, list: Layout['list'], scale?: number) => ({
    source,
    columns,
    list: list ?? (has('rating') ? null : askWhichList(answers)),
    scale: scaleInHeading(heading) ?? scale,
  });

  if (isFromImdb(table)) {
    // Until 2017 ratings were numbered like a list, and only their stars tell.
    const allRated = table.rows.every(
      row =>
        row[columns.rating ?? -1]?.trim() ||
        !/\d/.test(row[columns.imdbId!] ?? ''),
    );
    const isList =
      has('position') &&
      (has('ratedOn') || !allRated || listNamed(name) === 'watchlist');
    return {
      ...layout('IMDb', isList ? (listNamed(name) ?? 'watchlist') : null),
      scale: 10,
    };
  }
  if (has('uri')) {
    return layout('Letterboxd', has('rating') ? 'seen' : listNamed(name), 5);
  }
  if (has('crowdRating') && has('imdbId')) {
    return layout('MovieLens', has('rating') ? null : 'watchlist', 5);
  }
  return {
    ...layout('Spreadsheet', listNamed(name)),
    rater: ownRater(table, columns, answers),
  };
}

const isFromImdb = ({ header }: Table) =>
  header.some(cell => /^\W*const\W*$/i.test(cell));

/** An old export made while signed out says "Ana rated" for "You rated". */
function imdbRatingColumn({ header }: Table) {
  const { ownRating, rating, ratedOn } = columnsOf(header);
  const named = header.findIndex(
    (cell, at) => at !== ratedOn && cell.endsWith(' rated'),
  );
  return ownRating ?? rating ?? (named < 0 ? undefined : named);
}

function listNamed(name: string): Layout['list'] {
  if (
    /(watch|wish).?list|(^|[^a-z])(to.?(watch|see)|un(watched|seen))/i.test(
      name,
    )
  ) {
    return 'watchlist';
  }
  return /watched|(^|[^a-z])seen/i.test(name) ? 'seen' : null;
}

function askWhichList({ list }: Answers) {
  if (list === 'watchlist' || list === 'seen') {
    return list;
  }
  throw new Question(
    'list',
    'This file has no Rating column. Is it a watchlist, or a list of movies you have seen?',
    { watchlist: 'Movies I want to watch', seen: 'Movies I have seen' },
  );
}
