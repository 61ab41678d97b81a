import { OPENING_BYTES, type PickedFile } from '../ports/Files';
import { MAX_BACKUP_BYTES } from './backup/format';
import { checkBytes, IMPORT_LIMITS } from './import/limits';

export interface LoadedFile {
  name: string;
  bytes: Uint8Array;
}

export const openingOf = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(0, OPENING_BYTES));

export const claimsToBeOwn = (bytes: Uint8Array) =>
  openingOf(bytes).includes('"foyer-');

/** Of a file past the limit, at most the opening is read. */
export async function loadFile({
  name,
  size,
  read,
}: PickedFile): Promise<LoadedFile> {
  const vet = (opening: Uint8Array) =>
    checkBytes(
      size,
      claimsToBeOwn(opening) ? MAX_BACKUP_BYTES : IMPORT_LIMITS.fileBytes,
    );
  const mayBeOwn = /^[^.]*$|foyer|\.json$/i.test(name);
  checkBytes(size, mayBeOwn ? MAX_BACKUP_BYTES : IMPORT_LIMITS.fileBytes);
  return {
    name,
    bytes: await read(size > IMPORT_LIMITS.fileBytes ? vet : undefined),
  };
}
