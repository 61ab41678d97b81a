/** Puts sample people in range of this browser's phones. Returns how to send them home. */
export async function bringSamplePeople(): Promise<() => void> {
  return () => {};
}
