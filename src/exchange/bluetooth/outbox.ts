import { concatBytes } from '@noble/hashes/utils.js';
import { LENGTH_BYTES, uint32Bytes } from './frames';

interface Outgoing {
  /** The message behind its length. */
  bytes: Uint8Array;
  taken: number;
  onProgress?: (bytes: number, total: number) => void;
  resolve: (sent: boolean) => void;
}

/** Queues messages, and cuts them into the bodies of frames. */
export function createOutbox() {
  const queue: Outgoing[] = [];

  return {
    add(
      message: Uint8Array,
      onProgress: Outgoing['onProgress'],
    ): Promise<boolean> {
      const bytes = concatBytes(uint32Bytes(message.length), message);
      return new Promise(resolve =>
        queue.push({ bytes, taken: 0, onProgress, resolve }),
      );
    },

    /** Call the piece's `onSent` before taking another. */
    takePiece(size: number) {
      const message = queue[0];
      if (!message) {
        return undefined;
      }
      const { bytes, taken, onProgress } = message;
      message.taken = Math.min(taken + size, bytes.length);
      return {
        kind: taken === 0 ? ('first' as const) : ('more' as const),
        body: bytes.subarray(taken, message.taken),
        onSent() {
          if (message.taken === bytes.length) {
            queue.shift();
            message.resolve(true);
          }
          onProgress?.(
            message.taken - LENGTH_BYTES,
            bytes.length - LENGTH_BYTES,
          );
        },
      };
    },

    abandon() {
      queue.splice(0).forEach(({ resolve }) => resolve(false));
    },
  };
}
