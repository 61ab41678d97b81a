import { PushedScreen } from '../common/Screen';

export function HiddenMoviesScreen() {
  return <PushedScreen title="Hidden movies">{null}</PushedScreen>;
}
