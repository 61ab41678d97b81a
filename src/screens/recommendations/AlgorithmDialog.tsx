import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { algorithmSchema, type Algorithm } from '../../model/runs';
import { ALGORITHMS } from '../../recommend/algorithms';
import { useFoyer } from '../../stores/hooks';
import { useRecommendations } from '../../stores/recommendationHooks';

export function AlgorithmDialog({ onClose }: { onClose: () => void }) {
  const { choose } = useFoyer().recommendations;
  const { algorithm: chosen } = useRecommendations();

  function pick(algorithm: Algorithm) {
    onClose();
    choose({ algorithm });
  }

  return (
    <Dialog title="Recommend by" onDismiss={onClose}>
      <Stack gap="m" role="radiogroup" aria-label="Algorithm">
        {algorithmSchema.options.map(algorithm => {
          const { name, subtitle } = ALGORITHMS[algorithm];
          const on = algorithm === chosen;
          return (
            <Tappable
              key={algorithm}
              role="radio"
              label={name}
              accessibilityHint={subtitle}
              aria-checked={on}
              onPress={() => pick(algorithm)}
            >
              <Inline gap="m">
                <Icon
                  shape={on ? CircleDot : Circle}
                  tone={on ? 'gold' : 'quiet'}
                />
                <Stack fill>
                  <AppText tone={on ? 'gold' : 'text'}>{name}</AppText>
                  <AppText variant="small" tone="soft">
                    {subtitle}
                  </AppText>
                </Stack>
              </Inline>
            </Tappable>
          );
        })}
      </Stack>
    </Dialog>
  );
}
