import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import type { Introduction } from '../../exchange/conversation';
import { statusOf } from '../../exchange/encounters';
import { formatDay } from '../../lib/dates';
import { dotted } from '../../lib/text';
import { useData, useFoyer } from '../../stores/hooks';
import { corners, palette, space } from '../../theme';
import { useSendSummary } from './SendSummary';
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
  const { peer, stage, progress } = encounter;
  const isTransferring = statusOf(encounter) === 'transferring';

  return isTransferring ? (
    !isListInView && (
      <Dialog
        title="Swapping ratings"
        confirm={{
          label: 'Swapping…',
          disabled: true,
          onPress: exchange.accept,
        }}
        onDismiss={exchange.cancel}
        insistent
      >
        <Who peer={peer} />
        <TransferProgress progress={progress} />
      </Dialog>
    )
  ) : (
    <Dialog
      title="Swap ratings?"
      dismissLabel="Decline"
      confirm={{
        label: stage === 'asking' ? 'Accept' : 'Waiting…',
        disabled: stage !== 'asking',
        onPress: exchange.accept,
      }}
      onDismiss={exchange.cancel}
      insistent
    >
      <Who peer={peer} />
      <Code code={peer.code} isAccepted={stage === 'waiting'} />
    </Dialog>
  );
}

function Who({ peer: { peerId, alias } }: { peer: Introduction }) {
  const known = useData(data => data.peers.get(peerId));
  return (
    <Inline gap="m">
      <PixelAvatar peerId={peerId} size={56} />
      <Stack fill gap="xs" style={styles.name}>
        <AppText variant="heading">{alias}</AppText>
        {known ? (
          <Tag
            text={dotted('Met before', formatDay(known.lastSeen))}
            tone="good"
          />
        ) : (
          <Tag text="New" tone="info" />
        )}
      </Stack>
    </Inline>
  );
}

function Code({ code, isAccepted }: { code: string; isAccepted: boolean }) {
  const { label } = useSendSummary();
  return (
    <>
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
      <AppText variant="small" tone="soft" aria-live="polite">
        {isAccepted
          ? `You accepted. ${label} as soon as they accept too.`
          : `Accept only if their phone shows the same code. ${label}.`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  name: { alignItems: 'flex-start' },
  code: {
    paddingVertical: space.l,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  digits: { letterSpacing: space.xs },
});
