import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Segments } from '../../components/Segments';
import { Inline, Stack } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import { useRecommendations } from '../../stores/recommendationHooks';
import { palette, space } from '../../theme';
import { ALGORITHM_NAMES } from '../common/algorithmNames';
import { CANDIDATE_NAMES } from './wording';

export function Controls() {
  const navigation = useAppNavigation();
  const { choose, compute } = useFoyer().recommendations;
  const { algorithm, candidates, computing } = useRecommendations();
  return (
    <Stack style={styles.controls}>
      <Segments
        label="Algorithm"
        options={ALGORITHM_NAMES}
        chosen={algorithm}
        onChoose={chosen => choose({ algorithm: chosen })}
      />
      <Inline style={styles.compute}>
        <Stack fill>
          <Segments
            label="Candidates"
            options={CANDIDATE_NAMES}
            chosen={candidates}
            onChoose={chosen => choose({ candidates: chosen })}
          />
        </Stack>
        <Button
          label="Compute"
          compact
          disabled={computing}
          onPress={compute}
        />
      </Inline>
      <Inline wrap gap="xs" style={styles.links}>
        <Button
          label="Watch together"
          icon={Users}
          variant="plain"
          compact
          onPress={() => navigation.navigate('WatchTogether')}
        />
        <Button
          label="Hidden"
          spoken="Hidden movies"
          icon={EyeOff}
          variant="plain"
          compact
          onPress={() => navigation.navigate('HiddenMovies')}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingTop: space.m,
    paddingHorizontal: space.l,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  compute: { marginTop: space.s },
  links: { justifyContent: 'space-between', marginHorizontal: -space.m },
});
