import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Inline, Stack } from '../../components/Stack';
import { useData, useFoyer } from '../../stores/hooks';
import { OfflineMap } from './offline/OfflineMap';
import { StreetPins } from './StreetPins';
import type { MapProps } from './useMapView';

const drawOffline = (map: MapProps) => <OfflineMap {...map} />;

/** Which map to draw, and the banner that says what it reveals and offers the other. */
export function useMapChoice(): {
  /** Missing until the phone has said whether the street map can run. */
  draw?: (map: MapProps) => ReactNode;
  banner?: ReactNode;
} {
  const {
    ports: { streetMap },
    profile,
    log,
  } = useFoyer();
  const mapStyle = useData(data => data.profile.mapStyle);
  const [street, setStreet] = useState<'unknown' | 'able' | 'unable' | 'blank'>(
    'unknown',
  );
  useEffect(() => {
    streetMap?.canRun().then(able => setStreet(able ? 'able' : 'unable'));
  }, [streetMap]);

  if (!streetMap || street === 'unable') {
    return { draw: drawOffline };
  }
  if (street === 'unknown') {
    return {};
  }
  if (street === 'blank') {
    return {
      draw: drawOffline,
      banner: (
        <Banner
          icon={WifiOff}
          text="The street map didn't load, so this is the offline one."
          action={{ label: 'Try again', onPress: () => setStreet('able') }}
        />
      ),
    };
  }
  if (mapStyle === null) {
    return {
      draw: drawOffline,
      banner: (
        <Stack gap="m" padded>
          <AppText variant="small">
            Show streets? {streetMap.provider} would see your IP address and the
            areas you view. This map sends nothing.
          </AppText>
          <Inline wrap>
            <Button
              label="Keep this map"
              variant="neutral"
              compact
              grow
              onPress={() => profile.prefer({ mapStyle: 'offline' })}
            />
            <Button
              label="Street map"
              variant="outlined"
              compact
              grow
              onPress={() => profile.prefer({ mapStyle: 'street' })}
            />
          </Inline>
        </Stack>
      ),
    };
  }
  if (mapStyle === 'offline') {
    return {
      draw: drawOffline,
      banner: (
        <Banner
          icon={EyeOff}
          text={`This map sends nothing. With streets, ${streetMap.provider} sees the areas you view.`}
          action={{
            label: 'Street map',
            onPress: () => profile.prefer({ mapStyle: 'street' }),
          }}
        />
      ),
    };
  }

  function fallBack() {
    log.note('Street map: no tiles arrived');
    setStreet('blank');
  }
  return {
    draw: map => (
      <StreetPins {...map} streetMap={streetMap} onNoTiles={fallBack} />
    ),
    banner: (
      <Banner
        icon={Eye}
        text={`${streetMap.provider} sees your IP address and the areas you view.`}
        action={{
          label: 'Offline map',
          onPress: () => profile.prefer({ mapStyle: 'offline' }),
        }}
      />
    ),
  };
}
