import { AppState, type AppStateStatus } from 'react-native';
import type { Foreground } from '../ports/device';

const onEntering = (wanted: AppStateStatus) => (listener: () => void) => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === wanted) {
      listener();
    }
  });
  return () => subscription.remove();
};

export const foreground: Foreground = {
  // iOS is merely 'inactive' under a prompt or Control Center.
  onLeave: onEntering('background'),
  onReturn: onEntering('active'),
};
