import { onceResolved } from '../lib/memoize';
import { loadTowns } from './places/towns';

/** A square of the world, as SVG paths that need no work on the phone. */
export type TileRecord = [
  column: number,
  row: number,
  land: string,
  borders: string,
];

/** Where a country's name goes, and how wide it is there, in world widths. */
export type CountryRecord = [name: string, x: number, y: number, width: number];

/** A tile's side, in the units of its paths. */
export const TILE_UNITS = 2048;

/** The three drawings of the world: how many tiles wide each is, and from what zoom it is used. */
export const DETAIL = {
  fine: { across: 64, fromZoom: 6 },
  medium: { across: 16, fromZoom: 3.25 },
  coarse: { across: 2, fromZoom: -Infinity },
};

function layer(detail: keyof typeof DETAIL, file: { default: unknown }) {
  const { across, fromZoom } = DETAIL[detail];
  const tiles = new Map<number, TileRecord>();
  (file.default as TileRecord[]).forEach(tile =>
    tiles.set(tile[1] * across + tile[0], tile),
  );
  return {
    across,
    fromZoom,
    /** Columns repeat round the world. Open sea has no tile. */
    tileAt: (column: number, row: number) =>
      tiles.get(row * across + (((column % across) + across) % across)),
  };
}

/** What the offline map is drawn from. Not read until it is first shown. */
export const loadAtlas = onceResolved(async () => {
  const [towns, countries, fine, medium, coarse] = await Promise.all([
    loadTowns(),
    import('../../assets/places/countries.json'),
    import('../../assets/places/land-fine.json'),
    import('../../assets/places/land-medium.json'),
    import('../../assets/places/land-coarse.json'),
  ]);
  return {
    towns,
    countries: countries.default as CountryRecord[],
    layers: [
      layer('fine', fine),
      layer('medium', medium),
      layer('coarse', coarse),
    ],
  };
});

export type Atlas = Awaited<ReturnType<typeof loadAtlas>>;
