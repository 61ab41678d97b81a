import { distanceKm } from '../../../src/map/places/distance';
import { describePlace, placeLabel } from '../../../src/map/places/placeLabel';

test.each([
  ['Soho', 51.5136, -0.1365, 'London'],
  ['Westminster Abbey', 51.4993, -0.1273, 'London'],
  ['Shoreditch', 51.5245, -0.078, 'London'],
  ['the Louvre', 48.8606, 2.3376, 'Paris'],
  ['Bercy', 48.837, 2.3826, 'Paris'],
  ['the Eiffel Tower', 48.8584, 2.2945, 'Paris'],
  ['Mitte', 52.52, 13.405, 'Berlin'],
  ['Kreuzberg', 52.4986, 13.403, 'Berlin'],
  ['Babelsberg', 52.3917, 13.095, 'Potsdam'],
  ['Times Square', 40.758, -73.9855, 'New York City'],
  ['Hoboken', 40.744, -74.032, 'Hoboken'],
  ['Ginza', 35.6717, 139.765, 'Tokyo'],
  ['the Greenwich meridian', 51.4779, 0, 'London'],
  ['the equator by Quito', 0, -78.456, 'near Quito'],
  ['Rabi, across the date line from its town', -16.5, -179.98, 'near Labasa'],
  ['Telluride', 37.9375, -107.8123, 'Telluride'],
  ['Locarno', 46.1695, 8.7954, 'Locarno'],
  ['Park City', 40.6461, -111.498, 'Park City'],
  ['the bank across from Detroit', 42.3175, -83.039, 'Windsor'],
  ['Midtown Detroit', 42.355, -83.065, 'Detroit'],
  ['downtown El Paso', 31.765, -106.48, 'El Paso'],
  ['Kehl, across from Strasbourg', 48.573, 7.815, 'Kehl'],
  ['Strasbourg cathedral', 48.582, 7.751, 'Strasbourg'],
  ['Tijuana', 32.525, -117.03, 'Tijuana'],
  ['Basel station', 47.547, 7.589, 'Basel'],
  ['Geneva station', 46.21, 6.142, 'Genève'],
  ['Trastevere', 41.889, 12.47, 'Rome'],
  ['Gombe', -4.305, 15.3, 'Kinshasa'],
  ['the open Atlantic', 0, 0, null],
  ['the South Pole', -90, 0, null],
])('%s (%d, %d) is labelled %s', async (_, lat, lon, label) => {
  expect(await placeLabel({ lat, lon })).toBe(label);
});

test('a label reaches 100 km and no further', async () => {
  const southOfFunchal = km => ({ lat: 32.666 - km / 111.2, lon: -16.925 });
  expect(await placeLabel(southOfFunchal(95))).not.toBeNull();
  expect(await placeLabel(southOfFunchal(105))).toBeNull();
});

test('London is 344 km from Paris', () => {
  expect(
    distanceKm({ lat: 51.5074, lon: -0.1278 }, { lat: 48.8566, lon: 2.3522 }),
  ).toBeCloseTo(344, 0);
});

test.each([
  [{ placeLabel: 'Berlin', lat: 52.5, lon: 13.4 }, 'Berlin'],
  [{ placeLabel: null, lat: -48.877, lon: -123.393 }, '48.88°S 123.39°W'],
  [{ placeLabel: null, lat: 0, lon: 0 }, '0.00°N 0.00°E'],
  [{ placeLabel: null, lat: null, lon: null }, 'No location'],
])('%j reads "%s"', (session, words) => {
  expect(describePlace(session)).toBe(words);
});
