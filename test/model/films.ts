/** A small world in which names collide. A film is known by its key here. */
import { partialMovie } from '../../src/movies/movie';
import { fixedSource } from '../stand-ins/movies';

/** `editions` holds what the small and the large catalogue say differently, or null. */
const film = (title, year, director, more = {}) => ({
  facts: {
    title,
    year,
    director,
    // Directors are not sent, so a genre tells namesakes apart on a peer's phone.
    genres: more.namesakeOf ? ['Western'] : [],
  },
  editions: [null, null],
  ...more,
});

export const FAMILIES = [
  {
    Heat: film('Heat', 1995, 'Mann', { id: 'tt0113277', editions: [{}, {}] }),
    Haet: film('Haet', 1995, 'Mann', { isTypo: true }),
    'the other Heat': film('Heat', 1995, 'Okafor', { namesakeOf: 'Heat' }),
  },
  {
    'Salt Road': film('Salt Road', 2015, 'Lindqvist'),
    'Salt Road 2': film('Salt Road 2', 2018, 'Lindqvist'),
    'Home Film': film('Home Film', 2001, 'Duarte', { id: 'tt9000001' }),
  },
  {
    Abel: film('Abel', 1986, 'Warmerdam', {
      id: 'tt0090579',
      editions: [null, {}],
    }),
    'the other Abel': film('Abel', 1986, 'Okafor', { namesakeOf: 'Abel' }),
  },
  {
    'The Grinch': film('The Grinch', 2018, 'Mosier', {
      id: 'tt2709692',
      editions: [{ id: 'thegrinch-2018' }, {}],
    }),
    Fargo: film('Fargo', 1996, 'Coen', {
      id: 'tt0116282',
      editions: [{ title: 'Frago' }, {}],
    }),
  },
  {
    Jaws: film('Jaws', 1975, 'Spielberg', {
      id: 'tt0073195',
      editions: [null, { otherTitles: ['Der weisse Hai'] }],
    }),
    'Der weisse Hai': film('Der weisse Hai', 1975, 'Spielberg', {
      otherTitleOf: 'Jaws',
    }),
  },
];

export const FILMS = Object.assign({}, ...FAMILIES);
export const [SMALL, LARGE] = [0, 1];

export function listing(key, edition) {
  const { id, facts, editions } = FILMS[key];
  return (
    editions[edition] && {
      ...partialMovie({ id, ...facts, fetchedAt: 0 }),
      ...editions[edition],
    }
  );
}

export const catalogue = edition =>
  fixedSource(Object.keys(FILMS).flatMap(key => listing(key, edition) ?? []));

/** The large catalogue knows that two titles are one film. */
export const inEdition = (key, edition) =>
  (edition === LARGE && FILMS[key].otherTitleOf) || key;

/** The film that someone would take this movie for. It never looks at the id. */
export const filmOf = ({ title, year, director, genres }) =>
  Object.keys(FILMS).findLast(key => {
    const { facts, editions, namesakeOf } = FILMS[key];
    return (
      [facts.title, editions[SMALL]?.title].includes(title) &&
      facts.year === year &&
      (!namesakeOf ||
        (director ? director === facts.director : genres.includes('Western')))
    );
  }) ?? `the unknown movie "${title}"`;

export const namesakeOf = key =>
  FILMS[key].namesakeOf ??
  Object.keys(FILMS).find(other => FILMS[other].namesakeOf === key);
