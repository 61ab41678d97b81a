import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard, Section } from '../../components/Card';
import { FactRow } from '../../components/CardRows';
import { Inline, Stack } from '../../components/Stack';
import { StatusDot } from '../../components/StatusDot';
import { findingsOf, type RadioTrial } from '../../exchange/radioCheck';
import type { LinkReport } from '../../ports/PeerLink';
import { useFoyer } from '../../stores/hooks';
import { adviceOn, CHECKS, connectionFacts, VERDICTS } from './radioWords';

export function Findings({ trial }: { trial: RadioTrial }) {
  const { permissions } = useFoyer().ports;
  const findings = findingsOf(trial);
  const failed = findings.find(({ fault }) => fault);
  useAnnouncement(failed ? `${CHECKS[failed.check]} failed` : 'All passed');

  return (
    <RowCard>
      {findings.map(finding => (
        <Stack key={finding.check} gap="s" padded>
          <Inline accessible wrap style={styles.verdict}>
            <AppText>{CHECKS[finding.check]}</AppText>
            <StatusDot {...VERDICTS[finding.verdict]} />
          </Inline>
          {finding.verdict !== 'skipped' && (
            <AppText variant="small" tone="soft">
              {adviceOn(finding, trial)}
            </AppText>
          )}
          {finding.fault === 'refused' && (
            <Button
              label="Open settings"
              variant="outlined"
              onPress={() => permissions.openSettings('app')}
            />
          )}
        </Stack>
      ))}
    </RowCard>
  );
}

export function LastConnection({ report }: { report: LinkReport }) {
  return (
    <Section title="Last connection">
      <RowCard>
        {connectionFacts(report).map(([label, value]) => (
          <FactRow key={label} label={label} value={value} />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  verdict: { justifyContent: 'space-between' },
});
