import assert from 'node:assert';
import { uniq, uniqBy } from 'es-toolkit/array';
import { readDecrypted } from '../../../src/files/backup/readExport';
import { runInSlices } from '../../../src/lib/task';
import { exported, importRows, restore } from '../../unit/library/owner';
import { Expected, LISTS } from '../expected';
import { FILMS, inEdition, listing, namesakeOf } from '../films';
import { expectEdition } from './phone';

const DAY = 86_400_000;

/** A row that the importer should take without a question, and for that film. */
function isPlain(owner, film, withIds) {
  const { id, isTypo, namesakeOf: original } = FILMS[film];
  const twin = namesakeOf(film);
  return (
    !owner.calledSame.some(([from]) => from === film || from === twin) &&
    (withIds ? id : !isTypo && !original) &&
    (!owner.find(twin) || (withIds && listing(film, owner.edition)))
  );
}

function expectRestored(owner, file) {
  const { expected } = owner;
  for (const film of Object.keys(FILMS)) {
    expected.move(film, film);
    for (const list of LISTS) {
      const value = file.library[list][film];
      expected.allow(list, film, ...expected.returned(list, film, value));
    }
  }
  expected.sharesByDefault &&= file.sharesByDefault;
  expectEdition(owner);
}

const chooseFile = pick => ({ age: pick.one([0, 0, 1]) });
const nameOfFile = age => (age === 0 ? 'last' : 'last but one');

export const fileOperations = {
  import: {
    weight: 6,
    choose: pick => ({
      rows: uniq(Array.from({ length: pick.one([1, 2, 3]) }, pick.film)).map(
        film => ({ film, stars: pick.stars() }),
      ),
      withIds: pick.one([true, false]),
      share: pick.one([true, false]),
    }),
    says: ({ rows, withIds, share }) =>
      `imports ${rows.map(({ film, stars }) => `${film} with ${stars} stars`).join(' and ')}, by ${withIds ? 'IMDb id' : 'title'}, as ${share ? 'shared' : 'private'}`,
    async run(owner, { rows, withIds, share }, { clock, count }) {
      const { phone, edition } = owner;
      const plain = uniqBy(
        rows.filter(({ film }) => isPlain(owner, film, withIds)),
        ({ film }) => inEdition(film, edition),
      );
      if (plain.length === 0) {
        return;
      }
      const lines = plain.map(({ film, stars }) => {
        const { id, facts } = FILMS[film];
        const { title, year, director } = listing(film, edition) ?? facts;
        return [title, year, stars, ...(withIds ? [id, director] : [])].join();
      });
      // The days that `importRows` lets pass go by on every phone.
      const { clockShift } = phone.conditions;
      await importRows(
        phone,
        lines,
        share,
        withIds ? ['imdbID', 'Directors'] : [],
      );
      clock.now += phone.conditions.clockShift - clockShift;
      phone.conditions.clockShift = clockShift;

      return expected =>
        plain.forEach(row => {
          const film = inEdition(row.film, edition);
          const old = expected.library.rating[film];
          const rating = expected.given(film, row.stars, owner.now - 2 * DAY);
          count('an import meets a rating', !!old);
          expected.allowToo('watchlist', film, undefined);
          if (!old) {
            rating.shared = share;
            expected.allow('rating', film, ...expected.unchosen(film, rating));
          } else if (old.stars !== row.stars && rating.at > old.at + DAY) {
            expected.allow('rating', film, rating);
          } else if (old.stars !== row.stars && !(rating.at < old.at - DAY)) {
            expected.allowToo('rating', film, rating);
          }
          if (withIds) {
            expected.move(film, film);
          }
        });
    },
  },

  export: {
    weight: 3,
    needsSpace: true,
    says: () => 'makes an export and a backup',
    async run({ phone, data, files, expected }) {
      const text = await exported(phone);
      assert(!text.includes(data.identity.secretKey), 'It holds the key.');
      const { library, sharesByDefault } = expected;
      return () => files.push({ text, library, sharesByDefault });
    },
  },

  restore: {
    weight: 6,
    choose: chooseFile,
    says: ({ age }) => `restores the ${nameOfFile(age)} export`,
    async run(owner, { age }, { count }) {
      const file = owner.files.at(-1 - age);
      if (file) {
        await restore(owner.phone, file.text);
        return ({ keptPrivate }) => {
          count(
            'a restore meets a rating made private since',
            Object.entries(file.library.rating).some(
              ([film, { shared }]) => shared && keptPrivate.has(film),
            ),
          );
          expectRestored(owner, file);
        };
      }
    },
  },

  replacePhone: {
    weight: 1,
    needsSpace: true,
    choose: chooseFile,
    says: ({ age }) =>
      `restores the ${nameOfFile(age)} backup on a fresh phone`,
    async run(owner, { age }) {
      const file = owner.files.at(-1 - age);
      if (!file) {
        return;
      }
      const { identity, profile } = owner.data;
      // A known limit: a clock behind the lost ratings cannot outrank them.
      const lag = profile.lastUpdatedAt + 1 - owner.now;
      owner.phone.conditions.clockShift += Math.max(0, lag);
      await owner.start();
      // A backup is an export with the identity. Sealing it would only cost time.
      const snapshot = await runInSlices(
        readDecrypted({ ...JSON.parse(file.text), identity }),
      );
      const { imports } = owner.phone;
      imports.state.setState({ step: { name: 'restorable', snapshot } });
      await imports.restore();
      return ({ step, moves }) => {
        owner.expected = Object.assign(new Expected(), { step, moves });
        owner.delivered = {};
        expectRestored(owner, file);
      };
    },
  },
};
