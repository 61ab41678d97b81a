import { PushedScreen } from '../common/Screen';

export function MovieSearchScreen() {
  return <PushedScreen title="Search">{null}</PushedScreen>;
}
