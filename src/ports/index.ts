import type {
  Clock,
  Foreground,
  Locator,
  Permissions,
  ScreenWake,
} from './device';
import type { Files } from './Files';
import type { KeyStore } from './KeyStore';
import type { KeyValueStore } from './KeyValueStore';
import type { MovieSource } from './MovieSource';
import type { PeerLink } from './PeerLink';
import type { StreetMap } from './StreetMap';

/** Everything outside the app. An entry point hands these in. */
export interface Ports {
  storage: KeyValueStore;
  keyStore: KeyStore;
  movieSource: MovieSource;
  link: PeerLink;
  permissions: Permissions;
  locator: Locator;
  screenWake: ScreenWake;
  foreground: Foreground;
  clock: Clock;
  files: Files;
  /** Null where only the app's own map can be drawn. */
  streetMap: StreetMap | null;
}
