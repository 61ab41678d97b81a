/** What a table's headings and values, and the file's name, say that its rows mean. */
import { scaleInHeading, scaleInSentence } from '../cells/stars';
import type { Answers } from '../question';
import { chooseColumns } from './chooseColumns';
import { isBookkeeping } from './columns';
import { chooseList, listNamed, statusReader } from './lists';
import { ownRater } from './ownRatings';
import { refuseOtherThings, sourceOf } from './sources';
import { columnName, valueOf, type Table } from './table';

export type Layout = ReturnType<typeof layoutOf>;

export function layoutOf(table: Table, name: string, answers: Answers) {
  const { header, rows, samples } = table;
  refuseOtherThings(header);
  const source = sourceOf(header);
  const named = listNamed(name);
  const { columns, places, settings } = chooseColumns(
    table,
    source,
    answers,
    (answers.list ?? named) === 'seen',
  );
  const valuesIn = (at = -1) => samples[at] ?? [];
  const isRated = valuesIn(columns.rating).length > 0;

  const tick = places.wanted.includes(columns.status ?? -1)
    ? 'planned'
    : 'seen';
  const statuses = statusReader(table, columns, tick, answers);
  const rowsTell =
    valuesIn(columns.watchedOn).concat(valuesIn(columns.ticked)).length > 0 ||
    valuesIn(columns.status).some(
      cell => (statuses.statusOf(cell) ?? 'silent') !== 'silent',
    );

  function guessList() {
    if (source.name === 'IMDb' && columns.rating !== undefined) {
      // Until 2017 ratings were numbered like a list, and only their stars tell.
      const hasUnrated = rows.some(
        row =>
          !valueOf(row[columns.rating!]) &&
          /\d/.test(row[columns.imdbId!] ?? ''),
      );
      const isList =
        places.ratedOn.length > 0 || hasUnrated || named === 'watchlist';
      return places.position.length > 0 && isList
        ? (named ?? 'watchlist')
        : null;
    }
    if (source.unrated && columns.rating !== undefined) {
      return source.unrated;
    }
    const onlyWishes = ['IMDb', 'MovieLens'].includes(source.name)
      ? 'watchlist'
      : undefined;
    return named ?? (isRated || rowsTell ? null : onlyWishes);
  }

  const { list, setting } = chooseList(guessList(), answers);
  const rater = ownRater(table, columns, answers);
  const used = Object.values(columns).concat(
    places.link,
    places.year,
    places.episode,
  );
  return {
    source,
    columns,
    list,
    rater: rater?.chosen,
    statusOf: statuses.statusOf,
    isDiary: places.watchedOn.length > 0,
    /** Whether the date column is the rating's own, rather than the day of logging. */
    datesTheRating: !!answers.date || places.ratedOn.length > 0,
    scale:
      scaleInHeading(header[columns.rating ?? -1] ?? '') ??
      source.scale ??
      scaleInSentence(table.preamble),
    settings: table.settings.concat(
      settings,
      statuses.settings,
      setting,
      rater ?? [],
    ),
    leftBehind: table.leftBehind.concat(
      header.flatMap((heading, at) =>
        used.includes(at) || isBookkeeping(heading) || valuesIn(at).length === 0
          ? []
          : columnName(table, at),
      ),
    ),
  };
}
