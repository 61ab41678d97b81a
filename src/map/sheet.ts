/**
 * A sheet is one drawing of the offline map, larger than the view so that it
 * can slide under a finger. Its coordinates are dp from its middle.
 */
import { range } from 'es-toolkit/math';
import { radiusKm, type TownRecord } from './places/towns';
import { TILE_UNITS, type Atlas } from './atlas';
import {
  areaOf,
  isInView,
  offsetOf,
  worldSize,
  type Camera,
  type Size,
} from './camera';
import { gridPath, kmPerDp } from './measures';
import { project, shortWay, type Point } from './mercator';

export interface Town extends Point {
  name: string;
  thousandsOfPeople: number;
  isDistrict: boolean;
  radius: number;
}

const MOST_TOWNS = 400;
const DISTRICTS_FROM_ZOOM = 9.5;
const MOST_PIXELS_PER_DP = 2;

export const sheetSize = ({ width, height }: Size): Size => ({
  width: width * 2,
  height: height * 2,
});

/**
 * How much the terrain is enlarged after it is drawn. A phone keeps it as one
 * bitmap, which at 3.5 pixels to the dp would take three times the memory.
 */
export const terrainScale = (pixelsPerDp: number) =>
  Math.max(1, pixelsPerDp / MOST_PIXELS_PER_DP);

/** Whether a sheet drawn for one camera can stand in for another's. */
export const serves = (drawn: Camera, camera: Camera, view: Size) =>
  Math.abs(camera.zoom - drawn.zoom) < 1.05 && isInView(camera, drawn, view);

export function drawSheet(atlas: Atlas, camera: Camera, size: Size) {
  return {
    tiles: tilesOn(atlas, camera, size),
    towns: townsOn(atlas.towns, camera, size),
    grid: gridPath(camera, size),
    /** Where the tiles end. Antarctica goes on below. */
    southEdge: offsetOf({ x: 0, y: 1 }, camera).y,
  };
}

export type Sheet = ReturnType<typeof drawSheet>;

function tilesOn({ layers }: Atlas, camera: Camera, size: Size) {
  const { across, tileAt } = layers.find(
    ({ fromZoom }) => camera.zoom >= fromZoom,
  )!;
  const side = worldSize(camera.zoom) / across;
  const covering = (middle: number, length: number) =>
    range(
      Math.floor(middle * across - length / 2 / side),
      Math.ceil(middle * across + length / 2 / side),
    );
  return covering(camera.y, size.height).flatMap(row =>
    covering(camera.x, size.width).flatMap(column => {
      const tile = tileAt(column, row);
      return tile
        ? {
            key: `${column} ${row}`,
            land: tile[2],
            borders: tile[3],
            x: (column - camera.x * across) * side,
            y: (row - camera.y * across) * side,
            scale: side / TILE_UNITS,
          }
        : [];
    }),
  );
}

/** The largest towns on the sheet, largest first. */
function townsOn(all: readonly TownRecord[], camera: Camera, size: Size) {
  const { north, south, lon, lonSpan } = areaOf(camera, size);
  const km = kmPerDp(camera);
  const towns: Town[] = [];
  for (let at = 0; at < all.length && towns.length < MOST_TOWNS; at++) {
    const town = all[at]!;
    if (
      town[1] <= north &&
      town[1] >= south &&
      Math.abs(shortWay((town[2] - lon) / 360)) * 360 <= lonSpan / 2 &&
      (!town[4] || camera.zoom >= DISTRICTS_FROM_ZOOM)
    ) {
      const { x, y } = offsetOf(
        project({ lat: town[1], lon: town[2] }),
        camera,
      );
      towns.push({
        x: Math.round(x),
        y: Math.round(y),
        name: town[0],
        thousandsOfPeople: town[3],
        isDistrict: !!town[4],
        radius: radiusKm(town[3]) / km,
      });
    }
  }
  return towns;
}
