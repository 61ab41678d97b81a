import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { FactRow } from '../../components/CardRows';
import { EmptyState } from '../../components/EmptyState';
import { Figures } from '../../components/Figures';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Inline, Stack } from '../../components/Stack';
import { StatusDot } from '../../components/StatusDot';
import { formatDayAndTime } from '../../lib/dates';
import type { ExchangeSession, Peer } from '../../model/people';
import { counted } from '../../lib/text';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { describePlace } from '../../map/places/placeLabel';
import { ratingsOf } from '../../people/ratingsOf';
import { useData } from '../../stores/hooks';
import { Page, PushedScreen } from '../common/Screen';
import { TasteHeadline } from '../common/TasteHeadline';
import { useExchange } from './useExchange';

const UNCONFIRMED =
  'Delivery is unconfirmed: their phone did not say that it saved your ratings. Exchanging again is harmless.';

export function ExchangeResultScreen({ route }: ScreenProps<'ExchangeResult'>) {
  const { sessionId } = route.params;
  const navigation = useAppNavigation();
  const session = useData(data => data.sessions.get(sessionId));
  const peer = useData(data => data.peers.get(session?.peerId ?? ''));

  return (
    <PushedScreen
      title="Exchange result"
      footer={
        <Inline wrap>
          <Button
            label="View on map"
            icon={MapPin}
            variant="outlined"
            grow
            disabled={!session}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Map', params: { sessionId } })
            }
          />
          <Button
            label="Done"
            grow
            onPress={() => navigation.popTo('Tabs', { screen: 'Exchange' })}
          />
        </Inline>
      }
    >
      {session?.deliveryConfirmed === false && <Banner text={UNCONFIRMED} />}
      {!!session?.remainingCount && (
        <Banner
          text={`They have ${counted(session.remainingCount, 'more rating')}. Exchange again to get the rest.`}
        />
      )}
      {session && peer ? (
        <Result session={session} peer={peer} />
      ) : (
        <EmptyState
          icon={Users}
          title="You forgot this peer"
          text="Their ratings are gone from this phone."
        />
      )}
    </PushedScreen>
  );
}

function Result({
  session,
  peer: { peerId, alias },
}: {
  session: ExchangeSession;
  peer: Peer;
}) {
  const navigation = useAppNavigation();
  const { receivedCount, newCount, updatedCount } = session;
  const held = useData(data => ratingsOf(data, peerId).size);
  const isLocating = useExchange(state => state.locating === session.id);
  return (
    <Page>
      <Stack gap="xs" style={styles.centered}>
        <PixelAvatar peerId={peerId} size={56} />
        <AppText role="heading" variant="display" numberOfLines={2} centered>
          {alias}
        </AppText>
        <StatusDot
          word={`${counted(receivedCount, 'rating')} received`}
          tone="good"
        />
      </Stack>
      <RowCard>
        <Stack padded>
          <Figures
            figures={[
              { count: newCount, of: 'new' },
              { count: updatedCount, of: 'updated' },
              {
                count: Math.max(0, held - newCount - updatedCount),
                of: 'unchanged',
                quiet: true,
              },
            ]}
          />
        </Stack>
        <FactRow
          label="You sent"
          value={counted(session.sentCount, 'rating')}
        />
        <FactRow
          label="Place"
          value={isLocating ? 'Locating…' : describePlace(session)}
        />
        <FactRow label="Time" value={formatDayAndTime(session.startedAt)} />
      </RowCard>
      <TasteHeadline peerId={peerId}>
        <Button
          label="See their ratings"
          variant="outlined"
          compact
          onPress={() =>
            navigation.navigate('PeerDetail', { peerId, view: 'ratings' })
          }
        />
      </TasteHeadline>
    </Page>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
