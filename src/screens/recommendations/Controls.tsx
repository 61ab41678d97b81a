import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { ALGORITHMS } from '../../recommend/algorithms';
import { useFoyer } from '../../stores/hooks';
import {
  useOutOfDate,
  useRecommendations,
} from '../../stores/recommendationHooks';
import { palette, space } from '../../theme';
import { AlgorithmDialog } from './AlgorithmDialog';
import { useShortfall } from './useShortfall';

/** The picker and Compute, which stay in view. A warning takes the subtitle's place, so no row moves. */
export function Controls() {
  const { compute } = useFoyer().recommendations;
  const { algorithm, computing, run } = useRecommendations();
  const [choosing, setChoosing] = useState(false);
  const { name, subtitle } = ALGORITHMS[algorithm];
  const outOfDate = useOutOfDate(run);
  const trouble = run?.offline ? 'Made offline' : outOfDate && 'Out of date';
  const warning =
    trouble && !computing ? `${trouble}. Tap Compute.` : undefined;
  useAnnouncement(warning);
  const isNextStep = !useShortfall() && (!run || !!warning);
  return (
    <Inline style={styles.controls}>
      <Tappable
        label={`Algorithm: ${name}`}
        accessibilityHint={warning ?? subtitle}
        onPress={() => setChoosing(true)}
        style={styles.picker}
      >
        <Inline gap="xs">
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <Icon shape={ChevronDown} tone="gold" size={18} />
        </Inline>
        <AppText
          variant="small"
          tone={warning ? 'info' : 'soft'}
          numberOfLines={1}
        >
          {warning ?? subtitle}
        </AppText>
      </Tappable>
      <Button
        label="Compute"
        variant={isNextStep ? 'filled' : 'outlined'}
        compact
        disabled={computing}
        onPress={compute}
      />
      {choosing && <AlgorithmDialog onClose={() => setChoosing(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingVertical: space.s,
    paddingHorizontal: space.l,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  picker: { flex: 1 },
  name: { flexShrink: 1 },
});
