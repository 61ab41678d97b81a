import { Platform } from 'react-native';
import NativeFoyerMapsAndroid from './specs/NativeFoyerMapsAndroid';

/** Apple's map needs nothing. Google's crashes the app if it has no key. */
export async function canShowStreetMap(): Promise<boolean> {
  return NativeFoyerMapsAndroid?.canShowMap() ?? Platform.OS === 'ios';
}
