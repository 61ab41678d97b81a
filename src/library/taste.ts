/** What the owner's ratings and diary add up to. */
import { range, sumBy } from 'es-toolkit/math';
import { listOf, type Rows } from '../lib/rows';
import { eachInSteps, groupInSteps, mapInSteps, type Task } from '../lib/task';
import type { Data } from '../model/data';
import type { Viewing } from '../model/library';
import type { Movie } from '../model/movie';
import { directorsOf } from '../movies/credits';
import type { MovieResolver } from '../movies/resolver';

export interface Watched {
  movie: Movie;
  stars?: number;
  /** From the diary, within the period. */
  days: string[];
}

/** The movies that share a year, a genre or a director. */
export interface Group {
  name: string;
  /** Best first. */
  movies: Watched[];
  rated: number;
  /** NaN if none is rated. */
  mean: number;
}

export type Taste =
  ReturnType<typeof tasteOf> extends Task<infer Result> ? Result : never;

/** Of all time, or of the movies that the diary has in one year. */
export function* tasteOf(
  data: Pick<Data, 'ratings' | 'diary'>,
  movies: MovieResolver,
  year: string | null,
) {
  const watched = yield* highestFirst(
    yield* watchedIn(data, movies, year),
    byStarsThenFame,
  );
  const all = groupOf('', watched);

  function* by(namesOf: (one: Watched) => string[]): Task<Group[]> {
    const groups = yield* groupInSteps(watched, namesOf);
    return yield* mapInSteps(
      Array.from(groups),
      ([name, ofName]) => groupOf(name, ofName),
      5,
    );
  }

  const periods = yield* by(({ days }) =>
    days.map(day => day.slice(0, year ? 7 : 4)),
  );
  const decades = yield* by(({ movie }) =>
    movie.year ? [`${movie.year - (movie.year % 10)}s`] : [],
  );
  const genres = yield* by(({ movie }) => movie.genres);
  const languages = yield* by(({ movie }) =>
    movie.language ? [movie.language] : [],
  );
  const directors = yield* by(({ movie }) => directorsOf(movie));
  return {
    year,
    all,
    undated: watched.filter(({ days }) => days.length === 0).length,
    hours: Math.round(
      sumBy(
        watched,
        ({ movie, days }) => (movie.runtime ?? 0) * (days.length || 1),
      ) / 60,
    ),
    /** Years, or within one year its months, as `2026-01`. */
    periods: year ? everyMonthOf(year, periods) : periods.sort(byName),
    decades: decades.sort(byName),
    genres: genres.sort(largestFirst),
    /** By code, as `fr`. */
    languages: languages.sort(largestFirst),
    directors: favouritesAmong(directors, all.mean),
  };
}

/** Latest first. */
export function* diaryYears(diary: Rows<Viewing>): Task<string[]> {
  const byYear = yield* groupInSteps(listOf(diary), ({ watchedOn }) =>
    watchedOn ? [watchedOn.slice(0, 4)] : [],
  );
  return Array.from(byYear.keys()).sort().reverse();
}

/** Sorted a few at a time, so that it can pause. */
export function* highestFirst<Item extends { movie: Movie }>(
  items: readonly Item[],
  rankOf: (item: Item) => number,
): Task<Item[]> {
  const byRank = yield* groupInSteps(items, item => [rankOf(item)]);
  const sorted = yield* mapInSteps(
    Array.from(byRank.keys()).sort((a, b) => b - a),
    rank =>
      byRank.get(rank)!.sort((a, b) => (a.movie.id < b.movie.id ? -1 : 1)),
    5,
  );
  return sorted.flat();
}

/** Among equal stars, the better known ranks higher. */
const byStarsThenFame = ({ stars = 0, movie }: Watched) =>
  100 * stars + (movie.popularity ?? 0);

const byName = (a: Group, b: Group) => (a.name < b.name ? -1 : 1);
const largestFirst = (a: Group, b: Group) =>
  b.movies.length - a.movies.length || byName(a, b);

const everyMonthOf = (year: string, months: Group[]) =>
  range(1, 13)
    .map(month => `${year}-${String(month).padStart(2, '0')}`)
    .map(
      name => months.find(month => month.name === name) ?? groupOf(name, []),
    );

function* watchedIn(
  { ratings, diary }: Pick<Data, 'ratings' | 'diary'>,
  movies: MovieResolver,
  year: string | null,
): Task<Watched[]> {
  const watched = new Map<string, Watched>();
  function add(movieId: string, day?: string | null) {
    const one = watched.get(movieId) ?? {
      movie: movies.get(movieId),
      stars: ratings.get(movieId)?.stars,
      days: [],
    };
    watched.set(movieId, one);
    if (day) {
      one.days.push(day);
    }
  }
  yield* eachInSteps(year ? [] : listOf(ratings), ({ movieId }) =>
    add(movieId),
  );
  yield* eachInSteps(listOf(diary), ({ movieId, watchedOn }) => {
    if (!year || watchedOn?.startsWith(year)) {
      add(movieId, watchedOn);
    }
  });
  return listOf(watched);
}

function groupOf(name: string, movies: Watched[]): Group {
  const rated = movies.filter(({ stars }) => stars).length;
  return {
    name,
    movies,
    rated,
    mean: sumBy(movies, ({ stars }) => stars ?? 0) / rated,
  };
}

/** A mean of `n` ratings counts for n / (n + 2) of itself, so that a few weigh less than many. */
export const shrunk = (mean: number, n: number) => (mean * n) / (n + 2);

/** Those with two rated movies or more, by how far they lie above the owner's own mean. */
function favouritesAmong(groups: Group[], usual: number) {
  const lead = ({ mean, rated }: Group) => shrunk(mean - usual, rated);
  return groups
    .filter(({ rated, mean }) => rated >= 2 && mean >= usual)
    .sort((a, b) => lead(b) - lead(a) || largestFirst(a, b));
}
