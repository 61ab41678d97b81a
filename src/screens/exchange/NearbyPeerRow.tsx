import { capitalize } from 'es-toolkit/string';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Stack } from '../../components/Stack';
import { StatusDot } from '../../components/StatusDot';
import { useLargeText } from '../../components/useLargeText';
import {
  isUnderWay,
  statusOf,
  type Encounter,
  type NearbyPeer,
} from '../../exchange/encounters';
import { FAILURES } from '../../exchange/outcomes';
import { useFoyer } from '../../stores/hooks';
import { corners, palette, space } from '../../theme';
import { TransferProgress } from './TransferProgress';

const AVATAR = 40;
const TONES = {
  discovering: 'soft',
  connecting: 'soft',
  transferring: 'info',
  done: 'good',
  failed: 'danger',
  cancelled: 'soft',
} as const;

export function NearbyPeerRow({
  nearbyPeer: { handle, label, inRange, encounter },
  canConnect,
}: {
  nearbyPeer: NearbyPeer;
  canConnect: boolean;
}) {
  const { exchange } = useFoyer();
  const largeText = useLargeText();
  const peer = encounter?.peer;
  const name = peer?.alias ?? label ?? 'Nearby phone';
  const status = statusOf(encounter);
  const isLive = isUnderWay(encounter);
  const failure = encounter && setbackOf(encounter);
  // One sentence, as a second announcement would cut off the first.
  useAnnouncement(
    encounter
      ? `${name}: ${failure ? `${failure.message}. ${failure.advice}` : status}`
      : undefined,
  );

  const action = isLive ? (
    <Button
      label="Cancel"
      variant="neutral"
      compact
      disabled={encounter?.stage === 'saving'}
      onPress={exchange.cancel}
    />
  ) : (
    <Button
      label={status === 'failed' ? 'Retry' : 'Connect'}
      spoken={`${status === 'failed' ? 'Retry with' : 'Connect to'} ${name}`}
      variant={status === 'done' ? 'neutral' : 'outlined'}
      compact
      disabled={!canConnect || !inRange}
      onPress={() => exchange.connect(handle)}
    />
  );

  return (
    <ListRow
      title={name}
      picture={
        // An advert holds no ID, so a phone has no face until it has proved one.
        peer ? (
          <PixelAvatar peerId={peer.peerId} size={AVATAR} />
        ) : (
          <View style={styles.faceless}>
            <Icon shape={Smartphone} tone="quiet" />
          </View>
        )
      }
      trailing={!largeText && <View style={styles.action}>{action}</View>}
      footer={
        <>
          {encounter && <Details encounter={encounter} />}
          {largeText && <View style={styles.details}>{action}</View>}
        </>
      }
    >
      <StatusDot
        word={capitalize(status)}
        tone={TONES[status]}
        pulsing={isLive}
      />
    </ListRow>
  );
}

const setbackOf = ({ outcome }: Encounter) =>
  outcome && outcome !== 'done' ? FAILURES[outcome] : null;

function Details({ encounter }: { encounter: Encounter }) {
  const failure = setbackOf(encounter);
  if (failure) {
    return (
      <Stack role="alert" style={styles.details}>
        <AppText variant="strong">{failure.message}</AppText>
        <AppText variant="small" tone="soft">
          {failure.advice}
        </AppText>
      </Stack>
    );
  }
  return (
    statusOf(encounter) === 'transferring' && (
      <Stack style={styles.details}>
        <TransferProgress progress={encounter.progress} />
      </Stack>
    )
  );
}

const styles = StyleSheet.create({
  faceless: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
  },
  action: { paddingRight: space.s },
  details: { paddingHorizontal: space.l, paddingBottom: space.l },
});
