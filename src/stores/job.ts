export interface Progress {
  label: string;
  /** From 0 to 1. */
  done: number;
}

/**
 * Names the next stage of a job, and gives the options to run that stage with.
 * It throws if the job has been cancelled.
 */
export type Watch = (label: string) => {
  signal: AbortSignal;
  onProgress: (done: number) => void;
};

/** Long work on a file: one job at a time, so that a double tap is harmless. */
export function createJobs(
  lifetime: AbortSignal,
  show: (progress: Progress | null) => void,
) {
  let current: AbortController | null = null;

  function cancel() {
    current?.abort();
    current = null;
    show(null);
  }
  lifetime.addEventListener('abort', cancel);

  async function run(
    job: (watch: Watch) => Promise<void>,
    onFailure: (error: unknown) => void,
  ) {
    if (current) {
      return;
    }
    const { signal } = (current = new AbortController());
    try {
      await job(label => {
        if (signal.aborted) {
          throw new Error('Cancelled');
        }
        show({ label, done: 0 });
        return { signal, onProgress: done => show({ label, done }) };
      });
    } catch (error) {
      if (!signal.aborted) {
        onFailure(error);
      }
    }
    if (!signal.aborted) {
      current = null;
      show(null);
    }
  }

  return { run, cancel };
}
