import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { RowCard, Section } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import { TickBox } from '../../components/TickBox';
import type { Peer } from '../../model/people';
import { counted, sentences } from '../../lib/text';
import { useGoBack } from '../../navigation/routes';
import { nameOf } from '../../people/alias';
import { ratingsOf } from '../../people/ratingsOf';
import { useData, useFoyer } from '../../stores/hooks';
import { useClubs } from '../common/useClubs';

export function ForgetPeer({ peer }: { peer: Peer }) {
  const [asking, setAsking] = useState(false);
  return (
    <Section note="This changes only your phone. They keep the ratings you sent them.">
      <RowCard danger>
        <PressRow
          label="Forget this peer"
          tone="danger"
          icon={UserX}
          onPress={() => setAsking(true)}
        />
      </RowCard>
      {asking && <Question peer={peer} onClose={() => setAsking(false)} />}
    </Section>
  );
}

function Question({ peer, onClose }: { peer: Peer; onClose: () => void }) {
  const goBack = useGoBack();
  const { people } = useFoyer();
  const ratings = useData(data => ratingsOf(data, peer.peerId).size);
  const isMember = useClubs().some(club =>
    club.memberIds.includes(peer.peerId),
  );
  const [meetingsToo, setMeetingsToo] = useState(false);

  async function forget() {
    onClose();
    if (await people.forget(peer, { meetingsToo })) {
      goBack();
    }
  }

  return (
    <Dialog
      danger
      icon={UserX}
      title={`Forget ${nameOf(peer)}?`}
      text={sentences(
        ratings > 0
          ? `This deletes their ${counted(ratings, 'rating')} and any saved recommendations built on them.`
          : 'You hold none of their ratings.',
        isMember && 'They leave your clubs.',
        "It can't be undone.",
      )}
      confirm={{
        label: 'Forget',
        onPress: forget,
        disabled: ratings === 0 && !isMember && !meetingsToo,
      }}
      onDismiss={onClose}
    >
      <TickBox
        label="Also remove your meetings from Map and Timeline"
        ticked={meetingsToo}
        onChange={setMeetingsToo}
      />
    </Dialog>
  );
}
