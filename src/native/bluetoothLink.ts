import { Platform } from 'react-native';
import { createLink } from '../exchange/bluetooth/link';
import type { PeerLink } from '../ports/PeerLink';
import { createCentral } from './adapters/central';
import { createPeripheral } from './adapters/peripheral';
import { foreground } from './foreground';
import NativeFoyerPeripheral from './specs/NativeFoyerPeripheral';

export const createBluetoothLink = (): PeerLink =>
  createLink({
    central: createCentral(),
    peripheral: createPeripheral(NativeFoyerPeripheral, Platform.OS),
    foreground,
    random: Math.random,
  });
