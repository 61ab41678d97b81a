import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Locator } from '../ports/device';
import { createLocator } from './adapters/locator';

export const locator: Locator = createLocator(Geolocation, Platform.OS);
