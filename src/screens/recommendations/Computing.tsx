import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Loading } from '../../components/Loading';
import { ProgressBar } from '../../components/ProgressBar';
import { useFoyer } from '../../stores/hooks';

export function Computing() {
  const { state, cancel } = useFoyer().recommendations;
  const done = useStore(state, ({ progress }) => progress);
  return (
    <Loading text="Computing on your phone…">
      {done !== null && <ProgressBar label="Training" done={done} />}
      <Button label="Cancel" variant="neutral" onPress={cancel} />
    </Loading>
  );
}
