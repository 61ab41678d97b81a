import Papa from 'papaparse';
import { partialMovie } from '../../../../src/movies/movie';
import { deriveId } from '../../../../src/movies/movieId';
import { films } from '../../../stand-ins/movies';
import { withRatings } from '../../../support/history';
import { startPhone } from '../../../support/phone';
import { read } from '../import/reading';

async function exported(movies) {
  const phone = await startPhone();
  const at = new Date(2024, 2, 25, 23, 30).getTime();
  await phone.data.changeAll(data =>
    withRatings(
      data,
      movies.map(movie => ({ movie, stars: 4.5, at })),
    ),
  );
  await phone.backup.exportForLetterboxd();
  return phone.files.shared[0].pieces.join('');
}

test("ratings go out under Letterboxd's columns, and a rating's day is no watch date", async () => {
  expect(await exported([films.matrix])).toBe(
    'Title,Year,imdbID,Rating,WatchedDate,Rewatch,Review,RatedDate,FoyerID\r\nThe Matrix,1999,tt0133093,4.5,,,,2024-03-25,\r\n',
  );
});

test('no title runs as a formula, and each comes back unchanged', async () => {
  const titles = [
    '=SUM(A1)',
    '+1',
    '-30-',
    '@Home',
    "'=quoted",
    "'71",
    'Salt, "Smoke"',
    'Blue (1993)',
  ];
  const text = await exported(
    titles.map(title =>
      partialMovie({ id: deriveId(title, 2000), title, year: 2000 }),
    ),
  );
  expect(
    Papa.parse(text)
      .data.flat()
      .filter(cell => /^[=+\-@]/.test(cell)),
  ).toEqual([]);
  expect((await read(text)).ratings).toMatchObject(
    titles.map(title => ({
      title,
      year: 2000,
      stars: 4.5,
      ratedOn: '2024-03-25',
    })),
  );
});
