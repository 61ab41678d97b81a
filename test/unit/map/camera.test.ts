import fc from '../../support/fastCheck';
import {
  areaOf,
  cameraOn,
  CITY_ZOOM,
  CLOSEST_ZOOM,
  fitted,
  isInView,
  offsetOf,
  panned,
  worldSize,
  zoomed,
} from '../../../src/map/camera';
import { scaleBar } from '../../../src/map/measures';
import { project, unproject } from '../../../src/map/mercator';
import { distanceKm } from '../../../src/map/places/distance';
import { pinsAt, spots, VIEW } from './pins';

const overBerlin = { ...project(spots.berlin), zoom: 8 };

test('a fitted view holds every pin, the poles and the date line included', () => {
  const spot = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(fc.array(spot, { minLength: 1 }), places => {
      const pins = pinsAt(places);
      return pins.every(pin => isInView(pin, fitted(pins, VIEW), VIEW));
    }),
  );
});

test('pins either side of the date line are fitted the short way round', () => {
  const { lon, lonSpan } = areaOf(
    fitted(pinsAt([spots.suva, spots.apia]), VIEW),
    VIEW,
  );
  expect(lon).toBeCloseTo(-176.665);
  expect(lonSpan).toBeLessThan(20);
});

test('a lone pin is shown with its city around it', () => {
  expect(fitted(pinsAt([{ lat: 0, lon: 0 }]), VIEW)).toEqual({
    x: 0.5,
    y: 0.5,
    zoom: CITY_ZOOM,
  });
});

test('zooming keeps the place under the fingers where it is', () => {
  const hamburg = project(spots.hamburg);
  const before = offsetOf(hamburg, overBerlin);
  const focus = { x: before.x + VIEW.width / 2, y: before.y + VIEW.height / 2 };
  expect(offsetOf(hamburg, zoomed(overBerlin, 1.7, VIEW, focus))).toEqual({
    x: expect.closeTo(before.x),
    y: expect.closeTo(before.y),
  });
});

test('zooming stops at the closest level, and at one world across', () => {
  expect(zoomed(overBerlin, 99, VIEW).zoom).toBe(CLOSEST_ZOOM);
  expect(worldSize(zoomed(overBerlin, -99, VIEW).zoom)).toBeCloseTo(VIEW.width);
});

test('a camera survives the trip to degrees and back', () => {
  expect(cameraOn(areaOf(overBerlin, VIEW), VIEW)).toEqual({
    x: expect.closeTo(overBerlin.x, 8),
    y: expect.closeTo(overBerlin.y, 8),
    zoom: expect.closeTo(8, 8),
  });
});

test.each([
  [8, '20 km', 20],
  [14, '500 m', 0.5],
])('at zoom %d the scale bar spans the %s it says', (zoom, text, km) => {
  const camera = { ...overBerlin, zoom };
  const bar = scaleBar(camera);
  expect(bar.text).toBe(text);
  expect(
    distanceKm(spots.berlin, unproject(panned(camera, bar.width, 0))),
  ).toBeCloseTo(km);
});
