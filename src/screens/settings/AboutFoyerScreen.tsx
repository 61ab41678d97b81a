import { PushedScreen } from '../common/Screen';

export function AboutFoyerScreen() {
  return <PushedScreen title="About">{null}</PushedScreen>;
}
