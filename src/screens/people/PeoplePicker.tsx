import { xor } from 'es-toolkit/array';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '../../components/Card';
import { List } from '../../components/List';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Stack } from '../../components/Stack';
import { TickBox } from '../../components/TickBox';
import { formatDay } from '../../lib/dates';
import { listOf } from '../../lib/rows';
import type { Peer } from '../../model/people';
import { nameOf } from '../../people/alias';
import { useData } from '../../stores/hooks';
import { palette, space } from '../../theme';

/** Everyone met, latest first, each with a tick box. Its children head the list. */
export function PeoplePicker({
  title,
  chosen,
  onChange,
  only,
  children,
}: {
  title: string;
  chosen: string[];
  onChange: (peerIds: string[]) => void;
  only?: (peer: Peer) => boolean;
  children: ReactNode;
}) {
  const peers = useData(data => data.peers);
  const people = useMemo(
    () =>
      listOf(peers)
        .filter(peer => only?.(peer) ?? true)
        .sort((a, b) => b.lastSeen - a.lastSeen),
    [peers, only],
  );
  return (
    <List
      data={people}
      extraData={chosen}
      keyExtractor={({ peerId }) => peerId}
      ListHeaderComponent={
        <Stack gap="l" padded>
          {children}
          <Section title={title} />
        </Stack>
      }
      renderItem={({ item: peer }) => (
        <Stack style={styles.row}>
          <TickBox
            label={nameOf(peer)}
            detail={`Last met ${formatDay(peer.lastSeen)}`}
            ticked={chosen.includes(peer.peerId)}
            onChange={() => onChange(xor(chosen, [peer.peerId]))}
            picture={<PixelAvatar peerId={peer.peerId} />}
          />
        </Stack>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
