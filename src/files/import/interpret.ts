import { memoize } from 'es-toolkit/function';
import { dayOf, formatDay } from '../../lib/dates';
import { eachInSteps, mapInSteps, type Task } from '../../lib/task';
import { spokenStars } from '../../lib/text';
import { isImdbId } from '../../movies/movieId';
import { excerpt, quoted } from '../fileError';
import {
  DATE_ORDERS,
  dayPart,
  isDayFirst,
  isNumericDay,
  readDay,
} from './cells/days';
import { isGarbled, readMovie } from './cells/movieFacts';
import { readScore, scaleOfValues, SCALES, toStars } from './cells/stars';
import { readNote } from './cells/text';
import { kindOf, readGenres } from './cells/vocabulary';
import type { FileRow, ImportFile, RawFile, RawRow } from './fileRow';
import { answerTo, type Answers, type Setting } from './question';

const YEAR_FIRST = /^\d{4}/;

const NOT_MOVIES = {
  movie: undefined,
  series: 'A series, not a movie.',
  episode: 'An episode, not a movie.',
  book: 'A book, not a movie.',
  game: 'A game, not a movie.',
  podcast: 'A podcast, not a movie.',
};

/** One cell cannot tell its scale, but a column can. */
function* chooseScale(
  { rows, scale }: RawFile,
  answers: Answers,
): Task<Setting | undefined> {
  const scoreOf = memoize(readScore);
  const values: number[] = [];
  let stated: number | undefined;
  yield* eachInSteps(rows, ({ rating, flaw }) => {
    const score = flaw ? null : scoreOf(rating);
    stated ??= score?.outOf;
    if (score?.value && !score.outOf) {
      values.push(score.value);
    }
  });
  const options = SCALES.map(option => {
    const { stars } = toStars(String(values[0]), Number(option.value));
    return {
      ...option,
      sample: stars ? `${values[0]} is ${spokenStars(stars)}` : undefined,
    };
  });
  const chosen =
    answerTo('scale', answers, options) ??
    scale ??
    (values.length > 0 ? scaleOfValues(values) : stated);
  return (values[0] ?? stated)
    ? { topic: 'scale', chosen: String(chosen), options }
    : undefined;
}

/** The same goes for the order of day and month. */
function* chooseDateOrder(
  { rows }: RawFile,
  answers: Answers,
): Task<Setting | undefined> {
  const found = new Set<string>();
  const take = (cell: string) =>
    cell === '' || YEAR_FIRST.test(cell) || found.add(dayPart(cell));
  yield* eachInSteps(rows, row =>
    [row.ratedOn, row.addedOn, row.watchedOn].forEach(take),
  );
  const days = Array.from(found).filter(isNumericDay);
  const telling =
    days.find(day => readDay(day, true) !== readDay(day, false)) ??
    days[0] ??
    '';
  const options = DATE_ORDERS.map(option => {
    const day = readDay(telling, option.value === 'day-first');
    return {
      ...option,
      sample: day ? `${excerpt(telling)} is ${formatDay(day)}` : undefined,
    };
  });
  const chosen =
    answerTo('dates', answers, options) ??
    (isDayFirst(days, options) ? 'day-first' : 'month-first');
  return telling ? { topic: 'dates', chosen, options } : undefined;
}

/** Turns any format's cells into movies, stars and dates. */
export function* interpret(raw: RawFile, answers: Answers): Task<ImportFile> {
  const scale = yield* chooseScale(raw, answers);
  const order = yield* chooseDateOrder(raw, answers);

  // These cells repeat, so each spelling is read once.
  const starsOf = memoize((cell: string) =>
    toStars(cell, Number(scale?.chosen ?? 5)),
  );
  const momentOf = memoize((cell: string) =>
    readDay(dayPart(cell), order?.chosen !== 'month-first'),
  );
  const genresOf = memoize(readGenres);
  const kindOfType = memoize(kindOf);

  function readRow(row: RawRow): FileRow {
    const movie = readMovie(row, genresOf(row.genres ?? ''));
    const { stars, note: rounding, flaw } = starsOf(row.rating);
    const kind = kindOfType(row.type);
    const ratedAt = stars === null ? null : momentOf(row.ratedOn);
    const watchedAt = momentOf(row.watchedOn);
    const badDate =
      (watchedAt === undefined && row.watchedOn) ||
      (ratedAt === undefined && row.ratedOn);
    const { note, remark } = readNote(
      stars !== null || row.list === 'seen' ? row.note : '',
    );
    return {
      key:
        row.link && !isImdbId(movie.id)
          ? `${movie.id} ${row.link.slice(0, 200)}`
          : movie.id,
      movie,
      garbled: isGarbled(row.title || movie.title) && row.foyerId !== movie.id,
      hasFoyerId: row.foyerId === movie.id,
      stars,
      ratedAt: ratedAt ?? null,
      list: row.list,
      addedAt: (row.list === 'watchlist' && momentOf(row.addedOn)) || null,
      watchedOn: watchedAt ? dayOf(watchedAt) : null,
      note,
      rewatch: row.rewatch ?? false,
      remark: remark ?? rounding,
      flaw:
        (kind && NOT_MOVIES[kind]) ||
        row.flaw ||
        flaw ||
        (stars === null && !row.list ? 'It has no rating.' : undefined),
      caution: !kind
        ? `The type ${quoted(row.type)} may not be a movie.`
        : badDate
          ? `The date ${quoted(badDate)} could not be read, so it would be undated.`
          : undefined,
    };
  }

  return {
    source: raw.source,
    rows: yield* mapInSteps(raw.rows, readRow, 25),
    settings: raw.settings.concat(scale ?? [], order ?? []),
    leftBehind: raw.leftBehind,
  };
}
