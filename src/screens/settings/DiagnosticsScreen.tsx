import { PushedScreen } from '../common/Screen';

export function DiagnosticsScreen() {
  return <PushedScreen title="Diagnostics">{null}</PushedScreen>;
}
