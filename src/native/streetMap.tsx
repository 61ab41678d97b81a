import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type NativeMap from 'react-native-maps';
import type { Marker as NativeMarker, Region } from 'react-native-maps';
import type {
  Area,
  MapMarker,
  StreetMap,
  StreetMapProps,
} from '../ports/StreetMap';
import { darkStreets } from './streetMapStyle';

const TILES_WITHIN_MS = 8000;
const FACE_DRAWN_WITHIN_MS = 500;
const MIDDLE = { x: 0.5, y: 0.5 };

const regionOf = ({ north, south, lon, lonSpan }: Area): Region => ({
  latitude: (north + south) / 2,
  longitude: lon,
  latitudeDelta: north - south,
  // A whole turn's east and west edges would be the same meridian.
  longitudeDelta: Math.min(lonSpan, 359),
});

const areaOf = (region: Region): Area => ({
  north: region.latitude + region.latitudeDelta / 2,
  south: region.latitude - region.latitudeDelta / 2,
  lon: region.longitude,
  // East minus west is negative across the date line.
  lonSpan:
    region.longitudeDelta > 0
      ? region.longitudeDelta
      : region.longitudeDelta + 360,
});

/** Apple's map on iOS and Google's on Android, from react-native-maps' components. */
export function createStreetMap(
  {
    MapView,
    Marker,
  }: { MapView: typeof NativeMap; Marker: typeof NativeMarker },
  canRun: () => Promise<boolean>,
): StreetMap {
  const google = Platform.OS === 'android';

  function Pin({
    marker: { spot, label, face, onPress },
  }: {
    marker: MapMarker;
  }) {
    // Google's map photographs a marker again and again for as long as this is on.
    const [drawing, setDrawing] = useState(true);
    useEffect(() => {
      const timer = setTimeout(() => setDrawing(false), FACE_DRAWN_WITHIN_MS);
      return () => clearTimeout(timer);
    }, []);
    return (
      <Marker
        coordinate={{ latitude: spot.lat, longitude: spot.lon }}
        anchor={MIDDLE}
        accessibilityRole="button"
        accessibilityLabel={label}
        tracksViewChanges={drawing}
        onPress={onPress}
      >
        {/* A marker takes its child's size without margins, and would clip the face. */}
        <View collapsable={false}>{face}</View>
      </Marker>
    );
  }

  function Streets({ ref, start, markers, onRest, onNoTiles }: StreetMapProps) {
    const map = useRef<NativeMap>(null);
    const [initialRegion] = useState(() => regionOf(start));
    const [ready, setReady] = useState(false);
    // Apple's map never says whether tiles came. Without them it draws its own grid.
    const [awaitingTiles, setAwaitingTiles] = useState(google);

    const giveUp = useEffectEvent(onNoTiles);
    useEffect(() => {
      if (awaitingTiles) {
        const timer = setTimeout(() => giveUp(), TILES_WITHIN_MS);
        return () => clearTimeout(timer);
      }
    }, [awaitingTiles]);

    useImperativeHandle(ref, () => ({
      glideTo: area => map.current?.animateToRegion(regionOf(area), 300),
    }));

    return (
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        userInterfaceStyle="dark"
        customMapStyle={darkStreets}
        showsPointsOfInterests={false}
        // Clusters are worked out for a flat map with north at the top.
        rotateEnabled={false}
        pitchEnabled={false}
        // The toolbar would hand a pin's position to the Google Maps app.
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onMapLoaded={() => setAwaitingTiles(false)}
        onRegionChangeComplete={region => onRest(areaOf(region))}
      >
        {ready &&
          markers.map(marker => <Pin key={marker.key} marker={marker} />)}
      </MapView>
    );
  }

  return {
    provider: google ? 'Google' : 'Apple',
    canRun: () => canRun().catch(() => false),
    View: Streets,
  };
}
