import { PressRow } from './CardRows';
import type { IconShape } from './Icon';
import { useQuestion } from './useQuestion';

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
  disabled?: boolean;
  question: string;
  answer: string;
  onConfirm: () => void;
}) {
  const { ask, dialog } = useQuestion({
    title: `${label}?`,
    text: question,
    icon,
    danger,
    answer,
    onConfirm,
  });
  return (
    <>
      <PressRow
        label={label}
        icon={icon}
        tone={danger ? 'danger' : undefined}
        disabled={disabled}
        onPress={ask}
      />
      {dialog}
    </>
  );
}
