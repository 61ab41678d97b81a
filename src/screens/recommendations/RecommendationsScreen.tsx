import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { Loading } from '../../components/Loading';
import { useCollectedReady } from '../../stores/hooks';
import {
  useCatalogueSettled,
  useRecommendations,
} from '../../stores/recommendationHooks';
import { TabScreen } from '../common/Screen';
import { Computing } from './Computing';
import { Controls } from './Controls';
import { NotComputed, NotEnough } from './EmptyStates';
import { Explainer } from './Explainer';
import { Options } from './Options';
import { Picks } from './Picks';
import { RefreshOnArrival } from './RefreshOnArrival';
import { useShortfall } from './useShortfall';

export function RecommendationsScreen() {
  const [explaining, setExplaining] = useState(false);
  return (
    <TabScreen
      title="Recommendations"
      action={
        <IconButton
          icon={Info}
          tone="soft"
          label="How picks are made"
          onPress={() => setExplaining(true)}
        />
      }
    >
      <Controls />
      <Results />
      <RefreshOnArrival />
      {explaining && <Explainer onDismiss={() => setExplaining(false)} />}
    </TabScreen>
  );
}

function Results() {
  const { algorithm, computing, run } = useRecommendations();
  const ready = useCollectedReady();
  const settled = useCatalogueSettled();
  const shortfall = useShortfall();
  // Kept here, since each new list draws its options afresh.
  const [wantsFilters, setWantsFilters] = useState(false);
  const options = (
    <Options
      canCompute={!shortfall}
      wantsFilters={wantsFilters}
      setWantsFilters={setWantsFilters}
    />
  );

  if (!ready) {
    return <Loading text="Reading collected ratings…" />;
  }
  if (shortfall) {
    return (
      <>
        {options}
        <NotEnough algorithm={algorithm} shortfall={shortfall} />
      </>
    );
  }
  if (computing || !run) {
    return (
      <>
        {options}
        {computing ? <Computing /> : <NotComputed algorithm={algorithm} />}
      </>
    );
  }
  return settled ? (
    <Picks key={run.id} run={run} header={options} />
  ) : (
    <Loading text="Opening your last list…" />
  );
}
