/** Three owners in one room, and what each can see on their phone. */
import assert from 'node:assert';
import { listOf } from '../../src/lib/rows';
import { createRoom } from '../support/swap';
import { Expected } from './expected';
import { catalogue, filmOf, SMALL } from './films';

export const NAMES = ['Ana', 'Bo', 'Cy'];

class Owner {
  expected = new Expected();
  edition = SMALL;
  /** Exports and backups, oldest first. */
  files = [];
  /** By film: the last step that added or corrected its movie. */
  savedAt = {};
  /** Each `{ reader, text }` that this owner has sealed, oldest first. */
  sealed = [];
  /** Every `[film, film]` that the owner has called one movie. */
  calledSame = [];
  /** By the other's name: each `{ film, stars }` that was shared when they met. */
  offered = Object.fromEntries(NAMES.map(name => [name, []]));
  /** By the other's name, then by film: the last rating known to have reached them. */
  delivered = {};

  constructor(name, room) {
    this.name = name;
    this.room = room;
  }

  async start(options) {
    const { clockShift = 0 } = this.phone?.conditions ?? {};
    this.phone?.dispose();
    this.phone = await this.room.startPhone({
      source: catalogue(this.edition),
      conditions: { spot: null, clockShift },
      ...options,
    });
    this.undos = [];
    this.lastImport = undefined;
  }

  get data() {
    return this.phone.data.get();
  }

  get now() {
    return this.phone.ports.clock.now();
  }

  filmAt(movieId) {
    return filmOf(this.phone.movies.resolver().get(movieId));
  }

  /** The movie that the owner would open for a film, if the phone knows one. */
  find(film, among = ['movies', 'catalogue', 'peerMovies']) {
    const { movies } = this.phone;
    const known = { ...this.data, catalogue: movies.catalogue() };
    return movies
      .resolver()
      .resolveAll(among.flatMap(name => listOf(known[name])))
      .find(movie => filmOf(movie) === film);
  }

  shownLibrary() {
    const { ratings, watchlist, diary } = this.data;
    const byFilm = rows =>
      Object.fromEntries(
        listOf(rows).map(row => [this.filmAt(row.movieId), row]),
      );
    for (const rows of [ratings, watchlist]) {
      assert(
        Object.keys(byFilm(rows)).length === rows.size,
        `${this.name} has one film twice among ${[...rows.keys()].join(', ')}.`,
      );
    }
    return {
      rating: byFilm(ratings),
      watchlist: byFilm(watchlist),
      diary: byFilm(diary),
    };
  }

  heldFrom(other) {
    const held = this.data.peerRatings.get(other.data.profile.peerId);
    return listOf(held ?? new Map()).map(({ movieId, stars }) => ({
      film: this.filmAt(movieId),
      stars,
    }));
  }
}

export async function startOwners() {
  const room = createRoom();
  const owners = {};
  for (const name of NAMES) {
    owners[name] = new Owner(name, room);
    await owners[name].start({ alias: name });
  }
  return owners;
}
