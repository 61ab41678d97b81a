/** The ports that need only be handed their library. */
import Geolocation from '@react-native-community/geolocation';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking, Platform } from 'react-native';
import RNPermissions from 'react-native-permissions';
import type { ScreenWake } from '../ports/device';
import { createLocator } from './adapters/locator';
import {
  createAndroidPermissions,
  createIosPermissions,
} from './adapters/permissions';

export const locator = createLocator(Geolocation, Platform.OS);

export const permissions =
  Platform.OS === 'android'
    ? createAndroidPermissions(RNPermissions, Linking, Platform.Version)
    : createIosPermissions(RNPermissions);

export const screenWake: ScreenWake = {
  keepAwake: on => (on ? activateKeepAwake() : deactivateKeepAwake()),
};
