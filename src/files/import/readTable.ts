import { type Task, mapInSteps, scaleProgress } from '../../lib/task';
import { parseTable } from './csv';
import type { RawRow, RawRows } from './fileRow';
import { withoutGuard } from '../formulaGuard';
import { layoutOf } from './layout';
import { raterKey } from './ownRatings';
import type { Answers } from './question';

const NOTHING = /^(-+|–|—|#?n\/?a|null|none|nan|\\n)$/i;
const TICK = /^(y|yes|x|true|1|[✓✔✅]\ufe0f?)$/i;
const DATE_LIKE = /\d\D+\d|^\d{5}/;
const TOTAL = /^\s*(totals?|sum|average|avg|mean):?\s*$/i;
const SPILLS_OVER =
  'It has more cells than there are headings. Put quotes round any value with a comma in it.';

/** Any CSV: Letterboxd's, IMDb's, MovieLens's or the owner's own. */
export function* readTable(
  pieces: string[],
  name: string,
  answers: Answers,
): Task<RawRows> {
  const table = yield* scaleProgress(0, 0.7, parseTable(pieces));
  const { source, scale, columns, list, rater } = layoutOf(
    table,
    name,
    answers,
  );
  // A diary's links name its entries, not their movies.
  const uriColumn = columns.ratedOn === undefined ? columns.uri : undefined;

  function flawOf(cells: string[]) {
    const cell = (at = -1) => cells[at] ?? '';
    if (cells.slice(table.header.length).some(extra => extra.trim())) {
      return SPILLS_OVER;
    }
    const label = cell(columns.title) || cell(0);
    if (TOTAL.test(label) && !(cell(columns.title) && cell(columns.year))) {
      return 'A total, not a movie.';
    }
    return rater && raterKey(cell(columns.rater)) !== rater
      ? 'It is not your rating.'
      : undefined;
  }

  function readRow(cells: string[]): RawRow {
    const text = (at?: number) =>
      at === undefined ? '' : (cells[at]?.trim() ?? '');
    const value = (at?: number) => {
      const cell = text(at);
      return cell.length <= 4 && NOTHING.test(cell) ? '' : cell;
    };
    const link = text(columns.link);
    const rating = value(columns.rating);
    // In a sheet of one's own, a rating is how a movie is ticked off the list.
    const listed = rating && source === 'Spreadsheet' ? null : list;
    // A Watched column holds either ticks or dates.
    const watched = text(columns.watched);
    const ratedOn =
      value(columns.ratedOn) ||
      (watched && DATE_LIKE.test(watched) ? watched : '');
    const loggedOn = value(columns.loggedOn);
    return {
      title: withoutGuard(text(columns.title)),
      originalTitle: text(columns.originalTitle),
      year: text(columns.year),
      imdbId: text(columns.imdbId) || (/tt\d{7}/.test(link) ? link : ''),
      uri: text(uriColumn),
      type: value(columns.type),
      genres: value(columns.genres),
      director: value(columns.director),
      rating,
      // The day a movie was put on a watchlist is not the day it was rated.
      ratedOn: ratedOn || (listed === 'watchlist' ? '' : loggedOn),
      addedOn: loggedOn,
      list:
        listed ?? (ratedOn || (watched && TICK.test(watched)) ? 'seen' : null),
      flaw: flawOf(cells),
    };
  }

  return {
    source,
    scale,
    rows: yield* scaleProgress(0.7, 1, mapInSteps(table.rows, readRow)),
  };
}
