import { rowsBy } from '../../../src/lib/rows';
import {
  sortAndFilter,
  libraryOrders,
  summarize,
} from '../../../src/library/sortAndFilter';
import { films } from '../../stand-ins/movies';

const movies = rowsBy(Object.values(films), 'id');
const ratings = rowsBy(
  [
    {
      movieId: films.matrix.id,
      stars: 4.5,
      ratedAt: '2019-03-01',
      shared: true,
    },
    {
      movieId: films.amelie.id,
      stars: 3,
      ratedAt: Date.UTC(2020, 0),
      shared: false,
    },
    { movieId: films.alien.id, stars: 4.5, ratedAt: null, shared: true },
    {
      movieId: films.up.id,
      stars: 2,
      ratedAt: Date.UTC(2018, 0),
      shared: true,
    },
  ],
  'movieId',
);
const titles = (query, order) =>
  sortAndFilter(ratings, movies, query, libraryOrders[order]).map(
    ({ movie }) => movie.title,
  );

test.each([
  ['recent', ['Amélie', 'The Matrix', 'Up', 'Alien']],
  ['best', ['Alien', 'The Matrix', 'Amélie', 'Up']],
  ['worst', ['Up', 'Amélie', 'Alien', 'The Matrix']],
  ['title', ['Alien', 'Amélie', 'The Matrix', 'Up']],
  ['newest', ['Up', 'Amélie', 'The Matrix', 'Alien']],
  ['oldest', ['Alien', 'The Matrix', 'Amélie', 'Up']],
])('sorts by %s', (order, expected) => {
  expect(titles('', order)).toEqual(expected);
});

test.each([
  ['AMELIE', ['Amélie']],
  ['ridley scott', ['Alien']],
  ['1999', ['The Matrix']],
  ['zzz', []],
])('the filter %s', (query, expected) => {
  expect(titles(query, 'title')).toEqual(expected);
});

test('the summary counts each half star', () => {
  expect(summarize([...ratings.values()])).toEqual({
    counts: [0, 0, 0, 1, 0, 1, 0, 0, 2, 0],
    mean: 3.5,
  });
});
