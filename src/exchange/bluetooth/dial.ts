import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { isRinging, type Call } from './call';
import { greetCallee, type Badge, type Verdict } from './greeting';
import type { ReliableConnection } from './reliableConnection';
import type { Central, Pipe } from './pipes';
import type { DiscoveredDevices } from './discoveredDevices';

/** Android fails some dials for no lasting reason, with status 133. */
const ATTEMPTS = 3;
/** It fails more of them straight after a scan. */
const SETTLE_MS = 500;
/** Random, so that two phones whose dials broke each other fall out of step. */
const BACK_OFF_MS = 1000;

interface Dialling {
  central: Central;
  devices: DiscoveredDevices;
  me: Badge;
  random: () => number;
  openConnection: (pipe: Pipe) => ReliableConnection;
  onVerdict: (verdict: Verdict, connection: ReliableConnection) => void;
}

/**
 * Rings until the call is settled, by this dial or otherwise, or the attempts
 * run out. Resolves only once every pipe that it opened is closed.
 */
export async function dial(call: Call, dialling: Dialling): Promise<void> {
  const { central, devices, random } = dialling;
  const { signal } = call.life;

  for (let tried = 0; tried < ATTEMPTS && isRinging(call); tried++) {
    const pause = SETTLE_MS + tried * random() * BACK_OFF_MS;
    await delay(pause, { signal }).catch(noop);
    const address = devices.find(call.handle)?.address;
    if (!address || !isRinging(call)) {
      return;
    }
    await central
      .dial(address, signal)
      .then(pipe => ring(call, pipe, dialling), noop);
  }
}

async function ring(call: Call, pipe: Pipe, dialling: Dialling) {
  const connection = dialling.openConnection(pipe);
  if (isRinging(call)) {
    call.attempt = { connection };
    const verdict = await greetCallee(connection, dialling.me, callee => {
      call.attempt = { connection, calleeNonce: callee.nonce };
      return isRinging(call);
    });
    call.attempt = undefined;
    if (verdict && isRinging(call)) {
      dialling.onVerdict(verdict, connection);
    }
  }
  if (connection !== call.connection) {
    connection.hangUp();
  }
  await connection.released;
  // Crossed pipes may share one radio link, so the spare is kept to the end.
  await call.connection?.released;
  pipe.close();
}
