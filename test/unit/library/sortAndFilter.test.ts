import fc from '../../support/fastCheck';
import { rowsBy, withRow } from '../../../src/lib/rows';
import {
  sortedEntries,
  libraryOrders,
  summarize,
} from '../../../src/library/sortAndFilter';
import { createResolver } from '../../../src/movies/resolver';
import { films } from '../../stand-ins/movies';

const saved = rowsBy(Object.values(films), 'id');
const resolverOf = own =>
  createResolver(new Map(), { movies: own, movieAliases: new Map() });
const movies = resolverOf(saved);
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
const titles = order =>
  sortedEntries(ratings, movies, libraryOrders[order]).map(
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
  expect(titles(order)).toEqual(expected);
});

test('the summary counts each half star', () => {
  expect(summarize([...ratings.values()])).toEqual({
    counts: [0, 0, 0, 1, 0, 1, 0, 0, 2, 0],
    mean: 3.5,
  });
});

test('a list that is mended after each change is the list sorted afresh', () => {
  const step = fc.record({
    key: fc.constantFrom(...'abcdef'),
    film: fc.constantFrom(films.alien, films.heat, films.up),
    stars: fc.nat(3),
    title: fc.option(fc.constantFrom('Aa', 'Zz')),
  });
  fc.assert(
    fc.property(fc.array(step, { size: 'medium' }), steps => {
      let [rows, own] = [new Map(), saved];
      const listed = order =>
        sortedEntries(rows, resolverOf(own), order).map(
          ({ row, movie }) => `${row.stars} ${movie.id} ${movie.title}`,
        );
      steps.forEach(({ key, film, stars, title }) => {
        rows = withRow(
          rows,
          key,
          stars ? { movieId: film.id, stars } : undefined,
        );
        own = title ? withRow(own, film.id, { ...film, title }) : own;
        expect(listed(libraryOrders.best)).toEqual(
          listed({ ...libraryOrders.best }),
        );
      });
    }),
    { numRuns: 20 },
  );
});
