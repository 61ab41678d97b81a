import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import type { Option } from '../../files/import/question';

/** The ways to read one part of a file, each with some of the file's own text. */
export function OptionRows({
  options,
  chosen,
  onChoose,
}: {
  options: Option[];
  chosen?: string;
  onChoose: (value: string) => void;
}) {
  return (
    <RowCard>
      {options.map(({ value, label, sample }) => (
        <PressRow
          key={value}
          label={label}
          detail={sample}
          icon={value === chosen ? CircleCheck : chosen ? Circle : undefined}
          tone={value === chosen ? 'gold' : undefined}
          onPress={() => onChoose(value)}
        />
      ))}
    </RowCard>
  );
}
