import type { Movie } from '../../src/model/movie';
import { fold } from '../../src/lib/text';
import { partialMovie } from '../../src/movies/movie';
import type { MovieSource } from '../../src/ports/MovieSource';

const film = (
  id: string,
  title: string,
  year: number,
  genres: string,
  director: string,
) => ({
  ...partialMovie({
    id,
    title,
    year,
    genres: genres.split(' '),
    director,
    fetchedAt: 0,
  }),
  popularity: 5,
});

export const films = {
  matrix: film(
    'tt0133093',
    'The Matrix',
    1999,
    'Action Sci-Fi',
    'Lana Wachowski, Lilly Wachowski',
  ),
  alien: film('tt0078748', 'Alien', 1979, 'Horror Sci-Fi', 'Ridley Scott'),
  bladeRunner: film(
    'tt0083658',
    'Blade Runner',
    1982,
    'Sci-Fi Thriller',
    'Ridley Scott',
  ),
  amelie: film(
    'tt0211915',
    'Amélie',
    2001,
    'Comedy Romance',
    'Jean-Pierre Jeunet',
  ),
  heat: film('tt0113277', 'Heat', 1995, 'Crime Thriller', 'Michael Mann'),
  fargo: film(
    'tt0116282',
    'Fargo',
    1996,
    'Crime Comedy',
    'Joel Coen, Ethan Coen',
  ),
  jaws: film(
    'tt0073195',
    'Jaws',
    1975,
    'Thriller Adventure',
    'Steven Spielberg',
  ),
  up: film('tt1049413', 'Up', 2009, 'Animation Adventure', 'Pete Docter'),
};

/** As many made-up movies as a test needs. */
export const manyFilms = (count: number, first = 0) =>
  Array.from({ length: count }, (_, at) => at + first).map(n =>
    film(
      `tt${9000000 + n}`,
      `Movie ${n}`,
      1950 + (n % 70),
      'Drama',
      `Director ${n % 50}`,
    ),
  );

export const fixedSource = (
  movies: readonly Movie[] = Object.values(films),
): MovieSource => ({
  all: async () => movies,
  get: async id => movies.find(movie => movie.id === id) ?? null,
  search: async title =>
    movies.filter(movie => fold(movie.title).includes(fold(title))),
});
