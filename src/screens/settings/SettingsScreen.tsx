import Trash from 'lucide-react-native/icons/trash';
import { RowCard, Section } from '../../components/Card';
import { PressRow, SwitchRow } from '../../components/CardRows';
import { Chips } from '../../components/Chips';
import { counted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';
import { ALGORITHM_NAMES } from '../common/algorithmNames';
import { Page, PushedScreen } from '../common/Screen';
import { FileSections } from '../files/FileSections';
import { AliasSection } from './AliasSection';
import { ConfirmedRow } from './ConfirmedRow';
import { SharingSection } from './SharingSection';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { profile } = useFoyer();
  const { captureLocation, algorithm, diagnosticsOptIn } = useData(
    data => data.profile,
  );
  return (
    <PushedScreen title="Settings">
      <Page>
        <AliasSection />
        <SharingSection />
        <Section
          title="Location"
          note="One fix for each exchange, to pin it on your map. Peers never get it."
        >
          <RowCard>
            <SwitchRow
              label="Capture location"
              on={captureLocation}
              onChange={on => profile.prefer({ captureLocation: on })}
            />
          </RowCard>
        </Section>
        <Section title="Default algorithm">
          <Chips
            label="Default algorithm"
            options={ALGORITHM_NAMES}
            chosen={algorithm}
            onChoose={chosen => profile.prefer({ algorithm: chosen })}
          />
        </Section>
        <FileSections />
        <Section
          title="Diagnostics"
          note="The log stays on this phone and holds no ratings or places. Switching it off erases it."
        >
          <RowCard>
            <SwitchRow
              label="Keep a diagnostics log"
              on={diagnosticsOptIn}
              onChange={profile.setDiagnostics}
            />
            {diagnosticsOptIn && (
              <PressRow
                label="View the log"
                onPress={() => navigation.navigate('Diagnostics')}
              />
            )}
          </RowCard>
        </Section>
        <RowCard>
          <PressRow
            label="About Foyer"
            onPress={() => navigation.navigate('About')}
          />
        </RowCard>
        <ClearSection />
      </Page>
    </PushedScreen>
  );
}

function ClearSection() {
  const { profile } = useFoyer();
  const people = useData(data => data.peers.size);
  const sessions = useData(data => data.sessions.size);
  return (
    <Section note="Your own ratings and watchlist stay.">
      <RowCard danger>
        <ConfirmedRow
          label="Clear collected data"
          icon={Trash}
          danger
          disabled={people + sessions === 0}
          question={`This deletes the ratings of ${counted(people, 'person', 'people')}, ${counted(sessions, 'exchange')} and the recommendations built on them. Only meeting again brings ratings back.`}
          answer="Clear"
          onConfirm={profile.clearCollected}
        />
      </RowCard>
    </Section>
  );
}
