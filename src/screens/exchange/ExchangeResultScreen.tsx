import { PushedScreen } from '../common/Screen';

export function ExchangeResultScreen() {
  return <PushedScreen title="Exchange result">{null}</PushedScreen>;
}
