/** All that the link needs from a phone's Bluetooth. */

export type Power = 'on' | 'off' | 'unauthorized' | 'unsupported';

export type ScanFailure = 'locationOff' | 'unauthorized' | 'other';

export interface Sighting {
  /** Good for dialling and nothing else: phones rotate their addresses. */
  address: string;
  /** Null until the scan response has been heard. */
  advert: string | null;
}

/** Carries frames to one phone. It may lose, repeat or reorder them. */
export interface Pipe {
  /** The longest frame this end believes will fit, in bytes. */
  frameLimit: number;
  /** Called once. A pipe can also die without `onClose`. */
  listen(onFrame: (frame: Uint8Array) => void, onClose: () => void): void;
  /** One at a time. Resolves on hand-off, and rejects if the pipe is dead. */
  write(frame: Uint8Array): Promise<void>;
  /** A central disconnects. A peripheral cannot, and only stops listening. */
  close(): void;
}

/** The role that scans and dials. */
export interface Central {
  /** Reports the power soon, and then at each change. Returns how to stop. */
  watchPower(listener: (power: Power) => void): () => void;
  /** Returns how to stop, which is due after a failure too. */
  scan(
    onSighting: (sighting: Sighting) => void,
    onFailure: (failure: ScanFailure) => void,
  ): () => void;
  /** One attempt. Rejects if it fails, times out or is aborted. */
  dial(address: string, signal: AbortSignal): Promise<Pipe>;
}

/** The role that advertises and is dialled. */
export interface Peripheral {
  /** How many bytes of text fit in this platform's advert. */
  advertLimit: number;
  /** Rejects if this phone cannot advertise. */
  open(advert: string, onCaller: (pipe: Pipe) => void): Promise<void>;
  /** Leaves the pipes working. */
  stopAdvertising(): void;
  /** Ends the advert and every pipe. */
  close(): void;
}
