import { capitalize } from 'es-toolkit/string';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { StatusDot } from '../../components/StatusDot';
import { useLargeText } from '../../components/useLargeText';
import { isUnderWay, statusOf, type Encounter } from '../../exchange/encounter';
import { likelyPeer, type NearbyPeer } from '../../exchange/nearby';
import { explain } from '../../exchange/outcomes';
import { formatDay } from '../../lib/dates';
import { useData, useFoyer } from '../../stores/hooks';
import { space } from '../../theme';
import { PeerFace } from './PeerFace';
import { TransferProgress } from './TransferProgress';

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
  const lastMet = useData(data => likelyPeer(label, data.peers)?.lastSeen);
  const peer = encounter?.peer;
  const nickname = useData(
    data => data.peers.get(peer?.peerId ?? '')?.nickname,
  );
  const name = nickname ?? peer?.alias ?? label ?? 'Nearby phone';
  const status = statusOf(encounter);
  const isLive = isUnderWay(encounter);
  const failure = encounter && failureOf(encounter);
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
      picture={<PeerFace peerId={peer?.peerId} />}
      trailing={!largeText && <View style={styles.action}>{action}</View>}
      footer={
        <>
          {encounter && <Details encounter={encounter} />}
          {largeText && <View style={styles.details}>{action}</View>}
        </>
      }
    >
      <StatusDot
        word={wordFor(encounter)}
        tone={TONES[status]}
        pulsing={isLive}
      />
      {!encounter && lastMet !== undefined && (
        <AppText variant="small" tone="quiet">
          Last met {formatDay(lastMet)}
        </AppText>
      )}
    </ListRow>
  );
}

function wordFor(encounter?: Encounter) {
  if (isUnderWay(encounter) && encounter?.stage === 'queued') {
    return 'Busy, retrying';
  }
  return encounter ? capitalize(statusOf(encounter)) : 'Ready';
}

const failureOf = ({ outcome, outgoing }: Encounter) =>
  outcome && outcome !== 'done' ? explain(outcome, outgoing) : null;

function Details({ encounter }: { encounter: Encounter }) {
  const failure = failureOf(encounter);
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
        <TransferProgress encounter={encounter} />
      </Stack>
    )
  );
}

const styles = StyleSheet.create({
  action: { paddingRight: space.s },
  details: { paddingHorizontal: space.l, paddingBottom: space.l },
});
