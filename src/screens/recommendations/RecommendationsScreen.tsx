import { TabScreen } from '../common/Screen';

export function RecommendationsScreen() {
  return <TabScreen title="Recommendations">{null}</TabScreen>;
}
