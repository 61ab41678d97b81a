import type { MapStyleElement } from 'react-native-maps';
import { palette } from '../theme';

const paint = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Google's map in the offline map's colours. Apple's has a dark look of its own. */
export const darkStreets: MapStyleElement[] = [
  paint('all', 'geometry', palette.row),
  paint('all', 'labels.text.fill', palette.soft),
  paint('all', 'labels.text.stroke', palette.page),
  paint('administrative.country', 'geometry.stroke', palette.quiet),
  paint('road', 'geometry', palette.line),
  paint('road', 'labels.text.fill', palette.quiet),
  paint('water', 'geometry', palette.infoWash),
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];
