/**
 * The platform's store for secrets, which never leave this device. It can
 * outlive an install. Any call rejects if the store is locked or does not answer.
 */
export interface KeyStore {
  names(): Promise<string[]>;
  get(name: string): Promise<string | null>;
  /** A failure can lose what was under that name. */
  set(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}
