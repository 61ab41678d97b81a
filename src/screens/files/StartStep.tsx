import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../components/Announced';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Stack';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/files/importFlow';
import { Sources } from './Sources';
import { StepScreen } from './StepScreen';
import { UnansweredBanner } from './UnansweredBanner';
import { useUndoImport } from './useUndoImport';

export function StartStep({ problem }: StepNamed<'start'>) {
  const { imports } = useFoyer();
  const undoable = useStore(imports.state, state => state.receipt !== null);
  const undo = useUndoImport();
  useAnnouncement(problem);
  return (
    <StepScreen
      buttons={
        <Button label="Choose a file" icon={FileUp} onPress={imports.pick} />
      }
    >
      {undoable && !problem && (
        <Banner
          text="You can still undo your last import."
          action={{ label: 'Undo', onPress: undo.ask }}
        />
      )}
      {undo.dialog}
      {!problem && <UnansweredBanner />}
      {problem ? (
        <Stack fill role="alert">
          <EmptyState
            icon={FileX}
            tone="danger"
            title="Nothing was changed"
            text={problem}
          />
        </Stack>
      ) : (
        <Sources />
      )}
    </StepScreen>
  );
}
