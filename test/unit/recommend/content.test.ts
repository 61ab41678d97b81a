import { content } from '../../../src/recommend/predictors/content';
import { film, gave, verdict } from './club';

const orbit = film('Orbit', {
  genres: ['Sci-Fi'],
  director: 'Ro Vance, Al Vance',
  actors: ['Mia Holt'],
});
const signal = film('Signal', { genres: ['Sci-Fi'] });
const vows = film('Vows', { genres: ['Romance'] });
// Around a mean of 3: Sci-Fi 2.5, each of Orbit's people 0.5, Romance −2.5.
const own = gave([orbit, signal, vows], [3.5, 5, 0.5]);
const length = Math.sqrt(2 * 2.5 ** 2 + 3 * 0.5 ** 2);

function predict(facts, opinions = own) {
  const target = film('Target', facts);
  return verdict(content, { own: opinions, catalogue: [target] }, target);
}

test.each([
  [{ genres: ['Sci-Fi'] }, 2.5],
  [{ genres: ['Sci-Fi', 'Sci-Fi'] }, 2.5],
  [{ genres: ['Romance'] }, -2.5],
  [{ genres: ['War'], director: 'Al Vance' }, 0.5 / Math.SQRT2],
  [{ genres: ['Sci-Fi'], actors: ['Mia Holt'] }, 3 / Math.SQRT2],
  [{ genres: ['War'], actors: ['Al Vance'] }, 0],
])('scores %j by its cosine with the profile', (facts, projection) => {
  expect(predict(facts).score).toBeCloseTo(projection / length, 12);
});

test('cannot score a movie of which nothing is known', () => {
  expect(predict({ genres: [] }).score).toBeNaN();
});

test('cannot score anything when all ratings are equal', () => {
  const equal = gave([orbit, signal, vows], 4);
  expect(predict({ genres: ['Sci-Fi'] }, equal).score).toBeNaN();
});
