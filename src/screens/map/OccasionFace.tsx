import Users from 'lucide-react-native/icons/users';
import { useAppNavigation } from '../../navigation/routes';
import type { Occasion } from '../../people/occasions';
import { PeerFace } from '../exchange/PeerFace';

export function OccasionFace({
  occasion: { peer, clubNight },
  size = 32,
}: {
  occasion: Occasion;
  size?: number;
}) {
  return (
    <PeerFace
      peerId={clubNight ? null : peer.peerId}
      icon={Users}
      size={size}
    />
  );
}

export function useOpenOccasion() {
  const { navigate } = useAppNavigation();
  return ({ session: { evening }, peer: { peerId } }: Occasion) =>
    evening
      ? navigate('Evening', { eveningId: evening.id })
      : navigate('PeerDetail', { peerId });
}
