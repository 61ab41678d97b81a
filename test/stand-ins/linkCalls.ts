import { v4 as uuid } from 'uuid';
import type { LinkEvents } from '../../src/exchange/bluetooth/events';
import type {
  Connection,
  ConnectOutcome,
  DropReason,
} from '../../src/ports/PeerLink';
import type { CallWord, Ether, Word } from './linkEther';

const PAYLOAD_PIECES = 12;
const DIAL_MS = 8000;

export interface Faults {
  /** What happens halfway through each payload that this phone sends. */
  payload: 'drop' | 'stall' | null;
}

interface Call {
  id: string;
  handle: string;
  isConnected?: boolean;
  answer?: (outcome: ConnectOutcome) => void;
  onEnd?: () => void;
}

/** The stand-in radio's one call at a time. */
export function createCalls(
  say: (word: Word) => void,
  pace: Ether['pace'],
  events: LinkEvents,
  faults: Faults,
) {
  let current: Call | undefined;
  let queue = Promise.resolve(true);

  const tell = ({ id, handle }: Call, word: CallWord) =>
    say({ ...word, to: handle, call: id });

  function establish(call: Call, role: Connection['role']) {
    current?.answer?.('connected');
    current = { ...call, isConnected: true };
    events.emit('connected', { role, handle: call.handle });
  }

  function end(outcome: ConnectOutcome, reason?: DropReason) {
    const call = current;
    current = undefined;
    call?.answer?.(outcome);
    call?.onEnd?.();
    if (call?.isConnected && reason) {
      events.emit('drop', reason);
    }
  }

  function hangUp(theirReason: DropReason, ourReason?: DropReason) {
    if (current) {
      tell(current, { type: 'drop', reason: theirReason });
      end('stopped', ourReason);
    }
  }

  function hearDial(call: Call) {
    if (current && (current.isConnected || current.handle !== call.handle)) {
      tell(call, { type: 'busy' });
    } else if (!current || call.id < current.id) {
      // Of two crossed dials, the one with the lower id stands.
      tell(call, { type: 'welcome' });
      establish(call, 'peripheral');
    }
  }

  function hearOnCall(call: Call, word: CallWord) {
    if (word.type === 'piece') {
      const { bytes, total, message } = word;
      events.emit('progress', { direction: 'in', bytes, total });
      if (message) {
        events.emit('payload', message);
      }
    } else if (word.type === 'drop') {
      end('notFound', word.reason);
    } else if (word.type === 'busy') {
      end('busy');
    } else {
      establish(call, 'central');
    }
  }

  async function transmit(call: Call, message: Uint8Array, isPayload: boolean) {
    const total = message.length;
    const pieces = isPayload ? PAYLOAD_PIECES : 1;
    for (let piece = 1; call === current; piece++) {
      const bytes = Math.round((total * piece) / pieces);
      const isLast = piece === pieces;
      tell(call, { type: 'piece', bytes, total, ...(isLast && { message }) });
      events.emit('progress', { direction: 'out', bytes, total });
      if (isLast) {
        return true;
      }
      const fault = piece === pieces / 2 && faults.payload;
      if (fault === 'drop') {
        hangUp('lost', 'lost');
      }
      await (fault === 'stall'
        ? new Promise<void>(resolve => (call.onEnd = resolve))
        : pace());
    }
    return false;
  }

  return {
    hangUp,

    hear(word: CallWord & { from: string; call: string }) {
      if (word.type === 'dial') {
        hearDial({ id: word.call, handle: word.from });
      } else if (current?.id === word.call) {
        hearOnCall(current, word);
      }
    },

    async connect(handle: string): Promise<ConnectOutcome> {
      if (current) {
        return 'busy';
      }
      const timer = setTimeout(() => end('notFound'), DIAL_MS);
      return new Promise<ConnectOutcome>(answer => {
        current = { id: uuid(), handle, answer };
        tell(current, { type: 'dial' });
      }).finally(() => clearTimeout(timer));
    },

    send(message: Uint8Array) {
      const call = current;
      // A session follows progress only while the payloads cross.
      const isPayload = !!events.events.progress?.length;
      return (queue = queue.then(
        () => !!call?.isConnected && transmit(call, message, isPayload),
      ));
    },
  };
}
