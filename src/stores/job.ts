import type { RunOptions } from '../lib/task';

export interface Progress {
  label: string;
  /** From 0 to 1. */
  done: number;
}

/**
 * Names the next stage of a job, and gives the options to run that stage with.
 * It throws if the job has been cancelled.
 */
export type Watch = (label?: string) => Required<RunOptions>;

/** Long work that can be cancelled, one run at a time. A cancelled run reports nothing. */
export function createJob(
  lifetime: AbortSignal,
  show?: (progress: Progress | null) => void,
) {
  let current: AbortController | null = null;

  function cancel() {
    current?.abort();
    current = null;
    show?.(null);
  }
  lifetime.addEventListener('abort', cancel);

  /** Cancels the run under way, if there is one. */
  async function restart(
    work: (watch: Watch, signal: AbortSignal) => Promise<unknown>,
    onFailure: (error: unknown) => void,
  ) {
    current?.abort();
    const { signal } = (current = new AbortController());
    const watch: Watch = (label = '') => {
      if (signal.aborted) {
        throw new Error('Cancelled');
      }
      show?.({ label, done: 0 });
      return { signal, onProgress: done => show?.({ label, done }) };
    };
    await work(watch, signal).catch(
      error => signal.aborted || onFailure(error),
    );
    if (!signal.aborted) {
      current = null;
      show?.(null);
    }
  }

  /** Does nothing while a run is under way, so that a double tap is harmless. */
  const start: typeof restart = async (work, onFailure) =>
    current ? undefined : restart(work, onFailure);

  return { start, restart, cancel };
}
