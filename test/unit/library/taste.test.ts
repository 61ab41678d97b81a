import { finish } from '../../../scripts/finish';
import { differencesFrom } from '../../../src/library/differences';
import { diaryYears, tasteOf } from '../../../src/library/taste';
import { films, fixedSource } from '../../stand-ins/movies';
import { withMeetings, withRatings } from '../../support/history';
import { startPhone } from '../../support/phone';
import { logViewing } from './owner';

const { bladeRunner, heat, fargo, jaws } = films;
const alien = { ...films.alien, runtime: 120, language: 'en' };
const amelie = { ...films.amelie, runtime: 120, language: 'fr' };
const opinions = (...pairs) =>
  pairs.map(([movie, stars]) => ({ movie, stars }));

let phone;
const taste = year =>
  finish(tasteOf(phone.data.get(), phone.movies.resolver(), year));
const listed = groups =>
  groups.map(
    ({ name, movies }) =>
      `${name}: ${movies.map(({ movie }) => movie.title).join(', ')}`,
  );

beforeAll(async () => {
  phone = await startPhone({ source: fixedSource([alien, amelie]) });
  await phone.data.changeAll(data =>
    withMeetings(
      withRatings(
        data,
        opinions([bladeRunner, 4], [alien, 5], [heat, 1], [fargo, 2]),
      ),
      [
        {
          alias: 'Bo',
          opinions: opinions([alien, 2], [heat, 3], [fargo, 2.5], [jaws, 5]),
        },
        { alias: 'Cy', opinions: opinions([heat, 4]) },
      ],
    ),
  );
  await logViewing(phone, alien, '2025-12-31');
  await logViewing(phone, alien, '2026-01-01');
  await logViewing(phone, alien, '2026-01-09');
  await logViewing(phone, amelie, '2026-03-05');
});

test('all time holds every rated or seen movie, and dates it by the diary alone', () => {
  const { all, hours, undated, periods, decades, genres, languages } =
    taste(null);
  expect(all).toMatchObject({ movies: { length: 5 }, rated: 4, mean: 3 });
  expect({ hours, undated }).toEqual({ hours: 8, undated: 3 });
  expect(listed(periods)).toEqual(['2025: Alien', '2026: Alien, Amélie']);
  expect(listed(decades)).toEqual([
    '1970s: Alien',
    '1980s: Blade Runner',
    '1990s: Fargo, Heat',
    '2000s: Amélie',
  ]);
  expect(genres[0]).toMatchObject({
    name: 'Comedy',
    movies: { length: 2 },
    mean: 2,
  });
  expect(listed(languages)).toEqual(['en: Alien', 'fr: Amélie']);
});

test('a year holds what was watched in it, by month', () => {
  expect(finish(diaryYears(phone.data.get().diary))).toEqual(['2026', '2025']);
  const { all, hours, periods, directors } = taste('2026');
  expect([all.mean, hours, directors]).toEqual([5, 6, []]);
  expect(periods.map(({ movies }) => movies.length).join('')).toBe(
    '101000000000',
  );
});

test('a favourite director needs two movies', () => {
  expect(listed(taste(null).directors)).toEqual([
    'Ridley Scott: Alien, Blade Runner',
  ]);
});

test('a difference from two people outranks a slightly wider one from one', () => {
  const { peerRatings } = phone.data.get();
  expect(
    finish(differencesFrom(peerRatings, taste(null).all.movies)),
  ).toMatchObject([
    { movie: { title: 'Heat' }, stars: 1, theirMean: 3.5, people: 2 },
    { movie: { title: 'Alien' }, stars: 5, theirMean: 2, people: 1 },
  ]);
});
