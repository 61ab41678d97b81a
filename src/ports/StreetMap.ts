import type { ComponentType, ReactNode, Ref } from 'react';
import type { Spot } from '../model/values';

/** In degrees. East and west are a middle and a span, which can cross the date line. */
export interface Area {
  north: number;
  south: number;
  lon: number;
  lonSpan: number;
}

export interface MapMarker {
  /** Changes whenever `face` would look different. */
  key: string;
  spot: Spot;
  label: string;
  face: ReactNode;
  onPress(): void;
}

export interface Steerable<Target> {
  glideTo(target: Target): void;
}

export interface StreetMapProps {
  ref: Ref<Steerable<Area>>;
  /** Read once, when the map appears. */
  start: Area;
  markers: readonly MapMarker[];
  onRest(area: Area): void;
  /** The map has stayed blank for too long. */
  onNoTiles(): void;
}

/** The platform's map view. */
export interface StreetMap {
  /** Who serves the tiles, and so learns where the owner looks. */
  provider: string;
  /** False on Android without a maps key or Play Services. `View` would then crash. */
  canRun(): Promise<boolean>;
  View: ComponentType<StreetMapProps>;
}
