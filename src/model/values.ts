/**
 * Each record of the model is declared once, as a schema: its type comes from
 * it, and storage and backups are checked against it. These are their fields.
 */
import { z } from 'zod';

export const id = z.string().min(1);
export const count = z.number().min(0);

/** Milliseconds since 1970, up to the end of the year 9999. */
export const instant = z.number().min(-62167219200000).max(253402300799999);
export const day = z.iso.date();
export const moment = z.union([instant, day]);

export const STAR_STEPS = [0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];
export const starsSchema = z.literal(STAR_STEPS);
/** Fewer stars than this speak against a movie. */
export const PASS_STARS = 3;
export const LOVED_STARS = 4;

export interface Spot {
  lat: number;
  lon: number;
}
