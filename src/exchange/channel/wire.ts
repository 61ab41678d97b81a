import { noop } from 'es-toolkit/function';
import { MAX_MESSAGE_BYTES, type PeerLink } from '../../ports/PeerLink';
import { ChannelError, type FailureReason } from './channelError';

/** An honest phone waits for an answer before it is this far ahead. */
const MAX_UNREAD = 4;

export type Wire = ReturnType<typeof openWire>;

/** One connection of a link, as messages to await. Open it before the first arrives. */
export function openWire(link: PeerLink) {
  const unread: Uint8Array[] = [];
  let ending: FailureReason | undefined;
  let wakeReader: () => void = noop;
  let rejectBroken: (error: ChannelError) => void = noop;
  const broken = new Promise<never>((_, reject) => (rejectBroken = reject));
  broken.catch(noop);

  const subscriptions = [link.onPayload(hear), link.onDrop(end)];

  function hear(message: Uint8Array) {
    if (message.length > MAX_MESSAGE_BYTES || unread.length >= MAX_UNREAD) {
      close('garbled');
    } else {
      unread.push(message);
      wakeReader();
    }
  }

  function end(reason: FailureReason) {
    ending = reason;
    subscriptions.forEach(unsubscribe => unsubscribe());
    rejectBroken(new ChannelError(reason));
  }

  function close(reason: FailureReason) {
    unread.length = 0;
    // After a drop, the link may already belong to the next peer.
    if (!ending) {
      end(reason);
      link.disconnect();
    }
  }

  return {
    /** Rejects once the connection has ended, at either end. */
    broken,
    ending: () => ending,
    /** Disconnects. Whoever is waiting on the wire fails for this reason. */
    close,
    onProgress: link.onProgress,

    async send(message: Uint8Array) {
      if (ending || !(await link.send(message))) {
        await broken;
      }
    },

    /** What arrived before a drop can still be read. */
    async receive(): Promise<Uint8Array> {
      if (unread.length === 0) {
        await Promise.race([
          new Promise<void>(resolve => (wakeReader = resolve)),
          broken,
        ]);
      }
      return unread.shift() ?? broken;
    },
  };
}
