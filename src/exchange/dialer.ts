import type { ConnectOutcome, PeerLink } from '../ports/PeerLink';
import { fail, type FailureReason } from './channel/channelError';
import { openWire, type Wire } from './channel/wire';

const DIAL_FAILURES: Record<ConnectOutcome, FailureReason> = {
  /** That phone's own call got through first. */
  connected: 'busy',
  busy: 'busy',
  notFound: 'notFound',
  stopped: 'radioOff',
};

export type Dialer = ReturnType<typeof createDialer>;

/** Gives each of a link's connections a wire, for whoever placed or takes the call. */
export function createDialer(
  link: PeerLink,
  onCall: (wire: Wire, handle: string) => void,
) {
  let latest: Wire | undefined;
  const unclaimed: Wire[] = [];

  return {
    dispose: link.onConnected(({ role, handle }) => {
      latest = openWire(link);
      if (role === 'central') {
        unclaimed.push(latest);
      } else {
        onCall(latest, handle);
      }
    }),

    async dial(handle: string) {
      const outcome = await link.connect(handle);
      return unclaimed.pop() ?? fail(DIAL_FAILURES[outcome]);
    },

    /** Leaves the link alone if an incoming call has connected meanwhile. */
    stopDialing() {
      if (!latest || latest.ending()) {
        link.disconnect();
      }
    },
  };
}
