import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { matchPercent } from '../../recommend/scores';
import { useFoyer } from '../../stores/hooks';
import { ScoredRow } from '../recommendations/ScoredRow';
import { ReactionBars } from './ReactionBars';
import { useGroupPicks } from './useGroupPicks';
import { Wishes } from './Wishes';

const CAPTIONS = { leastHappy: 'or better', average: 'on average' };

export function GroupPicks({ onChangeGuests }: { onChangeGuests: () => void }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Wishes onChangeGuests={onChangeGuests} />
      <Results onCancel={onChangeGuests} />
    </ScrollView>
  );
}

function Results({ onCancel }: { onCancel: () => void }) {
  const { state, plan } = useFoyer().together;
  const caption = useStore(state, ({ aim }) => CAPTIONS[aim]);
  const picks = useGroupPicks();

  if (picks === 'computing') {
    return (
      <Loading text="Weighing everyone's taste…">
        <Button label="Cancel" variant="neutral" onPress={onCancel} />
      </Loading>
    );
  }
  if (picks === 'failed') {
    return (
      <EmptyState icon={TriangleAlert} title="The list could not be computed">
        <Button label="Try again" onPress={() => plan({})} />
      </EmptyState>
    );
  }
  if (picks.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing fits"
        text="Try another genre, or allow movies that some of you have rated. More ratings help too."
      />
    );
  }
  return picks.map(({ movie, score, reactions }, at) => (
    <ScoredRow
      key={movie.id}
      movie={movie}
      rank={{ place: at + 1, value: `${matchPercent(score)}%`, caption }}
    >
      <ReactionBars reactions={reactions} />
    </ScoredRow>
  ));
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 88 },
});
