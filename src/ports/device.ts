import type { Spot } from '../model/values';

export interface Clock {
  /** Milliseconds since 1970. The owner can set it back. */
  now(): number;
}

/** Android 12, which parted Bluetooth's permissions from location's. */
export const NEARBY_DEVICES_API = 31;

export interface Permissions {
  /**
   * Asks for whatever an exchange needs on this system, and for location too
   * if `wantLocation`. Never rejects.
   */
  request(
    wantLocation: boolean,
  ): Promise<{ nearby: boolean; location: boolean }>;
  /** iOS can open only `app`. */
  openSettings(page: 'app' | 'bluetooth' | 'location'): Promise<void>;
}

export interface Locator {
  /** One fresh fix, or null after a refusal or 10 s. Never rejects. */
  locate(): Promise<Spot | null>;
}

export interface ScreenWake {
  keepAwake(on: boolean): void;
}

export interface Foreground {
  /** Fires when the app leaves the screen. Returns how to unsubscribe. */
  onLeave(listener: () => void): () => void;
  onReturn(listener: () => void): () => void;
}
