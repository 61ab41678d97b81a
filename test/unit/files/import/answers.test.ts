import { partialMovie } from '../../../../src/movies/movie';
import { films, fixedSource } from '../../../stand-ins/movies';
import { startPhone } from '../../../support/phone';
import { csv, importing, pick, stepOf, zipOf } from './reading';

const [lynch, villeneuve] = [1984, 2021].map(year =>
  partialMovie({ id: `tt900${year}`, title: 'Dune', year, fetchedAt: 0 }),
);
const start = (disk?) =>
  startPhone({
    source: fixedSource([lynch, villeneuve, films.heat, films.amelie]),
    disk,
  });
const starsOf = phone =>
  Object.fromEntries(
    Array.from(phone.data.get().ratings, ([id, { stars }]) => [id, stars]),
  );
const answer = (phone, choice) =>
  phone.imports.choose(stepOf(phone).plan.doubtful[0].match.row.key, choice);

async function review(phone) {
  phone.imports.reset();
  await phone.imports.reviewUnanswered();
}

test('two ratings of one unclear title are asked about apart', async () => {
  const phone = await start();
  const file = csv('Film;Score', 'Dune;5,5', 'Dune;9');
  await pick(phone, file);
  await answer(phone, { movie: lynch });
  await answer(phone, { movie: villeneuve });
  await phone.imports.confirm();
  expect(starsOf(phone)).toEqual({ [lynch.id]: 3, [villeneuve.id]: 4.5 });
  expect((await pick(phone, file)).plan.unchanged).toHaveLength(2);
});

test.each([
  [
    'links',
    csv(
      'Name,Year,URL,Rating',
      'Leo,2023,https://boxd.it/a,4',
      'Leo,2023,https://boxd.it/b,2',
    ),
  ],
  [
    'directors',
    csv(
      'Name,Year,Director,Rating',
      'Leo,2023,Mara Voss,4',
      'Leo,2023,Ivo Lind,2',
    ),
  ],
])(
  'two movies of one title and year stay two by their %s, even if answered later',
  async (_, file) => {
    const phone = await start();
    await importing(phone, file);
    await review(phone);
    await phone.imports.keepAllAsWritten();
    await phone.imports.confirm();
    expect(Object.values(starsOf(phone)).sort()).toEqual([2, 4]);
  },
);

test('a diary entry goes to the namesake with its stars', async () => {
  const phone = await start();
  const LIST = 'Name,Year,Letterboxd URI,Rating';
  await pick(
    phone,
    zipOf({
      'ratings.csv': csv(
        LIST,
        'Leo,2023,https://boxd.it/a,4',
        'Leo,2023,https://boxd.it/b,2',
      ),
      'diary.csv': csv(
        `${LIST},Watched Date`,
        'Leo,2023,https://boxd.it/1,2,2024-03-25',
      ),
    }),
  );
  await phone.imports.keepAllAsWritten();
  await phone.imports.confirm();
  const [{ movieId }] = phone.data.get().diary.values();
  expect(starsOf(phone)[movieId]).toBe(2);
});

describe('an unanswered doubt', () => {
  const file = csv(
    'Title,Rating,Watched Date,Review',
    'Dune,4,2024-03-25,Sand',
    'Heat,5,,',
  );

  test('waits once, through a restart, and comes in whole when it is answered', async () => {
    const first = await start();
    await importing(first, file);
    await importing(first, file);
    const phone = await start(first.disk);
    expect(phone.data.get().unanswered.size).toBe(1);

    await review(phone);
    await answer(phone, { movie: lynch });
    await phone.imports.confirm();
    const { diary, unanswered } = phone.data.get();
    expect(starsOf(phone)[lynch.id]).toBe(4);
    expect([...diary.values()]).toMatchObject([
      { watchedOn: '2024-03-25', note: 'Sand' },
    ]);
    expect(unanswered.size).toBe(0);

    await phone.imports.undo();
    await review(phone);
    expect(stepOf(phone).plan.doubtful).toHaveLength(1);
  });

  test('goes with its import’s Undo', async () => {
    const phone = await start();
    await importing(phone, file);
    await phone.imports.undo();
    expect(phone.data.get().unanswered.size).toBe(0);
  });

  test('is settled by answering it in the same file again', async () => {
    const phone = await start();
    await importing(phone, file);
    await pick(phone, file);
    await answer(phone, { movie: null });
    await phone.imports.confirm();
    expect(phone.data.get().unanswered.size).toBe(0);
  });
});

test('every kind of answer is saved, and none twice', async () => {
  const phone = await start();
  await phone.library.rate(films.heat, 2);
  const file = csv('Title,Year,Rating', 'Dune,,4', 'Heat,1995,5');
  await pick(phone, file);
  await answer(phone, { movie: null });
  await answer(phone, { stars: 'mine' });
  await phone.imports.confirm();

  const again = await start(phone.disk);
  const { plan } = await pick(again, file);
  expect(plan).toMatchObject({
    doubtful: [],
    skipped: [{ remark: 'You left it out.' }],
    unchanged: [{ remark: 'You keep your 2 stars.' }],
  });
  await again.imports.choose(plan.skipped[0].match.row.key, { movie: null });
  expect(stepOf(again).plan.answers).toEqual([]);
});

test('a remembered answer can be changed', async () => {
  const phone = await start();
  const file = csv('Title,Rating', 'Dune,4');
  await pick(phone, file);
  await answer(phone, { movie: lynch });
  await phone.imports.confirm();

  const [{ match }] = (await pick(phone, file)).plan.unchanged;
  expect(match.options).toContainEqual(villeneuve);
  await phone.imports.choose(match.row.key, { movie: villeneuve });
  expect(stepOf(phone).plan.new[0].remark).toContain(
    'Dune (1984), your earlier answer, keeps',
  );
  await phone.imports.confirm();
  expect((await pick(phone, file)).plan.unchanged).toMatchObject([
    { match: { movie: villeneuve } },
  ]);
});

test('a garbled title is never stored, whatever is tapped', async () => {
  const phone = await start();
  const file = csv(
    'Const,Title,Year,Your Rating',
    ',Amélie,2001,8',
    'tt99000006,Été salé,1988,7',
  );
  await pick(phone, Buffer.from(file, 'latin1'));
  await phone.imports.keepAllAsWritten();
  await answer(phone, { movie: films.amelie });
  await phone.imports.confirm();
  expect(starsOf(phone)).toEqual({ [films.amelie.id]: 4 });
  expect([...phone.disk.values()].join()).not.toContain('\ufffd');
});
