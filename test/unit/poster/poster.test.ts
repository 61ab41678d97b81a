import { range } from 'es-toolkit/math';
import { isBundledPoster } from '../../../src/components/poster/bundledPath';
import { designPoster } from '../../../src/components/poster/design';
import { GENRE_STYLES } from '../../../src/components/poster/genreStyles';
import { diceFor } from '../../../src/components/poster/layers';
import * as motifs from '../../../src/components/poster/motifs';
import { setTitle } from '../../../src/components/poster/titleBlock';
import { GENRES, partialMovie } from '../../../src/movies/movie';
import { films, manyFilms } from '../../stand-ins/movies';

test('a peer’s sketch of a movie gets the poster of its full record', () => {
  const { id, title, year, genres } = films.alien;
  expect(designPoster(partialMovie({ id, title, year, genres }))).toEqual(
    designPoster(films.alien),
  );
});

test('movies of one genre and year get different posters', () => {
  const posters = manyFilms(50).map(movie =>
    JSON.stringify(designPoster({ ...movie, year: 1999 })),
  );
  expect(new Set(posters).size).toBe(50);
});

test('the era changes the inks and nothing else', () => {
  const [old, recent] = [1931, 2021].map(year =>
    designPoster({ ...films.alien, year }),
  );
  expect(old.inks).not.toEqual(recent.inks);
  expect(old.layers).toEqual(recent.layers);
});

test('every genre has several motifs, and every motif a genre', () => {
  expect(
    GENRES.filter(genre => GENRE_STYLES.get(genre).motifs.length < 4),
  ).toEqual([]);
  expect(
    new Set(GENRES.flatMap(genre => GENRE_STYLES.get(genre).motifs)),
  ).toEqual(new Set(Object.keys(motifs)));
});

test('every motif is a handful of well-formed paths', () => {
  const isSound = layers =>
    layers.length <= 6 &&
    layers.every(({ path }) => /^M[-\d. macqthvlz]+$/i.test(path));
  const faulty = Object.keys(motifs).filter(name =>
    range(20).some(seed => !isSound(motifs[name](diceFor(String(seed))))),
  );
  expect(faulty).toEqual([]);
});

test('a movie with no year and no known genre still gets a picture', () => {
  const bare = { id: 'x-', title: 'constructor', year: null, genres: [] };
  expect(designPoster(bare).layers.length).toBeGreaterThan(2);
  expect(designPoster({ ...bare, genres: ['constructor'] })).toEqual(
    designPoster(bare),
  );
});

test.each([
  ['Up', ['UP']],
  ['Last Tango in Paris', ['LAST TANGO', 'IN PARIS']],
  ['Иди и смотри', ['ИДИ И', 'СМОТРИ']],
  ['千と千尋の神隠し', ['千と千尋の神', '隠し']],
  ['a'.repeat(300), [...Array(3).fill('A'.repeat(18)), `${'A'.repeat(17)}…`]],
])('title %# is broken into lines that fit', (title, lines) => {
  expect(setTitle(title).lines.map(line => line.text)).toEqual(lines);
});

test('only a file inside the app counts as a poster', () => {
  const paths = [
    'posters/alien.jpg',
    'https://example.com/posters/a.jpg',
    '//example.com/a.jpg',
    'posters/../a.jpg',
    'file:///a.jpg',
  ];
  expect(paths.filter(isBundledPoster)).toEqual(['posters/alien.jpg']);
});
