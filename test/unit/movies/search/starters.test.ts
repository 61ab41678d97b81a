import { createBundledSource } from '../../../../src/movies/catalogue/bundledSource';
import { startPhone } from '../../../support/phone';

const source = createBundledSource();

async function openSearch() {
  const { search, library } = await startPhone({ alias: 'Ana', source });
  await search.refresh();
  return {
    search,
    starters: () => search.state.getState().starters,
    rate: movies => Promise.all(movies.map(movie => library.rate(movie, 4))),
  };
}

const isFor = audience => movie => movie.audiences.includes(audience);

test('the first starters are famous, and not all of one kind', async () => {
  const first = (await openSearch()).starters();
  expect(first.filter(movie => movie.popularity < 8)).toEqual([]);
  expect(new Set(first.map(movie => movie.audiences[0])).size).toBeGreaterThan(
    3,
  );
});

test('rows stay put as the list grows, and rated ones are gone next time', async () => {
  const { search, starters, rate } = await openSearch();
  const first = starters();
  await rate(first.slice(0, 2));
  await search.refresh();
  await Promise.all([search.moreStarters(), search.moreStarters()]);
  expect(starters().slice(0, first.length)).toEqual(first);
  expect(new Set(starters()).size).toBe(2 * first.length);

  search.leave();
  await search.refresh();
  expect(starters()).not.toContain(first[0]);
});

test.each(['horror', 'ghibli', 'tamil'])(
  'five %s films lead to more',
  async audience => {
    const { search, starters, rate } = await openSearch();
    const { length } = starters();
    const films = (await source.all()).filter(
      movie => movie.audiences[0] === audience,
    );
    await rate(films.sort((a, b) => b.popularity - a.popularity).slice(0, 5));
    await search.moreStarters();
    expect(
      starters().slice(length).filter(isFor(audience)).length,
    ).toBeGreaterThan(1);
  },
);
