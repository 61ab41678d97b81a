import type { Ports } from '../../ports';
import { createDataStore } from './dataStore';
import { createIdentityStore } from './identityStore';
import { createLogStore } from './logStore';
import { createMovieStore } from './movieStore';
import { createNoticeStore } from './noticeStore';

/** What every feature's store builds on. `lifetime` aborts when the app ends. */
export function createCore(ports: Ports, lifetime: AbortSignal) {
  const notices = createNoticeStore();
  const data = createDataStore(ports, notices);
  return {
    ports,
    lifetime,
    notices,
    data,
    identity: createIdentityStore(ports, data),
    movies: createMovieStore(ports, data),
    log: createLogStore(ports, data, notices),
  };
}

export type Core = ReturnType<typeof createCore>;
