import { loadAtlas } from '../../../src/map/atlas';
import { isInView, offsetOf, panned } from '../../../src/map/camera';
import { cluster } from '../../../src/map/clusters';
import { layOutLabels } from '../../../src/map/labels';
import { project } from '../../../src/map/mercator';
import { drawSheet, serves, sheetSize } from '../../../src/map/sheet';
import { pinsAt, spots, VIEW } from './pins';

const SIZE = sheetSize(VIEW);

async function draw(spot, zoom, places = []) {
  const atlas = await loadAtlas();
  const camera = { ...project(spot), zoom };
  const sheet = drawSheet(atlas, camera, SIZE);
  const clusters = cluster(pinsAt(places), zoom).filter(group =>
    isInView(group, camera, SIZE),
  );
  const labels = layOutLabels(
    { ...atlas, towns: sheet.towns, clusters },
    camera,
    SIZE,
  );
  return {
    ...sheet,
    labels,
    names: labels.map(({ text }) => text),
    pins: clusters.map(group => ({
      ...offsetOf(group, camera),
      width: 40,
      height: 40,
    })),
  };
}

test('names suit the zoom', async () => {
  const continent = await draw(spots.berlin, 4);
  expect(continent.names).toEqual(expect.arrayContaining(['FRANCE', 'London']));
  expect(continent.names).not.toContain('Potsdam');

  const city = await draw(spots.berlin, 12);
  expect(city.names).toEqual(expect.arrayContaining(['Berlin', 'Kreuzberg']));
  expect(city.names).not.toContain('GERMANY');
});

test.each([1, 3, 5, 8, 11])(
  'at zoom %d no name touches another, or a pin',
  async zoom => {
    const { labels, pins } = await draw(
      spots.berlin,
      zoom,
      Object.values(spots),
    );
    const touching = labels.filter(a =>
      [...labels, ...pins].some(
        b =>
          a !== b &&
          Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
          Math.abs(a.y - b.y) < (a.height + b.height) / 2,
      ),
    );
    expect(labels.length).toBeGreaterThan(5);
    expect(touching).toEqual([]);
  },
);

test.each([7, 10.5, 11, 13])(
  'at zoom %d the town of a pin is named once',
  async zoom => {
    const kreuzberg = { ...spots.berlin, lat: 52.5, lon: 13.42 };
    const { names } = await draw(kreuzberg, zoom, [kreuzberg]);
    expect(names.filter(name => name === 'Berlin')).toHaveLength(1);
  },
);

test('only the tiles near the view are drawn, and open sea has none', async () => {
  expect((await draw(spots.hamburg, 11)).tiles).toHaveLength(1);
  const pacific = await draw({ lat: -48, lon: -123 }, 7);
  expect(pacific.tiles).toEqual([]);
  expect(pacific.grid).toMatch(/v.*h/);
});

test('land and towns carry on across the date line', async () => {
  const { tiles, names } = await draw({ lat: -16, lon: 180 }, 5);
  expect(names).toEqual(expect.arrayContaining(['Suva', 'Apia']));
  expect(new Set(tiles.map(({ x }) => x < 0))).toEqual(new Set([true, false]));
});

test('a sheet serves until its edge would come into view', () => {
  const drawn = { ...project(spots.berlin), zoom: 6 };
  expect(serves(drawn, panned(drawn, 170, -260), VIEW)).toBe(true);
  expect(serves(drawn, panned(drawn, 190, 0), VIEW)).toBe(false);
  expect(serves(drawn, { ...drawn, zoom: 4.5 }, VIEW)).toBe(false);
});
