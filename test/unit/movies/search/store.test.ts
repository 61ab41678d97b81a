import { partialMovie } from '../../../../src/movies/movie';
import { films, fixedSource } from '../../../stand-ins/movies';
import { withMeetings } from '../../../support/history';
import { startPhone } from '../../../support/phone';

afterEach(() => jest.useRealTimers());

async function searcher(options = {}) {
  const source = fixedSource(options.catalogue);
  const asked = jest.spyOn(source, 'search');
  const phone = await startPhone({ alias: 'Ana', source, ...options });
  jest.useFakeTimers();
  const now = phone.search.state.getState;
  return {
    ...phone,
    asked,
    now,
    titles: () => now().found?.movies.map(movie => movie.title),
    async type(text, thenWait = 400) {
      phone.search.type(text);
      await jest.advanceTimersByTimeAsync(thenWait);
    },
    hearOf: (...movies) =>
      phone.data.changeAll(data =>
        withMeetings(data, [
          {
            alias: 'Ben',
            opinions: movies.map(movie => ({ movie, stars: 4 })),
          },
        ]),
      ),
  };
}

test('the source is asked once, 400 ms after the last key', async () => {
  const phone = await searcher();
  await phone.type('mat', 399);
  await phone.type('matrix', 399);
  expect(phone.asked).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(phone.asked.mock.calls).toEqual([['matrix']]);
  expect(phone.titles()).toEqual(['The Matrix']);
});

test.each([
  ['a newer search', 'jaws', ['Jaws']],
  ['a cleared field', '', undefined],
])('a late answer does not overwrite %s', async (_, typed, titles) => {
  const phone = await searcher();
  phone.conditions.sourceDelay = 3000;
  await phone.type('alien');
  phone.conditions.sourceDelay = 0;
  await phone.type(typed, 10_000);
  expect(phone.titles()).toEqual(titles);
  expect(phone.now().source).toBe('answered');
});

test('saved movies show after 5 s of a slow source, until it answers', async () => {
  const phone = await searcher();
  await phone.library.rate(films.alien, 4);
  phone.conditions.sourceDelay = 8000;
  await phone.type('a', 400 + 4999);
  expect(phone.titles()).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1);
  expect([phone.now().source, phone.titles()]).toEqual(['slow', ['Alien']]);
  await jest.advanceTimersByTimeAsync(3000);
  expect(phone.now().source).toBe('answered');
  expect(phone.titles()).toContain('Amélie');
});

test('an unreachable source leaves only saved movies, until a retry works', async () => {
  const phone = await searcher({ conditions: { sourceOffline: true } });
  await phone.hearOf(films.alien);
  await phone.type('a');
  expect([phone.now().source, phone.titles()]).toEqual([
    'unreachable',
    ['Alien'],
  ]);

  phone.conditions.sourceOffline = false;
  await phone.search.refresh();
  expect(phone.now().source).toBe('answered');
  expect(phone.titles()).toContain('Amélie');
  expect(phone.movies.resolver().get(films.amelie.id)).toEqual(films.amelie);
});

test('peers’ movies are ranked among the source’s, each once', async () => {
  const phone = await searcher({
    catalogue: [films.matrix, { ...films.up, id: 'up-2009' }],
  });
  await phone.type('matrix');
  await phone.hearOf(films.matrix, films.up, {
    id: 'matrix-1971',
    title: 'Matrix',
    year: 1971,
  });
  await phone.search.refresh();
  expect(phone.titles()).toEqual(['The Matrix', 'Matrix']);
  await phone.type('up');
  expect(phone.now().found.movies.map(movie => movie.id)).toEqual(['up-2009']);
});

test('a peer cannot give a catalogue movie another title', async () => {
  const phone = await searcher();
  await phone.hearOf({ ...films.alien, title: 'Rude Words' });
  await phone.type('rude');
  expect(phone.titles()).toEqual([]);
});

test('a corrected movie is found by its new title only', async () => {
  const phone = await searcher();
  const facts = { title: 'Night Ferry', year: 2021, director: '', genres: [] };
  await phone.search.addMovie(facts);
  await phone.type('ferry');
  await phone.search.correctMovie(phone.now().found.movies[0], {
    ...facts,
    title: 'Night Train',
  });
  await phone.search.refresh();
  expect(phone.titles()).toEqual([]);
  await phone.type('night');
  expect(phone.titles()).toEqual(['Night Train']);
});

test('a rating does not make saved movies be indexed again', async () => {
  const phone = await searcher();
  const cast = jest.fn(() => []);
  const movie = partialMovie({
    id: 'tt9000001',
    title: 'Night Ferry',
    year: 2021,
    fetchedAt: 0,
  });
  await phone.library.rate(
    Object.defineProperty(movie, 'actors', { get: cast }),
    3,
  );
  await phone.type('ferry');
  await phone.library.rate(films.jaws, 4);
  cast.mockClear();
  await phone.type('night');
  expect(phone.titles()).toEqual(['Night Ferry']);
  expect(cast).not.toHaveBeenCalled();
});
