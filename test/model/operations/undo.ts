import { asPrivate, LISTS, reachable } from '../expected';
import { FILMS, namesakeOf } from '../films';

const looksSame = (a, b) => (a?.stars ?? a) === (b?.stars ?? b);

/** The change goes back, and whatever the owner did since stands. */
function expectUndone(owner, act, count) {
  const { expected } = owner;
  const { step, before, after } = act;
  const since = expected.moves.filter(move => move[2] > step);
  const changes = LISTS.flatMap(list =>
    Object.keys(FILMS)
      .filter(film => before[list][film] !== after[list][film])
      .map(film => ({ list, film })),
  );
  const isStale = ({ list, film }) =>
    expected.changedAt[list][film] > step ||
    since.some(move => move.includes(film));
  // An import goes back row by row. Any other act is about one movie, and its parts hang together.
  const isInDoubt = change =>
    (act.operation === 'import' ? [change] : changes).some(
      ({ list, film }) =>
        isStale({ list, film }) ||
        (owner.find(namesakeOf(film), ['movies']) !== undefined &&
          expected.step > step + 1),
    );
  const heirsAsLeft = ({ list, film }) =>
    reachable(film, since).filter(heir =>
      looksSame(expected.library[list][heir], after[list][film]),
    );
  const hasNoWayBack =
    act.operation !== 'import' &&
    changes.some(
      change => change.list === 'rating' && heirsAsLeft(change).length === 0,
    );
  count('an Undo comes after a later change', changes.some(isStale));

  for (const { list, film } of changes) {
    const [was, became] = [before[list][film], after[list][film]];
    const heirs = reachable(film, since);
    if (act.operation === 'share') {
      undoSharing(expected, heirs, was, became, isStale({ list, film }));
    } else if (isInDoubt({ list, film })) {
      heirsAsLeft({ list, film })
        .filter(() => was || list !== 'rating' || !hasNoWayBack)
        .forEach(heir =>
          expected.allowToo(list, heir, ...expected.returned(list, heir, was)),
        );
    } else {
      expected.allow(list, film, ...expected.returned(list, film, was));
    }
    // A rating that was private from the start takes that choice away with it.
    if (!was && became.shared === false && !act.keptPrivate.has(film)) {
      heirs.forEach(heir => expected.keptPrivate.delete(heir));
    }
  }
}

/** The Undo of "make private" is the owner's choice, until they make another. */
function undoSharing(expected, heirs, was, became, isStale) {
  for (const heir of heirs) {
    const rating = expected.library.rating[heir];
    if (rating === became && !isStale) {
      expected.allow('rating', heir, { ...was });
    } else if (rating === became || !was.shared) {
      expected.allowToo('rating', heir, was.shared ? was : asPrivate(rating));
    }
  }
}

/** A namesake that was removed and added again may have another id, and is never joined. */
const wouldAddTwice = (owner, { before, after }) =>
  Object.keys(FILMS).some(
    film =>
      FILMS[film].namesakeOf &&
      LISTS.some(list => before[list][film]) &&
      !LISTS.some(list => after[list][film]) &&
      owner.find(film, ['movies']),
  );

export const undoOperations = {
  undo: {
    weight: 6,
    choose: pick => ({ age: pick.one([0, 0, 0, 1, 1, 2, 3]) }),
    says: ({ age }) =>
      age === 0 ? 'taps the last Undo' : `taps the Undo ${age} before the last`,
    async run(owner, { age }, { count }) {
      const act = owner.undos.at(-1 - age);
      if (act && !wouldAddTwice(owner, act)) {
        owner.undos = owner.undos.filter(other => other !== act);
        await act.undo();
        return () => expectUndone(owner, act, count);
      }
    },
  },

  undoImport: {
    weight: 3,
    says: () => 'undoes the last import',
    async run(owner, _, { count }) {
      const { phone, lastImport } = owner;
      if (phone.imports.state.getState().receipt) {
        await phone.imports.undo();
        return () => expectUndone(owner, lastImport, count);
      }
    },
  },
};
