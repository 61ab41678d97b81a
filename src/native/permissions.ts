import { Linking, Platform } from 'react-native';
import RNPermissions from 'react-native-permissions';
import type { Permissions } from '../ports/device';
import {
  createAndroidPermissions,
  createIosPermissions,
} from './adapters/permissions';

export const permissions: Permissions =
  Platform.OS === 'android'
    ? createAndroidPermissions(RNPermissions, Linking, Platform.Version)
    : createIosPermissions(RNPermissions);
