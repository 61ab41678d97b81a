import { range } from 'es-toolkit/math';
import { STAR_STEPS } from '../../../src/model/values';
import { manyFilms } from '../../stand-ins/movies';
import { withMeetings, withRatings } from '../../support/history';

const opinions = (count, first) =>
  manyFilms(count, first).map((movie, n) => ({
    movie,
    stars: STAR_STEPS[n % 10],
    at: 1.7e12 + n * 1000,
    shared: n % 3 > 0,
  }));

/** A change that adds that many ratings and peers. */
export const lifeOf =
  ({ ratings = 0, peers = 0, each = 0, first = 0 }) =>
  data =>
    withMeetings(
      withRatings(data, opinions(ratings, first)),
      range(peers).map(n => ({
        alias: `Peer ${n}`,
        opinions: opinions(each, first + n * 10),
      })),
    );

/** The data as text that does not depend on order. Jest is slow at comparing large Maps. */
export const digest = ({ data }, collection?) =>
  JSON.stringify(
    collection ? data.get()[collection] : data.get(),
    (_, value) =>
      value instanceof Map || value?.constructor === Object
        ? [...(value instanceof Map ? value : Object.entries(value))].sort(
            ([a], [b]) => (a < b ? -1 : 1),
          )
        : value,
  );
