import { asked, csv, read } from './reading';

const starsOf = async (...given) =>
  (await read(...given)).ratings.map(({ stars }) => stars);

test('a sheet with a row for each member asks whose ratings to take', async () => {
  const club = csv(
    'Name,Movie,Rating',
    'Ana,Alien,4',
    'Ben,Alien,2',
    'ana ,Heat,5',
    'Ben,Jaws,3',
  );
  expect(await asked(club)).toEqual(['rater', '“Ana”', '“Ben”']);
  expect(await read(club, { answers: { rater: 'Ana' } })).toMatchObject({
    ratings: [{ stars: 4 }, { stars: 5 }],
    skipped: Array(2).fill({ reason: 'It is someone else’s.' }),
  });
});

test.each([
  ['their total', '1,Alien,4,3,7', '2,Heat,5,,5'],
  ['their average', '1,Alien,4,3,3.5', '2,Heat,5,,5'],
  ['an age rating', '1,Alien,4,3,R', '2,Up,5,,PG'],
])('members’ columns are offered where Rating is %s', async (_, ...rows) => {
  expect(await asked(csv('#,Film,Ana,Ben,Rating', ...rows))).toEqual(
    expect.arrayContaining(['“Ana”', '“Ben”']),
  );
});

test('a member called Mark is not taken for the owner', async () => {
  expect(await asked(csv('Film,Ana,Mark', 'Alien,4,2'))).toEqual([
    'column',
    '“Ana”',
    '“Mark”',
    'None',
  ]);
});

test.each([
  ['Member,Movie,Rating', 'Ana,Alien,4', 'Ben,Heat,5'],
  ['Title,Rating,Your Rating', 'Alien,8.1,4', 'Heat,7.9,5'],
  ['Title (IMDb),Rating (IMDb),Rating (mine)', 'Alien,8.1,4', 'Heat,7.9,5'],
  ['Title,Viewings,Oscars,Rating', 'Alien,2,1,4', 'Heat,1,0,5'],
  ['Title,Type,Rating', 'Alien,Horror,4', 'Heat,Crime,5'],
])('%s needs no question', async (...lines) => {
  expect(await starsOf(csv(...lines))).toEqual([4, 5]);
});

test('IMDb’s rating is not taken for the owner’s', async () => {
  await expect(
    read(csv('Title,Rating (IMDb)', 'Alien,8.5')),
  ).rejects.toMatchObject({ topic: 'list' });
});

test('the year of watching is not the year of release', async () => {
  const { ratings } = await read(
    csv('Title,Year (watched),Rating', 'Alien,2024,4'),
  );
  expect(ratings).toMatchObject([{ year: 1979 }]);
});

test('a Watched column holds dates or ticks', async () => {
  expect(
    await read(
      csv(
        'Title,Rating,Watched',
        'Alien,4,2024-03-25',
        'Heat,5,yes',
        'Up,,x',
        'Jaws,,no',
      ),
    ),
  ).toMatchObject({
    ratings: [{ ratedOn: '2024-03-25' }, { ratedOn: null }],
    skipped: [
      { title: 'Jaws', reason: 'It has no rating, and is marked “no”.' },
      { title: 'Up', reason: expect.stringContaining('marked as seen') },
    ],
  });
});

test('a half star may be typed as 1/2', async () => {
  expect(
    await starsOf(csv('Title,Rating', 'Alien,3 1/2', 'Heat,**1/2')),
  ).toEqual([3.5, 2.5]);
});

test.each(['Total,,9', ',Total:,9'])(
  'the row %s does not set the scale',
  async total => {
    expect(
      await read(csv('No,Film,Rating', '1,Alien,4', '2,Heat,5', total)),
    ).toMatchObject({
      ratings: [{ stars: 4 }, { stars: 5 }],
      skipped: [{ reason: 'A total, not a movie.' }],
    });
  },
);
