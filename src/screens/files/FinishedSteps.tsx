import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { effectsOf, sharingExceptions } from '../../files/import/effects';
import { sentences } from '../../lib/text';
import { useGoBack } from '../../navigation/routes';
import type { StepNamed } from '../../stores/files/importFlow';
import { Effects } from './Effects';
import { ShareImported } from './ShareImported';
import { StepScreen } from './StepScreen';
import { useUndoImport } from './useUndoImport';

export function ImportedStep({ plan, share }: StepNamed<'imported'>) {
  const undo = useUndoImport();
  const { movies, fresh } = effectsOf(plan);
  const idleTitle =
    plan.answers.length > 0 ? 'Answers saved' : 'Nothing was imported';
  return (
    <StepScreen buttons={<DoneButton />}>
      <EmptyState
        icon={CircleCheck}
        tone="good"
        title={movies > 0 ? 'Imported' : idleTitle}
        text={sentences(
          share &&
            fresh > 0 &&
            'Your new ratings go out at your next exchange.',
          sharingExceptions(plan),
        )}
      >
        {fresh > 0 && <ShareImported />}
        <Effects plan={plan} />
        {movies > 0 && (
          <Button label="Undo the import" variant="plain" onPress={undo.ask} />
        )}
      </EmptyState>
      {undo.dialog}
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
  return <Button label="Done" onPress={useGoBack()} />;
}
