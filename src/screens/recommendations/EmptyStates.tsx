import Equal from 'lucide-react-native/icons/equal';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { Algorithm } from '../../model/runs';
import { counted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_RATINGS, type Shortfall } from '../../recommend/needs';
import type { Request } from '../../recommend/recommend';
import { latestRun } from '../../recommend/runs';
import { useData, useFoyer } from '../../stores/hooks';
import { GoToExchange } from '../common/GoToExchange';
import { ALGORITHM_SUMMARIES } from './wording';

export function NotEnough({
  algorithm,
  shortfall: { ratings, peer },
}: {
  algorithm: Algorithm;
  shortfall: Shortfall;
}) {
  const navigation = useAppNavigation();
  const steps = [
    ratings > 0 &&
      `Rate ${counted(ratings, ratings < MIN_RATINGS ? 'more movie' : 'movie')}.`,
    peer && 'Swap ratings with someone nearby.',
    peer && 'Content works without anyone else.',
  ];
  return (
    <EmptyState
      icon={Sparkles}
      title={`Need at least ${MIN_RATINGS} of your ratings${algorithm === 'content' ? '' : ' and 1 peer'}`}
      text={steps.filter(Boolean).join(' ')}
    >
      {ratings > 0 ? (
        <Button
          label="Find a movie to rate"
          variant="outlined"
          onPress={() => navigation.navigate('MovieSearch')}
        />
      ) : (
        <>
          <GoToExchange variant="outlined" />
          <UseContent />
        </>
      )}
    </EmptyState>
  );
}

export function AllAlike() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Equal}
      title="All your ratings are the same"
      text="Content learns from what you like more and less than usual. Give a few movies different stars."
    >
      <Button
        label="Go to Library"
        variant="outlined"
        onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
      />
    </EmptyState>
  );
}

export function NotComputed({ algorithm }: Request) {
  const { choose } = useFoyer().recommendations;
  const last = useData(data => latestRun(data.runs));
  return (
    <EmptyState
      icon={Sparkles}
      title="Tap Compute for your top 20"
      text={ALGORITHM_SUMMARIES[algorithm]}
    >
      {last && (
        <Button
          label="Show your last list"
          variant="plain"
          onPress={() => choose(last)}
        />
      )}
    </EmptyState>
  );
}

export function NothingToSuggest({ algorithm }: { algorithm: Algorithm }) {
  const needsPeers = algorithm !== 'content';
  return (
    <EmptyState
      icon={SearchX}
      title="Nothing to suggest"
      text={
        needsPeers
          ? 'These picks come from movies that your peers liked and you have not rated. Meet more people, then compute again.'
          : 'Rate more movies, then compute again.'
      }
    >
      {needsPeers && <UseContent />}
    </EmptyState>
  );
}

function UseContent() {
  const { choose } = useFoyer().recommendations;
  return (
    <Button
      label="Use Content"
      variant="plain"
      onPress={() => choose({ algorithm: 'content' })}
    />
  );
}
