import type { ExchangeSession } from '../../model/people';
import type { Spot } from '../../model/values';
import { loadAtlas } from '../atlas';
import { isAcrossBorder } from './borders';
import { distanceKm, KM_PER_DEGREE } from './distance';
import { radiusKm } from './towns';

const REACH_KM = 100;
/** The bundled borders can be this far out, so they never part a spot from a town so close. */
const BORDER_ERROR_KM = 1;

export const NO_LOCATION = 'No location';

/** With its suburbs, a town reaches well beyond its dense core. */
const outskirtsKm = (radius: number) => 2 * radius + 2;

/**
 * The town that a spot is in, or else "near" the nearest within 100 km on its
 * side of any border. Distance runs to a town's edge, because Times Square is
 * closer to the middle of Union City than to that of New York. Inside several
 * towns, the one that the spot is most central to wins.
 */
export async function placeLabel(spot: Spot): Promise<string | null> {
  const atlas = await loadAtlas();
  const nearest = atlas.towns
    .filter(
      town =>
        Math.abs(town[1] - spot.lat) * KM_PER_DEGREE <= REACH_KM && !town[4],
    )
    .map(town => {
      const middle = { lat: town[1], lon: town[2] };
      const km = distanceKm(spot, middle);
      const radius = radiusKm(town[3]);
      const rank = km < radius ? km / radius - 1 : km - radius;
      return { name: town[0], middle, km, radius, rank };
    })
    .filter(({ km }) => km <= REACH_KM)
    .sort((a, b) => a.rank - b.rank)
    .find(
      ({ km, middle }) =>
        km < BORDER_ERROR_KM || !isAcrossBorder(atlas, spot, middle),
    );
  if (!nearest) {
    return null;
  }
  const { name, km, radius } = nearest;
  return km <= outskirtsKm(radius) ? name : `near ${name}`;
}

type Placed = Pick<ExchangeSession, 'lat' | 'lon' | 'placeLabel'>;

export const spotOf = ({ lat, lon }: Placed): Spot | null =>
  lat === null || lon === null ? null : { lat, lon };

/** "Berlin", else "48.88°S 123.39°W", else "No location". */
export function describePlace(session: Placed): string {
  const spot = spotOf(session);
  return session.placeLabel ?? (spot ? coordinates(spot) : NO_LOCATION);
}

const coordinates = ({ lat, lon }: Spot) =>
  `${degrees(lat)}${lat < 0 ? 'S' : 'N'} ${degrees(lon)}${lon < 0 ? 'W' : 'E'}`;

const degrees = (angle: number) => `${Math.abs(angle).toFixed(2)}°`;
