import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Inline, Stack } from '../../components/Stack';
import type { Encounter } from '../../exchange/encounter';
import { usePercent } from './useExchange';

export function TransferProgress({ encounter }: { encounter: Encounter }) {
  return (
    <Stack gap="m">
      <Direction label="Sending" percent={usePercent(encounter, 'out')} />
      <Direction label="Receiving" percent={usePercent(encounter, 'in')} />
    </Stack>
  );
}

function Direction({ label, percent }: { label: string; percent: number }) {
  return (
    <Stack gap="xs">
      <Inline aria-hidden>
        <AppText variant="small" tone="soft" fill>
          {label}
        </AppText>
        <AppText variant="small">{percent}%</AppText>
      </Inline>
      <ProgressBar label={label} done={percent / 100} />
    </Stack>
  );
}
