import { memoize } from 'es-toolkit/function';
import { type Task, mapInSteps, scaleProgress } from '../../lib/task';
import { isImdbId } from '../../movies/movieId';
import { dayPart, isDayFirst, readDay } from './days';
import type { FileRow, ImportFile, RawRow, RawRows } from './fileRow';
import { isGarbled, readMovie } from './movieFacts';
import type { Answers } from './question';
import { quoted } from '../fileError';
import { readScore, scaleOfValues, toStars } from './stars';
import { kindOf, readGenres } from './vocabulary';

const NOT_MOVIES = {
  movie: undefined,
  series: 'A series, not a movie.',
  episode: 'An episode, not a movie.',
  game: 'A game, not a movie.',
  podcast: 'A podcast, not a movie.',
};

/** One cell cannot tell its scale or its order of day and month, but a column can. */
function* surveyColumns(rows: RawRow[]) {
  const scoreOf = memoize(readScore);
  const values: number[] = [];
  let stated: number | undefined;
  const days = new Set<string>();
  yield* mapInSteps(rows, ({ rating, ratedOn, addedOn, flaw }) => {
    const score = flaw ? null : scoreOf(rating);
    stated ??= score?.outOf;
    if (score?.value && !score.outOf) {
      values.push(score.value);
    }
    [ratedOn, addedOn].forEach(
      cell => /^\d{4}/.test(cell) || days.add(dayPart(cell)),
    );
  });
  return { values, stated, days: Array.from(days) };
}

/** Turns any format's cells into movies, stars and dates. */
export function* interpret(raw: RawRows, answers: Answers): Task<ImportFile> {
  const { values, stated, days } = yield* scaleProgress(
    0,
    0.1,
    surveyColumns(raw.rows),
  );
  const scale =
    raw.scale ??
    (Number(answers.scale) ||
      (values.length === 0 && stated) ||
      scaleOfValues(values));
  const dayFirst = isDayFirst(days, answers.dates);

  // These cells repeat, so each spelling is read once.
  const starsOf = memoize((cell: string) => toStars(cell, scale));
  const dayOf = memoize((day: string) => readDay(day, dayFirst));
  const genresOf = memoize(readGenres);
  const kindOfType = memoize(kindOf);

  function readRow(row: RawRow): FileRow {
    const movie = readMovie(row, genresOf(row.genres ?? ''));
    const { stars, note, flaw } = starsOf(row.rating);
    const kind = kindOfType(row.type);
    const ratedAt = stars === null ? null : dayOf(dayPart(row.ratedOn));
    return {
      key:
        row.uri && !isImdbId(movie.id)
          ? `${movie.id} ${row.uri.slice(0, 200)}`
          : movie.id,
      movie,
      garbled: isGarbled(row.title),
      stars,
      ratedAt: ratedAt ?? null,
      addedAt:
        (row.list === 'watchlist' && dayOf(dayPart(row.addedOn))) || null,
      list: row.list,
      note,
      flaw:
        row.flaw ||
        (kind && NOT_MOVIES[kind]) ||
        flaw ||
        (stars === null && !row.list ? 'It has no rating.' : undefined),
      caution: !kind
        ? `The type ${quoted(row.type)} may not be a movie.`
        : ratedAt === undefined
          ? `The date ${quoted(row.ratedOn)} could not be read, so it would be undated.`
          : undefined,
    };
  }

  const rows = yield* scaleProgress(0.1, 1, mapInSteps(raw.rows, readRow, 25));
  const rated = rows.some(({ stars }) => stars !== null);
  return { source: raw.source, scale: rated ? scale : null, rows };
}
