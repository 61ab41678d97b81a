import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Point } from '../../components/Point';
import { Stack } from '../../components/Stack';
import { Page } from '../common/Screen';
import { ShareImported } from '../files/ShareImported';
import { ScanRings } from './ScanRings';
import { SendSummary } from './SendSummary';

export function Invitation() {
  return (
    <Page>
      <Stack gap="m" style={styles.middle}>
        <ScanRings />
        <AppText variant="title" centered>
          Swap ratings nearby
        </AppText>
      </Stack>
      <SendSummary />
      <ShareImported />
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
          text="So do your watchlist and location."
        />
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
