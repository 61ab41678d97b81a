import { dayOf } from '../../../src/lib/dates';
import { listOf } from '../../../src/lib/rows';
import {
  diaryOrders,
  diaryEntries,
  rowsNoted,
  seenButUnrated,
  underMonths,
} from '../../../src/library/diary';
import { sortedEntries } from '../../../src/library/sortAndFilter';
import { MAX_NOTE_CHARS } from '../../../src/model/library';
import { films } from '../../stand-ins/movies';
import { startPhone } from '../../support/phone';
import { anaAndBo, swap } from '../../support/swap';
import { exported, logViewing, restore } from './owner';

const { alien, heat, jaws } = films;
const diaryOf = phone => listOf(phone.data.get().diary);

test('"Watched today" logs once, as a rewatch if the movie was seen, and can be undone', async () => {
  const phone = await startPhone();
  await phone.library.markSeen(heat);
  await logViewing(phone, heat, null);
  await Promise.all([
    phone.library.logToday(heat),
    phone.library.logToday(heat),
  ]);
  expect(diaryOf(phone)).toMatchObject([
    { watchedOn: null, rewatch: false },
    { watchedOn: dayOf(phone.ports.clock.now()), rewatch: true },
  ]);
  await phone.notice().undo();
  expect(diaryOf(phone)).toMatchObject([{ watchedOn: null }]);
});

test('a movie marked as seen is no entry', async () => {
  const phone = await startPhone();
  await phone.library.markSeen(heat);
  await phone.library.logToday(films.alien);
  expect([...diaryEntries(phone.data.get().diary).values()]).toMatchObject([
    { movieId: films.alien.id },
  ]);
});

test('stars neither make, change nor remove an entry', async () => {
  const phone = await startPhone();
  await phone.library.rate(heat, 3);
  expect(diaryOf(phone)).toEqual([]);
  await logViewing(phone, heat, '2019-03-01', 'Loud');
  const before = diaryOf(phone);
  await phone.library.rate(heat, 5);
  await phone.library.deleteRating(heat.id);
  expect(diaryOf(phone)).toEqual(before);
});

test('logging a watchlisted movie asks about it, and editing that entry does not', async () => {
  const phone = await startPhone();
  const asked = () => phone.library.state.getState().watched;
  await logViewing(phone, heat, '2019-03-01');
  await phone.library.addToWatchlist(heat);
  await phone.library.saveViewing(heat, { ...diaryOf(phone)[0], note: 'Loud' });
  expect(asked()).toBeNull();
  await phone.library.logToday(heat);
  expect(asked()).toBe(heat);
});

test('the longest note keeps its line breaks through a deletion undone, a restart and a restore', async () => {
  const phone = await startPhone({ alias: 'Ana' });
  const note = 'One.\n\n"Two" '.padEnd(MAX_NOTE_CHARS, '映');
  await logViewing(phone, heat, '2019-03-01', note);
  await phone.library.deleteViewing(heat, diaryOf(phone)[0]);
  expect(diaryOf(phone)).toEqual([]);
  await phone.notice().undo();

  const fresh = await startPhone();
  await restore(fresh, await exported(await startPhone({ disk: phone.disk })));
  expect(diaryOf(fresh)).toMatchObject([{ movieId: heat.id, note }]);
});

test('nothing of the diary reaches a peer', async () => {
  const { ana, bo } = await anaAndBo();
  await ana.library.rate(heat, 4, true);
  await logViewing(ana, heat, '2019-03-01', 'Secret');
  await logViewing(ana, jaws, '2019-03-01');
  await swap(ana, bo);
  const held = [...bo.disk.values()].join();
  expect(held).toContain(heat.id);
  expect(held).not.toMatch(new RegExp(`Secret|2019-03-01|${jaws.id}`));
});

describe('a diary', () => {
  let phone;
  beforeAll(async () => {
    phone = await startPhone();
    await logViewing(phone, jaws, null, 'As a child, over there');
    await logViewing(
      phone,
      heat,
      '2025-12-31',
      'With Zoë\nat the 東京物語 club',
    );
    await logViewing(phone, heat, '2026-01-20');
    await logViewing(phone, alien, '2026-01-01');
    await phone.library.rate(alien, 4);
  });

  test('is listed by month, latest first and the undated last', () => {
    const entries = sortedEntries(
      phone.data.get().diary,
      phone.movies.resolver(),
      diaryOrders.recent,
    );
    expect(underMonths(entries).map(line => line.movie?.title ?? line)).toEqual(
      [
        { month: '2026-01', count: 2 },
        'Heat',
        'Alien',
        { month: '2025-12', count: 1 },
        'Heat',
        { month: '', count: 1 },
        'Jaws',
      ],
    );
  });

  test('gives each unrated movie once, with its latest day', () => {
    const { diary, ratings } = phone.data.get();
    expect(listOf(seenButUnrated(diary, ratings))).toMatchObject([
      { movieId: jaws.id },
      { movieId: heat.id, watchedOn: '2026-01-20' },
    ]);
  });

  test.each([
    ['club zoe', ['2025-12-31']],
    ['物語', ['2025-12-31']],
    ['chi', [null]],
    ['her', []],
    ['zoe child', []],
    [' ', []],
  ])('is searched for the note %j', (query, days) => {
    const { diary } = phone.data.get();
    expect(
      [...rowsNoted(diary, diary, query)].map(row => row.watchedOn),
    ).toEqual(days);
  });
});
