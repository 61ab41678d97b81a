import assert from 'node:assert';
import { listOf } from '../../../src/lib/rows';
import { isImdbId } from '../../../src/movies/movieId';
import { LISTS } from '../expected';
import { filmOf, FILMS, inEdition, namesakeOf } from '../films';
import { isNoneOf, open } from './library';

/** Only a movie that the catalogue lacks can be corrected, joined or deleted. */
function uncatalogued(owner, film, among) {
  const movie = owner.find(film, among);
  return movie?.fetchedAt === null ? movie : undefined;
}

/** A join fills in a missing director, which would make the target a third film. */
const wouldDisguise = (film, target) =>
  target?.director === '' &&
  FILMS[film].facts.director !== FILMS[filmOf(target)].facts.director;

function expectMove(owner, from, to, count) {
  const { rating } = owner.expected.library;
  count('two ratings meet', from !== to && !!rating[from] && !!rating[to]);
  owner.expected.move(from, to);
  // What was called the same as a movie follows it.
  if (owner.calledSame.some(([, target]) => target === from)) {
    owner.calledSame.push([from, to]);
  }
}

export const movieOperations = {
  add: {
    weight: 1,
    choose: pick => ({ film: pick.film() }),
    says: ({ film }) => `adds ${film}`,
    run: async (owner, { film }) => (await open(owner, film)) && (() => {}),
  },

  correct: {
    weight: 8,
    choose(pick) {
      const film = pick.filmOn(...LISTS);
      const to = pick.one([film, pick.film(), pick.film(), pick.film()]);
      return { film, to, genre: pick.one(['Drama', 'Crime', 'War']) };
    },
    says: ({ film, to }) =>
      `corrects ${film === to ? `the genres of ${film}` : `${film} to ${to}`}`,
    async run(owner, { film, to, genre }, { count }) {
      const { search } = owner.phone;
      const movie = uncatalogued(owner, film, ['movies']);
      if (!movie) {
        return;
      }
      const meant = inEdition(to, owner.edition);
      const other = film !== to && owner.find(meant, ['movies', 'catalogue']);
      // With an IMDb id, or with only a new director, it is still the same film.
      const keepsId = isImdbId(movie.id) || namesakeOf(film) === to;
      if ((keepsId && film !== to && !other) || wouldDisguise(film, other)) {
        return;
      }
      const { facts } = FILMS[to];
      const typed = {
        ...facts,
        title: other && meant === to ? other.title : facts.title,
        genres: [...facts.genres, genre],
      };
      const { kind, namesakes } = await search.correctMovie(movie, typed);
      if (other) {
        assert(
          namesakes?.some(one => filmOf(one) === meant),
          `${owner.name} was not asked about ${meant}.`,
        );
        await search.joinMovies(movie, other, { isCorrection: true });
      } else if (kind === 'ask') {
        if (!isNoneOf(owner, to, namesakes)) {
          return;
        }
        await search.correctApart(movie, typed);
      }
      return () => expectMove(owner, film, meant, count);
    },
  },

  join: {
    weight: 5,
    choose: pick => ({
      film: pick.knownFilm('movies', 'peerMovies'),
      to: pick.knownFilm('movies', 'catalogue'),
    }),
    says: ({ film, to }) => `says that ${film} is the same movie as ${to}`,
    async run(owner, { film, to }, { count }) {
      const movie = uncatalogued(owner, film);
      const target = owner.find(to, ['movies', 'catalogue']);
      if (movie && target && film !== to && !wouldDisguise(film, target)) {
        await owner.phone.search.joinMovies(movie, target);
        return () => {
          assert(
            listOf(owner.data.peerRatings).every(held => !held.has(movie.id)),
            `A peer's rating has stayed on ${film}.`,
          );
          expectMove(owner, film, to, count);
          owner.calledSame.push([film, to]);
        };
      }
    },
  },

  deleteMovie: {
    weight: 1,
    choose: pick => ({ film: pick.filmOn(...LISTS) }),
    says: ({ film }) => `deletes the movie ${film}`,
    async run(owner, { film }) {
      const movie = uncatalogued(owner, film, ['movies']);
      if (movie) {
        await owner.phone.search.deleteMovie(movie);
        return expected =>
          LISTS.forEach(list => expected.allow(list, film, undefined));
      }
    },
  },
};
