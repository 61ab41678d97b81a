import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FactRow } from '../../components/CardRows';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Stack } from '../../components/Stack';
import { StatusDot } from '../../components/StatusDot';
import type { ExchangeSession, Peer } from '../../model/people';
import { counted } from '../../lib/text';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { nameOf } from '../../people/alias';
import { ratingsOf } from '../../people/ratingsOf';
import { useData } from '../../stores/hooks';
import { Page, PushedScreen } from '../common/Screen';
import { TasteHeadline } from '../common/TasteHeadline';
import { NewsPreview } from '../feed/NewsPreview';
import { Forgotten, ResultButtons, ResultCard } from './ResultParts';

const UNCONFIRMED =
  'Delivery is unconfirmed: their phone did not say that it saved your ratings. Exchanging again is harmless.';

export function ExchangeResultScreen({ route }: ScreenProps<'ExchangeResult'>) {
  const { sessionId } = route.params;
  const session = useData(data => data.sessions.get(sessionId));
  const peer = useData(data => data.peers.get(session?.peerId ?? ''));

  return (
    <PushedScreen
      title="Exchange result"
      footer={<ResultButtons session={session} />}
    >
      {session?.deliveryConfirmed === false && !session.byFile && (
        <Banner text={UNCONFIRMED} />
      )}
      {!!session?.remainingCount && (
        <Banner
          text={`They have ${counted(session.remainingCount, 'more rating')}. Exchange again to get the rest.`}
        />
      )}
      {session && peer ? (
        <Result session={session} peer={peer} />
      ) : (
        <Forgotten />
      )}
    </PushedScreen>
  );
}

function Result({ session, peer }: { session: ExchangeSession; peer: Peer }) {
  const navigation = useAppNavigation();
  const { receivedCount, newCount, updatedCount } = session;
  const { peerId } = peer;
  const held = useData(data => ratingsOf(data, peerId).size);
  // With someone new, the taste match is the news.
  const isRepeat = held > newCount;
  const news = <NewsPreview within={session.id} />;
  return (
    <Page>
      <Stack gap="xs" style={styles.centered}>
        <PixelAvatar peerId={peerId} size={56} />
        <AppText role="heading" variant="display" numberOfLines={2} centered>
          {nameOf(peer)}
        </AppText>
        <StatusDot
          word={`${counted(receivedCount, 'rating')} received`}
          tone="good"
        />
      </Stack>
      <ResultCard
        session={session}
        figures={[
          { count: newCount, of: 'new' },
          { count: updatedCount, of: 'updated' },
          {
            count: Math.max(0, held - newCount - updatedCount),
            of: 'unchanged',
            quiet: true,
          },
        ]}
      >
        {!session.byFile && (
          <FactRow
            label="You sent"
            value={counted(session.sentCount, 'rating')}
          />
        )}
      </ResultCard>
      {isRepeat && news}
      {held === 0 ? (
        <AppText tone="soft" centered>
          They have shared no ratings yet.
        </AppText>
      ) : (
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
      )}
      {!isRepeat && news}
    </Page>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
