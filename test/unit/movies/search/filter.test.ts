import { mapRows, rowsBy, rowsWhere } from '../../../../src/lib/rows';
import { finish } from '../../../../scripts/finish';
import {
  libraryOrders,
  sortedEntries,
} from '../../../../src/library/sortAndFilter';
import { createBundledSource } from '../../../../src/movies/catalogue/bundledSource';
import { titleAndYear } from '../../../../src/movies/movie';
import { createResolver } from '../../../../src/movies/resolver';
import { movieFilter } from '../../../../src/movies/search/filterMovies';

const CASES = {
  'superman 1978': ['Superman (1978)'],
  superman: ['Superman (1978)', 'Superman (2025)'],
  'john wick 4': ['John Wick: Chapter 4 (2023)'],
  'godfather 2': ['The Godfather Part II (1974)'],
  godfathr: ['The Godfather (1972)', 'The Godfather Part II (1974)'],
  'harry potter goblet': ['Harry Potter and the Goblet of Fire (2005)'],
  'nolan batman': ['Batman Begins (2005)'],
  nolan: ['Memento (2000)', 'Batman Begins (2005)'],
  her: ['Her (2013)'],
  AMELIE: ['Amélie (2001)'],
  'ridley scott': ['Alien (1979)'],
  spielb: ['Jaws (1975)'],
  '1975': ['Jaws (1975)'],
  qzxv: [],
};

let filter;
beforeAll(async () => {
  const catalogue = rowsBy(await createBundledSource().all(), 'id');
  const names = Object.values(CASES).flat();
  const rows = mapRows(
    rowsWhere(catalogue, movie => names.includes(titleAndYear(movie))),
    movie => ({ movieId: movie.id }),
  );
  const movies = createResolver(catalogue, {
    movies: new Map(),
    movieAliases: new Map(),
  });
  filter = query => {
    const finds = finish(movieFilter(rows, movies, query));
    return sortedEntries(rows, movies, libraryOrders.oldest).filter(
      ({ movie }) => finds(movie),
    );
  };
});

test.each(Object.entries(CASES))(
  '"%s" narrows a list to %j',
  (query, names) => {
    expect(filter(query).map(({ movie }) => titleAndYear(movie))).toEqual(
      names,
    );
  },
);
