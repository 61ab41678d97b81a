import type { Linking } from 'react-native';
import type RNPermissions from 'react-native-permissions';
import type { Permission } from 'react-native-permissions';
import { NEARBY_DEVICES_API, type Permissions } from '../../ports/device';

type Library = Pick<
  typeof RNPermissions,
  'check' | 'openSettings' | 'request' | 'requestMultiple'
>;

const NOTHING_GRANTED = { nearby: false, location: false };

const NEARBY_DEVICES: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_ADVERTISE',
];

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

/** Android may ignore a request for the precise one alone. */
const LOCATION: Permission[] = [
  'android.permission.ACCESS_FINE_LOCATION',
  COARSE,
];

const SETTINGS_INTENTS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createAndroidPermissions(
  library: Library,
  linking: Pick<Linking, 'sendIntent'>,
  apiLevel: number,
): Permissions {
  const needed = apiLevel >= NEARBY_DEVICES_API ? NEARBY_DEVICES : LOCATION;

  async function ask(wantLocation: boolean) {
    // The library would ask for the precise one again, at every start.
    const hasLocation =
      wantLocation && (await library.check(COARSE)) === 'granted';
    const wanted = wantLocation && !hasLocation ? LOCATION : [];
    const statuses = await library.requestMultiple([...needed, ...wanted]);
    const isGranted = (name: Permission) => statuses[name] === 'granted';
    return {
      nearby: needed.every(isGranted),
      location: hasLocation || wanted.some(isGranted),
    };
  }

  return {
    request: wantLocation => ask(wantLocation).catch(() => NOTHING_GRANTED),
    openSettings: page =>
      page === 'app'
        ? library.openSettings()
        : linking.sendIntent(SETTINGS_INTENTS[page]),
  };
}

export function createIosPermissions(library: Library): Permissions {
  async function ask(wantLocation: boolean) {
    let bluetooth = await library.request('ios.permission.BLUETOOTH');
    if (bluetooth === 'unavailable') {
      // The radio may merely be off. That is for the link to report.
      bluetooth = await library.check('ios.permission.BLUETOOTH');
    }
    if (bluetooth === 'blocked') {
      return NOTHING_GRANTED;
    }
    const location =
      wantLocation &&
      (await library.request('ios.permission.LOCATION_WHEN_IN_USE'));
    return { nearby: true, location: location === 'granted' };
  }

  return {
    request: wantLocation => ask(wantLocation).catch(() => NOTHING_GRANTED),
    // iOS lets an app open no page but its own.
    openSettings: () => library.openSettings(),
  };
}
