import { TabScreen } from '../common/Screen';

export function ExchangeScreen() {
  return <TabScreen title="Exchange">{null}</TabScreen>;
}
