import { mapValues } from 'es-toolkit/object';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { Chips } from '../../components/Chips';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';

export function SortButton<Name extends string>({
  orders,
  chosen,
  isUsual,
  onChoose,
}: {
  orders: Record<Name, { label: string }>;
  chosen: Name;
  isUsual: boolean;
  onChoose: (name: Name) => void;
}) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowDownUp}
        label={`Sort: ${orders[chosen].label}`}
        tone={isUsual ? 'soft' : 'gold'}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog
          title="Sort by"
          icon={ArrowDownUp}
          onDismiss={() => setChoosing(false)}
        >
          <Chips
            label="Order"
            options={mapValues(orders, ({ label }) => label)}
            chosen={chosen}
            onChoose={name => {
              onChoose(name);
              setChoosing(false);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
