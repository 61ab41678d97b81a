import { minBy } from 'es-toolkit/array';
import type { ExchangeSession } from '../../model/people';
import type { Spot } from '../../model/values';
import { distanceKm, KM_PER_DEGREE } from './distance';
import { loadTowns, radiusKm } from './towns';

const REACH_KM = 100;

export const NO_LOCATION = 'No location';

/**
 * The nearest city within 100 km. Distance runs to a city's edge, because Times
 * Square is closer to the middle of Union City than to that of New York. Inside
 * several cities, the one that the spot is most central to wins.
 */
export async function placeLabel(spot: Spot): Promise<string | null> {
  const inReach = (await loadTowns())
    .filter(
      town =>
        Math.abs(town[1] - spot.lat) * KM_PER_DEGREE <= REACH_KM && !town[4],
    )
    .map(town => ({
      name: town[0],
      km: distanceKm(spot, { lat: town[1], lon: town[2] }),
      radius: radiusKm(town[3]),
    }))
    .filter(({ km }) => km <= REACH_KM);
  const nearest = minBy(inReach, ({ km, radius }) =>
    km < radius ? km / radius - 1 : km - radius,
  );
  return nearest?.name ?? null;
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
