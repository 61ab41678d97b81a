import { noop } from 'es-toolkit/function';
import { deflateSync, strToU8 } from 'fflate';
import { openWire } from '../../src/exchange/channel/wire';
import { runExchange } from '../../src/exchange/runExchange';
import { newIdentity, peerIdOf } from '../../src/people/identity';
import type { PeerLink } from '../../src/ports/PeerLink';

/**
 * A client of another make. Its channel is sound and it accepts everyone, but
 * its payload is whatever `sends` holds: any text, or bytes left undeflated.
 */
export function strangerOn(link: PeerLink, identity = newIdentity()) {
  const stranger = {
    peerId: peerIdOf(identity),
    alias: 'Stranger',
    sends: '{"v":1,' as string | Uint8Array,
  };
  link.onConnected(({ role }) => {
    const { peerId, alias, sends } = stranger;
    runExchange(openWire(link), role, {
      identity,
      peerId,
      alias,
      ask: async () => {},
      release: async () => ({
        bytes: typeof sends === 'string' ? deflateSync(strToU8(sends)) : sends,
        count: 0,
      }),
      keep: async () => true,
      onProgress: noop,
      onSent: noop,
      onReceipt: async () => {},
    });
  });
  link.startAdvertising(stranger.alias);
  return stranger;
}
