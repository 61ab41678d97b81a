/** How much of a file tells what kind it is. */
export const OPENING_BYTES = 64;

export interface PickedFile {
  name: string;
  /** In bytes, so that a file can be refused without being read. */
  size: number;
  /** Works once. `vet` sees the first bytes before the rest is read, and may throw. */
  read(vet?: (opening: Uint8Array) => void): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written one after another, so that no huge string crosses to native code. */
  pieces: readonly string[];
}

/** Android answers alike for most files that were sent and for a sheet that was closed. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown';

export interface Files {
  /** Null if the owner closed the picker. */
  pick(): Promise<PickedFile | null>;
  /** Hands a file to the owner, to save or send where they like. */
  share(file: OutgoingFile): Promise<ShareOutcome>;
  /** Deletes the app's own copies of the files that it shared. Never rejects. */
  clearShared(): Promise<void>;
}
