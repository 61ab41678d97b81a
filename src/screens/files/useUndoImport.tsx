import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { useFoyer } from '../../stores/hooks';

export function useUndoImport() {
  const { imports } = useFoyer();
  const [asking, setAsking] = useState(false);
  function undo() {
    setAsking(false);
    imports.undo();
  }
  return {
    ask: () => setAsking(true),
    dialog: asking && (
      <Dialog
        icon={Undo}
        title="Undo your last import?"
        text="What it added is removed, and what it replaced comes back. Whatever you have changed since stays."
        confirm={{ label: 'Undo import', onPress: undo }}
        onDismiss={() => setAsking(false)}
      />
    ),
  };
}
