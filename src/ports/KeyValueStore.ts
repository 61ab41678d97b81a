/**
 * Lasting storage. On Android a call takes at most 500 keys and a value at
 * most 512 KB, and calls that are not awaited may be reordered.
 */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
