import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chips } from '../../components/Chips';
import { List } from '../../components/List';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Inline, Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { formatDay } from '../../lib/dates';
import { counted, countedPeople, dotted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { nameOf } from '../../people/alias';
import type { PeopleOrder, PersonMet } from '../../people/everyone';
import { useData } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { MatchRing, spokenMatch } from '../common/MatchRing';
import { useEveryoneMet } from './useEveryoneMet';

const ORDERS = { match: 'Taste match', lastSeen: 'Last met' };

export function PeopleList() {
  const peers = useData(data => data.peers);
  const [order, setOrder] = useState<PeopleOrder>('match');
  return (
    <>
      <Inline wrap style={[styles.row, styles.header]}>
        <Chips
          label="Sort by"
          options={ORDERS}
          chosen={order}
          onChoose={setOrder}
        />
        <AppText variant="small" tone="soft">
          {countedPeople(peers.size)}
        </AppText>
      </Inline>
      {/* A new order starts from the top. */}
      <People key={order} order={order} />
    </>
  );
}

function People({ order }: { order: PeopleOrder }) {
  const peers = useData(data => data.peers);
  return (
    <List
      data={useEveryoneMet(peers, order)}
      keyExtractor={({ peer }) => peer.peerId}
      renderItem={({ item }) => <Person {...item} />}
    />
  );
}

export function Person({ peer, ratings, match }: PersonMet) {
  const navigation = useAppNavigation();
  const held = counted(ratings, 'rating');
  const day = formatDay(peer.lastSeen);
  return (
    <Tappable
      label={`${nameOf(peer)}, ${spokenMatch(match)}, ${held}, last met ${day}`}
      onPress={() => navigation.navigate('PeerDetail', { peerId: peer.peerId })}
      style={[styles.row, styles.person]}
    >
      <PixelAvatar peerId={peer.peerId} size={40} />
      <Stack fill>
        <AppText variant="strong" numberOfLines={2}>
          {nameOf(peer)}
        </AppText>
        <AppText variant="small" tone="soft">
          {dotted(held, day)}
        </AppText>
      </Stack>
      <MatchRing match={match} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.l,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  header: { justifyContent: 'space-between', paddingVertical: space.s },
  person: { gap: space.m, paddingVertical: space.m },
});
