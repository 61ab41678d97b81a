import { MOVIE_LIMITS, partialMovie } from '../../../../src/movies/movie';
import { fixedSource } from '../../../stand-ins/movies';
import { startPhone } from '../../../support/phone';
import { csv, pick, stepOf } from './reading';

const catalogue = [
  ['Ex Machina', 2015],
  ['Moonlight', 2016],
  ['Moonlight', 2016],
  ['The Tide', 2009],
  ['The Tide', 2011],
  ['Amélie', 2001],
].map(([title, year], at) =>
  partialMovie({ id: `tt900000${at}`, title, year, fetchedAt: 0 }),
);
const [exMachina, , moonlight, , , amelie] = catalogue;

const sheet = (...rows) => csv('Title,Year,Rating', ...rows);
const letterboxd = (...rows) => csv('Name,Year,Letterboxd URI,Rating', ...rows);
const start = (disk?) => startPhone({ source: fixedSource(catalogue), disk });
const planOf = async file => (await pick(await start(), file)).plan;

test('a lone movie one year off is matched and noted', async () => {
  expect((await planOf(sheet('Ex Machina,2014,4'))).new).toMatchObject([
    { match: { movie: exMachina }, remark: 'The file says 2014.' },
  ]);
});

test.each([
  ['a title with no year and one namesake', 'AMELIE,,4', amelie],
  ['a title with its article last', '"Tide, The",2009,4', catalogue[3]],
])('%s is matched', async (_, row, movie) => {
  expect((await planOf(sheet(row))).new).toMatchObject([{ match: { movie } }]);
});

test.each([
  ['candidates in both neighbouring years', sheet('The Tide,2010,4')],
  ['no year and several namesakes', sheet('The Tide,,4')],
  ['no year and no namesake', sheet('Tin Orbit,,4')],
  ['an unreleased namesake', letterboxd('Amélie,,https://boxd.it/a,4')],
  [
    'a near match that another row names exactly',
    sheet('Ex Machina,2014,4', 'Ex Machina,2015,2'),
  ],
  ['a garbled title', sheet('AmÃ©lie,2001,4')],
])('%s is put to the owner', async (_, file) => {
  expect((await planOf(file)).doubtful).toMatchObject([
    { match: { row: { stars: 4 } } },
  ]);
});

test('a garbled title is offered the movie it resembles', async () => {
  const [{ match }] = (await planOf(sheet('Am\ufffdlie,2001,4'))).doubtful;
  expect(match.options[0]).toEqual(amelie);
});

test('the choice between two namesakes survives a restart and a re-import', async () => {
  const file = sheet('Moonlight,2016,5');
  const phone = await start();
  const [{ match }] = (await pick(phone, file)).plan.doubtful;
  await phone.imports.choose(match.row.key, { movie: match.options[1] });
  await phone.imports.confirm();
  expect([...phone.data.get().ratings.keys()]).toEqual([moonlight.id]);

  const { plan } = await pick(await start(phone.disk), file);
  expect(plan).toMatchObject({
    doubtful: [],
    unchanged: [{ match: { movie: moonlight } }],
  });
});

test('two movies of one title and year in a file stay two', async () => {
  const file = letterboxd(
    'Maya,2018,https://boxd.it/a,4',
    'Maya,2018,https://boxd.it/b,2',
  );
  const phone = await start();
  expect((await pick(phone, file)).plan.doubtful).toHaveLength(2);
  await phone.imports.keepAllAsWritten();
  await phone.imports.confirm();

  expect(
    [...phone.data.get().ratings.values()].map(({ stars }) => stars),
  ).toEqual([4, 2]);
  expect((await pick(phone, file)).plan.unchanged).toHaveLength(2);
});

test('doubtful rows that are unanswered or left out are not imported', async () => {
  const phone = await start();
  const { plan } = await pick(
    phone,
    sheet('Moonlight,2016,5', 'Tin Orbit,,4', 'Amélie,2001,3'),
  );
  await phone.imports.choose(plan.doubtful[0].match.row.key, { movie: null });
  expect(stepOf(phone).plan.skipped).toMatchObject([
    { remark: 'You left it out.' },
  ]);
  await phone.imports.confirm();
  expect([...phone.data.get().movies.keys()]).toEqual([amelie.id]);
});

test("a movie outside the catalogue keeps the file's facts, within what a peer accepts", async () => {
  const phone = await start();
  await pick(
    phone,
    csv(
      'Const,Your Rating,Title,Original Title,Year,Genres,Directors',
      'tt99000001,8,Orbita di latta,Tin Orbit,2011,"Azione, sci_fi, News",Mara Voss',
      `tt99000002,8,\u202e${'long '.repeat(99)},,9999,"${[...'abcdefghijklmnop'].join()}",`,
      `${amelie.id},8,Il favoloso mondo,,1950,Guerra,Nobody`,
    ),
  );
  await phone.imports.confirm();

  const { movies } = phone.data.get();
  expect(movies.get('tt99000001')).toMatchObject({
    originalTitle: 'Tin Orbit',
    genres: ['Action', 'Sci-Fi', 'News'],
    director: 'Mara Voss',
  });
  const { title, year, genres } = movies.get('tt99000002');
  expect(title).toMatch(/^long/);
  expect(title.length).toBeLessThanOrEqual(MOVIE_LIMITS.titleChars);
  expect([year, genres.length]).toEqual([null, MOVIE_LIMITS.genres]);
  expect(movies.get(amelie.id)).toEqual(amelie);
});
