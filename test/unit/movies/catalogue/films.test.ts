import { countBy } from 'es-toolkit/array';
import { filmSchema, rowOf } from '../../../../scripts/catalogue/film';
import { createBundledSource } from '../../../../src/movies/catalogue/bundledSource';
import { SHARDS } from '../../../../src/movies/catalogue/shards';

const source = createBundledSource();
const titlesWhere = async isFaulty =>
  (await source.all()).filter(isFaulty).map(film => film.title);

test('every film fits the schema, under an IMDb id or its derived one', async () => {
  expect(
    await titlesWhere(film => !filmSchema.safeParse(film).success),
  ).toEqual([]);
});

test('no two films share an id', async () => {
  const uses = countBy(await source.all(), film => film.id);
  expect(await titlesWhere(film => uses[film.id] > 1)).toEqual([]);
});

test('every line is one that the script would write', async () => {
  const shards = await Promise.all(Object.values(SHARDS).map(open => open()));
  expect((await source.all()).map(rowOf)).toEqual(
    shards.flatMap(shard => shard.default),
  );
});

test('every film is labelled', async () => {
  expect(
    await titlesWhere(
      ({ acclaim, axes, audiences, tags }) =>
        !(acclaim && axes && audiences.length > 0 && tags.length >= 3),
    ),
  ).toEqual([]);
});

test('the catalogue is broad, recent and international', async () => {
  const films = await source.all();
  const languages = countBy(films, film => film.language);
  expect(films.length).toBeGreaterThan(20_000);
  expect(films.filter(film => film.year >= 2024).length).toBeGreaterThan(1500);
  expect(
    ['hi', 'ta', 'te', 'ml', 'ko', 'fr'].filter(code => languages[code] < 150),
  ).toEqual([]);
});

test('a film is found by its id', async () => {
  expect(await source.get('tt0245429')).toMatchObject({
    title: 'Spirited Away',
    year: 2001,
    language: 'ja',
    director: 'Hayao Miyazaki',
  });
  expect(await source.get('tt0000000')).toBeNull();
});

test('a shard is opened once, and only when asked for', async () => {
  const open = jest.fn(SHARDS[1870]);
  const lazy = createBundledSource([open]);
  expect(open).not.toHaveBeenCalled();
  await Promise.all([lazy.all(), lazy.search('m'), lazy.get('tt0022100')]);
  expect(open).toHaveBeenCalledTimes(1);
});
