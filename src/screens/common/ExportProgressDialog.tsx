import { useStore } from 'zustand';
import { Dialog } from '../../components/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { useFoyer } from '../../stores/hooks';

/** Shown for as long as a file is being made. */
export function ExportProgressDialog() {
  const { backup } = useFoyer();
  const progress = useStore(backup.state, state => state.progress);
  return (
    progress && (
      <Dialog
        title="Making your file"
        text={progress.label}
        dismissLabel="Cancel"
        onDismiss={backup.cancel}
        insistent
      >
        <ProgressBar {...progress} />
      </Dialog>
    )
  );
}
