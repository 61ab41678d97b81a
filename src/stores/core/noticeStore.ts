import { createStore } from 'zustand/vanilla';

interface Notice {
  text: string;
  /** An error stays until it is closed. */
  isError?: boolean;
  undo?: () => void;
}

/** The one message at the foot of the screen. A new one replaces it. */
export function createNoticeStore() {
  const state = createStore(() => ({
    notice: null as Notice | null,
    serial: 0,
  }));
  const show = (notice: Notice) =>
    state.setState(({ serial }) => ({ notice, serial: serial + 1 }));
  return {
    state,
    show,
    fail: (text: string) => show({ text, isError: true }),
    dismissIf: (isOutdated: (notice: Notice) => boolean) =>
      state.setState(now =>
        now.notice && isOutdated(now.notice) ? { notice: null } : now,
      ),
    dismiss: () => state.setState({ notice: null }),
  };
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;
