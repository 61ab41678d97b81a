import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Inline, Stack } from '../../components/Stack';
import type { Encounter } from '../../exchange/encounter';

export function TransferProgress({ progress }: Pick<Encounter, 'progress'>) {
  return (
    <Stack gap="m">
      <Direction label="Sending" done={progress.out} />
      <Direction label="Receiving" done={progress.in} />
    </Stack>
  );
}

function Direction({ label, done }: { label: string; done: number }) {
  return (
    <Stack gap="xs">
      <Inline aria-hidden>
        <AppText variant="small" tone="soft" fill>
          {label}
        </AppText>
        <AppText variant="small">{Math.round(done * 100)}%</AppText>
      </Inline>
      <ProgressBar label={label} done={done} />
    </Stack>
  );
}
