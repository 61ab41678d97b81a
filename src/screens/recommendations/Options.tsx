import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Stack';
import { Toolbar } from '../../components/Toolbar';
import { isFiltering, NO_FILTER } from '../../movies/filter';
import { useAppNavigation } from '../../navigation/routes';
import { ALGORITHMS, CANDIDATE_NAMES } from '../../recommend/algorithms';
import { useData, useFoyer } from '../../stores/hooks';
import { useRecommendations } from '../../stores/recommendationHooks';
import { space } from '../../theme';
import { FilterBar } from '../common/FilterBar';
import { FilterButton } from '../common/FilterButton';

/** What stands above the list, and scrolls away with it. */
export function Options({
  canCompute,
  wantsFilters,
  setWantsFilters,
}: {
  canCompute: boolean;
  wantsFilters: boolean;
  setWantsFilters: (wanted: boolean) => void;
}) {
  const navigation = useAppNavigation();
  const { choose, setFilter } = useFoyer().recommendations;
  const { algorithm, candidates, filter } = useRecommendations();
  const hasHidden = useData(data => data.hidden.size > 0);
  const showsFilters = canCompute && (wantsFilters || isFiltering(filter));

  function clear() {
    setWantsFilters(false);
    if (isFiltering(filter)) {
      setFilter(NO_FILTER);
    }
  }

  return (
    <Stack style={styles.options}>
      <Toolbar
        lead={
          <Inline style={styles.link}>
            <Button
              label="Watch together"
              icon={Users}
              variant="plain"
              compact
              onPress={() => navigation.navigate('WatchTogether')}
            />
          </Inline>
        }
      >
        {hasHidden && (
          <IconButton
            icon={EyeOff}
            tone="soft"
            label="Hidden movies"
            onPress={() => navigation.navigate('HiddenMovies')}
          />
        )}
        {canCompute && (
          <FilterButton
            isOpen={showsFilters}
            onOpen={() => setWantsFilters(true)}
            onClear={clear}
          />
        )}
      </Toolbar>
      {showsFilters && <FilterBar filter={filter} onChange={setFilter} />}
      {canCompute && !!ALGORITHMS[algorithm].liftWeight && (
        <Chips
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
  options: { paddingHorizontal: space.l, paddingTop: space.xs },
  link: { marginLeft: -space.m },
});
