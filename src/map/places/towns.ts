/** Read by index, since Hermes is slow to destructure thousands of tuples. */
export type TownRecord = [
  name: string,
  lat: number,
  lon: number,
  thousandsOfPeople: number,
  /** A part of a larger city. The map names it, and a place label never does. */
  isDistrict?: 1,
];

const THOUSANDS_PER_KM2 = 15;

/** How far a town reaches, taken as a densely built disc. */
export const radiusKm = (thousandsOfPeople: number) =>
  Math.sqrt(thousandsOfPeople / THOUSANDS_PER_KM2 / Math.PI);

/** The bundled towns, largest first. Not read until asked for. */
export const loadTowns = async () =>
  (await import('../../../assets/places/towns.json')).default as TownRecord[];
