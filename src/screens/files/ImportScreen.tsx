import { PushedScreen } from '../common/Screen';

export function ImportScreen() {
  return <PushedScreen title="Import or restore">{null}</PushedScreen>;
}
