import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Stack } from '../../components/Stack';
import { TickBox } from '../../components/TickBox';
import type { Peer } from '../../model/people';
import { nameOf } from '../../people/alias';
import { palette, space } from '../../theme';

export const PersonTickBox = memo(function PersonTickBoxOf({
  peer,
  onToggle,
  ...box
}: {
  peer: Peer;
  detail: string;
  ticked: boolean;
  onToggle: (peerId: string) => void;
}) {
  return (
    <Stack style={styles.row}>
      <TickBox
        {...box}
        label={nameOf(peer)}
        picture={<PixelAvatar peerId={peer.peerId} />}
        onChange={() => onToggle(peer.peerId)}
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
