/**
 * All that an owner can do. An operation has:
 *
 * - `weight`: how often it is tried.
 * - `choose(pick, expected)`: its arguments, as plain data, so that it can be replayed.
 * - `says(args)`: the step in words, after the owner's name.
 * - `run(owner, args, world)`: acts on the phone, and returns a function that
 *   tells `Expected` what should have happened. That is not called if the disk
 *   was full. It returns nothing where the step does not apply.
 * - `needsSpace`: it is never tried on a full disk.
 */
import { fileOperations } from './files';
import { libraryOperations } from './library';
import { movieOperations } from './movies';
import { peopleOperations } from './people';
import { phoneOperations } from './phone';
import { undoOperations } from './undo';

export const OPERATIONS = {
  ...libraryOperations,
  ...movieOperations,
  ...undoOperations,
  ...fileOperations,
  ...peopleOperations,
  ...phoneOperations,
};
