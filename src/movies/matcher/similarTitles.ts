/** The ways in which a title can be near another, each as a look-up. */
import { once } from 'es-toolkit/function';
import { memoizeWeakTask } from '../../lib/memoize';
import { listOf, type Rows } from '../../lib/rows';
import { eachInSteps, groupInSteps, type Task } from '../../lib/task';
import type { Movie } from '../../model/movie';
import { areOneSlipApart, articleFirst, INSTALMENT, wordsKey } from '../words';

/** One of a movie's titles. */
interface Name {
  movie: Movie;
  title: string;
  key: string;
}

const BETWEEN_PARTS = /(?: or)?: | [-–—] | \(/;
/** Often left off: a first film's number, and the year in Dracula 2000. */
const LAST_NUMBER = new RegExp(
  `[ ,:–—-]+(${INSTALMENT}\\.? (one|i|1)|i|1|\\d{4})$`,
  'i',
);
/** Rules most titles out cheaply. */
const MAY_HAVE_PARTS = /[-–—:(]| (One|I|1|\d{4})$/;

/** The keys of "Dr. Strangelove" and of "How I Learned to Stop Worrying…". */
const partKeysOf = (title: string) =>
  MAY_HAVE_PARTS.test(title)
    ? title
        .split(BETWEEN_PARTS)
        .concat(title.replace(LAST_NUMBER, ''))
        .filter(part => part !== title)
        .map(part => wordsKey(articleFirst(part)))
    : [];

const MAY_BE_MANGLED = /[^ -~]|\?/;

/** What is left however a title was mangled: "Amélie", "Am?lie" and "AmÃ©lie" agree. */
const asciiKeysOf = (title: string) =>
  MAY_BE_MANGLED.test(title) && /[a-z]/i.test(title)
    ? [title.replace(/[^a-z0-9]/gi, '').toLowerCase()]
    : [];

/** A slip leaves one end of a title as it was. */
const endsOf = (key: string) => [`${key.slice(0, 2)}…`, `…${key.slice(-3)}`];
const MIN_LETTERS_FOR_SLIP = 6;
const digitsOf = (key: string) => key.replace(/\D/g, '');

const byWords = ({ key }: Name) => [key];
const byParts = ({ title }: Name) => partKeysOf(title);
const byAscii = ({ title }: Name) => asciiKeysOf(title);
const byEnds = ({ key }: Name) => endsOf(key);

/** Each index is built when first needed, and lasts only as long as the result. */
export function similarTitles(
  collections: Rows<Movie>[],
  titlesOf: (movie: Movie) => string[],
) {
  const movies = once(() => collections.flatMap(listOf));
  const namesOf = memoizeWeakTask(function* (all: Movie[]) {
    const names: Name[] = [];
    yield* eachInSteps(all, movie =>
      titlesOf(movie).forEach(title =>
        names.push({ movie, title, key: wordsKey(title) }),
      ),
    );
    return names;
  });
  const indexed = memoizeWeakTask(function* (by: (name: Name) => string[]) {
    return yield* groupInSteps(yield* namesOf(movies()), by);
  });

  function* lookUp(
    by: (name: Name) => string[],
    keys: string[],
    fits: (name: Name) => boolean = () => true,
  ): Task<Movie[]> {
    const index = keys.length > 0 ? yield* indexed(by) : undefined;
    return keys
      .flatMap(key => index?.get(key)?.filter(fits) ?? [])
      .map(name => name.movie);
  }

  return {
    sameWords: (title: string) => lookUp(byWords, [wordsKey(title)]),
    longer: (title: string) => lookUp(byParts, [wordsKey(title)]),
    shorter: (title: string) => lookUp(byWords, partKeysOf(title)),
    garbled: (title: string) => lookUp(byAscii, asciiKeysOf(title)),
    /** Another number is another film, not a slip. */
    misspelt(title: string) {
      const key = wordsKey(title);
      return lookUp(
        byEnds,
        key.length < MIN_LETTERS_FOR_SLIP ? [] : endsOf(key),
        name =>
          areOneSlipApart(name.key, key) &&
          digitsOf(name.key) === digitsOf(key),
      );
    },
  };
}

export type Likeness = keyof ReturnType<typeof similarTitles>;
