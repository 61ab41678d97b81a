import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Segments } from '../../components/Segments';
import { Inline, Stack } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/routes';
import { ALGORITHMS, CANDIDATE_NAMES } from '../../recommend/algorithms';
import { useFoyer } from '../../stores/hooks';
import { useRecommendations } from '../../stores/recommendationHooks';
import { space } from '../../theme';
import { FilterBar } from '../common/FilterBar';

/** What stands above the list, and scrolls away with it. */
export function Options({ canCompute = true }: { canCompute?: boolean }) {
  const navigation = useAppNavigation();
  const { choose, setFilter } = useFoyer().recommendations;
  const { algorithm, candidates, filter } = useRecommendations();
  return (
    <Stack gap="xs" style={styles.options}>
      <Inline gap="xs">
        <Stack fill>
          <Button
            label="Watch together"
            icon={Users}
            variant="neutral"
            compact
            onPress={() => navigation.navigate('WatchTogether')}
          />
        </Stack>
        <IconButton
          icon={EyeOff}
          tone="soft"
          label="Hidden movies"
          onPress={() => navigation.navigate('HiddenMovies')}
        />
      </Inline>
      {canCompute && <FilterBar filter={filter} onChange={setFilter} />}
      {canCompute && !!ALGORITHMS[algorithm].liftWeight && (
        <Segments
          label="Candidates"
          options={CANDIDATE_NAMES}
          chosen={candidates}
          onChoose={chosen => choose({ candidates: chosen })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  options: {
    paddingHorizontal: space.l,
    paddingTop: space.m,
    paddingBottom: space.xs,
  },
});
