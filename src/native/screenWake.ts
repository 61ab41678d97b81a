import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { ScreenWake } from '../ports/device';

export const screenWake: ScreenWake = {
  keepAwake: on => (on ? activateKeepAwake() : deactivateKeepAwake()),
};
