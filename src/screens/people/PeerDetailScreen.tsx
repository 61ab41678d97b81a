import { PushedScreen } from '../common/Screen';

export function PeerDetailScreen() {
  return <PushedScreen title="Peer">{null}</PushedScreen>;
}
