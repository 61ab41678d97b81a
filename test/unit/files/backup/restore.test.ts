import fc from '../../../support/fastCheck';
import { omit } from 'es-toolkit/object';
import { mapRows } from '../../../../src/lib/rows';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { films, manyFilms } from '../../../stand-ins/movies';
import { peerIdFor, withMeetings } from '../../../support/history';
import { startPhone } from '../../../support/phone';
import { stepOf } from '../import/reading';
import { lastFile, PASSPHRASE, restore } from '../../library/owner';
import { anyCollections, anyPreferences } from './anyData';

const released = name =>
  readFileSync(join(__dirname, '../../../fixtures/backups', name), 'utf8');
const plain = released('export-v1.txt');
const encrypted = released('backup-v1.txt');

function edited(file, edit) {
  const json = JSON.parse(file);
  edit(json);
  return JSON.stringify(json, null, 2);
}

/** A restore gives out versions of its own, and leaves outdated lists behind. */
const contentOf = ({ profile, ratings, runs: _, ...rest }) => ({
  ...rest,
  profile: omit(profile, [
    'epoch',
    'lastUpdatedAt',
    'lastRevision',
    'backedUpAt',
  ]),
  ratings: mapRows(ratings, rating =>
    omit(rating, ['updatedAt', 'givenAt', 'revision']),
  ),
});

test("export then restore returns the same data, under the new phone's own peer ID", () =>
  fc.assert(
    fc.asyncProperty(
      anyCollections,
      anyPreferences,
      async (collections, preferences) => {
        const [old, fresh] = [await startPhone(), await startPhone()];
        const { identity, profile } = fresh.data.get();
        await old.data.changeAll(data => ({
          ...collections,
          profile: { ...data.profile, ...preferences },
        }));
        await old.backup.exportJson();

        expect(await restore(fresh, lastFile(old))).toEqual({
          name: 'restored',
          withIdentity: false,
        });
        expect(contentOf(fresh.data.get())).toEqual(
          contentOf({
            ...old.data.get(),
            identity,
            profile: { ...old.data.get().profile, peerId: profile.peerId },
          }),
        );
      },
    ),
    { numRuns: 25 },
  ));

test('an encrypted backup shows nothing, and moves everything with the identity in one write', async () => {
  const old = await startPhone({ alias: 'Kestrel Ana' });
  await old.library.rate(films.matrix, 4.5, false);
  const opinions = manyFilms(350).map(movie => ({ movie, stars: 3 }));
  await old.data.changeAll(data =>
    withMeetings(data, [{ alias: 'Ben', opinions }]),
  );
  await old.backup.exportEncrypted(PASSPHRASE);
  const { identity, profile } = old.data.get();
  const { chunks } = JSON.parse(lastFile(old));
  expect(lastFile(old) + chunks.map(atob).join('')).not.toMatch(
    new RegExp(
      `Kestrel Ana|The Matrix|${profile.peerId}|${identity.secretKey}`,
    ),
  );

  const fresh = await startPhone();
  const { writes } = fresh.storage;
  await restore(fresh, lastFile(old), `${PASSPHRASE.normalize('NFD')} `);
  expect(fresh.storage.writes).toBe(writes + 1);
  expect(
    contentOf((await startPhone({ disk: fresh.disk })).data.get()),
  ).toEqual(contentOf(old.data.get()));
});

test.each([
  ['export', plain, false],
  ['encrypted backup', encrypted, true],
])('a version 1 %s opens whole', async (_, file, withIdentity) => {
  const phone = await startPhone();
  expect(await restore(phone, file)).toEqual({
    name: 'restored',
    withIdentity,
  });

  const data = phone.data.get();
  expect(data.profile.peerId === JSON.parse(plain).profile.peerId).toBe(
    withIdentity,
  );
  expect(data.profile).toMatchObject({ alias: 'Ana', defaultShare: false });
  expect([...data.ratings.values()]).toMatchObject([
    {
      movieId: films.matrix.id,
      stars: 4.5,
      shared: true,
      ratedAt: Date.parse('2024-04-30T20:00Z'),
    },
    { movieId: 'tinorbit-', stars: 2, shared: false, ratedAt: '2019-03-01' },
  ]);
  expect(data.peerRatings.get(peerIdFor('Ben')).get(films.heat.id).stars).toBe(
    3,
  );
  expect([...data.sessions.values()]).toMatchObject([
    { placeLabel: 'Lyon', lat: 45.76 },
  ]);
  const { watchlist, diary, importMatches, peers, peerMovies, runs, movies } =
    data;
  expect(
    [watchlist, diary, importMatches, peers, peerMovies, runs, movies].map(
      rows => rows.size,
    ),
  ).toEqual([1, 1, 1, 1, 1, 1, 4]);
});

test.each([
  ['a cut-off export', plain.slice(0, -40), 'cut off'],
  ['a cut-off backup', encrypted.slice(0, -40), 'cut off'],
  [
    'a newer export',
    edited(plain, json => (json.version = 3)),
    'newer version of Foyer',
  ],
  [
    'a newer backup',
    edited(encrypted, json => (json.version = 3)),
    'newer version of Foyer',
  ],
  [
    'stars out of range',
    edited(plain, json => (json.ratings[1].stars = 7)),
    'record 2 of “ratings”',
  ],
  [
    'a bad date',
    edited(plain, json => (json.peers[0].lastSeen = 'yesterday evening')),
    'record 1 of “peers”',
  ],
  [
    'a missing list',
    edited(plain, json => delete json.watchlist),
    '“watchlist” is missing',
  ],
  [
    'a dropped last chunk',
    edited(encrypted, json => json.chunks.pop()),
    'backup is damaged',
  ],
  [
    'swapped chunks',
    edited(encrypted, ({ chunks }) =>
      chunks.splice(2, 2, chunks[3], chunks[2]),
    ),
    'backup is damaged',
  ],
  [
    'a key too costly to derive',
    edited(encrypted, json => (json.kdf.N = 2 ** 24)),
    'encryption header',
  ],
])('%s changes nothing, and the cause is named', async (_, file, cause) => {
  const phone = await startPhone({ alias: 'Cleo' });
  const stored = new Map(phone.disk);
  expect((await restore(phone, file)).problem).toContain(cause);
  expect(phone.disk).toEqual(stored);
});

test('a wrong passphrase changes nothing, and can be typed again', async () => {
  const phone = await startPhone();
  const stored = new Map(phone.disk);
  expect(await restore(phone, encrypted, 'a guess')).toMatchObject({
    name: 'locked',
    wrongPassphrase: true,
  });
  await phone.imports.unlock(PASSPHRASE);
  expect(stepOf(phone).name).toBe('restorable');
  expect(phone.disk).toEqual(stored);
});

test('over newer data, restored stars count as the latest and private stays private', async () => {
  const phone = await startPhone({ alias: 'Ana' });
  await phone.library.rate(films.matrix, 1, false);
  await phone.library.rate(films.fargo, 5);
  const { lastUpdatedAt } = phone.data.get().profile;
  await restore(phone, plain);

  const { ratings, profile } = phone.data.get();
  expect(ratings.has(films.fargo.id)).toBe(false);
  expect(ratings.get(films.matrix.id)).toMatchObject({
    stars: 4.5,
    shared: false,
    updatedAt: profile.lastUpdatedAt,
  });
  expect(profile.lastUpdatedAt).toBeGreaterThan(lastUpdatedAt);
});

test('no key, address or hidden character is taken from an edited export', async () => {
  const phone = await startPhone();
  const { identity } = phone.data.get();
  await restore(
    phone,
    edited(plain, json => {
      json.identity = { secretKey: 'ab'.repeat(32) };
      json.peers[0].alias = 'B\u202een';
      Object.assign(json.peerMovies[0], {
        title: 'He\u0000at',
        originalTitle: 'L.A.\fTakedown',
        director: 'Michael \u202eMann',
        actors: ['Al\v Pacino'],
        posterUrl: 'https://example.com/a.png',
      });
    }),
  );
  const { peers, peerMovies } = phone.data.get();
  expect(phone.data.get().identity).toBe(identity);
  expect(peers.get(peerIdFor('Ben')).alias).toBe('Ben');
  expect(peerMovies.get(films.heat.id)).toMatchObject({
    title: 'Heat',
    originalTitle: 'L.A.Takedown',
    director: 'Michael Mann',
    actors: ['Al Pacino'],
    posterUrl: null,
  });
});
