import { omit } from 'es-toolkit/object';
import {
  effectsOf,
  sharingExceptions,
} from '../../../../src/files/import/effects';
import { partialMovie } from '../../../../src/movies/movie';
import { films } from '../../../stand-ins/movies';
import { withRatings } from '../../../support/history';
import { startPhone } from '../../../support/phone';
import { csv, importing, pick, stepOf, zipOf } from './reading';

const { heat, alien, jaws, up } = films;
const sheet = (...rows) => csv('Title,Year,Rating,Date', ...rows);
const ratingOf = (phone, { id }) => phone.data.get().ratings.get(id);

const account = zipOf({
  'ratings.csv': sheet('Heat,1995,5,2023-05-05', 'Up,2009,3,2019-03-01'),
  'watchlist.csv': csv('Date,Name,Year', '2021-06-01,Alien,1979'),
  'watched.csv': csv('Name,Year', 'Jaws,1975'),
});

async function phoneThatRatedHeat(shared = true) {
  const phone = await startPhone({ alias: 'Ana' });
  const at = new Date(2022, 5, 15, 12).getTime();
  await phone.data.changeAll(data =>
    withRatings(data, [{ movie: heat, stars: 2, shared, at }]),
  );
  return phone;
}

test('the preview writes nothing, and the import is one write, private unless chosen', async () => {
  const phone = await startPhone();
  const { writes } = phone.storage;
  await pick(phone, account);
  expect(phone.storage.writes).toBe(writes);
  await Promise.all([phone.imports.confirm(), phone.imports.confirm()]);
  expect(phone.storage.writes).toBe(writes + 1);

  const { ratings, watchlist, diary, movies, profile } = (
    await startPhone({ disk: phone.disk })
  ).data.get();
  expect(ratings.get(up.id)).toEqual({
    movieId: up.id,
    stars: 3,
    revision: 1,
    ratedAt: '2019-03-01',
    updatedAt: profile.lastUpdatedAt,
    shared: false,
    privateByDefault: true,
  });
  expect([...watchlist.values()]).toEqual([
    { movieId: alien.id, addedAt: '2021-06-01' },
  ]);
  expect([...diary.values()]).toMatchObject([
    { movieId: jaws.id, watchedOn: null },
  ]);
  expect(movies.size).toBe(4);
});

test('the same file again changes nothing, even as shared', async () => {
  const phone = await startPhone();
  await importing(phone, account);
  const before = omit(phone.data.get(), ['profile']);
  expect((await pick(phone, account)).plan).toMatchObject({
    new: [],
    changed: [],
    unchanged: { length: 4 },
  });
  await importing(phone, account, true);
  expect(omit(phone.data.get(), ['profile'])).toEqual(before);
});

test('a newer row replaces the stars and moves updatedAt on, and a private rating stays private', async () => {
  const phone = await phoneThatRatedHeat(false);
  const before = ratingOf(phone, heat);
  await importing(phone, account, true);
  expect(ratingOf(phone, heat)).toMatchObject({
    stars: 5,
    shared: false,
    ratedAt: '2023-05-05',
  });
  expect(ratingOf(phone, heat).updatedAt).toBeGreaterThan(before.updatedAt);
  expect(ratingOf(phone, up).shared).toBe(true);
});

test('an older row never replaces a newer rating', async () => {
  const phone = await phoneThatRatedHeat();
  const { plan } = await pick(phone, sheet('Heat,1995,5,2019-01-01'));
  expect(plan.unchanged).toMatchObject([
    { remark: 'You keep your newer 2 stars.' },
  ]);
});

test.each(['', '2022-06-15', '2099-01-01'])(
  'a row dated "%s" overwrites only if the owner says so',
  async date => {
    const phone = await phoneThatRatedHeat();
    const file = sheet(`Heat,1995,5,${date}`);
    await pick(phone, file);
    await phone.imports.keepAllAsWritten();
    await phone.imports.confirm();
    expect(ratingOf(phone, heat).stars).toBe(2);

    const [{ match }] = (await pick(phone, file)).plan.doubtful;
    await phone.imports.choose(match.row.key, { stars: 'file' });
    await phone.imports.confirm();
    expect(ratingOf(phone, heat).stars).toBe(5);
  },
);

test('a row with an IMDb id is weighed against a rating made before the id was known', async () => {
  const phone = await startPhone();
  await phone.library.rate(
    partialMovie({ id: 'tinorbit-2011', title: 'Tin Orbit', year: 2011 }),
    2,
  );
  await importing(
    phone,
    csv(
      'Const,Your Rating,Date Rated,Title,Year',
      'tt99000001,9,2015-01-01,Tin Orbit,2011',
    ),
  );
  expect([...phone.data.get().ratings.values()]).toMatchObject([
    { movieId: 'tt99000001', stars: 2, shared: true },
  ]);
});

test('a rating made while the preview is open is not overwritten', async () => {
  const phone = await startPhone();
  await pick(phone, account);
  await phone.library.rate(up, 1);
  await phone.imports.confirm();
  expect([ratingOf(phone, up).stars, ratingOf(phone, heat).stars]).toEqual([
    1, 5,
  ]);
});

test('a failed write keeps the preview, to try again', async () => {
  const phone = await startPhone();
  phone.storage.writesLeft = 0;
  await importing(phone, account);
  expect(phone.notice().isError).toBe(true);
  expect(phone.data.get().ratings.size).toBe(0);

  phone.storage.writesLeft = Infinity;
  await phone.imports.confirm();
  expect(phone.data.get().ratings.size).toBe(2);
});

test('cancelling while a file is read leaves the picker as it was', async () => {
  const phone = await startPhone();
  const stop = phone.imports.state.subscribe(
    ({ progress }) => progress && phone.imports.cancel(),
  );
  expect(await pick(phone, account)).toEqual({ name: 'start' });
  stop();
  expect((await pick(phone, account)).name).toBe('preview');
});

test('a movie that the import rates comes off the watchlist, and back on with Undo', async () => {
  const phone = await startPhone();
  await phone.library.addToWatchlist(up);
  const { plan } = await pick(phone, sheet('Up,2009,3,'));
  expect(plan.new[0].remark).toBe('It comes off your watchlist.');
  await phone.imports.confirm();
  expect(phone.data.get().watchlist.size).toBe(0);
  await phone.imports.undo();
  expect(phone.data.get().watchlist.size).toBe(1);
});

describe('sharing', () => {
  const file = sheet(
    'Heat,1995,5,2023-05-05',
    'Up,2009,3,',
    'Jaws,1975,4,',
    'Alien,1979,4,',
  );
  const offered = phone =>
    [...phone.data.get().ratings.values()].flatMap(rating =>
      rating.privateByDefault ? rating.movieId : [],
    );

  async function phoneWithAPast() {
    const phone = await phoneThatRatedHeat();
    await phone.library.rate(up, 1, false);
    await phone.library.deleteRating(up.id);
    return phone;
  }

  test('a rating made private under a corrected name is not offered once that is undone', async () => {
    const phone = await startPhone();
    await importing(phone, sheet('Salt Raod,2015,4,'), false);
    const movie = phone.movies.resolver().get(offered(phone)[0]);
    const { movieId } = await phone.search.correctMovie(movie, {
      ...movie,
      title: 'Salt Road',
    });
    const correction = phone.notice();
    await phone.library.setShared([movieId], true);
    await phone.library.setShared([movieId], false);

    await correction.undo();
    expect(ratingOf(phone, movie).shared).toBe(false);
    expect(offered(phone)).toEqual([]);
  });

  test.each([true, false])(
    'is as the preview said, where the choice is %s',
    async share => {
      const phone = await phoneWithAPast();
      const { plan } = await pick(phone, file);
      expect(effectsOf(plan).fresh).toBe(2);
      expect(sharingExceptions(plan)).toBe(
        '1 rating that you had shared stays so. 1 rating that you had kept private stays so.',
      );
      await importing(phone, file, share);
      expect(
        [heat, up, jaws, alien].map(movie => ratingOf(phone, movie).shared),
      ).toEqual([true, false, share, share]);
    },
  );

  test('never comes from undoing "make all private"', async () => {
    const phone = await phoneThatRatedHeat();
    await importing(phone, file);
    await phone.library.setShared([heat.id, jaws.id], false);
    await phone.notice().undo();
    expect([heat, jaws].map(movie => ratingOf(phone, movie).shared)).toEqual([
      true,
      false,
    ]);
  });

  test('is offered later only for ratings that the owner never made private', async () => {
    const phone = await phoneWithAPast();
    await importing(phone, file);
    await phone.library.rate(jaws, 5);
    expect(offered(await startPhone({ disk: phone.disk })).sort()).toEqual([
      jaws.id,
      alien.id,
    ]);
    await phone.library.setShared([alien.id], false);
    expect(offered(phone)).toEqual([jaws.id]);
    await phone.library.setShared([jaws.id], true);
    expect(offered(phone)).toEqual([]);
  });
});

test('changing how a file is read keeps the owner’s choices, and a wrong change keeps the file', async () => {
  const phone = await startPhone();
  await pick(phone, sheet('Heat,1995,4,'));
  await phone.imports.setShare(true);
  await phone.imports.answer('scale', '10');
  await phone.imports.answer('encoding', 'morse');
  expect(phone.notice().text).toContain('not an encoding');
  expect(stepOf(phone).name).toBe('preview');
  await phone.imports.confirm();
  expect(ratingOf(phone, heat)).toMatchObject({ stars: 2, shared: true });
});

describe('undo', () => {
  test('still takes the import back after answers alone were saved', async () => {
    const phone = await phoneThatRatedHeat();
    const file = sheet('Heat,1995,5,2022-06-15', 'Up,2009,3,');
    await importing(phone, file);
    const [{ match }] = (await pick(phone, file)).plan.doubtful;
    await phone.imports.choose(match.row.key, { stars: 'mine' });
    await phone.imports.confirm();
    await phone.imports.undo();
    expect(phone.notice().text).toBe('Import undone.');
    expect([...phone.data.get().ratings.keys()]).toEqual([heat.id]);
  });

  test('says so when nothing was left to take back', async () => {
    const phone = await startPhone();
    await importing(phone, sheet('Up,2009,3,'));
    await phone.library.rate(up, 5);
    await phone.imports.undo();
    expect(phone.notice().text).toMatch(/^Nothing was undone/);
  });

  test('puts everything back, and dates the old stars after the imported ones', async () => {
    const phone = await phoneThatRatedHeat();
    await phone.library.hide(up);
    const before = phone.data.get();
    await importing(phone, account);
    const imported = ratingOf(phone, heat);
    await phone.imports.undo();

    const changing = ['profile', 'ratings'];
    expect(omit(phone.data.get(), changing)).toEqual(omit(before, changing));
    expect([...phone.data.get().ratings.values()]).toEqual([
      {
        ...before.ratings.get(heat.id),
        updatedAt: expect.any(Number),
        givenAt: before.ratings.get(heat.id).updatedAt,
        revision: 4,
      },
    ]);
    expect(ratingOf(phone, heat).updatedAt).toBeGreaterThan(imported.updatedAt);
  });

  test('keeps what the owner has done since', async () => {
    const phone = await phoneThatRatedHeat();
    await importing(phone, account, true);
    await phone.library.rate(up, 4.5);
    await phone.library.setShared([heat.id], false);
    await phone.imports.undo();

    expect(phone.notice().text).toContain('except for 1 thing');
    expect(ratingOf(phone, up).stars).toBe(4.5);
    expect(phone.data.get().movies.has(up.id)).toBe(true);
    expect(ratingOf(phone, heat)).toMatchObject({ stars: 2, shared: false });
  });
});
