import { codePoints } from '../lib/text';
import { titleOf } from '../people/occasions';
import type { CountryRecord } from './atlas';
import {
  isInView,
  offsetOf,
  worldSize,
  type Camera,
  type Size,
} from './camera';
import type { Point } from './mercator';
import { placesIn, type PinCluster } from './pins';
import type { Town } from './sheet';

/** Measured from its middle. */
type Box = Point & Size;

export interface Label extends Box {
  kind: keyof typeof LETTER_WIDTH;
  text: string;
  /** The town that it names, unless a pin stands there. */
  dot?: Point;
}

/** The font is monospaced, so a label's width is known without measuring it. */
const LETTER_WIDTH = {
  alias: 6.6,
  country: 8.1,
  city: 7.2,
  town: 6.6,
  district: 6.6,
};
const LINE = 16;
const PIN = 40;
const BESIDE_PIN = 30;
const CITY_THOUSANDS = 500;
const MOST_CANDIDATES = 160;
const LONGEST_ALIAS = 14;
const COUNTRY_ZOOMS = { from: 2, to: 6 };
/** The empty space between two names, which sets how busy the map looks. */
const AIR = 18;

const touch = (a: Box, b: Box, air = 0) =>
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + air &&
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + air;

const isWithin = (reach: number, a: Point, b: Point) =>
  Math.abs(a.x - b.x) < reach && Math.abs(a.y - b.y) < reach;

const label = (
  kind: Label['kind'],
  text: string,
  { x, y }: Point,
  drop: number,
  dot?: Point,
): Label => ({
  kind,
  text,
  x,
  y: y + drop,
  width: text.length * LETTER_WIDTH[kind],
  height: LINE,
  dot,
});

/**
 * Names as much of a sheet as fits. In order of importance, each name takes the
 * first of its positions that is clear of every pin and every earlier name.
 */
export function layOutLabels(
  named: {
    clusters: readonly PinCluster[];
    towns: readonly Town[];
    countries: readonly CountryRecord[];
  },
  camera: Camera,
  size: Size,
): Label[] {
  const pins = named.clusters.map(group => {
    const { x, y } = offsetOf(group, camera);
    return { x, y, width: PIN, height: PIN, group };
  });
  const placed: Label[] = [];
  function place(positions: Label[], air = AIR) {
    const clear = positions.find(
      box =>
        !pins.some(pin => touch(box, pin)) &&
        !placed.some(other => touch(box, other, air)),
    );
    if (clear) {
      placed.push(clear);
    }
  }

  const towns = named.towns
    .slice(0, MOST_CANDIDATES)
    .filter(town => !pins.some(pin => isWithin(PIN / 2, pin, town)));
  const carried = new Set<string>();
  /** A pin carries its town's name, unless the town stands well clear of it. */
  const carries = (pin: Point, name: string) =>
    !carried.has(name) &&
    !towns.some(town => town.name === name && !isWithin(2 * PIN, pin, town));

  pins.forEach(pin => {
    const first = pin.group.members[0]!;
    const name = placesIn(pin.group).length === 1 && first.session.placeLabel;
    if (name && carries(pin, name)) {
      carried.add(name);
      place([label('city', name, pin, BESIDE_PIN)], 0);
    }
    if (pin.group.members.length === 1) {
      place([label('alias', shortened(titleOf(first)), pin, -BESIDE_PIN)], 0);
    }
  });
  countryLabels(named.countries, camera, size).forEach(positions =>
    place(positions, 4),
  );
  towns
    .filter(({ name }) => !carried.has(name))
    .forEach(town => place(townLabels(town)));
  return placed;
}

function townLabels(town: Town): Label[] {
  const kind = town.thousandsOfPeople >= CITY_THOUSANDS ? 'city' : 'town';
  return town.isDistrict
    ? [label('district', town.name, town, 0)]
    : [-12, 12].map(drop => label(kind, town.name, town, drop, town));
}

/** A country is named once it is about as wide as its name. */
function countryLabels(
  countries: readonly CountryRecord[],
  camera: Camera,
  size: Size,
): Label[][] {
  if (camera.zoom < COUNTRY_ZOOMS.from || camera.zoom >= COUNTRY_ZOOMS.to) {
    return [];
  }
  const world = worldSize(camera.zoom);
  return countries
    .map(([name, x, y, width]) => ({ name, x, y, width }))
    .filter(
      country =>
        country.width * world >= country.name.length * LETTER_WIDTH.country &&
        isInView(country, camera, size),
    )
    .map(country =>
      [0, LINE, -LINE].map(drop =>
        label(
          'country',
          country.name.toUpperCase(),
          offsetOf(country, camera),
          drop,
        ),
      ),
    );
}

function shortened(alias: string) {
  const letters = codePoints(alias);
  return letters.length > LONGEST_ALIAS
    ? `${letters.slice(0, LONGEST_ALIAS - 1).join('')}…`
    : alias;
}
