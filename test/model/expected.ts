/**
 * What one owner may find in their library, given only what they did. Where the
 * rules leave a choice, several values are allowed and the phone's is taken.
 */
import assert from 'node:assert';
import { union } from 'es-toolkit/array';
import { FILMS, namesakeOf } from './films';

/** A film's `rating` is an object, and its place on any other list is `true`. */
export const LISTS = ['rating', 'watchlist', 'diary'];

const words = value =>
  value?.stars
    ? `${value.stars} stars, ${value.shared ? 'shared' : 'private'}`
    : `${value ? 'an' : 'no'} entry`;

export const asPrivate = rating => rating && { ...rating, shared: false };

/** A film and all that links lead to from it. */
export function reachable(film, links) {
  const found = new Set([film]);
  found.forEach(one =>
    links.forEach(([from, to]) => from === one && found.add(to)),
  );
  return [...found];
}

export class Expected {
  step = 0;
  sharesByDefault = true;
  /** By list, then by film. It is replaced at each step, so an old one is a snapshot. */
  library = { rating: {}, watchlist: {}, diary: {} };
  /** The step at which each value last changed. Sharing does not count. */
  changedAt = { rating: {}, watchlist: {}, diary: {} };
  /** Every correction and join, as `[from, to, step]`. */
  moves = [];
  /** Films, and ratings by their `origins`, that were private when last seen. */
  keptPrivate = new Set();
  everPrivate = new Set();
  /** By origin: the film that the rating was last seen on. */
  lastSeenOn = {};
  /** The origins of ratings that the owner made private, rather than an import. */
  chosenPrivate = new Set();
  allowed = new Map();

  allow(list, film, ...values) {
    this.allowed.set(`${list} ${film}`, values);
  }

  options(list, film) {
    return this.allowed.get(`${list} ${film}`) ?? [this.library[list][film]];
  }

  allowToo(list, film, ...values) {
    this.allow(list, film, ...this.options(list, film), ...values);
  }

  /** New stars. `origins` follows a rating through new stars, corrections and joins. */
  given(film, stars, at, isTapped) {
    const { shared, origins = [`${film} at ${this.step}`] } =
      this.library.rating[film] ?? {};
    return { stars, shared, origins, at, isTapped, step: this.step };
  }

  /** How a rating may arrive when the owner has not chosen to share this very one. */
  unchosen(film, rating) {
    if ([film, ...rating.origins].some(one => this.keptPrivate.has(one))) {
      return [asPrivate(rating)];
    }
    // A phone may err towards privacy where the name once meant a private rating.
    const links = [
      ...this.moves.flatMap(([from, to]) => [
        [from, to],
        [to, from],
      ]),
      ...Object.keys(FILMS).map(one => [one, namesakeOf(one)]),
    ];
    return reachable(film, links).some(one => this.everPrivate.has(one))
      ? [rating, asPrivate(rating)]
      : [rating];
  }

  /** How a value may come back, by Undo or from a file. */
  returned(list, film, value) {
    return list === 'rating' && value
      ? this.unchosen(film, { ...value, returnedAt: this.step })
      : [value];
  }

  /** All that the owner has of one film becomes another's, or only gets a new id. */
  move(from, to) {
    this.moves.push([from, to, this.step]);
    for (const list of LISTS) {
      const moving = this.options(list, from);
      this.allow(list, from, undefined);
      const outcomes = moving.flatMap(moved =>
        this.options(list, to).flatMap(met => {
          if (list !== 'rating' || !moved) {
            return [moved ?? met];
          }
          return met ? meet(moved, met) : [moved, ...this.unchosen(to, moved)];
        }),
      );
      this.allow(list, to, ...outcomes);
    }
    // A private past follows a movie that has stayed on the phone under one id.
    const hasStayed =
      !FILMS[from].id && LISTS.some(list => this.library[list][from]);
    if (from !== to && this.keptPrivate.delete(from) && hasStayed) {
      this.keptPrivate.add(to);
    }
  }

  /** Ends a step. Throws unless the phone shows one of the allowed libraries. */
  settle(shown, name) {
    const library = { rating: {}, watchlist: {}, diary: {} };
    for (const list of LISTS) {
      for (const film of union(Object.keys(FILMS), Object.keys(shown[list]))) {
        const options = this.options(list, film);
        const found = words(shown[list][film]);
        const at = options.map(words).indexOf(found);
        assert(
          at >= 0,
          `${name}'s ${list} for ${film}: found ${found}; expected ${options.map(words).join(' or ')}.`,
        );
        const [was, is] = [this.library[list][film], options[at]];
        if (versionOf(was) !== versionOf(is)) {
          this.changedAt[list][film] = this.step;
        }
        Object.assign(library[list], is && { [film]: is });
      }
    }
    this.library = library;
    this.allowed.clear();
    this.rememberSharing();
    this.step++;
  }

  rememberSharing() {
    const { library, lastSeenOn, keptPrivate, everPrivate } = this;
    for (const [film, { shared, origins }] of Object.entries(library.rating)) {
      origins.forEach(origin => (lastSeenOn[origin] = film));
      if (shared) {
        // It is the last word on the film's earlier ratings too, and by name on its namesake.
        Object.keys(lastSeenOn)
          .filter(origin => lastSeenOn[origin] === film)
          .concat(film, namesakeOf(film))
          .forEach(one => {
            keptPrivate.delete(one);
            this.chosenPrivate.delete(one);
          });
      } else {
        [film, ...origins].forEach(one => keptPrivate.add(one));
        everPrivate.add(film);
      }
    }
  }
}

const versionOf = value =>
  value?.stars ? `${value.step} ${value.returnedAt}` : value;

/** The later given wins, and private wins. */
function meet(a, b) {
  const [earlier, later] = a.step < b.step ? [a, b] : [b, a];
  // A file's day can contradict the order of events.
  const isClear =
    (a.isTapped && b.isTapped) || later.at - earlier.at > 86_400_000;
  return (isClear ? [later] : [later, earlier]).map(winner => ({
    ...winner,
    shared: a.shared && b.shared,
    origins: union(a.origins, b.origins),
    // Equal stars do not show which of the two won.
    ...(!isClear && a.stars === b.stars && { at: NaN, isTapped: false }),
  }));
}
