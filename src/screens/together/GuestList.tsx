import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Stack } from '../../components/Stack';
import { QueryField } from '../../components/TextField';
import { TickBox } from '../../components/TickBox';
import type { Peer } from '../../model/people';
import { listOf } from '../../lib/rows';
import { counted, fold } from '../../lib/text';
import { useCollectedReady, useData, useFoyer } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { GoToExchange } from '../common/GoToExchange';

const FILTER_FROM = 10;

export function GuestList() {
  const ready = useCollectedReady();
  const peers = useData(data => data.peers);
  const peerRatings = useData(data => data.peerRatings);
  const [filter, setFilter] = useState('');
  const people = useMemo(
    () =>
      listOf(peers)
        .filter(({ peerId }) => peerRatings.get(peerId)?.size)
        .sort((a, b) => b.lastSeen - a.lastSeen),
    [peers, peerRatings],
  );

  if (people.length === 0) {
    return ready ? (
      <NobodyYet />
    ) : (
      <Loading text="Reading collected ratings…" />
    );
  }
  return (
    <List
      data={people.filter(({ alias }) => fold(alias).includes(fold(filter)))}
      keyExtractor={({ peerId }) => peerId}
      renderItem={({ item }) => <GuestRow {...item} />}
      ListHeaderComponent={
        <Stack gap="s" padded>
          <AppText role="heading" variant="title">
            Who is here with you?
          </AppText>
          <AppText variant="small" tone="soft">
            The ratings they shared are enough. Their phones can stay in their
            pockets.
          </AppText>
          {people.length >= FILTER_FROM && (
            <QueryField
              label="Filter people"
              value={filter}
              onChangeText={setFilter}
            />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <AppText tone="soft" centered>
          Nobody by that name.
        </AppText>
      }
    />
  );
}

function GuestRow({ peerId, alias }: Peer) {
  const { state, toggleGuest } = useFoyer().together;
  const here = useStore(state, ({ guests }) => guests.includes(peerId));
  const ratings = useData(data => data.peerRatings.get(peerId)?.size ?? 0);
  return (
    <Stack style={styles.row}>
      <TickBox
        label={alias}
        detail={counted(ratings, 'rating')}
        ticked={here}
        onChange={() => toggleGuest(peerId)}
        picture={<PixelAvatar peerId={peerId} />}
      />
    </Stack>
  );
}

function NobodyYet() {
  return (
    <EmptyState
      icon={Users}
      title="Nobody to watch with yet"
      text="Swap ratings with your friends, then come back to find a movie for all of you."
    >
      <GoToExchange />
    </EmptyState>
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
