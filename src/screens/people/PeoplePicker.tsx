import { useMemo, type ReactNode } from 'react';
import { Section } from '../../components/Card';
import { List } from '../../components/List';
import { Stack } from '../../components/Stack';
import { formatDay } from '../../lib/dates';
import { listOf } from '../../lib/rows';
import type { Peer } from '../../model/people';
import { useData } from '../../stores/hooks';
import { PersonTickBox } from './PersonTickBox';

/** Everyone met, latest first, each with a tick box. Its children head the list. */
export function PeoplePicker({
  title,
  chosen,
  onToggle,
  only,
  children,
}: {
  title: string;
  chosen: string[];
  /** Memoize it, so that a tick redraws one row. */
  onToggle: (peerId: string) => void;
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
        <PersonTickBox
          peer={peer}
          detail={`Last met ${formatDay(peer.lastSeen)}`}
          ticked={chosen.includes(peer.peerId)}
          onToggle={onToggle}
        />
      )}
    />
  );
}
