import { PushedScreen } from '../common/Screen';

export function SettingsScreen() {
  return <PushedScreen title="Settings">{null}</PushedScreen>;
}
