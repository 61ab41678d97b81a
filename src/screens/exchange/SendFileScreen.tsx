import Lock from 'lucide-react-native/icons/lock';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard, Section } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { EmptyState } from '../../components/EmptyState';
import { useTicked } from '../../components/useTicked';
import { tallyOutgoing } from '../../exchange/outgoing';
import { MAX_READERS } from '../../files/sealed/sealedRatings';
import { listOf } from '../../lib/rows';
import { counted, countedPeople } from '../../lib/text';
import type { Peer } from '../../model/people';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';
import { ExportProgressDialog } from '../common/ExportProgressDialog';
import { GoToExchange } from '../common/GoToExchange';
import { PushedScreen } from '../common/Screen';
import { PeoplePicker } from '../people/PeoplePicker';

const TITLE = 'Send as a file';
const hasKey = ({ publicKey }: Peer) => !!publicKey;

export function SendFileScreen({ route }: ScreenProps<'SendFile'>) {
  const navigation = useAppNavigation();
  const { backup } = useFoyer();
  const peers = useData(data => data.peers);
  const { sent, later } = useData(data => tallyOutgoing(data.ratings));
  const [chosen, toggle] = useTicked(route.params?.peerIds);
  const reachable = listOf(peers).filter(hasKey);
  const readers = reachable.filter(({ peerId }) => chosen.includes(peerId));

  if (reachable.length === 0) {
    return (
      <PushedScreen title={TITLE}>
        <EmptyState
          icon={Lock}
          title="Nobody to send to yet"
          text="A file is sealed with a key that your phone learns at your next exchange with them."
        >
          <GoToExchange />
        </EmptyState>
      </PushedScreen>
    );
  }
  const label =
    readers.length > MAX_READERS
      ? `Choose at most ${MAX_READERS}`
      : `Seal for ${countedPeople(readers.length)}`;
  return (
    <PushedScreen
      title={TITLE}
      footer={
        <Button
          label={readers.length > 0 ? label : 'Choose who it is for'}
          icon={Lock}
          disabled={readers.length === 0 || readers.length > MAX_READERS}
          onPress={() =>
            backup.sendSealed(readers.map(peer => peer.publicKey!))
          }
        />
      }
    >
      <PeoplePicker title="For" chosen={chosen} onToggle={toggle} only={hasKey}>
        <AppText tone="soft">
          Send it any way you like. Only the people you choose can open it, with
          Import or restore.
        </AppText>
        <Section
          note={
            reachable.length < peers.size
              ? 'Anyone missing below is listed after your next exchange with them.'
              : undefined
          }
        >
          <RowCard>
            <PressRow
              label={`${counted(sent + later, 'shared rating')} will be sealed`}
              onPress={() => navigation.navigate('SendPreview')}
            />
          </RowCard>
        </Section>
      </PeoplePicker>
      <ExportProgressDialog />
    </PushedScreen>
  );
}
