import { peerIdOf } from '../../../src/people/identity';
import { newOwner } from '../../../src/people/newOwner';
import { createFoyer } from '../../../src/stores/foyer';
import format1 from '../../fixtures/stores/format-1.json';
import { films } from '../../stand-ins/movies';
import { memoryStore } from '../../stand-ins/storage';
import { keysOf } from '../../support/keysOf';
import { startPhone } from '../../support/phone';
import { lastFile, PASSPHRASE, restore } from '../library/owner';

const [, [RELEASED_KEY]] = JSON.parse(format1['identity/all/0a']);

function releasedDisk() {
  const disk = new Map(Object.entries(format1));
  keysOf(disk).clear();
  return disk;
}

const keyOf = phone => phone.data.get().identity.secretKey;
const idOf = phone => phone.data.get().profile.peerId;
const problemOf = phone => phone.identity.state.getState().problem;
const kept = disk => [...keysOf(disk).values()];
/** Half a key counts, since damage can cut one short. */
const holds = (disk, key) => [...disk].join().includes(key.slice(0, 32));

async function usedPhone() {
  const phone = await startPhone({ alias: 'Ana' });
  await phone.library.rate(films.matrix, 4);
  return phone;
}

test("a fresh install never puts its key in storage, and removes an earlier install's", async () => {
  const earlier = await usedPhone();
  const { disk } = earlier;
  disk.clear();
  const written = jest.spyOn(disk, 'set');
  const phone = await startPhone({ disk });

  expect(idOf(phone)).not.toBe(idOf(earlier));
  expect([...keysOf(disk)]).toEqual([[idOf(phone), keyOf(phone)]]);
  expect(holds(written.mock.calls, idOf(phone))).toBe(true);
  expect(holds(written.mock.calls, keyOf(phone))).toBe(false);
});

test('the key of format 1 moves, and leaves no spare page or damaged copy', async () => {
  const page = format1['identity/all/0a'];
  const disk = releasedDisk()
    .set('identity/all/0b', page)
    .set('damaged:1:identity/all/0a', page.slice(0, -9));
  await startPhone({ disk });

  expect(holds(disk, RELEASED_KEY)).toBe(false);
  expect(keyOf(await startPhone({ disk }))).toBe(RELEASED_KEY);
});

test.each([
  { conditions: { keyStore: 'locked' } },
  { conditions: { keyStore: 'forgetful' } },
  { writesLeft: 0 },
  { writesLeft: 1 },
])('with %j the key stays in storage until the next launch', async fault => {
  const disk = releasedDisk();
  const phone = await startPhone({ disk, ...fault });
  expect(await phone.identity.requireKey()).toBe(true);
  expect(holds(disk, RELEASED_KEY)).toBe(true);

  await startPhone({ disk });
  expect(holds(disk, RELEASED_KEY)).toBe(false);
  expect(kept(disk)).toEqual([RELEASED_KEY]);
});

test('a silent key store holds up neither the first screen nor a rating', async () => {
  const { ports, conditions } = await usedPhone();
  conditions.keyStore = 'silent';
  const fresh = createFoyer({ ...ports, storage: memoryStore() });
  await new Promise(shown => fresh.data.state.subscribe(shown));
  expect(fresh.data.get().profile.alias).toBe('');

  for (const storage of [ports.storage, memoryStore(releasedDisk())]) {
    const { data, library } = createFoyer({ ...ports, storage });
    await data.opened();
    await library.rate(films.up, 5);
    expect(data.get().ratings.has(films.up.id)).toBe(true);
  }
});

test('a locked key store is mentioned only when the key is needed, and is read again then', async () => {
  const before = await usedPhone();
  const phone = await startPhone({
    disk: before.disk,
    conditions: { keyStore: 'locked' },
  });
  expect(problemOf(phone)).toBeNull();

  await phone.exchange.start();
  await phone.backup.exportEncrypted(PASSPHRASE);
  expect(problemOf(phone)).toBe('locked');
  expect(phone.exchange.state.getState().mode).toBe('idle');
  expect(phone.files.shared).toEqual([]);

  phone.conditions.keyStore = 'open';
  await phone.exchange.start();
  expect(phone.exchange.state.getState().mode).toBe('on');
  expect([problemOf(phone), keyOf(phone)]).toEqual([null, keyOf(before)]);
  phone.dispose();
});

test.each([
  ['nothing', keys => keys.clear()],
  ['no key', (keys, id) => keys.set(id, 'garbled')],
  ['another key', (keys, id) => keys.set(id, RELEASED_KEY)],
])(
  'a key store that holds %s is announced, and only the owner takes a new peer ID',
  async (_, spoil) => {
    const before = await usedPhone();
    const { disk } = before;
    spoil(keysOf(disk), idOf(before));
    const phone = await startPhone({ disk });
    expect([problemOf(phone), idOf(phone)]).toEqual(['missing', idOf(before)]);

    await phone.identity.takeNewPeerId();
    const newId = idOf(phone);
    await phone.identity.takeNewPeerId();
    const later = await startPhone({ disk });
    expect(newId).not.toBe(idOf(before));
    expect([problemOf(later), idOf(later)]).toEqual([null, newId]);
    expect(peerIdOf({ secretKey: keyOf(later) })).toBe(newId);
    expect(later.data.get().ratings).toEqual(before.data.get().ratings);
  },
);

test('a backup brings a lost key back', async () => {
  const before = await usedPhone();
  const { disk } = before;
  await before.backup.exportEncrypted(PASSPHRASE);
  keysOf(disk).clear();
  await restore(await startPhone({ disk }), lastFile(before));

  expect(kept(disk)).toEqual([keyOf(before)]);
  expect(holds(disk, keyOf(before))).toBe(false);
});

test('a damaged key of format 1 is announced as missing, and its copy is kept', async () => {
  const disk = releasedDisk();
  disk.set('identity/all/0a', format1['identity/all/0a'].slice(0, -1));
  const phone = await startPhone({ disk });
  await phone.data.carryOn();
  await phone.identity.checked();

  expect(problemOf(phone)).toBe('missing');
  expect(idOf(phone)).toBe(peerIdOf({ secretKey: RELEASED_KEY }));
  expect(holds(disk, RELEASED_KEY)).toBe(true);
});

test.each([
  ['open', 0],
  ['open', 1],
  ['locked', 0],
  ['locked', 1],
])(
  'a change of identity, with the key store %s and %d writes left, leaves one whole identity',
  async (keyStore, writesLeft) => {
    const phone = await usedPhone();
    const { identity, profile } = newOwner(0);
    const expected = writesLeft ? identity : phone.data.get().identity;
    phone.conditions.keyStore = keyStore;
    phone.storage.writesLeft = writesLeft;
    await phone.data.change(() => ({ identity, profile }));

    const later = await startPhone({ disk: phone.disk });
    expect(idOf(later)).toBe(peerIdOf(expected));
    expect(kept(phone.disk)).toEqual([expected.secretKey]);
    expect(holds(phone.disk, expected.secretKey)).toBe(false);
  },
);

test('an install on a full disk can be tried again', async () => {
  const phone = await startPhone({ writesLeft: 0 });
  expect(await phone.profile.setAlias('Ana')).toBeNull();
  phone.storage.writesLeft = Infinity;
  await phone.data.reopen();
  expect(kept(phone.disk)).toEqual([keyOf(phone)]);
  expect(idOf(await startPhone({ disk: phone.disk }))).toBe(idOf(phone));
});
