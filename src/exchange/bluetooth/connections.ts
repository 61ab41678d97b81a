import type { Connection, DialOutcome } from '../../ports/PeerLink';
import { createCall, isRinging, type Call } from './call';
import { dial } from './dial';
import type { LinkEvents } from './events';
import { giveVerdict, greetCaller, leaveRinging, type Badge } from './greeting';
import { openConnection, type ReliableConnection } from './reliableConnection';
import type { Central, Pipe } from './pipes';
import type { DiscoveredDevices } from './discoveredDevices';

/** More than a phone's radio can hold, so only a flood meets it. */
const LINE_LIMIT = 16;

interface Wiring {
  central: Central;
  devices: DiscoveredDevices;
  me: Badge;
  random: () => number;
  events: LinkEvents;
  /** Resolves when whoever had the radio before has let go of it. */
  radioFree: Promise<unknown>;
  onEngagedChange: () => void;
}

/** Holds one call at a time, and decides who gets it. */
export function createConnections(wiring: Wiring) {
  const { devices, me, events, onEngagedChange } = wiring;
  const open = new Set<ReliableConnection>();
  let current: Call | undefined;
  let isClosed = false;
  /** Dials queue up: closing an old pipe would cut a new one to that phone. */
  let dials = wiring.radioFree;

  function track(pipe: Pipe): ReliableConnection {
    const connection = openConnection(pipe);
    open.add(connection);
    connection.released.then(() => open.delete(connection));
    return connection;
  }

  function end(outcome: Exclude<DialOutcome, 'connected'> = 'stopped') {
    const call = current;
    if (call) {
      current = undefined;
      call.outcome.resolve(outcome);
      call.life.abort();
      call.attempt?.connection.hangUp();
      call.connection?.hangUp();
      onEngagedChange();
    }
  }

  async function deliverMessages(
    call: Call,
    connection: ReliableConnection,
    role: Connection['role'],
  ) {
    current = call;
    call.connection = connection;
    call.attempt?.connection.hangUp();
    call.outcome.resolve('connected');
    onEngagedChange();
    connection.watchProgress(progress => events.emit('progress', progress));
    events.emit('connected', { role, handle: call.handle });

    let message = await connection.read();
    while (message && call === current) {
      events.emit('payload', message);
      message = await connection.read();
    }
    if (call === current) {
      end();
      events.emit('drop', connection.endReason());
    }
  }

  function judge(caller: Badge) {
    if (!current) {
      return 'welcome';
    }
    if (current.connection) {
      return 'busy';
    }
    const asked = current.attempt?.calleeNonce;
    if (asked === undefined) {
      // Our dial has asked nobody yet, so a call from that phone can replace it.
      return devices.find(current.handle)?.tag === caller.tag
        ? 'welcome'
        : 'busy';
    }
    if (asked !== caller.nonce) {
      return 'busy';
    }
    return caller.nonce < me.nonce ? 'welcome' : 'oursStands';
  }

  async function answer(connection: ReliableConnection) {
    const caller = await greetCaller(connection, me);
    if (caller && !isClosed) {
      const verdict = judge(caller);
      if (verdict === 'welcome') {
        giveVerdict(connection, verdict);
        const call = current ?? createCall(devices.handleOf(caller.tag));
        await deliverMessages(call, connection, 'callee');
      } else if (verdict === 'busy') {
        await giveVerdict(connection, verdict);
      } else {
        await leaveRinging(connection);
      }
    }
    connection.hangUp();
  }

  async function place(call: Call) {
    await dial(call, {
      ...wiring,
      openConnection: track,
      onVerdict: (verdict, connection) =>
        verdict === 'welcome'
          ? deliverMessages(call, connection, 'caller')
          : end('busy'),
    });
    if (isRinging(call)) {
      end('notFound');
    }
  }

  return {
    /** Dialling or connected. */
    isEngaged: () => current !== undefined,

    async connect(handle: string): Promise<DialOutcome> {
      if (current) {
        return current.handle === handle ? current.outcome.promise : 'busy';
      }
      const call = (current = createCall(handle));
      onEngagedChange();
      dials = dials.then(() => place(call));
      return call.outcome.promise;
    },

    admit(pipe: Pipe) {
      if (isClosed || open.size >= LINE_LIMIT) {
        pipe.close();
        return;
      }
      const connection = track(pipe);
      connection.released.then(pipe.close);
      answer(connection);
    },

    send: async (message: Uint8Array) =>
      current?.connection?.send(message) ?? false,

    disconnect: () => end(),

    loseRadio() {
      open.forEach(connection => connection.cut('radioOff'));
      // A connection ends itself, once its last message has been read.
      if (!current?.connection) {
        end();
      }
    },

    /** Resolves when the goodbyes are over and every pipe is closed. */
    close(): Promise<unknown> {
      isClosed = true;
      end();
      open.forEach(connection => connection.hangUp());
      return Promise.all([
        dials,
        ...Array.from(open, connection => connection.released),
      ]);
    },
  };
}
