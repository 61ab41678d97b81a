import { noop } from 'es-toolkit/function';
import type { Rows } from '../lib/rows';
import { runInSlices } from '../lib/task';
import type { Identity } from '../model/owner';
import type { Peer } from '../model/people';
import type { LinkProgress } from '../ports/PeerLink';
import { fail, reasonOf, type Refusal } from './channel/channelError';
import {
  secure,
  type Origin,
  type SecureChannel,
} from './channel/secureChannel';
import type { Wire } from './channel/wire';
import type { SessionEvent } from './encounter';
import {
  readHello,
  writeHello,
  type Greeter,
  type Introduction,
} from './hello';
import { receiveBytes, receiveJson, sendBytes, sendJson } from './messages';
import type { Outcome } from './outcomes';
import type { EncodedPayload } from './pack';
import { unpack, type ProvedPeer, type Received } from './payload';
import { proveKeys } from './proof';
import { startWatchdog } from './watchdog';

/** Long enough for a slow phone to store a full payload. */
const RECEIPT_MS = 20_000;

export type Verdict = 'accept' | Refusal;

/** The phone that an exchange is run for. Its methods fail with a `ChannelError`. */
export interface Party extends Greeter {
  identity: Identity;
  peers: Rows<Peer>;
  /** Why to turn this call away before the hello, if at all. */
  screen(isAutomatic: boolean): Refusal | null;
  decide(peer: Introduction): Promise<Verdict>;
  cursorOf(peer: ProvedPeer): Promise<string | undefined>;
  /** Called only once both have accepted and proved their keys. */
  release(theirCursor?: string): Promise<EncodedPayload>;
  onProgress(progress: LinkProgress): void;
  keep(peer: ProvedPeer, received: Received): Promise<unknown>;
}

/** One exchange, from the handshake to hanging up. It never rejects. */
export async function runExchange(
  wire: Wire,
  origin: Origin,
  me: Party,
  emit: (event: SessionEvent) => void,
): Promise<Outcome> {
  const watchdog = startWatchdog(() => wire.close('timedOut'));

  async function refuse(channel: SecureChannel, reason: Refusal) {
    await sendJson(channel, 'refusal', { reason });
    return fail(reason === 'declined' ? 'cancelled' : reason);
  }

  async function introduce(channel: SecureChannel) {
    const isAutomatic = channel.code === null;
    emit({ type: 'secured', isAutomatic });
    const refusal = me.screen(isAutomatic);
    await (refusal
      ? refuse(channel, refusal)
      : sendJson(channel, 'hello', writeHello(channel, me)));
    const hello = await receiveJson(channel, 'hello');
    return runInSlices(readHello(hello, channel, me, [...me.peers.keys()]));
  }

  async function agree(channel: SecureChannel, peer: Introduction) {
    watchdog.feed();
    emit({ type: 'introduced', peer });
    const theirs = receiveJson(channel, 'accept');
    // A refusal or a drop must not wait for our owner's answer.
    const verdict = await Promise.race([
      theirs.then(() => wire.broken),
      me.decide(peer),
    ]);
    if (verdict !== 'accept') {
      return refuse(channel, verdict);
    }
    emit({ type: 'accepted' });
    const theirKey = me.peers.get(peer.peerId ?? '')?.publicKey;
    await sendJson(channel, 'accept', { hasYourKey: !!theirKey });
    return { theirKey, theyHaveOurs: (await theirs).hasYourKey };
  }

  async function identify(channel: SecureChannel): Promise<ProvedPeer> {
    const claimed = await introduce(channel);
    const keys = await agree(channel, claimed);
    watchdog.feed();
    const proved = await proveKeys(channel, me.identity, keys);
    const { peerId } = proved;
    if (peerId === me.peerId || peerId !== (claimed.peerId ?? peerId)) {
      fail('impostor');
    }
    emit({ type: 'proved', peerId });
    return { ...proved, alias: claimed.alias };
  }

  async function give(channel: SecureChannel, theirCursor?: string) {
    const { bytes, count, remaining } = await me.release(theirCursor);
    emit({ type: 'sending', count, remaining });
    await sendBytes(channel, 'payload', bytes);
    emit({ type: 'sent' });
  }

  async function take(channel: SecureChannel, { peerId }: ProvedPeer) {
    return runInSlices(unpack(await receiveBytes(channel, 'payload'), peerId));
  }

  async function transfer(channel: SecureChannel, peer: ProvedPeer) {
    await sendJson(channel, 'request', { cursor: await me.cursorOf(peer) });
    const { cursor } = await receiveJson(channel, 'request');
    const unsubscribe = wire.onProgress(progress => {
      watchdog.feed();
      me.onProgress(progress);
    });
    const [received] = await Promise.all([
      take(channel, peer),
      give(channel, cursor),
    ]).finally(unsubscribe);
    // Both payloads have crossed, so a drop is harmless. The owner's Cancel still counts.
    return wire.ending() === 'cancelled' ? wire.broken : received;
  }

  async function confirm(channel: SecureChannel) {
    watchdog.feed(RECEIPT_MS);
    await sendJson(channel, 'receipt', {});
    await receiveJson(channel, 'receipt');
    emit({ type: 'confirmed' });
  }

  try {
    const channel = await secure(wire, origin);
    const peer = await identify(channel);
    const received = await transfer(channel, peer);
    emit({ type: 'received' });
    await me.keep(peer, received);
    await confirm(channel).catch(noop);
    return 'done';
  } catch (error) {
    const reason = reasonOf(error);
    // Both phones count the same minute, and the first to finish hangs up.
    return reason === 'closed' && watchdog.isNearTimeout()
      ? 'timedOut'
      : reason;
  } finally {
    watchdog.stop();
    wire.close('closed');
  }
}
