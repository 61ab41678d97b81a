import type { Foreground } from '../../ports/device';
import type { Connection, ConnectOutcome } from '../../ports/PeerLink';
import { createActivePeer, isConnecting, type ActivePeer } from './activePeer';
import type { DiscoveredDevices } from './discoveredDevices';
import type { LinkEvents } from './events';
import {
  handshakeAsPeripheral,
  sendAnswer,
  withholdAnswer,
  type Hello,
} from './handshake';
import { initiate } from './initiator';
import type { Central, Pipe } from './pipes';
import { openConnection, type ReliableConnection } from './reliableConnection';
import { connectionReport } from './reports';

/** More than a phone's radio can hold, so only a flood meets it. */
const MAX_CONNECTIONS = 16;

type Role = Connection['role'];
type Failure = Exclude<ConnectOutcome, 'connected'>;

interface Dependencies {
  central: Central;
  foreground: Pick<Foreground, 'onLeave'>;
  devices: DiscoveredDevices;
  hello: Hello;
  random: () => number;
  events: LinkEvents;
  /** Resolves when the connections from before the last stop have closed. */
  radioFree: Promise<unknown>;
  onBusyChange: () => void;
}

/** Keeps one active peer at a time, and decides which phone that is. */
export function createConnections(dependencies: Dependencies) {
  const { foreground, devices, hello, events, onBusyChange } = dependencies;
  const open = new Set<ReliableConnection>();
  const accepted = new WeakSet<ReliableConnection>();
  let active: ActivePeer | undefined;
  let isClosed = false;
  /** Attempts queue up: closing an old pipe would cut a new one to that phone. */
  let attempts = dependencies.radioFree;

  function track(pipe: Pipe, role: Role): ReliableConnection {
    const connection = openConnection(pipe);
    // Android pauses timers outside the app, so no wait would ever run out.
    const stopWatching = foreground.onLeave(connection.closeWithoutLinger);
    open.add(connection);
    connection.released.then(() => {
      stopWatching();
      open.delete(connection);
      const report = connectionReport(
        connection,
        role,
        accepted.has(connection),
      );
      if (report) {
        events.emit('report', report);
      }
    });
    return connection;
  }

  function giveUp(peer: ActivePeer, outcome: Failure) {
    active = undefined;
    peer.outcome.resolve(outcome);
    peer.lifetime.abort();
    peer.attempt?.connection.close();
    peer.connection?.close();
  }

  function end(outcome: Failure = 'stopped') {
    if (active) {
      giveUp(active, outcome);
      onBusyChange();
    }
  }

  async function deliverMessages(
    peer: ActivePeer,
    connection: ReliableConnection,
    role: Role,
  ) {
    active = peer;
    accepted.add(connection);
    peer.connection = connection;
    peer.attempt?.connection.close();
    peer.outcome.resolve('connected');
    onBusyChange();
    connection.watchProgress(progress => events.emit('progress', progress));
    events.emit('connected', { role, handle: peer.handle });

    let message = await connection.read();
    while (message && peer === active) {
      events.emit('payload', message);
      message = await connection.read();
    }
    if (peer === active) {
      end();
      events.emit('drop', connection.endReason());
    }
  }

  function chooseAnswer(theirs: Hello) {
    if (!active) {
      return 'accepted';
    }
    if (active.connection) {
      return 'busy';
    }
    const awaited = active.attempt?.peerNonce;
    if (awaited === undefined) {
      // We have sent no hello yet, and a call that is here beats one that may fail.
      return 'accepted';
    }
    if (awaited !== theirs.nonce) {
      return 'busy';
    }
    return theirs.nonce < hello.nonce ? 'accepted' : 'none';
  }

  async function respond(connection: ReliableConnection) {
    const theirs = await handshakeAsPeripheral(connection, hello);
    if (theirs && !isClosed) {
      const answer = chooseAnswer(theirs);
      if (answer === 'accepted') {
        sendAnswer(connection, answer);
        if (active && devices.find(active.handle)?.tag !== theirs.tag) {
          giveUp(active, 'busy');
        }
        const peer = active ?? createActivePeer(devices.handleOf(theirs.tag));
        await deliverMessages(peer, connection, 'peripheral');
      } else if (answer === 'busy') {
        await sendAnswer(connection, answer);
      } else {
        await withholdAnswer(connection);
      }
    }
    connection.close();
  }

  async function connectTo(peer: ActivePeer) {
    await initiate(peer, {
      ...dependencies,
      openConnection: pipe => track(pipe, 'central'),
      onAnswer: (answer, connection) =>
        answer === 'accepted'
          ? deliverMessages(peer, connection, 'central')
          : end('busy'),
    });
    if (isConnecting(peer)) {
      end('notFound');
    }
  }

  return {
    /** Connecting or connected. */
    isBusy: () => active !== undefined,

    async connect(handle: string): Promise<ConnectOutcome> {
      if (active) {
        return active.handle === handle ? active.outcome.promise : 'busy';
      }
      const peer = (active = createActivePeer(handle));
      onBusyChange();
      attempts = attempts.then(() => connectTo(peer));
      return peer.outcome.promise;
    },

    admit(pipe: Pipe) {
      if (isClosed || open.size >= MAX_CONNECTIONS) {
        pipe.close();
        return;
      }
      const connection = track(pipe, 'peripheral');
      connection.released.then(pipe.close);
      respond(connection);
    },

    send: async (message: Uint8Array) =>
      active?.connection?.send(message) ?? false,

    disconnect: () => end(),

    loseRadio() {
      open.forEach(connection => connection.terminate('radioOff'));
      // A connection ends itself, once its last message has been read.
      if (!active?.connection) {
        end();
      }
    },

    /** Resolves when the goodbyes are over and every pipe is closed. */
    close(): Promise<unknown> {
      isClosed = true;
      end();
      open.forEach(connection => connection.close());
      return Promise.all([
        attempts,
        ...Array.from(open, connection => connection.released),
      ]);
    },
  };
}
