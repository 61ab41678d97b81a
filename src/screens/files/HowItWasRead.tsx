import { sortBy } from 'es-toolkit/array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Dialog } from '../../components/Dialog';
import {
  chosenOption,
  NONE,
  TOPICS,
  type Setting,
  type Topic,
} from '../../files/import/question';
import { dotted } from '../../lib/text';
import { useFoyer } from '../../stores/hooks';
import { OptionRows } from './OptionRows';

/** A wrong guess at one of these gives wrong ratings that look right. */
const AT_A_GLANCE: Topic[] = ['column', 'rater', 'scale', 'dates'];

export function HowItWasRead({
  settings,
  isGarbled,
}: {
  settings: Setting[];
  isGarbled: boolean;
}) {
  const { imports } = useFoyer();
  const [isOpen, setOpen] = useState(false);
  const [changing, setChanging] = useState<Setting | null>(null);
  const inOrder = sortBy(settings, [
    ({ topic }) => Object.keys(TOPICS).indexOf(topic),
  ]);
  const needsALook = ({ topic }: Setting) => isGarbled && topic === 'encoding';
  const glance = inOrder.filter(
    ({ topic, chosen }) => AT_A_GLANCE.includes(topic) && chosen !== NONE,
  );

  return (
    <>
      <RowCard>
        <PressRow
          label="How the file was read"
          detail={
            isOpen
              ? 'Tap any part to change it'
              : dotted(...glance.map(one => chosenOption(one).label))
          }
          icon={isOpen ? ChevronUp : ChevronDown}
          onPress={() => setOpen(!isOpen)}
        />
        {inOrder
          .filter(setting => isOpen || needsALook(setting))
          .map(setting => {
            const { label, sample } = chosenOption(setting);
            return (
              <PressRow
                key={setting.topic}
                label={`${TOPICS[setting.topic]}: ${label}`}
                detail={
                  needsALook(setting)
                    ? 'Some letters came out wrong. Try another.'
                    : sample
                }
                tone={needsALook(setting) ? 'gold' : undefined}
                onPress={() => setChanging(setting)}
              />
            );
          })}
      </RowCard>
      {changing && (
        <Dialog
          title={TOPICS[changing.topic]}
          onDismiss={() => setChanging(null)}
        >
          <OptionRows
            {...changing}
            onChoose={value => {
              setChanging(null);
              imports.answer(changing.topic, value);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
