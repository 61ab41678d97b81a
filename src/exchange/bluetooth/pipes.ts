/** All that the link needs from a phone's Bluetooth. */
import type { LinkReport } from '../../ports/PeerLink';

export type Power = 'on' | 'off' | 'unauthorized' | 'unsupported';

/** A reason for not scanning that the owner can do something about. */
export type ScanBlocker = 'locationOff' | 'unauthorized';

/**
 * Every rejection from a pipe or a role. It keeps only the platform's code,
 * since the platform's message may hold an address.
 */
export class RadioError extends Error {
  constructor(
    readonly step: LinkReport['step'],
    readonly code: string,
  ) {
    super(`${step}: ${code}`);
  }

  toReport(): LinkReport {
    return { step: this.step, errorCode: this.code };
  }
}

export interface ScanResult {
  /** Good for connecting and nothing else: phones rotate their addresses. */
  address: string;
  /** Null until the scan response has arrived. */
  advert: string | null;
}

/** Carries frames to one phone. It may lose, repeat or reorder them. */
export interface Pipe {
  /** The longest frame this end believes will fit, in bytes. */
  frameLimit: number;
  /** Called once. A pipe can also die without `onClose`. */
  listen(
    onFrame: (frame: Uint8Array) => void,
    onClose: (errorCode?: string) => void,
  ): void;
  /**
   * One at a time. Resolves on hand-off to the radio. Even on a working pipe
   * it may reject, or never settle.
   */
  write(frame: Uint8Array): Promise<void>;
  /** Gives up on the write that has not settled, so that another can follow. */
  abandonWrite(): void;
  /** A central disconnects. A peripheral cannot, and only stops listening. */
  close(): void;
}

/** The role that scans and initiates connections. */
export interface Central {
  /** Reports the power soon, and then at each change. Returns how to stop. */
  watchPower(listener: (power: Power) => void): () => void;
  /** Returns how to stop, which is due after a failure too. */
  scan(
    onResult: (result: ScanResult) => void,
    onFailure: (error: RadioError, blocker?: ScanBlocker) => void,
  ): () => void;
  /** One attempt. Rejects if it fails, times out or is aborted. */
  connect(address: string, signal: AbortSignal): Promise<Pipe>;
}

/** The role that advertises and is connected to. */
export interface Peripheral {
  /** How many bytes of text fit in this platform's advert. */
  advertLimit: number;
  /** Rejects if this phone cannot advertise. */
  startAdvertising(
    advert: string,
    onSubscribe: (pipe: Pipe) => void,
  ): Promise<void>;
  /** Leaves the pipes working. */
  stopAdvertising(): void;
  closePipes(): void;
}
