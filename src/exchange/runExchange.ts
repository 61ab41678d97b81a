import { utf8fromString } from '@exodus/bytes/utf8.js';
import { noop } from 'es-toolkit/function';
import { ChannelError, reasonOf } from './channel/channelError';
import { secure, type SecureChannel } from './channel/secureChannel';
import type { Wire } from './channel/wire';
import type { Identity } from '../model/owner';
import { runInSlices } from '../lib/task';
import type { Connection, LinkProgress } from '../ports/PeerLink';
import { hear, say } from './messages';
import type { Outcome } from './outcomes';
import type { EncodedPayload } from './pack';
import { readAlias, unpack, type Received, type Sender } from './payload';
import { startWatchdog } from './watchdog';

/** Long enough for a slow phone to store a full payload. */
const RECEIPT_MS = 20_000;

export interface Introduction extends Sender {
  code: string;
}

/** The phone that a conversation speaks for. */
export interface Speaker extends Sender {
  identity: Identity;
  /** Resolves if the owner accepts. To decline, close the wire. */
  ask(peer: Introduction): Promise<void>;
  /** Called only once both owners have accepted. */
  release(): Promise<EncodedPayload>;
  onProgress(progress: LinkProgress): void;
  onSent(count: number): void;
  /** False if the ratings could not be stored. */
  keep(peer: Sender, received: Received): Promise<boolean>;
  /** The other phone has stored ours. */
  onReceipt(): Promise<unknown>;
}

/** One exchange, from the handshake to hanging up. It never rejects. */
export async function runExchange(
  wire: Wire,
  role: Connection['role'],
  me: Speaker,
): Promise<Outcome> {
  const watchdog = startWatchdog(() => wire.close('timedOut'));
  // There is no message for "no": a phone declines by hanging up.
  let meaningOfHangUp: Outcome = 'closed';

  async function introduce(channel: SecureChannel): Promise<Introduction> {
    const { peerId, code } = channel;
    await say(channel, 'hello', utf8fromString(me.alias));
    const alias = readAlias(await hear(channel, 'hello'));
    if (peerId === me.peerId) {
      throw new ChannelError('garbled');
    }
    return { peerId, alias, code };
  }

  async function agree(channel: SecureChannel, peer: Introduction) {
    watchdog.feed();
    meaningOfHangUp = 'declined';
    await Promise.all([
      Promise.race([me.ask(peer), wire.broken]).then(() =>
        say(channel, 'accept'),
      ),
      hear(channel, 'accept'),
    ]);
    meaningOfHangUp = 'closed';
  }

  async function give(channel: SecureChannel) {
    const { bytes, count } = await me.release();
    await say(channel, 'payload', bytes);
    me.onSent(count);
  }

  async function take(channel: SecureChannel) {
    return runInSlices(unpack(await hear(channel, 'payload'), channel.peerId));
  }

  async function transfer(channel: SecureChannel) {
    watchdog.feed();
    const unsubscribe = wire.onProgress(progress => {
      watchdog.feed();
      me.onProgress(progress);
    });
    const [ratings] = await Promise.all([take(channel), give(channel)]).finally(
      unsubscribe,
    );
    // A drop no longer matters, but the owner's word does.
    return wire.ending() === 'cancelled' ? wire.broken : ratings;
  }

  async function confirm(channel: SecureChannel) {
    watchdog.feed(RECEIPT_MS);
    await say(channel, 'receipt').catch(noop);
    await hear(channel, 'receipt').then(me.onReceipt, noop);
  }

  try {
    const channel = await secure(wire, role, me.identity);
    const peer = await introduce(channel);
    await agree(channel, peer);
    if (!(await me.keep(peer, await transfer(channel)))) {
      return 'notSaved';
    }
    await confirm(channel);
    return 'done';
  } catch (error) {
    if (reasonOf(error) !== 'closed') {
      return reasonOf(error);
    }
    // Both phones count the same minute, and the first to finish hangs up.
    return watchdog.isNearTimeout() ? 'timedOut' : meaningOfHangUp;
  } finally {
    watchdog.stop();
    wire.close('closed');
  }
}
