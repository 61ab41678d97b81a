/** The platform's map view. */
export interface StreetMap {
  /** False on Android without a maps key or Play Services. */
  canRun(): Promise<boolean>;
}
