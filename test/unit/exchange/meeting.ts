import { films } from '../../stand-ins/movies';
import { strangerOn } from '../../stand-ins/linkStranger';
import { standInRadio } from '../../stand-ins/link';
import {
  acceptEveryone,
  createRoom,
  nextSession,
  when,
} from '../../support/swap';

export const stateOf = phone => phone.exchange.state.getState();
export const idOf = phone => phone.data.get().profile.peerId;
export const reaches = (phone, stage) =>
  when(
    phone,
    ({ encounter }) => !encounter?.outcome && encounter?.stage === stage,
  );

/** Leaves room for that many writes once the payloads have crossed. */
export function fillDiskAtSaving(phone, writes = 0) {
  phone.conditions.spot = null;
  when(phone, ({ encounter }) => {
    const isSaving = !encounter?.outcome && encounter?.stage === 'saving';
    phone.storage.writesLeft = isSaving ? writes : Infinity;
    return isSaving;
  });
}

/** What `phone` holds of a peer's ratings, as stars by movie id. */
export const starsFrom = (phone, peerId) =>
  Object.fromEntries(
    Array.from(
      phone.data.get().peerRatings.get(peerId) ?? [],
      ([id, { stars }]) => [id, stars],
    ),
  );

export function expectNothingCollected(phone) {
  const { peers, peerRatings, peerMovies } = phone.data.get();
  expect([peers.size, peerRatings.size, peerMovies.size]).toEqual([0, 0, 0]);
}

/** Ana, who gave The Matrix 4, and Bo, who gave Alien 3.5. */
export async function pair(ofAna = {}, ofBo = {}) {
  const room = createRoom();
  const ana = await room.startPhone({ alias: 'Ana', ...ofAna });
  const bo = await room.startPhone({ alias: 'Bo', ...ofBo });
  await ana.library.rate(films.matrix, 4);
  await bo.library.rate(films.alien, 3.5);
  return { room, ana, bo };
}

export async function call(phone, label) {
  await phone.exchange.start();
  const { handle } = await when(phone, ({ nearby }) =>
    nearby.find(other => other.label === label),
  );
  phone.exchange.connect(handle);
}

/** Leaves both looking at the accept sheet. */
export async function openSheets(ana, bo) {
  const sessions = Promise.all([nextSession(ana), nextSession(bo)]);
  await bo.exchange.start();
  await call(ana, 'Bo');
  await Promise.all([reaches(ana, 'asking'), reaches(bo, 'asking')]);
  return { sessions };
}

export const matrixRow = {
  movieId: 'tt0133093',
  title: 'The Matrix',
  year: 1999,
  genres: ['Action', 'Sci-Fi'],
  stars: 4.5,
  updatedAt: '2024-04-30T20:00:00Z',
};

/** Ana, and a stranger who sends her whatever a test likes. */
export async function withStranger(ofAna = {}) {
  const room = createRoom();
  const ana = await room.startPhone({ alias: 'Ana', ...ofAna });
  const stranger = strangerOn(standInRadio(room.ether).link);
  acceptEveryone(ana);

  const payload = (fields = {}) =>
    JSON.stringify({
      v: 1,
      peerId: stranger.peerId,
      alias: 'Stranger',
      sentAt: '2024-05-02T18:10:00Z',
      ratings: [matrixRow],
      ...fields,
    });

  async function receive(sent) {
    stranger.sends = sent;
    const session = nextSession(ana);
    await call(ana, 'Stranger');
    return session;
  }

  const receiveRows = (...rows) =>
    receive(payload({ ratings: rows.map(row => ({ ...matrixRow, ...row })) }));

  return { ana, stranger, payload, receive, receiveRows };
}
