import { pickBy } from 'es-toolkit/object';
import { Mutex } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import { newOwner } from '../people/newOwner';
import { nothingCollected, type Data, type OwnData } from '../model/data';
import type { Ports } from '../ports';
import { COLLECTED, OWN } from '../storage/collections';
import { openDatabase } from '../storage/database';
import { NewerFormatError } from '../storage/readLayout';
import type { NoticeStore } from './noticeStore';

export type Trouble = 'unreadable' | 'damaged' | 'newerFormat';

interface DataState {
  /** Exactly what is stored. Null until the owner's part has been read. */
  data: Data | null;
  /** Until this is true, the collected part of `data` is empty. */
  collectedReady: boolean;
  /** While there is any, nothing is written. */
  trouble: Trouble | null;
}

const SAVE_FAILED =
  'That could not be saved, so nothing has changed. Free some space on your phone and try again.';

export function createDataStore(
  { storage, clock }: Ports,
  notices: NoticeStore,
) {
  const database = openDatabase(storage);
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
    await database.write(data);
    state.setState({ data, collectedReady: true, trouble: null });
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
    await inTurn(database.sweep);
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
    try {
      await database.write(change);
    } catch {
      notices.fail(SAVE_FAILED);
      return false;
    }
    state.setState({ data: { ...get(), ...change } });
    return true;
  }

  type Edit = (data: Data) => Partial<Data> | Promise<Partial<Data>>;

  const apply = (edit: Edit) =>
    inTurn(async () => {
      if (state.getState().trouble) {
        return false;
      }
      const before = get();
      const change = pickBy(
        await edit(before),
        (value, name) => value !== before[name],
      );
      return Object.keys(change).length === 0 || save(change);
    });

  return {
    state,
    get,
    /** Settles once everything has been read, or could not be. */
    opened: () => opening,

    /**
     * Changes the owner's data in one write. False if that failed, which the
     * owner has then been told.
     */
    change: (edit: (data: OwnData) => Partial<OwnData>) => apply(edit),

    /** The same for any of the data. Other changes wait while `edit` runs. */
    changeAll: (edit: Edit) => opening.then(() => apply(edit)),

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
