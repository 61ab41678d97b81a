import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from '../../components/Icon';
import { PixelAvatar } from '../../components/PixelAvatar';
import { corners, palette } from '../../theme';

/** An avatar is drawn from the peer ID, which a stranger does not give until accepted. */
export function PeerFace({
  peerId,
  size = 40,
  icon = Smartphone,
}: {
  peerId?: string | null;
  size?: number;
  icon?: IconShape;
}) {
  return peerId ? (
    <PixelAvatar peerId={peerId} size={size} />
  ) : (
    <View style={[styles.faceless, { width: size, height: size }]}>
      <Icon shape={icon} tone="soft" />
    </View>
  );
}

const styles = StyleSheet.create({
  faceless: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
});
