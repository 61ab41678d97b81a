import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMovieLens } from '../../../bench/movieLens';

let dir;
const write = (name, ...lines) =>
  writeFileSync(join(dir, name), lines.join('\r\n'));

beforeEach(() => {
  dir = mkdtempSync(join(tmpdir(), 'foyer-'));
  write(
    'movies.csv',
    'movieId,title,genres',
    '1,"Lighthouse, The (Phare, Le) (1994)",Children|Drama|IMAX',
    '2,Tide,(no genres listed)',
    '3,Tide,Drama',
  );
  write('links.csv', 'movieId,imdbId,tmdbId', '1,12345,', '2,,');
  write('ratings.csv', 'userId,movieId,rating,timestamp', '7,1,4.5,1000', '');
});
afterEach(() => rmSync(dir, { recursive: true }));

test('reads ratings, and movies as the app knows them', () => {
  const { ratings, movies } = readMovieLens(dir);
  expect(ratings).toEqual([{ user: 7, movie: 1, stars: 4.5, time: 1_000_000 }]);
  expect(movies.get(1)).toMatchObject({
    id: 'tt0012345',
    title: 'The Lighthouse',
    year: 1994,
    genres: ['Family', 'Drama'],
  });
});

test('keeps apart movies with no year and no link', () => {
  const { movies } = readMovieLens(dir);
  expect(movies.get(2)).toMatchObject({
    title: 'Tide',
    year: null,
    genres: [],
  });
  expect(movies.get(2).id).not.toBe(movies.get(3).id);
});

test('says what is missing or wrong', () => {
  expect(() => readMovieLens(join(dir, 'x'))).toThrow('no MovieLens folder');
  write('ratings.csv', 'userId,movieId,rating,timestamp', '7,9,4,1');
  expect(() => readMovieLens(dir)).toThrow('Line 2 of ratings.csv');
  write('ratings.csv', 'userId,movieId');
  expect(() => readMovieLens(dir)).toThrow('has no rating column');
  rmSync(join(dir, 'links.csv'));
  expect(() => readMovieLens(dir)).toThrow('has no links.csv');
});
