import { PushedScreen } from '../common/Screen';

export function WatchTogetherScreen() {
  return <PushedScreen title="Watch together">{null}</PushedScreen>;
}
