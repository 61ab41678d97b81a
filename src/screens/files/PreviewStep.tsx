import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { List } from '../../components/List';
import { Stack } from '../../components/Stack';
import { groupsOf } from '../../files/import/effects';
import { hasNoAlternative, type Entry } from '../../files/import/plan';
import { formatCount } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/files/importFlow';
import { ChoiceDialog } from './ChoiceDialog';
import { EntryRow } from './EntryRow';
import { ImportButton } from './ImportButton';
import { PreviewSummary } from './PreviewSummary';
import { StepScreen } from './StepScreen';

const GROUPS = {
  doubtful: 'To answer',
  guessed: 'To check',
  new: 'New',
  changed: 'Changed',
  uncatalogued: 'Not in the catalogue',
  unchanged: 'Already here',
  skipped: 'Left out',
};
type Group = keyof typeof GROUPS;

export function PreviewStep(step: StepNamed<'preview'>) {
  const { plan } = step;
  const navigation = useAppNavigation();
  const { imports } = useFoyer();
  const [wanted, setWanted] = useState<string | null>(null);
  const [asked, setAsked] = useState<Entry | null>(null);
  const entries = useMemo(() => groupsOf(plan), [plan]);
  const groups = (Object.keys(GROUPS) as Group[]).filter(
    one => entries[one].length > 0,
  );
  const shown = groups.find(one => one === wanted) ?? groups[0]!;
  const unrivalled = plan.doubtful.filter(hasNoAlternative).length;

  return (
    <StepScreen title="Preview" buttons={<ImportButton {...step} />}>
      <List
        data={entries[shown]}
        keyExtractor={({ match }, at) => `${match.row.key} ${at}`}
        renderItem={({ item }) => <EntryRow entry={item} onAsk={setAsked} />}
        ListHeaderComponent={
          <Stack gap="l" padded>
            <PreviewSummary {...step} />
            <Section title="Movies">
              <Chips
                label="Movies"
                options={Object.fromEntries(
                  groups.map(one => [
                    one,
                    `${GROUPS[one]} ${formatCount(entries[one].length)}`,
                  ]),
                )}
                chosen={shown}
                onChoose={setWanted}
              />
            </Section>
            {shown === 'doubtful' && unrivalled > 1 && (
              <Section note="Those are the ones that look like no other movie Foyer knows.">
                <Button
                  label={`Add ${formatCount(unrivalled)} as written`}
                  variant="outlined"
                  onPress={imports.keepAllAsWritten}
                />
              </Section>
            )}
          </Stack>
        }
      />
      {asked && (
        <ChoiceDialog
          entry={asked}
          onSearch={() =>
            navigation.navigate('ImportSearch', { rowKey: asked.match.row.key })
          }
          onClose={() => setAsked(null)}
        />
      )}
    </StepScreen>
  );
}
