import { rowsBy } from '../../../src/lib/rows';
import { runInSlices } from '../../../src/lib/task';
import { createBundledSource } from '../../../src/movies/catalogue/bundledSource';
import { createMatcher } from '../../../src/movies/matcher/matcher';
import { partialMovie, titleAndYear } from '../../../src/movies/movie';

const added = [
  ['Tin Orbit: The Long Fall Part One', 2011],
  ['Salt Road', 2015, 'Mara Voss'],
  ['Salt Road', 2015, 'Ivo Lind'],
].map(([title, year, director], at) =>
  partialMovie({ id: `added-${at}`, title, year, director }),
);

let matcher;
beforeAll(async () => {
  matcher = createMatcher(rowsBy(await createBundledSource().all(), 'id'), {
    movies: rowsBy(added, 'id'),
    movieAliases: rowsBy([{ id: 'ourfilm-2011', movieId: 'added-0' }], 'id'),
  });
});

// prettier-ignore
test.each([
  ['Borat: Cultural Learnings of America for Make Benefit Glorious Nation of Kazakhstan', 2006, '', 'certain Borat (2006)'],
  ['F1', 2025, '', 'certain F1: The Movie (2025)'],
  ['Spiral: From the Book of Saw', 2021, '', 'certain Spiral (2021)'],
  ['Mission: Impossible – Dead Reckoning', 2023, '', 'certain Mission: Impossible - Dead Reckoning Part One (2023)'],
  ['Matrix, The', 1999, '', 'certain The Matrix (1999)'],
  ['Our film', 2011, '', 'certain Tin Orbit: The Long Fall Part One (2011)'],
  ['Salt Road', 2015, 'Lind', 'certain Salt Road (2015)'],
  ['Salt Road', 2015, '', 'possible namesakes Salt Road (2015)'],
  ['Heat', 1995, 'Mara Voss', 'possible director Heat (1995)'],
  ['Tin Orbit – The Long Fall', 2011, '', 'likely wording Tin Orbit: The Long Fall Part One (2011)'],
  ['Matrix', 1999, '', 'possible wording The Matrix (1999)'],
  ['Matrix', 1999, 'Wachowski', 'likely wording The Matrix (1999)'],
  ['Godfather', 1972, '', 'possible wording The Godfather (1972)'],
  ['Dead Reckoning', 2023, '', 'likely wording Mission: Impossible - Dead Reckoning Part One (2023)'],
  ["Heat: Director's Cut", 1995, '', 'possible wording Heat (1995)'],
  ['Matrix', null, '', 'possible noYear The Matrix (1999)'],
  ['Rocky 2', null, '', 'likely noYear Rocky II (1979)'],
  ['Shawshank Redemption', null, '', 'likely noYear The Shawshank Redemption (1994)'],
  ['Heat', null, '', 'possible noYear Heat (1995)'],
  ['Pulp Fiction', 1995, '', 'likely year Pulp Fiction (1994)'],
  ['Pulp Fiction', 1995, 'Mara Voss', 'possible year Pulp Fiction (1994)'],
  ['Pulp Fiction', 1996, '', 'possible year Pulp Fiction (1994)'],
  ['Inception', 2009, '', 'possible year Inception (2010)'],
  ['Inception', 2011, '', 'likely year Inception (2010)'],
  ['Matrix', 2000, '', 'possible year The Matrix (1999)'],
  ['Shawshank Redemtion', 1994, '', 'possible spelling The Shawshank Redemption (1994)'],
  ['Y Tu Mam? Tambi?n', 2001, '', 'possible spelling Y Tu Mamá También (2001)'],
  ['Pulp Fiction', 2020, '', 'none'],
  ['Toy Story 9', 1999, '', 'none'],
])('%s, %s, %s: %s', async (title, year, director, expected) => {
  const { confidence, doubt, movies } = await runInSlices(matcher.match({ title, year, director }));
  const said = [confidence, doubt, ...movies.slice(0, 1).map(titleAndYear)];
  expect(said.filter(Boolean).join(' ').toLowerCase()).toBe(expected.toLowerCase());
});
