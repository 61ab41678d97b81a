import { ListRow } from '../../components/ListRow';
import { PixelAvatar } from '../../components/PixelAvatar';
import { nameOf } from '../../people/alias';
import { describeChanges, type Meeting } from '../../people/meetings';
import { dotted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';

export function MeetingRow({
  session,
  peer,
  when,
}: Meeting & { when: string }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      picture={<PixelAvatar peerId={peer.peerId} />}
      title={nameOf(peer)}
      detail={dotted(when, describeChanges(session))}
      onPress={() => navigation.navigate('PeerDetail', { peerId: peer.peerId })}
    />
  );
}
