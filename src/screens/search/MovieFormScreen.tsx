import { PushedScreen } from '../common/Screen';

export function MovieFormScreen() {
  return <PushedScreen title="Add a movie">{null}</PushedScreen>;
}
