import { rowsBy } from '../../../src/lib/rows';
import { finish } from '../../../scripts/finish';
import { findJoins, searchForJoins } from '../../../src/movies/joins';
import { partialMovie } from '../../../src/movies/movie';
import { deriveId } from '../../../src/movies/movieId';
import { couldJoinAny, joinable } from '../../../src/movies/joinable';
import fc from '../../support/fastCheck';

const anyTitle = fc.constantFrom('Abel', 'ABEL!', 'Heat', 'Alien', 'Сталкер');
const anyMovies = fc.uniqueArray(
  fc
    .record({
      number: fc.option(fc.integer({ min: 1e6, max: 9e6 }), { freq: 3 }),
      title: anyTitle,
      originalTitle: fc.option(anyTitle, { freq: 2 }),
      year: fc.constantFrom(1986, 1995, null),
    })
    .map(({ number, ...facts }) =>
      partialMovie({
        ...facts,
        id: number ? `tt${number}` : deriveId(facts.title, facts.year),
      }),
    ),
  { selector: ({ id }) => id, maxLength: 6 },
);

test('the joinable movies give the same joins as all of them, and hold any that could join', () => {
  fc.assert(
    fc.property(anyMovies, anyMovies, anyMovies, (movies, ...lists) => {
      const trusted = lists.map(list => rowsBy(list, 'id'));
      const kept = finish(joinable(movies, trusted));

      expect(finish(findJoins(movies, trusted))).toEqual(
        finish(searchForJoins(movies, trusted)),
      );
      const ofYear = year =>
        [movies, ...lists].flat().filter(one => one.year === year);
      expect(kept).toEqual(
        expect.arrayContaining(
          movies.filter(movie => couldJoinAny(movie, ofYear(movie.year))),
        ),
      );
    }),
    { numRuns: 500 },
  );
});

test('a movie with an IMDb id is joinable only beside a namesake without one', () => {
  const [abel, heat, derived] = [
    { id: 'tt0090579', title: 'Abel', year: 1986 },
    { id: 'tt0093164', title: 'Heat', year: 1986 },
    { id: 'abel-1986', title: 'Abel', year: 1986 },
  ].map(partialMovie);

  expect(finish(joinable([abel, heat], [rowsBy([derived], 'id')]))).toEqual([
    abel,
  ]);
});
