import fc from '../../../support/fastCheck';
import { createBundledSource } from '../../../../src/movies/catalogue/bundledSource';
import { runInSlices } from '../../../../src/lib/task';
import { partialMovie } from '../../../../src/movies/movie';
import {
  findMovies,
  MAX_RESULTS,
} from '../../../../src/movies/search/findMovies';
import { createSearchIndex } from '../../../../src/movies/search/searchIndex';

const source = createBundledSource();

async function searchAmong(titles, query) {
  const index = createSearchIndex();
  await runInSlices(
    index.add(
      titles.map(title => partialMovie({ id: title, title, year: null })),
    ),
  );
  return (await runInSlices(findMovies(query, { indexes: [index] }))).map(
    movie => movie.title,
  );
}

test.each([
  ['Matrix', 'The Matrix', 1999],
  ['the inception', 'Inception', 2010],
  ['star wars', 'Star Wars', 1977],
  ['wall e', 'WALL', 2008],
  ['walle', 'WALL', 2008],
  ['spiderman', 'Spider-Man', 2002],
  ['good fellas', 'Goodfellas', 1990],
  ['schindlers list', 'Schindler', 1993],
  ['se7en', 'Se7en', 1995],
  ['seven', 'Se7en', 1995],
  ['AMELIE', 'Amélie', 2001],
  ['8 1/2', '8½', 1963],
  ['godfather 2', 'The Godfather Part II', 1974],
  ['twelve angry men', '12 Angry Men', 1957],
  ['dune 2021', 'Dune', 2021],
  ['dune (1984)', 'Dune', 1984],
  ['dune 1985', 'Dune', 1984],
  ['dune lync', 'Dune', 1984],
  ['1917', '1917', 2019],
  ['2001', '2001: A Space Odyssey', 1968],
  ['blade runner 2049', 'Blade Runner 2049', 2017],
  ['up', 'Up', 2009],
  ['it', 'It', 2017],
  ['m', 'M', 1931],
  ['inceptoin', 'Inception', 2010],
  ['shawshenk redemtion', 'The Shawshank Redemption', 1994],
  ['natrix', 'The Matrix', 1999],
  ['odfather', 'The Godfather', 1972],
  ['hte matrix', 'The Matrix', 1999],
  ['the dark night', 'The Dark Knight', 2008],
  ['jurrasic park', 'Jurassic Park', 1993],
  ['pans labrynth', 'Labyrinth', 2006],
  ['dr strange', 'Doctor Strange', 2016],
  ['6th sense', 'The Sixth Sense', 1999],
  ['lord of the rings', 'Fellowship', 2001],
  ['rocky 1', 'Rocky', 1976],
  ['barbie movie', 'Barbie', 2023],
  ['inception by nolan', 'Inception', 2010],
  ['titanic 1997 james cameron', 'Titanic', 1997],
  ['no country for old man', 'No Country for Old Men', 2007],
  ['azkaban harry', 'Harry Potter', 2004],
  ['sen to chihiro', 'Spirited Away', 2001],
  ['기생충', 'Parasite', 2019],
  ['Сталкер', 'Stalker', 1979],
  ['七人の侍', 'Seven Samurai', 1954],
  ['Vaiana', 'Moana', 2016],
  ['the lion kng', 'The Lion King', 1994],
  ['top gn', 'Top Gun', 1986],
  ['life fo pi', 'Life of Pi', 2012],
  ['harry potter 1', 'Stone', 2001],
  ['harry potter 2', 'Chamber', 2002],
  ['hunger games two', 'Catching Fire', 2013],
  ['star wars 1', 'Phantom Menace', 1999],
  ['marx brothers', 'Duck Soup', 1933],
  ['blues brothers', 'The Blues Brothers', 1980],
  ['godfather', 'The Godfather', 1972],
  ['frozen', 'Frozen', 2013],
])('"%s" gives %s (%i) first', async (query, title, year) => {
  const [first] = await source.search(query);
  expect(first).toMatchObject({ title: expect.stringContaining(title), year });
});

test.each([
  ['kurosawa', 'Kurosawa'],
  ['almodovar', 'Pedro Almodóvar'],
  ['scorcese', 'Martin Scorsese'],
  ['tom hanks', 'Tom Hanks'],
  ['tom hanks movies', 'Tom Hanks'],
  ['the coen brothers', 'Joel Coen'],
  ['wachowski sisters', 'Lilly Wachowski'],
])('"%s" gives the movies of %s', async (query, name) => {
  const best = (await source.search(query)).slice(0, 5);
  expect(best.map(movie => `${movie.director} ${movie.actors}`)).toEqual(
    Array(5).fill(expect.stringContaining(name)),
  );
});

test('titles come before people, and the list is capped', async () => {
  const found = await source.search('ford');
  const inTitle = found.map(movie => /\bford/i.test(movie.title));
  expect(found).toHaveLength(MAX_RESULTS);
  expect(inTitle[0]).toBe(true);
  expect(inTitle.lastIndexOf(true)).toBeLessThan(inTitle.indexOf(false));
});

test('an actor’s name does not hide the title that it is a typo of', async () => {
  expect(
    (await source.search('birman')).map(movie => movie.title),
  ).toContainEqual(expect.stringContaining('Birdman'));
});

test.each(['qzxv movie', 'the qzxv matrix', 'my cousins wedding video'])(
  '"%s" finds nothing, rather than something else',
  async query => expect(await source.search(query)).toEqual([]),
);

const FOREIGN = [
  ['СМОТРИ', 'Иди и смотри'],
  ['сталкре', 'Сталкер'],
  ['神隠し', '千と千尋の神隠し'],
  ['年華', '花樣年華'],
  ['기생', '기생충'],
  ['سيمين', 'جدایی نادر از سیمین'],
  ['दुल्हनिया', 'दिलवाले दुल्हनिया ले जायेंगे'],
  ['weisse', 'Das weiße Band'],
  ['brodre', 'Brødre'],
  ['$', '$'],
];

test.each(FOREIGN)('"%s" finds %s', async (query, title) => {
  expect(
    await searchAmong(
      FOREIGN.map(pair => pair[1]),
      query,
    ),
  ).toEqual([title]);
});

test('any title is found by typing it, and no query is read as a pattern', async () => {
  const text = fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .filter(title => title.trim() !== '');
  await fc.assert(
    fc.asyncProperty(text, async title => {
      expect(await searchAmong([title], title)).toEqual([title]);
      expect(await searchAmong(['Alien'], `${title} qqq`)).toEqual([]);
    }),
  );
});
