import { clamp } from 'es-toolkit/math';
import type { DropReason, LinkProgress } from '../../ports/PeerLink';
import { deferred } from '../../lib/deferred';
import {
  decodeFrame,
  encodeFrame,
  FRAME_OVERHEAD,
  GarbledError,
  LARGEST_FRAME_LIMIT,
  NO_BYTES,
  SMALLEST_FRAME_LIMIT,
  type Frame,
} from './frames';
import { createInbox } from './inbox';
import { createOutbox } from './outbox';
import type { Pipe } from './pipes';
import { createReceiveWindow } from './receiveWindow';
import { createSendWindow } from './sendWindow';

// Time is counted in ticks, so a blocked thread is not taken for a silent peer.
const TICK_MS = 250;
const KEEP_ALIVE_MS = 1000;
const SILENCE_MS = 10_000;
const LINGER_MS = 3000;
const FRAMES_PER_ACK = 12;

const ABORT: Frame = { kind: 'abort', number: 0, body: NO_BYTES };

/** Whole messages, in order and once each, over a pipe that promises neither. */
export interface ReliableConnection {
  send(message: Uint8Array): Promise<boolean>;
  /** The next message, or null once there will be no more. */
  read(): Promise<Uint8Array | null>;
  /** Why `read` gave null. */
  endReason(): DropReason;
  /** Leaves out the messages that are already queued. */
  watchProgress(listener: (progress: LinkProgress) => void): void;
  /** The pipe's own limit, to state to the other end. */
  frameLimit: number;
  /** Frames stay at the smallest size until the other end states its limit. */
  widen(theirFrameLimit: number): void;
  /** Says goodbye, and gives what has gone out a moment to arrive. */
  hangUp(): void;
  /** Ends at once, without a word. */
  cut(reason: DropReason): void;
  /** Resolves when the connection has no more use for its pipe. */
  released: Promise<void>;
}

export function openConnection(pipe: Pipe): ReliableConnection {
  let ending: DropReason | undefined;
  /** The only frame left to write, once the other end is no longer listened to. */
  let lastWord: Frame | undefined;
  let goodbyeDue = false;
  let ackDue = false;
  let isReleased = false;
  let isWriting = false;
  let frameLimit = SMALLEST_FRAME_LIMIT;
  let onProgress: ((progress: LinkProgress) => void) | undefined;
  const msSince = { heard: 0, wrote: 0, ended: 0 };
  const released = deferred<void>();

  const report =
    (direction: LinkProgress['direction']) => (bytes: number, total: number) =>
      ending || onProgress?.({ direction, bytes, total });
  const inbox = createInbox(report('in'));
  const outbox = createOutbox();
  const sent = createSendWindow();
  const received = createReceiveWindow(frame => {
    if (frame.kind === 'goodbye') {
      end('hungUp');
      lastWord = received.takeAck();
    } else if (!ending) {
      inbox.add(frame);
    }
  });
  const ticker = setInterval(tick, TICK_MS);

  function end(reason: DropReason) {
    ending ??= reason;
    outbox.abandon();
    inbox.end();
  }

  function cut(reason: DropReason = 'lost') {
    end(reason);
    isReleased = true;
    clearInterval(ticker);
    released.resolve();
  }

  function hear(bytes: Uint8Array) {
    if (isReleased || lastWord) {
      return;
    }
    msSince.heard = 0;
    try {
      const frame = decodeFrame(bytes);
      if (frame.kind === 'abort') {
        cut();
      } else if (frame.kind === 'ack') {
        sent.acknowledge(frame);
      } else {
        received.accept(frame);
      }
    } catch (error) {
      if (!(error instanceof GarbledError)) {
        throw error;
      }
      end('garbled');
      lastWord = ABORT;
    }
    flush();
  }

  function tick() {
    msSince.heard += TICK_MS;
    msSince.wrote += isWriting ? 0 : TICK_MS;
    msSince.ended += ending ? TICK_MS : 0;
    if (msSince.heard >= SILENCE_MS || msSince.ended >= LINGER_MS) {
      cut();
      return;
    }
    const isQuiet = msSince.wrote >= KEEP_ALIVE_MS;
    ackDue ||= isQuiet || received.unacknowledged() > 0;
    sent.age(TICK_MS);
    flush();
  }

  /** The most urgent frame, and what follows from having written it. */
  function nextWrite(): { frame: Frame; onSent?: () => void } | undefined {
    if (lastWord) {
      return { frame: lastWord, onSent: cut };
    }
    if (ackDue || received.unacknowledged() >= FRAMES_PER_ACK) {
      ackDue = false;
      return { frame: received.takeAck() };
    }
    const lost = sent.takeLost();
    if (lost || !sent.hasRoom()) {
      return lost && { frame: lost };
    }
    if (goodbyeDue) {
      goodbyeDue = false;
      return { frame: sent.add('goodbye', NO_BYTES) };
    }
    const piece = outbox.takePiece(frameLimit - FRAME_OVERHEAD);
    return (
      piece && { frame: sent.add(piece.kind, piece.body), onSent: piece.onSent }
    );
  }

  function flush() {
    if (isWriting || isReleased) {
      return;
    }
    const next = nextWrite();
    if (next) {
      isWriting = true;
      pipe.write(encodeFrame(next.frame)).then(
        () => {
          next.onSent?.();
          isWriting = false;
          msSince.wrote = 0;
          flush();
        },
        () => cut(),
      );
    } else if (ending && sent.isEmpty()) {
      cut();
    }
  }

  pipe.listen(hear, () => cut());

  return {
    async send(message) {
      if (ending) {
        return false;
      }
      const outcome = outbox.add(message, onProgress && report('out'));
      flush();
      return outcome;
    },
    read: inbox.read,
    endReason: () => ending ?? 'lost',
    watchProgress(listener) {
      onProgress = listener;
    },
    frameLimit: pipe.frameLimit,
    widen(theirFrameLimit) {
      const shared = Math.min(pipe.frameLimit, theirFrameLimit);
      frameLimit = clamp(shared, SMALLEST_FRAME_LIMIT, LARGEST_FRAME_LIMIT);
    },
    hangUp() {
      goodbyeDue ||= !ending;
      end('hungUp');
      flush();
    },
    cut,
    released: released.promise,
  };
}
