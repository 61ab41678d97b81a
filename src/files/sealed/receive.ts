import { isFarAhead, merge } from '../../exchange/merge';
import { newSession } from '../../exchange/session';
import type { Rows } from '../../lib/rows';
import type { Task } from '../../lib/task';
import type { Data } from '../../model/data';
import type { Movie } from '../../model/movie';
import { FileError } from '../fileError';
import { refusalOf, type SealedRatings } from './sealedRatings';

/** Refuses a file that was taken before, or that later ratings have overtaken. */
export function checkIsFresh(data: Data, file: SealedRatings, now: number) {
  if (data.sessions.has(file.id)) {
    throw new FileError(
      'You have imported this file before. Ask its sender for a new one.',
    );
  }
  const last = data.peers.get(file.peer.peerId)?.lastSentAt ?? -Infinity;
  // A clock that has been put right must not bar its owner's files.
  const wasClockWrong = isFarAhead(last, now) && !isFarAhead(file.sentAt, now);
  if (file.sentAt < last && !wasClockWrong) {
    throw new FileError(
      'This file is older than the ratings you already have from its sender. If they have only just made it, their clock is behind.',
    );
  }
}

export function* receiveFile(
  data: Data,
  catalogue: Rows<Movie>,
  file: SealedRatings,
  now: number,
): Task<Data> {
  checkIsFresh(data, file, now);
  const session = { ...newSession(now), id: file.id, byFile: true as const };
  try {
    return yield* merge(data, catalogue, { ...file, session, now });
  } catch (error) {
    throw refusalOf(error);
  }
}
