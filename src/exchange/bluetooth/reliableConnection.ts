import { clamp } from 'es-toolkit/math';
import type { DropReason, LinkProgress } from '../../ports/PeerLink';
import { deferred } from '../../lib/deferred';
import {
  decodeFrame,
  FRAME_OVERHEAD,
  GarbledError,
  LARGEST_FRAME_LIMIT,
  NO_BYTES,
  SMALLEST_FRAME_LIMIT,
  type Frame,
} from './frames';
import { createFrameWriter } from './frameWriter';
import { createInbox } from './inbox';
import { createOutbox } from './outbox';
import type { Pipe } from './pipes';
import { createReceiveWindow } from './receiveWindow';
import { createSendWindow } from './sendWindow';
import { createSpeedMeter, newStats, type Stats } from './stats';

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
  stats: Readonly<Stats>;
  /** Frames stay at the smallest size until the other end states its limit. */
  setPeerFrameLimit(limit: number): void;
  /** Sends goodbye, and lingers to repeat what has not been acknowledged. */
  close(errorCode?: string): void;
  /** Sends goodbye, and waits for neither an acknowledgement nor a timer. */
  closeWithoutLinger(): void;
  /** Ends at once, and sends nothing. */
  terminate(reason: DropReason): void;
  /** Resolves when the connection has no more use for its pipe. */
  released: Promise<void>;
}

export function openConnection(pipe: Pipe): ReliableConnection {
  let ending: DropReason | undefined;
  /** The only frame left to write, once the other end is no longer listened to. */
  let finalFrame: Frame | undefined;
  let goodbyeDue = false;
  let ackDue = false;
  let mayLinger = true;
  let isReleased = false;
  let onProgress: ((progress: LinkProgress) => void) | undefined;
  const msSince = { received: 0, wrote: 0, ended: 0 };
  const released = deferred<void>();
  const stats = newStats(pipe.frameLimit);
  const measureSpeed = createSpeedMeter(stats);

  const report =
    (direction: LinkProgress['direction']) => (bytes: number, total: number) =>
      ending || onProgress?.({ direction, bytes, total });
  const inbox = createInbox(report('in'));
  const outbox = createOutbox();
  const writer = createFrameWriter(pipe, stats);
  const sent = createSendWindow();
  const received = createReceiveWindow(frame => {
    if (frame.kind === 'goodbye') {
      end('closed');
      finalFrame = received.takeAck();
    } else if (!ending) {
      inbox.add(frame);
    }
  });
  const ticker = setInterval(tick, TICK_MS);

  function end(reason: DropReason, errorCode?: string) {
    ending ??= reason;
    stats.errorCode = errorCode ?? stats.errorCode;
    outbox.abandon();
    inbox.end();
  }

  function close(errorCode?: string) {
    goodbyeDue ||= !ending;
    end('closed', errorCode);
    flush();
  }

  function terminate(reason: DropReason = 'lost', errorCode?: string) {
    end(reason, errorCode);
    isReleased = true;
    clearInterval(ticker);
    released.resolve();
  }

  function receive(bytes: Uint8Array) {
    if (isReleased || finalFrame) {
      return;
    }
    msSince.received = 0;
    try {
      const frame = decodeFrame(bytes);
      if (frame.kind === 'abort') {
        terminate();
      } else if (frame.kind === 'ack') {
        sent.acknowledge(frame);
      } else {
        received.accept(frame);
      }
    } catch (error) {
      if (!(error instanceof GarbledError)) {
        throw error;
      }
      end('garbled', error.message);
      finalFrame = ABORT;
    }
    flush();
  }

  function tick() {
    msSince.received += TICK_MS;
    msSince.wrote += writer.isBusy() ? 0 : TICK_MS;
    msSince.ended += ending ? TICK_MS : 0;
    if (msSince.received >= SILENCE_MS || msSince.ended >= LINGER_MS) {
      stats.errorCode ??= ending ? null : 'timeout';
      terminate();
      return;
    }
    const isQuiet = msSince.wrote >= KEEP_ALIVE_MS;
    ackDue ||= isQuiet || received.unacknowledged() > 0;
    sent.age(TICK_MS);
    writer.age(TICK_MS);
    flush();
  }

  /** The most urgent frame, and what follows from having written it. */
  function nextWrite(): { frame: Frame; onSent?: () => void } | undefined {
    if (finalFrame) {
      return { frame: finalFrame, onSent: terminate };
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
    const piece = outbox.takePiece(stats.frameSize - FRAME_OVERHEAD);
    return (
      piece && { frame: sent.add(piece.kind, piece.body), onSent: piece.onSent }
    );
  }

  function flush() {
    if (writer.isBusy() || isReleased) {
      return;
    }
    const next = nextWrite();
    if (next) {
      writer.write(next.frame, () => {
        next.onSent?.();
        msSince.wrote = 0;
        flush();
      });
    } else if (ending && (sent.isEmpty() || !mayLinger)) {
      terminate();
    }
  }

  pipe.listen(receive, errorCode => terminate('lost', errorCode));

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
      onProgress = progress => {
        measureSpeed(progress);
        listener(progress);
      };
    },
    stats,
    setPeerFrameLimit(limit) {
      const shared = Math.min(pipe.frameLimit, limit);
      stats.frameSize = clamp(
        shared,
        SMALLEST_FRAME_LIMIT,
        LARGEST_FRAME_LIMIT,
      );
    },
    close,
    closeWithoutLinger() {
      mayLinger = false;
      close();
    },
    terminate,
    released: released.promise,
  };
}
