import { xor } from 'es-toolkit/array';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { Stack } from '../../components/Stack';
import { QueryField } from '../../components/TextField';
import { listOf } from '../../lib/rows';
import { counted, fold } from '../../lib/text';
import type { Peer } from '../../model/people';
import { nameOf } from '../../people/alias';
import { useCollectedReady, useData, useFoyer } from '../../stores/hooks';
import { GoToExchange } from '../common/GoToExchange';
import { PushedScreen } from '../common/Screen';
import { useClubs } from '../common/useClubs';
import { PersonTickBox } from '../people/PersonTickBox';

const FILTER_FROM = 10;

export function GuestList({ onDone }: { onDone: () => void }) {
  const guests = useStore(useFoyer().together.state, state => state.guests);
  const peers = useData(data => data.peers);
  const peerRatings = useData(data => data.peerRatings);
  const people = useMemo(
    () =>
      listOf(peers)
        .filter(({ peerId }) => peerRatings.get(peerId)?.size)
        .sort((a, b) => b.lastSeen - a.lastSeen),
    [peers, peerRatings],
  );
  return (
    <PushedScreen
      title="Watch together"
      footer={
        guests.length > 0 && (
          <Button
            label={`Find movies for the ${guests.length + 1} of you`}
            onPress={onDone}
          />
        )
      }
    >
      {people.length > 0 ? <People people={people} /> : <NobodyYet />}
    </PushedScreen>
  );
}

function People({ people }: { people: Peer[] }) {
  const [filter, setFilter] = useState('');
  return (
    <List
      data={people.filter(peer => fold(nameOf(peer)).includes(fold(filter)))}
      keyExtractor={({ peerId }) => peerId}
      renderItem={({ item }) => <GuestRow peer={item} />}
      ListHeaderComponent={
        <Stack gap="s" padded>
          <AppText role="heading" variant="title">
            Who is here with you?
          </AppText>
          <AppText variant="small" tone="soft">
            These people have shared ratings with you. Their phones can stay in
            their pockets.
          </AppText>
          <Presets everyone={people.map(({ peerId }) => peerId)} />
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

/** Everyone, or a club, in one tap. A second tap clears them. */
function Presets({ everyone }: { everyone: string[] }) {
  const { state, plan } = useFoyer().together;
  const guests = useStore(state, now => now.guests);
  const presets = [
    { id: 'all', name: 'Select all', memberIds: everyone },
    ...useClubs(),
  ]
    .map(({ id, name, memberIds }) => {
      const members = memberIds.filter(peerId => everyone.includes(peerId));
      return { id, name, members, on: xor(members, guests).length === 0 };
    })
    .filter(({ members }) => members.length > 0);

  function toggle(chosen: string) {
    const { on, members } = presets.find(({ id }) => id === chosen)!;
    plan({ guests: on ? [] : members });
  }

  return (
    <Chips
      label="Groups"
      options={Object.fromEntries(presets.map(({ id, name }) => [id, name]))}
      chosen={presets.filter(({ on }) => on).map(({ id }) => id)}
      onChoose={toggle}
    />
  );
}

function GuestRow({ peer }: { peer: Peer }) {
  const { peerId } = peer;
  const { state, toggleGuest } = useFoyer().together;
  const here = useStore(state, ({ guests }) => guests.includes(peerId));
  const ratings = useData(data => data.peerRatings.get(peerId)?.size ?? 0);
  return (
    <PersonTickBox
      peer={peer}
      detail={counted(ratings, 'rating')}
      ticked={here}
      onToggle={toggleGuest}
    />
  );
}

function NobodyYet() {
  return useCollectedReady() ? (
    <EmptyState
      icon={Users}
      title="Nobody to watch with yet"
      text="Exchange ratings with your friends, then come back to find a movie for all of you."
    >
      <GoToExchange />
    </EmptyState>
  ) : (
    <Loading text="Reading collected ratings…" />
  );
}
