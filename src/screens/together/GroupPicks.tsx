import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { matchPercent } from '../../recommend/scores';
import { useFoyer } from '../../stores/hooks';
import { ScoredRow } from '../common/ScoredRow';
import { ReactionBars } from './ReactionBars';
import { useGroupPicks, type Outcome } from './useGroupPicks';
import { Wishes } from './Wishes';

const CAPTIONS = { leastHappy: 'or better', average: 'on average' };

export function GroupPicks({ onChangeGuests }: { onChangeGuests: () => void }) {
  const caption = useStore(
    useFoyer().together.state,
    ({ aim }) => CAPTIONS[aim],
  );
  const picks = useGroupPicks();
  return (
    <List
      data={Array.isArray(picks) ? picks : []}
      keyExtractor={({ movie }) => movie.id}
      renderItem={({ item: { movie, score, reactions }, index }) => (
        <ScoredRow
          movie={movie}
          rank={{ place: index + 1, value: `${matchPercent(score)}%`, caption }}
        >
          <ReactionBars reactions={reactions} />
        </ScoredRow>
      )}
      ListHeaderComponent={<Wishes onChangeGuests={onChangeGuests} />}
      ListEmptyComponent={<NoPicks picks={picks} onCancel={onChangeGuests} />}
    />
  );
}

function NoPicks({
  picks,
  onCancel,
}: {
  picks: Outcome;
  onCancel: () => void;
}) {
  const { plan } = useFoyer().together;
  if (picks === 'computing') {
    return (
      <Loading text="Weighing everyone's taste…">
        <Button label="Cancel" variant="neutral" onPress={onCancel} />
      </Loading>
    );
  }
  if (picks === 'failed') {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="The list could not be computed"
      >
        <Button label="Try again" onPress={() => plan({})} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="Nothing fits"
      text="Try another genre, or allow rewatches. More ratings from each of you help too."
    />
  );
}
