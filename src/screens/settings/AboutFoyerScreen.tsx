import EyeOff from 'lucide-react-native/icons/eye-off';
import FoldedMap from 'lucide-react-native/icons/map';
import Radio from 'lucide-react-native/icons/radio';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';
import { version } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Card, Section } from '../../components/Card';
import { FoyerMark } from '../../components/FoyerMark';
import { Point } from '../../components/Point';
import { Stack } from '../../components/Stack';
import { space } from '../../theme';
import { Page, PushedScreen } from '../common/Screen';

const CREDITS = [
  'The movie catalogue is model-written and model-labelled. Its ids, years, runtimes, directors and casts were checked by script against public listings, and errors can remain. Foyer draws the posters.',
  'City names: GeoNames (CC BY 4.0). Coastlines and borders: Natural Earth.',
  'Type: JetBrains Mono (OFL). Icons: Lucide (ISC).',
  'Foyer is free software under the MIT licence.',
];

export function AboutFoyerScreen() {
  return (
    <PushedScreen title="About">
      <Page>
        <Stack gap="xs" style={styles.logo}>
          <FoyerMark />
          <AppText variant="display">Foyer</AppText>
          <AppText variant="small" tone="soft">
            Version {version}
          </AppText>
        </Stack>
        <Section title="Privacy">
          <Card>
            <Point
              icon={Radio}
              title="What people you meet get"
              text="Your alias and peer ID and, once you both accept, your shared ratings, all encrypted. They keep their copy."
            />
            <Point
              icon={EyeOff}
              title="What stays here"
              text="Private ratings, your diary and watchlist, places, other people's ratings and your recommendations."
            />
            <Point
              icon={FoldedMap}
              title="What others can notice"
              text="Phones nearby hear the start of your alias while you exchange. The street map shows Apple or Google where you look."
            />
            <Point
              icon={Smartphone}
              title="No cloud copy"
              text="If you lose this phone, only a backup that you made brings your data back."
            />
          </Card>
        </Section>
        <Section title="Credits">
          <Card>
            {CREDITS.map(credit => (
              <AppText key={credit} variant="small" tone="soft">
                {credit}
              </AppText>
            ))}
          </Card>
        </Section>
      </Page>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: 'center', paddingTop: space.s },
});
