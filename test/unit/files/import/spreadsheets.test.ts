import fc from '../../../support/fastCheck';
import Papa from 'papaparse';
import { libraryFrom } from '../../../../scripts/importFile';
import { rowsBy } from '../../../../src/lib/rows';
import { films } from '../../../stand-ins/movies';
import { asked, csv, fixture, open, read } from './reading';

const resaved = (text, options, cell = value => value) =>
  Papa.unparse(
    Papa.parse(text.trim()).data.map(row => row.map(cell)),
    options,
  );

const savings = {
  'semicolons and decimal commas': text =>
    resaved(text, { delimiter: ';' }, cell =>
      cell.replace(/^(\d)\.(\d+)$/, '$1,$2'),
    ),
  'a sep= line': text => `sep=;\r\n${resaved(text, { delimiter: ';' })}`,
  'a byte-order mark and quotes': text =>
    `\ufeff${resaved(text, { quotes: true })}`,
  'Unicode text': text =>
    Buffer.from(`\ufeff${resaved(text, { delimiter: '\t' })}`, 'utf16le'),
  'old Mac line endings': text => text.replace(/\n/g, '\r'),
  'title rows and empty rows': text =>
    `Movies\nExported in May,,\n\n${text},,,\n\n`,
  'headings in capitals': text =>
    text.replace(/.*/, header => header.toUpperCase()),
  'the header repeated': text => `${text}${text.match(/.*/)}\n`,
  'dotted dates': text => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1'),
};

test.each(Object.keys(savings))(
  'every format reads the same when saved with %s',
  async way => {
    for (const name of [
      'letterboxd-ratings',
      'letterboxd-diary',
      'imdb-2014-ratings',
      'imdb-2020-list',
      'imdb-2024-ratings',
      'movielens-ratings',
      'spreadsheet',
    ]) {
      const text = fixture(`${name}.csv`);
      expect(await read(savings[way](text))).toEqual(await read(text));
    }
  },
);

const sheet = (heading, cells, rest = []) =>
  `${Papa.unparse([
    ['Title', 'Year', heading, ...rest.slice(0, 1)],
    ...cells.map((cell, at) => [`Movie ${at}`, 2000, cell, ...rest.slice(1)]),
  ])}\n`;

describe('ratings', () => {
  const starsOf = async (heading, cells, answers) =>
    (await read(sheet(heading, cells), { answers })).ratings.map(
      ({ stars }) => stars,
    );

  test.each([
    [
      'Rating',
      ['5', '0.5', '3,5', '４．５', '2.50E+00'],
      [5, 0.5, 3.5, 4.5, 2.5],
    ],
    ['Score', ['9', '7', '4'], [4.5, 3.5, 2]],
    ['Score', ['90', '62', '4'], [4.5, 3, 0.5]],
    ['Rating (1-10)', ['5', '4'], [2.5, 2]],
    ['Rating10', ['5'], [2.5]],
    [
      'Stars',
      ['★★★½', '★★☆☆☆', '⭐️⭐️⭐️⭐️', '½', '3½', '4 stars'],
      [3.5, 2, 4, 0.5, 3.5, 4],
    ],
    ['My rating', ['4/5', '7 / 10', '3 out of 5', '80%'], [4, 3.5, 3, 4]],
  ])('%s %j gives %j', async (heading, cells, stars) => {
    expect(await starsOf(heading, cells)).toEqual(stars);
  });

  test('one 8 among fours and fives is put to the owner, not taken for a scale', async () => {
    const cells = ['4', '5', '8'];
    await expect(starsOf('Rating', cells)).rejects.toThrow(
      /such as 8.*Which scale/,
    );
    expect(await starsOf('Rating', cells, { scale: '10' })).toEqual([
      2, 2.5, 4,
    ]);
    expect(await starsOf('Rating', cells, { scale: '5' })).toEqual([4, 5]);
  });

  test('a cell that is no rating is skipped and cited', async () => {
    const { skipped } = await read(
      sheet('Rating', ['4', '3', '45', '04-May', '0', '']),
    );
    expect(skipped.map(({ reason }) => reason)).toEqual([
      'The rating “45” is over the scale of 5.',
      '“04-May” is not a rating.',
      'The rating “0” is under half a star.',
      'It has no rating.',
    ]);
  });

  test("a club's sheet asks whose column to take", async () => {
    const club = csv('Film,Year,Host,Ana,Ben', 'Heat,1995,Ben,4,2.5');
    expect(await asked(club)).toEqual(['column', '“Ana”', '“Ben”', 'None']);
    expect(
      (await read(club, { answers: { column: '5' } })).ratings,
    ).toMatchObject([{ stars: 2.5 }]);
  });
});

describe('dates', () => {
  const readDates = (cells, answers) =>
    read(sheet('Date', cells, ['Rating', 4]), { answers });
  const daysOf = async (...given) =>
    (await readDates(...given)).ratings.map(({ ratedOn }) => ratedOn);

  test.each([
    '2024/3/25',
    '25/03/2024',
    '3/25/24',
    '25.03.24',
    '25-Mar-24',
    'March 25th, 2024',
    'Monday, 25 March 2024',
    'Mon Mar 25 09:07:24 2024',
    '3/25/2024 11:30 PM',
    '2024-03-25 23:30:00',
    '2024-03-25T00:00:00+09:00',
    '2024-03-24T20:00:00-04:00',
    '20240325',
    '45376',
    '2024年3月25日',
  ])('%s', async cell => {
    expect(await daysOf([cell])).toEqual(['2024-03-25']);
  });

  test('the other dates in the column tell whether the day comes first', async () => {
    expect(await daysOf(['01/02/2024', '25/02/2024'])).toEqual([
      '2024-02-01',
      '2024-02-25',
    ]);
    expect(await daysOf(['01/02/2024', '02/25/2024'])).toEqual([
      '2024-01-02',
      '2024-02-25',
    ]);
  });

  test('where they do not, the owner is asked', async () => {
    await expect(daysOf(['01/02/2024'])).rejects.toThrow(
      '“01/02/2024” can be read two ways',
    );
    expect(await daysOf(['01/02/2024'], { dates: 'month-first' })).toEqual([
      '2024-01-02',
    ]);
  });

  test('a date that cannot be read sends its row to review with its stars', async () => {
    const { review } = await readDates(['2023-02-30', 'last summer', '2019']);
    expect(review.map(({ stars }) => stars)).toEqual([4, 4, 4]);
  });
});

test('a row that an unquoted comma has shifted is skipped, not misread', async () => {
  const { ratings, skipped } = await read(
    csv('Title,Year,Rating', 'Heat,1995,4,5'),
  );
  expect(ratings).toEqual([]);
  expect(skipped).toEqual([
    { title: 'Heat', reason: expect.stringContaining('more cells') },
  ]);
});

test('a long file is read whole, wherever its pieces are cut', async () => {
  const titles = Array.from(
    { length: 3000 },
    (_, at) => `Été "${at}", 映画 🎬`,
  );
  const text = Papa.unparse(
    titles.map(Title => ({
      Title,
      Year: 2000,
      Rating: 4,
      Review: 'one\r\ntwo',
    })),
  );
  expect((await read(text)).ratings.map(({ title }) => title)).toEqual(titles);
});

test('every row of any sheet is accounted for exactly once', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          Title: fc.oneof(
            fc.constantFrom('Heat', 'heat', 'Up', '\ufffd'),
            fc.string({ unit: 'grapheme' }),
          ),
          Year: fc.constantFrom('1995', '1996', '2009', 'soon', '1'),
          Rating: fc.constantFrom('4', '2.5', '', '★★', 'good'),
          Date: fc.constantFrom('2020-01-01', '2021-01-01', '', 'never'),
        }),
        { minLength: 1 },
      ),
      async rows => {
        const { data, plan } = libraryFrom(
          open(Papa.unparse(rows), { answers: { list: 'none' } }),
          rowsBy(Object.values(films), 'id'),
        );
        const waiting = plan.doubtful.flatMap(({ match }) => match.rows);
        expect(data.ratings.size + waiting.length + plan.skipped.length).toBe(
          rows.length,
        );
      },
    ),
    { numRuns: 50 },
  ));

test('in a sheet named as a watchlist, only the unrated rows are still to watch', async () => {
  const file = csv('Title,Year,Rating', 'Heat,1995,4', 'Up,2009,');
  expect(await read(file, { name: 'Movies to watch.csv' })).toMatchObject({
    ratings: [{ title: 'Heat' }],
    watchlist: [{ title: 'Up' }],
  });
});
