import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { Stack } from '../../components/Stack';
import type { Introduction } from '../../exchange/hello';
import { statusOf } from '../../exchange/encounter';
import { useFoyer } from '../../stores/hooks';
import { corners, palette, space } from '../../theme';
import { PeerBadge } from './PeerBadge';
import { useSendPromise } from './SendSummary';
import { TransferProgress } from './TransferProgress';
import { useExchange } from './useExchange';

/** Asks the owner on whichever screen they are. Away from the list, it shows the transfer too. */
export function EncounterSheet() {
  const { exchange } = useFoyer();
  const encounter = useExchange(state => state.encounter);
  const isListInView = useIsFocused();
  if (!encounter?.peer || encounter.outcome) {
    return null;
  }
  const { sessionId, peer, stage } = encounter;
  if (statusOf(encounter) === 'connecting') {
    return (
      <Question key={sessionId} peer={peer} isAccepted={stage === 'waiting'} />
    );
  }
  return (
    !isListInView && (
      <Dialog
        title={`Exchanging with ${peer.alias}`}
        dismissLabel="Cancel"
        onDismiss={exchange.cancel}
        insistent
      >
        <TransferProgress encounter={encounter} />
      </Dialog>
    )
  );
}

function Question({
  peer,
  isAccepted,
}: {
  peer: Introduction;
  isAccepted: boolean;
}) {
  const { exchange } = useFoyer();
  const label = useSendPromise(peer.peerId);

  return (
    <Dialog
      title="Exchange ratings?"
      dismissLabel={isAccepted ? 'Cancel' : 'Decline'}
      confirm={{
        label: isAccepted ? 'Waiting…' : 'Accept',
        disabled: isAccepted,
        onPress: exchange.accept,
      }}
      onDismiss={exchange.cancel}
      insistent
    >
      <PeerBadge peer={peer} />
      {!!peer.code && <Code code={peer.code} />}
      <Announced tone="soft">
        {isAccepted
          ? `You have accepted. ${label} as soon as they accept on their phone.`
          : `Accept only if their phone shows the same code. ${label}.`}
      </Announced>
    </Dialog>
  );
}

function Code({ code }: { code: string }) {
  return (
    <Stack
      accessible
      role="img"
      aria-label={`Code ${code.split('').join(' ')}`}
      style={styles.code}
    >
      <AppText variant="display" tone="gold" centered style={styles.digits}>
        {code.slice(0, 3)} {code.slice(3)}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: space.l,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  digits: { letterSpacing: space.xs },
});
