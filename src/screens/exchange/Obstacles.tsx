import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useFoyer } from '../../stores/hooks';
import { useExchange } from './useExchange';

export function PermissionRefused() {
  const { permissions } = useFoyer().ports;
  return (
    <EmptyState
      icon={ShieldAlert}
      title="Foyer needs permission to find nearby phones"
      text="Allow Nearby devices or Bluetooth, then start again. Android 11 and older call this permission Location."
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
      text="It has no Bluetooth Low Energy. You can still rate movies and get Content recommendations."
    />
  );
}

const RADIO_TROUBLE = {
  off: {
    icon: BluetoothOff,
    text: 'Bluetooth is off. Foyer needs it to find others.',
    page: 'bluetooth',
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
  const { page, ...banner } = RADIO_TROUBLE[radio];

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
