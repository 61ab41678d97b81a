import { resolve } from 'node:path';

/** npm runs a script in the project's root, wherever it was typed. */
export const asGiven = (path: string) =>
  resolve(process.env.INIT_CWD ?? '', path);
