import assert from 'node:assert';
import { isEqual } from 'es-toolkit/predicate';
import { listOf } from '../../src/lib/rows';
import { startPhone } from '../support/phone';
import { reachable } from './expected';
import {
  catalogue,
  filmOf,
  FILMS,
  inEdition,
  listing,
  namesakeOf,
  SMALL,
} from './films';

/** The films under which `holder` may rightly show what a peer sent as `film`. */
function readings(holder, film) {
  const links = Object.keys(FILMS).map(key => {
    const twin = namesakeOf(key);
    // Namesakes that a catalogue lacks can have one id on two phones.
    return twin && !listing(key, SMALL) && !listing(twin, SMALL)
      ? [key, twin]
      : [key, inEdition(key, holder.edition)];
  });
  // An Undo or a restore may have taken the holder's joins back.
  const joins = holder.data.movieAliases.size > 0 ? holder.calledSame : [];
  return reachable(film, links.concat(joins));
}

export const sharedBy = owner =>
  Object.entries(owner.expected.library.rating)
    .filter(([, { shared }]) => shared)
    .map(([film, rating]) => ({ film, ...rating }));

/** Holds after every step. */
export async function checkOwner(owner, others) {
  owner.expected.settle(owner.shownLibrary(), owner.name);
  assert(
    owner.expected.sharesByDefault === owner.data.profile.defaultShare,
    `${owner.name}'s default for sharing has changed.`,
  );
  if (owner.checked !== owner.data) {
    owner.checked = owner.data;
    offersToShareOnlyImports(owner);
    holdsOnlyWhatWasShared(owner, others);
    await reopensTheSame(owner);
  }
}

/** One tap shares every rating that is private only because it was imported. */
function offersToShareOnlyImports(owner) {
  const { library, chosenPrivate } = owner.expected;
  for (const { movieId, privateByDefault } of listOf(owner.data.ratings)) {
    const film = owner.filmAt(movieId);
    assert(
      !privateByDefault ||
        !library.rating[film].origins.some(one => chosenPrivate.has(one)),
      `${owner.name} chose to keep ${film} private, yet it counts as undecided.`,
    );
  }
}

function holdsOnlyWhatWasShared(holder, others) {
  const offersOf = (other, film) =>
    other.offered[holder.name].filter(offer =>
      readings(holder, offer.film).includes(film),
    );
  for (const other of others) {
    for (const { film, stars } of holder.heldFrom(other)) {
      assert(
        offersOf(other, film).some(offer => offer.stars === stars),
        `${holder.name} holds ${stars} stars for ${film}, which ${other.name} never shared.`,
      );
    }
  }
  for (const film of listOf(holder.data.peerMovies).map(filmOf)) {
    assert(
      others.some(other => offersOf(other, film).length > 0),
      `${holder.name} was told of ${film}, which nobody shared.`,
    );
  }
}

async function reopensTheSame({ name, phone, edition, data }) {
  const again = await startPhone({
    disk: new Map(phone.disk),
    source: catalogue(edition),
  });
  again.dispose();
  const reopened = again.data.get();
  const differing = Object.keys(data).filter(
    part => !isEqual(data[part], reopened[part]),
  );
  assert(!again.data.state.getState().trouble, `${name}'s store is damaged.`);
  assert(
    differing.length === 0,
    `${name}'s store reopens with other ${differing.join(', ')}.`,
  );
}

const sentFacts = movie => [movie?.title, movie?.genres];

const hasOneSource = (holder, film) =>
  !namesakeOf(film) &&
  readings(holder, film).length === 1 &&
  !holder.find(film, ['movies', 'catalogue']) &&
  holder.data.peerRatings.size === 1 &&
  holder.data.peerMovieAliases.size === 0;

/** Holds once `holder` has had all that `sender` shares. */
export function checkDelivered(sender, holder, count) {
  const held = holder.heldFrom(sender);
  const shared = sharedBy(sender);
  const starsFor = film =>
    held
      .filter(one => readings(holder, film).includes(one.film))
      .map(one => one.stars);
  /** Other films that the sender has offered, and the holder may take for this one. */
  const rivalsOf = film =>
    sender.offered[holder.name].filter(
      offer =>
        offer.film !== film &&
        readings(holder, offer.film).some(one =>
          readings(holder, film).includes(one),
        ),
    );

  for (const { film, stars, origins } of shared) {
    const [found, rivals] = [starsFor(film), rivalsOf(film)];
    // A namesake's id depends on which was added first, and a join covers one id.
    const mayBeTwice =
      FILMS[film].namesakeOf ||
      holder.calledSame.some(([from]) => from === film);
    assert(
      rivals.length > 0 || mayBeTwice
        ? [{ stars }, ...rivals].some(one => found.includes(one.stars))
        : isEqual(found, [stars]),
      `${sender.name} shares ${stars} stars for ${film}, but ${holder.name} holds ${found.join(' and ') || 'none'}.`,
    );
    if (rivals.length === 0 && hasOneSource(holder, film)) {
      assert(
        isEqual(sentFacts(holder.find(film)), sentFacts(sender.find(film))),
        `${holder.name} has other facts of ${film} than ${sender.name} sends.`,
      );
    }
    for (const old of Object.values(sender.delivered[holder.name] ?? {})) {
      const since = sender.expected.moves.filter(move => move[2] > old.sentAt);
      if (
        old.origins.some(origin => origins.includes(origin)) &&
        reachable(old.film, since).includes(film) &&
        !shared.some(one => one.film === old.film) &&
        rivalsOf(old.film).length === 0
      ) {
        count('a peer who held an old name is met again');
        assert(
          starsFor(old.film).length === 0,
          `${holder.name} holds ${sender.name}'s rating of ${film} under ${old.film} too.`,
        );
      }
    }
  }
}
