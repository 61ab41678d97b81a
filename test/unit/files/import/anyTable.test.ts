import { chosenOption } from '../../../../src/files/import/question';
import { asked, csv, open, read, zipOf } from './reading';

async function lists(...given) {
  const { ratings, watchlist, diary, skipped } = await read(...given);
  return [
    ...ratings.map(({ title, stars }) => `${title} ${stars}`),
    ...watchlist.map(({ title }) => `${title} planned`),
    ...diary.map(
      ({ title, watchedOn, note }) => `${title} ${watchedOn ?? note}`,
    ),
    ...skipped.map(
      ({ title, reason }) =>
        `${title} ${/marked as seen/.test(reason) ? 'seen' : 'left out'}`,
    ),
  ];
}

test.each([
  [
    'Yamtrack',
    csv(
      'media_id,source,media_type,title,season_number,score,status,notes,start_date,end_date',
      '1,tmdb,movie,Heat,,4.0,Completed,,,2024-03-25 10:00:00+00:00',
      '2,tmdb,movie,Jaws,,,Planning,,,',
      '3,tmdb,movie,Up,,,Dropped,,,2024-03-26',
      '4,hardcover,book,Alien,,5,Completed,,,',
    ),
    [
      'Heat 2',
      'Jaws planned',
      'Heat 2024-03-25',
      'Up left out',
      'Alien left out',
    ],
  ],
  [
    'iCheckMovies',
    csv(
      'position,title,year,checkedcount,imdburl,checked,favorite,watchlist',
      '1,Heat,1995,9,http://www.imdb.com/title/tt0113277/,yes,no,no',
      '2,Jaws,1975,8,http://www.imdb.com/title/tt0073195/,no,no,yes',
      '3,Alien,1979,7,http://www.imdb.com/title/tt0078748/,no,no,no',
    ),
    ['Jaws planned', 'Alien left out', 'Heat seen'],
  ],
  [
    'Filmweb',
    csv(
      'user_rating,global_rating,original_title,pl_title,year,title_type',
      '5,8.1,Heat,Gorączka,1995,movie',
      '4,8.0,Fargo,Fargo,2014,tv_show',
    ),
    ['Heat 2.5', 'Fargo left out'],
  ],
  [
    'a JSON list with the movie inside each record',
    JSON.stringify([
      {
        content: {
          title: 'Heat',
          type: 'movie',
          release_date: '1995-12-15',
          status: 'Released',
        },
        status: 'FINISHED',
        rating: 9,
        thoughts: 'Long',
      },
      {
        content: { title: 'Jaws', type: 'movie', release_date: '1975-06-20' },
        status: 'PLANNED',
        rating: 0,
      },
      {
        content: { title: 'Fargo', type: 'tv' },
        status: 'FINISHED',
        rating: 8,
      },
    ]),
    ['Heat 4.5', 'Jaws planned', 'Heat Long', 'Fargo left out'],
  ],
  [
    'JSON with a list for each kind',
    JSON.stringify({
      shows: [{ status: 'completed', show: { title: 'Fargo' } }, {}, {}],
      movies: [
        { status: 'plantowatch', movie: { title: 'Jaws', year: 1975 } },
        {
          status: 'completed',
          user_rating: 8,
          movie: { title: 'Hiti', ids: { imdb: 'tt0113277' } },
        },
      ],
    }),
    ['Heat 4', 'Jaws planned'],
  ],
  [
    'a sheet with its own words',
    csv(
      'Film,Year,Status',
      'Heat,1995,Watched',
      'Jaws,1975,Not watched',
      'Up,2009,Want to see',
    ),
    ['Jaws planned', 'Up planned', 'Heat seen'],
  ],
  [
    'a sheet with its own headings',
    csv(
      'Title,Shelf,Medium,Finished on',
      'Heat,completed,Film,2024-03-25',
      'Jaws,plan to watch,Film,',
      'Fargo,completed,TV series,2024-03-26',
    ),
    ['Jaws planned', 'Heat 2024-03-25', 'Fargo left out', 'Heat seen'],
  ],
  [
    'a club’s programme',
    csv('Film,Screening date', 'Heat,2024-03-25', 'Jaws,2099-01-01'),
    ['Jaws planned', 'Heat 2024-03-25', 'Heat seen'],
  ],
  [
    'a sheet with odd words, and a last column with no heading',
    csv(
      'Title,Rating,Status,Seen,Watched on,',
      'Heat,4,On DVD,,2024-03-25,lent to Bo',
      'Jaws,,,maybe,,',
    ),
    ['Heat 4', 'Heat 2024-03-25', 'Jaws left out'],
  ],
])('status and type are read for each row of %s', async (_, file, expected) => {
  expect(await lists(file)).toEqual(expected);
});

test('a streaming history gives viewings, and no episodes', async () => {
  const history = csv(
    'Title,Date',
    'Heat,3/25/24',
    'Fargo: Season 1: Buridan,3/26/24',
  );
  expect(await lists(history, { name: 'NetflixViewingHistory.csv' })).toEqual([
    'Heat 2024-03-25',
    'Fargo: Season 1: Buridan left out',
    'Heat seen',
  ]);
});

test('unknown statuses are asked about, whatever the file is called', async () => {
  const file = csv(
    'Title,Year,Status',
    'Heat,1995,Nähty',
    'Jaws,1975,Listalla',
    'Up,2009,Kesken',
  );
  const name = 'watched.csv';
  expect(await asked(file, { name })).toEqual([
    'planned',
    '“Nähty”',
    '“Listalla”',
    '“Kesken”',
    'None',
  ]);
  expect(
    await lists(file, {
      name,
      answers: { planned: 'Listalla', seen: 'Nähty' },
    }),
  ).toEqual(['Jaws planned', 'Up left out', 'Heat seen']);
});

test.each([
  ['unknown headings', ['Elokuva;Vuosi;Laji;Arvosana'], '“Elokuva”'],
  [
    'a title above them',
    ['Movies', 'Elokuva;Vuosi;Laji;Arvosana'],
    '“Elokuva”',
  ],
  ['no headings', [], 'Column 1'],
])(
  'a table with %s is asked about, and loses no row',
  async (_, top, label) => {
    const file = csv(...top, 'Heat;1995;movie;4,5', 'Up;2009;movie;3');
    expect((await asked(file)).slice(0, 2)).toEqual(['title', label]);
    expect(await lists(file, { answers: { title: '1', column: '4' } })).toEqual(
      ['Heat 4.5', 'Up 3'],
    );
  },
);

test('in a bare list of titles, a comma is part of the title', async () => {
  const file = csv('Heat (1995)', 'Up (2009)', 'I, Moth (2004)');
  expect(
    await lists(file, { name: 'to watch.txt', answers: { title: '1' } }),
  ).toEqual(['Heat planned', 'Up planned', 'I, Moth planned']);
});

describe('how a file was read', () => {
  const file = Buffer.from(
    csv(
      'Club picks',
      'Title,Aka,Year,Rating,Bo,Date,Shelf',
      'Amélie,Heat,,4,2,13/02/2024,',
      'Up,Jaws,,,,01/02/2024,to watch',
    ),
    'latin1',
  );
  const shown = answers =>
    Object.fromEntries(
      open(file, { answers }).file.settings.map(setting => {
        const { label, sample } = chosenOption(setting);
        return [setting.topic, sample ? `${label}: ${sample}` : label];
      }),
    );

  test('is shown with the file’s own values', () => {
    expect(shown({})).toMatchObject({
      headings: 'Row 2: Title · Aka · Year',
      column: '“Rating”: 4',
      scale: 'Out of 5: 4 is 4 stars',
      dates: 'Day first: 01/02/2024 is 1 Feb 2024',
      status: '“Shelf”: to watch',
      encoding: 'Unicode (UTF-8): Am\ufffdlie',
    });
    expect(
      shown({ encoding: 'windows-1252', dates: 'month-first' }),
    ).toMatchObject({
      dates: 'Month first: 01/02/2024 is 2 Jan 2024',
      encoding: 'Western (Windows): Amélie',
    });
  });

  test('can be changed', async () => {
    const answers = { title: '2', column: '5', scale: '10', status: 'none' };
    expect(await lists(file, { answers })).toEqual(['Heat 1', 'Jaws left out']);
  });

  test.each(['headings', 'title', 'scale', 'dates', 'list'])(
    'an impossible %s is asked again',
    async topic => {
      expect((await asked(file, { answers: { [topic]: '77' } }))[0]).toBe(
        topic,
      );
    },
  );
});

test('in a zip of several tables, an answer reaches only the one that asked', async () => {
  const zip = zipOf({
    'club.csv': csv('Film,Ana,Bo', 'Heat,4,2'),
    'mine.csv': csv('Title,Rating,Year', 'Up,3,2009'),
  });
  await expect(read(zip)).rejects.toThrow('In “club.csv”: Which column');
  expect(await lists(zip, { answers: { column: '3' } })).toEqual([
    'Heat 2',
    'Up 3',
  ]);
});
