import assert from 'node:assert';
import { compact } from 'es-toolkit/array';
import { asPrivate, LISTS, reachable } from '../expected';
import { FILMS, namesakeOf } from '../films';

const looksSame = (a, b) => (a?.stars ?? a) === (b?.stars ?? b);

const changesOf = ({ before, after }) =>
  LISTS.flatMap(list =>
    Object.keys(FILMS)
      .map(film => ({
        list,
        film,
        was: before[list][film],
        became: after[list][film],
      }))
      .filter(({ was, became }) => was !== became),
  );

/** The change goes back, and whatever the owner did since stands. */
function expectUndone(owner, act, count) {
  const { expected } = owner;
  const since = expected.moves.filter(move => move[2] > act.step);
  const changes = changesOf(act);
  const isStale = ({ list, film }) =>
    expected.changedAt[list][film] > act.step ||
    since.some(move => move.includes(film));
  const heirsAsLeft = ({ list, film, became }) =>
    reachable(film, since).filter(heir =>
      looksSame(expected.library[list][heir], became),
    );
  count('an Undo comes after a later change', changes.some(isStale));

  // An import goes back row by row. The parts of any other act hang together.
  const parts = act.operation === 'import' ? [] : changes;
  const [from, to] = expected.moves.find(move => move[2] === act.step) ?? [];
  const mayDoNothing =
    parts.length > 0 &&
    compact([from, to, parts[0].film]).some(
      film =>
        LISTS.some(list => isStale({ list, film })) ||
        [film, namesakeOf(film)].some(one => owner.savedAt[one] > act.step),
    );
  const mustKeepStars = parts.some(
    part => part.list === 'rating' && heirsAsLeft(part).length === 0,
  );

  for (const change of changes) {
    const { list, film, was, became } = change;
    const heirs = reachable(film, since);
    if (act.operation === 'share') {
      undoSharing(expected, heirs, was, became, isStale(change));
    } else if (!mayDoNothing && !isStale(change)) {
      expected.allow(list, film, ...expected.returned(list, film, was));
    } else if (was || list !== 'rating' || !mustKeepStars) {
      heirsAsLeft(change).forEach(heir =>
        expected.allowToo(list, heir, ...expected.returned(list, heir, was)),
      );
    }
    // A rating that was private from the start takes that choice away with it.
    if (!was && became.shared === false && !act.keptPrivate.has(film)) {
      heirs.forEach(heir => expected.keptPrivate.delete(heir));
    }
  }

  // A name that was called the same movie means it again, with what was added under it since.
  if (owner.calledSame.some(([one, same]) => one === to && same === from)) {
    LISTS.filter(list => expected.library[list][to]).forEach(list => {
      expected.allowToo(list, to, undefined);
      expected.allowToo(
        list,
        from,
        ...expected.returned(list, from, expected.library[list][to]),
      );
    });
  }

  // However much of a move goes back, what it moved is on one of its films.
  const films = [from, ...reachable(to, since)];
  for (const list of from === to ? [] : LISTS) {
    const isIn = library => films.some(film => library[list][film]);
    assert(
      !act.before[list][from] ||
        !isIn(expected.library) ||
        isIn(owner.shownLibrary()),
      `The Undo lost ${owner.name}'s ${list} for ${from}.`,
    );
  }
  [from, to].forEach(
    film => film && expected.moves.push([film, film, expected.step]),
  );
}

/** The Undo of "make private" is the owner's choice, until they make another. */
function undoSharing(expected, heirs, was, became, isStale) {
  for (const heir of heirs) {
    const rating = expected.library.rating[heir];
    // Another Undo may have put the same stars back, which is no choice about sharing.
    const isAsChosen =
      rating === became ||
      (rating?.returnedAt > (became.returnedAt ?? -1) &&
        looksSame(rating, became));
    if (rating === became && !isStale) {
      expected.allow('rating', heir, { ...was });
    } else if (isAsChosen || !was.shared) {
      expected.allowToo('rating', heir, was.shared ? was : asPrivate(rating));
    }
  }
}

export const undoOperations = {
  undo: {
    weight: 6,
    choose: pick => ({ age: pick.one([0, 0, 0, 1, 1, 2, 3]) }),
    says: ({ age }) =>
      age === 0 ? 'taps the last Undo' : `taps the Undo ${age} before the last`,
    async run(owner, { age }, { count }) {
      const act = owner.undos.at(-1 - age);
      if (act) {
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
