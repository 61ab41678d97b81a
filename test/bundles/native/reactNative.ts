/** React Native's own modules, and the libraries that only draw and animate. */
import type { Handset } from '../handset';
import { emitsEvents, inert, withConstants } from './inert';
import { WINDOW, type Views } from './views';

const SCREEN = { ...WINDOW, scale: 1, fontScale: 1 };
const VERSIONS = { android: { Version: 35 }, ios: { osVersion: '18.5' } };

const ANIMATED = {
  android: 'NativeAnimatedModule',
  ios: 'NativeAnimatedTurboModule',
};

const INERT = [
  'DeviceEventManager',
  'ExceptionsManager',
  'ImageLoader',
  'KeyboardObserver',
  'RNSModule',
  'SoundManager',
];

export function reactNativeModules(handset: Handset, views: Views, global) {
  const answerNo = (answer: (isOn: boolean) => void) => answer(false);
  const linking = inert({ getInitialURL: async () => null });
  /** No worklet runs, so nothing moves. */
  const installs = (proxy: string) =>
    inert({ installTurboModule: () => (global[proxy] = inert({}, inert)) });

  return {
    ...Object.fromEntries(INERT.map(name => [name, inert()])),
    NativeDOMCxx: views.dom,
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: inert(),
    PlatformConstants: withConstants({
      ...VERSIONS[handset.os],
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    DeviceInfo: withConstants({
      Dimensions: { window: SCREEN, screen: SCREEN },
    }),
    SourceCode: withConstants({ scriptURL: 'file:///index.bundle' }),
    StatusBarManager: inert(withConstants({ HEIGHT: 47 })),
    AppState: withConstants(
      { initialAppState: handset.appState },
      { ...emitsEvents, getCurrentAppState() {} },
    ),
    [ANIMATED[handset.os]]: inert({
      queueAndExecuteBatchedOperations: undefined,
      startAnimatingNode: (_, __, ___, onEnd) =>
        setImmediate(onEnd, { finished: true }),
    }),
    RNGestureHandlerModule: inert({ installUIRuntimeBindings: () => true }),
    WorkletsModule: installs('__workletsModuleProxy'),
    ReanimatedModule: installs('__reanimatedModuleProxy'),
    ...(handset.os === 'android'
      ? {
          IntentAndroid: linking,
          AccessibilityInfo: inert({ isReduceMotionEnabled: answerNo }),
        }
      : {
          LinkingManager: linking,
          AccessibilityManager: inert({
            getCurrentReduceMotionState: answerNo,
          }),
        }),
  };
}
