import { useState, type ComponentProps } from 'react';
import { Dialog } from './Dialog';

/** Asks before an action. Render `dialog`, and call `ask` in the action's place. */
export function useQuestion({
  answer,
  onConfirm,
  ...wording
}: Pick<ComponentProps<typeof Dialog>, 'title' | 'text' | 'icon' | 'danger'> & {
  answer: string;
  onConfirm: () => void;
}) {
  const [asking, setAsking] = useState(false);
  function confirm() {
    setAsking(false);
    onConfirm();
  }
  return {
    ask: () => setAsking(true),
    dialog: asking && (
      <Dialog
        {...wording}
        confirm={{ label: answer, onPress: confirm }}
        onDismiss={() => setAsking(false)}
      />
    ),
  };
}
