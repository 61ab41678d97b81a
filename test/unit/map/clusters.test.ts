import fc from '../../support/fastCheck';
import {
  CITY_ZOOM,
  CLOSEST_ZOOM,
  fitted,
  worldSize,
} from '../../../src/map/camera';
import { cluster, gapBetween, spotsOf } from '../../../src/map/clusters';
import {
  closeUp,
  describeCluster,
  pinsBeside,
  pinUp,
} from '../../../src/map/pins';
import { idsOf, meetingsAt, pinsAt, spots, VIEW } from './pins';

const sizesAt = (places, zoom) =>
  cluster(pinsAt(places), zoom).map(({ members }) => members.length);

/** Up to 40 pins, spread over anything from a street to a continent. */
const crowd = fc
  .tuple(
    fc.integer({ min: -60, max: 60 }),
    fc.constantFrom(0, 13, 180),
    fc.constantFrom(1e-4, 1e-3, 1e-2, 0.2),
    fc.array(fc.tuple(fc.nat(100), fc.nat(100)), {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    }),
  )
  .map(([lat, lon, step, offsets]) =>
    pinsAt(
      offsets.map(([north, east]) => ({
        lat: lat + (north - 50) * step,
        lon: ((lon + (east - 50) * step + 180) % 360) - 180,
      })),
    ),
  );

test('clusters part as the map zooms in', () => {
  const places = [spots.berlin, spots.berlin, spots.hamburg, spots.lisbon];
  expect(sizesAt(places, 1)).toEqual([4]);
  expect(sizesAt(places, 4)).toEqual([3, 1]);
  expect(sizesAt(places, 7)).toEqual([2, 1, 1]);
});

test('every pin is in one cluster, and no two targets overlap', () => {
  fc.assert(
    fc.property(crowd, fc.nat(CLOSEST_ZOOM), (pins, zoom) => {
      const groups = cluster(pins, zoom);
      expect(idsOf(groups.flatMap(({ members }) => members)).sort()).toEqual(
        idsOf(pins).sort(),
      );
      return groups.every(a =>
        groups.every(b => a === b || gapBetween(a, b) * worldSize(zoom) >= 44),
      );
    }),
  );
});

test('zooming in on a cluster of several spots always parts it', () => {
  fc.assert(
    fc.property(crowd, fc.nat(CLOSEST_ZOOM), (pins, zoom) =>
      cluster(pins, zoom)
        .filter(({ members }) => spotsOf(members).length > 1)
        .every(
          ({ members }) =>
            cluster(members, fitted(members, VIEW, CLOSEST_ZOOM).zoom).length >
            1,
        ),
    ),
  );
});

test.each([
  [
    'the date line',
    { lat: -16.8, lon: 179.9999 },
    { lat: -16.8, lon: -179.9999 },
  ],
  [
    'the equator at Greenwich',
    { lat: 0.0001, lon: 0.0001 },
    { lat: -0.0001, lon: -0.0001 },
  ],
])('neighbours either side of %s share a spot', (_, a, b) => {
  expect(spotsOf(pinsAt([a, b]))).toHaveLength(1);
});

test('zero is a coordinate, and null is no location', () => {
  const { pins, unplaced } = pinUp(
    meetingsAt([
      { lat: 0, lon: 0 },
      { lat: null, lon: null },
    ]),
  );
  expect([idsOf(pins), idsOf(unplaced)]).toEqual([['0'], ['1']]);
});

test("a club's scattered fixes are one spot, listed newest first", () => {
  const club = [0, 4, -3].map(drift => ({
    ...spots.berlin,
    lat: 52.52 + drift / 1e4,
  }));
  expect(idsOf(pinsBeside(pinsAt([...club, spots.hamburg]), '1'))).toEqual([
    '2',
    '1',
    '0',
  ]);
});

test('a close-up zooms in until the session stands apart', () => {
  const pins = pinsAt([
    spots.berlin,
    { lat: 52.52, lon: 13.425 },
    spots.lisbon,
  ]);
  expect(cluster(pins, CITY_ZOOM)).toHaveLength(2);
  expect(cluster(pins, closeUp(pins, '1').zoom)).toHaveLength(3);
  expect(closeUp(pins, '2')).toEqual({
    x: pins[2].x,
    y: pins[2].y,
    zoom: CITY_ZOOM,
  });
});

test('a cluster is read out by what it holds', () => {
  const pins = pinsAt([
    spots.berlin,
    spots.berlin,
    { ...spots.lisbon, startedAt: +new Date(2024, 4, 2) },
  ]);
  expect(cluster(pins, 0).map(describeCluster)).toEqual([
    '3 meetings, 2 places',
  ]);
  expect(cluster(pins, 5).map(describeCluster)).toEqual([
    '2 meetings, Berlin',
    'Peer 2, Lisbon, 2 May 2024',
  ]);
});
