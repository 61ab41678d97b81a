import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NEARBY_DEVICES_API } from '../../ports/device';
import { MISSED_CALLS } from '../../exchange/throttle';
import { useFoyer } from '../../stores/hooks';
import { useExchange } from './useExchange';

export function permissionCure() {
  if (Platform.OS !== 'android') {
    return 'Allow Bluetooth, then start again.';
  }
  return Platform.Version >= NEARBY_DEVICES_API
    ? 'Allow Nearby devices under Permissions, then start again.'
    : 'Allow Location under Permissions, then start again. This version of Android needs it for Bluetooth.';
}

export function PermissionRefused() {
  const { permissions } = useFoyer().ports;
  return (
    <EmptyState
      icon={ShieldAlert}
      title="Foyer needs permission to find nearby phones"
      text={permissionCure()}
    >
      <Button
        label="Open settings"
        onPress={() => permissions.openSettings('app')}
      />
    </EmptyState>
  );
}

export function NoRadio() {
  return (
    <EmptyState
      icon={BluetoothOff}
      title="This phone can't exchange"
      text="It has no Bluetooth Low Energy. You can still rate movies and get recommendations."
    />
  );
}

const RADIO_TROUBLE = {
  off: {
    icon: BluetoothOff,
    text: 'Bluetooth is off. Foyer needs it to find others.',
    page: 'bluetooth',
  },
  // iOS lets no app open the page that holds the switch.
  offOnIos: {
    icon: BluetoothOff,
    text: 'Bluetooth is off. Turn it on in Control Center to find others.',
    page: undefined,
  },
  locationOff: {
    icon: MapPinOff,
    text: 'Location services are off. This phone needs them to find others.',
    page: 'location',
  },
  unseen: {
    icon: EyeOff,
    text: "Others can't find this phone, but you can connect to them.",
    page: undefined,
  },
} as const;

export function RadioBanner() {
  const { exchange } = useFoyer();
  const radio = useExchange(state => state.radio);
  if (radio === 'on') {
    return null;
  }
  const { page, ...banner } =
    RADIO_TROUBLE[
      radio === 'off' && Platform.OS === 'ios' ? 'offOnIos' : radio
    ];

  return (
    <Banner
      {...banner}
      action={
        page && {
          label: 'Turn on',
          onPress: () => exchange.visitSettings(page),
        }
      }
    />
  );
}

export function MissedCallsBanner() {
  const { exchange } = useFoyer();
  const missed = useExchange(state => state.missedCalls);
  if (missed < MISSED_CALLS.free) {
    return null;
  }
  const tries = `${missed} tries to connect to you came to nothing`;
  return missed < MISSED_CALLS.most ? (
    <Banner icon={ShieldAlert} text={`${tries}, so the next has to wait.`} />
  ) : (
    <Banner
      icon={ShieldAlert}
      text={`${tries}, so Foyer has stopped answering.`}
      action={{ label: 'Resume', onPress: exchange.answerAgain }}
    />
  );
}
