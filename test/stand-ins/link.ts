import { createNanoEvents } from 'nanoevents';
import { v4 as uuid } from 'uuid';
import type { LinkEvents } from '../../src/exchange/bluetooth/events';
import type {
  NearbyPhone,
  PeerLink,
  RadioState,
} from '../../src/ports/PeerLink';
import { createCalls, type Faults } from './linkCalls';
import { memoryEther, type Ether, type Signal, type Word } from './linkEther';

export type StandInRadio = ReturnType<typeof standInRadio>;

/** A radio without frames. It is in range of every other on the same ether. */
export function standInRadio(ether: Ether) {
  const events: LinkEvents = createNanoEvents();
  const faults: Faults = { payload: null };
  const calls = createCalls(say, ether.pace, events, faults);
  const nearby = new Map<string, NearbyPhone>();
  let state: RadioState = 'on';
  /** Lasts from a start to the next stop. */
  let spell:
    | { handle: string; label?: string; onNearby?(all: NearbyPhone[]): void }
    | undefined;

  const isPowered = () => ['on', 'unseen', 'locationOff'].includes(state);
  const report = () =>
    spell?.onNearby?.(state === 'locationOff' ? [] : [...nearby.values()]);

  function say(word: Word) {
    if (spell) {
      ether.post({ ...word, from: spell.handle });
    }
  }

  function advertise() {
    const label = isPowered() && state !== 'unseen' && spell?.label;
    say(label ? { type: 'here', label } : { type: 'gone' });
  }

  function hear(signal: Signal) {
    if (signal.type === 'anyone') {
      advertise();
    } else if (signal.type === 'here') {
      nearby.set(signal.from, { handle: signal.from, label: signal.label });
      report();
    } else if (signal.type === 'gone') {
      nearby.delete(signal.from);
      report();
    } else if ('to' in signal && signal.to === spell?.handle) {
      calls.hear(signal);
    }
  }

  function refresh() {
    advertise();
    if (isPowered()) {
      say({ type: 'anyone' });
    } else {
      calls.hangUp('lost', 'radioOff');
      nearby.clear();
    }
    report();
    if (spell) {
      events.emit('radio', state);
    }
  }

  function start(part: Partial<NonNullable<typeof spell>>) {
    spell = { handle: uuid(), ...spell, ...part };
    Promise.resolve().then(refresh);
  }

  ether.listen(
    signal =>
      spell && isPowered() && signal.from !== spell.handle && hear(signal),
  );

  const link: PeerLink = {
    startAdvertising: label => start({ label }),
    startDiscovery: onNearby => start({ onNearby }),
    connect: async handle =>
      spell && isPowered() ? calls.connect(handle) : 'stopped',
    send: calls.send,
    disconnect: () => calls.hangUp('closed'),
    stop() {
      link.disconnect();
      say({ type: 'gone' });
      spell = undefined;
      nearby.clear();
    },
    lastConnection: () => null,
    onRadio: listener => events.on('radio', listener),
    onConnected: listener => events.on('connected', listener),
    onPayload: listener => events.on('payload', listener),
    onProgress: listener => events.on('progress', listener),
    onDrop: listener => events.on('drop', listener),
    onReport: listener => events.on('report', listener),
  };

  return {
    link,
    faults,
    isInUse: () => spell !== undefined,
    setState(next: RadioState) {
      state = next;
      refresh();
    },
  };
}

/** A link with nobody in range. */
export const loneLink = () => standInRadio(memoryEther()).link;
