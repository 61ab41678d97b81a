import { omit } from 'es-toolkit/object';
import { partialMovie } from '../../../../src/movies/movie';
import { withRow } from '../../../../src/lib/rows';
import { films } from '../../../stand-ins/movies';
import { startPhone } from '../../../support/phone';
import { csv, importing, open, pick, read, zipOf } from './reading';

const LIST = 'Date,Name,Year,Letterboxd URI';
const files = {
  'ratings.csv': csv(
    `${LIST},Rating`,
    '2024-05-01,Heat,1995,https://boxd.it/h,5',
    '2024-05-01,Tin Orbit,2011,https://boxd.it/t,2',
  ),
  'watched.csv': csv(
    LIST,
    '2024-05-01,Heat,1995,https://boxd.it/h',
    '2024-05-01,Jaws,1975,https://boxd.it/j',
    '2024-05-01,Up,2009,https://boxd.it/u',
  ),
  'diary.csv': csv(
    `${LIST},Rating,Rewatch,Tags,Watched Date`,
    '2024-05-01,Heat,1995,https://boxd.it/1,3,,"cinema, 35mm",2016-01-08',
    '2024-05-02,Heat,1995,https://boxd.it/2,5,Yes,,2024-05-02',
    '2024-05-02,Heat,1995,https://boxd.it/3,5,Yes,,2024-05-02',
    '2024-05-02,Heat,1995,https://boxd.it/4,5,Yes,,2024-05-02',
    '2024-05-01,Jaws,1975,https://boxd.it/5,,,,2020-08-23',
  ),
  'reviews.csv': csv(
    `${LIST},Rating,Rewatch,Review,Tags,Watched Date`,
    '2024-05-02,Heat,1995,https://boxd.it/3,5,Yes,"- ""The diner"",  again.\n\n- 🔥",,2024-05-02',
    '2024-05-01,Tin Orbit,2011,https://boxd.it/6,2,,None,,',
  ),
  'lists/club.csv': 'Letterboxd list export v7',
  'lists/noir.csv': 'Letterboxd list export v7',
  'likes/films.csv': csv(LIST),
};
const account = zipOf(files);

function historyOf(phone) {
  const { ratings, diary, movies } = phone.data.get();
  const titleOf = id => movies.get(id).title;
  return [
    ...Array.from(
      ratings.values(),
      one => `${titleOf(one.movieId)} ${one.stars} ${one.ratedAt}`,
    ),
    ...Array.from(diary.values(), one =>
      [
        titleOf(one.movieId),
        'seen',
        one.watchedOn,
        one.rewatch && 'again',
        one.note,
      ]
        .filter(Boolean)
        .join(' '),
    ),
  ].sort();
}

async function csvOf(phone) {
  await phone.backup.exportForLetterboxd();
  return phone.files.shared.at(-1).pieces.join('');
}

test('a Letterboxd history survives import, export and import, and doubles nothing', async () => {
  const [phone, fresh] = [await startPhone(), await startPhone()];
  await importing(phone, account);
  expect(historyOf(phone)).toEqual([
    'Heat 5 2024-05-01',
    'Heat seen 2016-01-08',
    'Heat seen 2024-05-02 again',
    'Heat seen 2024-05-02 again',
    'Heat seen 2024-05-02 again - "The diner",  again.\n\n- 🔥',
    'Jaws seen 2020-08-23',
    'Tin Orbit 2 2024-05-01',
    'Tin Orbit seen None',
    'Up seen',
  ]);
  await importing(fresh, await csvOf(phone));
  expect(historyOf(fresh)).toEqual(historyOf(phone));

  const before = omit(phone.data.get(), ['profile']);
  for (const file of [
    account,
    await csvOf(fresh),
    files['diary.csv'],
    files['reviews.csv'],
  ]) {
    await importing(phone, file);
  }
  expect(omit(phone.data.get(), ['profile'])).toEqual(before);
});

test('what stays behind is named', () => {
  expect(open(account).file.leftBehind).toEqual([
    '“Tags”',
    'The earlier stars on 1 diary entry',
    'Likes',
    '2 lists',
  ]);
});

test('a review reaches a day that is already in the diary, but never replaces the owner’s note', async () => {
  const phone = await startPhone();
  const noted = () =>
    [...phone.data.get().diary.values()].filter(
      ({ note, movieId }) => note && movieId === films.heat.id,
    );
  await importing(phone, files['diary.csv']);
  await importing(phone, files['reviews.csv']);
  const [viewing] = noted();
  await phone.data.change(({ diary }) => ({
    diary: withRow(diary, viewing.id, { ...viewing, note: 'Mine' }),
  }));
  await importing(phone, account);
  expect(noted()).toMatchObject([{ note: 'Mine' }]);
  expect(
    historyOf(phone).filter(line => line.startsWith('Heat seen')),
  ).toHaveLength(4);
});

test('Trakt’s history comes in from all its pages, and its last viewing only once', async () => {
  const movie = { title: 'Heat', year: 1995, ids: { imdb: films.heat.id } };
  const page = (field, day) =>
    JSON.stringify([{ [field]: `${day}T00:00:00.000Z`, movie }]);
  const { diary } = await read(
    zipOf({
      'watched-movies.json': page('last_watched_at', '2024-03-25'),
      'watched-history-1.json': page('watched_at', '2024-03-25'),
      'watched-history-2.json': page('watched_at', '2019-01-02'),
    }),
  );
  expect(diary.map(({ watchedOn }) => watchedOn)).toEqual([
    '2024-03-25',
    '2019-01-02',
  ]);
});

test('Foyer’s CSV finds each added movie again, on this phone and on a new one', async () => {
  const [phone, fresh] = [await startPhone(), await startPhone()];
  await phone.library.rate(films.heat, 5);
  for (const [id, title, year] of [
    ['heat-1995~a', 'Heat', 1995],
    ['alien-1980', 'Alien', 1980],
    ['jaws-', 'Jaws', null],
  ]) {
    await phone.library.rate(partialMovie({ id, title, year }), 1);
  }
  const file = await csvOf(phone);
  expect((await pick(phone, file)).plan.unchanged).toHaveLength(4);
  await importing(fresh, file);
  expect([...fresh.data.get().ratings.keys()]).toEqual([
    ...phone.data.get().ratings.keys(),
  ]);
});

test('a zip whose entries promise a data descriptor and have none is read', async () => {
  const zip = Buffer.from(account);
  for (let at = 0; at >= 0; at = zip.indexOf('PK\x03\x04', at + 1)) {
    zip[at + 6] |= 8;
  }
  expect(await read(zip)).toEqual(await read(account));
});
