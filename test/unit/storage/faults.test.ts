import { createFoyer } from '../../../src/stores/foyer';
import { films } from '../../stand-ins/movies';
import { startPhone } from '../../support/phone';
import { digest, lifeOf } from './lifeOf';

const troubleOf = phone => phone.data.state.getState().trouble;

async function usedPhone() {
  const phone = await startPhone({ alias: 'Ana' });
  await phone.data.changeAll(lifeOf({ ratings: 20, peers: 2, each: 20 }));
  await phone.library.addToWatchlist(films.up);
  return phone;
}

test('a failed write is shown and changes nothing, and a later one works', async () => {
  const phone = await usedPhone();
  const before = phone.data.get();
  phone.storage.writesLeft = 0;
  await phone.library.rate(films.matrix, 4);
  expect(phone.notice()).toMatchObject({
    isError: true,
    text: expect.stringMatching(/could not be saved/),
  });
  expect(phone.data.get()).toBe(before);

  phone.storage.writesLeft = Infinity;
  await phone.library.rate(films.alien, 3);
  const { ratings } = (await startPhone({ disk: phone.disk })).data.get();
  expect([ratings.has(films.matrix.id), ratings.has(films.alien.id)]).toEqual([
    false,
    true,
  ]);
});

test('killed at any write of a change too large for one call, a phone has all of it or none', async () => {
  const original = await startPhone({ alias: 'Ana' });
  await original.data.changeAll(lifeOf({ ratings: 5, peers: 520, each: 1 }));
  const change = lifeOf({ ratings: 5, peers: 520, each: 1, first: 3 })(
    original.data.get(),
  );
  const outcomes = [];

  for (let writesLeft = 0; writesLeft < 6; writesLeft++) {
    const phone = await startPhone({ disk: new Map(original.disk) });
    phone.storage.writesLeft = writesLeft;
    const saved = await phone.data.changeAll(() => change);
    const restarted = await startPhone({ disk: phone.disk });
    expect(troubleOf(restarted)).toBeNull();
    expect(digest(restarted) === digest(saved ? phone : original)).toBe(true);
    expect(
      [...phone.disk.keys()].filter(key => key.startsWith('peerRatings/')),
    ).toHaveLength(520);
    outcomes.push(!!saved);
  }
  expect(outcomes).toEqual([false, false, false, true, true, true]);
});

test('a failed read is not a fresh install, and can be tried again', async () => {
  const original = await usedPhone();
  const phone = await startPhone({
    disk: new Map(original.disk),
    failReads: true,
  });
  expect(troubleOf(phone)).toBe('unreadable');
  await phone.data.carryOn();
  expect(await phone.profile.setAlias('Someone new')).toBeNull();
  expect(phone.disk).toEqual(original.disk);

  phone.storage.failReads = false;
  await phone.data.reopen();
  await phone.identity.checked();
  expect(troubleOf(phone)).toBeNull();
  expect(digest(phone)).toBe(digest(original));
});

test('a store from a newer version is left alone', async () => {
  const { disk } = await usedPhone();
  disk.set('ratings', '{"format":3}');
  const phone = await startPhone({ disk: new Map(disk) });
  await phone.data.carryOn();
  expect(troubleOf(phone)).toBe('newerFormat');
  expect(phone.disk).toEqual(disk);
});

test.each([
  ['cut short', value => value.slice(0, -9)],
  ['of the wrong shape', () => '[["stars"],[11]]'],
  ['missing', () => undefined],
])(
  'any value %s is noticed and set aside, and costs only its own rows',
  async (_, spoil) => {
    const original = await usedPhone();
    for (const [key, value] of original.disk) {
      const spoilt = spoil(value);
      const disk = new Map(
        [...new Map(original.disk).set(key, spoilt)].filter(([, text]) => text),
      );
      const phone = await startPhone({ disk: new Map(disk) });
      expect([key, troubleOf(phone)]).toEqual([key, 'damaged']);
      expect(phone.disk).toEqual(disk);

      await phone.data.carryOn();
      const mended = await startPhone({ disk: phone.disk });
      expect([key, troubleOf(mended)]).toEqual([key, null]);
      expect([...mended.disk.values()].includes(spoilt)).toBe(
        // A damaged copy of the identity could hold the key.
        spoilt !== undefined && !key.startsWith('identity'),
      );
      for (const name of [
        'identity',
        'ratings',
        'watchlist',
        'peers',
        'peerRatings',
      ]) {
        const whole = digest(mended, name) === digest(original, name);
        expect([key, name, whole]).toEqual([
          key,
          name,
          name === 'identity' || !key.startsWith(`${name}/`),
        ]);
      }
    }
  },
);

test('one bad row costs only that row', async () => {
  const { disk } = await usedPhone();
  disk.set(
    'ratings/all/0a',
    disk.get('ratings/all/0a').replace('"tt9000004",2.5', '"tt9000004",25'),
  );
  const phone = await startPhone({ disk });
  expect(troubleOf(phone)).toBe('damaged');
  expect(phone.data.get().ratings.size).toBe(19);
});

test("the owner's data is shown, and can be changed, before peers' ratings are read", async () => {
  const { ports, disk } = await usedPhone();
  let release;
  const held = new Promise(resolve => (release = resolve));
  const getMany = async keys => {
    await (keys.includes('peerRatings') && held);
    return ports.storage.getMany(keys);
  };
  const { data, library } = createFoyer({
    ...ports,
    storage: { ...ports.storage, getMany },
  });
  await new Promise(shown => data.state.subscribe(shown));
  await library.rate(films.matrix, 5);
  expect([data.get().ratings.size, data.get().peers.size]).toEqual([21, 0]);

  release();
  await data.opened();
  expect([data.get().ratings.size, data.get().peers.size]).toEqual([21, 2]);
  expect(digest(await startPhone({ disk }))).toBe(digest({ data }));
});
