import { PushedScreen } from '../common/Screen';

export function SendPreviewScreen() {
  return <PushedScreen title="What you send">{null}</PushedScreen>;
}
