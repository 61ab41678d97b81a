import Footprints from 'lucide-react-native/icons/footprints';
import Radio from 'lucide-react-native/icons/radio';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Point } from '../../components/Point';
import { Stack } from '../../components/Stack';
import { StatusDot } from '../../components/StatusDot';
import { useFoyer } from '../../stores/hooks';
import { Page, PushedScreen } from '../common/Screen';
import { Findings, LastConnection } from './RadioCheck';
import { radioReport } from './radioWords';

export function ExchangeHelpScreen() {
  const { radioCheck, ports } = useFoyer();
  const { isRunning, trial } = useStore(radioCheck.state);
  const last = ports.link.lastConnection();
  useEffect(() => radioCheck.reset, [radioCheck]);

  return (
    <PushedScreen
      title="Exchange help"
      action={
        trial && (
          <IconButton
            icon={Share}
            label="Share the report"
            onPress={() => radioCheck.share(radioReport(trial, last))}
          />
        )
      }
      footer={
        <Button
          label="Check my radio"
          icon={Radio}
          disabled={isRunning}
          onPress={radioCheck.run}
        />
      }
    >
      <Page>
        <Section
          title="This phone"
          note={
            trial
              ? 'The report that you can share holds no address, alias or peer ID.'
              : 'The check starts the exchange for a few seconds, so people nearby can see your alias.'
          }
        >
          {isRunning && <StatusDot word="Checking…" tone="soft" pulsing />}
          {trial && <Findings trial={trial} />}
        </Section>
        {last && <LastConnection report={last} />}
        <Section title="If nobody appears">
          <Stack gap="l">
            <Point
              icon={Smartphone}
              title="Keep Foyer on screen"
              text="Both of you tap Start exchange. Leaving the app stops it."
            />
            <Point
              icon={Footprints}
              title="Move closer"
              text="A few steps apart is best."
            />
            <Point
              icon={Repeat}
              title="Try the other way"
              text="Only one phone has to find the other, and either can tap Connect."
            />
          </Stack>
        </Section>
      </Page>
    </PushedScreen>
  );
}
