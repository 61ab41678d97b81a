import { TabScreen } from '../common/Screen';

export function MapScreen() {
  return <TabScreen title="Map">{null}</TabScreen>;
}
