import { noop } from 'es-toolkit/function';
import { reasonOf } from '../exchange/channel/channelError';
import { openWire } from '../exchange/channel/wire';
import { runExchange, type Speaker } from '../exchange/runExchange';
import type { Encounter } from '../exchange/encounters';
import type { Outcome } from '../exchange/outcomes';
import { createPacker } from '../exchange/pack';
import { deferred } from '../lib/deferred';
import type { Connection, NearbyPhone } from '../ports/PeerLink';
import type { Core } from './core';
import { openRecord } from './exchangeRecord';

interface Watcher {
  onChange(encounter: Encounter): void;
  /** The owner accepted, so this is the moment to find out where they are. */
  onAccepted(record: { id: string; locate(): Promise<void> }): void;
}

/** Runs one exchange for this phone's owner, from the dial to the stored session. */
export function beginEncounter(
  core: Core,
  phone: NearbyPhone,
  watcher: Watcher,
) {
  const { ports, data } = core;
  const { identity, profile } = data.get();
  const sender = { peerId: profile.peerId, alias: profile.alias };
  // Behind the queued changes, since one of them may make a rating private.
  const library = () =>
    core.movies
      .loadCatalogue()
      .then(() => data.change(() => ({})))
      .then(data.get);
  const currentPayload = createPacker(library, sender, ports.clock);
  const record = openRecord(core);
  const wire = openWire(ports.link);
  const connected = deferred<Connection['role']>();
  let encounter: Encounter = {
    ...phone,
    sessionId: record.id,
    stage: 'connecting',
    peer: null,
    progress: { in: 0, out: 0 },
    outcome: null,
  };
  let accept: () => void = noop;

  const show = (change: Partial<Encounter>) =>
    watcher.onChange((encounter = { ...encounter, ...change }));

  const me: Speaker = {
    ...sender,
    identity,
    async ask(peer) {
      const accepted = new Promise<void>(resolve => (accept = resolve));
      record.learn({ peerId: peer.peerId });
      show({ stage: 'asking', peer });
      // Packing takes about as long as comparing the codes.
      currentPayload().catch(noop);
      await accepted;
      show({ stage: 'waiting' });
      watcher.onAccepted(record);
    },
    release() {
      show({ stage: 'transferring' });
      return currentPayload();
    },
    onProgress({ direction, bytes, total }) {
      // In whole percents, so that a thousand frames redraw a hundred times.
      const done = Math.floor((100 * bytes) / total) / 100;
      if (done > encounter.progress[direction]) {
        show({ progress: { ...encounter.progress, [direction]: done } });
      }
    },
    onSent: sentCount => record.learn({ sentCount }),
    keep(peer, ratings) {
      show({ stage: 'saving', progress: { in: 1, out: 1 } });
      return record.keep(peer, ratings);
    },
    onReceipt: () => record.learn({ deliveryConfirmed: true }),
  };

  async function conclude(outcome: Outcome) {
    accept = noop;
    await record.close(outcome);
    show({ outcome });
  }

  Promise.race([connected.promise, wire.broken])
    .then(role => runExchange(wire, role, me), reasonOf)
    .then(conclude);
  show({});

  return {
    connect: connected.resolve,
    accept: () => accept(),
    close: wire.close,
    hasHungUp: () => wire.ending() !== undefined,
  };
}
