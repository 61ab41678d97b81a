import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { FactRow } from '../../components/CardRows';
import { EmptyState } from '../../components/EmptyState';
import { effectsOf } from '../../files/import/report';
import { formatCount } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/importFlow';
import { StepScreen } from './StepScreen';

export function ImportedStep({ plan, share }: StepNamed<'imported'>) {
  const { imports } = useFoyer();
  const { ratings, watchlist, seen } = effectsOf(plan);
  const counts = {
    Ratings: ratings.length,
    'Added to watchlist': watchlist.length,
    'Marked as seen': seen.length,
    Unchanged: plan.unchanged.length,
    'Left out': plan.doubtful.length + plan.skipped.length,
  };
  const sharing = share
    ? 'Your new ratings go out at your next exchange.'
    : 'These ratings are private until you share them.';
  return (
    <StepScreen buttons={<DoneButton />}>
      <EmptyState
        icon={CircleCheck}
        tone="good"
        title="Imported"
        text={ratings.length > 0 ? sharing : undefined}
      >
        <RowCard>
          {Object.entries(counts)
            .filter(([, count]) => count > 0)
            .map(([label, count]) => (
              <FactRow key={label} label={label} value={formatCount(count)} />
            ))}
        </RowCard>
        <Button label="Undo import" variant="plain" onPress={imports.undo} />
      </EmptyState>
    </StepScreen>
  );
}

export function RestoredStep({ withIdentity }: StepNamed<'restored'>) {
  return (
    <StepScreen title="Restore" buttons={<DoneButton />}>
      <EmptyState
        icon={CircleCheck}
        tone="good"
        title="Restored"
        text={
          withIdentity
            ? 'Your data and your peer ID are back. People you have met will know you.'
            : 'Your data is back. This phone kept its own peer ID, so anyone who met you on another phone will see you as new.'
        }
      />
    </StepScreen>
  );
}

function DoneButton() {
  const navigation = useAppNavigation();
  // A second tap can land while the screen is sliding away.
  return (
    <Button
      label="Done"
      onPress={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
