/** What a table's headings, and the file's name, say that its rows mean. */
import { columnsOf, placesOf, type Column, type Columns } from './columns';
import type { Table } from './csv';
import type { RawRow } from './fileRow';
import { Question, type Answers } from './question';
import { quoted } from './refusal';
import { readScore, scaleInHeading } from './stars';

export interface Layout {
  source: string;
  scale?: number;
  columns: Columns;
  list: RawRow['list'];
}

export function layoutOf(table: Table, name: string, answers: Answers): Layout {
  const columns = {
    ...columnsOf(table.header),
    rating: ratingColumn(table, answers),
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
  return layout('Spreadsheet', listNamed(name));
}

const isFromImdb = ({ header }: Table) =>
  header.some(cell => /^\W*const\W*$/i.test(cell));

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

/** A club's sheet has a column for each member, and only the owner knows which is theirs. */
function ratingColumn(table: Table, { column }: Answers): number | undefined {
  const { header, rows } = table;
  const places = placesOf(header);
  if (isFromImdb(table)) {
    // An old export made while signed out says "Ana rated" for "You rated".
    const named = header.findIndex(cell => / rated$/.test(cell));
    return (
      places.rating[0] ??
      (named < 0 || places.ratedOn.includes(named) ? undefined : named)
    );
  }
  if (column) {
    return column === 'none' ? undefined : Number(column) - 1;
  }

  const sample = rows.slice(0, 50);
  const holdsScores = (at: number, highest: number) =>
    sample.some(
      row => (readScore(row[at] ?? '')?.value ?? Infinity) <= highest,
    );
  const known = Object.values(places).flat();
  const candidates =
    places.rating.length > 0
      ? places.rating.filter(at => holdsScores(at, 100))
      : header.flatMap((cell, at) =>
          cell && !known.includes(at) && holdsScores(at, 20) ? at : [],
        );
  if (candidates.length <= Math.min(1, places.rating.length)) {
    return candidates[0] ?? places.rating[0];
  }
  throw new Question('column', 'Which column holds your own ratings?', {
    ...Object.fromEntries(
      candidates.slice(0, 30).map(at => [at + 1, quoted(header[at]!)]),
    ),
    none: 'None of them',
  });
}
