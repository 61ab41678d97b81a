import { noop } from 'es-toolkit/function';
import { Mutex } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import { yieldThread } from '../../lib/task';
import { newOwner } from '../../people/newOwner';
import { nothingCollected, type Data, type OwnData } from '../../model/data';
import type { Identity } from '../../model/owner';
import type { Ports } from '../../ports';
import { COLLECTED, OWN } from '../../storage/collections';
import { openDatabase } from '../../storage/database';
import { NewerFormatError } from '../../storage/readLayout';
import { withKeyStore, type Database } from '../../storage/secretKey';
import type { NoticeStore } from './noticeStore';

export type Trouble = 'unreadable' | 'damaged' | 'newerFormat';

export interface DataState {
  /** Exactly what is stored. Null until the owner's part has been read. */
  data: Data | null;
  /** Until this is true, the collected part of `data` is empty. */
  collectedReady: boolean;
  /** While there is any, nothing is written. */
  trouble: Trouble | null;
}

const SAVE_FAILED =
  'That could not be saved, so nothing has changed. Free some space on your phone and try again.';

/** Keeps `state` the same as what is in storage, from the first read on. */
export function openStoredData(
  { storage, keyStore, clock }: Ports,
  notices: NoticeStore,
) {
  const database = withKeyStore(openDatabase(storage), keyStore);
  const writing = new Mutex();
  const state = createStore<DataState>(() => ({
    data: null,
    collectedReady: false,
    trouble: null,
  }));
  let opening = open();

  async function open() {
    try {
      await ((await database.isEmpty()) ? install() : read());
    } catch (error) {
      state.setState({
        trouble:
          error instanceof NewerFormatError ? 'newerFormat' : 'unreadable',
      });
    }
  }

  async function install() {
    const data = { ...newOwner(clock.now()), ...nothingCollected };
    await inTurn(async () => {
      // Shown first, because this write waits for the key store.
      state.setState({ data, collectedReady: true, trouble: null });
      await database
        .write(data)
        .catch(() => state.setState({ trouble: 'unreadable' }));
    });
  }

  async function read() {
    const own = await database.read(OWN);
    state.setState({
      data: {
        ...(own.whole
          ? (own.data as OwnData)
          : newOwner(clock.now(), own.data)),
        ...nothingCollected,
      },
      collectedReady: false,
      trouble: own.whole ? null : 'damaged',
    });
    // Behind the drawing of the first screen.
    await yieldThread();
    const collected = await database.read(COLLECTED);
    state.setState({
      data: { ...get(), ...collected.data },
      collectedReady: true,
      trouble: own.whole && collected.whole ? null : 'damaged',
    });
    await inTurn(async () => {
      if (!state.getState().trouble) {
        // Writes a store of an older format anew. If that fails, the next write will.
        await database.write({}).catch(noop);
      }
      await database.sweep();
    });
  }

  function get(): Data {
    const { data } = state.getState();
    if (!data) {
      throw new Error('The data has not been read yet.');
    }
    return data;
  }

  async function inTurn<Result>(work: () => Promise<Result>) {
    await writing.acquire();
    return work().finally(() => writing.release());
  }

  /** Screens see a change only once it is stored. */
  async function save(change: Partial<Data>) {
    // The log is written behind the owner's back, so it neither raises nor ends a notice.
    const isOwners = Object.keys(change).some(name => name !== 'log');
    try {
      await database.write(change);
    } catch {
      if (isOwners) {
        notices.fail(SAVE_FAILED);
      }
      return false;
    }
    state.setState({ data: { ...get(), ...change } });
    if (isOwners) {
      notices.dismissIf(({ text }) => text === SAVE_FAILED);
    }
    return true;
  }

  return {
    state,
    get,
    /** Settles once everything has been read, or could not be. */
    opened: () => opening,
    inTurn,
    save,

    /** Takes the secret key once the key store has given it. */
    holdKey: (identity: Identity) =>
      state.setState({ data: { ...get(), identity } }),

    /** Upkeep that changes no data, and whose failure the owner need not hear of. */
    maintain: (work: (opened: Database) => Promise<void>) =>
      inTurn(
        async () => state.getState().trouble ?? work(database).catch(noop),
      ),

    reopen: () =>
      (opening = opening.then(() =>
        state.getState().trouble ? open() : undefined,
      )),

    /** Accepts what could be read of a damaged store. The rest is set aside. */
    async carryOn() {
      await opening;
      await inTurn(async () => {
        if (state.getState().trouble === 'damaged' && (await save(get()))) {
          state.setState({ trouble: null });
        }
      });
    },
  };
}
