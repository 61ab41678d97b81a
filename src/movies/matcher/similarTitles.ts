/** The ways in which a title can be near another, each as a look-up. */
import { onceInSteps } from '../../lib/memoize';
import { eachInSteps, type Task } from '../../lib/task';
import type { Movie } from '../../model/movie';
import { createMultimap } from '../multimap';
import { indexNames, namesOf, type Name, type TitleTest } from '../titleIndex';
import { areOneSlipApart, articleFirst, INSTALMENT, wordsKeys } from '../words';

const BETWEEN_PARTS = /(?: or)?: | [-–—] | \(/;
/** Often left off: a first film's number, and the year in Dracula 2000. */
const LAST_NUMBER = new RegExp(
  `[ ,:–—-]+(${INSTALMENT}\\.? (one|i|1)|i|1|\\d{4})$`,
  'i',
);
/** Rules most titles out cheaply. */
const MAY_HAVE_PARTS = /[-–—:(]| (One|I|1|\d{4})$/;

/** "Dr. Strangelove" and "How I Learned to Stop Worrying…". */
const partsOf = (title: string) =>
  title
    .split(BETWEEN_PARTS)
    .concat(title.replace(LAST_NUMBER, ''))
    .filter(part => part !== title)
    .map(articleFirst);

const NOT_ASCII = /[^ -~]|\?/;
const mayBeGarbled = (title: string) =>
  NOT_ASCII.test(title) && /[a-z]/i.test(title);

/** What is left however a title was garbled: "Amélie", "Am?lie" and "AmÃ©lie" agree. */
const asciiKey = (title: string) =>
  title.replace(/[^a-z0-9]+/gi, '').toLowerCase();

/** A slip leaves one end of a title as it was. */
const startOf = (key: string) => key.slice(0, 2);
const endOf = (key: string) => key.slice(-3);
const MIN_LETTERS_FOR_SLIP = 6;
const digitsOf = (key: string) => key.replace(/\D/g, '');

/** A title that is looked for, with its key from `wordsKeys`. */
export interface Sought {
  title: string;
  key: string;
}

/** Its indexes last only as long as it does. */
export function similarTitles(movies: Movie[], isInScript: TitleTest) {
  const names = onceInSteps(() => namesOf(movies, isInScript));

  const byWords = onceInSteps(function* () {
    return yield* indexNames(yield* names(), wordsKeys);
  });

  const byParts = onceInSteps(function* () {
    const parts: Name[] = [];
    yield* eachInSteps(yield* names(), ({ movie, title }) => {
      if (MAY_HAVE_PARTS.test(title)) {
        partsOf(title).forEach(part => parts.push({ movie, title: part }));
      }
    });
    return yield* indexNames(parts, wordsKeys);
  });

  const byAscii = onceInSteps(function* () {
    const accented: Name[] = [];
    yield* eachInSteps(
      yield* names(),
      name => mayBeGarbled(name.title) && accented.push(name),
    );
    return yield* indexNames(accented, titles => titles.map(asciiKey));
  });

  const keysByEnd = onceInSteps(function* () {
    const index = createMultimap<string>();
    yield* eachInSteps((yield* byWords()).keys(), key => {
      index.add(startOf(key), key);
      index.add(endOf(key), key);
    });
    return index;
  });

  return {
    *sameWords({ key }: Sought): Task<Movie[]> {
      return (yield* byWords()).get(key);
    },

    *longer({ key }: Sought): Task<Movie[]> {
      return (yield* byParts()).get(key);
    },

    *shorter({ title }: Sought): Task<Movie[]> {
      return MAY_HAVE_PARTS.test(title)
        ? wordsKeys(partsOf(title)).flatMap((yield* byWords()).get)
        : [];
    },

    *garbled({ title }: Sought): Task<Movie[]> {
      return mayBeGarbled(title) ? (yield* byAscii()).get(asciiKey(title)) : [];
    },

    /** Another number is another film, not a slip. */
    *misspelt({ key }: Sought): Task<Movie[]> {
      if (key.length < MIN_LETTERS_FOR_SLIP) {
        return [];
      }
      const near = yield* keysByEnd();
      return near
        .get(startOf(key))
        .concat(near.get(endOf(key)))
        .filter(
          other =>
            areOneSlipApart(other, key) && digitsOf(other) === digitsOf(key),
        )
        .flatMap((yield* byWords()).get);
    },
  };
}

export type Likeness = keyof ReturnType<typeof similarTitles>;
