import { pickBy } from 'es-toolkit/object';
import type { Data, OwnData } from '../../model/data';
import type { Rows } from '../../lib/rows';
import { runInSlices } from '../../lib/task';
import { isPastUndoing, undo, type Receipt } from '../../library/undo';
import type { Movie } from '../../model/movie';
import type { Ports } from '../../ports';
import { COLLECTED } from '../../storage/collections';
import { normalize } from './normalize';
import type { NoticeStore } from './noticeStore';
import { openStoredData } from './storedData';

type Edit<Part> = (data: Part) => Partial<Part> | Promise<Partial<Part>>;

/** A change to one of these makes the Undo on show out of date. */
const LISTS = ['ratings', 'watchlist', 'hidden', 'diary'] as const;

/** Every change to the data goes through here: queued, normalized, written, then shown. */
export function createDataStore(ports: Ports, notices: NoticeStore) {
  const { files, clock } = ports;
  const { inTurn, save, ...stored } = openStoredData(ports, notices);
  const { state, get, opened } = stored;
  let catalogue = { movies: new Map() as Rows<Movie>, isNew: false };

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
      if (LISTS.some(name => change[name])) {
        notices.dismissIf(notice => !!notice.undo);
      }
      return { before, after: get() };
    });

  const changeAll = (edit: Edit<Data>) => opened().then(() => commit(edit));

  const takeBack = (receipt: Receipt) =>
    changeAll(all =>
      isPastUndoing(all, receipt)
        ? {}
        : runInSlices(undo(all, receipt, clock.now())),
    );

  return {
    ...stored,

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
        await stored.maintain(database => database.discardDamage(COLLECTED));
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
  };
}

export type DataStore = ReturnType<typeof createDataStore>;
