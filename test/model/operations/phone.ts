import { FILMS, inEdition, LARGE } from '../films';

const MINUTES = { '5 minutes': 5, 'an hour': 60, 'a year': 525_600 };

/** Titles that the owner's catalogue knows as one film are joined. */
export function expectEdition({ expected, edition }) {
  Object.keys(FILMS)
    .filter(film => inEdition(film, edition) !== film)
    .forEach(film => expected.move(film, inEdition(film, edition)));
}

export const phoneOperations = {
  restart: {
    weight: 1,
    needsSpace: true,
    says: () => 'restarts the app',
    async run(owner) {
      await owner.start({ disk: owner.phone.disk });
      return () => {};
    },
  },

  upgrade: {
    weight: 1,
    needsSpace: true,
    says: () => 'starts with the larger catalogue',
    async run(owner) {
      if (owner.edition !== LARGE) {
        owner.edition = LARGE;
        await owner.start({ disk: owner.phone.disk });
        return () => expectEdition(owner);
      }
    },
  },

  moveClock: {
    weight: 2,
    needsSpace: true,
    choose: pick => ({
      by: pick.one(Object.keys(MINUTES)),
      sign: pick.one([1, -1]),
    }),
    says: ({ by, sign }) => `sets the clock ${by} ${sign > 0 ? 'on' : 'back'}`,
    async run({ phone }, { by, sign }) {
      phone.conditions.clockShift += sign * MINUTES[by] * 60_000;
      return () => {};
    },
  },
};
