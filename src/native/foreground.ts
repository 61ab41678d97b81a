import { AppState } from 'react-native';
import type { Foreground } from '../ports/device';

export const foreground: Foreground = {
  onLeave(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is merely 'inactive' under a prompt or Control Center.
      if (state === 'background') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
