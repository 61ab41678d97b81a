import { mapKeys, mapValues } from 'es-toolkit/object';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { films } from '../../../stand-ins/movies';
import { csv, fixture, read } from './reading';

const matrix = { movieId: films.matrix.id, title: 'The Matrix', year: 1999 };
const alien = { movieId: films.alien.id, title: 'Alien', year: 1979 };
const titles = rows => rows.map(({ title }) => title);

describe('Letterboxd', () => {
  const LIST = 'Date,Name,Year,Letterboxd URI';
  const account = {
    'profile.csv': csv('Date Joined,Username,Name', '2019-01-01,ana,Ana'),
    'watched.csv': csv(
      LIST,
      '2019-03-14,The Matrix,1999,https://boxd.it/aA01',
      '2019-03-14,Jaws,1975,https://boxd.it/aA09',
    ),
    'ratings.csv': fixture('letterboxd-ratings.csv'),
    'diary.csv': fixture('letterboxd-diary.csv'),
    'watchlist.csv': csv(LIST, '2020-01-01,Alien,1979,https://boxd.it/aA10'),
    'deleted/ratings.csv': csv(`${LIST},Rating`, '2020-01-01,Up,2009,,1'),
    'likes/films.csv': csv(LIST, '2020-01-01,Up,2009,https://boxd.it/aA11'),
    'lists/watchlist.csv': csv('Position,Name,Year', '1,Fargo,1996'),
  };

  /** As the site writes it: each entry's size follows its data. */
  function streamedZip(files) {
    const parts = [];
    const zip = new Zip((_, part) => parts.push(part));
    Object.entries(files).forEach(([name, text]) => {
      const entry = new ZipDeflate(name);
      zip.add(entry);
      entry.push(strToU8(text.replace(/\n/g, '\r\n')), true);
    });
    zip.end();
    return Buffer.concat(parts);
  }

  test('stars are taken as they are, and titles stay text', async () => {
    const { ratings } = await read(fixture('letterboxd-ratings.csv'));
    expect(ratings[0]).toEqual({
      ...matrix,
      stars: 4.5,
      ratedOn: '2019-03-14',
    });
    expect(ratings.map(({ stars }) => stars)).toEqual([4.5, 5, 0.5, 3, 3.5]);
    expect(ratings[4]).toMatchObject({ movieId: '89-2017', title: '89' });
  });

  test('the zip gives ratings, watchlist and seen movies, and nothing from its other folders', async () => {
    const { ratings, ...rest } = await read(streamedZip(account));
    expect(ratings).toEqual((await read(account['ratings.csv'])).ratings);
    expect(rest).toMatchObject({
      watchlist: [alien],
      diary: [{ title: 'Heat' }, { title: 'Heat' }, { title: 'Jaws' }],
      review: [],
      skipped: [
        { title: 'Heat' },
        { title: 'Jaws', reason: expect.stringContaining('seen') },
      ],
    });
  });

  test('a zip that a Mac made again from the folder reads the same', async () => {
    const files = {
      ...mapKeys(account, (_, name) => `letterboxd-ana/${name}`),
      '__MACOSX/letterboxd-ana/._ratings.csv': '\0\x05\x16\x07',
      'letterboxd-ana/.DS_Store': '\0',
    };
    const zip = zipSync(mapValues(files, text => strToU8(text)));
    expect(await read(zip)).toEqual(await read(streamedZip(account)));
  });

  test('a diary gives the rating of the latest viewing, and every viewing', async () => {
    const { ratings, diary, skipped } = await read(
      fixture('letterboxd-diary.csv'),
    );
    expect(ratings).toMatchObject([
      { title: 'Heat', stars: 4.5, ratedOn: '2024-02-17' },
    ]);
    expect(diary).toMatchObject([
      {
        watchedOn: '2024-02-17',
        note: 'Better the second time.\n\n"The diner", again.',
      },
      { watchedOn: '2016-05-01', note: '' },
      { title: 'Jaws', watchedOn: '2020-08-23' },
    ]);
    expect(skipped).toEqual([
      { title: 'Jaws', reason: expect.stringContaining('seen') },
    ]);
  });

  test('a list without ratings is told by its name, or else the owner is asked', async () => {
    const list = account['watchlist.csv'];
    expect((await read(list, { name: 'WATCHLIST (1).csv' })).watchlist).toEqual(
      [alien],
    );
    expect(titles((await read(list, { name: 'watched.csv' })).skipped)).toEqual(
      ['Alien'],
    );
    await expect(read(list)).rejects.toMatchObject({ topic: 'list' });
  });

  test('a custom list is read from its second header', async () => {
    const list = csv(
      'Letterboxd list export v7',
      'Date,Name,Tags,URL,Description',
      '2020-01-01,Club picks,,https://boxd.it/l1,',
      '',
      'Position,Name,Year,URL,Description',
      '1,Alien,1979,https://boxd.it/tt12,',
    );
    expect(await read(list, { answers: { list: 'watchlist' } })).toMatchObject({
      watchlist: [alien],
      skipped: [],
    });
  });
});

describe('IMDb', () => {
  const current = fixture('imdb-2024-ratings.csv');
  const late2017 = csv(
    'Const,Your Rating,Date Added,Title,Title Type,Directors,IMDb Rating,Runtime (mins),Year,Genres,Num Votes',
    'tt0133093,9,2014-11-07,The Matrix,movie,,8.1,136,1999,Action,1000',
    'tt99000001,1,2014-03-16,Tin Orbit,short,,6.0,12,2011,Sci-Fi,40',
    'tt99000002,8,2014-03-16,Harbour Lights,tvMiniSeries,,7.0,300,2009,Drama,90',
  );

  test.each([
    ['2014', fixture('imdb-2014-ratings.csv')],
    [
      '2014, with a note under the rows',
      `${fixture('imdb-2014-ratings.csv')}\`\`\`\n`,
    ],
    ['late 2017', late2017],
    ['2024', current],
  ])('ratings from %s are halved and matched by id', async (_, file) => {
    expect(await read(file)).toEqual({
      ratings: [
        { ...matrix, stars: 4.5, ratedOn: '2014-11-07' },
        {
          movieId: 'tt99000001',
          title: 'Tin Orbit',
          year: 2011,
          stars: 0.5,
          ratedOn: '2014-03-16',
        },
      ],
      watchlist: [],
      diary: [],
      review: [],
      skipped: [{ title: 'Harbour Lights', reason: 'A series, not a movie.' }],
    });
  });

  test('a watchlist keeps the ratings it carries, and 5 means two and a half stars', async () => {
    expect(await read(fixture('imdb-2020-list.csv'))).toMatchObject({
      ratings: [{ ...alien, stars: 2.5, ratedOn: '2019-10-31' }],
      watchlist: [alien, { movieId: 'tt99000003', year: null }],
      skipped: [{ title: 'Moth Rally', reason: 'A game, not a movie.' }],
    });
  });

  test.each([
    [
      'ratings',
      'Film,movie,Movie,Feature Film,Documentary,Short Film,tvMovie,Video,TV Special,Corto,Speciale TV,Spielfilm,Téléfilm,Película',
    ],
    [
      'skipped',
      'TV Series,tvEpisode,Mini-Series,Video Game,Podcast Episode,Serie TV,Mini serie TV,Episodio TV,Videogioco,Fernsehserie,Épisode télévisé,Jeu vidéo',
    ],
    ['review', 'Hologram,映画'],
  ])('types that go to %s: %s', async (place, list) => {
    const types = list.split(',');
    const rows = types.map((type, at) => `tt9900010${at},8,${type},${type}`);
    const report = await read(
      csv('Const,Your Rating,Title,Title Type', ...rows),
    );
    expect(titles(report[place])).toEqual(types);
  });

  test('in a single-byte file, a damaged title is reviewed unless its id is known', async () => {
    const file = csv(
      'Const,Your Rating,Title,Year',
      'tt0211915,10,Amélie,2001',
      'tt99000006,7,Été salé,1988',
    );
    expect(await read(Buffer.from(file, 'latin1'))).toMatchObject({
      ratings: [{ title: 'Amélie', stars: 5 }],
      review: [
        { stars: 3.5, reason: expect.stringContaining('could not be read') },
      ],
    });
  });
});

test('MovieLens ids are found even after a spreadsheet dropped their zeros', async () => {
  const file = fixture('movielens-ratings.csv');
  const { ratings } = await read(file.replace(/,0+/g, ','));
  expect(ratings).toEqual([
    { ...matrix, stars: 4.5, ratedOn: null },
    { ...alien, stars: 5, ratedOn: null },
    {
      movieId: 'tt99000005',
      title: '(300) Nights, Alone',
      year: 2009,
      stars: 2,
      ratedOn: null,
    },
  ]);
  expect((await read(file)).ratings).toEqual(ratings);
});

describe('Trakt', () => {
  const movie = { title: 'Alien', year: null, ids: { imdb: films.alien.id } };

  test('ratings are halved, and a day written as midnight stays that day', async () => {
    expect(await read(fixture('trakt-ratings.json'))).toMatchObject({
      ratings: [
        { ...matrix, stars: 4.5, ratedOn: '2024-05-14' },
        { movieId: 'tinorbit-2011', stars: 2, ratedOn: '2021-02-03' },
      ],
      skipped: [
        {
          title: 'Harbour Lights: Low Tide',
          reason: 'An episode, not a movie.',
        },
      ],
    });
  });

  test('the zip gives ratings, watchlist and seen movies', async () => {
    const json = value => strToU8(JSON.stringify(value));
    const report = await read(
      zipSync({
        'ratings/ratings-movies.json': strToU8(fixture('trakt-ratings.json')),
        'ratings/ratings-seasons.json': json([]),
        'lists/watchlist.json': json([
          { listed_at: '2020-01-01T00:00:00Z', movie },
          null,
        ]),
        'watched/watched-movies.json': json([
          {
            last_watched_at: '2020-01-01T00:00:00Z',
            movie: { title: 'Jaws', year: 1975 },
          },
        ]),
        'user/profile.json': json({ name: 'Ana' }),
      }),
    );
    expect(report.ratings).toHaveLength(2);
    expect(report.watchlist).toEqual([alien]);
    expect(titles(report.skipped)).toEqual([
      'Harbour Lights: Low Tide',
      '',
      'Jaws',
    ]);
  });
});
