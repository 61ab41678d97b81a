import { useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Stack } from '../../components/Stack';
import {
  effectsOf,
  hasGarbledText,
  sharingExceptions,
} from '../../files/import/effects';
import { counted, dotted, formatCount, sentences } from '../../lib/text';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/files/importFlow';
import { HowItWasRead } from './HowItWasRead';

/** What comes in, how it was read, what stays behind, and who will see it. */
export function PreviewSummary({ file, plan, share }: StepNamed<'preview'>) {
  const { imports } = useFoyer();
  const { ratings, diary, notes, seen, listed, fresh } = effectsOf(plan);
  const isGarbled = useMemo(() => hasGarbledText(plan), [plan]);
  const exceptions = sharingExceptions(plan);
  return (
    <>
      <Stack>
        <AppText variant="title">{file.source}</AppText>
        <AppText variant="small" tone="soft">
          {dotted(
            ratings && counted(ratings, 'rating'),
            diary && counted(diary, 'diary entry', 'diary entries'),
            notes && counted(notes, 'note'),
            seen && `${formatCount(seen)} seen`,
            listed && `${formatCount(listed)} to watch`,
          ) ||
            (plan.doubtful.length > 0
              ? 'Nothing to import yet'
              : 'Nothing new')}
        </AppText>
      </Stack>
      {file.settings.length > 0 && (
        <HowItWasRead settings={file.settings} isGarbled={isGarbled} />
      )}
      {file.leftBehind.length > 0 && (
        <Section title="Stays behind" note={dotted(...file.leftBehind)} />
      )}
      {fresh > 0 ? (
        <Section
          title="New ratings are"
          note={sentences(
            share
              ? "A rating you have sent can't be taken back."
              : 'You can share them later.',
            exceptions,
          )}
        >
          <Chips
            label="New ratings are"
            options={{ private: 'Private', shared: 'Shared' }}
            chosen={share ? 'shared' : 'private'}
            onChoose={choice => imports.setShare(choice === 'shared')}
          />
        </Section>
      ) : (
        exceptions !== '' && <Section title="Sharing" note={exceptions} />
      )}
    </>
  );
}
