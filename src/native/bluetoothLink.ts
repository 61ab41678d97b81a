import { Platform } from 'react-native';
import { createLink } from '../exchange/bluetooth/link';
import type { PeerLink } from '../ports/PeerLink';
import { createCentral } from './adapters/central';
import { createPeripheral } from './adapters/peripheral';
import NativeFoyerPeripheral from './specs/NativeFoyerPeripheral';

export function createBluetoothLink(): PeerLink {
  const peripheral = createPeripheral(NativeFoyerPeripheral, Platform.OS);
  return createLink(createCentral(), peripheral, Math.random);
}
