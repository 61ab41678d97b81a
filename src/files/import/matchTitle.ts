/** What the matcher's answer means for a file's row. */
import { memoizeWeakTask, onceInSteps } from '../../lib/memoize';
import { hashOf } from '../../lib/random';
import { listOf, type Rows } from '../../lib/rows';
import { eachInSteps, type Task } from '../../lib/task';
import type { OwnData } from '../../model/data';
import type { Movie } from '../../model/movie';
import {
  createMatcher,
  type Doubt,
  type TitleMatch,
} from '../../movies/matcher/matcher';
import { titleAndYear } from '../../movies/movie';
import { idApartFromNamesakes, isImdbId } from '../../movies/movieId';
import { ownResolver } from '../../movies/resolver';
import { quoted } from '../fileError';
import type { FileRow } from './fileRow';
import { certain, doubtful, type Guess } from './match';
import { sentences } from '../../lib/text';

const REMARKS: Record<Doubt, (written: Movie) => string> = {
  namesakes: () => 'More than one movie has this title and year.',
  noYear: () => 'The file gives no year.',
  year: ({ year }) => `The file says ${year}.`,
  director: ({ director }) => `The file says it is by ${quoted(director)}.`,
  wording: ({ title }) => `The file says ${quoted(title)}.`,
  spelling: ({ title }) => `The file spells it ${quoted(title)}.`,
};

const GARBLED =
  'Some letters of the title could not be read. Try another text encoding.';

/** The row's own movie, under an id that is never joined to a namesake's. */
const apart = ({ movie, key }: FileRow): Movie =>
  isImdbId(movie.id)
    ? movie
    : {
        ...movie,
        id: idApartFromNamesakes(movie.id, hashOf(key).toString(36)),
      };

function guessOf(
  row: FileRow,
  { movies, confidence, doubt }: TitleMatch,
): Guess {
  const written = row.movie;
  const [likeliest] = movies;
  if (row.garbled) {
    return { movie: written, options: movies, doubt: GARBLED };
  }
  if (row.hasNamesake || doubt === 'namesakes' || doubt === 'director') {
    const remark = REMARKS[row.hasNamesake ? 'namesakes' : doubt!](written);
    const isToldByDirector =
      confidence === 'certain' && written.director && likeliest?.director;
    return isToldByDirector
      ? certain(likeliest)
      : doubtful(remark, movies, apart(row));
  }
  if (!likeliest) {
    return written.year === null && !isImdbId(written.id)
      ? doubtful(REMARKS.noYear(written), [], written)
      : certain(written);
  }
  if (!doubt) {
    return certain(likeliest);
  }
  // Letterboxd gives no year for a movie that is not out yet.
  const isUnreleased = written.year === null && row.key.includes('boxd.');
  return confidence === 'likely' && !isUnreleased
    ? {
        movie: likeliest,
        options: movies.concat(written),
        note: REMARKS[doubt](written),
      }
    : doubtful(
        sentences(
          doubt === 'noYear' && REMARKS.noYear(written),
          `It may be ${titleAndYear(likeliest)}.`,
        ),
        movies,
        written,
      );
}

/** Past this, a director's second movie of one title is as likely a remake. */
const MAX_YEARS_TO_REISSUE = 6;

/** The title and the director agree, though the years are far apart. */
function reissueOf(
  { year }: Movie,
  { movies, confidence }: TitleMatch,
): TitleMatch | null {
  const [first] = movies;
  if (confidence !== 'likely' || !first?.director) {
    return null;
  }
  const isNear =
    Math.abs(Number(first.year) - Number(year)) <= MAX_YEARS_TO_REISSUE;
  return { movies, confidence: isNear ? 'likely' : 'possible', doubt: 'year' };
}

/** A row whose IMDb id is unknown here can only be one of these. */
const withoutImdbIds = memoizeWeakTask(function* (
  movies: Rows<Movie>,
): Task<Rows<Movie>> {
  const kept = new Map<string, Movie>();
  yield* eachInSteps(
    listOf(movies),
    movie => isImdbId(movie.id) || kept.set(movie.id, movie),
  );
  return kept;
});

/** Finds a row's movie by its id, or else by its title. */
export function createGuesser(catalogue: Rows<Movie>, data: OwnData) {
  const known = ownResolver(catalogue, data);
  const amongAll = createMatcher(catalogue, data);
  const amongIdless = onceInSteps(function* () {
    const movies = yield* withoutImdbIds(data.movies);
    return createMatcher(yield* withoutImdbIds(catalogue), { ...data, movies });
  });

  return function* guess(row: FileRow): Task<Guess> {
    const { movie } = row;
    const hasId = isImdbId(movie.id);
    const identified = (hasId || row.hasFoyerId) && known.find(movie.id);
    if (identified || row.hasFoyerId) {
      return certain(identified || movie);
    }
    const matcher = hasId ? yield* amongIdless() : amongAll;
    const found = yield* matcher.match(movie);
    const isDirected =
      found.confidence === 'none' && !hasId && movie.director !== '';
    return guessOf(
      row,
      (isDirected &&
        reissueOf(movie, yield* matcher.match({ ...movie, year: null }))) ||
        found,
    );
  };
}
