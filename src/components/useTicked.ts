import { xor } from 'es-toolkit/array';
import { useReducer } from 'react';

/** The ids that are ticked in a list, and how to tick or untick one. */
export const useTicked = (atFirst: string[] = []) =>
  useReducer((ticked: string[], id: string) => xor(ticked, [id]), atFirst);
