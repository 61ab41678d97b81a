import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { isConnecting, type ActivePeer } from './activePeer';
import type { DiscoveredDevices } from './discoveredDevices';
import type { LinkEvents } from './events';
import { handshakeAsCentral, type Answer, type Hello } from './handshake';
import type { Central, Pipe, RadioError } from './pipes';
import type { ReliableConnection } from './reliableConnection';

/** Android fails some attempts for no lasting reason, with status 133. */
const ATTEMPTS = 3;
/** It fails more of them straight after a scan. */
const AFTER_SCAN_MS = 500;
/** Random, so that two phones whose attempts broke each other fall out of step. */
const BACK_OFF_MS = 1000;

interface Initiator {
  central: Central;
  devices: DiscoveredDevices;
  hello: Hello;
  random: () => number;
  events: LinkEvents;
  openConnection: (pipe: Pipe) => ReliableConnection;
  onAnswer: (answer: Answer, connection: ReliableConnection) => void;
}

/**
 * Tries to connect until the peer answers, connects to us or is given up on.
 * Resolves only once every pipe that it opened is closed.
 */
export async function initiate(peer: ActivePeer, initiator: Initiator) {
  const { central, devices, random, events } = initiator;
  const { signal } = peer.lifetime;

  for (let tried = 0; tried < ATTEMPTS && isConnecting(peer); tried++) {
    const pause = AFTER_SCAN_MS + tried * random() * BACK_OFF_MS;
    await delay(pause, { signal }).catch(noop);
    const address = devices.find(peer.handle)?.address;
    if (!address || !isConnecting(peer)) {
      return;
    }
    await central.connect(address, signal).then(
      pipe => attemptOver(pipe, peer, initiator),
      (error: RadioError) =>
        signal.aborted || events.emit('report', error.toReport()),
    );
  }
}

async function attemptOver(pipe: Pipe, peer: ActivePeer, initiator: Initiator) {
  const connection = initiator.openConnection(pipe);
  if (isConnecting(peer)) {
    peer.attempt = { connection };
    const answer = await handshakeAsCentral(
      connection,
      initiator.hello,
      ({ nonce }) => {
        peer.attempt = { connection, peerNonce: nonce };
        return isConnecting(peer);
      },
    );
    peer.attempt = undefined;
    if (answer && isConnecting(peer)) {
      initiator.onAnswer(answer, connection);
    }
  }
  if (connection !== peer.connection) {
    connection.close();
  }
  await connection.released;
  // Two pipes to one phone may share a radio link, so the spare is kept to the end.
  await peer.connection?.released;
  pipe.close();
}
