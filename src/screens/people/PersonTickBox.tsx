import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Stack } from '../../components/Stack';
import { TickBox } from '../../components/TickBox';
import { useMarkFirst } from '../../components/useMarkFirst';
import type { Peer } from '../../model/people';
import { nameOf } from '../../people/alias';
import { palette, space } from '../../theme';

export const PersonTickBox = memo(function PersonTickBoxOf({
  peer,
  detail,
  ticked,
  onToggle,
}: {
  peer: Peer;
  detail: string;
  ticked: boolean;
  onToggle: (peerId: string) => void;
}) {
  const { tapped, choose } = useMarkFirst<boolean>(() => onToggle(peer.peerId));
  return (
    <Stack style={styles.row}>
      <TickBox
        detail={detail}
        ticked={tapped ?? ticked}
        label={nameOf(peer)}
        picture={<PixelAvatar peerId={peer.peerId} />}
        onChange={choose}
      />
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
