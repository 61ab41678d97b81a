import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard, Section } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Point } from '../../components/Point';
import { Stack } from '../../components/Stack';
import { countedPeople } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useData } from '../../stores/hooks';
import { Clubs } from '../club/Clubs';
import { Page } from '../common/Screen';
import { ScanRings } from './ScanRings';
import { SendSummary } from './SendSummary';

/** The Exchange tab at rest. It explains itself until the owner has met someone. */
export function Invitation() {
  const met = useData(data => data.peers.size);
  return (
    <Page>
      {met === 0 && (
        <Stack gap="m" style={styles.middle}>
          <ScanRings />
          <AppText variant="title" centered>
            Exchange ratings nearby
          </AppText>
        </Stack>
      )}
      <SendSummary />
      <Clubs />
      {met === 0 ? <HowItWorks /> : <PeopleLinks met={met} />}
    </Page>
  );
}

function HowItWorks() {
  return (
    <Section title="One to one">
      <Stack gap="l">
        <Point
          icon={Users}
          title="Both of you start"
          text="Bluetooth is enough. No internet."
        />
        <Point
          icon={Hash}
          title="Compare a code"
          text="No rating leaves until both accept."
        />
        <Point
          icon={Lock}
          title="Private stays private"
          text="So do diary, watchlist and location."
        />
      </Stack>
    </Section>
  );
}

function PeopleLinks({ met }: { met: number }) {
  const { navigate } = useAppNavigation();
  return (
    <Section title="People">
      <RowCard>
        <PressRow
          label="Since last time"
          detail="What everyone has rated"
          onPress={() => navigate('Feed')}
        />
        <PressRow
          label="Everyone you have met"
          detail={countedPeople(met)}
          onPress={() => navigate('People')}
        />
        <PressRow
          label="Send as a file"
          detail="For someone who is away"
          onPress={() => navigate('SendFile')}
        />
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
