import { noop } from 'es-toolkit/function';
import type { PeerLink } from '../../src/ports/PeerLink';

/** A link with nobody in range. */
export const loneLink = (): PeerLink => ({
  startAdvertising: noop,
  startDiscovery: noop,
  connect: async () => 'notFound',
  send: async () => false,
  disconnect: noop,
  stop: noop,
  onRadio: () => noop,
  onConnected: () => noop,
  onPayload: () => noop,
  onProgress: () => noop,
  onDrop: () => noop,
});
