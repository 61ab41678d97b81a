import { format } from 'date-fns/format';
import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { Banner } from '../../components/Banner';
import { RowSection } from '../../components/RowSection';
import { counted } from '../../lib/text';
import type { ScreenProps } from '../../navigation/routes';
import { nameOfEvening } from '../../people/clubs';
import { useData } from '../../stores/hooks';
import { Page, PushedScreen } from '../common/Screen';
import { useMeetings } from '../common/useMeetings';
import { Forgotten, ResultButtons, ResultCard } from '../exchange/ResultParts';
import { MeetingRow } from '../feed/MeetingRow';
import { NewsPreview } from '../feed/NewsPreview';

/** A club night's summary, and its meetings. */
export function EveningScreen({ route }: ScreenProps<'Evening'>) {
  const { eveningId } = route.params;
  const meetings = useMeetings(eveningId);
  const sessions = meetings.map(({ session }) => session);
  const first = sessions[sessions.length - 1];
  const title = useData(data => nameOfEvening(data.clubs, first));
  const people = uniq(sessions.map(({ peerId }) => peerId));
  const unconfirmed = people.filter(
    id => !sessions.some(one => one.peerId === id && one.deliveryConfirmed),
  );

  return (
    <PushedScreen title={title} footer={<ResultButtons session={first} />}>
      {unconfirmed.length > 0 && (
        <Banner
          text={`${counted(unconfirmed.length, 'phone')} did not confirm saving your ratings. The next exchange sends whatever is missing.`}
        />
      )}
      {first ? (
        <Page>
          <ResultCard
            session={first}
            figures={[
              {
                count: people.length,
                of: people.length === 1 ? 'person' : 'people',
              },
              { count: sumBy(sessions, one => one.newCount), of: 'new' },
              {
                count: sumBy(sessions, one => one.updatedCount),
                of: 'updated',
              },
            ]}
          />
          <NewsPreview within={eveningId} />
          <RowSection
            title="Meetings"
            rows={meetings.map(meeting => (
              <MeetingRow
                key={meeting.session.id}
                {...meeting}
                when={format(meeting.session.startedAt, 'HH:mm')}
              />
            ))}
          />
        </Page>
      ) : (
        <Forgotten />
      )}
    </PushedScreen>
  );
}
