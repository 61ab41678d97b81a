import type { Script } from 'node:vm';
import app from '../../app.json';
import type { Handset } from './handset';
import { blePlx, foyerPeripheral } from './native/bluetooth';
import { deviceModules } from './native/device';
import { createEngine } from './native/engine';
import { fileModules } from './native/files';
import { reactNativeModules } from './native/reactNative';
import { createViews } from './native/views';
import { ownerOf } from './owner';

/** Starts a bundle as React Native's host does, with `other` in Bluetooth range. */
export function launch(bundle: Script, handset: Handset, other: Handset) {
  const global = createEngine(handset);
  const views = createViews();
  const callable = new Map();

  Object.assign(global, {
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, load) => callable.set(name, load),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: views.uiManager,
    nativeModuleProxy: {
      ...reactNativeModules(handset, views, global),
      ...deviceModules(handset),
      ...fileModules(handset),
      BlePlx: blePlx(handset, other),
      FoyerPeripheral: foyerPeripheral(handset),
    },
  });
  // An earlier launch hears nothing more.
  handset.events.events = {};
  handset.events.on('native', (name, payload) =>
    callable.get('RCTDeviceEventEmitter')().emit(name, payload),
  );

  bundle.runInContext(global);
  global.RN$AppRegistry.runApplication(app.name, {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });
  return ownerOf(handset, views);
}
