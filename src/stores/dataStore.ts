import { noop } from 'es-toolkit/function';
import { pickBy } from 'es-toolkit/object';
import { Mutex } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import { newOwner } from '../people/newOwner';
import { nothingCollected, type Data, type OwnData } from '../model/data';
import type { Rows } from '../lib/rows';
import { runInSlices } from '../lib/task';
import { undo, type Receipt } from '../library/undo';
import type { Movie } from '../model/movie';
import type { Identity } from '../model/owner';
import type { Ports } from '../ports';
import { COLLECTED, OWN } from '../storage/collections';
import { openDatabase } from '../storage/database';
import { NewerFormatError } from '../storage/readLayout';
import { withKeyStore, type Database } from '../storage/secretKey';
import { normalize } from './normalize';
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

type Edit<Part> = (data: Part) => Partial<Part> | Promise<Partial<Part>>;

/** A change to one of these makes the Undo on show out of date. */
const LISTS = ['ratings', 'watchlist', 'hidden', 'diary'] as const;

const SAVE_FAILED =
  'That could not be saved, so nothing has changed. Free some space on your phone and try again.';

export function createDataStore(
  { storage, keyStore, files, clock }: Ports,
  notices: NoticeStore,
) {
  const database = withKeyStore(openDatabase(storage), keyStore);
  const writing = new Mutex();
  const state = createStore<DataState>(() => ({
    data: null,
    collectedReady: false,
    trouble: null,
  }));
  let catalogue = { movies: new Map() as Rows<Movie>, isNew: false };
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
      notices.dismissIf(
        ({ text, undo: offered }) =>
          text === SAVE_FAILED ||
          (!!offered && LISTS.some(name => change[name])),
      );
    }
    return true;
  }

  const commit = (edit: Edit<Data>) =>
    inTurn(async (): Promise<Receipt | null> => {
      if (state.getState().trouble) {
        return null;
      }
      const before = get();
      const edited = { ...before, ...(await edit(before)) };
      const applied = catalogue;
      const after = await runInSlices(
        normalize(before, edited, applied, clock.now()),
      );
      const change = pickBy(after, (value, name) => value !== before[name]);
      const isEmpty = Object.keys(change).length === 0;
      if (!isEmpty && !(await save(change))) {
        return null;
      }
      applied.isNew = false;
      return { before, after: get() };
    });

  const changeAll = (edit: Edit<Data>) => opening.then(() => commit(edit));

  const takeBack = (receipt: Receipt) =>
    changeAll(all => runInSlices(undo(all, receipt, clock.now())));

  return {
    state,
    get,
    /** Settles once everything has been read, or could not be. */
    opened: () => opening,

    /**
     * Changes the owner's data in one write. Other changes wait while `edit`
     * runs. Null if the write failed, which the owner has then been told.
     */
    change: (edit: Edit<OwnData>) => commit(edit),
    /** The same for any of the data, once all of it has been read. */
    changeAll,
    undo: takeBack,

    /** Says what a change did, if it did anything, and offers to take it back. */
    offerUndo(receipt: Receipt | null, text: string) {
      if (receipt && receipt.before !== receipt.after) {
        notices.show({ text, undo: () => takeBack(receipt) });
      }
    },

    /** Changes what was collected, and leaves no damaged or exported copy of it behind. */
    async erase(edit: Edit<Data>) {
      const receipt = await changeAll(edit);
      if (receipt) {
        await inTurn(() => database.discardDamage(COLLECTED)).catch(noop);
        await files.clearShared();
      }
      return receipt;
    },

    /** Joins the stored movies to the catalogue's, now and at every later change. */
    adoptCatalogue: (movies: Rows<Movie>) =>
      changeAll(() => {
        catalogue = { movies, isNew: true };
        return {};
      }),

    /** Takes the secret key once the key store has given it. */
    holdKey: (identity: Identity) =>
      state.setState({ data: { ...get(), identity } }),

    /** Work that changes no data, and that the next launch repeats if it fails. */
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

export type DataStore = ReturnType<typeof createDataStore>;
