import type { MovieSource } from '../../src/ports/MovieSource';
import type { PeerLink } from '../../src/ports/PeerLink';
import { createFoyer } from '../../src/stores/foyer';
import {
  standInDevice,
  usualConditions,
  type Conditions,
} from '../stand-ins/device';
import { standInFiles } from '../stand-ins/files';
import { loneLink } from '../stand-ins/link';
import { fixedSource } from '../stand-ins/movies';
import { androidLike, memoryStore } from '../stand-ins/storage';
import { keysOf } from './keysOf';

export interface PhoneOptions {
  /** Finishes onboarding under this name. */
  alias?: string;
  /** What is in storage. Pass an earlier phone's `disk` to restart it. */
  disk?: Map<string, string>;
  link?: PeerLink;
  source?: MovieSource;
  conditions?: Partial<Conditions>;
  failReads?: boolean;
  writesLeft?: number;
}

/** The whole app but its screens, on stand-ins, once it has finished starting. */
export async function startPhone(options: PhoneOptions = {}) {
  const {
    alias,
    disk = new Map<string, string>(),
    link = loneLink(),
  } = options;
  const storage = androidLike(memoryStore(disk));
  storage.failReads = options.failReads ?? false;
  storage.writesLeft = options.writesLeft ?? Infinity;
  const files = standInFiles();
  const { ports, ...device } = standInDevice(
    options.source ?? fixedSource(),
    {
      ...usualConditions(),
      ...options.conditions,
    },
    memoryStore(keysOf(disk)),
  );
  const foyer = createFoyer({
    ...ports,
    storage,
    files,
    link,
    streetMap: null,
  });
  await foyer.data.opened();
  await foyer.identity.checked();
  await foyer.movies.loadCatalogue();
  if (alias) {
    await foyer.profile.setAlias(alias);
  }
  return {
    ...foyer,
    ...device,
    disk,
    storage,
    files,
    notice: () => foyer.notices.state.getState().notice,
  };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
