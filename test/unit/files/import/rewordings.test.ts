import { partialMovie } from '../../../../src/movies/movie';
import { csv, read } from './reading';

const catalogue = [
  ['Tin Orbit: Episode II - The Long Fall', 1980],
  ['The Salt Harbor', 1994],
  ['The Orchard Part II', 1974],
  ['La Brume', 1995],
  ['The Keeper', 2020],
  ['Night Ferry: Vol. 1', 2013],
  ['Night Ferry: Vol. 2', 2013],
  ['Drift', 1984, 'Mara Voss'],
  ['Drift', 2021, 'Ivo Lind'],
].map(([title, year, director = ''], at) =>
  partialMovie({ id: `tt900000${at}`, title, year, director }),
);

const readRow = row =>
  read(csv('Rating,Title,Year,Director', `4,${row}`), { catalogue });

test.each([
  ['The Long Fall,1980,', 0],
  ['Tin Orbit,1980,', 0],
  ['Salt Harbour,1994,', 1],
  ['The Salt Harbor (1994),,', 1],
  ['The Salt Harbor (1994),1994,', 1],
  ['The Orchard Pt. 2,1974,', 2],
  ['"Brume, La",1995,', 3],
  ['"Keeper, The",,', 4],
  ['Drift (a.k.a. Dérive) (1984),,', 7],
  ['Drift,,Lind', 8],
])('%s is the catalogue’s movie', async (row, at) => {
  expect((await readRow(row)).ratings).toMatchObject([
    { movieId: catalogue[at].id },
  ]);
});

test.each([
  'Keeper,2020,',
  'Night Ferry,2013,',
  'The Salt Harbor: Behind the Scenes,1994,',
  'Drift,,Someone Else',
])('%s is put to the owner', async row => {
  expect((await readRow(row)).review).toMatchObject([{ stars: 4 }]);
});

test.each([
  ['The Long Fall,1981,', 'thelongfall-1981'],
  ['The Orchard Part 3,1974,', 'theorchardpart3-1974'],
  ['Night Ferry: Vol. 3,2013,', 'nightferryvol3-2013'],
  ['Diary (1968),1975,', 'diary1968-1975'],
])('%s is another movie', async (row, movieId) => {
  expect((await readRow(row)).ratings).toMatchObject([{ movieId }]);
});

test('a short and a making-of beside their feature are other movies, unasked', async () => {
  const { ratings } = await read(
    csv(
      'Name,Year,Letterboxd URI,Rating',
      'Drift,2020,https://boxd.it/a,3',
      'Drift,2021,https://boxd.it/b,5',
      'Drift: On the Set,2021,https://boxd.it/c,2',
    ),
    { catalogue },
  );
  expect(ratings.map(({ movieId }) => movieId)).toEqual([
    'drift-2020',
    catalogue[8].id,
    'driftontheset-2021',
  ]);
});
