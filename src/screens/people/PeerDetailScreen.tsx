import UserX from 'lucide-react-native/icons/user-x';
import { useMemo, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Segments } from '../../components/Segments';
import type { Peer } from '../../model/people';
import type { ScreenProps } from '../../navigation/routes';
import { nameOf } from '../../people/alias';
import { sessionsWith } from '../../people/meetings';
import { useData } from '../../stores/hooks';
import { Page, PushedScreen } from '../common/Screen';
import { ForgetPeer } from './ForgetPeer';
import { NicknameButton } from './Nickname';
import { PeerRatings } from './PeerRatings';
import { PeerSessions } from './PeerSessions';
import { PeerSummary } from './PeerSummary';
import { TasteComparison } from './TasteComparison';

const VIEWS = {
  overview: 'Overview',
  ratings: 'Ratings',
  sessions: 'Meetings',
};

export function PeerDetailScreen({ route }: ScreenProps<'PeerDetail'>) {
  const peer = useData(data => data.peers.get(route.params.peerId));
  return (
    <PushedScreen
      title={peer ? nameOf(peer) : 'Person'}
      action={peer && <NicknameButton peer={peer} />}
    >
      {peer ? (
        <Views key={peer.peerId} peer={peer} first={route.params.view} />
      ) : (
        <EmptyState
          icon={UserX}
          title="Nothing is kept about this person"
          text="Exchange ratings again and they will be back."
        />
      )}
    </PushedScreen>
  );
}

function Views({
  peer,
  first = 'overview',
}: {
  peer: Peer;
  first?: keyof typeof VIEWS;
}) {
  const [view, setView] = useState(first);
  const all = useData(data => data.sessions);
  const sessions = useMemo(
    () => sessionsWith(all, peer.peerId),
    [all, peer.peerId],
  );
  return (
    <>
      <Segments
        label="View"
        underHeader
        options={VIEWS}
        chosen={view}
        onChoose={setView}
      />
      {view === 'overview' && (
        <Page>
          <PeerSummary peer={peer} sessions={sessions} />
          <TasteComparison peerId={peer.peerId} />
          <ForgetPeer peer={peer} />
        </Page>
      )}
      {view === 'ratings' && <PeerRatings peerId={peer.peerId} />}
      {view === 'sessions' && <PeerSessions sessions={sessions} />}
    </>
  );
}
