import type Geolocation from '@react-native-community/geolocation';
import type { GeolocationResponse } from '@react-native-community/geolocation';
import { delay } from 'es-toolkit/promise';
import type { PlatformOSType } from 'react-native';
import type { Spot } from '../../model/values';
import type { Locator } from '../../ports/device';

const TIMEOUT_MS = 10_000;
const STALE_MS = 120_000;
const RETRY_MS = 1000;

export function createLocator(
  library: Pick<
    typeof Geolocation,
    'getCurrentPosition' | 'setRNConfiguration'
  >,
  os: PlatformOSType,
): Locator {
  // On Android one means the network and the other GPS, and either may be mute.
  const highAccuracies = os === 'android' ? [false, true] : [false];

  async function freshFix(
    enableHighAccuracy: boolean,
    signal: AbortSignal,
  ): Promise<Spot> {
    const { coords, timestamp } = await new Promise<GeolocationResponse>(
      (resolve, reject) =>
        library.getCurrentPosition(resolve, reject, {
          enableHighAccuracy,
          timeout: TIMEOUT_MS,
          maximumAge: STALE_MS,
        }),
    );
    if (Date.now() - timestamp <= STALE_MS) {
      return { lat: coords.latitude, lon: coords.longitude };
    }
    // iOS first hands over whatever fix it has, however old.
    await delay(RETRY_MS, { signal });
    return freshFix(enableHighAccuracy, signal);
  }

  async function firstFix(signal: AbortSignal): Promise<Spot | null> {
    library.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    return Promise.race([
      Promise.any(highAccuracies.map(isHigh => freshFix(isHigh, signal))),
      // The library has ways to fail that call neither callback.
      delay(TIMEOUT_MS, { signal }).then(() => null),
    ]);
  }

  return {
    locate() {
      const search = new AbortController();
      return firstFix(search.signal)
        .catch(() => null)
        .finally(() => search.abort());
    },
  };
}
