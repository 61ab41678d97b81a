import { windowed } from 'es-toolkit/array';
import { rowsBy } from '../../../src/lib/rows';
import { recommend } from '../../../src/recommend/recommend';
import {
  film,
  filmsOf,
  finish,
  gave,
  LABELS,
  listFor,
  sourcesOf,
  titles,
} from './club';

const rated = filmsOf('Rated', 5, LABELS);
const own = gave(rated, 5);
const usual = filmsOf('Drama', 60, LABELS);
const FAMOUS = { ...LABELS, popularity: 9, acclaim: 9 };

const phoneWith = (movies, more = {}) =>
  sourcesOf({ own, catalogue: [...rated, ...usual, ...movies], ...more });
const forYou = (sources, filter) =>
  listFor(sources, 'forYou', 'safeBets', filter);
const hasRun = (list, length, movies) =>
  windowed(list.slice(0, 20), length).some(run =>
    run.every(({ movie }) => movies.includes(movie)),
  );

test('five equal ratings and no peers give stars, past the first 20', () => {
  const list = forYou(phoneWith([]));
  expect(list).toHaveLength(60);
  expect(list.every(({ score }) => score > 3.5 && score < 5)).toBe(true);
});

test('a sequel waits for its unseen first part, and a series makes no run', () => {
  const first = film('Tide', { ...LABELS, popularity: 6, year: 1999 });
  const sequels = [2, 3].map(part => film(`Tide ${part}`, FAMOUS));
  const list = forYou(phoneWith([first, ...sequels]));
  expect(titles(list).filter(title => /^Tide/.test(title))).toEqual([
    'Tide',
    'Tide 2',
    'Tide 3',
  ]);
  expect(hasRun(list, 2, [first, ...sequels])).toBe(false);
});

test('neither a director nor a peer makes a run', () => {
  const hers = filmsOf('War', 20, { ...FAMOUS, director: 'Ro Vance' });
  expect(hasRun(forYou(phoneWith(hers)), 3, hers)).toBe(false);

  const adas = filmsOf('War', 20, FAMOUS);
  const list = forYou(
    phoneWith(adas, { peers: { Ada: gave([...rated, ...adas], 5) } }),
  );
  expect(hasRun(list, 3, adas)).toBe(true);
  expect(hasRun(list, 4, adas)).toBe(false);
});

test.each(['forYou', 'content'])(
  '%s lists four of a long watchlist in 20',
  algorithm => {
    const saved = filmsOf('Drama', 300, FAMOUS);
    const sources = {
      ...phoneWith(saved, { own: gave(rated, [5, 4, 3, 2, 1]) }),
      watchlist: rowsBy(saved, 'id'),
    };
    const page = listFor(sources, algorithm).slice(0, 20);
    expect(page).toHaveLength(20);
    expect(page.filter(({ movie }) => saved.includes(movie))).toHaveLength(4);
  },
);

test.each([
  ['a short', { runtime: 12 }],
  ['a special', { audiences: ['standup'] }],
  ['a mini-series', { runtime: 400 }],
])('%s reaches only someone who liked one', (_, facts) => {
  const [seen, other] = filmsOf('Odd', 2, { ...FAMOUS, ...facts });
  const after = stars =>
    titles(
      forYou(
        phoneWith([seen, other], { own: [...own, ...gave([seen], stars)] }),
      ),
    );
  expect(after(2)).not.toContain(other.title);
  expect(after(5)).toContain(other.title);
});

test('a movie that is only announced waits until somebody has seen it', () => {
  const soon = film('Soon', { ...FAMOUS, runtime: undefined });
  expect(titles(forYou(phoneWith([soon])))).not.toContain('Soon');
  const peers = { Ada: gave([soon], 5) };
  expect(titles(forYou(phoneWith([soon], { peers })))).toContain('Soon');
});

test.each([
  [{ genre: 'Western' }, { genres: ['Western'] }],
  [{ mood: 'cozy' }, { tags: ['cozy'] }],
  [{ length: 'under90' }, { runtime: 89 }],
  [{ length: 'over120' }, { runtime: 120 }],
  [{ language: 'ta' }, { language: 'ta' }],
  [{ language: 'notEnglish' }, { language: 'fr' }],
  [{ decade: '1950' }, { year: 1959 }],
])('the filter %j applies before the list is cut', (filter, facts) => {
  const obscure = film('Obscure', { ...LABELS, popularity: 0.25, ...facts });
  const sources = phoneWith([
    ...filmsOf('War', 200, FAMOUS),
    film('Bare'),
    obscure,
  ]);
  expect(titles(forYou(sources, filter))).toEqual(['Obscure']);
});

test('what people you met loved is shown, however little known', () => {
  const [loved, fine] = filmsOf('Home', 2);
  const sources = phoneWith([], {
    peers: { Ada: gave([loved, fine, rated[0]], [5, 3.5, 5]) },
  });
  const { lovedIds } = finish(
    recommend(sources, { algorithm: 'forYou', candidates: 'safeBets' }),
  );
  expect(lovedIds).toEqual([loved.id]);
});
