import type { NativeSyntheticEvent } from 'react-native';

declare module 'react-native' {
  // React Native has this prop, and its default types leave it out.
  interface ViewProps {
    onKeyDown?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }
}
