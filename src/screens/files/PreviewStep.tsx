import { useMemo, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { List } from '../../components/List';
import { Stack } from '../../components/Stack';
import type { Entry, Outcome } from '../../files/import/plan';
import { guessesOf } from '../../files/import/report';
import { counted, dotted, formatCount } from '../../lib/text';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/importFlow';
import { ChoiceDialog } from './ChoiceDialog';
import { EntryRow } from './EntryRow';
import { StepScreen } from './StepScreen';

type Group = Outcome | 'guessed';

const GROUPS: Record<Group, string> = {
  doubtful: 'Doubtful',
  // Also among the new and changed rows, where a wrong one would go unseen.
  guessed: 'Check',
  new: 'New',
  changed: 'Changed',
  unchanged: 'Unchanged',
  skipped: 'Skipped',
};

export function PreviewStep(step: StepNamed<'preview'>) {
  const { file, plan } = step;
  const { imports } = useFoyer();
  const [wanted, setWanted] = useState<string | null>(null);
  const [asked, setAsked] = useState<Entry | null>(null);
  const rows = useMemo(() => ({ ...plan, guessed: guessesOf(plan) }), [plan]);
  const groups = (Object.keys(GROUPS) as Group[]).filter(
    one => rows[one].length > 0,
  );
  const shown = groups.find(one => one === wanted) ?? groups[0]!;

  return (
    <StepScreen title="Preview" buttons={<ImportButton {...step} />}>
      <List
        data={rows[shown]}
        renderItem={({ item }) => <EntryRow entry={item} onAsk={setAsked} />}
        ListHeaderComponent={
          <Stack gap="l" padded>
            <Stack>
              <AppText variant="title">{file.source}</AppText>
              <AppText variant="small" tone="soft">
                {dotted(
                  counted(file.rows.length, 'row'),
                  file.scale && `ratings out of ${file.scale}`,
                )}
              </AppText>
            </Stack>
            {file.scale !== null && <SharingChoice {...step} />}
            <Section title="What would happen">
              <Chips
                label="Rows"
                options={Object.fromEntries(
                  groups.map(one => [
                    one,
                    `${GROUPS[one]} ${formatCount(rows[one].length)}`,
                  ]),
                )}
                chosen={shown}
                onChoose={setWanted}
              />
              {shown === 'doubtful' &&
                plan.doubtful.some(({ rival }) => !rival) && (
                  <Button
                    label="Keep all as written"
                    variant="outlined"
                    onPress={imports.keepAllAsWritten}
                  />
                )}
            </Section>
          </Stack>
        }
      />
      {asked && <ChoiceDialog entry={asked} onClose={() => setAsked(null)} />}
    </StepScreen>
  );
}

function SharingChoice({ share }: { share: boolean }) {
  const { imports } = useFoyer();
  return (
    <Section
      title="Imported ratings are"
      note={
        share
          ? "A rating you have sent can't be taken back. Any you made private stay private."
          : 'You can share any of them later.'
      }
    >
      <Chips
        label="Imported ratings are"
        options={{ private: 'Private', shared: 'Shared' }}
        chosen={share ? 'shared' : 'private'}
        onChoose={choice => imports.setShare(choice === 'shared')}
      />
    </Section>
  );
}

function ImportButton({ plan, choices }: StepNamed<'preview'>) {
  const { imports } = useFoyer();
  const changes = plan.new.length + plan.changed.length;
  const idle = changes === 0 && choices.size === 0;
  const remark =
    plan.doubtful.length > 0
      ? `${counted(plan.doubtful.length, 'doubtful row')} will be left out.`
      : idle && 'This file would change nothing.';
  return (
    <>
      {remark && (
        <AppText variant="small" tone="soft" centered>
          {remark}
        </AppText>
      )}
      {idle ? (
        <Button label="Close" variant="neutral" onPress={imports.reset} />
      ) : (
        <Button
          label={
            changes > 0
              ? `Import ${counted(changes, 'row')}`
              : 'Save my answers'
          }
          onPress={imports.confirm}
        />
      )}
    </>
  );
}
