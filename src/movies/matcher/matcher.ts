/** Which movie a title means, and how sure that is. */
import { compact, zipWith } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { listOf, type Rows } from '../../lib/rows';
import type { Task } from '../../lib/task';
import type { Movie } from '../../model/movie';
import { directorsAgree } from '../credits';
import { theOneMeant } from '../joins';
import { deriveId, titleKey } from '../movieId';
import { ownResolver, type SavedMovies } from '../resolver';
import { byYear, namesakes, perScript, titlesOf } from '../titleIndex';
import { articleFirst, isArticle, wordsKeys, wordsOf } from '../words';
import { similarTitles, type Likeness, type Sought } from './similarTitles';

/** What a file or a form says of a movie. */
interface Written {
  title: string;
  year: number | null;
  director?: string;
  originalTitle?: string | null;
}

export type Doubt =
  'namesakes' | 'director' | 'noYear' | 'year' | 'wording' | 'spelling';

export interface TitleMatch {
  /** The likeliest first. */
  movies: Movie[];
  /** A likely movie may be taken if the owner is told. A possible one is only offered. */
  confidence: 'certain' | 'likely' | 'possible' | 'none';
  /** Why it is only likely or possible. */
  doubt?: Doubt;
}

const MAX_OFFERED = 8;

interface Tier {
  likeness: Likeness;
  doubt: Doubt;
  yearsApart: number;
  /** Whether the only movie found is likely, where no director confirms it. */
  suffices?(written: Written, movie: Movie): boolean;
}

/** One word is too little to go by: 2020 has both Father and The Father. */
const hasSeveralWords = ({ title }: Written) =>
  wordsOf(title).filter(word => !isArticle(word)).length > 1;

const isDistinct = (written: Written, movie: Movie) =>
  hasSeveralWords(written) ||
  titlesOf(movie).map(titleKey).includes(titleKey(written.title));

/** A release follows its premiere, as Casablanca's did in 1943. Whiplash 2013 is the short. */
const mayBeItsRelease = (written: Written, movie: Movie) =>
  Number(written.year) > (movie.year ?? Infinity)
    ? isDistinct(written, movie)
    : hasSeveralWords(written);

/** The first tier that finds anything answers. */
// prettier-ignore
const TIERS: Tier[] = [
  { likeness: 'sameWords', doubt: 'wording', yearsApart: 0, suffices: isDistinct },
  { likeness: 'longer', doubt: 'wording', yearsApart: 0, suffices: hasSeveralWords },
  { likeness: 'sameWords', doubt: 'year', yearsApart: 1, suffices: mayBeItsRelease },
  { likeness: 'garbled', doubt: 'spelling', yearsApart: 0 },
  // 2012 has both Tai Chi Zero and Tai Chi Hero.
  { likeness: 'misspelt', doubt: 'spelling', yearsApart: 0 },
  // "Steve Jobs: The Man in the Machine" is not Steve Jobs.
  { likeness: 'shorter', doubt: 'wording', yearsApart: 0 },
  { likeness: 'sameWords', doubt: 'year', yearsApart: 3 },
];

/** Another name, as in "City of God (Cidade de Deus)". */
const BRACKETED = / \((?!\d{4}\)).*\)$/;

function soughtFor(written: Written): Sought[] {
  const titles = titlesOf(written).map(title =>
    articleFirst(title.replace(BRACKETED, '')),
  );
  return zipWith(titles, wordsKeys(titles), (title, key) => ({ title, key }));
}

/** Matches against the catalogue and the owner's movies. A peer's word does not count. */
export function createMatcher(catalogue: Rows<Movie>, saved: SavedMovies) {
  const own = ownResolver(catalogue, saved);
  const all = once(() => [catalogue, saved.movies].map(listOf));
  const similar = perScript(isInScript =>
    memoize((movies: Movie[]) => similarTitles(movies, isInScript)),
  );

  /** A list for each year, so that only the years that are asked about get indexed. */
  function* moviesAround(year: number | null, yearsApart: number) {
    if (year === null) {
      return all();
    }
    const years = [...range(year - yearsApart, year + yearsApart + 1), null];
    return [yield* byYear(catalogue), yield* byYear(saved.movies)].flatMap(
      lists => compact(years.map(one => lists.get(one))),
    );
  }

  /** The movies of just that title and year, or that the owner said the name means. */
  function* named(written: Written): Task<Movie[]> {
    const { year } = written;
    let found: Movie[] = [];
    for (const title of titlesOf(written).map(articleFirst)) {
      found = found.concat(
        yield* namesakes(catalogue, title, year),
        yield* namesakes(saved.movies, title, year),
      );
    }
    return own.resolveAll(
      found.concat(own.find(deriveId(written.title, year)) ?? []),
    );
  }

  function* foundBy(
    { likeness, yearsApart }: Tier,
    sought: Sought,
    year: number | null,
  ): Task<Movie[]> {
    const among = similar(sought.title);
    let found: Movie[] = [];
    for (const movies of yield* moviesAround(year, yearsApart)) {
      found = found.concat(yield* among(movies)[likeness](sought));
    }
    return found;
  }

  function* match(written: Written): Task<TitleMatch> {
    const { year, director = '' } = written;
    const exact = year === null ? [] : yield* named(written);
    if (exact.length > 0) {
      return exactMatch(exact, written);
    }
    const titles = soughtFor(written);
    for (const tier of TIERS) {
      for (const sought of titles) {
        const near = yield* foundBy(tier, sought, year);
        if (near.length > 0) {
          const { title } = sought;
          return nearMatch(
            own.resolveAll(near),
            { title, year, director },
            tier,
          );
        }
      }
    }
    return { movies: [], confidence: 'none' };
  }

  return { match, named };
}

function exactMatch(
  movies: Movie[],
  { title, director = '' }: Written,
): TitleMatch {
  const meant = theOneMeant({ title, director }, movies);
  return meant
    ? { movies: [meant], confidence: 'certain' }
    : {
        movies,
        confidence: 'possible',
        doubt: movies.length > 1 ? 'namesakes' : 'director',
      };
}

function nearMatch(
  found: Movie[],
  written: Written & { director: string },
  { doubt, suffices }: Tier,
): TitleMatch {
  const agrees = (movie: Movie) => directorsAgree(movie, written);
  const movies = found.sort(
    (a, b) =>
      Number(agrees(b)) - Number(agrees(a)) ||
      (b.popularity ?? 0) - (a.popularity ?? 0),
  );
  const first = movies[0]!;
  const isLikely =
    movies.filter(agrees).length === 1 &&
    ((written.director !== '' && first.director !== '') ||
      suffices?.(written, first));
  return {
    movies: movies.slice(0, MAX_OFFERED),
    confidence: isLikely ? 'likely' : 'possible',
    doubt: written.year === null ? 'noYear' : doubt,
  };
}
