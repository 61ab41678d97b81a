import { deflateSync, strToU8 } from 'fflate';
import { openWire } from '../../src/exchange/channel/wire';
import type { SessionEvent } from '../../src/exchange/encounter';
import { runExchange, type Party } from '../../src/exchange/runExchange';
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
    differs: {} as Partial<Party>,
    learnt: [] as SessionEvent[],
    /** Its end of the last exchange, which can outlast the other's. */
    ended: Promise.resolve() as Promise<unknown>,
  };
  link.onConnected(({ role }) => {
    const { peerId, alias, sends } = stranger;
    const origin = role === 'central' ? 'owner' : 'incoming';
    const party: Party = {
      identity,
      peerId,
      alias,
      peers: new Map(),
      screen: () => null,
      decide: async () => 'accept',
      cursorOf: async () => undefined,
      onProgress() {},
      release: async () => ({
        bytes: typeof sends === 'string' ? deflateSync(strToU8(sends)) : sends,
        count: 0,
        remaining: 0,
      }),
      keep: async () => {},
      ...stranger.differs,
    };
    stranger.ended = runExchange(openWire(link), origin, party, event =>
      stranger.learnt.push(event),
    );
  });
  link.startAdvertising(stranger.alias);
  return stranger;
}
