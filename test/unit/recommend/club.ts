import { finish } from '../../../scripts/finish';
import { newOwner } from '../../../src/people/newOwner';
import { nothingCollected } from '../../../src/model/data';
import { seededRandom } from '../../../src/lib/random';
import { rowsBy } from '../../../src/lib/rows';
import { GENRES, partialMovie } from '../../../src/movies/movie';
import { trainsetOf } from '../../../src/recommend/features/trainset';
import { recommend } from '../../../src/recommend/recommend';
import { withMeetings, withRatings } from '../../support/history';

export { finish };

export const REQUESTS = ['ucf', 'content', 'mf'].flatMap(algorithm =>
  ['safeBets', 'longShots'].map(candidates => ({ algorithm, candidates })),
);

let lastNumber = 1_000_000;

export const film = (title, facts = {}) => ({
  ...partialMovie({ id: `tt${++lastNumber}`, title, year: 2000 }),
  genres: ['Drama'],
  ...facts,
});

/** Middling labels, for a movie that stands for one of the catalogue's. */
export const LABELS = {
  acclaim: 6,
  popularity: 5,
  axes: '55555555',
  audiences: ['indie'],
  tags: ['wry'],
  runtime: 100,
  language: 'en',
};

/** "Horror #1", "Horror #2" and so on. A bare number would make them a series. */
export const filmsOf = (genre, count, facts = {}) =>
  Array.from({ length: count }, (_, at) =>
    film(`${genre} #${at + 1}`, { genres: [genre], ...facts }),
  );

/** Pairs movies with stars. One number stands for all of them. */
export const gave = (movies, stars) =>
  movies.map((movie, at) => ({ movie, stars: stars[at] ?? stars, at: 1 }));

/** Adds the owner's opinions, and those of `peers` by alias. */
export const withClub = (data, { own, peers = {} }) =>
  withMeetings(
    withRatings(data, own),
    Object.entries(peers).map(([alias, opinions]) => ({
      alias,
      opinions,
      startedAt: 1,
    })),
  );

const freshInstall = { ...newOwner(0), ...nothingCollected };

export const sourcesOf = club => ({
  ...withClub(freshInstall, club),
  catalogue: rowsBy(club.catalogue ?? [], 'id'),
});

/** An owner and some peers, who have each rated a third of 150 movies at random. */
export function randomClub(peerCount = 6) {
  const random = seededRandom('club');
  const roll = sides => Math.floor(random() * sides);
  const catalogue = Array.from({ length: 150 }, (_, at) =>
    film(`Movie ${at}`, {
      year: 1970 + roll(50),
      genres: [GENRES[roll(4)], GENRES[4 + roll(4)]],
      director: `Director ${roll(30)}`,
      actors: [`Actor ${roll(60)}`],
      popularity: [2, 3, 5, 8][roll(4)],
    }),
  );
  const opinions = () =>
    catalogue
      .filter(() => roll(3) === 0)
      .flatMap(movie => gave([movie], 2 + roll(7) / 2));
  const peers = Array.from({ length: peerCount }, (_, at) => [
    `Peer ${at}`,
    opinions(),
  ]);
  return { catalogue, own: opinions(), peers: Object.fromEntries(peers) };
}

/** The list's items, each with its movie and title. */
export function listFor(
  sources,
  algorithm,
  candidates = 'safeBets',
  filter = {},
) {
  const { movies, itemOf } = finish(trainsetOf(sources));
  const request = { algorithm, candidates };
  return finish(recommend(sources, request, filter)).items.map(item => {
    const movie = movies[itemOf(item.movieId)];
    return { ...item, movie, title: movie.title };
  });
}

export const titles = list => list.map(({ title }) => title);

/** What one algorithm makes of one movie, for the owner. */
export function verdict(predictor, club, movie) {
  const trainset = finish(trainsetOf(sourcesOf(club)));
  const { score } = finish(predictor(trainset, trainset.owner));
  return { score: score(trainset.itemOf(movie.id)) };
}
