import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Loading } from '../../components/Loading';
import { ratesAllAlike, shortfallOf } from '../../recommend/needs';
import { latestRun } from '../../recommend/runs';
import { useCollectedReady, useData } from '../../stores/hooks';
import { useRecommendations } from '../../stores/recommendationHooks';
import { TabScreen } from '../common/Screen';
import { Computing } from './Computing';
import { Controls } from './Controls';
import { AllAlike, NotComputed, NotEnough } from './EmptyStates';
import { Explainer } from './Explainer';
import { Picks } from './Picks';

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
      <ScrollView contentContainerStyle={styles.content}>
        <Controls />
        <Results />
      </ScrollView>
      {explaining && <Explainer onDismiss={() => setExplaining(false)} />}
    </TabScreen>
  );
}

function Results() {
  const { computing, ...request } = useRecommendations();
  const ready = useCollectedReady();
  const ratings = useData(data => data.ratings);
  const peerRatings = useData(data => data.peerRatings);
  const run = useData(data => latestRun(data.runs, request));
  const shortfall = shortfallOf({ ratings, peerRatings }, request.algorithm);

  if (!ready) {
    return <Loading text="Reading collected ratings…" />;
  }
  if (shortfall) {
    return <NotEnough algorithm={request.algorithm} shortfall={shortfall} />;
  }
  if (request.algorithm === 'content' && ratesAllAlike(ratings)) {
    return <AllAlike />;
  }
  if (computing) {
    return <Computing />;
  }
  return run ? <Picks run={run} /> : <NotComputed {...request} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
