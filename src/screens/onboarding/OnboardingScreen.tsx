import { useIsFocused } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FoyerMark } from '../../components/FoyerMark';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Point } from '../../components/Point';
import { Inline, Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useAppNavigation } from '../../navigation/routes';
import { useData } from '../../stores/hooks';
import { Page } from '../common/Screen';
import { useAliasField } from '../common/useAliasField';

export function OnboardingScreen() {
  const navigation = useAppNavigation();
  const { peerId, alias } = useData(data => data.profile);
  const { field, save } = useAliasField();

  // The alias can also come from a backup, restored on the screen above this one.
  const finished = useIsFocused() && alias !== '';
  useEffect(() => {
    if (finished) {
      navigation.replace('Tabs');
    }
  }, [finished, navigation]);

  return (
    <SafeAreaView style={styles.screen}>
      <Page>
        <Stack gap="s" style={styles.logo}>
          <FoyerMark />
          <AppText role="heading" variant="display">
            Foyer
          </AppText>
          <AppText tone="soft" centered>
            Trade opinions after the movie.
          </AppText>
        </Stack>
        <Stack gap="l">
          <Point
            icon={Bluetooth}
            title="Exchange ratings nearby"
            text="Foyer uses Bluetooth radio, only while you exchange. You choose what is shared."
          />
          <Point
            icon={MapPin}
            title="Remember where you met"
            text="Your location pins each meeting on your own map. It is never sent."
          />
          <Point
            icon={ShieldCheck}
            title="No account, no server"
            text="Recommendations are computed on this phone."
          />
        </Stack>
        <Inline gap="m" style={styles.name}>
          <Stack style={styles.avatar}>
            <PixelAvatar peerId={peerId} size={46} />
          </Stack>
          <Stack fill>
            <TextField {...field} />
          </Stack>
        </Inline>
        <Stack gap="xs">
          <Button label="Get started" onPress={save} />
          <Button
            label="Import or restore"
            variant="plain"
            onPress={() => navigation.navigate('Import')}
          />
        </Stack>
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  logo: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  name: { alignItems: 'flex-start' },
  // Level with the field, under its label.
  avatar: { marginTop: 22 },
});
