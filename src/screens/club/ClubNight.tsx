import Pause from 'lucide-react-native/icons/pause';
import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { RowSection } from '../../components/RowSection';
import { Inline, Stack } from '../../components/Stack';
import type { Attendance } from '../../exchange/club/attendance';
import { EVENING_HOURS, type Evening } from '../../exchange/club/evening';
import { isUnderWay } from '../../exchange/encounter';
import { listNearbyPeers } from '../../exchange/nearby';
import { useFoyer } from '../../stores/hooks';
import { Page, TabScreen } from '../common/Screen';
import { NearbyPeerRow } from '../exchange/NearbyPeerRow';
import { MissedCallsBanner, RadioBanner } from '../exchange/Obstacles';
import { SendSummary } from '../exchange/SendSummary';
import { useExchange } from '../exchange/useExchange';
import { adviceOn, adviceOnOutsiders } from './advice';
import { AttendeeRow } from './AttendeeRow';
import { useAttendance } from './useClubNight';

/** The Exchange tab, for as long as a club night lasts. */
export function ClubNight({ evening }: { evening: Evening }) {
  const { clubNight, exchange } = useFoyer();
  const attendance = useAttendance(evening);
  const isPaused = useExchange(now => !!now.invitation && now.mode === 'idle');

  return (
    <TabScreen
      title={evening.club.name}
      footer={
        evening.isExchanging ? (
          <Button
            label="End club night"
            variant={attendance.isComplete ? 'filled' : 'neutral'}
            onPress={clubNight.end}
          />
        ) : (
          <Inline wrap>
            <Button
              label="Cancel"
              variant="neutral"
              grow
              onPress={clubNight.end}
            />
            <Button
              label="Start exchanging"
              grow
              onPress={clubNight.beginExchanging}
            />
          </Inline>
        )
      }
    >
      {isPaused && (
        <Banner
          icon={Pause}
          text="The club night is paused."
          action={{ label: 'Resume', onPress: exchange.start }}
        />
      )}
      <RadioBanner />
      <MissedCallsBanner />
      <Page>
        <Headline evening={evening} attendance={attendance} />
        {!!evening.phrase && <Phrase phrase={evening.phrase} />}
        {!evening.isExchanging && <SendSummary />}
        <RowSection
          title="Tonight"
          rows={attendance.attendees.map(attendee => (
            <AttendeeRow key={attendee.key} attendee={attendee} />
          ))}
        />
        <Outsiders
          others={attendance.others}
          note={adviceOnOutsiders(evening)}
        />
        {evening.isExchanging && <SendSummary />}
      </Page>
    </TabScreen>
  );
}

function Headline({
  evening,
  attendance,
}: {
  evening: Evening;
  attendance: Attendance;
}) {
  const { isExchanging } = evening;
  const { attendees, done, expected } = attendance;
  const joined = attendees.filter(({ status }) => status === 'here').length;
  const count = isExchanging ? `${done} of ${expected}` : `${joined} here`;
  return (
    <Stack gap="s">
      <AppText role="heading" variant="display" tone="gold">
        {(isExchanging ? expected : joined) > 0 ? count : 'Nobody yet'}
      </AppText>
      {isExchanging && (
        <ProgressBar label="Club night" done={done / (expected || 1)} />
      )}
      <Announced tone="soft">{adviceOn(evening, attendance)}</Announced>
    </Stack>
  );
}

function Phrase({ phrase }: { phrase: string }) {
  return (
    <Section
      title="Tonight's phrase"
      note={`Whoever types it is accepted, and joins your club. It expires when you end the night, or in ${EVENING_HOURS} hours.`}
    >
      <Card>
        <AppText testID="phrase" variant="title" centered>
          {phrase}
        </AppText>
      </Card>
    </Section>
  );
}

function Outsiders({
  others,
  note,
}: Pick<Attendance, 'others'> & { note: string }) {
  const earlier = useExchange(state => state.earlier);
  const encounter = useExchange(state => state.encounter);
  return (
    <RowSection
      title="Also nearby"
      note={note}
      rows={listNearbyPeers(others, earlier, encounter)
        .filter(({ inRange }) => inRange)
        .map(nearbyPeer => (
          <NearbyPeerRow
            key={nearbyPeer.handle}
            nearbyPeer={nearbyPeer}
            canConnect={!isUnderWay(encounter)}
          />
        ))}
    />
  );
}
