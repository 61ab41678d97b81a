// First, because keys and IDs need the global that it installs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { App } from './App';
import { name } from './app.json';
import { createBundledSource } from './src/movies/catalogue/bundledSource';
import { createBluetoothLink } from './src/native/bluetoothLink';
import { locator, permissions, screenWake } from './src/native/device';
import { files } from './src/native/files';
import { foreground } from './src/native/foreground';
import { keyStore } from './src/native/keyStore';
import { openStorage } from './src/native/storage';
import { createStreetMap } from './src/native/streetMap';
import { canShowStreetMap } from './src/native/streetMapSupport';
import { createFoyer } from './src/stores/foyer';

const foyer = createFoyer({
  storage: openStorage(),
  movieSource: createBundledSource(),
  link: createBluetoothLink(),
  streetMap: createStreetMap({ MapView, Marker }, canShowStreetMap),
  clock: Date,
  keyStore,
  permissions,
  locator,
  screenWake,
  foreground,
  files,
});
files.clearShared();

const Root = () => <App foyer={foyer} />;
AppRegistry.registerComponent(name, () => Root);
