import { mapValues } from 'es-toolkit/object';
import Trash from 'lucide-react-native/icons/trash';
import { RowCard, Section } from '../../components/Card';
import { PressRow, SwitchRow } from '../../components/CardRows';
import { Chips } from '../../components/Chips';
import { ConfirmedRow } from '../../components/ConfirmedRow';
import { useQuestion } from '../../components/useQuestion';
import { listOf } from '../../lib/rows';
import { counted, countedPeople } from '../../lib/text';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';
import { ALGORITHMS } from '../../recommend/algorithms';
import { Page, PushedScreen } from '../common/Screen';
import { useMeetings } from '../common/useMeetings';
import { FileSections } from '../files/FileSections';
import { AliasSection } from './AliasSection';
import { SharingSection } from './SharingSection';

export function SettingsScreen({ route }: ScreenProps<'Settings'>) {
  const navigation = useAppNavigation();
  const { profile } = useFoyer();
  const { captureLocation, algorithm } = useData(data => data.profile);
  return (
    <PushedScreen title="Settings">
      <Page>
        <AliasSection />
        <SharingSection />
        <Section
          title="Location"
          note="Taken once at each exchange, to pin it on your map. It is never sent to anyone."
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
            options={mapValues(ALGORITHMS, ({ name }) => name)}
            chosen={algorithm}
            onChoose={chosen => profile.prefer({ algorithm: chosen })}
          />
        </Section>
        <FileSections {...route.params} />
        <DiagnosticsSection />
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

function DiagnosticsSection() {
  const navigation = useAppNavigation();
  const { profile } = useFoyer();
  const isOn = useData(data => data.profile.diagnosticsOptIn);
  const entries = useData(data => data.log.size);
  const erase = useQuestion({
    title: 'Erase the log?',
    text: `Switching it off erases its ${counted(entries, 'entry', 'entries')}.`,
    danger: true,
    answer: 'Erase',
    onConfirm: () => profile.setDiagnostics(false),
  });
  return (
    <Section
      title="Diagnostics"
      note="The log stays on this phone and holds no ratings or places. Switching it off erases it."
    >
      <RowCard>
        <SwitchRow
          label="Keep a diagnostics log"
          on={isOn}
          onChange={on =>
            !on && entries > 0 ? erase.ask() : profile.setDiagnostics(on)
          }
        />
        {isOn && (
          <PressRow
            label="View the log"
            onPress={() => navigation.navigate('Diagnostics')}
          />
        )}
      </RowCard>
      {erase.dialog}
    </Section>
  );
}

function ClearSection() {
  const { profile } = useFoyer();
  const people = useData(
    data => listOf(data.peerRatings).filter(held => held.size > 0).length,
  );
  const meetings = useMeetings().length;
  const isEmpty = useData(data => data.peers.size + data.sessions.size === 0);
  return (
    <Section note="Your own ratings, diary and watchlist stay.">
      <RowCard danger>
        <ConfirmedRow
          label="Clear collected data"
          icon={Trash}
          danger
          disabled={isEmpty}
          question={`This deletes the ratings of ${countedPeople(people)}, ${counted(meetings, 'meeting')} and the recommendations built on them, with any clubs and nicknames. Only meeting again brings ratings back.`}
          answer="Clear"
          onConfirm={profile.clearCollected}
        />
      </RowCard>
    </Section>
  );
}
