import { cleanText } from '../lib/text';

/** Why a file cannot be read or made, in words for the owner. */
export class FileError extends Error {}

export const NEWER_VERSION =
  'This file was made by a newer version of Foyer. Update the app, then try again.';

export const messageOf = (error: unknown, otherwise: string) =>
  error instanceof FileError ? error.message : otherwise;

/** A file's own words, short and safe enough to show. */
export const excerpt = (cell: string) =>
  `${cleanText(cell.slice(0, 40))}${cell.length > 40 ? '…' : ''}`;

export const quoted = (cell: string) => `“${excerpt(cell)}”`;
