import { MAX_MESSAGE_BYTES } from '../../ports/PeerLink';
import { GarbledError, LENGTH_BYTES, readUint32, type Frame } from './frames';

/** Joins frames that are already in order into messages, for one reader. */
export function createInbox(
  onProgress: (bytes: number, total: number) => void,
) {
  const unread: Uint8Array[] = [];
  let partial: { bytes: Uint8Array; filled: number } | undefined;
  let ended = false;
  let wakeReader: (() => void) | undefined;

  function begin(length: number) {
    if (partial) {
      throw new GarbledError('A message is shorter than it said');
    }
    if (length > MAX_MESSAGE_BYTES) {
      throw new GarbledError('A message is over the limit');
    }
    partial = { bytes: new Uint8Array(length), filled: 0 };
  }

  function append(piece: Uint8Array) {
    if (!partial || partial.filled + piece.length > partial.bytes.length) {
      throw new GarbledError('A message is longer than it said');
    }
    partial.bytes.set(piece, partial.filled);
    partial.filled += piece.length;
    const { bytes, filled } = partial;
    if (filled === bytes.length) {
      partial = undefined;
      unread.push(bytes);
      wakeReader?.();
    }
    onProgress(filled, bytes.length);
  }

  return {
    add({ kind, body }: Frame) {
      if (kind === 'first') {
        begin(readUint32(body));
        append(body.subarray(LENGTH_BYTES));
      } else {
        append(body);
      }
    },

    /** Null once it has ended and every whole message has been read. */
    async read(): Promise<Uint8Array | null> {
      if (unread.length === 0 && !ended) {
        await new Promise<void>(resolve => (wakeReader = resolve));
      }
      return unread.shift() ?? null;
    },

    end() {
      ended = true;
      wakeReader?.();
    },
  };
}
