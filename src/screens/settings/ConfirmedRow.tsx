import { useState } from 'react';
import { PressRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import type { IconShape } from '../../components/Icon';

/** A row that asks before it acts. */
export function ConfirmedRow({
  label,
  icon,
  danger,
  disabled,
  question,
  answer,
  onConfirm,
}: {
  label: string;
  icon: IconShape;
  danger?: boolean;
  disabled: boolean;
  question: string;
  answer: string;
  onConfirm: () => void;
}) {
  const [asking, setAsking] = useState(false);
  function confirm() {
    setAsking(false);
    onConfirm();
  }
  return (
    <>
      <PressRow
        label={label}
        icon={icon}
        tone={danger ? 'danger' : undefined}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={`${label}?`}
          text={question}
          icon={icon}
          danger={danger}
          confirm={{ label: answer, onPress: confirm }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
