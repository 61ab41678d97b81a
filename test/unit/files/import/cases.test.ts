/** Files of the kinds that other trackers' users reported, against the whole catalogue. */
import { rowsBy } from '../../../../src/lib/rows';
import { createBundledSource } from '../../../../src/movies/catalogue/bundledSource';
import { asked, csv, fixture, read } from './reading';

let catalogue;
beforeAll(async () => {
  catalogue = rowsBy(await createBundledSource().all(), 'id');
});

const file = name => fixture(`cases/${name}.csv`, null);

async function outcome(content, answers?) {
  const { ratings, watchlist, diary, review } = await read(content, {
    catalogue,
    answers,
  });
  const rated = ratings.map(({ movieId }) => movieId);
  expect(
    [...ratings, ...watchlist, ...diary].filter(
      ({ movieId }) => !catalogue.has(movieId),
    ),
  ).toEqual([]);
  return [
    ...ratings.map(({ title, year, stars, ratedOn }) =>
      [title, year, stars, ratedOn ?? []].flat().join(' '),
    ),
    ...watchlist.map(({ title }) => `to watch: ${title}`),
    ...diary
      .filter(({ movieId }) => !rated.includes(movieId))
      .map(({ title, watchedOn }) => `seen: ${title} ${watchedOn}`),
    ...review.map(({ title, reason }) => `${title}? ${reason}`),
  ];
}

test.each([
  [
    'simkl',
    {},
    [
      'Heat 1995 4.5 2023-03-14',
      'Jaws 1975 3.5 2023-04-15',
      'to watch: Vertigo',
      'seen: Alien 2023-05-16',
    ],
  ],
  [
    'tmdb-nameless',
    { list: 'watchlist' },
    ['to watch: Vertigo', 'to watch: Alien', 'to watch: Jaws'],
  ],
  [
    'criticker',
    {},
    [
      'Heat 1995 4.5 2019-03-14',
      'Arrival 2016 3.5 2019-04-05',
      'Gravity 2013 2 2019-05-16',
    ],
  ],
  [
    'movary-history',
    {},
    [
      'seen: Heat 2023-03-14',
      'seen: Heat 2021-01-02',
      'seen: Star Wars: Episode IV - A New Hope 2023-04-15',
    ],
  ],
  [
    'douban',
    { title: '1', column: '6' },
    [
      'Crouching Tiger, Hidden Dragon 2000 5 2022-02-13',
      'Kung Fu Hustle 2004 4 2022-03-14',
      'In the Mood for Love 2000 3 2022-04-15',
    ],
  ],
  [
    'other-names',
    {},
    [
      'Crouching Tiger, Hidden Dragon 2000 4',
      'Parasite 2019 5',
      'Stalker 1979 4.5',
      'Moana 2016 3',
      'Zootopia 2016 3.5',
    ],
  ],
  [
    'late-years',
    {},
    [
      'Nomadland 2020 4',
      'Paranormal Activity 2007 3',
      "You're Next 2011 3.5",
      'Hamilton 2020 5',
    ],
  ],
  ['title-row', {}, ['Alien 1979 4', 'Jaws 1975 3.5']],
  [
    'scale-in-title',
    {},
    ['Cats 2019 1', 'The Room 2003 2.5', 'Batman & Robin 1997 2'],
  ],
  ['short-last-row', {}, ['Heat 1995 4', 'Fargo 1996 5']],
  [
    'windows-1252',
    { encoding: 'windows-1252' },
    ['Amélie 2001 4.5', 'The White Ribbon 2009 4'],
  ],
])('%s', async (name, answers, expected) => {
  expect(await outcome(file(name), answers)).toEqual(expected);
});

test('those that need an answer ask for it', async () => {
  expect((await asked(file('tmdb-nameless')))[0]).toBe('list');
  expect(await asked(file('douban'))).toEqual(['title', '“标题”', '“简介”']);
  expect(await asked(file('douban'), { answers: { title: '1' } })).toEqual([
    'column',
    '“豆瓣评分”',
    '“我的评分”',
    'None',
  ]);
});

test.each([
  ['Mission: Impossible – Dead Reckoning,2023', /Dead Reckoning.* 2023/],
  ['Pulp Fiction,1996', /Pulp Fiction \(?1994/],
  ['Shawshank Redemtion,1994', /The Shawshank Redemption/],
  ['Matrix,', /The Matrix \(?1999/],
  ['Shawshank Redemption,', /The Shawshank Redemption/],
  ['Rocky 2,', /Rocky II/],
  [
    'Borat: Cultural Learnings of America for Make Benefit Glorious Nation of Kazakhstan,2006',
    /Borat.* \(?2006/,
  ],
  ['F1,2025', /F1.* \(?2025/],
  ['Spiral: From the Book of Saw,2021', /Spiral.* \(?2021/],
])(
  '%s is matched or asked about, and never a second copy',
  async (row, movie) => {
    expect(await outcome(csv('Title,Year,Rating', `${row},4`))).toEqual([
      expect.stringMatching(movie),
    ]);
  },
);
