import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { StatusDot } from '../../components/StatusDot';
import { isUnderWay } from '../../exchange/encounter';
import { listNearbyPeers } from '../../exchange/nearby';
import { useData } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { ScanRings } from './ScanRings';
import { NearbyPeerRow } from './NearbyPeerRow';
import { MissedCallsBanner, RadioBanner } from './Obstacles';
import { SendSummary } from './SendSummary';
import { useExchange } from './useExchange';

export function NearbyPeers() {
  const alias = useData(data => data.profile.alias);
  const { radio, nearby, earlier, encounter } = useExchange(state => state);
  const nearbyPeers = listNearbyPeers(nearby, earlier, encounter);
  const isLooking = radio === 'on' || radio === 'unseen';

  return (
    <>
      <RadioBanner />
      <MissedCallsBanner />
      <ScrollView contentContainerStyle={styles.page}>
        <Stack padded style={styles.status}>
          <StatusDot
            word={isLooking ? `On the air as ${alias}` : 'Paused'}
            tone={isLooking ? 'good' : 'soft'}
            pulsing={isLooking}
          />
        </Stack>
        {nearbyPeers.map(nearbyPeer => (
          <NearbyPeerRow
            key={nearbyPeer.handle}
            nearbyPeer={nearbyPeer}
            canConnect={!isUnderWay(encounter)}
          />
        ))}
        <Stack gap="m" style={styles.rest}>
          {nearbyPeers.length === 0 && (
            <>
              <ScanRings live={isLooking} />
              <AppText variant="title" centered>
                {isLooking ? 'Looking for people…' : 'Waiting to search'}
              </AppText>
              <AppText variant="small" tone="soft" centered>
                {isLooking
                  ? 'Ask them to open Foyer and tap Start exchange, a few steps from you.'
                  : 'Turn it on, and the search resumes by itself.'}
              </AppText>
            </>
          )}
        </Stack>
        <Stack padded>
          <SendSummary />
        </Stack>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingBottom: space.s },
  status: { borderBottomWidth: 1, borderColor: palette.line },
  rest: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: 280,
    paddingTop: space.l,
  },
});
