import { film, filmsOf, gave, LABELS, listFor, sourcesOf } from './club';

const common = filmsOf('War', 9);
const STARS = [5, 5, 4, 4, 3, 2, 2, 1, 1];
const own = gave(common, STARS);
const target = film('Target');
const stranger = stars => gave([target], stars);
const peer = (theirs, stars) => [...gave(common, theirs), ...stranger(stars)];

const reasonFor = (club, algorithm = 'forYou') =>
  listFor(sourcesOf({ own, ...club }), algorithm, 'longShots').find(
    ({ title }) => title === 'Target',
  ).reason;

test.each([
  ['Ada gave it 5 and Bo 4.5', { Ada: stranger(5), Bo: stranger(4.5) }],
  ['Ada gave it 5, but Bo only 2', { Ada: stranger(5), Bo: stranger(2) }],
  ['Ada gave it 5, and you rate alike', { Ada: peer(STARS, 5) }],
  ['Ada gave it 5', { Ada: peer([4, 2, 5, 1, 3, 4, 2, 4, 1], 5) }],
  ['Ada gave it 0.5', { Ada: stranger(0.5) }],
  [
    'Ada and Bo both gave it 5, and 1 more loved it',
    { Ada: stranger(5), Bo: stranger(5), Cy: stranger(4) },
  ],
])('factorization says only what peers gave: %s', (reason, peers) => {
  expect(reasonFor({ peers }, 'mf')).toEqual(reason);
});

test('CF names only its neighbours', () => {
  const peers = { Ada: peer(STARS, 4), Bo: stranger(5) };
  expect(reasonFor({ peers }, 'ucf')).toBe('Ada gave it 4, and you rate alike');
});

test.each([
  [
    'Slow and bittersweet, like Tide',
    { tags: ['bittersweet'], axes: '55155555' },
  ],
  [
    'An eerie documentary about the sea, like Tide',
    { tags: ['eerie', 'sea'], genres: ['Documentary'] },
  ],
  [
    'By Ro Vance, like Tide, which you gave 5',
    { director: 'Al Vance, Ro Vance' },
    { director: 'Ro Vance' },
  ],
  [
    'A wry story about grief, since you liked Tide',
    {},
    { tags: ['wry', 'grief'] },
  ],
])('%s', (reason, liked, suggested = liked) => {
  const catalogue = [
    film('Tide', { ...LABELS, ...liked }),
    film('Target', { ...LABELS, ...suggested }),
  ];
  expect(
    reasonFor({ catalogue, own: [...own, ...gave([catalogue[0]], 5)] }),
  ).toBe(reason);
});
