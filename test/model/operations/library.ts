import { reachable } from '../expected';
import { filmOf, FILMS, inEdition, namesakeOf } from '../films';

/** Whether the owner, shown these similar movies, answers "none of them". */
export const isNoneOf = (owner, film, similar) =>
  similar.map(filmOf).every(
    other =>
      other !== inEdition(film, owner.edition) &&
      // Once kept apart from its namesake, a film is never again matched by name.
      FILMS[other].namesakeOf !== film &&
      !reachable(film, owner.calledSame).includes(other),
  );

/** Finds a film as its owner would, and adds it if the phone knows none. */
export async function open(owner, film) {
  const { search, movies } = owner.phone;
  // A peer's copy has no director, so nobody could tell which namesake it is.
  const among = namesakeOf(film) && ['movies', 'catalogue'];
  const known = owner.find(film, among);
  if (known) {
    return known;
  }
  let outcome = await search.addMovie(FILMS[film].facts);
  if (outcome.kind === 'ask' && isNoneOf(owner, film, outcome.namesakes)) {
    outcome = await search.addAnother(FILMS[film].facts);
  }
  const movie = outcome.movieId && movies.resolver().get(outcome.movieId);
  return movie && filmOf(movie) === film ? movie : undefined;
}

function expectChosen(expected, film, rating) {
  expected.allow('rating', film, rating);
  if (!rating.shared) {
    rating.origins.forEach(origin => expected.chosenPrivate.add(origin));
  }
}

const listing = (list, says, act, value) => ({
  weight: 1,
  choose: pick => ({ film: value ? pick.film() : pick.filmOn(list) }),
  says: ({ film }) => says(film),
  async run(owner, { film }) {
    const movie = await open(owner, film);
    if (movie) {
      await owner.phone.library[act](movie);
      return expected => expected.allow(list, film, value);
    }
  },
});

export const libraryOperations = {
  rate: {
    weight: 12,
    choose: pick => ({
      film: pick.film(),
      stars: pick.stars(),
      share: pick.one([undefined, undefined, undefined, true, false]),
    }),
    says: ({ film, stars, share }) =>
      `gives ${film} ${stars} stars${share === undefined ? '' : `, ${share ? 'shared' : 'private'} if new`}`,
    async run(owner, { film, stars, share }, { count }) {
      const movie = await open(owner, film);
      if (!movie) {
        return;
      }
      await owner.phone.library.rate(movie, stars, share);
      return expected => {
        const old = expected.library.rating[film];
        const rating = expected.given(film, stars, owner.now, true);
        if (old) {
          expected.allow('rating', film, old.stars === stars ? old : rating);
        } else if (share === undefined) {
          rating.shared = expected.sharesByDefault;
          count(
            'a deleted private rating is given again',
            expected.keptPrivate.has(film),
          );
          expected.allow('rating', film, ...expected.unchosen(film, rating));
        } else {
          expectChosen(expected, film, { ...rating, shared: share });
        }
      };
    },
  },

  share: {
    weight: 7,
    choose(pick, { library }) {
      const film = pick.filmOn('rating');
      return { film, shared: !library.rating[film]?.shared };
    },
    says: ({ film, shared }) =>
      `makes ${film} ${shared ? 'shared' : 'private'}`,
    async run(owner, { film, shared }) {
      const rating = owner.expected.library.rating[film];
      if (rating && rating.shared !== shared) {
        await owner.phone.library.setShared([owner.find(film).id], shared);
        return expected => expectChosen(expected, film, { ...rating, shared });
      }
    },
  },

  deleteRating: {
    weight: 3,
    choose: pick => ({ film: pick.filmOn('rating') }),
    says: ({ film }) => `deletes the rating of ${film}`,
    async run(owner, { film }) {
      if (owner.expected.library.rating[film]) {
        await owner.phone.library.deleteRating(owner.find(film).id);
        return expected => expected.allow('rating', film, undefined);
      }
    },
  },

  save: listing(
    'watchlist',
    film => `puts ${film} on the watchlist`,
    'addToWatchlist',
    true,
  ),
  unsave: listing(
    'watchlist',
    film => `takes ${film} off the watchlist`,
    'removeFromWatchlist',
  ),
  markSeen: listing('diary', film => `marks ${film} as seen`, 'markSeen', true),

  setDefault: {
    weight: 1,
    choose: pick => ({ defaultShare: pick.one([true, false]) }),
    says: ({ defaultShare }) =>
      `turns sharing by default ${defaultShare ? 'on' : 'off'}`,
    async run({ phone }, { defaultShare }) {
      await phone.profile.prefer({ defaultShare });
      return expected => (expected.sharesByDefault = defaultShare);
    },
  },
};
