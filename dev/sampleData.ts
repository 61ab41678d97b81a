/** Made-up people and their made-up tastes, the same at every run. */
import { sortBy } from 'es-toolkit/array';
import { clamp, meanBy } from 'es-toolkit/math';
import type { Data } from '../src/model/data';
import type { Movie } from '../src/model/movie';
import { seededRandom } from '../src/lib/random';
import { addToWatchlist } from '../src/library/changes';
import {
  withMeetings,
  withRatings,
  type Opinion,
} from '../test/support/history';
import { withSampleDiary } from './sampleDiary';

const DAY = 86_400_000;

export const places = {
  Berlin: { lat: 52.52, lon: 13.41 },
  Hamburg: { lat: 53.55, lon: 10.0 },
  Lisbon: { lat: 38.72, lon: -9.14 },
  London: { lat: 51.51, lon: -0.12 },
  'New York City': { lat: 40.72, lon: -74.0 },
  Tokyo: { lat: 35.69, lon: 139.69 },
  Venice: { lat: 45.44, lon: 12.33 },
};

/** From -1 to 1. */
const leaning = (about: string) => seededRandom(about)() * 2 - 1;

/** Famous movies and favourite genres are the likeliest to have been seen. */
export function sampleOpinions(
  person: string,
  catalogue: readonly Movie[],
  count: number,
): Opinion[] {
  const random = seededRandom(person);
  const all = catalogue.map(movie => {
    const taste = meanBy(movie.genres, genre => leaning(person + genre));
    const stars =
      2.5 +
      0.15 * (movie.acclaim ?? 6) +
      1.1 * leaning(movie.id) +
      1.3 * taste +
      random() -
      0.5;
    return {
      movie,
      stars: clamp(Math.round(stars * 2) / 2, 0.5, 5),
      shared: random() > 0.12,
      at: Date.now() - Math.floor(random() * 700 * DAY),
      turn: random() / 4 ** (1.2 * (movie.popularity ?? 0) + taste),
    };
  });
  return sortBy(all, ['turn']).slice(0, count);
}

const meetings: [
  alias: string,
  ratings: number,
  daysAgo: number,
  place: keyof typeof places | null,
][] = [
  ['Noor', 340, 124, 'Venice'],
  ['Kestrel', 180, 63, 'Berlin'],
  ['Tomás', 150, 48, 'Lisbon'],
  ['Row F', 90, 33, null],
  ['Ingrid', 260, 21, 'Hamburg'],
  ['Matinee Mo', 120, 8, 'Berlin'],
  ['Wren', 210, 8, 'Berlin'],
  ['Kestrel', 220, 1, 'Berlin'],
];

/** Adds a library, a diary, a watchlist and some months of meetings. */
export function withSampleLife(
  data: Data,
  catalogue: readonly Movie[],
  name: string,
): Data {
  const watched = sampleOpinions(name, catalogue, 90);
  const opinions = watched
    .slice(0, 86)
    .filter(({ movie }) => !data.ratings.has(movie.id));
  let next = withSampleDiary(
    withRatings(data, opinions.slice(6)),
    opinions.slice(6),
    watched.slice(86),
  );
  opinions.slice(0, 6).forEach(({ movie }, weeks) => {
    next = {
      ...next,
      ...addToWatchlist(next, movie, Date.now() - weeks * 7 * DAY),
    };
  });
  return withMeetings(
    {
      ...next,
      profile: { ...next.profile, alias: next.profile.alias || name },
    },
    meetings.map(([alias, ratings, daysAgo, place], number) => ({
      id: `00000000-0000-4000-8000-00000000000${number}`,
      alias,
      opinions: sampleOpinions(alias, catalogue, ratings),
      startedAt: Date.now() - daysAgo * DAY + number * 420_000,
      placeLabel: place,
      ...(place && places[place]),
    })),
  );
}
