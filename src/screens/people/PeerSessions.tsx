import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { formatDayAndTime } from '../../lib/dates';
import type { ExchangeSession } from '../../model/people';
import { dotted, formatCount } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { describePlace, spotOf } from '../../map/places/placeLabel';
import { useMeetings } from '../common/useMeetings';

export function PeerSessions({
  sessions,
}: {
  sessions: readonly ExchangeSession[];
}) {
  return (
    <List
      data={sessions}
      keyExtractor={({ id }) => id}
      getItemType={({ state }) => state}
      renderItem={({ item }) =>
        item.state === 'done' ? (
          <Finished session={item} />
        ) : (
          <Unfinished session={item} />
        )
      }
    />
  );
}

function Finished({ session }: { session: ExchangeSession }) {
  const navigation = useAppNavigation();
  const { id, sentCount, receivedCount, newCount, updatedCount } = session;
  // A club night's pin is its first meeting's.
  const sessionId =
    useMeetings(session.evening?.id ?? id).at(-1)?.session.id ?? id;
  const counts = [
    dotted(
      `${formatCount(receivedCount)} received`,
      `${formatCount(sentCount)} sent`,
    ),
    dotted(
      `${formatCount(newCount)} new`,
      `${formatCount(updatedCount)} updated`,
    ),
  ];
  return (
    <ListRow
      picture={
        <Icon shape={spotOf(session) ? MapPin : MapPinOff} tone="gold" />
      }
      title={formatDayAndTime(session.startedAt)}
      detail={describePlace(session)}
      spoken={[...counts, 'view on map'].join(', ')}
      onPress={() =>
        navigation.popTo('Tabs', { screen: 'Map', params: { sessionId } })
      }
    >
      <AppText variant="small" tone="quiet">
        {counts.join('\n')}
      </AppText>
    </ListRow>
  );
}

function Unfinished({
  session: { state, startedAt, error, sentCount },
}: {
  session: ExchangeSession;
}) {
  const failed = state === 'failed';
  const tone = failed ? 'danger' : 'quiet';
  return (
    <ListRow
      picture={<Icon shape={failed ? CircleAlert : Ban} tone={tone} />}
      title={formatDayAndTime(startedAt)}
    >
      <AppText variant="small" tone={tone}>
        {dotted(
          failed ? 'Failed' : 'Cancelled',
          error,
          sentCount > 0 && `${formatCount(sentCount)} sent`,
        )}
      </AppText>
    </ListRow>
  );
}
