import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ComponentProps } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { StatusDot } from '../../components/StatusDot';
import type { Attendee } from '../../exchange/club/attendance';
import type { Encounter } from '../../exchange/encounter';
import { FAILURES } from '../../exchange/outcomes';
import { dotted } from '../../lib/text';
import { describeChanges } from '../../people/meetings';
import { useData, useFoyer } from '../../stores/hooks';
import { PeerFace } from '../exchange/PeerFace';
import { usePercent } from '../exchange/useExchange';

export function AttendeeRow({ attendee }: { attendee: Attendee }) {
  const { leaveOut, letIn } = useFoyer().clubNight;
  const { peerId, alias, status } = attendee;
  const name = useData(data => data.peers.get(peerId ?? '')?.nickname) ?? alias;
  const isOut = status === 'leftOut';
  return (
    <ListRow
      picture={<PeerFace peerId={peerId} />}
      title={name}
      trailing={
        status !== 'done' && (
          <IconButton
            icon={isOut ? CirclePlus : CircleMinus}
            tone="soft"
            label={isOut ? `Let ${name} back in` : `Leave ${name} out`}
            onPress={() => (isOut ? letIn : leaveOut)(attendee)}
          />
        )
      }
    >
      {status === 'transferring' ? (
        <Transferring encounter={attendee.encounter!} />
      ) : (
        <StatusDot {...dotFor(attendee)} />
      )}
    </ListRow>
  );
}

function Transferring({ encounter }: { encounter: Encounter }) {
  const percent = Math.min(
    usePercent(encounter, 'in'),
    usePercent(encounter, 'out'),
  );
  return <StatusDot word={`Transferring ${percent}%`} tone="info" pulsing />;
}

function dotFor({
  status,
  session,
  encounter,
}: Attendee): ComponentProps<typeof StatusDot> {
  switch (status) {
    case 'done':
      return { word: dotted('Done', describeChanges(session!)), tone: 'good' };
    case 'leftOut':
      return {
        word: encounter?.outgoing?.count
          ? 'Left out, but yours may have reached them'
          : 'Left out',
        tone: 'quiet',
      };
    case 'away':
      return { word: 'Has not joined', tone: 'quiet' };
    default: {
      const outcome = encounter?.outcome;
      return !outcome ||
        outcome === 'done' ||
        outcome === 'notReady' ||
        outcome === 'cancelled'
        ? { word: 'Here', tone: 'soft', pulsing: true }
        : { word: FAILURES[outcome].message, tone: 'danger' };
    }
  }
}
