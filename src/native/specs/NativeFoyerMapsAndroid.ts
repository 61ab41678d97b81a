import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Whether the build has a maps key, and the phone has Play Services. */
  canShowMap(): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('FoyerMapsAndroid');
